import { once } from 'node:events';
import { DAY_MS, MINUTE_MS } from '@castles/core/durations';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { Scheduler } from '../../src/curator/schedule/scheduler';
import { scheduledJobs } from '../../src/db/schema/curator';
import { openTestDatabase } from '../support/testDatabase';
import { curate } from './support/curate';

let database, time, runs, mails, errors;
beforeAll(async () => (database = await openTestDatabase()));
afterAll(() => database.close());
beforeEach(async () => {
  // A Saturday, at noon in Prague.
  [time, runs, mails, errors] = [Date.parse('2027-01-09T11:00:00Z'), [], [], []];
  await database.db.delete(scheduledJobs);
});

const SUCCESS = { state: 'succeeded' };
const now = () => new Date(time);
const status = async () => (await curate(database.db, ['status'], {}, now)).output;
const fillUntilCut = (name, signal) =>
  name === 'fill' ? once(signal, 'abort').then(() => ({ state: 'cut' })) : SUCCESS;

const instance = (work = () => SUCCESS) =>
  new Scheduler({
    db: database.db,
    now,
    runJob: async ({ name }, signal) => runs.push(name) && work(name, signal),
    mailCurator: async (mail) => void mails.push(mail),
    log: { info: () => undefined, error: ({ err }) => errors.push(err) },
  });

test('of many instances one runs each job, at once on a new database and then by the timetable', async () => {
  const instances = [instance(), instance(), instance()];
  const tickAll = () => Promise.all(instances.map((each) => each.tick()));
  expect(await status()).toMatch(/a railway station +\d+ +99%[^]*fill: last success never, next run is due/);
  await tickAll();
  await tickAll();
  expect(runs.splice(0)).toEqual(['events', 'fill', 'catalogue', 'fill']);
  expect(await status()).toContain('catalogue: last success 2027-01-09 12:00, next run 2027-01-11 03:30');
  time += DAY_MS;
  await tickAll();
  expect([runs, errors]).toEqual([['events', 'fill'], []]);
});

test('a job stays with an instance that is alive, and passes from one that has gone silent', async () => {
  const [first, second] = [instance(fillUntilCut), instance()];
  const working = first.tick();
  await vi.waitFor(() => expect(runs).toEqual(['events', 'fill']), 30_000);
  for (let count = 0; count < 4; count++) {
    time += MINUTE_MS / 2;
    await first.tick();
    await second.tick();
  }
  expect(runs.splice(0)).toHaveLength(2);
  expect(await status()).toContain('fill: last success never, running now');

  time += 2 * MINUTE_MS;
  await second.tick();
  expect(runs).toEqual(['fill', 'catalogue', 'fill']);
  await first.tick();
  await working;
});

test('an instance that stops hands its job over at once', async () => {
  const first = instance(fillUntilCut);
  void first.tick();
  await vi.waitFor(() => expect(runs).toContain('fill'), 30_000);
  await first.stop();
  await instance().tick();
  expect(runs).toEqual(['events', 'fill', 'fill', 'catalogue', 'fill']);
});

test('a failing job backs off quietly, is mailed once, and starts afresh after a success', async () => {
  let result = { state: 'failed', error: 'example.org could not be reached' };
  const scheduler = instance((name) => (name === 'catalogue' ? result : SUCCESS));
  const triedAt = [];
  for (let minute = 0; minute <= 80; minute++, time += MINUTE_MS) {
    await scheduler.tick();
    if (runs.splice(0).includes('catalogue')) triedAt.push([minute, mails.length]);
  }
  expect(triedAt).toEqual([
    [0, 0],
    [5, 0],
    [15, 1],
    [35, 1],
    [75, 1],
  ]);
  expect(mails).toMatchObject([
    { subject: expect.stringContaining('catalogue'), text: expect.stringContaining(result.error) },
  ]);
  expect(errors).toEqual([]);
  expect(await status()).toContain(`next run 2027-01-09 14:35, failures in a row: 5\n    ${result.error}`);

  [result, time] = [SUCCESS, time + DAY_MS];
  await scheduler.tick();
  expect(await status()).not.toContain('failures');
});
