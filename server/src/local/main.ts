import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import {
  curateOnSchedule,
  missingContactNotice,
  scheduleSettings,
} from '../curator/schedule/curateOnSchedule';
import { openEmbedded } from '../db/embedded';
import { databaseSettings, holdDatabase } from '../db/open';
import { photosFromSettings, photosSettings } from '../features/photos/settings';
import { listenUntilStopped, portSetting } from '../http/listen';
import { privateLogger } from '../http/logging';
import { runCommand } from '../operatorError';
import { PREVIEW_DIR } from '../paths';
import { readSettings } from '../settings';
import { buildLocalServer } from './server';

const localSettings = z.object({
  ...databaseSettings.shape,
  ...photosSettings.shape,
  ...scheduleSettings.shape,
  PORT: portSetting,
  // Anyone who can reach local mode can sign in as anyone, so it leaves loopback only when told to.
  LOCAL_HOST: z.string().default('127.0.0.1'),
});

runCommand(async () => {
  const { standin } = parseArgs({ options: { standin: { type: 'boolean' } } }).values;
  const settings = readSettings(localSettings);
  const database = await (standin ? openEmbedded() : holdDatabase(settings));
  const hasPreview = existsSync(PREVIEW_DIR);
  const app = await buildLocalServer({
    db: database.db,
    now: () => new Date(),
    fastify: { logger: privateLogger('warn') },
    previewDir: hasPreview ? PREVIEW_DIR : undefined,
    ...(standin ? { samples: true } : { photos: photosFromSettings(settings), dataDir: settings.DATA_DIR }),
  });
  if (!standin) curateOnSchedule(app, database, settings);
  const address = await listenUntilStopped(
    app,
    { host: settings.LOCAL_HOST, port: settings.PORT },
    database.close,
  );
  console.log(`Castle Visit Tracker${standin ? ' stand-in' : ''} is at ${address}`);
  const notice = !standin && missingContactNotice(settings, 'npm start');
  if (notice) console.log(notice);
  if (!hasPreview) console.log('This is the API alone; `npm run build -- preview` adds the app.');
});
