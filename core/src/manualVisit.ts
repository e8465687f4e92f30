import { fromPragueClock, type Instant, pragueDay } from './pragueTime';
import { readWrittenDate } from './transfer/writtenDate';
import { hasHour, type VisitDate } from './visitDate';

const EARLIEST_MS = fromPragueClock('1900-01-01').getTime();

type RangeProblem = 'future' | 'tooEarly';

/** A manual visit lies between the start of 1900 in Prague and now. */
export function manualDateProblem(visitedAt: Instant, now: Instant): RangeProblem | null {
  const visitedMs = new Date(visitedAt).getTime();
  if (visitedMs > new Date(now).getTime()) return 'future';
  return visitedMs >= EARLIEST_MS ? null : 'tooEarly';
}

/** A day, a month or a year, and perhaps a time on Prague's clock. */
export interface TypedDate {
  date: string;
  time: string;
}

export const TIME_PROBLEMS = ['noSuchTime', 'timeWithoutDay', 'laterToday'] as const;
export type TypedDateProblem = RangeProblem | 'unreadable' | 'noSuchDate' | (typeof TIME_PROBLEMS)[number];

/** In a field of its own, "14", "1430" and "14.30" are times too. */
const withColon = (time: string): string =>
  time.trim().replace(/^(\d\d?)(?:[:., ]?(\d\d))?(?![\d:])/, (_, hour, minute = '00') => `${hour}:${minute}`);

function dateOf(typed: TypedDate, now: Instant): VisitDate | TypedDateProblem {
  // The form shows in words how it has read the date, so 10/6 needs no question.
  const date = readWrittenDate(typed.date, now, 'dayFirst');
  if (typeof date === 'string') return date === 'noSuchDate' ? date : 'unreadable';
  if (typed.time.trim() === '') return date;
  if (date.datePrecision !== 'day' && !hasHour(date)) return 'timeWithoutDay';
  const timed = readWrittenDate(`${pragueDay(date.visitedAt)} ${withColon(typed.time)}`, now);
  if (typeof timed === 'string' || !/\d/.test(typed.time)) return 'noSuchTime';
  return { ...timed, datePrecision: 'time' };
}

/** The date as exactly as it was typed, or why a manual visit cannot have it. */
export function readTypedDate(typed: TypedDate, now: Instant): VisitDate | TypedDateProblem {
  const date = dateOf(typed, now);
  if (typeof date === 'string') return date;
  const problem = manualDateProblem(date.visitedAt, now);
  return problem === 'future' && pragueDay(date.visitedAt) === pragueDay(now)
    ? 'laterToday'
    : (problem ?? date);
}
