import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/feedback/Loaded';
import { Words } from '@/components/ui/Words';
import { useFailureCause } from '@/hooks/useFailureMessage';

/** Stands for entries that have not come. Having no signal is usual at a ruin, so that gets a quiet line. */
export function BookUnavailable({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation('guestbook');
  const causeOf = useFailureCause();
  if (query.error && causeOf(query.error) === 'offline') return <Words tone="muted">{t('offline')}</Words>;
  return (
    <Loaded place="section" query={query}>
      {() => null}
    </Loaded>
  );
}
