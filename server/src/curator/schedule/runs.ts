import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@castles/core/durations';
import { eq, gt, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { type ScheduledJobRow, scheduledJobs } from '../../db/schema/curator';
import { nextRunAfter, nextTryAfter, type ScheduledJob, TIMETABLE } from './timetable';

/** How long a job stays with an instance that has stopped renewing its lease. */
const LEASE_MS = MINUTE_MS;

const NOT_RUNNING = { runId: null, leaseUntil: null };

export interface Run {
  id: string;
  job: ScheduledJob;
  /** In a row, before this run. */
  failures: number;
}

export const isRunning = ({ leaseUntil }: ScheduledJobRow, now: Date): boolean =>
  !!leaseUntil && leaseUntil > now;

const leaseFrom = (now: Date): Date => new Date(now.getTime() + LEASE_MS);

/** Takes a job that is due. One runs at a time among all instances, which keeps them within the sources' limits. */
export function claimRun(db: Database, now: Date): Promise<Run | undefined> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('schedule'))`);
    const rows = new Map((await tx.select().from(scheduledJobs)).map((row) => [row.name, row]));
    const job = TIMETABLE.find(({ name }) => (rows.get(name)?.nextRunAt ?? now) <= now);
    if (!job || [...rows.values()].some((row) => isRunning(row, now))) return undefined;
    // An instance that wakes from a long pause must find that its run has been taken from it.
    await tx.update(scheduledJobs).set(NOT_RUNNING);
    const claim = { runId: randomUUID(), leaseUntil: leaseFrom(now) };
    await tx
      .insert(scheduledJobs)
      .values({ name: job.name, nextRunAt: now, ...claim })
      .onConflictDoUpdate({ target: scheduledJobs.name, set: claim });
    return { id: claim.runId, job, failures: rows.get(job.name)?.failures ?? 0 };
  });
}

/** Gives nothing if the run is no longer this instance's. */
async function updateRun(
  db: Database,
  run: Run,
  change: Partial<ScheduledJobRow>,
): Promise<ScheduledJobRow | undefined> {
  const [row] = await db.update(scheduledJobs).set(change).where(eq(scheduledJobs.runId, run.id)).returning();
  return row;
}

export async function renewRun(db: Database, run: Run, now: Date): Promise<boolean> {
  return !!(await updateRun(db, run, { leaseUntil: leaseFrom(now) }));
}

/** The job stays due, so that whichever instance looks next goes on with it. */
export async function releaseRun(db: Database, run: Run): Promise<void> {
  await updateRun(db, run, NOT_RUNNING);
}

/** For a database with one server: any lease is that of a run that was killed, and a restart may have mended a failure. */
export async function resumeAtOnce(db: Database, now: Date): Promise<void> {
  await db.update(scheduledJobs).set(NOT_RUNNING);
  await db.update(scheduledJobs).set({ nextRunAt: now }).where(gt(scheduledJobs.failures, 0));
}

export async function recordSuccess(db: Database, run: Run, now: Date): Promise<void> {
  const { followedBy } = run.job;
  if (followedBy)
    await db.update(scheduledJobs).set({ nextRunAt: now }).where(eq(scheduledJobs.name, followedBy));
  const afresh = { failures: 0, lastError: null, mailedAt: null };
  await updateRun(db, run, {
    ...NOT_RUNNING,
    ...afresh,
    lastSuccessAt: now,
    nextRunAt: nextRunAfter(run.job, now),
  });
}

export function recordFailure(
  db: Database,
  run: Run,
  lastError: string,
  now: Date,
): Promise<ScheduledJobRow | undefined> {
  const failures = run.failures + 1;
  return updateRun(db, run, { ...NOT_RUNNING, failures, lastError, nextRunAt: nextTryAfter(failures, now) });
}
