import { Cron } from 'croner';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../../db/database';
import type { MailCurator } from '../../mail';
import { mailIfLasting } from './failureMail';
import type { RunJob } from './jobProcess';
import { claimRun, recordFailure, recordSuccess, releaseRun, renewRun, type Run } from './runs';

const EVERY_TEN_SECONDS = '*/10 * * * * *';

export interface SchedulerParts {
  db: Database;
  now: () => Date;
  runJob: RunJob;
  mailCurator: MailCurator;
  log: Pick<FastifyBaseLogger, 'info' | 'error'>;
}

/** One instance's share in running the timetable. */
export class Scheduler {
  private clock: Cron | undefined;
  private working: Promise<void> | undefined;
  private current: { run: Run; cut: AbortController } | undefined;
  private isStopped = false;

  constructor(private readonly parts: SchedulerParts) {}

  start(): void {
    this.clock = new Cron(EVERY_TEN_SECONDS, { unref: true }, () => this.tick());
    void this.tick();
  }

  /** Renews the lease of the run under way, or else runs the jobs that are due. */
  async tick(): Promise<void> {
    const { db, now, log } = this.parts;
    const { current } = this;
    try {
      if (current && !(await renewRun(db, current.run, now()))) current.cut.abort();
      if (!this.working) await (this.working = this.runDueJobs().finally(() => (this.working = undefined)));
    } catch (error) {
      log.error({ err: error }, "the curator's schedule failed");
    }
  }

  /** Cuts the run under way, which the next instance to look resumes. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.clock?.stop();
    this.current?.cut.abort();
    // The tick that began this work logs its failure.
    await Promise.allSettled([this.working]);
  }

  private async runDueJobs(): Promise<void> {
    const { db, now, runJob, mailCurator, log } = this.parts;
    while (!this.isStopped) {
      const run = await claimRun(db, now());
      if (!run) return;
      const cut = new AbortController();
      if (this.isStopped) cut.abort();
      this.current = { run, cut };
      const result = await runJob(run.job, cut.signal).finally(() => (this.current = undefined));
      log.info(`the curator's ${run.job.name} job: ${result.state}`);
      if (result.state === 'cut') return releaseRun(db, run);
      if (result.state === 'succeeded') await recordSuccess(db, run, now());
      const failing = result.state === 'failed' && (await recordFailure(db, run, result.error, now()));
      if (failing) await mailIfLasting(db, failing, now(), mailCurator);
    }
  }
}
