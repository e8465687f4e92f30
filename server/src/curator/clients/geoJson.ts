import type { Position } from '@castles/core/geo';
import { latSchema, lonSchema } from '@castles/core/models/primitives';
import { z } from 'zod';

const point = z.tuple([lonSchema, latSchema], z.number());
const line = z.array(point);

export const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: point }),
  z.object({ type: z.literal(['MultiPoint', 'LineString']), coordinates: line }),
  z.object({ type: z.literal(['MultiLineString', 'Polygon']), coordinates: z.array(line) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(line)) }),
]);
export type Geometry = z.infer<typeof geometrySchema>;

type Line = z.infer<typeof line>;

/** Every ring or line of a geometry, as lists of [lon, lat]. */
export function linesOf(geometry: Geometry): Line[] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'MultiPoint':
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiPolygon':
      return geometry.coordinates.flat();
    default:
      return geometry.coordinates;
  }
}

export function boundsOf(geometry: Geometry): { west: number; south: number; east: number; north: number } {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const [lon, lat] of linesOf(geometry).flat()) {
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

/** The middle of the bounding box, as Overpass gives it. */
export function middleOf(geometry: Geometry): Position | undefined {
  const { west, south, east, north } = boundsOf(geometry);
  return west <= east ? { lat: (south + north) / 2, lon: (west + east) / 2 } : undefined;
}
