import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { QueryRoot } from '@/services/query/queryClient';
import { currentOwner } from '@/data/session/sessionStore';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { collectionOf, type PlaceTally, readTallies } from '@/data/visits/diary/diaryStore';
import type { Collection } from '@/data/visits/diary/types';
import { readVisitsByYear, statisticsOf } from '../services/statistics';
import type { Statistics, YearTally } from '../types';

type Counts = [places: PlaceTally[], byYear: YearTally[]];

/** Read from the phone alone. The totals are the Diary's own, so the two screens cannot disagree. */
export function useStatistics(): UseQueryResult<Statistics & { collection: Collection }> {
  const catalogue = useCatalogue();
  return useQuery({
    queryKey: [QueryRoot.visits, 'statistics'],
    queryFn: (): Promise<Counts> =>
      Promise.all([
        readTallies(phoneDatabase, currentOwner()),
        readVisitsByYear(phoneDatabase, currentOwner()),
      ]),
    select: useCallback(
      ([places, byYear]: Counts) => ({
        ...statisticsOf(places, byYear, catalogue),
        collection: collectionOf(places, catalogue),
      }),
      [catalogue],
    ),
  });
}
