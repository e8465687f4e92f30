import type { Catalogue } from '@castles/core/catalogue';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { diaryQuery } from './diaryQuery';
import { readVisitsByYear } from './diaryStore';
import { placesOf, readCollectedPlaces, readTallies, readTotals, type Totals } from './placeStore';
import type { CollectedPlace, Collection, PlaceTally, YearTally } from './types';

export const TOTALS = diaryQuery(['totals'], readTotals);

let latest: { monumentIds: string; catalogue: Catalogue; placeIds: ReadonlySet<string> } | undefined;

/** One set serves every screen until a place is added, so a note or a sync redraws no map. */
export function sharedPlacesOf({ monumentIds }: Totals, catalogue: Catalogue): ReadonlySet<string> {
  if (latest?.monumentIds !== monumentIds || latest.catalogue !== catalogue) {
    latest = { monumentIds, catalogue, placeIds: placesOf(monumentIds, catalogue) };
  }
  return latest.placeIds;
}

export function useCollection(): UseQueryResult<Collection> {
  const catalogue = useCatalogue();
  const select = useCallback(
    (totals: Totals) => ({ visitCount: totals.visitCount, placeIds: sharedPlacesOf(totals, catalogue) }),
    [catalogue],
  );
  return useQuery({ ...TOTALS, select });
}

export const usePlaceTallies = (): UseQueryResult<PlaceTally[]> =>
  useQuery(diaryQuery(['tallies'], readTallies));

export const useYearTallies = (): UseQueryResult<YearTally[]> =>
  useQuery(diaryQuery(['years'], readVisitsByYear));

export const useCollectedPlaces = (isWanted: boolean): UseQueryResult<CollectedPlace[]> =>
  useQuery({ ...diaryQuery(['places'], readCollectedPlaces), enabled: isWanted });
