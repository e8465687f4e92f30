import KDBush from 'kdbush';
import { CHECK_IN_LIMITS } from '../checkIn';
import { type AtDistance, EARTH_RADIUS_M, nearestFirst, type Position } from '../geo';
import type { Monument } from '../models/monument';

/** The monuments close enough to a position to count as visited, nearest first. */
export type PlacesInReach = (position: Position) => AtDistance<Monument>[];

const LAT_REACH = (CHECK_IN_LIMITS.radiusM / EARTH_RADIUS_M) * (180 / Math.PI);
/** Enough up to 60° north. */
const LON_REACH = 2 * LAT_REACH;

export function indexPlaces(monuments: readonly Monument[]): PlacesInReach {
  const index = new KDBush(monuments.length);
  for (const { lon, lat } of monuments) index.add(lon, lat);
  index.finish();
  return (position) => {
    const { lon, lat } = position;
    const boxed = index.range(lon - LON_REACH, lat - LAT_REACH, lon + LON_REACH, lat + LAT_REACH);
    const places = boxed.map((at) => monuments[at]!);
    return nearestFirst(places, position, CHECK_IN_LIMITS.radiusM);
  };
}
