import { getTripFacts } from '@castles/core/api/tripFacts';
import { STARTER_MONUMENTS } from '@castles/core/test/places';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { monuments } from '../src/db/schema/catalogue';
import { startTestServer } from './support/testServer';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

it('needs Premium', async () => {
  for (const client of [server.guest, await server.signIn()])
    expect((await client.get('/trip-facts')).status).toBe(403);
});

it('gives hours that have a licence, free access and the station, for every monument on the map', async () => {
  const [licensed, unlicensed] = STARTER_MONUMENTS;
  const set = ({ id }, licence, access) =>
    server.db
      .update(monuments)
      .set({
        access,
        openingHours: '24/7',
        openingHoursCredit: { author: 'Sample', source: 'Sample', licence },
      })
      .where(eq(monuments.id, id));
  await set(licensed, 'CC0', 'ticketed');
  await set(unlicensed, ' ', 'free');

  const { body } = await (await server.signIn({ state: 'trial' })).get('/trip-facts');
  const facts = new Map(getTripFacts.reply.parse(body).facts.map(({ id, ...rest }) => [id, rest]));
  expect(facts.size).toBe(STARTER_MONUMENTS.length);
  expect(facts.get(licensed.id)).toEqual({ openingHours: '24/7', stationM: expect.any(Number) });
  expect(facts.get(unlicensed.id)).toEqual({ isFreelyAccessible: true, stationM: expect.any(Number) });
});
