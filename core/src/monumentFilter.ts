import type { Condition, Monument, MonumentType, Region } from './models/monument';
import type { TripFacts } from './models/tripFacts';
import type { MonumentOpening } from './openingHours/monumentOpening';

/** About 40 minutes on foot. */
export const NEAR_STATION_M = 2000;

export const VISITED_CHOICES = ['unvisited', 'visited'] as const;

/** An empty or absent choice allows everything. */
export interface MonumentFilter {
  types: readonly MonumentType[];
  regions: readonly Region[];
  conditions: readonly Condition[];
  visited?: (typeof VISITED_CHOICES)[number];
  isNotable?: boolean;
  isNearStation?: boolean;
  /** `now`, or a day in Prague as YYYY-MM-DD. */
  open?: string;
  /** With `open`: also the places that may be open, for all we know. */
  keepsUnknownHours?: boolean;
}

export const NO_FILTER: MonumentFilter = { types: [], regions: [], conditions: [] };

export function isFilterOn({ types, regions, conditions, ...rest }: MonumentFilter): boolean {
  const hasChoice = types.length + regions.length + conditions.length > 0;
  return hasChoice || Boolean(rest.visited || rest.isNotable || rest.isNearStation || rest.open);
}

/** What the filter asks about beyond the catalogue. */
export interface FilterKnowledge {
  visited: { has(monumentId: string): boolean };
  facts: ReadonlyMap<string, TripFacts>;
  openingOf(monument: Monument): MonumentOpening;
}

const allows = <Value>(chosen: readonly Value[], value: Value): boolean =>
  chosen.length === 0 || chosen.includes(value);

export function filterMonuments(
  monuments: readonly Monument[],
  filter: MonumentFilter,
  known: FilterKnowledge,
): Monument[] {
  const isOpen = ({ state }: MonumentOpening): boolean =>
    state === 'unknown' ? Boolean(filter.keepsUnknownHours) : state !== 'closed';
  return monuments.filter(
    (monument) =>
      allows(filter.types, monument.type) &&
      allows(filter.regions, monument.region) &&
      allows(filter.conditions, monument.condition) &&
      (!filter.isNotable || monument.notable) &&
      (!filter.visited || known.visited.has(monument.id) === (filter.visited === 'visited')) &&
      (!filter.isNearStation || (known.facts.get(monument.id)?.stationM ?? Infinity) <= NEAR_STATION_M) &&
      (!filter.open || isOpen(known.openingOf(monument))),
  );
}
