import { createContext, Script } from 'node:vm';
import { addDays, endOfDay } from '@castles/core/calendar';
import { fromPragueClock, pragueClock, pragueDay } from '@castles/core/pragueTime';
import ICAL from 'ical.js';
import { type Horizon, ListingError, type Moment, momentAt, type Span, spanOf } from './listing';

export type Component = InstanceType<typeof ICAL.Component>;
type Time = InstanceType<typeof ICAL.Time>;

const MAX_OCCURRENCES = 1000;
const MAX_EXPANSION_MS = 3000;

/** Calendars often name these without defining them. All keep Prague's time. */
const ZONES_OF_PRAGUE = [
  ...['Prague', 'Bratislava', 'Berlin', 'Vienna', 'Warsaw'].map((city) => `Europe/${city}`),
  'CET',
  ...['Central Europe', 'Central European', 'W. Europe'].map((area) => `${area} Standard Time`),
];
const change = (month: number, hour: number, from: number, to: number): string =>
  `DTSTART:1996${String(month).padStart(2, '0')}27T0${hour}0000\nRRULE:FREQ=YEARLY;BYMONTH=${month};BYDAY=-1SU\n` +
  `TZOFFSETFROM:+0${from}00\nTZOFFSETTO:+0${to}00`;
const PRAGUE_RULES = `BEGIN:DAYLIGHT\n${change(3, 2, 1, 2)}\nEND:DAYLIGHT\nBEGIN:STANDARD\n${change(10, 3, 2, 1)}\nEND:STANDARD`;

export function defineMissingZones(calendar: Component): void {
  const defined = calendar.getAllSubcomponents('vtimezone').map((zone) => zone.getFirstPropertyValue('tzid'));
  for (const name of ZONES_OF_PRAGUE.filter((each) => !defined.includes(each))) {
    calendar.addSubcomponent(
      ICAL.Component.fromString(`BEGIN:VTIMEZONE\nTZID:${name}\n${PRAGUE_RULES}\nEND:VTIMEZONE`),
    );
  }
}

export function timeOf(event: Component, name: string): Time | undefined {
  const property = event.getFirstProperty(name);
  const time = property?.getFirstValue();
  if (!property || !(time instanceof ICAL.Time)) return undefined;
  const zone = property.getFirstParameter('tzid');
  if (zone && !time.isDate && time.zone.tzid === 'floating') {
    throw new ListingError(`the calendar does not define the time zone "${zone}"`);
  }
  return time;
}

/** A time without a zone is Prague's. */
export function instantOf(time: Time): Date {
  if (!time.isDate && time.zone.tzid !== 'floating') return time.toJSDate();
  const [day = '', clock] = time.toString().split('T');
  return fromPragueClock(day, clock);
}

const momentOf = (time: Time): Moment => (time.isDate ? { day: time.toString() } : momentAt(instantOf(time)));

/** The day that a time stands for in an all-day series: as written, unless it is Prague's midnight told in UTC. */
function dayMeantBy(time: Time): string {
  const clock = pragueClock(instantOf(time));
  return clock.isSame(clock.startOf('day')) ? clock.format('YYYY-MM-DD') : time.toString().slice(0, 10);
}

/** ical.js takes a date, and a time without a zone, for UTC. So a rule's end is told as the start is. */
function inTermsOfStart(until: Time, dtstart: Time): Time {
  if (dtstart.isDate) return ICAL.Time.fromDateString(dayMeantBy(until));
  const last = until.isDate ? new Date(endOfDay(until.toString()).getTime() - 1) : instantOf(until);
  return dtstart.zone.tzid === 'floating'
    ? ICAL.Time.fromDateTimeString(pragueClock(last).format('YYYY-MM-DDTHH:mm:ss'))
    : ICAL.Time.fromJSDate(last, true);
}

/** Calendars name an occurrence by its day or by its instant, whichever kind of start the series has. */
function occurrencesNamed(times: readonly Time[], dtstart: Time): (span: Span) => boolean {
  const named = new Set(
    times.map((time) => (time.isDate || dtstart.isDate ? dayMeantBy(time) : instantOf(time).getTime())),
  );
  return ({ startsAt }) => named.has(startsAt.getTime()) || named.has(pragueDay(startsAt));
}

const guard = { script: new Script('work()'), context: createContext({}) };

/** ical.js searches without end for a rule that nothing satisfies, such as every 30 February. */
function withinTime<Result>(work: () => Result): Result {
  guard.context.work = work;
  try {
    return guard.script.runInContext(guard.context, { timeout: MAX_EXPANSION_MS }) as Result;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ERR_SCRIPT_EXECUTION_TIMEOUT') throw error;
    throw new ListingError('its repeat rule takes too long to work out');
  }
}

/** Each time that an event takes place within the horizon, but for the excepted and the `replaced` ones. */
export function spansOfEvent(event: Component, horizon: Horizon, replaced: readonly Time[]): Span[] {
  const dtstart = timeOf(event, 'dtstart');
  if (!dtstart) throw new ListingError('it has no start');
  const dtend = timeOf(event, 'dtend');
  const duration = event.getFirstPropertyValue('duration');
  const length = dtend?.subtractDateTz(dtstart) ?? (duration instanceof ICAL.Duration ? duration : undefined);

  function spanBetween(start: Time, end: Time | undefined): Span {
    if (!end?.isDate) return spanOf(momentOf(start), end && momentOf(end));
    // The end is the day after the last, though some calendars repeat the start.
    return spanOf(
      momentOf(start),
      end.compare(start) === 0 ? undefined : { day: addDays(end.toString(), -1) },
    );
  }

  function spanFrom(start: Time): Span {
    if (start === dtstart && dtend) return spanBetween(start, dtend);
    const end = length && start.clone();
    if (length) end?.addDuration(length);
    return spanBetween(start, end);
  }

  const hasRule = event.hasProperty('rrule');
  if (!hasRule && !event.hasProperty('rdate')) return [spanFrom(dtstart)];
  const excepted = event.getAllProperties('exdate').flatMap((dates) => dates.getValues() as Time[]);
  const isLeftOut = occurrencesNamed([...excepted, ...replaced], dtstart);
  event.removeAllProperties('exdate');
  for (const rule of event.getAllProperties('rrule').map((property) => property.getFirstValue())) {
    if (rule instanceof ICAL.Recur) rule.until &&= inTermsOfStart(rule.until, dtstart);
  }
  return withinTime(() => {
    // Without a rule, ical.js gives the extra dates alone.
    const spans = hasRule ? [] : [spanFrom(dtstart)];
    const expansion = new ICAL.RecurExpansion({ component: event, dtstart });
    for (let next: unknown = expansion.next(); next; next = expansion.next()) {
      const span =
        next instanceof ICAL.Period ? spanBetween(next.start, next.getEnd()) : spanFrom(next as Time);
      if (span.startsAt > horizon.until) break;
      if (span.endsAt > horizon.from) spans.push(span);
      if (spans.length > MAX_OCCURRENCES)
        throw new ListingError(`it repeats more than ${MAX_OCCURRENCES} times`);
    }
    return spans.filter((span) => !isLeftOut(span));
  });
}
