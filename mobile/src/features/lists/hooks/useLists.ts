import type { Catalogue } from '@castles/core/catalogue';
import { monumentIdsOf } from '@castles/core/lists/merge';
import { FAVOURITES_ID, LIST_LIMITS } from '@castles/core/models/list';
import type { Monument } from '@castles/core/models/monument';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureMessage } from '@/hooks/useFailureMessage';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { currentOwner } from '@/data/session/sessionStore';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { listChanges, ListLimitError } from '@/data/lists/changeLists.service';
import { type KeptList, LISTS_KEY, readLists } from '@/data/lists/listStore';

export interface CustomList {
  id: string;
  name: string;
  isPublic: boolean;
  monuments: Monument[];
}

interface OwnLists {
  favourites: Monument[];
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
        custom: lists.filter(({ id }) => id !== FAVOURITES_ID),
      };
    },
    [catalogue],
  );
  return useQuery({ queryKey: LISTS_KEY, queryFn: () => readLists(phoneDatabase, currentOwner()), select });
}

type Change = (lists: typeof listChanges) => Promise<void>;

export interface ListEditing {
  apply(change: Change, onDone?: () => void): void;
  isBusy: boolean;
  /** Why the last change was not saved. */
  problem: string | undefined;
}

export function useListEditing(): ListEditing {
  const { t } = useTranslation('lists');
  const messageOf = useFailureMessage();
  const { mutate, isPending, error } = useMutation({ mutationFn: (change: Change) => change(listChanges) });
  const problem =
    error instanceof ListLimitError
      ? t(`tooMany.${error.limit}`, { max: LIST_LIMITS[error.limit] })
      : error && messageOf(error);
  return {
    apply: (change, onDone) => mutate(change, { onSuccess: () => onDone?.() }),
    isBusy: isPending,
    problem: problem ?? undefined,
  };
}
