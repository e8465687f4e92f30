import starter from '@castles/core/data/starter-catalogue.json';
import { DAY_MS } from '@castles/core/durations';
import { sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { readCoverage } from '../../src/features/catalogue/coverage';
import { catalogueRig } from './support/catalogueRig';
import { curate } from './support/curate';
import { areaOfQuery } from './support/mockSources';
import { KARLSTEJN } from './support/smallWorld';
import { starterWorld, TITLES } from './support/starterWorld';

const rig = catalogueRig({ isWhole: true });
beforeEach(() => void (rig.sources.world = starterWorld()));

const named = (name) => starter.monuments.find((monument) => monument.name === name);
const coverage = () => readCoverage(rig.server);
const isCzechWikipedia = ({ url }) => url.pathname === '/wikipedia/cs';
const isForAnArea = ({ params }) => areaOfQuery(params.data);
const titlesAsked = () =>
  rig.sources.requests.filter(isCzechWikipedia).map(({ params }) => params.titles.split('|'));
const areasAsked = () => rig.sources.requests.map(({ params }) => areaOfQuery(params.data)).filter(Boolean);
const holds = ([south, west, north, east], { lat, lon }) =>
  south < lat && lat < north && west < lon && lon < east;

/** Somebody opens an obscure monument during one source's first step. That source fails from its third. */
async function fillWhileOpened(obscure, isOfSource, asked) {
  const premium = await rig.server.signIn({ state: 'premium' });
  const open = async () => (await premium.get(`/monuments/${obscure.id}`)).body;
  rig.sources.interfere = async (request) => {
    if (!isCzechWikipedia(request) && !isForAnArea(request)) return undefined;
    if (!isOfSource(request) || asked().length > 2) return { status: 403 };
    await open();
  };
  await rig.run(['fill']);
  // It is left alone after three failures in a row.
  expect(asked()).toHaveLength(5);
  return open();
}

test('the best known are described first, then one that is opened, and each is served as it arrives', async () => {
  const obscure = named('Durana');
  const detail = await fillWhileOpened(obscure, isCzechWikipedia, titlesAsked);
  const [first, second] = titlesAsked();
  expect(first).toEqual(expect.arrayContaining(['Pražský hrad', 'Karlštejn', 'Vyšehrad']));
  expect(second).toEqual([TITLES.get(obscure.id)]);
  expect(detail.description).toMatchObject({ body: `Text of ${obscure.id}.`, licence: 'CC BY-SA 4.0' });
  expect(await rig.row(KARLSTEJN.id)).toMatchObject({
    openingHours: 'Tu-Su 09:00-17:00',
    cover: { author: 'Jana & Petr' },
  });
});

test('the area of the best known is surveyed first, then that of one that is opened', async () => {
  const obscure = named('Krásný Buk');
  const { pois, surveyed } = await fillWhileOpened(obscure, isForAnArea, areasAsked);
  const [first, second] = areasAsked();
  expect([holds(first, named('Pražský hrad')), holds(second, obscure)]).toEqual([true, true]);
  expect(pois[0].kind).toBe('parking');
  expect(surveyed).toEqual(['parking', 'stop', 'viewpoint']);
});

test('a step that fails holds up no other, and later runs ask only for what is missing or old', async () => {
  rig.sources.world.cs.articles.Vyšehrad.item = 'Q1';
  rig.sources.interfere = ({ params }) =>
    params.gcmtitle === 'Category:Karlštejn' ? { status: 403 } : undefined;
  expect((await rig.run(['fill'])).failures).toEqual([expect.stringContaining('403')]);
  expect(await coverage()).toMatchObject({
    withDescription: TITLES.size - 1,
    withParking: expect.toSatisfy((count) => count >= starter.monuments.length),
  });

  rig.sources.interfere = () => undefined;
  rig.sources.requests.length = 0;
  expect((await rig.run(['fill'])).failures).toEqual([]);
  expect([titlesAsked().length, areasAsked().length]).toEqual([1, 0]);
  expect(await rig.photosOf(KARLSTEJN.id)).toHaveLength(2);

  const inAMonth = () => new Date(Date.now() + 31 * DAY_MS);
  await rig.server.db.execute(
    sql`update fill_progress set filled_at = ${inAMonth().toISOString()} where id <> ${KARLSTEJN.id}`,
  );
  rig.sources.interfere = ({ params }) => (params.data ? { status: 403 } : undefined);
  rig.sources.requests.length = 0;
  await curate(rig.server.db, ['fill'], rig.sources.env, inAMonth);
  expect([titlesAsked(), areasAsked().length]).toEqual([[['Karlštejn']], 3]);
});

test('Commons answering with nothing takes down no photo', async () => {
  const before = (await coverage()).withPhoto;
  rig.sources.interfere = ({ url }) =>
    ({ '/commons': { body: { query: { pages: [] } } }, '/overpass': { status: 403 } })[url.pathname];
  expect((await rig.run(['fill'])).failures).toContainEqual(
    expect.stringMatching(/0 photos where there were 20/),
  );
  expect((await coverage()).withPhoto).toBe(before);
});
