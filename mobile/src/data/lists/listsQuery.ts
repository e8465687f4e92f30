import { monumentIdsOf } from '@castles/core/lists/merge';
import type { SyncState } from '@castles/core/models/visit';
import { queryOptions } from '@tanstack/react-query';
import { currentOwner } from '@/data/session/sessionStore';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { type ListContents, LISTS_KEY, readLists, readListStates, type ListState } from './listStore';

export interface ListOverview extends ListContents, Omit<ListState, 'version'> {
  syncState: SyncState;
  /** What the user chose, which the server may not have heard yet. */
  isPublic: boolean;
}

function syncStateOf(state: ListState | undefined): SyncState {
  if (state?.refusal) return 'failed';
  return state?.version ? 'synced' : 'pending';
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
    syncState: syncStateOf(states.get(list.id)),
    refusal: states.get(list.id)?.refusal ?? null,
  }));
}

export const listsQuery = queryOptions({ queryKey: LISTS_KEY, queryFn: readOverviews });
