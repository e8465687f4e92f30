import { copyFileSync, existsSync, readdirSync, statSync, truncateSync, utimesSync } from 'node:fs';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { rowsOf } from '../../src/db/database';
import { holdDatabase, openDatabase } from '../../src/db/open';
import { apiClient, signedInClient } from '../support/apiClient';
import { pastVisits } from '../support/furnishedAccount';
import { LOCAL_MODE, startServerProcess } from '../support/serverProcess';

let root, settings, server, user;

beforeAll(async () => {
  root = await mkdtemp(join(tmpdir(), 'castles-'));
  settings = { DATA_DIR: join(root, 'data'), FLUSHED_DIR: join(root, 'flushed'), DATABASE_URL: '' };
  await mkdir(settings.FLUSHED_DIR);
  const watchingFlushes = ['--import', './server/test/accounts/support/flushedOnly.mjs'];
  server = await startServerProcess([...watchingFlushes, ...LOCAL_MODE], settings);
  user = await signedInClient(server.url);
}, 240_000);
afterAll(() => server.stop('SIGKILL').then(() => rm(root, { recursive: true })));

const everyPath = () =>
  readdirSync(settings.DATA_DIR, { recursive: true }).map((name) => join(settings.DATA_DIR, name));
const nameOnServer = async () => (await user.get('/me')).body.user.displayName;

it('says in one line how to start fetching content, and serves meanwhile', async () => {
  await expect.poll(server.output).toContain('CURATOR_CONTACT=you@example.org npm start\n');
  expect((await user.get('/health')).status).toBe(200);
});

it('keeps its data folder from a second server, however long it is paused', async () => {
  process.kill(server.pid, 'SIGSTOP');
  const yesterday = new Date(Date.now() - 86_400_000);
  for (const path of everyPath()) utimesSync(path, yesterday, yesterday);
  const outcome = await holdDatabase(settings).catch((error) => error);
  process.kill(server.pid, 'SIGCONT');
  expect(outcome.message).toContain('Another process is using the embedded database');
  expect((await user.get('/me')).status).toBe(200);
});

it('lets a command use the database meanwhile, with transactions and failures of its own', async () => {
  const { db, close } = await openDatabase(settings);
  let renaming;
  const undone = db.transaction(async (tx) => {
    await tx.execute(sql`update users set email = 'undone@example.org'`);
    renaming = user.patch('/me', { displayName: 'Eva' });
    await tx.execute(sql`select ${'x'.repeat(500_000)}::int`);
  });
  await expect(undone).rejects.toMatchObject({ cause: { code: '22P02' } });
  await renaming;
  const reads = [1, 2, 3].map((turn) =>
    rowsOf(db, sql`select ${turn}::int as turn, display_name, email from users`),
  );
  expect(await Promise.all(reads)).toEqual(
    [1, 2, 3].map((turn) => [{ turn, display_name: 'Eva', email: null }]),
  );
  await db.execute(sql`update users set display_name = ${'Eliška'}`);
  await close();
  expect(await nameOnServer()).toBe('Eliška');
});

it('undoes the transaction of a command that dies, and admits nobody without the address', async () => {
  const { url, close } = await openDatabase(settings);
  await close();
  const command = new pg.Client(url);
  await command.connect();
  await command.query(`begin; update users set display_name = 'Half done'`);
  await command.end();
  expect(await nameOnServer()).not.toBe('Half done');
  await expect(new pg.Client(url.replace(/\/\/.*@/, '//postgres@')).connect()).rejects.toThrow('terminated');
});

it('has every acknowledged write after a power cut', async () => {
  const visits = pastVisits(20);
  expect((await user.post('/sync', { cursor: null, visits })).body.rejected).toEqual([]);
  await server.stop('SIGKILL');
  for (const path of everyPath().filter((each) => statSync(each).isFile())) {
    const flushed = join(settings.FLUSHED_DIR, `${statSync(path).ino}`);
    if (existsSync(flushed)) copyFileSync(flushed, path);
    else truncateSync(path);
  }

  server = await startServerProcess(LOCAL_MODE, settings);
  const { body } = await apiClient(server.url, user.token).post('/sync', { cursor: null, visits: [] });
  expect(body.visits.map(({ id }) => id).sort()).toEqual(visits.map(({ id }) => id).sort());
  expect(await server.stop()).toBe(0);
}, 240_000);
