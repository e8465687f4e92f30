import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@castles/core/durations';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { mistakes } from '../src/db/schema/mistakes';
import { curate } from './curator/support/curate';
import { startTestServer } from './support/testServer';

const KARLSTEJN = 'Q266698';

let server;
beforeAll(async () => (server = await startTestServer({ samples: true })));
afterAll(() => server.close());

const report = (fields) =>
  server.guest.post('/mistakes', { id: randomUUID(), monumentId: KARLSTEJN, kind: 'closed', ...fields });
const moderation = async (...words) => (await curate(server.db, ['moderation', ...words])).output;
const mailed = async () => JSON.stringify((await server.guest.get('/local/mail')).body);

test('a guest’s report reaches the curator once, beside the other reports, and is erased when closed', async () => {
  const mistake = {
    id: randomUUID(),
    kind: 'position',
    note: 'Gate\u001b[2J\nhere',
    position: { lat: 49.944, lon: 14.18793, accuracyM: 8 },
  };
  expect([(await report(mistake)).status, (await report(mistake)).status]).toEqual([204, 204]);
  await vi.waitFor(async () => expect(await mailed()).toContain(mistake.id), 30_000);
  await report({ poiId: 'sample-place-0' });

  const listed = await moderation();
  expect(listed.match(/mistake at Q266698 Karlštejn: [\w ]+/g)).toEqual([
    'mistake at Q266698 Karlštejn: wrong position',
    'mistake at Q266698 Karlštejn: closed',
  ]);
  expect(listed).toContain(
    'said to be at 49.94400, 14.18793 ±8 m, 495 m from the marker\n  "Gate\\u001b[2J\\nhere"',
  );
  expect(listed).toContain('about parking "Sample car park" at 49.9352, 14.1838');

  await moderation('close', mistake.id);
  expect(await moderation()).not.toContain(mistake.id);
  expect(JSON.stringify(await server.db.select().from(mistakes))).not.toMatch(/Gate|49\.944/);
});

test('the reports that follow a mail go together in a later one', async () => {
  expect(await mailed()).not.toContain('Sample car park');
  server.advanceClock(HOUR_MS);
  await report({ kind: 'gone' });
  await vi.waitFor(
    async () => expect(await mailed()).toMatch(/visitors: 2.*Sample car park.*no longer stands/),
    30_000,
  );
});

test.each([
  [{ monumentId: 'Q0' }, 404],
  [{ kind: 'ugly' }, 400],
  [{ note: 'x'.repeat(501) }, 400],
  [{ position: { lat: 91, lon: 14, accuracyM: 5 } }, 400],
])('%j is refused with %i', async (fields, status) => {
  expect((await report(fields)).status).toBe(status);
});

test('a monument holds at most 100 open reports', async () => {
  const monumentId = 'Q370990';
  const row = () => ({ id: randomUUID(), monumentId, kind: 'other', note: '', createdAt: new Date() });
  await server.db.insert(mistakes).values(Array.from({ length: 100 }, row));
  expect(await report({ monumentId })).toMatchObject({ status: 409, body: { error: { code: 'too_many' } } });
});
