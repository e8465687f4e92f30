import { nearestFirst } from '@castles/core/geo';
import { useMemo } from 'react';
import type { ListedMonument } from '../types';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { useSteadyPosition } from './useSteadyPosition';

export const NEARBY_RADIUS_M = 25_000;

type Nearby = ReturnType<typeof useSteadyPosition> & { rows: readonly ListedMonument[] | undefined };

export function useNearby(): Nearby {
  const { monuments } = useCatalogue();
  const position = useSteadyPosition();
  const { origin } = position;
  const rows = useMemo(() => origin && nearestFirst(monuments, origin, NEARBY_RADIUS_M), [monuments, origin]);
  return { ...position, rows };
}
