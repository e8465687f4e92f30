import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { Shimmer } from '@/components/feedback/Shimmer';
import { Section } from '@/components/ui/Section';
import { useOwnEntries } from '../hooks/useGuestbook';
import { EntryCard } from './EntryCard';
import { EntryWriter } from './EntryWriter';

/** A visit's entry, or the way to write it. */
export function WriteEntryPrompt({
  visitId,
  monumentId,
}: {
  visitId: string;
  monumentId: string;
}): ReactElement {
  const { t } = useTranslation('guestbook');
  const { data, isLoading, isFetched } = useOwnEntries(monumentId, true);
  const entry = data?.find((each) => each.visitId === visitId);
  return (
    <Section title={t('title')}>
      {entry?.isHidden && <Banner kind="warning" message={t('hidden')} />}
      {entry ? (
        <EntryCard entry={entry} />
      ) : isLoading && !isFetched ? (
        <Shimmer rows={1} height={48} />
      ) : (
        <EntryWriter key={visitId} visitId={visitId} monumentId={monumentId} />
      )}
    </Section>
  );
}
