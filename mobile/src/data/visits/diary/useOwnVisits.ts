import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { QueryRoot } from '@/services/query/queryClient';
import { currentOwner } from '@/data/session/sessionStore';
import { readVisitsTo } from './diaryStore';
import type { DiaryVisit } from './types';
import { usePlaceTallies } from './useCollection';

const SHOWN_AT_FIRST = 3;
const SHOWN_MORE = 10;

interface OwnVisits {
  count: number;
  latest: DiaryVisit[];
  showMore: () => void;
}

/** The user's visits to one place, a few at a time. */
export function useOwnVisits(monumentId: string): OwnVisits {
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const tallies = usePlaceTallies(monumentId);
  const ids = tallies.map(([id]) => id);
  const { data = [] } = useQuery({
    queryKey: [QueryRoot.visits, 'toPlace', ids, limit],
    queryFn: () => readVisitsTo(phoneDatabase, currentOwner(), ids, limit),
    enabled: ids.length > 0,
    placeholderData: keepPreviousData,
  });
  return {
    count: tallies.reduce((sum, [, visits]) => sum + visits, 0),
    latest: ids.length > 0 ? data : [],
    showMore: () => setLimit(limit + SHOWN_MORE),
  };
}
