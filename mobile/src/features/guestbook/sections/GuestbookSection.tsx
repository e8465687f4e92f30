import { FREE_CAPS } from '@castles/core/access';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/ui/LinkRow';
import { Section } from '@/components/ui/Section';
import { Words } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import { useAccess, useWithPremium } from '@/data/plan/useAccess';
import { useOwnVisits } from '@/data/visits/diary/useOwnVisits';
import { goTo } from '@/services/navigation/goTo';
import { BookUnavailable } from '../components/BookUnavailable';
import { useLatestEntries } from '../hooks/useGuestbook';
import { EntryCard } from './EntryCard';
import { EntryWriter } from './EntryWriter';

/** The latest entries, and the way to write one for the user's latest visit. */
export function GuestbookSection({ monumentId }: { monumentId: string }): ReactElement {
  const { t } = useTranslation('guestbook');
  const { may } = useAccess();
  const readAll = useWithPremium(`book:${monumentId}`, 'fullGuestbook', () =>
    goTo(Route.Guestbook, { id: monumentId }),
  );
  const query = useLatestEntries(monumentId);
  const [visit] = useOwnVisits(monumentId).latest;
  const { entries = [], hasMore = false } = query.data ?? {};

  return (
    <Section title={t('title')}>
      {visit && <EntryWriter key={visit.id} visitId={visit.id} monumentId={monumentId} />}
      {!query.data && <BookUnavailable query={query} />}
      {query.data && entries.length === 0 && !hasMore && (
        <Words tone="muted">{visit ? t('empty') : `${t('empty')}. ${t('emptyHint')}`}</Words>
      )}
      {entries.slice(0, FREE_CAPS.guestbookEntries).map((entry) => (
        <EntryCard key={entry.id} entry={entry} />
      ))}
      {(hasMore || entries.length > FREE_CAPS.guestbookEntries) && (
        <LinkRow
          glyph={BookOpen}
          title={t('readAll')}
          isLocked={!may('fullGuestbook')}
          onPress={() => readAll()}
        />
      )}
    </Section>
  );
}
