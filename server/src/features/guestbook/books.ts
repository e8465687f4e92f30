import { ENTRY_RULE, type GuestbookEntry, type OwnEntry } from '@castles/core/models/guestbook';
import { tidyText } from '@castles/core/textRules';
import { and, desc, eq, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import { type Database, rowsOf } from '../../db/database';
import { beyond, readPage } from '../../db/paging';
import { users } from '../../db/schema/accounts';
import { guestbookEntries as entries } from '../../db/schema/guestbook';
import { notFound } from '../../http/errors';
import { visibleTo } from '../moderation/visibility';

/** A monument shares its book with those that were merged into it. */
export async function monumentsOfBook(db: Database, monumentId: string): Promise<string[]> {
  const rows = await rowsOf<{ id: string }>(
    db,
    sql`select id from monuments where coalesce(merged_into, id) =
          (select coalesce(merged_into, id) from monuments where id = ${monumentId})`,
  );
  if (rows.length === 0) throw notFound('monument');
  return rows.map(({ id }) => id);
}

const inBook = async (db: Database, monumentId: string): Promise<SQL> =>
  inArray(entries.monumentId, await monumentsOfBook(db, monumentId));

function selectEntries(db: Database, wanted: SQL | undefined, readerId?: string) {
  const { id, monumentId, userId, text, createdAt, visitId, hidden } = entries;
  const { displayName } = users;
  const isVisible = sql<boolean>`${visibleTo(readerId, 'entry')}`;
  return db
    .select({ id, monumentId, userId, displayName, text, createdAt, visitId, isHidden: hidden, isVisible })
    .from(entries)
    .innerJoin(users, eq(users.id, userId))
    .where(wanted)
    .orderBy(desc(createdAt), desc(id));
}

/** The text is tidied, since an entry can be older than today's rules. */
export function entryView(row: Omit<GuestbookEntry, 'createdAt'> & { createdAt: Date }): GuestbookEntry {
  const { id, monumentId, userId, displayName, text, createdAt } = row;
  return {
    id,
    monumentId,
    userId,
    displayName,
    text: tidyText(text, ENTRY_RULE),
    createdAt: createdAt.toISOString(),
  };
}

export async function readBookPage(
  db: Database,
  monumentId: string,
  readerId: string | undefined,
  after: string | undefined,
): Promise<{ entries: GuestbookEntry[]; next: string | null }> {
  const wanted = and(
    await inBook(db, monumentId),
    visibleTo(readerId, 'entry'),
    beyond(after, entries.createdAt, '<', entries.id),
  );
  const { rows, next } = await readPage(
    (limit) => selectEntries(db, wanted).limit(limit),
    (row) => row.createdAt,
  );
  return { entries: rows.map(entryView), next };
}

/** The same `count` entries for everyone, less what this reader has reported or blocked: no older one moves up. */
export async function readLatestEntries(
  db: Database,
  monumentId: string,
  readerId: string | undefined,
  count: number,
): Promise<{ entries: GuestbookEntry[]; hasMore: boolean }> {
  const wanted = and(await inBook(db, monumentId), visibleTo(undefined, 'entry'));
  const rows = await selectEntries(db, wanted, readerId).limit(count + 1);
  const shown = rows.slice(0, count).filter(({ isVisible }) => isVisible);
  return { entries: shown.map(entryView), hasMore: rows.length > count };
}

export async function readOwnEntries(
  db: Database,
  userId: string,
  of: { monumentId: string } | { visitId: string },
): Promise<OwnEntry[]> {
  const wanted = 'visitId' in of ? eq(entries.visitId, of.visitId) : await inBook(db, of.monumentId);
  const rows = await selectEntries(db, and(eq(entries.userId, userId), isNull(entries.erasedDigest), wanted));
  return rows.map((row) => ({ ...entryView(row), visitId: row.visitId, isHidden: row.isHidden }));
}
