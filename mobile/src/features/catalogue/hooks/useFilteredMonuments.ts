import type { Monument } from '@castles/core/models/monument';
import { filterMonuments, isFilterOn, type MonumentFilter, NO_FILTER } from '@castles/core/monumentFilter';
import { openingAt, openingOn } from '@castles/core/openingHours/evaluate';
import { type MonumentOpening, monumentOpening } from '@castles/core/openingHours/monumentOpening';
import { useDeferredValue, useMemo } from 'react';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { useAccess } from '@/data/plan/useAccess';
import { type TripFactsQuery, useTripFacts } from '@/data/tripFacts/useTripFacts';
import { useVisited } from '@/data/visits/diary/useVisited';
import { useMinute } from '@/features/openingHours/hooks/useClock';
import { useStoredChoices } from '../services/filterChoices';

export interface FilteredMonuments {
  /** In Czech order. With no filter on, this is the catalogue's own array. */
  monuments: readonly Monument[];
  filter: MonumentFilter;
  isOn: boolean;
  /** The filter asks about hours or stations, and the phone does not hold them yet. */
  lacksFacts: boolean;
  facts: TripFactsQuery;
  /** At the moment or on the day that the filter asks about. */
  openingOf(monument: Monument): MonumentOpening;
  /** How many monuments fit but for their unknown hours. */
  unknownHoursCount: number;
}

const NOTHING = new Map<string, never>();

/** The one filter. Without Premium it is off. */
export function useFilter(): MonumentFilter {
  const chosen = useStoredChoices((choices) => choices.filter);
  return useAccess().may('filters') ? chosen : NO_FILTER;
}

/** The monuments that the filter lets through. They follow a moment after it, so that a tap shows at once. */
export function useFilteredMonuments(): FilteredMonuments {
  const all = useCatalogue().monuments;
  const filter = useDeferredValue(useFilter());
  const needsFacts = Boolean(filter.open || filter.isNearStation);
  const factsQuery = useTripFacts(needsFacts);
  const facts = factsQuery.data ?? NOTHING;
  const everyVisited = useVisited();
  const visited = filter.visited ? everyVisited : NOTHING;
  const minute = useMinute(filter.open === 'now');

  const found = useMemo(() => {
    const judge = filter.open && filter.open !== 'now' ? openingOn(filter.open) : openingAt(minute);
    const openingOf = (monument: Monument): MonumentOpening =>
      monumentOpening(monument, facts.get(monument.id), judge);
    const isOn = isFilterOn(filter);
    const fitting = (keepsUnknownHours: boolean): readonly Monument[] =>
      isOn ? filterMonuments(all, { ...filter, keepsUnknownHours }, { visited, facts, openingOf }) : all;
    const sure = fitting(false);
    const possible = filter.open ? fitting(true) : sure;
    const monuments = filter.keepsUnknownHours ? possible : sure;
    return { monuments, isOn, openingOf, unknownHoursCount: possible.length - sure.length };
  }, [all, filter, facts, visited, minute]);

  return { ...found, filter, facts: factsQuery, lacksFacts: needsFacts && !factsQuery.data };
}
