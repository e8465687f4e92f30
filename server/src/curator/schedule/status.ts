import type { Coverage } from '@castles/core/api/catalogue';
import { pragueClock } from '@castles/core/pragueTime';
import { type ScheduledJobRow, scheduledJobs } from '../../db/schema/curator';
import { readCoverage } from '../../features/catalogue/coverage';
import type { Job } from '../frame/job';
import { isRunning } from './runs';
import { TIMETABLE } from './timetable';

const COVERED: Record<Exclude<keyof Coverage, 'monuments' | 'events'>, string> = {
  withPhoto: 'a photo',
  withGallery: 'a larger gallery',
  withDescription: 'a description',
  withBackground: 'dates, visitors or an article',
  withOpeningHours: 'opening hours',
  withAdmission: 'admission',
  withAccess: 'ticketed or free access',
  withWebsite: 'an official site',
  withParking: 'a car park',
  withStop: 'a stop',
  withStation: 'a railway station',
  withViewpoint: 'a viewpoint',
};

const shown = (time: Date): string => pragueClock(time).format('YYYY-MM-DD HH:mm');

export function describeJob(row: ScheduledJobRow, now: Date): string[] {
  const { name, lastSuccessAt, nextRunAt, failures, lastError } = row;
  const next = isRunning(row, now)
    ? 'running now'
    : `next run ${nextRunAt > now ? shown(nextRunAt) : 'is due'}`;
  const summary = `${name}: last success ${lastSuccessAt ? shown(lastSuccessAt) : 'never'}, ${next}`;
  if (!lastError) return [summary];
  return [`${summary}, failures in a row: ${failures}`, ...lastError.split('\n').map((line) => `  ${line}`)];
}

export const statusJob: Job = {
  name: 'status',
  usage: { status: "Show the coverage, and each scheduled job's last success and next run" },

  async run(context) {
    const { db, now, print } = context;
    const coverage = await readCoverage(context);
    print(`${coverage.monuments} monuments and ${coverage.events} coming events. Monuments with`);
    for (const [key, what] of Object.entries(COVERED)) {
      const count = coverage[key as keyof Coverage];
      const percent = Math.floor((100 * count) / coverage.monuments);
      print(`  ${what.padEnd(30)} ${`${count}`.padStart(5)} ${`${percent}`.padStart(4)}%`);
    }
    print('\nScheduled jobs, in Prague time');
    const rows = await db.select().from(scheduledJobs);
    for (const { name } of TIMETABLE) {
      const row = rows.find((each) => each.name === name);
      const lines = row ? describeJob(row, now()) : [`${name}: last success never, next run is due`];
      for (const line of lines) print(`  ${line}`);
    }
    if (rows.length === 0) print('They begin when a server is started with CURATOR_CONTACT.');
  },
};
