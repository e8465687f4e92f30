import { fromPragueClock, type Instant, pragueClock, pragueDay } from './pragueTime';

const EARLIEST_MS = fromPragueClock('1900-01-01').getTime();

type DateProblem = 'future' | 'tooEarly';

/** A manual visit lies between the start of 1900 in Prague and now. */
export function manualDateProblem(visitedAt: Instant, now: Instant): DateProblem | null {
  const visitedMs = new Date(visitedAt).getTime();
  if (visitedMs > new Date(now).getTime()) return 'future';
  return visitedMs >= EARLIEST_MS ? null : 'tooEarly';
}

/** A date and time on Prague's clock, as typed. */
export interface ClockFields {
  day: string;
  month: string;
  year: string;
  hour: string;
  minute: string;
}

export type ClockProblem = DateProblem | 'laterToday' | 'noSuchDate' | 'shortYear' | 'noSuchTime';

export function clockFieldsOf(instant: Instant): ClockFields {
  const [day = '', month = '', year = '', hour = '', minute = ''] = pragueClock(instant)
    .format('D M YYYY H mm')
    .split(' ');
  return { day, month, year, hour, minute };
}

/** Czech dates are written "10. 6.", so a dot after a number is no mistake. */
const twoDigits = (typed: string): string => /^\s*(\d{1,2})\.?\s*$/.exec(typed)?.[1]?.padStart(2, '0') ?? '';

/** The instant that the fields name, or why a manual visit cannot have it. */
export function readClockFields(fields: ClockFields, now: Instant): Date | ClockProblem {
  const year = fields.year.trim();
  if (/^\d{1,3}$/.test(year)) return 'shortYear';
  const day = `${year}-${twoDigits(fields.month)}-${twoDigits(fields.day)}`;
  // Some engines read 30 February as a day in March, so the date must survive the round trip.
  const midnight = /^\d{4}-\d\d-\d\d$/.test(day) ? new Date(`${day}T00:00Z`).toJSON() : null;
  if (!midnight?.startsWith(day)) return 'noSuchDate';
  const time = `${twoDigits(fields.hour)}:${twoDigits(fields.minute.trim() || '0')}`;
  if (!/^([01]\d|2[0-3]):[0-5]\d$/.test(time)) return 'noSuchTime';
  const visitedAt = fromPragueClock(day, time);
  const problem = manualDateProblem(visitedAt, now);
  return problem === 'future' && day === pragueDay(now) ? 'laterToday' : (problem ?? visitedAt);
}
