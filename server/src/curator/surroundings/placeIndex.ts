import { EARTH_RADIUS_M, type Position } from '@castles/core/geo';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Box } from './place';

const DEGREES_PER_METRE = 180 / Math.PI / EARTH_RADIUS_M;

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

export const liesIn = (box: Box, { lat, lon }: Position): boolean =>
  box.south <= lat && lat <= box.north && box.west <= lon && lon <= box.east;

/** Gives the items within a radius, nearest first. */
export type PlaceIndex<Item> = (origin: Position, radiusM: number, limit?: number) => Item[];

export function indexPlaces<Item extends Position>(items: readonly Item[]): PlaceIndex<Item> {
  const tree = new KDBush(items.length);
  for (const { lat, lon } of items) tree.add(lon, lat);
  tree.finish();
  return ({ lat, lon }, radiusM, limit) =>
    around(tree, lon, lat, limit, radiusM / 1000).map((at) => items[at]!);
}
