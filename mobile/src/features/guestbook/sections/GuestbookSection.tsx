import { FREE_CAPS } from '@castles/core/access';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/feedback/Loaded';
import { LinkRow } from '@/components/ui/LinkRow';
import { Section } from '@/components/ui/Section';
import { Words } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import { goTo } from '@/services/navigation/goTo';
import { useAccess } from '@/data/plan/useAccess';
import { useOwnVisits } from '@/data/visits/diary/useOwnVisits';
import { useLatestEntries, useOwnEntries, useRefetchAfterSync } from '../hooks/useGuestbook';
import { EntryCard } from './EntryCard';
import { EntryWriter } from './EntryWriter';

/** The latest entries, and the way to write one for the user's latest visit. */
export function GuestbookSection({ monumentId }: { monumentId: string }): ReactElement {
  const { t } = useTranslation('guestbook');
  const { may, unlock } = useAccess();
  const book = useLatestEntries(monumentId);
  const [visit] = useOwnVisits(monumentId).latest;
  const own = useOwnEntries(monumentId, visit !== undefined);
  useRefetchAfterSync(Boolean(own.data?.length));
  const mayWrite =
    visit && (own.isFetched || !own.isLoading) && !own.data?.some(({ visitId }) => visitId === visit.id);

  return (
    <Section title={t('title')}>
      {mayWrite && <EntryWriter key={visit.id} visitId={visit.id} monumentId={monumentId} />}
      <Loaded place="section" query={book}>
        {({ entries, hasMore }) => (
          <>
            {entries.length === 0 && (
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
                onPress={() => unlock('fullGuestbook', () => goTo(Route.Guestbook, { id: monumentId }))}
              />
            )}
          </>
        )}
      </Loaded>
    </Section>
  );
}
