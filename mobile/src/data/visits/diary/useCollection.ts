import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { QueryRoot } from '@/services/query/queryClient';
import { currentOwner } from '@/data/session/sessionStore';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { collectionOf, placeIdOf, type PlaceTally, readTallies } from './diaryStore';
import type { Collection } from './types';

const TALLIES = {
  queryKey: [QueryRoot.visits, 'tallies'],
  queryFn: (): Promise<PlaceTally[]> => readTallies(phoneDatabase, currentOwner()),
};

export function useCollection(): UseQueryResult<Collection> {
  const catalogue = useCatalogue();
  const select = useCallback((tallies: PlaceTally[]) => collectionOf(tallies, catalogue), [catalogue]);
  return useQuery({ ...TALLIES, select });
}

/** The tallies of one place: its own, and those of monuments merged into it. */
export function usePlaceTallies(monumentId: string): PlaceTally[] {
  const catalogue = useCatalogue();
  const placeId = placeIdOf(catalogue, monumentId);
  const select = useCallback(
    (tallies: PlaceTally[]) => tallies.filter(([id]) => placeIdOf(catalogue, id) === placeId),
    [catalogue, placeId],
  );
  return useQuery({ ...TALLIES, select }).data ?? [];
}
