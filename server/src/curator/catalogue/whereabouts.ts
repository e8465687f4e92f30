import type { Position } from '@castles/core/geo';
import { type Region, REGIONS } from '@castles/core/models/monument';
import { REGION_OUTLINES } from '@castles/core/regionOutlines';
import type { Area } from '../clients/ruian';
import { SourceError } from '../frame/sourceError';
import { indexAreas } from './areaIndex';
import { regionNamed } from './czechia';
import type { Memory, Whereabouts } from './memory';

/** About 4 km, which the rough outlines may be off. */
const MARGIN = { lat: 0.036, lon: 0.056 };

export interface Boundaries {
  regions?: Area<Region>[];
  municipalities?: Area[];
}

/** With a region missing, its monuments would seem to lie abroad. */
export function asRegions(areas: Area[]): Area<Region>[] {
  const regions = areas.flatMap(({ name, rings }) => {
    const region = regionNamed(name);
    return region && rings.length > 0 ? { name: region, rings } : [];
  });
  const missing = REGIONS.filter((region) => !regions.some(({ name }) => name === region));
  if (missing.length > 0) throw new SourceError(`The boundaries lack ${missing.join(', ')}`);
  return regions;
}

export interface Locator {
  /** By the boundaries read in this run, or else by those of an earlier one. */
  official(position: Position): Whereabouts;
  /** For want of that: the app's rough outlines, well away from their borders. */
  likelyRegion(position: Position): Region | undefined;
  /** The answers given so far, for the next run. */
  answers: Memory['whereabouts'];
}

export function locator({ regions, municipalities }: Boundaries, memory: Memory): Locator {
  const regionAt = regions && indexAreas(regions);
  const municipalityAt = municipalities && indexAreas(municipalities);
  const roughRegionAt = indexAreas(REGIONS.map((name) => ({ name, rings: REGION_OUTLINES[name] })));
  const answers: Memory['whereabouts'] = {};
  return {
    answers,
    official(position) {
      const key = `${position.lat},${position.lon}`;
      const before = memory.whereabouts[key];
      const region = regionAt ? (regionAt(position) ?? null) : before?.region;
      const municipality = municipalityAt?.(position) ?? before?.municipality;
      if (region !== undefined || municipality) answers[key] = { region, municipality };
      return { region, municipality };
    },
    likelyRegion(position) {
      const { lat, lon } = position;
      const around = [-1, 0, 1].flatMap((north) =>
        [-1, 0, 1].map((east) =>
          roughRegionAt({ lat: lat + north * MARGIN.lat, lon: lon + east * MARGIN.lon }),
        ),
      );
      return around.every((region) => region === around[0]) ? around[0] : undefined;
    },
  };
}
