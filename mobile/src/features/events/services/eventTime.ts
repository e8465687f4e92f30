import { lastDayBefore } from '@castles/core/calendar';
import type { MonumentEvent } from '@castles/core/models/event';
import { fromPragueClock, type Instant, pragueClock, pragueDay } from '@castles/core/pragueTime';
import type { Formats } from '@/services/i18n/formats';

/** When an event takes place, in Prague time, with no hour that its source did not give. */
export function describeEventTime(
  { startsAt, endsAt, timing }: Pick<MonumentEvent, 'startsAt' | 'endsAt' | 'timing'>,
  formats: Formats,
): string {
  const lastDay = lastDayBefore(endsAt);
  const isOneDay = pragueDay(startsAt) === lastDay;
  const date = (instant: Instant): string =>
    `${pragueClock(instant).locale(formats.language).format('ddd')}\u00a0${formats.date(instant)}`;
  const dateTime = (instant: Instant): string => `${date(instant)}, ${formats.time(instant)}`;
  const start = timing === 'allDay' ? date(startsAt) : dateTime(startsAt);
  if (timing === 'exact') {
    return isOneDay ? `${start}–${formats.time(endsAt)}` : `${start} – ${dateTime(endsAt)}`;
  }
  return isOneDay ? start : `${start} – ${date(fromPragueClock(lastDay))}`;
}
