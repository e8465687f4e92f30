import { REPORTED_KINDS } from '@castles/core/models/report';
import { and, eq, isNotNull } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { guestbookEntries } from '../../db/schema/guestbook';
import { reports } from '../../db/schema/moderation';
import { describeOpenReports, HOW_TO_ANSWER, quoted } from '../../features/moderation/openReports';
import { REPORTABLE } from '../../features/moderation/visibility';
import { OperatorError } from '../../operatorError';
import type { Job, JobContext } from '../frame/job';

const VERDICTS = {
  hide: { hidden: true, heading: 'Hidden' },
  keep: { hidden: false, heading: 'Kept' },
};

async function listReports({ db, print }: JobContext): Promise<void> {
  const lines = await describeOpenReports(db);
  for (const line of [...lines, lines.length > 0 ? HOW_TO_ANSWER : 'No open reports.']) print(line);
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
    // An entry that its author has deleted was held only because it was hidden.
    if (!hidden)
      await tx
        .delete(guestbookEntries)
        .where(and(eq(guestbookEntries.id, id), isNotNull(guestbookEntries.erasedDigest)));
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
