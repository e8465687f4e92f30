import { nearestFirst } from '@castles/core/geo';
import { filterMonuments, NO_FILTER } from '@castles/core/monumentFilter';
import { useMemo, useState } from 'react';
import { useAccess } from '@/data/plan/useAccess';
import type { ListChoices, ListedMonument } from '../types';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { useSteadyPosition } from './useSteadyPosition';

export const DEFAULT_CHOICES: ListChoices = { ...NO_FILTER, sort: 'name' };

interface MonumentListing {
  rows: readonly ListedMonument[];
  choices: ListChoices;
  choose: (choices: ListChoices) => void;
  /** Why a list that should be sorted by distance is still sorted by name. */
  lacks: 'permission' | 'position' | undefined;
}

export function useMonumentListing(): MonumentListing {
  const { monuments } = useCatalogue();
  const [chosen, setChosen] = useState(DEFAULT_CHOICES);
  const choices = useAccess().may('filters') ? chosen : DEFAULT_CHOICES;
  const isByDistance = choices.sort === 'distance';
  const position = useSteadyPosition(isByDistance);
  const origin = isByDistance ? position.origin : undefined;

  const rows = useMemo(() => {
    const kept = filterMonuments(monuments, choices);
    return origin ? nearestFirst(kept, origin) : kept.map((place) => ({ place }));
  }, [monuments, choices, origin]);

  function choose(next: ListChoices): void {
    if (next.sort === 'distance' && !isByDistance) position.ask();
    setChosen(next);
  }

  const isRefused = position.access === 'denied' || position.access === 'off';
  return {
    rows,
    choices,
    choose,
    lacks: isByDistance && !origin ? (isRefused ? 'permission' : 'position') : undefined,
  };
}
