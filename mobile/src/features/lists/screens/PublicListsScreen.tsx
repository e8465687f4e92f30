import { monumentsOf } from '@castles/core/lists/monuments';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { LinkRow } from '@/components/ui/LinkRow';
import { Page } from '@/components/ui/Page';
import { PagedList } from '@/components/ui/PagedList';
import { Route } from '@/constants/routes';
import { goTo } from '@/services/navigation/goTo';
import { PremiumOnly } from '@/features/billing/sections/PremiumOnly';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { useListWords } from '../hooks/useListWords';
import { usePublicLists } from '../hooks/usePublicLists';

function PublicListRows(): ReactElement {
  const { t } = useTranslation('lists');
  const catalogue = useCatalogue();
  const words = useListWords();
  return (
    <PagedList
      pages={usePublicLists()}
      row={({ id, name, ownerName, monumentIds }) => (
        <LinkRow
          title={name}
          detail={`${words.progress(monumentsOf(monumentIds, catalogue))} · ${t('by', { name: ownerName })}`}
          onPress={() => goTo(Route.PublicList, { id })}
        />
      )}
      moreLabel={t('showMore')}
      empty={<Notice glyph={Globe} title={t('noShared')} message={t('noSharedHint')} />}
    />
  );
}

export function PublicListsScreen(): ReactElement {
  const { t } = useTranslation('lists');
  return (
    <Page isBare title={t('shared')}>
      <PremiumOnly feature="publicLists">
        <PublicListRows />
      </PremiumOnly>
    </Page>
  );
}
