import type { Catalogue } from '@castles/core/catalogue';
import { monumentIdsOf } from '@castles/core/lists/merge';
import { FAVOURITES_ID, NOTABLE_ID } from '@castles/core/models/list';
import type { Monument } from '@castles/core/models/monument';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { currentOwner } from '@/data/session/sessionStore';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { type KeptList, LISTS_KEY, readLists } from './listStore';

export interface CustomList {
  id: string;
  name: string;
  isPublic: boolean;
  monuments: Monument[];
}

export interface OwnLists {
  favourites: Monument[];
  notable: Monument[];
  custom: CustomList[];
}

/** Retired monuments stay, and two that were merged show as one. */
export function monumentsOf(ids: readonly string[], catalogue: Catalogue): Monument[] {
  return [...new Set(ids.flatMap((id) => catalogue.byId(id) ?? []))];
}

export function useOwnLists(): UseQueryResult<OwnLists> {
  const catalogue = useCatalogue();
  const select = useCallback(
    (kept: KeptList[]): OwnLists => {
      const lists = kept.map((list) => ({
        id: list.id,
        name: list.name.value,
        isPublic: list.isPublic.value,
        monuments: monumentsOf(monumentIdsOf(list), catalogue),
      }));
      return {
        favourites: lists.find(({ id }) => id === FAVOURITES_ID)?.monuments ?? [],
        notable: catalogue.monuments.filter(({ notable }) => notable),
        custom: lists.filter(({ id }) => id !== FAVOURITES_ID),
      };
    },
    [catalogue],
  );
  return useQuery({ queryKey: LISTS_KEY, queryFn: () => readLists(phoneDatabase, currentOwner()), select });
}

/** The monuments of a custom list, of Favourites or of Notable, in order. Undefined until read, or if it is gone. */
export function useListMonuments(listId: string | undefined): Monument[] | undefined {
  const lists = useOwnLists().data;
  if (listId === FAVOURITES_ID || listId === NOTABLE_ID) return lists?.[listId];
  return lists?.custom.find(({ id }) => id === listId)?.monuments;
}
