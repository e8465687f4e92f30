import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { placeSources, surroundings } from '../../src/db/schema/surroundings';
import { detailFinder } from '../../src/features/monument/queries';
import { curate, folderWith, startMockService } from '../curator/support/curate';
import { startTestServer } from '../support/testServer';
import { busStop, carPark, CASTLE, offset, overpassReply, withMetres } from './support';

let server;
let premium;

beforeAll(async () => {
  server = await startTestServer();
  premium = await server.signIn({ state: 'premium' });
});
afterAll(() => server.close());
beforeEach(() => Promise.all([server.db.delete(surroundings), server.db.delete(placeSources)]));

const detail = async (id = CASTLE.id) => (await premium.get(`/monuments/${id}`)).body;
const served = async () => withMetres((await detail()).pois);
const servedNames = async () => (await served()).map((poi) => poi.name);

function importFiles(files, ...options) {
  const folder = folderWith(files);
  onTestFinished(folder.remove);
  return curate(server.db, ['surroundings', '--from', folder.path, ...options]);
}

const stopRow = (id, name, northM, type = '', parent = '') =>
  `${id},"${name}",${offset(northM).lat},${offset(northM).lon},${type},${parent}`;

const feed = (rows, author = 'Buses') => ({
  'stops.txt': ['stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station', ...rows].join('\n'),
  'sources.csv': `file,author,licence\nstops.txt,${author},CC BY 4.0`,
});

