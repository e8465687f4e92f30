import type { GuestbookEntry, OwnEntry } from '@castles/core/models/guestbook';
import { and, desc, eq, inArray, ne, not, type SQL, sql } from 'drizzle-orm';
import { type Database, rowsOf } from '../../db/database';
import { beyond, readPage } from '../../db/paging';
import { type UserRow, users } from '../../db/schema/accounts';
import { guestbookEntries as entries } from '../../db/schema/guestbook';
import { visits } from '../../db/schema/visits';
import { notFound, Refusal } from '../../http/errors';
import { visibleTo } from '../moderation/visibility';

/** A monument shares its book with those that were merged into it. */
async function monumentsOfBook(db: Database, monumentId: string): Promise<string[]> {
  const rows = await rowsOf<{ id: string }>(
    db,
    sql`select id from monuments where coalesce(merged_into, id) =
          (select coalesce(merged_into, id) from monuments where id = ${monumentId})`,
  );
  if (rows.length === 0) throw notFound('monument');
  return rows.map(({ id }) => id);
}

function selectEntries(db: Database, wanted: SQL | undefined) {
  const { id, monumentId, userId, text, createdAt, visitId, hidden } = entries;
  const { displayName } = users;
  return db
    .select({ id, monumentId, userId, displayName, text, createdAt, visitId, isHidden: hidden })
    .from(entries)
    .innerJoin(users, eq(users.id, userId))
    .where(wanted)
    .orderBy(desc(createdAt), desc(id));
}

const dated = <Row extends { createdAt: Date }>(
  row: Row,
): Omit<Row, 'createdAt'> & { createdAt: string } => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

export async function readBook(
  db: Database,
  monumentId: string,
  readerId: string | undefined,
  page: { after?: string; size?: number },
): Promise<{ entries: GuestbookEntry[]; next: string | null }> {
  const wanted = and(
    inArray(entries.monumentId, await monumentsOfBook(db, monumentId)),
    visibleTo(readerId, 'entry'),
    beyond(page.after, entries.createdAt, '<', entries.id),
  );
  const { rows, next } = await readPage(
    (limit) => selectEntries(db, wanted).limit(limit),
    (row) => row.createdAt,
    page.size,
  );
  return { entries: rows.map(({ visitId, isHidden, ...shown }) => dated(shown)), next };
}

export async function readOwnEntries(db: Database, monumentId: string, userId: string): Promise<OwnEntry[]> {
  const inBook = inArray(entries.monumentId, await monumentsOfBook(db, monumentId));
  return (await selectEntries(db, and(eq(entries.userId, userId), inBook))).map(dated);
}

export function addEntry(
  db: Database,
  author: UserRow,
  { monumentId, visitId, text }: { monumentId: string; visitId: string; text: string },
  now: Date,
): Promise<GuestbookEntry> {
  return db.transaction(async (tx) => {
    const inBook = inArray(visits.monumentId, await monumentsOfBook(tx, monumentId));
    // The lock makes a sync that deletes this visit wait, and then find the entry.
    const [visit] = await tx
      .select({ monumentId: visits.monumentId })
      .from(visits)
      .where(and(eq(visits.userId, author.id), eq(visits.id, visitId), not(visits.deleted), inBook))
      .for('share');
    if (!visit)
      throw new Refusal(404, 'no_such_visit', 'You have no synced visit with this id at this monument');
    const [entry] = await tx
      .insert(entries)
      .values({ userId: author.id, visitId, monumentId: visit.monumentId, text, createdAt: now })
      .onConflictDoNothing()
      .returning();
    if (!entry) throw new Refusal(409, 'already_written', 'This visit has its entry already');
    return dated({ ...entry, displayName: author.displayName });
  });
}

export async function removeEntry(db: Database, userId: string, entryId: string): Promise<void> {
  const removed = await db
    .delete(entries)
    .where(and(eq(entries.id, entryId), eq(entries.userId, userId)))
    .returning({ id: entries.id });
  if (removed.length === 0) throw notFound('entry of yours');
}

/** An entry goes when its visit is deleted, and moves when a manual visit's monument is corrected. */
export async function alignEntriesWithVisits(tx: Database, userId: string): Promise<void> {
  const ofEntry = and(eq(visits.userId, userId), eq(visits.id, entries.visitId));
  const isOwn = eq(entries.userId, userId);
  await tx.delete(entries).where(and(isOwn, sql`(select ${visits.deleted} from ${visits} where ${ofEntry})`));
  await tx
    .update(entries)
    .set({ monumentId: sql`${visits.monumentId}` })
    .from(visits)
    .where(and(isOwn, ofEntry, ne(visits.monumentId, entries.monumentId)));
}
