import { getListVersions, getOwnList, mergeOwnList, type StoredList } from '@castles/core/api/lists';
import { isSameList, mergeLists } from '@castles/core/lists/merge';
import { withoutFutureRevisions } from '@castles/core/lists/revisions';
import type { SyncRun } from '@/data/sync/types';
import { CallFailure } from '@/services/api/failure';
import { readAgain } from '@/services/query/readAgain';
import { LISTS_KEY, noteServerState, putList, readList, readListStates } from './listStore';

/** Merges the server's copy in, and tells whether the phone holds something that it lacks. */
function take({ db, owner, signal }: SyncRun, id: string, theirs: StoredList): Promise<boolean> {
  return db.transaction(async (tx) => {
    if (signal.aborted) return false;
    const ours = (await readList(tx, owner, id)) ?? theirs.list;
    const merged = mergeLists(
      withoutFutureRevisions(ours, theirs.list, new Date(theirs.checkedAt)),
      theirs.list,
    );
    const isAhead = !isSameList(merged, theirs.list);
    await putList(tx, owner, id, merged, isAhead ? null : theirs.version);
    const refusal = (isAhead && theirs.refusal) || null;
    await noteServerState(tx, owner, id, { isPublicOnServer: theirs.list.isPublic.value, refusal });
    return isAhead;
  });
}

/** A list that the server refuses, as after a lapse, stays on the phone and holds up no other. */
async function send(run: SyncRun, id: string, isOnServer: boolean): Promise<void> {
  const { db, owner, call, signal } = run;
  const request = { params: { id }, signal };
  const body = await readList(db, owner, id);
  if (!body) return;
  // Noted ahead, since the answer may be lost.
  if (body.isPublic.value) await noteServerState(db, owner, id, { isPublicOnServer: true, refusal: null });
  try {
    await take(run, id, await call(mergeOwnList, { ...request, body }));
  } catch (error) {
    if (!(error instanceof CallFailure) || error.isTemporary || error.kind === 'unauthorized') throw error;
    const refusal = error.code ?? error.kind;
    if (isOnServer) await take(run, id, { ...(await call(getOwnList, request)), refusal });
    else await noteServerState(db, owner, id, { isPublicOnServer: false, refusal });
  }
}

/**
 * Compares versions in one call, and merges each list that differs both ways. A server restored from a backup
 * differs too, and so gets back what it lost.
 */
export async function syncLists(run: SyncRun): Promise<void> {
  const { db, owner, call, signal } = run;
  const onServer = new Map((await call(getListVersions, { signal })).lists.map((copy) => [copy.id, copy]));
  const onPhone = await readListStates(db, owner);
  for (const id of new Set([...onServer.keys(), ...onPhone.keys()])) {
    if (signal.aborted) return;
    const [ours, theirs] = [onPhone.get(id), onServer.get(id)];
    // A phone need not hear that a list which it never had was deleted.
    if (ours ? ours.version === theirs?.version : theirs?.deleted) continue;
    try {
      const isAhead =
        !theirs ||
        ours?.version === null ||
        (await take(run, id, await call(getOwnList, { params: { id }, signal })));
      if (isAhead) await send(run, id, theirs !== undefined);
    } finally {
      void readAgain(LISTS_KEY);
    }
  }
}
