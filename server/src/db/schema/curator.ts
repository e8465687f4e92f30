import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { monumentReference } from './catalogue';

/** One row for each job on the schedule, shared by all instances. */
export const scheduledJobs = pgTable('scheduled_jobs', {
  name: text().primaryKey(),
  nextRunAt: instant().notNull(),
  lastSuccessAt: instant(),
  /** These three start afresh at each success. */
  failures: integer().notNull().default(0),
  lastError: text(),
  mailedAt: instant(),
  /** The run under way. Its instance renews the lease; once that lapses, any instance may take the job over. */
  runId: uuid(),
  leaseUntil: instant(),
});
export type ScheduledJobRow = typeof scheduledJobs.$inferSelect;

/** Where each monument stands in the queue of the `fill` job. */
export const fillProgress = pgTable('fill_progress', {
  id: monumentReference().primaryKey(),
  /** When somebody first opened it. */
  openedAt: instant(),
  /** When its description and gallery were last asked for. */
  filledAt: instant(),
});
