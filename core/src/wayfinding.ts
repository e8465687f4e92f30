import { distanceM, type Position } from './geo';
import type { Poi } from './models/poi';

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

/** The place of a kind that leads "Getting there". */
export const bestOf = (pois: readonly Poi[], kind: Poi['kind']): Poi | undefined =>
  pois.find((poi) => poi.kind === kind);

const SMALLEST_FRAME_M = 400;

/** The places that a map should open on. Taking in a far railway station would pile the rest on one spot. */
export function placesToFrame(monument: Position, pois: readonly Poi[]): Poi[] {
  const leaders = [bestOf(pois, 'parking'), bestOf(pois, 'stop')].filter((poi) => poi !== undefined);
  if (leaders.length === 0) return [...pois];
  const radiusM = Math.max(SMALLEST_FRAME_M, ...leaders.map((poi) => 2 * distanceM(monument, poi)));
  return pois.filter((poi) => distanceM(monument, poi) <= radiusM);
}
