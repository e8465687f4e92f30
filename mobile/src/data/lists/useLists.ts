import { monumentsOf, notableIn } from '@castles/core/lists/monuments';
import type { Catalogue } from '@castles/core/catalogue';
import { FAVOURITES_ID, NOTABLE_ID } from '@castles/core/models/list';
import type { Monument } from '@castles/core/models/monument';
import type { SyncState } from '@castles/core/models/visit';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { type ListOverview, listsQuery } from './listsQuery';

export interface CustomList extends ListOverview {
  monuments: Monument[];
}

export interface OwnLists {
  favourites: Monument[];
  notable: Monument[];
  custom: CustomList[];
}

function withMonuments(overviews: ListOverview[], catalogue: Catalogue): OwnLists {
  const lists = overviews.map((list) => ({ ...list, monuments: monumentsOf(list.monumentIds, catalogue) }));
  return {
    favourites: lists.find(({ id }) => id === FAVOURITES_ID)?.monuments ?? [],
    notable: notableIn(catalogue),
    custom: lists.filter(({ id }) => id !== FAVOURITES_ID),
  };
}

type OwnListsQuery = Pick<UseQueryResult, 'error' | 'isFetching' | 'refetch'> & {
  data: OwnLists | undefined;
};

export function useOwnLists(): OwnListsQuery {
  const catalogue = useCatalogue();
  const { data: overviews, error, isLoading, refetch } = useQuery(listsQuery);
  const data = useMemo(() => overviews && withMonuments(overviews, catalogue), [overviews, catalogue]);
  return { data, error, isFetching: isLoading, refetch };
}

/** The monuments of a custom list, of Favourites or of Notable, in order. Undefined until read, or if it is gone. */
export function useListMonuments(listId: string | undefined): Monument[] | undefined {
  const lists = useOwnLists().data;
  if (listId === FAVOURITES_ID || listId === NOTABLE_ID) return lists?.[listId];
  return lists?.custom.find(({ id }) => id === listId)?.monuments;
}

/** Undefined for a list that is not stored, such as Notable. */
export function useListSyncState(listId: string | undefined): SyncState | undefined {
  return useQuery(listsQuery).data?.find(({ id }) => id === listId)?.syncState;
}
