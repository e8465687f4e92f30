import { afterAll, beforeAll, expect, it } from 'vitest';
import { readOfn } from '../../src/curator/events/readOfn';
import { openSourceFile } from '../../src/curator/frame/sourceFile';
import { monuments } from '../../src/db/schema/catalogue';
import { events } from '../../src/db/schema/events';
import { openTestDatabase } from '../support/testDatabase';
import { curate } from './support/curate';

const REPLIES = '../shared/data/outside/replies';
const read = (number) =>
  readOfn(openSourceFile(`${REPLIES}/ofn-event-${number}.jsonld`), { orDrop: (_at, work) => [work()] });

let database;
beforeAll(async () => void (database = await openTestDatabase()));
afterAll(() => database.close());

it("reads the format's official examples, with their intervals and sub-events", () => {
  expect([1, 2, 3].map((number) => read(number).map(({ spans }) => spans.length))).toEqual([
    [2],
    [2, 1],
    [2, 2],
  ]);
  const [{ spans, places }] = read(1);
  expect(spans[0]).toEqual({
    startsAt: new Date('2019-01-01T07:30:00Z'),
    endsAt: new Date('2019-01-07T16:00:00Z'),
    timing: 'exact',
  });
  expect([Math.round(places[0].position.lat), Math.round(places[0].position.lon)]).toEqual([49, 16]);
});

it('matches them by position, and stores once what three files repeat', async () => {
  const { db } = database;
  const run = () =>
    curate(
      db,
      ['events', '--from', REPLIES, '--licence', 'Test', '--author', 'Test'],
      {},
      () => new Date('2018-12-01'),
    );
  const first = await run();
  expect(first.failures).toEqual([]);
  expect(first.lists.Dropped.every((line) => line.endsWith('it is at no monument'))).toBe(true);
  expect([first.lists.Dropped.length, await db.$count(events)]).toEqual([5, 0]);

  const [other] = await db.select().from(monuments).limit(1);
  await db
    .insert(monuments)
    .values({ ...other, id: 'sample', name: 'Sample', ...read(1)[0].places[0].position });
  expect((await run()).lists.Added).toHaveLength(2);
  expect(Object.keys((await run()).lists)).toEqual(['Dropped']);
});
