import type { DatePrecision } from '../models/visit';
import { fromPragueClock, type Instant, pragueDay } from '../pragueTime';
import { fold } from '../text';
import { DATE_FILLERS, MONTH_OF_WORD } from './dateWords';

export interface WrittenDate {
  /** The first instant of the year, month, day or minute that the text names, in Prague. */
  visitedAt: string;
  datePrecision: DatePrecision;
}

/** `ambiguous` is a date such as 10/6/2005, which an American reads as 6 October. */
export type WrittenDateProblem = 'unreadable' | 'noSuchDate' | 'ambiguous';

export type DayOrder = 'dayFirst' | 'monthFirst';

interface DateParts {
  year: string;
  month?: string;
  day?: string;
}

const MAX_LENGTH = 60;
const TIME =
  /(?:\s+v)?[\sT,]+(\d{1,2}):(\d\d)(?::\d\d(?:[.,]\d+)?)?\s*(?:([ap])\.?m\.?|h(?:od)?\.?)?\s*(Z|UTC|[+-]\d\d:?\d\d)?$/i;
const SLASHED = /\d[/-]\s*\d+\s*[/-]/;

const padded = (number: string | number): string => String(number).padStart(2, '0');

/** Numbers, and months as their numbers. The shape has Y for four digits, n for fewer and M for a month's name. */
function tokensOf(text: string): { shape: string; values: string[] } {
  const words = fold(text.replace(/^v\s+/i, '').replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'));
  const tokens = (words.match(/\d+|[^\d ]+/g) ?? []).filter((token) => !DATE_FILLERS.has(token));
  const shapeOf = (token: string): string =>
    MONTH_OF_WORD.has(token) ? 'M' : /^\d{4}$/.test(token) ? 'Y' : /^\d\d?$/.test(token) ? 'n' : '?';
  return {
    shape: tokens.map(shapeOf).join(''),
    values: tokens.map((token) => String(MONTH_OF_WORD.get(token) ?? token)),
  };
}

function partsOf(text: string, order: DayOrder | undefined): DateParts | WrittenDateProblem {
  const { shape, values } = tokensOf(text);
  const [first = '', second = '', third = '', fourth = ''] = values;
  switch (shape) {
    case 'Y':
      return { year: first };
    case 'MY':
    case 'nY':
      return { month: first, year: second };
    case 'YM':
    case 'Yn':
      return { year: first, month: second };
    case 'Mn':
      // Excel shows a month as "Jun-05" or "VI.05", while "June 5" lacks its year.
      return /\p{L}[.-]\d\d$/u.test(text) ? { month: first, year: second } : 'unreadable';
    case 'Ynn':
    case 'YMn':
      return { year: first, month: second, day: third };
    case 'nMY':
    case 'nMn':
      return { day: first, month: second, year: third };
    case 'MnY':
      return { month: first, day: second, year: third };
    case 'nnnY':
    case 'nnMY':
      // Of a trip on "10.–12. 6. 2005", only the month is known.
      return /^\d+\.?\s*[–-]/.test(text) ? { month: third, year: fourth } : 'unreadable';
    case 'nnY':
    case 'nnn': {
      const isDayFirst = !SLASHED.test(text) || Number(first) > 12 || Number(first) === Number(second);
      const found = isDayFirst ? 'dayFirst' : Number(second) > 12 ? 'monthFirst' : order;
      if (!found) return 'ambiguous';
      const [day, month] = found === 'dayFirst' ? [first, second] : [second, first];
      return { day, month, year: third };
    }
    default:
      return 'unreadable';
  }
}

/** A visit lies in the past, so "98" is the latest year that ends so. */
function fullYear(year: string, now: Instant): string {
  if (year.length === 4) return year;
  const thisYear = Number(pragueDay(now).slice(0, 4));
  return String(thisYear - ((thisYear - Number(year)) % 100));
}

/** Null for midnight, which is how programs write a day that has no hour. */
function instantOf(day: string, clock: RegExpExecArray): Date | null | 'noSuchDate' {
  const [, written = '', minute = '', half, zone] = clock;
  const hour = half ? (Number(written) % 12) + (/p/i.test(half) ? 12 : 0) : Number(written);
  if (hour > 23 || Number(minute) > 59) return 'noSuchDate';
  const time = `${padded(hour)}:${minute}`;
  if (time === '00:00') return null;
  if (!zone) return fromPragueClock(day, time);
  const offset = /\d/.test(zone) ? `${zone.slice(0, 3)}:${zone.slice(-2)}` : 'Z';
  const instant = new Date(`${day}T${time}${offset}`);
  return Number.isNaN(instant.getTime()) ? 'noSuchDate' : instant;
}

/**
 * Reads a date as people write it in Czech or English: "10. 6. 2005", "2005-06-10 14:30", "červen 2005", "léto 1998".
 * `order` settles a date with slashes that could be read either way.
 */
export function readWrittenDate(
  written: string,
  now: Instant,
  order?: DayOrder,
): WrittenDate | WrittenDateProblem {
  const text = written.trim();
  if (text.length > MAX_LENGTH || !/\d\d/.test(text)) return 'unreadable';
  const clock = TIME.exec(text);
  const parts = partsOf(text.slice(0, clock?.index), order);
  if (typeof parts === 'string') return parts;
  if (parts.year.length === 1) return 'unreadable';

  const day = `${fullYear(parts.year, now)}-${padded(parts.month ?? 1)}-${padded(parts.day ?? 1)}`;
  // Some engines read 30 February as a day in March, so the date must survive the round trip.
  if (!new Date(`${day}T00:00Z`).toJSON()?.startsWith(day)) return 'noSuchDate';

  const instant = clock && parts.day ? instantOf(day, clock) : null;
  if (typeof instant === 'string') return instant;
  return {
    visitedAt: (instant ?? fromPragueClock(day)).toISOString(),
    datePrecision: instant ? 'time' : parts.day ? 'day' : parts.month ? 'month' : 'year',
  };
}

/** Whether a text is meant as a visit's date, even if it names no real day. A price or a year of founding is not. */
export function isDateLike(text: string): boolean {
  if (text.length > MAX_LENGTH || !/\d\d/.test(text)) return false;
  const parts = partsOf(text.trim().replace(TIME, ''), 'dayFirst');
  return typeof parts !== 'string' && /^(?:19|20)?\d\d$/.test(parts.year);
}

/** The order that a column's dates with slashes prove, as 25/6/2005 does; undefined if none does, or both. */
export function dayOrderOf(texts: readonly string[]): DayOrder | undefined {
  const proven = new Set<DayOrder>();
  for (const text of texts) {
    const [, first, second] = /(?:^|\s)(\d\d?)[/-](\d\d?)[/-]\d\d/.exec(text) ?? [];
    if (Number(first) > 12) proven.add('dayFirst');
    if (Number(second) > 12) proven.add('monthFirst');
  }
  return proven.size === 1 ? [...proven][0] : undefined;
}
