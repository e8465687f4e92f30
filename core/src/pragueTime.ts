import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { DAY_MS, HOUR_MS } from './durations';

dayjs.extend(utc);

export type Instant = Date | string | number;

// dayjs's timezone plugin gives wrong dates on Hermes, so the offset comes from Intl.
const pragueHour = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Prague',
  hour: 'numeric',
  hour12: false,
});

/** Since 1891 Prague has been a whole number of hours from UTC, so the hour alone gives the offset. */
function offsetMs(instantMs: number): number {
  const instant = new Date(instantMs);
  const hours = (parseInt(pragueHour.format(instant), 10) - instant.getUTCHours() + 24) % 24;
  return hours * HOUR_MS;
}

function clockMsAt(instant: Instant): number {
  const instantMs = new Date(instant).getTime();
  return instantMs + offsetMs(instantMs);
}

/** What a clock in Prague shows at an instant. For reading and formatting only: it is not that instant. */
export function pragueClock(instant: Instant): Dayjs {
  return dayjs.utc(clockMsAt(instant));
}

/** The calendar day in Prague, as YYYY-MM-DD. */
export function pragueDay(instant: Instant): string {
  const utcTime = new Date(instant);
  // Prague is at most two hours ahead, and asking Intl is slow.
  const isSameDay = utcTime.getUTCHours() < 22;
  return (isSameDay ? utcTime : new Date(clockMsAt(utcTime))).toISOString().slice(0, 10);
}

/**
 * The instant at which a clock in Prague shows `day` (YYYY-MM-DD) and `time` (HH:mm or HH:mm:ss).
 * A time that occurs twice in autumn is the first; one that spring skips moves an hour on.
 */
export function fromPragueClock(day: string, time = '00:00'): Date {
  const clockMs = Date.parse(`${day}T${time}Z`);
  const before = clockMs - offsetMs(clockMs - DAY_MS);
  const after = clockMs - offsetMs(clockMs + DAY_MS);
  const shows = (instantMs: number): boolean => clockMsAt(instantMs) === clockMs;
  return new Date(!shows(before) && shows(after) ? after : before);
}
