import { z } from 'zod';
import { buildServer } from './app';
import {
  curateOnSchedule,
  missingContactNotice,
  scheduleSettings,
} from './curator/schedule/curateOnSchedule';
import { openPostgres } from './db/postgres';
import { accountsFromSettings, accountsSettings } from './features/accounts/settings';
import { billingFromSettings, billingSettings } from './features/billing/settings';
import { seedCatalogue } from './features/catalogue/seed';
import { photosFromSettings, photosSettings } from './features/photos/settings';
import { listenUntilStopped, portSetting } from './http/listen';
import { privateLogger } from './http/logging';
import { runCommand } from './operatorError';
import { dataDirSetting, readSettings } from './settings';

/** The app has given up after 10 s; a connection that is held much longer than that has gone silent. */
const HOLD_LIMIT_MS = 15_000;

const PRIVATE_RANGES = ['loopback', 'linklocal', 'uniquelocal'];
const proxySchema = z.union([z.enum(PRIVATE_RANGES), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const serverSettings = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  DATA_DIR: dataDirSetting,
  HOST: z.string().default('127.0.0.1'),
  PORT: portSetting,
  // Proxies on this machine or a private network are believed about a client's address; the internet is not.
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine(
      (list) => list.every((entry) => proxySchema.safeParse(entry).success),
      'must list addresses or ranges',
    )
    .default(PRIVATE_RANGES),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('warn'),
});

runCommand(async () => {
  const settings = readSettings(
    serverSettings.and(accountsSettings).and(billingSettings).and(photosSettings).and(scheduleSettings),
  );
  const parts = {
    accounts: accountsFromSettings(settings),
    billing: billingFromSettings(settings),
    photos: photosFromSettings(settings),
  };
  const database = await openPostgres(settings.DATABASE_URL, {
    size: settings.DATABASE_POOL_SIZE,
    holdLimitMs: HOLD_LIMIT_MS,
  });
  const { db, close } = database;
  await seedCatalogue(db);
  const app = await buildServer({
    ...parts,
    db,
    now: () => new Date(),
    dataDir: settings.DATA_DIR,
    fastify: { logger: privateLogger(settings.LOG_LEVEL), trustProxy: settings.TRUSTED_PROXIES },
  });
  curateOnSchedule(app, database, settings);
  const address = await listenUntilStopped(app, { host: settings.HOST, port: settings.PORT }, close);
  console.log(`Castle Visit Tracker is at ${address}`);
  const notice = missingContactNotice(settings, 'npm run production');
  if (notice) console.log(notice);
});
