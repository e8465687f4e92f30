import { getPublicList, getPublicLists } from '@castles/core/api/lists';
import type { PublicList } from '@castles/core/models/list';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type Pages, usePages } from '@/hooks/usePages';
import { callServer } from '@/data/session/callServer';
import { QueryRoot } from '@/services/query/queryClient';
import { BY_PEOPLE } from '@/features/moderation/hooks/useModeration';

export function usePublicLists(): Pages<PublicList> {
  return usePages([BY_PEOPLE, 'publicLists'], async (after) => {
    const { lists, next } = await callServer(getPublicLists, { query: { after } });
    return { items: lists, next };
  });
}

export function usePublicList(id: string): UseQueryResult<PublicList> {
  return useQuery({
    queryKey: [QueryRoot.server, BY_PEOPLE, 'publicList', id],
    queryFn: async () => (await callServer(getPublicList, { params: { id } })).list,
    // A list that has been withdrawn or reported must not come back from the cache.
    gcTime: 0,
  });
}
