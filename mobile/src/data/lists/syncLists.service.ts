import { getListVersions, getOwnList, mergeOwnList, type StoredList } from '@castles/core/api/lists';
import { isSameList, mergeLists } from '@castles/core/lists/merge';
import { CallFailure } from '@/services/api/failure';
import { readAgain } from '@/services/query/readAgain';
import type { SyncRun } from '@/data/sync/types';
import { LISTS_KEY, putList, readList } from './listStore';

interface Copy {
  id: string;
  version: string | null;
  deleted: boolean | number;
}

/** Merges the server's copy in, and tells whether the phone holds something that it lacks. */
async function take({ db, owner, signal }: SyncRun, id: string, theirs: StoredList): Promise<boolean> {
  const isAhead = await db.transaction(async (tx) => {
    if (signal.aborted) return false;
    const merged = mergeLists((await readList(tx, owner, id)) ?? theirs.list, theirs.list);
    const isSame = isSameList(merged, theirs.list);
    await putList(tx, owner, id, merged, isSame ? theirs.version : null);
    return !isSame;
  });
  void readAgain(LISTS_KEY);
  return isAhead;
}

async function reconcile(run: SyncRun, id: string, shouldFetchFirst: boolean): Promise<void> {
  const { db, owner, call, signal } = run;
  const request = { params: { id }, signal };
  if (shouldFetchFirst && !(await take(run, id, await call(getOwnList, request)))) return;
  const body = await readList(db, owner, id);
  if (body) await take(run, id, await call(mergeOwnList, { ...request, body }));
}

function isSettled(ours: Copy | undefined, theirs: Copy | undefined): boolean {
  if (ours?.version === null) return false;
  // Neither side needs to hear that a list which it does not have was deleted.
  return ours && theirs ? ours.version === theirs.version : Boolean((ours ?? theirs)?.deleted);
}

/**
 * Compares versions in one call, and merges each list that differs both ways. A server restored from a backup
 * differs too, and so gets back what it lost.
 */
export async function syncLists(run: SyncRun): Promise<void> {
  const { db, owner, call, signal } = run;
  const byId = (copies: Copy[]): Map<string, Copy> => new Map(copies.map((copy) => [copy.id, copy]));
  const theirs = byId((await call(getListVersions, { signal })).lists);
  const ours = byId(await db.all<Copy>('SELECT id, version, deleted FROM lists WHERE owner = ?', owner));
  for (const id of new Set([...theirs.keys(), ...ours.keys()])) {
    if (signal.aborted) return;
    if (isSettled(ours.get(id), theirs.get(id))) continue;
    try {
      await reconcile(run, id, theirs.has(id) && ours.get(id)?.version !== null);
    } catch (error) {
      // A list that the server refuses, as after a lapse, stays on the phone and holds up no other.
      if (!(error instanceof CallFailure) || error.isPassing || error.kind === 'unauthorized') throw error;
    }
  }
}
