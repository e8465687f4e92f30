import { distanceM, type Position } from './geo';
import { isRailway, type Poi } from './models/poi';
import { openingOn } from './openingHours/evaluate';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Where `to` lies, seen from `from`. Over a walk's length the ground is flat enough. */
export function compassPoint(from: Position, to: Position): CompassPoint {
  const east = (to.lon - from.lon) * Math.cos((from.lat * Math.PI) / 180);
  const eighths = Math.round(Math.atan2(east, to.lat - from.lat) / (Math.PI / 4));
  return COMPASS_POINTS[(eighths + 8) % 8]!;
}

/** A path is about a third longer than the straight line, and is walked at 4 km/h. */
const DETOUR = 1.3;
const METRES_PER_MINUTE = 4000 / 60;

/** A rough time on foot for a straight-line distance: beyond ten minutes, in steps of five. */
export function walkingMinutes(straightM: number): number {
  const minutes = (straightM * DETOUR) / METRES_PER_MINUTE;
  return minutes <= 10 ? Math.max(1, Math.round(minutes)) : Math.round(minutes / 5) * 5;
}

/** As every maps app and satnav reads it, whatever the language: to about a metre. */
export function coordinatesText({ lat, lon }: Position): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Shut for the whole of a day (YYYY-MM-DD), as a car park is out of season. */
export const isClosedOn = (day: string, poi: Poi): boolean =>
  openingOn(day)(poi.openingHours).state === 'closed';

export const ARRIVALS = ['parking', 'stop', 'station'] as const;
export type Arrival = (typeof ARRIVALS)[number];

/** The best place for each way of arriving on a day. */
export function bestArrivals(pois: readonly Poi[], day: string): Partial<Record<Arrival, Poi>> {
  return {
    parking: pois.find((poi) => poi.kind === 'parking' && !isClosedOn(day, poi)),
    stop: pois.find((poi) => poi.kind === 'stop' && !isRailway(poi)),
    station: pois.find(isRailway),
  };
}

const SMALLEST_FRAME_M = 400;

/** The places that a map should open on. Taking in a far railway station would pile the rest on one spot. */
export function placesToFrame(monument: Position, pois: readonly Poi[]): Poi[] {
  const leaders = ['parking', 'stop'].flatMap((kind) => pois.find((poi) => poi.kind === kind) ?? []);
  if (leaders.length === 0) return [...pois];
  const radiusM = Math.max(SMALLEST_FRAME_M, ...leaders.map((poi) => 2 * distanceM(monument, poi)));
  return pois.filter((poi) => distanceM(monument, poi) <= radiusM);
}
