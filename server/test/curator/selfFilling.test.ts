import { execFile } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import starter from '@castles/core/data/starter-catalogue.json';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../src/db/open';
import { scheduledJobs } from '../../src/db/schema/curator';
import { readCoverage } from '../../src/features/catalogue/coverage';
import { apiClient, signedInClient } from '../support/apiClient';
import { pastVisits } from '../support/furnishedAccount';
import { LOCAL_MODE, startServerProcess } from '../support/serverProcess';
import { folderWith } from './support/curate';
import { startMockSources } from './support/mockSources';
import { KARLSTEJN } from './support/smallWorld';
import { starterWorld, TITLES } from './support/starterWorld';

const BETWEEN_CHECK_INS_MS = 100;

test('a fresh server fills itself, is killed half-way and finishes, while it serves check-ins', async () => {
  const sources = await startMockSources(starterWorld());
  const data = folderWith({ 'files/corrections.csv': `id,admission\n${KARLSTEJN.id},Corrected` });
  const env = {
    ...sources.env,
    DATA_DIR: data.path,
    DATABASE_URL: '',
    EVENT_FEEDS: '',
    CURATOR_PAUSE_MS: '0',
  };
  const start = () => startServerProcess(LOCAL_MODE, { ...env, CURATOR_CONTACT: 'tests@example.org' });
  const titlesAsked = () =>
    sources.requests.flatMap(
      ({ url, params }) => (url.pathname === '/wikipedia/cs' && params.titles?.split('|')) || [],
    );
  const isHalfWay = () => titlesAsked().length > TITLES.size / 2;
  sources.interfere = () => (isHalfWay() ? new Promise(() => undefined) : undefined);

  let server = await start();
  onTestFinished(() => server.stop().then(sources.close).then(data.remove));
  const { token } = await signedInClient(server.url, { state: 'premium' });
  const visits = pastVisits(4000);
  let sent = 0;
  async function checkInUntil(isDone) {
    do {
      const { status, body } = await apiClient(server.url, token).post('/sync', {
        limit: 1,
        visits: [visits[sent++]],
      });
      expect([status, body.rejected]).toEqual([200, []]);
      await sleep(BETWEEN_CHECK_INS_MS);
    } while (!(await isDone()));
  }

  await checkInUntil(isHalfWay);
  const detail = async () => (await apiClient(server.url, token).get(`/monuments/${KARLSTEJN.id}`)).body;
  expect((await detail()).description.body).toBe('A castle.');
  await server.stop('SIGKILL');
  const askedBefore = new Set(titlesAsked());
  sources.requests.length = 0;
  // The catalogue job follows the fill. It is held at its first source, and so is under way to the end.
  sources.interfere = ({ url }) =>
    url.pathname.startsWith('/ruian') ? new Promise(() => undefined) : undefined;

  server = await start();
  await checkInUntil(() => sources.requests.some(({ url }) => url.pathname.startsWith('/ruian')));
  expect(titlesAsked().filter((title) => askedBefore.has(title)).length).toBeLessThanOrEqual(20);
  const { db, close } = await openDatabase({ DATA_DIR: data.path });
  const [jobs, coverage] = [
    await db.select().from(scheduledJobs),
    await readCoverage({ db, now: () => new Date() }),
  ];
  await close();
  expect(jobs.find(({ name }) => name === 'fill')).toMatchObject({
    lastError: null,
    lastSuccessAt: expect.any(Date),
  });
  expect(coverage.withDescription).toBe(TITLES.size);
  expect(coverage.withParking).toBeGreaterThanOrEqual(starter.monuments.length);

  const curate = ['--import', 'tsx', 'server/src/curator/main.ts', '--from', `${data.path}/files`];
  await promisify(execFile)(process.execPath, curate, { env: { ...process.env, ...env } });
  expect((await detail()).monument.admission).toBe('Corrected');

  const held = [];
  for (let page = { more: true, cursor: null }; page.more; held.push(...page.visits)) {
    page = (await apiClient(server.url, token).post('/sync', { cursor: page.cursor })).body;
  }
  expect(held).toHaveLength(sent);
  expect(server.output()).not.toMatch(/CURATOR_CONTACT|error/i);
  expect(await server.stop()).toBe(0);
}, 400_000);
