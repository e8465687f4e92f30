import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { readOsmFile } from '../../src/curator/clients/osmFiles';
import { openSourceFile } from '../../src/curator/frame/sourceFile';
import { matchSurroundings } from '../../src/curator/surroundings/match';
import { readSavedReply } from '../../src/curator/surroundings/osmSources';
import { surroundings } from '../../src/db/schema/surroundings';
import { curate, folderWith } from '../curator/support/curate';
import { startTestServer } from '../support/testServer';
import { withMetres } from './support';

const OUTSIDE = '../shared/data/outside';

describe('Liechtenstein, whose castles are not in the catalogue', () => {
  const file = openSourceFile(join(OUTSIDE, 'liechtenstein/overpass.json'));
  const elements = readOsmFile(file);
  const castles = elements.filter(({ tags }) => tags.historic === 'castle');
  const matched = matchSurroundings(castles, [readSavedReply(file, { now: () => new Date() })]);
  const vaduzAt = castles.findIndex(({ tags }) => tags.name === 'Schloss Vaduz');
  const vaduz = withMetres(matched[vaduzAt].pois, castles[vaduzAt]);

  test('Schloss Vaduz is not offered the private car park 51 m away', () => {
    const near = withMetres(elements, castles[vaduzAt]).find(({ metres }) => metres === 51);
    expect(near.tags).toMatchObject({ amenity: 'parking', access: 'private' });
    const carParks = vaduz.filter(({ kind }) => kind === 'parking');
    expect(carParks).toHaveLength(4);
    expect(carParks[0]).toMatchObject({ name: 'Städtle', metres: 146, fee: 'sometimes' });
  });

  test('Schloss Vaduz lists "Vaduz Post" once, and keeps the nearest railway halt', () => {
    expect(elements.filter(({ tags }) => tags.name === 'Vaduz Post').length).toBeGreaterThan(3);
    expect(vaduz.filter(({ name }) => name === 'Vaduz Post')).toMatchObject([
      { metres: 212, modes: ['bus'] },
    ]);
    expect(vaduz.filter(({ modes }) => modes?.includes('train'))).toMatchObject([{ name: 'Schaan-Vaduz' }]);
  });

  test('every castle has a public car park, and none is offered a barred one', () => {
    const barred = elements.filter(({ tags }) => ['private', 'permit', 'no'].includes(tags.access));
    expect(matched).toHaveLength(6);
    for (const { pois } of matched) {
      expect(pois[0]).toMatchObject({ kind: 'parking', customersOnly: undefined });
      expect(pois.filter((poi) => barred.some(({ lat, lon }) => lat === poi.lat && lon === poi.lon))).toEqual(
        [],
      );
    }
  });
});

describe('the Czech replies and feeds', () => {
  const credits = folderWith({
    'sources.csv':
      'file,author,licence\ngtfs-stops-pid.txt,PID,CC BY 4.0\ngtfs-stops-idsjmk.txt,KORDIS JMK,CC BY 4.0',
  });
  const command = [
    'surroundings',
    '--from',
    join(OUTSIDE, 'czechia'),
    '--sources',
    join(credits.path, 'sources.csv'),
  ];
  let server;
  let premium;

  beforeAll(async () => {
    server = await startTestServer();
    premium = await server.signIn({ state: 'premium' });
    expect((await curate(server.db, command)).failures).toEqual([]);
  });
  afterAll(() => server.close().then(credits.remove));

  async function stopsOf(id) {
    const { monument, pois } = (await premium.get(`/monuments/${id}`)).body;
    return withMetres(pois, monument);
  }

  test('Lednice lists "Lednice, náměstí" once, at about 185 m', async () => {
    const stops = (await stopsOf('Q370990')).filter(({ name }) => name === 'Lednice, náměstí');
    expect(stops).toMatchObject([{ credits: [{ author: 'KORDIS JMK', licence: 'CC BY 4.0' }] }]);
    expect(Math.abs(stops[0].metres - 185)).toBeLessThan(10);
  });

  test('Karlštejn has the stop "Karlštejn" at about 1.2 km', async () => {
    const stops = (await stopsOf('Q266698')).filter(({ name }) => name === 'Karlštejn');
    expect(stops).toMatchObject([{ modes: ['train'] }]);
    expect(Math.abs(stops[0].metres - 1200)).toBeLessThan(60);
  });

  test('files without car parks leave parking unsurveyed everywhere', async () => {
    const rows = await server.db.select().from(surroundings);
    expect(rows.length).toBeGreaterThan(700);
    expect(new Set(rows.flatMap((row) => row.surveyed))).toEqual(new Set(['stop']));
  });

  test('a second run changes nothing', async () => {
    expect((await curate(server.db, command)).output).not.toContain('Changed');
  });
});
