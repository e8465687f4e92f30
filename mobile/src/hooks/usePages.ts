import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { QueryRoot } from '@/services/query/queryClient';

export interface Pages<Item> {
  data: Item[] | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
  /** Undefined once the last page is in. */
  loadMore?: () => void;
}

/** A list that the server gives in pages. It is fetched again whenever a screen opens on it. */
export function usePages<Item>(
  key: readonly unknown[],
  fetchPage: (after: string | undefined) => Promise<{ items: Item[]; next: string | null }>,
): Pages<Item> {
  const { data, error, isFetching, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [QueryRoot.server, ...key],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    refetchOnMount: 'always',
    refetchOnWindowFocus: true,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  const loadMore = hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined;
  return { data: items, error, isFetching, refetch, loadMore };
}
