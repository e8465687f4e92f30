import { nearestFirst } from '@castles/core/geo';
import type { Monument } from '@castles/core/models/monument';
import { useMemo } from 'react';
import type { ListedMonument } from '../types';
import { type SteadyPosition, useSteadyPosition } from './useSteadyPosition';

export const NEARBY_RADIUS_M = 25_000;

type Nearby = SteadyPosition & { rows: readonly ListedMonument[] | undefined };

export function useNearby(monuments: readonly Monument[]): Nearby {
  const position = useSteadyPosition();
  const { origin } = position;
  const rows = useMemo(() => origin && nearestFirst(monuments, origin, NEARBY_RADIUS_M), [monuments, origin]);
  return { ...position, rows };
}
