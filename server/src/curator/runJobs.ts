import { join } from 'node:path';
import { TransactionRollbackError } from 'drizzle-orm';
import type { Database } from '../db/database';
import { seedCatalogue } from '../features/catalogue/seed';
import { readSettings } from '../settings';
import { overpassClient } from './clients/overpass';
import type { Command } from './commandLine';
import type { JobContext } from './frame/job';
import { PoliteHttp } from './frame/politeHttp';
import { ReplyCache } from './frame/replyCache';
import { Report } from './frame/report';
import { curatorSettings } from './frame/settings';
import { SourceError } from './frame/sourceError';

type Host = Pick<JobContext, 'db' | 'now' | 'env' | 'print' | 'progress'>;

function writer(db: Database, isDryRun: boolean): JobContext['write'] {
  return async (work) => {
    try {
      await db.transaction(async (tx) => {
        await work(tx);
        if (isDryRun) tx.rollback();
      });
    } catch (error) {
      if (!(isDryRun && error instanceof TransactionRollbackError)) throw error;
    }
  };
}

/** Runs each job and prints its report. A job whose source fails does not stop the next. */
export async function runJobs(
  { jobs, isVerbose, isFresh, ...command }: Command,
  host: Host,
): Promise<Report[]> {
  const settings = readSettings(curatorSettings, host.env);
  const write = writer(host.db, command.isDryRun);
  await seedCatalogue(host.db);
  const reports: Report[] = [];
  for (const job of jobs) {
    const progress = (line: string): void => host.progress(`[${job.name}] ${line}`);
    const cache = new ReplyCache(join(settings.DATA_DIR, 'curator-cache'), isFresh ? 0 : undefined);
    const http = new PoliteHttp(settings, cache, progress);
    const overpass = overpassClient(http, settings.OVERPASS_URL);
    const report = new Report();
    try {
      await job.run({ ...host, ...command, http, overpass, report, progress, write });
    } catch (error) {
      if (!(error instanceof SourceError)) throw error;
      report.fail(error.message);
    }
    if (report.failures.length === 0 && !command.isDryRun) await cache.forgetUsed();
    const lines = report.lines(isVerbose);
    if (lines.length > 0 || job.findsFilesIn) {
      host.print(`\n${job.name}${command.isDryRun ? ' (dry run: nothing was saved)' : ''}`);
      for (const line of lines.length > 0 ? lines : ['Nothing changed.']) host.print(`  ${line}`);
    }
    reports.push(report);
  }
  return reports;
}
