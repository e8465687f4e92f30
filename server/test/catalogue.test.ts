import { once } from 'node:events';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { catalogueChangesSchema } from '@castles/core/api/catalogue';
import { bundledCatalogue } from '@castles/core/bundledCatalogue';
import starter from '@castles/core/data/starter-catalogue.json';
import { distanceM } from '@castles/core/geo';
import { isRailway } from '@castles/core/models/poi';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { monuments, photos } from '../src/db/schema/catalogue';
import { surroundings } from '../src/db/schema/surroundings';
import { seedCatalogue } from '../src/features/catalogue/seed';
import { readStarter } from '../src/features/catalogue/starterFiles';
import { openTestDatabase } from './support/testDatabase';
import { startTestServer } from './support/testServer';

const byId = (records) => records.toSorted((a, b) => (a.id < b.id ? -1 : 1));
const named = (name) => starter.monuments.filter((monument) => monument.name === name);

describe('the starter catalogue', () => {
  test('holds more than 2,000 complete monuments', () => {
    expect(catalogueChangesSchema.parse(starter).monuments.length).toBeGreaterThan(2000);
    expect(new Set(starter.monuments.map(({ id }) => id)).size).toBe(starter.monuments.length);
    expect(
      starter.monuments.filter(({ name }) => !/^\p{Lu}/u.test(name) || /^(Q\d+|Zámek)$|[(,]/.test(name)),
    ).toEqual([]);
    expect(starter.monuments.filter(({ municipality }) => /^(Město|okres.*|)$/.test(municipality))).toEqual(
      [],
    );
  });

  test('has each building once, and keeps namesakes', () => {
    for (const name of ['Pražský hrad', 'Klenová', 'Bečov nad Teplou', 'Lžín', 'Nebákov', 'Kuks']) {
      expect(named(name), name).toHaveLength(1);
    }
    for (const name of ['Karlštejn', 'Adršpach', 'Cimburk', 'Dalečín'])
      expect(named(name), name).toHaveLength(2);
  });

  test('is green only on evidence of opening, and grey for any other ruin', () => {
    expect(named('Karlštejn')).toMatchObject([
      { type: 'chateau', condition: 'limited', notable: false },
      {
        id: 'Q266698',
        type: 'castle',
        condition: 'accessible',
        notable: true,
      },
    ]);
    expect(named('Trosky')).toMatchObject([{ type: 'ruin', condition: 'accessible' }]);
    expect(
      starter.monuments.filter(({ type, condition }) => type === 'ruin' && condition === 'limited'),
    ).toEqual([]);
  });

  test('is green for every ticketed place, and has the shape of a ruin where only ruins stand', () => {
    const ticketed = new Set(
      readStarter('details').flatMap(({ id, access }) => (access === 'ticketed' ? id : [])),
    );
    expect(ticketed.size).toBeGreaterThan(380);
    expect(
      starter.monuments.filter(({ id, condition }) => ticketed.has(id) && condition !== 'accessible'),
    ).toEqual([]);
    for (const name of ['Poděbrady', 'Roštejn', 'Vyšehrad', 'Terezín'])
      expect(named(name), name).toMatchObject([{ condition: 'accessible' }]);
    for (const name of ['Krásný Buk', 'Pomezí', 'Durana', 'Falkenštejn'])
      expect(named(name), name).toContainEqual(expect.objectContaining({ type: 'ruin', condition: 'ruin' }));
  });

  test('retires what no longer stands, and merges a duplicate', () => {
    const retired = Object.fromEntries(starter.retired.map(({ name, mergedInto }) => [name, mergedInto]));
    expect(retired).toMatchObject({
      'Králův dvůr': null,
      'Hrádek na Zderaze': null,
      Grohmann: named('Vrbno pod Pradědem')[0].id,
    });
  });

  test('tells namesakes apart, and knows the better known one', () => {
    const petrovice = named('Petrovice').filter(({ region }) => region === 'Středočeský kraj');
    expect(petrovice.map(({ district }) => district).sort()).toEqual(['Benešov', 'Příbram', 'Rakovník']);
    const shown = starter.monuments.map(({ name, type, municipality, region, district, near }) =>
      [name, type, municipality, district ?? near ?? (name === municipality && region)].join(),
    );
    expect(shown.filter((row, at) => shown.indexOf(row) !== at)).toEqual([]);
    const [lodge, castle] = named('Karlštejn');
    expect(castle.fame).toBeGreaterThan(lodge.fame + 50);
    expect(named('Slavkov u Brna')).toMatchObject([{ aliases: ['Austerlitz'] }]);
  });

  test('is what the app’s packed copy unpacks to, and holds nothing Premium', () => {
    expect(bundledCatalogue()).toEqual(starter);
    expect(catalogueChangesSchema.parse(starter)).toEqual(starter);
  });

  test('is seeded once by instances that start together, with a photo for each cover', async () => {
    const { db, close } = await openTestDatabase();
    await Promise.all([1, 2, 3].map(() => seedCatalogue(db)));
    expect(await db.$count(monuments)).toBe(starter.monuments.length + starter.retired.length);
    const covers = [...starter.monuments, ...starter.retired].flatMap(({ cover }) => cover ?? []);
    expect(byId(await db.select().from(photos))).toMatchObject(byId(covers));
    await close();
  });
});

describe('GET /monuments', () => {
  let server;
  beforeAll(async () => (server = await startTestServer()));
  afterAll(() => server.close());

  test("a fresh server has exactly the app's starter, and nothing to add to it", async () => {
    const { body } = await server.guest.get('/monuments');
    expect({ ...body, monuments: byId(body.monuments), retired: byId(body.retired) }).toEqual(starter);
    expect((await server.guest.get(`/monuments?since=${starter.version}`)).body).toEqual({
      version: starter.version,
      monuments: [],
      retired: [],
    });
  });

  test('with no network, 95% have a stop and a station, and 85% a credited photo', async () => {
    const { body: coverage } = await server.guest.get('/coverage');
    expect(coverage).toMatchObject({
      monuments: starter.monuments.length,
      withPhoto: starter.monuments.filter(({ cover }) => cover?.author && cover.licence).length,
      ...{ withDescription: 0, withGallery: 0, withOpeningHours: 0, withParking: 0, events: 0 },
    });
    expect(coverage.withPhoto / coverage.monuments).toBeGreaterThanOrEqual(0.85);
    const places = new Map(
      (await server.db.select().from(surroundings)).map((row) => [row.monumentId, row.pois]),
    );
    const withStation = starter.monuments.filter(({ id }) => places.get(id).some(isRailway));
    const withBoth = withStation.filter(
      (monument) => distanceM(monument, places.get(monument.id)[0]) <= 2500,
    );
    expect(coverage.withStation).toBe(withStation.length);
    expect(withBoth.length / coverage.monuments).toBeGreaterThanOrEqual(0.95);
  });

  test.each(['unknown', '', '%00', "'%20or%201=1"])('the version "%s" gets everything', async (since) => {
    const { body } = await server.guest.get(`/monuments?since=${since}`);
    expect(body.monuments).toHaveLength(starter.monuments.length);
  });

  test('an ETag stands for one reply', async () => {
    const etag = (await server.guest.get('/monuments')).headers.get('etag');
    expect((await server.guest.get('/monuments', { 'if-none-match': etag })).status).toBe(304);
    const changes = await server.guest.get(`/monuments?since=${starter.version}`, { 'if-none-match': etag });
    expect(changes.status).toBe(200);
  });

  test.each([
    ['gzip, deflate, br', 'br', brotliDecompressSync, 120_000],
    ['gzip, br;q=0', 'gzip', gunzipSync, 120_000],
    ['deflate', undefined, (bytes) => bytes, Infinity],
  ])('a client that accepts %s gets %s', async (accepted, encoding, unpack, limit) => {
    const request = get(`${server.url}/monuments`, { headers: { 'accept-encoding': accepted } });
    const [response] = await once(request, 'response');
    const bytes = await buffer(response);
    expect(response.headers['content-encoding']).toBe(encoding);
    expect(bytes.length).toBeLessThan(limit);
    expect(JSON.parse(unpack(bytes)).version).toBe(starter.version);
  });
});
