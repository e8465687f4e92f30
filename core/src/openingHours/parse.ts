/** The common part of OpenStreetMap's `opening_hours` grammar. What lies outside it is not guessed at. */

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
/** `PH` is a public holiday. */
export const DAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su', 'PH'] as const;
export type Day = (typeof DAYS)[number];

/** `month` counts from 1. Without `day` it is the whole month. */
export interface YearDate {
  month: number;
  day?: number;
}

/** Both ends count, and a span may run over the end of the year or the week. */
export type Span<Value> = [from: Value, to: Value];

export interface HoursRule {
  /** Empty for all year. */
  dates: Span<YearDate>[];
  /** Empty for every day. */
  days: Span<Day>[];
  /** As H:mm. Empty when closed. */
  times: Span<string>[];
  comment?: string;
  /** Without the word `open`, a comment makes the times conditional, as "by appointment" does. */
  saysOpen?: true;
}

export interface OpeningHours {
  rules: HoursRule[];
  /** Some day falls under two rules, and then only the later one holds. */
  hasOverlap: boolean;
}

const MAX_LENGTH = 1000;

const listOf = (item: string): string => `${item}(?: ?, ?${item})*`;
const DATE = `(?:${MONTHS.join('|')})(?: (?:0?[1-9]|[12]\\d|3[01])(?![\\d]|:\\d))?`;
const WEEKDAY = '(?:Mo|Tu|We|Th|Fr|Sa|Su)';
const TIME = '(?:[01]?\\d|2[0-4]):[0-5]\\d';
const RULE = new RegExp(
  `^(?:(${listOf(`${DATE}(?: ?- ?${DATE})?`)}):? ?)?` +
    `(?:(${listOf(`(?:PH|${WEEKDAY}(?: ?- ?${WEEKDAY})?)`)}):? ?)?` +
    `(${listOf(`${TIME} ?- ?${TIME}`)}|off|closed|24/7)` +
    '( open)?(?: ?"([^"]*)")? ?(;|,|$) ?',
);

function spansOf<Value>(list: string | undefined, read: (text: string) => Value): Span<Value>[] {
  return (list?.split(',') ?? []).map((span) => {
    const [from = '', to = from] = span.split('-').map((end) => end.trim());
    return [read(from), read(to)];
  });
}

function readDate(text: string): YearDate {
  const [month = '', day] = text.split(' ');
  return { month: MONTHS.indexOf(month) + 1, ...(day && { day: Number(day) }) };
}

function readTimes(text: string): Span<string>[] {
  if (text === 'off' || text === 'closed') return [];
  return spansOf(text === '24/7' ? '0:00-24:00' : text, (time) => time.replace(/^0(?=\d)/, ''));
}

const isIn = (value: number, [from, to]: Span<number>): boolean =>
  from <= to ? from <= value && value <= to : value >= from || value <= to;

/** Two spans on a circle meet only if one holds the other's start. */
function meet(these: Span<number>[], those: Span<number>[]): boolean {
  if (these.length === 0 || those.length === 0) return true;
  return these.some((one) => those.some((other) => isIn(one[0], other) || isIn(other[0], one)));
}

const yearSpans = ({ dates }: HoursRule): Span<number>[] =>
  dates.map(([from, to]) => [from.month * 100 + (from.day ?? 1), to.month * 100 + (to.day ?? 31)]);

const namesHolidays = ({ days }: HoursRule): boolean => days.some(([day]) => day === 'PH');

const weekSpans = ({ days }: HoursRule): Span<number>[] =>
  days.map(([from, to]) => [DAYS.indexOf(from), DAYS.indexOf(to)]);

/** A holiday can fall on any day of the week. */
const overlap = (a: HoursRule, b: HoursRule): boolean =>
  meet(yearSpans(a), yearSpans(b)) &&
  (namesHolidays(a) || namesHolidays(b) || meet(weekSpans(a), weekSpans(b)));

export interface CalendarDay extends Required<YearDate> {
  /** From 0 for Monday. */
  weekday: number;
  isHoliday: boolean;
}

/** Whether a rule speaks of a day. */
export function covers(rule: HoursRule, { month, day, weekday, isHoliday }: CalendarDay): boolean {
  const holds = (spans: Span<number>[], value: number): boolean => meet(spans, [[value, value]]);
  const isNamed = holds(weekSpans(rule), weekday) || (isHoliday && namesHolidays(rule));
  return isNamed && holds(yearSpans(rule), month * 100 + day);
}

/** Undefined for free text, and for any grammar that rows of dates, days and times would misstate. */
export function parseOpeningHours(text: string): OpeningHours | undefined {
  if (text.length > MAX_LENGTH) return undefined;
  const rules: HoursRule[] = [];
  let hasOverlap = false;
  let isAddition = false;
  for (let rest = text.trim().replace(/\s+/g, ' '); rest;) {
    const [matched, dates, days, times = '', saysOpen, comment, separator] = RULE.exec(rest) ?? [];
    if (!matched) return undefined;
    const rule: HoursRule = {
      dates: spansOf(dates, readDate),
      days: spansOf(days, (day) => day as Day),
      times: readTimes(times),
      ...(comment && { comment }),
      ...(saysOpen && { saysOpen: true }),
    };
    const overlaps = rules.some((earlier) => overlap(earlier, rule));
    // After a comma, a rule adds to the hours of an earlier one, and does not replace them.
    if (overlaps && isAddition) return undefined;
    hasOverlap ||= overlaps;
    isAddition = separator === ',';
    rules.push(rule);
    rest = rest.slice(matched.length);
  }
  return rules.length > 0 ? { rules, hasOverlap } : undefined;
}