describe('from files', () => {
  test('a stop from two sources is one, credits both, and outlives either', async () => {
    await importFiles({ 'osm.json': overpassReply([busStop(300, 0, { name: 'Lhota, náves' })]) });
    await importFiles(feed([stopRow('1', 'Lhota,,náves', 320), stopRow('2', 'Mlýn', 900)]));
    const [merged] = await served();
    expect(merged).toMatchObject({ name: 'Lhota, náves', modes: ['bus'], metres: 300 });
    expect(merged.credits.map((credit) => credit.licence)).toEqual(['ODbL', 'CC BY 4.0']);

    await importFiles({ 'osm.json': overpassReply([carPark(100, 0, { name: 'Parkoviště' })]) });
    expect(await served()).toMatchObject([
      { name: 'Parkoviště' },
      { name: 'Lhota, náves', metres: 320, credits: [{ author: 'Buses' }] },
      { name: 'Mlýn' },
    ]);
  });

  test('another operator’s stops.txt replaces nothing', async () => {
    await importFiles(feed([stopRow('1', 'Náves', 300)]));
    await importFiles(feed([stopRow('1', 'Mlýn', 900)], 'Coaches'));
    expect(await servedNames()).toEqual(['Náves', 'Mlýn']);
    expect((await curate(server.db, ['surroundings', 'sources'])).output).toContain(
      '"Coaches: stops.txt": 1 places',
    );
    await curate(server.db, ['surroundings', 'forget', 'Coaches: stops.txt']);
    expect(await servedNames()).toEqual(['Náves']);
  });

  test('a station stands for its platforms, and an entrance is no stop', async () => {
    const rows = [
      stopRow('P1', 'Platform 1', 480, 0, 'S'),
      stopRow('S', 'Nádraží', 500, 1),
      stopRow('E', 'Vchod', 100, 2, 'S'),
      'N,,,,3,S',
      'Z,Nikde,0,0,,',
    ];
    const { lists } = await importFiles(feed(rows));
    expect(await served()).toMatchObject([{ name: 'Nádraží', metres: 500 }]);
    expect(lists['Dropped: a stop without a position']).toEqual(['stops.txt, row 6: Nikde']);
  });

  test('only Prague’s feed tells the mode by its ids', async () => {
    const rows = [stopRow('U1Z301', 'Lhota', 500), stopRow('T1', 'Výhybka', 1000)];
    await importFiles(feed(rows));
    expect((await served()).map((poi) => poi.modes)).toEqual([undefined, undefined]);
    await server.db.delete(placeSources);
    await importFiles(feed(rows, 'ROPID'));
    expect((await served()).map((poi) => poi.modes)).toEqual([['train']]);
  });

  test('a feed saved by a Czech spreadsheet gives the same stops', async () => {
    const text =
      '\ufeffZastávky 2026;;;\r\n\r\nStop ID;Stop Name;Stop Lat;Stop Lon\r\n1;Lhota, náves;49,94225;14,18793\r\n;;;';
    await importFiles({ 'zastavky.csv': text }, '--licence', 'CC0', '--author', 'Buses');
    expect(await served()).toMatchObject([{ name: 'Lhota, náves', metres: 300 }]);
  });

  test('a feed without a licence is dropped', async () => {
    const { lists } = await importFiles({ 'stops.txt': feed([stopRow('1', 'Náves', 300)])['stops.txt'] });
    expect(lists['Dropped: no licence']).toEqual([expect.stringContaining('sources.csv')]);
    expect(await served()).toEqual([]);
  });

  test('a car park that a later reply calls private stays out, whichever is imported last', async () => {
    const open = carPark(100, 0, { name: 'Closed since' });
    const later = [{ ...open, tags: { ...open.tags, access: 'private' } }, carPark(500, 0, { name: 'Open' })];
    await importFiles({ 'new.json': overpassReply(later, '2026-06-01T00:00:00Z') });
    await importFiles({ 'old.json': overpassReply([open], '2024-01-01T00:00:00Z') });
    expect(await servedNames()).toEqual(['Open']);
  });

  test('a car park that is barred in winter is offered in July, and in January one that is open', async () => {
    const seasonal = [100, 300, 500, 700].map((northM) =>
      carPark(northM, 0, { name: 'Summer', 'access:conditional': 'no @ (Nov-Mar)' }),
    );
    await importFiles({ 'osm.json': overpassReply([...seasonal, carPark(900, 0, { name: 'All year' })]) });
    async function offeredOn(day) {
      const { pois } = await detailFinder({ db: server.db, now: () => new Date(day) }, 'en')(CASTLE.id);
      return pois.map((poi) => poi.name);
    }
    expect(await offeredOn('2027-07-15')).toEqual(['Summer', 'Summer', 'Summer', 'All year']);
    expect(await offeredOn('2027-01-15')).toEqual(['All year']);

    // The app marks it as closed; leaving it out would make the app say that there is no car park.
    await importFiles({ 'osm.json': overpassReply(seasonal.slice(0, 1)) });
    expect(await offeredOn('2027-01-15')).toEqual(['Summer']);
  });

  test('it shows progress and coverage; a repeat and a dry run change nothing', async () => {
    const files = { 'osm.json': overpassReply([carPark(100, 0)]) };
    await importFiles(files, '--dry-run');
    expect(await served()).toEqual([]);
    const { progress, output } = await importFiles(files);
    expect(progress.join('\n')).toMatch(/Reading osm.json\n.*Matching \d+ monuments against 1 places/);
    expect(output).toMatch(
      /Car parks: [1-9]\d* monuments have some, 0 have none within 3 km, \d+ are not surveyed/,
    );
    expect((await detail()).surveyed).toEqual(['parking']);
    expect((await importFiles(files)).output).toContain('Nothing changed.');
  });

  const many = Array.from({ length: 20 }, (_, at) => stopRow(at, `Stop number ${at}`, 500 * (at + 1)));

  test.each([
    ['a cut-off feed', feed(many.slice(-5)), /only 5 of the 20 stop records/],
    ['another area’s feed', feed(many.map((row) => row.replace('Stop', 'Halt'))), /only 0 of the 20/],
    ['a bad cell', feed([...many, '99,X,north,14,,']), /row 22: stop_lat "north" is not a number/],
    ['a feed without positions', { ...feed([]), 'stops.txt': 'stop_id,stop_name\n1,X' }, /stop_lat/],
    ['cut-off JSON', { 'z.json': '{"elements": [{"type"' }, /z.json is not valid JSON/],
    [
      'a reply that timed out',
      { 'z.json': { elements: [], remark: 'runtime error: timed out' } },
      /incomplete/,
    ],
  ])('%s fails the whole run, and the old data stays', async (_, files, message) => {
    await importFiles(feed(many));
    const before = await served();
    const { failures } = await importFiles({ 'a.json': overpassReply([carPark(100, 0)]), ...files });
    expect(failures).toEqual([expect.stringMatching(message)]);
    await curate(server.db, ['surroundings', 'match']);
    expect(await served()).toEqual(before);
  });

  test('a real loss can be accepted', async () => {
    await importFiles(feed(many));
    expect((await importFiles(feed(many.slice(0, 1)), '--accept-losses')).failures).toEqual([]);
    expect(await servedNames()).toEqual(['Stop number 0']);
  });
});

