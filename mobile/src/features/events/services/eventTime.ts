import { lastDayBefore } from '@castles/core/calendar';
import type { MonumentEvent } from '@castles/core/models/event';
import { fromPragueClock, pragueDay } from '@castles/core/pragueTime';
import type { Formats } from '@/services/i18n/formats';

/** When an event takes place, in Prague time, with no hour that its source did not give. */
export function describeEventTime(
  { startsAt, endsAt, timing }: Pick<MonumentEvent, 'startsAt' | 'endsAt' | 'timing'>,
  formats: Formats,
): string {
  const lastDay = lastDayBefore(endsAt);
  const isOneDay = pragueDay(startsAt) === lastDay;
  const start = timing === 'allDay' ? formats.date(startsAt) : formats.dateTime(startsAt);
  if (timing === 'exact') {
    return isOneDay ? `${start}–${formats.time(endsAt)}` : `${start} – ${formats.dateTime(endsAt)}`;
  }
  return isOneDay ? start : `${start} – ${formats.date(fromPragueClock(lastDay))}`;
}
