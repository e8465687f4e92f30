import type { OsmElement } from '../clients/overpass';

type Tags = OsmElement['tags'];
export type Access = 'open' | 'customers' | 'barred';

const OPEN_ACCESS = ['yes', 'public', 'permissive', 'destination', 'designated', 'unknown'];
const CUSTOMER_ACCESS = ['customers', 'visitors', 'guests'];
/** The keys that apply to a car, the most specific first. */
const CAR_KEYS = ['motorcar', 'motor_vehicle', 'vehicle', 'access'];

const RESTRICTION = /(\w+) *@ *(?:\(([^)]*)\)|([^;]+))/g;
const TIME_OF_DAY = /\d:\d\d|sunrise|sunset|dawn|dusk/;
/** Other conditions, such as a vehicle's weight or the length of a stay, say nothing of when a place is open. */
const CALENDAR =
  /\b(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|Mo|Tu|We|Th|Fr|Sa|Su|PH|SH|winter|summer|snow)\b/;

export const valuesOf = (tag: string | undefined): string[] =>
  tag?.split(';').map((value) => value.trim()) ?? [];

/** Any value that is not known to admit a visitor keeps one out. */
export function accessOf(tag: string | undefined): Access | undefined {
  if (tag === undefined) return undefined;
  const values = valuesOf(tag);
  if (values.some((value) => OPEN_ACCESS.includes(value))) return 'open';
  return values.some((value) => CUSTOMER_ACCESS.includes(value)) ? 'customers' : 'barred';
}

export const tagForCars = (tags: Tags, suffix = ''): string | undefined =>
  CAR_KEYS.map((key) => tags[key + suffix]).find((tag) => tag !== undefined);

/** The times for which a tag such as `no @ (Nov-Mar)` gives a car that access. */
function timesOf(access: Access, tags: Tags): string[] {
  return [...(tagForCars(tags, ':conditional') ?? '').matchAll(RESTRICTION)]
    .flatMap(([, value, bracketed, bare]) => (accessOf(value) === access ? valuesOf(bracketed ?? bare) : []))
    .filter(
      (condition) => !/[<>=]/.test(condition) && (TIME_OF_DAY.test(condition) || CALENDAR.test(condition)),
    );
}

/** The hours of a car park that is barred but for some times. Undefined if there are none. */
export function hoursWhenAdmitted(tags: Tags): string | undefined {
  const rules = timesOf('open', tags).map((times) =>
    TIME_OF_DAY.test(times) ? times : `${times} 00:00-24:00`,
  );
  return rules.join('; ') || undefined;
}

/** A car park's hours, less the times at which a condition bars it. */
export function hoursLessClosures(tags: Tags): string | undefined {
  const closures = timesOf('barred', tags).map((times) => `${times} off`);
  return closures.length > 0 ? [tags.opening_hours ?? '24/7', ...closures].join('; ') : tags.opening_hours;
}
