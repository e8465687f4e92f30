import { monumentIdsOf } from '@castles/core/lists/merge';
import { pragueClock } from '@castles/core/pragueTime';
import { and, asc, eq, isNull, not, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { guestbookEntries } from '../../db/schema/guestbook';
import { lists } from '../../db/schema/lists';
import { reports } from '../../db/schema/moderation';

/** Quotes a user's text on one line, with nothing that a terminal would act on or reorder. */
export const quoted = (text: string): string =>
  JSON.stringify(text).replace(
    /(?!\u200d)[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/gu,
    (character) => `\\u{${character.codePointAt(0)?.toString(16)}}`,
  );

export const HOW_TO_ANSWER = 'Answer each with "moderation hide ID" or "moderation keep ID".';

/** Three lines for each reported entry or list that the curator has not answered, oldest first. */
export async function describeOpenReports(db: Database, only?: SQL): Promise<string[]> {
  const rows = await db
    .select({ report: reports, entry: guestbookEntries, list: lists, author: users.displayName })
    .from(reports)
    .leftJoin(guestbookEntries, eq(guestbookEntries.id, reports.entryId))
    .leftJoin(lists, eq(lists.publicId, reports.listId))
    .innerJoin(users, eq(users.id, sql`coalesce(${guestbookEntries.userId}, ${lists.userId})`))
    .where(and(not(reports.handled), isNull(lists.deletedAt), only))
    .orderBy(asc(reports.createdAt));

  const items = new Map<string, { lines: string[]; reasons: string[] }>();
  for (const { report, entry, list, author } of rows) {
    const id = report.entryId ?? report.listId ?? '';
    const what = list
      ? `list of ${monumentIdsOf(list.content).length} monuments`
      : `entry at ${entry?.monumentId}`;
    const since = pragueClock(report.createdAt).format('YYYY-MM-DD HH:mm');
    const item = items.get(id) ?? {
      lines: [
        `${id}  ${what}, by ${quoted(author)}, reported since ${since}`,
        `  ${quoted(list?.content.name.value ?? entry?.text ?? '')}`,
      ],
      reasons: [],
    };
    item.reasons.push(report.reason);
    items.set(id, item);
  }
  return [...items.values()].flatMap(({ lines, reasons }) => {
    const tally = [...new Set(reasons)].map(
      (reason) => `${reason} × ${reasons.filter((each) => each === reason).length}`,
    );
    return [...lines, `  ${tally.join(', ')}`];
  });
}
