import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Route } from '@/constants/routes';
import { CallFailure } from '@/services/api/failure';
import { goTo } from '@/services/navigation/goTo';
import type { DetailQuery } from '@/data/details/useMonumentDetail';

/** The page for a monument that the phone's catalogue lacks, until the server says what it is. */
export function MissingMonument({ query }: { query: DetailQuery }): ReactElement {
  const { t } = useTranslation('monument');
  const isUnknown = query.error instanceof CallFailure && ['notFound', 'refused'].includes(query.error.kind);
  return (
    <Page title={t('title')}>
      {isUnknown ? (
        <Notice glyph={SearchX} title={t('missing.title')} message={t('missing.message')}>
          <Button kind="secondary" label={t('search')} onPress={() => goTo(Route.Search)} />
        </Notice>
      ) : (
        <Loaded query={query}>{() => null}</Loaded>
      )}
    </Page>
  );
}
