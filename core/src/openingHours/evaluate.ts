import { addDays } from '../calendar';
import { type Instant, pragueClock } from '../pragueTime';
import { isCzechHoliday } from './holidays';
import { covers, type OpeningHours, parseOpeningHours, type Span } from './parse';

// Days are YYYY-MM-DD and times H:mm, both as in Prague.

export type Opening =
  | { state: 'unknown' }
  /** `until` is absent where it does not close that day. `from` is given only for a whole day. */
  | { state: 'open'; from?: string; until?: string }
  /** `opensAt` is a later time of the same day. */
  | { state: 'closed'; opensAt?: string };

/** Judges any place's hours, given in OpenStreetMap's grammar. Free text and none at all are unknown. */
export type OpeningJudge = (hours: string | null | undefined) => Opening;

const UNKNOWN: Opening = { state: 'unknown' };
const DAY_MINUTES = 24 * 60;
const DAYS_AHEAD = 366;

function minutesOf(time: string): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** From the day's start; beyond a day's length for hours that run past midnight. */
const endOf = ([from, to]: Span<string>): number =>
  minutesOf(to) + (minutesOf(to) <= minutesOf(from) ? DAY_MINUTES : 0);

const isAllDay = (span: Span<string>): boolean => minutesOf(span[0]) === 0 && endOf(span) >= DAY_MINUTES;

/** Gives a function that finds a day's opening times: empty when closed, and undefined when unknown. */
function timesOn(day: string): (hours: OpeningHours) => Span<string>[] | undefined {
  const utc = new Date(day);
  const date = {
    month: utc.getUTCMonth() + 1,
    day: utc.getUTCDate(),
    weekday: (utc.getUTCDay() + 6) % 7,
    isHoliday: isCzechHoliday(day),
  };
  return ({ rules }) => {
    const rule = rules.filter((each) => covers(each, date)).pop();
    // Hours that only say when it is shut say nothing of the other days.
    if (!rule) return rules.some(({ times }) => times.length > 0) ? [] : undefined;
    if (rule.comment && !rule.saysOpen && rule.times.length > 0) return undefined;
    return [...rule.times].sort(([a], [b]) => minutesOf(a) - minutesOf(b));
  };
}

function judgeWith(judge: (hours: OpeningHours) => Opening): OpeningJudge {
  return (text) => {
    const hours = text ? parseOpeningHours(text) : undefined;
    return hours ? judge(hours) : UNKNOWN;
  };
}

/** Open at any time of a day, from its first opening until its last closing. */
export function openingOn(day: string): OpeningJudge {
  const timesOf = timesOn(day);
  return judgeWith((hours) => {
    const times = timesOf(hours);
    if (!times) return UNKNOWN;
    const [first, last] = [times[0], times[times.length - 1]];
    if (!first || !last) return { state: 'closed' };
    return isAllDay(first) ? { state: 'open' } : { state: 'open', from: first[0], until: last[1] };
  });
}

/** Open at a moment. */
export function openingAt(instant: Instant): OpeningJudge {
  const clock = pragueClock(instant);
  const day = clock.format('YYYY-MM-DD');
  const minute = clock.hour() * 60 + clock.minute();
  const [today, yesterday] = [timesOn(day), timesOn(addDays(day, -1))];
  return judgeWith((hours) => {
    const times = today(hours);
    const current =
      times?.find((span) => minutesOf(span[0]) <= minute && minute < endOf(span)) ??
      yesterday(hours)?.find((span) => minute + DAY_MINUTES < endOf(span));
    if (current) return isAllDay(current) ? { state: 'open' } : { state: 'open', until: current[1] };
    if (!times) return UNKNOWN;
    const next = times.find(([from]) => minute < minutesOf(from));
    return next ? { state: 'closed', opensAt: next[0] } : { state: 'closed' };
  });
}

/** The first day after `day` on which a place opens, unless an unknown day or a whole year comes first. */
export function nextOpenDay(text: string, day: string): string | undefined {
  const hours = parseOpeningHours(text);
  for (let ahead = 1; hours && ahead <= DAYS_AHEAD; ahead++) {
    const times = timesOn(addDays(day, ahead))(hours);
    if (times?.length !== 0) return times && addDays(day, ahead);
  }
  return undefined;
}
