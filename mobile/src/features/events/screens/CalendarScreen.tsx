import { monthOf } from '@castles/core/calendar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '@/components/feedback/Failure';
import { Notice } from '@/components/feedback/Notice';
import { MonthGrid } from '@/components/ui/MonthGrid';
import { Page } from '@/components/ui/Page';
import { useToday } from '@/data/visits/diary/useToday';
import { PremiumOnly } from '@/features/billing/sections/PremiumOnly';
import { useEventCounts, useEventPages } from '../hooks/useEvents';
import { EventList } from '../sections/EventList';

function Calendar(): ReactElement {
  const { t } = useTranslation('events');
  const today = useToday();
  const [day, setDay] = useState(today);
  const counts = useEventCounts(monthOf(day));
  const pages = useEventPages({ day });

  function eventsOn(each: string): string | undefined {
    const count = counts.data?.[each];
    return count ? t('count', { count }) : undefined;
  }

  return (
    <EventList
      pages={pages}
      header={
        <>
          <MonthGrid chosen={day} today={today} noteOf={eventsOn} onChoose={setDay} />
          {!pages.error && <FailureBanner error={counts.error} onRetry={() => void counts.refetch()} />}
        </>
      }
      empty={<Notice glyph={CalendarDays} title={t('noneThatDay')} message={t('noneThatDayHint')} />}
    />
  );
}

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation('events');
  return (
    <Page isBare title={t('calendar')}>
      <PremiumOnly feature="eventCalendar">
        <Calendar />
      </PremiumOnly>
    </Page>
  );
}
