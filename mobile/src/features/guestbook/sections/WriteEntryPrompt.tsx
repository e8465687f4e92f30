import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { Section } from '@/components/ui/Section';
import { BookUnavailable } from '../components/BookUnavailable';
import { useEntryOfVisit } from '../hooks/useGuestbook';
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
  const query = useEntryOfVisit(visitId);
  const entry = query.data;
  return (
    <Section title={t('title')}>
      {entry?.isHidden && <Banner kind="warning" message={t('hidden')} />}
      {entry && <EntryCard entry={entry} />}
      <EntryWriter
        key={visitId}
        visitId={visitId}
        monumentId={monumentId}
        whileUnknown={<BookUnavailable query={query} />}
      />
    </Section>
  );
}