describe('from Overpass', () => {
  /** Every area has a private car park, so that none is empty. */
  const replyFor = (request, elements) => {
    const [south, west, north, east] = /\(([\d.,]+)\)/.exec(request.params.data)[1].split(',').map(Number);
    const inside = elements.filter(({ lat, lon }) => lat > south && lat < north && lon > west && lon < east);
    return {
      body: overpassReply([...inside, { ...carPark(0, 0, { access: 'private' }), lat: south, lon: west }]),
    };
  };

  async function importLive(answer) {
    const overpass = await startMockService(answer);
    onTestFinished(overpass.close);
    return { ...(await curate(server.db, ['surroundings'], { OVERPASS_URL: overpass.url })), overpass };
  }

  const parking = carPark(400, 0, { name: 'Pod hradem' });

  test('it identifies itself, asks one area at a time, retries, and surveys every monument', async () => {
    const refusals = [429, 504];
    let running = 0;
    let mostAtOnce = 0;
    const { failures, output, overpass } = await importLive(async (request) => {
      mostAtOnce = Math.max(mostAtOnce, ++running);
      await new Promise((resolve) => setTimeout(resolve, 2));
      running--;
      return refusals.length > 0 ? { status: refusals.shift() } : replyFor(request, [parking]);
    });
    expect(failures).toEqual([]);
    expect(mostAtOnce).toBe(1);
    expect(overpass.requests[0].headers['user-agent']).toContain('tests@example.org');
    expect(overpass.requests.length).toBeLessThan(50);
    expect(output.match(/, 0 are not surveyed/g)).toHaveLength(3);
    expect(await servedNames()).toEqual(['Pod hradem']);
    expect(await detail('Q370990')).toMatchObject({ pois: [], surveyed: ['parking', 'stop', 'viewpoint'] });
  });

  test('it supersedes an older saved reply, and leaves a feed alone', async () => {
    await importFiles({
      'old.json': overpassReply([carPark(100, 0, { name: 'Built over' })], '2020-01-01T00:00:00Z'),
      ...feed([stopRow('1', 'Náves', 300)]),
    });
    await importLive((request) => replyFor(request, [parking]));
    expect(await servedNames()).toEqual(['Pod hradem', 'Náves']);
  });

  test.each([
    [
      'a runtime error inside a 200',
      { body: { elements: [], remark: 'runtime error: out of memory' } },
      /runtime error/,
    ],
    ['an empty area', { body: { elements: [] } }, /nothing at all/],
    ['a lasting 504', { status: 504 }, /504/],
  ])('%s part-way through leaves the old data', async (_, failure, message) => {
    await importLive((request) => replyFor(request, [parking]));
    let asked = 0;
    const { failures } = await importLive((request) =>
      ++asked > 10 ? failure : replyFor(request, [carPark(200, 0, { name: 'New' })]),
    );
    expect(failures).toEqual([expect.stringMatching(message)]);
    expect(await servedNames()).toEqual(['Pod hradem']);
  });
});
