import { fromPragueClock, pragueDay } from '@castles/core/pragueTime';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useFormats } from '@/hooks/useFormats';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { QueryRoot } from '@/services/query/queryClient';
import { currentOwner } from '@/data/session/sessionStore';
import { readDiaryPage } from '@/data/visits/diary/diaryStore';
import type { DiaryVisit } from '@/data/visits/diary/types';

/** The first page fills a screen at once; the later ones keep ahead of a fast scroll. */
const sizeOfPage = (after: DiaryVisit | undefined): number => (after ? 200 : 20);

/** A month's heading, or a visit. */
export type DiaryLine = string | DiaryVisit;

/** Asks for Prague's time once for each month, not for each visit. */
function underMonthHeadings(visits: DiaryVisit[], headingOf: (instant: string) => string): DiaryLine[] {
  const lines: DiaryLine[] = [];
  let monthStart: string | undefined;
  for (const visit of visits) {
    if (!monthStart || visit.visitedAt < monthStart) {
      monthStart = fromPragueClock(`${pragueDay(visit.visitedAt).slice(0, 7)}-01`).toISOString();
      lines.push(headingOf(visit.visitedAt));
    }
    lines.push(visit);
  }
  return lines;
}

interface DiaryPages {
  pages: UseInfiniteQueryResult<DiaryLine[]>;
  loadMore: () => void;
}

export function useDiaryPages(): DiaryPages {
  const formats = useFormats();
  const select = useCallback(
    (data: { pages: DiaryVisit[][] }) => underMonthHeadings(data.pages.flat(), formats.month),
    [formats],
  );
  const pages = useInfiniteQuery({
    queryKey: [QueryRoot.visits, 'diary'],
    queryFn: ({ pageParam }) =>
      readDiaryPage(phoneDatabase, currentOwner(), sizeOfPage(pageParam), pageParam),
    initialPageParam: undefined as DiaryVisit | undefined,
    getNextPageParam: (page, _pages, after) => (page.length < sizeOfPage(after) ? undefined : page.at(-1)),
    select,
    // A check-in on another tab must not wait for pages that nobody is looking at.
    enabled: useIsFocused(),
  });

  // The list asks only once, and a refresh after a sync cancels a page on its way; so the wish is kept until met.
  const [endReachedAt, setEndReachedAt] = useState<number>();
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = pages;
  const isDue = data?.length === endReachedAt && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (isDue) void fetchNextPage({ cancelRefetch: false });
  }, [isDue, fetchNextPage]);

  return { pages, loadMore: () => setEndReachedAt(data?.length) };
}
