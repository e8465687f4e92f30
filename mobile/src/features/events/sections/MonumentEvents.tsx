import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { LinkRow } from '@/components/ui/LinkRow';
import { Section } from '@/components/ui/Section';
import { useAccess, useWithPremium } from '@/data/plan/useAccess';
import { EventRow } from '../components/EventRow';
import { useEventOpening } from '../hooks/useEventOpening';
import { useMonumentEvents } from '../hooks/useEvents';

const SHOWN_AT_FIRST = 2;

/** A monument's own next events. Most have none, so it takes no room while it loads or when it cannot. */
export function MonumentEvents({ monumentId }: { monumentId: string }): ReactNode {
  const { t } = useTranslation('events');
  const isLocked = !useAccess().may('eventCalendar');
  const { events = [], total = 0 } = useMonumentEvents(monumentId).data ?? {};
  const [isExpanded, setExpanded] = useState(false);
  const expand = useWithPremium(`events:${monumentId}`, 'eventCalendar', () => setExpanded(true));
  const open = useEventOpening();
  if (total === 0) return null;

  const shown = isExpanded || isLocked ? events : events.slice(0, SHOWN_AT_FIRST);
  return (
    <Section title={t('upcoming')}>
      {shown.map((event) => (
        <EventRow key={event.id} event={event} onOpen={open} />
      ))}
      {shown.length < events.length && <Button kind="plain" label={t('showMore')} onPress={() => expand()} />}
      {isLocked && shown.length < total && (
        <LinkRow
          isLocked
          glyph={CalendarDays}
          title={t(shown.length > 0 ? 'further' : 'count', { count: total - shown.length })}
          onPress={() => expand()}
        />
      )}
    </Section>
  );
}
