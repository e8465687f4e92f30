import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { RATE_LIMITS } from '../../src/http/rateLimits';
import { localAccounts } from '../../src/local/accounts';
import { buildLocalServer } from '../../src/local/server';
import { apiClient, signedInClient } from '../support/apiClient';
import { openTestDatabase } from '../support/testDatabase';
import { APP_RETURN, newDevice } from './support/accountsServer';

// Two instances with production's limits, on one database and behind one proxy. The clock stands still.
vi.useFakeTimers({ toFake: ['Date'], now: Date.UTC(2027, 5, 1) });
const wait = (ms) => void vi.setSystemTime(Date.now() + ms);
let database, apps, urls;

beforeAll(async () => {
  database = await openTestDatabase();
  const context = { db: database.db, now: () => new Date() };
  const accounts = { ...localAccounts(context).parts, limits: RATE_LIMITS };
  const build = () => buildLocalServer({ ...context, accounts, fastify: { trustProxy: 'loopback' } });
  apps = [await build(), await build()];
  urls = await Promise.all(apps.map((app) => app.listen({ host: '127.0.0.1', port: 0 })));
});
afterAll(() => Promise.all(apps.map((app) => app.close())).then(database.close));
beforeEach(() => wait(3_600_000));

const post = (turn, path, body, from) =>
  apiClient(urls[turn % 2]).call('POST', path, body, { 'x-forwarded-for': from });
const mail = (turn, email, from) =>
  post(turn, '/auth/email', { email, challenge: newDevice().challenge, redirectUri: APP_RETURN }, from);

/** How many calls pass before the first 429. */
async function allowed(call) {
  let turn = 0;
  while (turn < 1000 && (await call(turn)).status !== 429) turn++;
  return turn;
}

it('sends one mailbox 5 links in 15 minutes, whoever asks, and says when to try again', async () => {
  expect(await allowed((turn) => mail(turn, `Eva+${turn}@example.org`, `192.0.2.${turn}`))).toBe(5);
  wait(60_000);
  const refused = await mail(0, 'eva@example.org', '192.0.2.99');
  expect([refused.body.error.code, refused.headers.get('retry-after')]).toEqual(['rate_limited', '840']);
  expect((await mail(0, 'adam@example.org', '192.0.2.99')).status).toBe(204);
  wait(840_000);
  expect((await mail(0, 'eva@example.org', '192.0.2.99')).status).toBe(204);
});

it('sends 30 mails an hour for one client, which cannot hide behind a header of its own', async () => {
  expect(await allowed((turn) => mail(turn, `u${turn}@example.org`, `198.51.100.${turn}, 192.0.2.1`))).toBe(
    30,
  );
  expect((await mail(0, 'next@example.org', '192.0.2.2')).status).toBe(204);
});

it('takes 60 sign-in calls in 5 minutes from one IPv6 network', async () => {
  const guess = (turn) =>
    post(turn, '/auth/session', { provider: 'email', token: 'guess' }, `2001:db8::${turn}`);
  expect(await allowed(guess)).toBe(60);
});

it('takes about 600 writes a minute from one account, and goes on serving its reads and other accounts', async () => {
  const [busy, other] = [await signedInClient(urls[0]), await signedInClient(urls[0])];
  const count = await allowed((turn) =>
    apiClient(urls[turn % 2], busy.token).patch('/me', { displayName: 'Eva' }),
  );
  // Each instance reports every tenth write.
  expect(count).toBeGreaterThanOrEqual(600);
  expect(count).toBeLessThan(620);
  expect((await busy.get('/me')).status).toBe(200);
  expect((await other.patch('/me', { displayName: 'Adam' })).status).toBe(200);
});
