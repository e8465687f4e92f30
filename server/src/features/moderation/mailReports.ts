import { inArray, not } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { reports } from '../../db/schema/moderation';
import type { MailCurator } from '../../mail';
import { describeOpenReports, HOW_TO_ANSWER } from './openReports';

const REPORTS_PER_MAIL = 200;

/**
 * Mails the reports that the curator has not been told of, and tells whether there were any. If the relay fails or
 * the server stops, the transaction undoes the mark and a later round sends them.
 */
export function mailNewReports(db: Database, mailCurator: MailCurator): Promise<boolean> {
  return db.transaction(async (tx) => {
    const unmailed = await tx
      .select({ id: reports.id })
      .from(reports)
      .where(not(reports.mailed))
      .limit(REPORTS_PER_MAIL)
      .for('no key update', { skipLocked: true });
    if (unmailed.length === 0) return false;
    const isNew = inArray(
      reports.id,
      unmailed.map(({ id }) => id),
    );
    await tx.update(reports).set({ mailed: true }).where(isNew);
    const lines = await describeOpenReports(tx, isNew);
    if (lines.length > 0) {
      await mailCurator({
        subject: 'Users have reported an entry or a list',
        text: [...lines, '', `${HOW_TO_ANSWER} The stores expect an answer within 24 hours.`].join('\n'),
      });
    }
    return true;
  });
}
