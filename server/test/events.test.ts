import { DAY_MS } from '@castles/core/durations';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { events } from '../src/db/schema/events';
import { eventRow } from '../src/features/events/eventRow';
import { startTestServer } from './support/testServer';

const VENUE = { id: 'Q266698', name: 'Karlštejn', municipality: 'Karlštejn' };
const CREDIT = { author: 'Author', source: 'Source', licence: 'CC0' };
const row = (title, start, end, credit = CREDIT) =>
  eventRow(
    { title, description: 'Popis', startsAt: new Date(start), endsAt: new Date(end), timing: 'exact' },
    VENUE,
    'test',
    credit,
  );
const titlesOf = ({ body }) => body.events.map(({ title }) => title);

let server, premium;
beforeAll(async () => {
  server = await startTestServer();
  premium = await server.signIn({ state: 'premium' });
  await server.db
    .insert(events)
    .values([
      row('Over', '2020-01-01T10:00Z', '2020-01-01T12:00Z'),
      row('Running', '2020-01-02T10:00Z', '2090-01-01T12:00Z'),
      row('Unlicensed', '2090-02-01T10:00Z', '2090-02-01T12:00Z', { ...CREDIT, licence: ' ' }),
      row('Šermířský turnaj', '2090-05-31T08:00Z', '2090-06-02T22:00Z'),
      row('After midnight', '2090-06-09T22:30Z', '2090-06-09T23:30Z'),
      ...Array.from({ length: 45 }, (_, index) =>
        row(`Tour ${index}`, '2090-07-01T10:00Z', '2090-07-01T11:00Z'),
      ),
    ]);
});
afterAll(() => server.close());

it('gives anyone without Premium the five soonest, whatever the query', async () => {
  const { next } = (await premium.get('/events')).body;
  const five = titlesOf(await premium.get('/events')).slice(0, 5);
  expect(five.slice(0, 3)).toEqual(['Running', 'Šermířský turnaj', 'After midnight']);
  for (const client of [server.guest, await server.signIn(), await server.signIn({ state: 'lapsed' })]) {
    for (const query of ['', '?q=tour', '?day=2090-07-01', `?after=${next}`, '?limit=99']) {
      const reply = await client.get(`/events${query}`);
      expect([titlesOf(reply), reply.body.next]).toEqual([five, null]);
      expect(JSON.stringify(reply.body)).not.toMatch(/popis/i);
    }
    const [{ id }] = (await client.get('/events')).body.events;
    expect((await client.get(`/events/${id}`)).status).toBe(403);
    expect((await client.get('/events/calendar/2090-06')).status).toBe(403);
  }
});

it('pages through events that start together without repeating one', async () => {
  const titles = [];
  for (let after = ''; after !== null;) {
    const reply = await premium.get(`/events${after && `?after=${after}`}`);
    titles.push(...titlesOf(reply));
    after = reply.body.next;
  }
  expect([titles.length, new Set(titles).size]).toEqual([48, 48]);
});

it('shows an event on each Prague day that it touches', async () => {
  expect((await premium.get('/events/calendar/2090-06')).body.days).toEqual({
    '2090-06-01': 1,
    '2090-06-02': 1,
    '2090-06-10': 1,
  });
  expect(titlesOf(await premium.get('/events?day=2090-06-02'))).toEqual(['Šermířský turnaj']);
  expect(titlesOf(await premium.get('/events?day=2090-06-03'))).toEqual([]);
  expect(titlesOf(await premium.get('/events?day=2020-01-01'))).toEqual(['Over']);
});

it('searches without regard to diacritics, and takes no pattern', async () => {
  const found = async (q) => titlesOf(await premium.get(`/events?q=${encodeURIComponent(q)}`));
  expect(await found('KARLSTEJN sermir')).toEqual(['Šermířský turnaj']);
  expect(await found('túrňaj')).toEqual(['Šermířský turnaj']);
  expect(await found("x%z_' or 1=1")).toEqual([]);
});

it.each([
  ['hrad karlstejn', 20],
  ['Státní hrad Karlštejn', 20],
  ['zamek karlstein', 20],
  ['šermířské turnaje na Karlštejně', 1],
  ['hrad karlstejn turnaj', 1],
  ['hrad bouzov', 0],
  ['bouzov turnaj', 0],
  ['???', 0],
])('finds events as Search finds monuments: %j gives %d', async (q, count) => {
  expect(titlesOf(await premium.get(`/events?q=${encodeURIComponent(q)}`))).toHaveLength(count);
});

it('serves one event with its credit, and refuses what is no day or page', async () => {
  const [{ id }] = (await premium.get('/events')).body.events;
  expect((await premium.get(`/events/${id}`)).body.event).toMatchObject({ description: 'Popis', ...CREDIT });
  expect((await premium.get('/events/none')).status).toBe(404);
  for (const path of ['?day=2090-02-30', '?day=0000-01-01', '?after=x', '/calendar/2090-13']) {
    expect((await premium.get(`/events${path}`)).status).toBe(400);
  }
});

describe('with five exhibitions since autumn and a concert tomorrow,', () => {
  const BOUZOV = 'Q940492';
  const atBouzov = (title, from, until) => ({
    ...row(title, Date.now() + from * DAY_MS, Date.now() + until * DAY_MS),
    monumentId: BOUZOV,
  });
  beforeAll(async () => {
    const exhibitions = [1, 2, 3, 4, 5].map((number) => atBouzov(`Exhibition ${number}`, -90, 60 + number));
    await server.db.insert(events).values([...exhibitions, atBouzov('Concert', 1, 1.1)]);
  });
  afterAll(() => server.db.delete(events).where(eq(events.monumentId, BOUZOV)));

  it('the concert comes first', async () => {
    for (const client of [server.guest, premium]) {
      expect(titlesOf(await client.get('/events')).slice(0, 2)).toEqual(['Concert', 'Exhibition 1']);
    }
  });

  it('a monument lists its own, and without Premium only those of the free five', async () => {
    const countsAt = async (client, id) => {
      const { body } = await client.get(`/monuments/${id}/events`);
      return [body.events.length, body.total, body.events[0]?.description];
    };
    expect(await countsAt(premium, BOUZOV)).toEqual([6, 6, 'Popis']);
    expect(await countsAt(server.guest, BOUZOV)).toEqual([5, 6, null]);
    expect(await countsAt(server.guest, VENUE.id)).toEqual([0, 48, undefined]);
  });
});
