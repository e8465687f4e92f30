import { REPORTED_KINDS } from '@castles/core/models/report';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { reports } from '../../db/schema/moderation';
import { dropIfNoLongerHidden } from '../../features/guestbook/removeEntries';
import { closeMistake, describeOpenMistakes, HOW_TO_CLOSE } from '../../features/mistakes/openMistakes';
import { noteListVerdict } from '../../features/moderation/hiddenText';
import { describeOpenReports, HOW_TO_ANSWER, quoted } from '../../features/moderation/openReports';
import { REPORTABLE } from '../../features/moderation/visibility';
import { OperatorError } from '../../operatorError';
import type { Job, JobContext } from '../frame/job';

async function listReports({ db, print }: JobContext): Promise<void> {
  const withAdvice = (lines: string[], advice: string): string[] =>
    lines.length > 0 ? [...lines, advice] : [];
  const lines = [
    ...withAdvice(await describeOpenReports(db), HOW_TO_ANSWER),
    ...withAdvice(await describeOpenMistakes(db), HOW_TO_CLOSE),
  ];
  for (const line of lines.length > 0 ? lines : ['No open reports.']) print(line);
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
    await (kind === 'list' ? noteListVerdict(tx, id) : dropIfNoLongerHidden(tx, id));
    return `${kind} ${id}`;
  }
  throw new OperatorError(`There is no entry or list with the id ${quoted(id)}. Nothing was changed.`);
}

async function close(tx: Database, id: string): Promise<string> {
  if (z.uuid().safeParse(id).success && (await closeMistake(tx, id))) return `mistake ${id}`;
  throw new OperatorError(`There is no reported mistake with the id ${quoted(id)}. Nothing was changed.`);
}

const VERDICTS = new Map<string, { heading: string; apply: typeof close }>([
  ['hide', { heading: 'Hidden', apply: (tx, id) => setHidden(tx, id, true) }],
  ['keep', { heading: 'Kept', apply: (tx, id) => setHidden(tx, id, false) }],
  ['close', { heading: 'Closed', apply: close }],
]);

export const moderationJob: Job = {
  name: 'moderation',
  usage: {
    moderation: 'List the reported entries, lists and mistakes, oldest first',
    'moderation hide ID...': 'Hide them from everyone but their authors, and close their reports',
    'moderation keep ID...': 'Close their reports, and show them again if they were hidden',
    'moderation close ID...': 'Close reported mistakes',
  },
  async run(context) {
    const [name, ...ids] = context.args;
    if (name === undefined) return listReports(context);
    const verdict = VERDICTS.get(name);
    if (!verdict || ids.length === 0) {
      throw new OperatorError('Use "moderation" alone, or with "hide", "keep" or "close" and the ids.');
    }
    await context.write(async (tx) => {
      for (const id of ids) context.report.note(verdict.heading, await verdict.apply(tx, id));
    });
  },
};
