import { queueFailedPhotos } from '@/data/photos/photoStore';
import type { Owner } from '@/data/session/owner';
import { currentOwner } from '@/data/session/sessionStore';
import { trustedNow } from '@/data/sync/trustedTime';
import { emitAppEvent } from '@/services/appEvents';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import type { Sql } from '@/services/database/sqlDatabase';
import { storedNote } from './note';
import { editVisit, retryVisit, survivingVisitId } from './visitStore';

/** Commits a change to the current user's diary; only then do the screens and sync hear of it. */
export async function writeDiary<Result>(work: (tx: Sql, owner: Owner) => Promise<Result>): Promise<Result> {
  const result = await phoneDatabase.transaction((tx) => work(tx, currentOwner()));
  emitAppEvent('diaryChanged', undefined);
  emitAppEvent('syncWanted', undefined);
  return result;
}

/** A note that has arrived since `noteWhenTypingBegan` is kept as displaced. False if the visit is gone. */
export function saveNote(id: string, typed: string, noteWhenTypingBegan?: string | null): Promise<boolean> {
  const change = { note: storedNote(typed) };
  return writeDiary(async (tx, owner) =>
    editVisit(tx, owner, await survivingVisitId(tx, owner, id), change, trustedNow(), noteWhenTypingBegan),
  );
}

/** Gives a visit and its photos another try. */
export function sendVisitAgain(id: string): Promise<void> {
  return writeDiary(async (tx, owner) => {
    await retryVisit(tx, owner, id);
    await queueFailedPhotos(tx, owner, id);
  });
}
