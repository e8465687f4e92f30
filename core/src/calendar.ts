import { DAY_MS } from './durations';
import { fromPragueClock, type Instant, pragueDay } from './pragueTime';

// Days are YYYY-MM-DD and months YYYY-MM, both as a calendar in Prague shows them.

export function addDays(day: string, count: number): string {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

export function addMonths(month: string, count: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + count);
  return first.toISOString().slice(0, 7);
}

export const monthOf = (day: string): string => day.slice(0, 7);

export function daysOfMonth(month: string): string[] {
  return Array.from({ length: 31 }, (_, index) => addDays(`${month}-01`, index)).filter(
    (day) => monthOf(day) === month,
  );
}

/** Rows of seven from Monday, with null for the days of other months. */
export function weeksOfMonth(month: string): (string | null)[][] {
  const days = daysOfMonth(month);
  const lead = (new Date(`${month}-01`).getUTCDay() + 6) % 7;
  return Array.from({ length: Math.ceil((lead + days.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => days[week * 7 + weekday - lead] ?? null),
  );
}

/** The midnight that ends a day, which may come 23 or 25 hours after the one that starts it. */
export const endOfDay = (day: string): Date => fromPragueClock(addDays(day, 1));

/** What ends at midnight does not reach into the next day. */
export const lastDayBefore = (end: Instant): string => pragueDay(new Date(end).getTime() - 1);
