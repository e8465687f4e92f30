import { CHECK_IN_LIMITS } from '@castles/core/checkIn';
import { nearestFirst, type Position } from '@castles/core/geo';
import type { Monument } from '@castles/core/models/monument';
import { useMemo } from 'react';
import { useCatalogue } from '@/data/catalogue/useCatalogue';

/** The monuments within the check-in radius, nearest first. */
export function useInReach(position: Position | undefined): Monument[] {
  const { monuments } = useCatalogue();
  return useMemo(
    () =>
      position ? nearestFirst(monuments, position, CHECK_IN_LIMITS.radiusM).map(({ place }) => place) : [],
    [monuments, position],
  );
}
