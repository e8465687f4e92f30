import { EntryRefusal } from '@castles/core/api/guestbook';
import type { GuestbookEntry } from '@castles/core/models/guestbook';
import { and, eq, inArray, isNull, ne, not, or } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { type UserRow, users } from '../../db/schema/accounts';
import { guestbookEntries as entries } from '../../db/schema/guestbook';
import { visits } from '../../db/schema/visits';
import { Refusal } from '../../http/errors';
import { refuseOffensiveText } from '../moderation/offensiveText';
import { entryView, monumentsOfBook, readOwnEntries } from './books';
import { authorRefusal, bookRefusal } from './entryLimits';
import { removeEntries } from './removeEntries';

export function addEntry(
  db: Database,
  author: UserRow,
  { monumentId, visitId, text }: { monumentId: string; visitId: string; text: string },
  now: Date,
): Promise<GuestbookEntry> {
  refuseOffensiveText(text);
  const userId = author.id;
  return db.transaction(async (tx) => {
    // Sync takes the same lock, so an entry cannot slip in behind its visit's deletion, or past a limit.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
    const book = await monumentsOfBook(tx, monumentId);
    const [visit] = await tx
      .select({ monumentId: visits.monumentId })
      .from(visits)
      .where(
        and(
          eq(visits.userId, userId),
          eq(visits.id, visitId),
          not(visits.deleted),
          inArray(visits.monumentId, book),
        ),
      );
    if (!visit) {
      throw new Refusal(
        404,
        EntryRefusal.noSuchVisit,
        'You have no synced visit with this id at this monument',
      );
    }
    if ((await readOwnEntries(tx, userId, { visitId })).length > 0) {
      throw new Refusal(409, EntryRefusal.alreadyWritten, 'This visit has its entry already');
    }
    const refusal = (await bookRefusal(tx, userId, book)) ?? (await authorRefusal(tx, userId, text, now));
    if (refusal) throw refusal;
    const [entry] = await tx
      .insert(entries)
      .values({ userId, visitId, monumentId: visit.monumentId, text, createdAt: now })
      .onConflictDoNothing()
      .returning();
    if (!entry) throw new Refusal(409, EntryRefusal.hidden, 'A curator has hidden the entry of this visit');
    return entryView({ ...entry, displayName: author.displayName });
  });
}

/**
 * An entry goes when its visit is deleted. It moves when a manual visit's monument is corrected, unless it is hidden
 * or the other book would not take it.
 */
export async function alignEntriesWithVisits(tx: Database, userId: string): Promise<void> {
  const hasMoved = and(ne(visits.monumentId, entries.monumentId), not(entries.hidden));
  const outdated = await tx
    .select({ id: entries.id, monumentId: visits.monumentId, isDeleted: visits.deleted })
    .from(entries)
    .innerJoin(visits, and(eq(visits.userId, userId), eq(visits.id, entries.visitId)))
    .where(and(eq(entries.userId, userId), isNull(entries.erasedDigest), or(visits.deleted, hasMoved)));

  const deletedIds = outdated.filter(({ isDeleted }) => isDeleted).map(({ id }) => id);
  if (deletedIds.length > 0) await removeEntries(tx, userId, inArray(entries.id, deletedIds));
  for (const { id, monumentId } of outdated.filter(({ isDeleted }) => !isDeleted)) {
    if (await bookRefusal(tx, userId, await monumentsOfBook(tx, monumentId))) continue;
    await tx.update(entries).set({ monumentId }).where(eq(entries.id, id));
  }
}
