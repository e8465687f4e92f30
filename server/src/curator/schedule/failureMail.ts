import { DAY_MS } from '@castles/core/durations';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { type ScheduledJobRow, scheduledJobs } from '../../db/schema/curator';
import type { MailCurator } from '../../mail';
import { describeJob } from './status';

const FAILURES_WORTH_A_MAIL = 3;
const REMINDER_MS = 7 * DAY_MS;

/** Tells the curator of a job that keeps failing: once, and again each week for as long as it lasts. */
export async function mailIfLasting(
  db: Database,
  row: ScheduledJobRow,
  now: Date,
  mailCurator: MailCurator,
): Promise<void> {
  const { name, failures, mailedAt } = row;
  if (failures < FAILURES_WORTH_A_MAIL || (mailedAt && now.getTime() - mailedAt.getTime() < REMINDER_MS))
    return;
  await mailCurator({
    subject: `The curator's ${name} job keeps failing`,
    text: [...describeJob(row, now), '', 'The old data is still served, and the server keeps trying.'].join(
      '\n',
    ),
  });
  await db.update(scheduledJobs).set({ mailedAt: now }).where(eq(scheduledJobs.name, name));
}
