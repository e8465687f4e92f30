import { placeIdOf } from '@castles/core/catalogue';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { diaryQuery } from './diaryQuery';
import { readVisitsTo } from './diaryStore';
import { countVisitsTo, splitIds, type Totals } from './placeStore';
import type { DiaryVisit } from './types';
import { TOTALS } from './useCollection';

const SHOWN_AT_FIRST = 3;
const SHOWN_MORE = 10;
const NONE = { count: 0, latest: [] };

interface OwnVisits {
  count: number;
  latest: DiaryVisit[];
  showMore: () => void;
}

/** The user's visits to one place and to the monuments merged into it, a few at a time. */
export function useOwnVisits(monumentId: string): OwnVisits {
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const catalogue = useCatalogue();
  const placeId = placeIdOf(catalogue, monumentId);
  const select = useCallback(
    ({ monumentIds }: Totals) => splitIds(monumentIds).filter((id) => placeIdOf(catalogue, id) === placeId),
    [catalogue, placeId],
  );
  const ids = useQuery({ ...TOTALS, select }).data ?? [];
  const { data } = useQuery({
    ...diaryQuery(['toPlace', ids, limit], async (db, owner) => ({
      placeId,
      count: await countVisitsTo(db, owner, ids),
      latest: await readVisitsTo(db, owner, ids, limit),
    })),
    enabled: ids.length > 0,
    placeholderData: keepPreviousData,
  });
  const { count, latest } = ids.length > 0 && data?.placeId === placeId ? data : NONE;
  return { count, latest, showMore: () => setLimit(limit + SHOWN_MORE) };
}

export const useLastVisit = (monumentId: string | undefined): DiaryVisit | undefined =>
  useOwnVisits(monumentId ?? '').latest[0];
