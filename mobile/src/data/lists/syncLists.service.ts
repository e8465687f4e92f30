import { getListVersions, getOwnList, mergeOwnList, type StoredList } from '@castles/core/api/lists';
import { isSameList, mergeLists } from '@castles/core/lists/merge';
import { withoutFutureRevisions } from '@castles/core/lists/revisions';
import type { SyncRun } from '@/data/sync/types';
import { CallFailure } from '@/services/api/failure';
import { readAgain } from '@/services/query/readAgain';
import { LISTS_KEY, notePublicOnServer, noteRefusal, putList, readList, readListStates } from './listStore';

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
    const refusal = (await readListStates(tx, owner)).get(id)?.refusal;
    await putList(tx, owner, id, merged, isAhead ? null : theirs.version);
    await notePublicOnServer(tx, owner, id, theirs.list.isPublic.value);
    if (isAhead && refusal) await noteRefusal(tx, owner, id, merged, refusal);
    return isAhead;
  });
}

/** A list that the server refuses, as after a lapse, holds up no other, and waits for an edit or a retry. */
async function send(run: SyncRun, id: string, isOnServer: boolean): Promise<void> {
  const { db, owner, call, signal } = run;
  const request = { params: { id }, signal };
  const body = await readList(db, owner, id);
  if (!body) return;
  const state = (await readListStates(db, owner)).get(id);
  const takesBack = body.deleted ? isOnServer : state?.isPublicOnServer && !body.isPublic.value;
  if (state?.refusal && !takesBack) return;
  // Noted ahead, since the answer may be lost.
  if (body.isPublic.value) await notePublicOnServer(db, owner, id, true);
  try {
    const reply = await call(mergeOwnList, { ...request, body });
    if (reply.refusal) await noteRefusal(db, owner, id, body, reply.refusal);
    await take(run, id, reply);
  } catch (error) {
    if (!(error instanceof CallFailure) || error.isTemporary || error.kind === 'unauthorized') throw error;
    await noteRefusal(db, owner, id, body, error.code ?? error.kind);
    await notePublicOnServer(db, owner, id, isOnServer && Boolean(state?.isPublicOnServer));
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
        (ours?.version === null && !ours.refusal) ||
        (await take(run, id, await call(getOwnList, { params: { id }, signal })));
      if (isAhead) await send(run, id, theirs !== undefined);
    } finally {
      void readAgain(LISTS_KEY);
    }
  }
}
