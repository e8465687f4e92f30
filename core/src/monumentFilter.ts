import type { Condition, Monument, MonumentType, Region } from './models/monument';

/** An empty choice allows everything. */
export interface MonumentFilter {
  types: readonly MonumentType[];
  regions: readonly Region[];
  conditions: readonly Condition[];
}

export const NO_FILTER: MonumentFilter = { types: [], regions: [], conditions: [] };

const allows = <Value>(chosen: readonly Value[], value: Value): boolean =>
  chosen.length === 0 || chosen.includes(value);

export function filterMonuments(monuments: readonly Monument[], filter: MonumentFilter): Monument[] {
  return monuments.filter(
    ({ type, region, condition }) =>
      allows(filter.types, type) && allows(filter.regions, region) && allows(filter.conditions, condition),
  );
}
