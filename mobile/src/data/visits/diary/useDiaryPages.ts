import { createMonumentSearch, type SearchResult } from '@castles/core/search/monumentSearch';
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
} from '@tanstack/react-query';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { currentOwner } from '@/data/session/sessionStore';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { QueryRoot } from '@/services/query/queryClient';
import { conditionFor, type DiaryCursor, endOfYear, readDiaryPage } from './diaryStore';
import { splitIds } from './placeStore';
import type { DiaryVisit } from './types';
import { TOTALS } from './useCollection';

/** The first page fills a screen at once; the later ones keep ahead of a fast scroll. */
const sizeOfPage = (after: DiaryCursor | undefined): number => (after?.id ? 200 : 20);

const joined = (data: { pages: DiaryVisit[][] }): DiaryVisit[] => data.pages.flat();

/** Which visits the Diary lists. */
export interface DiaryScope {
  /** It begins with this year's last visit. */
  year?: number;
  /** What a search field holds, from the moment at which it opens. */
  query?: string;
}

interface DiaryPages {
  pages: UseInfiniteQueryResult<DiaryVisit[]>;
  loadMore: () => void;
}

/** Searches the visited monuments under the ids that the visits name, retired and merged ones too. */
function useVisitedSearch(isWanted: boolean): ((query: string) => SearchResult) | undefined {
  const catalogue = useCatalogue();
  const ids = useQuery({ ...TOTALS, select: ({ monumentIds }) => (isWanted ? monumentIds : null) }).data;
  return useMemo(() => {
    if (ids == null) return undefined;
    const visited = splitIds(ids).flatMap((id) => {
      const monument = catalogue.byId(id);
      return monument ? { ...monument, id } : [];
    });
    return createMonumentSearch(visited);
  }, [ids, catalogue]);
}

export function useDiaryPages({ year, query }: DiaryScope): DiaryPages {
  // The field shows first; its index is built while the keyboard opens.
  const search = useVisitedSearch(useDeferredValue(query !== undefined));
  const words = query?.trim() ?? '';
  const pages = useInfiniteQuery({
    queryKey: [QueryRoot.visits, 'diary', year, words],
    async queryFn({ pageParam: after }) {
      const owner = currentOwner();
      const condition = words && search ? await conditionFor(phoneDatabase, owner, words, search) : undefined;
      return readDiaryPage(phoneDatabase, owner, sizeOfPage(after), after, condition);
    },
    initialPageParam: year === undefined ? undefined : endOfYear(year),
    getNextPageParam: (page, _pages, after): DiaryCursor | undefined =>
      page.length < sizeOfPage(after) ? undefined : page.at(-1),
    select: joined,
    placeholderData: keepPreviousData,
    // Pages that were scrolled through would all be read again on the way back to them.
    gcTime: 0,
    // A check-in on another tab must not wait for pages that nobody is looking at.
    enabled: useIsFocused() && (!words || search !== undefined),
  });

  // The list asks only once, and a refresh after a sync cancels a page on its way; so the wish is kept until met.
  const [lastSeenId, setLastSeenId] = useState<string>();
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = pages;
  const lastId = data?.at(-1)?.id;
  const isDue = lastId === lastSeenId && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (isDue) void fetchNextPage({ cancelRefetch: false });
  }, [isDue, fetchNextPage]);

  return { pages, loadMore: () => setLastSeenId(lastId) };
}
