import type { Visit } from './models/visit';
import { pragueDay } from './pragueTime';

/** When a visit was, and how exactly that is known. */
export type VisitDate = Pick<Visit, 'visitedAt' | 'datePrecision'>;

const PERIOD_LENGTHS = { time: 10, day: 10, month: 7, year: 4 };

export const hasHour = ({ datePrecision }: VisitDate): boolean => (datePrecision ?? 'time') === 'time';

/**
 * The day in Prague as YYYY-MM-DD, or YYYY-MM or YYYY where no more is known. Sorted newest first, a month follows
 * its days and a year its months.
 */
export function periodOf({ visitedAt, datePrecision }: VisitDate): string {
  return pragueDay(visitedAt).slice(0, PERIOD_LENGTHS[datePrecision ?? 'time']);
}
