import outlines from '../data/region-outlines.json' with { type: 'json' };
import { distanceM, type Position } from './geo';
import type { Region } from './models/monument';

/** A closed line of `[lon, lat]` points. */
export type Ring = readonly (readonly [lon: number, lat: number])[];

const drawn = outlines as unknown as { border: Ring; regions: Record<Region, Ring[]> };

/** Natural Earth's outlines: good for a picture, but up to a few kilometres off. */
export const BORDER = drawn.border;

/** A region's first ring is its outside; a second is a hole, as Prague is in Central Bohemia. */
export const REGION_OUTLINES = drawn.regions;

export const BORDER_POSITIONS: readonly Position[] = BORDER.map(([lon, lat]) => ({ lat, lon }));

/** Covers the outline's error, which leaves some monuments 3 km outside, and the gaps between its points. */
const BORDER_SLACK_M = 10_000;

export function isInsideRing(ring: Ring, { lat, lon }: Position): boolean {
  const crossings = ring.filter(([toLon, toLat], index) => {
    const [fromLon, fromLat] = ring.at(index - 1) ?? [toLon, toLat];
    if (fromLat > lat === toLat > lat) return false;
    return lon < fromLon + ((toLon - fromLon) * (lat - fromLat)) / (toLat - fromLat);
  });
  return crossings.length % 2 === 1;
}

/** Clearly outside Czechia. Someone at a castle on the border is not. */
export function isAbroad(position: Position): boolean {
  if (isInsideRing(BORDER, position)) return false;
  return BORDER_POSITIONS.every((point) => distanceM(point, position) > BORDER_SLACK_M);
}
