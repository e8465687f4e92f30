import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { OpenDatabase } from '../../db/database';
import { contactSetting } from '../../outbound';
import { inOwnProcess } from './jobProcess';
import { resumeAtOnce } from './runs';
import { Scheduler } from './scheduler';

export const scheduleSettings = z.object({
  CURATOR_CONTACT: contactSetting,
  CURATOR_SCHEDULE: z.enum(['on', 'off']).default('on'),
});

type Settings = z.output<typeof scheduleSettings> & { DATABASE_URL?: string };

/** The line that a server prints for as long as it cannot fill itself. */
export function missingContactNotice(settings: Settings, startCommand: string): string | undefined {
  if (settings.CURATOR_CONTACT || settings.CURATOR_SCHEDULE === 'off') return undefined;
  return `To fetch descriptions, opening hours, galleries and car parks, give the sources your address: CURATOR_CONTACT=you@example.org ${startCommand}`;
}

/** Runs the curator's jobs from when the server listens until it closes. */
export function curateOnSchedule(app: FastifyInstance, { db, url }: OpenDatabase, settings: Settings): void {
  if (!settings.CURATOR_CONTACT || settings.CURATOR_SCHEDULE === 'off') return;
  const { log, mailCurator } = app;
  const scheduler = new Scheduler({ db, now: () => new Date(), runJob: inOwnProcess(url), mailCurator, log });
  app.addHook('onListen', async () => {
    if (!settings.DATABASE_URL) await resumeAtOnce(db, new Date());
    scheduler.start();
  });
  app.addHook('preClose', () => scheduler.stop());
}
