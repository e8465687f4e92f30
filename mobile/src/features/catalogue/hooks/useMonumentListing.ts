import { nearestFirst } from '@castles/core/geo';
import type { Monument } from '@castles/core/models/monument';
import { useDeferredValue, useMemo } from 'react';
import { useAccess } from '@/data/plan/useAccess';
import { choose, type FilterChoices, useStoredChoices } from '../services/filterChoices';
import type { ListedMonument } from '../types';
import { type SteadyPosition, useSteadyPosition } from './useSteadyPosition';

interface MonumentListing {
  rows: readonly ListedMonument[];
  sort: FilterChoices['sort'];
  chooseSort: (sort: FilterChoices['sort']) => void;
  position: SteadyPosition;
}

/** The monuments in the List's order. They stay sorted by name for as long as there is no position. */
export function useMonumentListing(monuments: readonly Monument[]): MonumentListing {
  const chosen = useStoredChoices((choices) => choices.sort);
  const sort = useAccess().may('filters') ? chosen : 'name';
  const position = useSteadyPosition(sort === 'distance');
  const origin = useDeferredValue(sort === 'distance' ? position.origin : undefined);
  const rows = useMemo(
    () => (origin ? nearestFirst(monuments, origin) : monuments.map((place) => ({ place }))),
    [monuments, origin],
  );

  function chooseSort(next: FilterChoices['sort']): void {
    if (next === 'distance' && sort !== 'distance') position.ask();
    choose({ sort: next });
  }

  return { rows, sort, chooseSort, position };
}
