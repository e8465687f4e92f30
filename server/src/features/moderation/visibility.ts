import { and, eq, not, type SQL, sql } from 'drizzle-orm';
import { guestbookEntries } from '../../db/schema/guestbook';
import { lists } from '../../db/schema/lists';
import { blocks, reports } from '../../db/schema/moderation';

/** Where each kind of thing that can be reported is kept, and how a report names it. */
export const REPORTABLE = {
  entry: { table: guestbookEntries, id: guestbookEntries.id, reportKey: 'entryId' },
  list: { table: lists, id: lists.publicId, reportKey: 'listId' },
} as const;

/** Leaves out what a curator hid, what the reader reported, and all by authors whom the reader blocked. */
export function visibleTo(readerId: string | undefined, kind: keyof typeof REPORTABLE): SQL | undefined {
  const { table, id, reportKey } = REPORTABLE[kind];
  if (!readerId) return not(table.hidden);
  const isBlocked = and(eq(blocks.userId, readerId), eq(blocks.blockedId, table.userId));
  const isReported = and(eq(reports.reporterId, readerId), eq(reports[reportKey], id));
  return and(
    not(table.hidden),
    sql`not exists (select from ${blocks} where ${isBlocked})`,
    sql`not exists (select from ${reports} where ${isReported})`,
  );
}
