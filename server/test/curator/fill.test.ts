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

const rig = catalogueRig();
beforeEach(() => void (rig.sources.world = starterWorld()));

const named = (name) => starter.monuments.find((monument) => monument.name === name);
const coverage = () => readCoverage(rig.server);
const isCzechWikipedia = ({ url }) => url.pathname === '/wikipedia/cs';
const titlesAsked = () =>
  rig.sources.requests.filter(isCzechWikipedia).map(({ params }) => params.titles.split('|'));
const areasAsked = () => rig.sources.requests.map(({ params }) => areaOfQuery(params.data)).filter(Boolean);
const holds = ([south, west, north, east], { lat, lon }) =>
  south < lat && lat < north && west < lon && lon < east;

test('the best known come first, an opened monument comes next, and each is served as it arrives', async () => {
  const obscure = named('Durana');
  const premium = await rig.server.signIn({ state: 'premium' });
  rig.sources.interfere = async (request) => {
    if (isCzechWikipedia(request) ? titlesAsked().length > 2 : request.params.data && areasAsked().length > 2)
      return { status: 403 };
    if (titlesAsked().length + areasAsked().length > 0)
      await rig.server.guest.get(`/monuments/${obscure.id}`);
  };
  const { failures } = await rig.run(['fill']);

  const [first, second] = titlesAsked();
  expect(first).toEqual(expect.arrayContaining(['Pražský hrad', 'Karlštejn', 'Vyšehrad']));
  expect(second).toEqual([TITLES.get(obscure.id)]);
  expect([holds(areasAsked()[0], named('Pražský hrad')), holds(areasAsked()[1], obscure)]).toEqual([
    true,
    true,
  ]);
  expect((await premium.get(`/monuments/${obscure.id}`)).body).toMatchObject({
    description: { body: `Text of ${obscure.id}.`, licence: 'CC BY-SA 4.0' },
    pois: expect.arrayContaining([expect.objectContaining({ kind: 'parking' })]),
    surveyed: ['parking', 'stop', 'viewpoint'],
  });
  expect(await rig.row(KARLSTEJN.id)).toMatchObject({
    openingHours: 'Tu-Su 09:00-17:00',
    cover: { author: 'Jana & Petr' },
  });
  // Each source was left alone after its third failure in a row.
  expect([failures.length, titlesAsked().length, areasAsked().length]).toEqual([6, 5, 5]);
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
