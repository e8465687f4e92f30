import { sql } from 'drizzle-orm';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { isOutage } from '../../src/db/outage';
import { openPostgres } from '../../src/db/postgres';
import { apiClient } from '../support/apiClient';
import { startServerProcess } from '../support/serverProcess';
import { createPostgresDatabase, postgresUrl } from '../support/testDatabase';
import { APP_RETURN, newDevice } from './support/accountsServer';
import { startDatabaseProxy } from './support/databaseProxy';
import { startOutsideServices } from './support/outsideServices';

const PRODUCTION = ['--import', 'tsx', 'server/src/production.ts'];

it('refuses to start, and names every setting that is missing or wrong at once', async () => {
  const env = {
    DATABASE_URL: '',
    PUBLIC_URL: 'http://castles.example',
    APPLE_SIGN_IN_PRIVATE_KEY: 'hush',
    PLAY_PUSH_EMAIL: 'x',
    TRUSTED_PROXIES: '10.0.0.0/8, true',
  };
  const { message } = await startServerProcess(PRODUCTION, env).catch((error) => error);
  for (const name of [
    'DATABASE_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'GOOGLE_SIGN_IN_CLIENT_ID',
    'APPLE_SIGN_IN_TEAM_ID',
  ]) {
    expect(message).toContain(`${name}: missing`);
  }
  expect(message).toContain('PUBLIC_URL: must be an https://');
  expect(message).toContain('APPLE_SIGN_IN_PRIVATE_KEY: must be');
  expect(message).toContain('PLAY_PUSH_EMAIL');
  expect(message).toContain('TRUSTED_PROXIES: must list');
  expect(message).not.toMatch(/hush|\n\s+at /);
});

describe.skipIf(!postgresUrl)('production', () => {
  let outside, database, proxy, server, guest, user;
  const signInWith = (token, { verifier }) =>
    guest.post('/auth/session', { provider: 'email', token, verifier });

  async function mailedCode(device) {
    await guest.post('/auth/email', {
      email: 'eva@example.org',
      challenge: device.challenge,
      redirectUri: APP_RETURN,
    });
    return outside.mailbox.mail.at(-1).code;
  }

  beforeAll(async () => {
    [outside, database] = await Promise.all([startOutsideServices(), createPostgresDatabase()]);
    proxy = await startDatabaseProxy(database.url);
    server = await startServerProcess(PRODUCTION, {
      ...outside.settings,
      DATABASE_URL: proxy.url,
      LOG_LEVEL: 'info',
    });
    guest = apiClient(server.url);
    const device = newDevice();
    user = apiClient(server.url, (await signInWith(await mailedCode(device), device)).body.accessToken);
  });
  afterAll(async () => {
    await server.stop();
    proxy.close();
    await Promise.all([outside.close(), database.drop()]);
  });

  it('serves the catalogue and a signed-in user, with no stand-in and no preview', async () => {
    expect((await guest.get('/monuments')).body.monuments.length).toBeGreaterThan(2000);
    expect((await user.get('/me')).body.user.email).toBe('eva@example.org');
    expect(Object.keys((await guest.get('/openapi.json')).body.paths).join()).not.toContain('/local');
    expect((await guest.post('/local/token', { provider: 'google', subject: 'x' })).status).toBe(404);
    expect((await guest.get('/', { accept: 'text/html' })).status).toBe(404);
  });

  it('answers 503 during a database outage, and heals by itself', async () => {
    const device = newDevice();
    const code = await mailedCode(device);
    proxy.set('dropping');
    for (const reply of [await signInWith(code, device), await user.get('/me'), await guest.get('/health')]) {
      expect([reply.status, reply.body.error.code, reply.headers.get('retry-after')]).toEqual([
        503,
        'unavailable',
        '5',
      ]);
    }
    proxy.set('working');
    await expect.poll(async () => (await user.get('/me')).status, { timeout: 20_000 }).toBe(200);
    expect((await signInWith(code, device)).status).toBe(200);
    expect(server.output()).not.toMatch(new RegExp(`eva@|${code}|${user.token}`));
  });

  it.each(['dropping', 'silent'])(
    'loses no pooled connection to a transaction that begins while it is %s',
    async (mode) => {
      const own = await startDatabaseProxy(database.url);
      const { db, close } = await openPostgres(own.url, { size: 1, holdLimitMs: 3000 });
      const transact = () => db.transaction((tx) => tx.execute(sql`select 1`));
      await transact();
      own.set(mode);
      const error = await transact().catch((failure) => failure);
      own.set('working');
      expect(isOutage(error)).toBe(true);
      expect((await transact()).rowCount).toBe(1);
      await close();
      own.close();
    },
  );

  it('finishes a request under way on SIGTERM, takes no new one, and exits with 0', async () => {
    const blocker = new pg.Client(database.url);
    await blocker.connect();
    await blocker.query('begin; select from users for update');
    const underWay = user.patch('/me', { displayName: 'Eva' });
    const waiting = `select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    await expect.poll(async () => (await blocker.query(waiting)).rowCount, { timeout: 20_000 }).toBe(1);

    const exited = server.stop('SIGTERM');
    const probe = () =>
      guest.get('/health').then(
        () => 'open',
        () => 'closed',
      );
    await expect.poll(probe, { timeout: 10_000 }).toBe('closed');
    await blocker.end();
    expect((await underWay).body.user.displayName).toBe('Eva');
    expect(await exited).toBe(0);
  });
});
