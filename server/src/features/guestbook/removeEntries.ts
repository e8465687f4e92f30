import { and, eq, inArray, isNotNull, isNull, not, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { guestbookEntries as entries } from '../../db/schema/guestbook';
import { recordDeletion } from '../deletions/recordDeletion';
import { digestOf } from '../moderation/hiddenText';

/** A hidden entry loses its text and keeps its row, or deleting it would undo the curator's decision. */
async function erase(tx: Database, userId: string, which: SQL): Promise<string[]> {
  const isMeant = and(eq(entries.userId, userId), isNull(entries.erasedDigest), which);
  const deleted = await tx
    .delete(entries)
    .where(and(isMeant, not(entries.hidden)))
    .returning({ id: entries.id });
  const hidden = await tx.select().from(entries).where(isMeant);
  for (const { id, text } of hidden) {
    await tx
      .update(entries)
      .set({ text: '', erasedDigest: digestOf(text) })
      .where(eq(entries.id, id));
  }
  return [...deleted, ...hidden].map(({ id }) => id);
}

/** An entry that its author has deleted is held only for as long as it is hidden. */
export async function dropIfNoLongerHidden(tx: Database, id: string): Promise<void> {
  await tx
    .delete(entries)
    .where(and(eq(entries.id, id), isNotNull(entries.erasedDigest), not(entries.hidden)));
}

/** Deletes those of a user's entries that match, and tells how many there were. */
export async function removeEntries(tx: Database, userId: string, which: SQL): Promise<number> {
  const ids = await erase(tx, userId, which);
  await recordDeletion(tx, userId, 'entry', ids);
  return ids.length;
}

export async function deleteEntriesAgain(
  { db }: ServerContext,
  userId: string,
  records: unknown[],
): Promise<void> {
  await erase(db, userId, inArray(entries.id, z.array(z.uuid()).parse(records)));
}
