import { monumentIdsOf } from '@castles/core/lists/merge';
import { queryOptions } from '@tanstack/react-query';
import { currentOwner } from '@/data/session/sessionStore';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { type ListContents, LISTS_KEY, readLists, readListStates, type ServerState } from './listStore';

export interface ListOverview extends ListContents, ServerState {
  /** What the user chose, which the server may not have heard yet. */
  isPublic: boolean;
}

async function readOverviews(): Promise<ListOverview[]> {
  const owner = currentOwner();
  const [lists, states] = await Promise.all([
    readLists(phoneDatabase, owner),
    readListStates(phoneDatabase, owner),
  ]);
  return lists.map((list) => ({
    id: list.id,
    name: list.name.value,
    monumentIds: monumentIdsOf(list),
    isPublic: list.isPublic.value,
    isPublicOnServer: states.get(list.id)?.isPublicOnServer ?? false,
    refusal: states.get(list.id)?.refusal ?? null,
  }));
}

export const listsQuery = queryOptions({ queryKey: LISTS_KEY, queryFn: readOverviews });
