import { monumentIdsOf } from '@castles/core/lists/merge';
import { REPORTED_KINDS } from '@castles/core/models/report';
import { pragueClock } from '@castles/core/pragueTime';
import { and, asc, eq, isNull, not, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { guestbookEntries } from '../../db/schema/guestbook';
import { lists } from '../../db/schema/lists';
import { reports } from '../../db/schema/moderation';
import { REPORTABLE } from '../../features/moderation/visibility';
import { OperatorError } from '../../operatorError';
import type { Job, JobContext } from '../frame/job';

const VERDICTS = {
  hide: { hidden: true, heading: 'Hidden' },
  keep: { hidden: false, heading: 'Kept' },
};

/** Quotes a user's text on one line, with nothing that a terminal would act on or reorder. */
const quoted = (text: string): string =>
  JSON.stringify(text).replace(
    /(?!\u200d)[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/gu,
    (character) => `\\u{${character.codePointAt(0)?.toString(16)}}`,
  );

function readOpenReports(db: Database) {
  const { entry, list } = REPORTABLE;
  return db
    .select({ report: reports, entry: guestbookEntries, list: lists, author: users.displayName })
    .from(reports)
    .leftJoin(guestbookEntries, eq(entry.id, reports.entryId))
    .leftJoin(lists, eq(list.id, reports.listId))
    .innerJoin(users, eq(users.id, sql`coalesce(${entry.table.userId}, ${list.table.userId})`))
    .where(and(not(reports.handled), isNull(lists.deletedAt)))
    .orderBy(asc(reports.createdAt));
}

async function listReports({ db, print }: JobContext): Promise<void> {
  const items = new Map<string, { lines: string[]; reasons: string[] }>();
  for (const { report, entry, list, author } of await readOpenReports(db)) {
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
  for (const { lines, reasons } of items.values()) {
    const tally = [...new Set(reasons)].map(
      (reason) => `${reason} × ${reasons.filter((each) => each === reason).length}`,
    );
    for (const line of [...lines, `  ${tally.join(', ')}`]) print(line);
  }
  print(
    items.size > 0 ? 'Answer each with "moderation hide ID" or "moderation keep ID".' : 'No open reports.',
  );
}

async function setHidden(tx: Database, id: string, hidden: boolean): Promise<string> {
  for (const kind of z.uuid().safeParse(id).success ? REPORTED_KINDS : []) {
    const { table, id: idColumn, reportKey } = REPORTABLE[kind];
    const changed = await tx
      .update(table)
      .set({ hidden })
      .where(eq(idColumn, id))
      .returning({ id: idColumn });
    if (changed.length === 0) continue;
    await tx.update(reports).set({ handled: true }).where(eq(reports[reportKey], id));
    return `${kind} ${id}`;
  }
  throw new OperatorError(`There is no entry or list with the id ${quoted(id)}. Nothing was changed.`);
}

export const moderationJob: Job = {
  name: 'moderation',
  usage: {
    moderation: 'List the reported entries and lists, oldest first',
    'moderation hide ID...': 'Hide them from everyone but their authors, and close their reports',
    'moderation keep ID...': 'Close their reports, and show them again if they were hidden',
  },
  async run(context) {
    const [verdict, ...ids] = context.args;
    if (verdict === undefined) return listReports(context);
    if ((verdict !== 'hide' && verdict !== 'keep') || ids.length === 0) {
      throw new OperatorError('Use "moderation", "moderation hide ID..." or "moderation keep ID...".');
    }
    const { hidden, heading } = VERDICTS[verdict];
    await context.write(async (tx) => {
      for (const id of ids) context.report.note(heading, await setHidden(tx, id, hidden));
    });
  },
};
