import { emitAppEvent } from '@/services/appEvents';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import type { Sql } from '@/services/database/sqlDatabase';
import type { Owner } from '@/data/session/owner';
import { currentOwner } from '@/data/session/sessionStore';
import { deleteVisit, editVisit, retryVisit } from './visitStore';
import { storedNote } from './note';

/** Commits a change to the current user's diary; only then do the screens and sync hear of it. */
export async function writeDiary<Result>(work: (tx: Sql, owner: Owner) => Promise<Result>): Promise<Result> {
  const result = await phoneDatabase.transaction((tx) => work(tx, currentOwner()));
  emitAppEvent('visitsChanged', { origin: 'local' });
  return result;
}

/** False if the visit is gone. */
export const saveNote = (id: string, note: string): Promise<boolean> =>
  writeDiary((tx, owner) => editVisit(tx, owner, id, { note: storedNote(note) }, new Date()));

export const removeVisit = (id: string): Promise<void> =>
  writeDiary((tx, owner) => deleteVisit(tx, owner, id, new Date()));

export const sendVisitAgain = (id: string): Promise<void> =>
  writeDiary((tx, owner) => retryVisit(tx, owner, id));
