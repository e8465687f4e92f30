import { HOUR_MS, MINUTE_MS } from '@castles/core/durations';
import { Cron } from 'croner';

export interface ScheduledJob {
  name: string;
  options?: string[];
  /** In Prague time. */
  cron: string;
  /** The job that is due at once when this one has succeeded. */
  followedBy?: string;
}

/** Of several that are due, the first runs first. On a new database all are due. */
export const TIMETABLE: ScheduledJob[] = [
  { name: 'events', cron: '15 */6 * * *' },
  { name: 'fill', cron: '30 4 * * *' },
  { name: 'catalogue', options: ['--without-galleries'], cron: '30 3 * * MON', followedBy: 'fill' },
];

export const nextRunAfter = ({ cron }: ScheduledJob, time: Date): Date =>
  new Cron(cron, { timezone: 'Europe/Prague' }).nextRun(time)!;

/** Five minutes after the first failure, and twice as long after each further one, up to six hours. */
export const nextTryAfter = (failures: number, time: Date): Date =>
  new Date(time.getTime() + Math.min(5 * MINUTE_MS * 2 ** (failures - 1), 6 * HOUR_MS));
