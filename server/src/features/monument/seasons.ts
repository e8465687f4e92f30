import { addDays } from '@castles/core/calendar';
import type { Poi } from '@castles/core/models/poi';
import { openingOn } from '@castles/core/openingHours/evaluate';
import { pragueDay } from '@castles/core/pragueTime';

/** A whole week, so that a car park that is shut today can still be planned with for the weekend. */
const DAYS_AHEAD = [0, 1, 2, 3, 4, 5, 6];

/** Leaves out the places that are out of season, unless that would read as "there is none". */
export function inSeason(pois: Poi[], now: Date): Poi[] {
  const isClosedIn = (days: number, hours: string): boolean =>
    openingOn(addDays(pragueDay(now), days))(hours).state === 'closed';
  const open = pois.filter(
    ({ openingHours }) => !openingHours || !DAYS_AHEAD.every((days) => isClosedIn(days, openingHours)),
  );
  return pois.filter((poi) => open.includes(poi) || !open.some(({ kind }) => kind === poi.kind));
}
