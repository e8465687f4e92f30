import { type AtDistance, distanceM, EARTH_RADIUS_M, type Position } from '@castles/core/geo';
import KDBush from 'kdbush';
import type { Box } from './place';

const DEGREES_PER_METRE = 180 / Math.PI / EARTH_RADIUS_M;
const FIRST_RADIUS_M = 250;

/** The box that holds a circle. */
export function boxAround({ lat, lon }: Position, radiusM: number): Box {
  const latReach = radiusM * DEGREES_PER_METRE;
  const lonReach = latReach / Math.cos(((Math.abs(lat) + latReach) * Math.PI) / 180);
  return { south: lat - latReach, west: lon - lonReach, north: lat + latReach, east: lon + lonReach };
}

export const holds = (outer: Box, inner: Box): boolean =>
  outer.south <= inner.south &&
  outer.west <= inner.west &&
  outer.north >= inner.north &&
  outer.east >= inner.east;

export interface PlaceIndex<Item> {
  within(origin: Position, radiusM: number): AtDistance<Item>[];
  /** The `limit` nearest within a radius, nearest first. In a city it looks no farther than it must. */
  nearest(origin: Position, radiusM: number, limit: number): AtDistance<Item>[];
}

export function indexPlaces<Item extends Position>(items: readonly Item[]): PlaceIndex<Item> {
  const tree = new KDBush(items.length);
  for (const { lat, lon } of items) tree.add(lon, lat);
  tree.finish();

  function within(origin: Position, radiusM: number): AtDistance<Item>[] {
    const { south, west, north, east } = boxAround(origin, radiusM);
    return tree
      .range(west, south, east, north)
      .map((at) => ({ place: items[at]!, distanceM: distanceM(origin, items[at]!) }))
      .filter((found) => found.distanceM <= radiusM);
  }

  function nearest(origin: Position, radiusM: number, limit: number): AtDistance<Item>[] {
    for (let triedM = FIRST_RADIUS_M; ; triedM *= 2) {
      const found = within(origin, Math.min(triedM, radiusM));
      if (found.length >= limit || triedM >= radiusM) {
        return found.sort((a, b) => a.distanceM - b.distanceM).slice(0, limit);
      }
    }
  }

  return { within, nearest };
}
