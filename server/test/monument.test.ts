import { monumentDetailSchema } from '@castles/core/api/monument';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { monuments, photos, textBlocks } from '../src/db/schema/catalogue';
import { startTestServer } from './support/testServer';

const KARLSTEJN = '/monuments/Q266698';
const CREDIT = { author: 'A', source: 'S', licence: 'CC BY 4.0' };

let server;
let premium;

beforeAll(async () => {
  server = await startTestServer({ samples: true });
  premium = await server.signIn({ state: 'premium' });
});
afterAll(() => server.close());

async function addMonument(id, fields = {}) {
  const [{ ...row }] = await server.db.select().from(monuments).where(eq(monuments.id, 'Q370990'));
  await server.db.insert(monuments).values({ ...row, id, name: id, ...fields });
}

describe('a subscriber', () => {
  test.each(['trial', 'premium'])('gets everything (%s), and nothing beyond the contract', async (state) => {
    const { status, body, headers } = await (await server.signIn({ state })).get(KARLSTEJN);
    expect(status).toBe(200);
    expect(headers.get('cache-control')).toBe('no-store');
    expect(monumentDetailSchema.parse(body)).toEqual(body);
    expect(body.isComplete).toBe(true);
    expect(body.photos.map((photo) => photo.id)).toEqual([1, 2, 3, 4, 5, 6].map((n) => `sample-photo-${n}`));
    expect(body.monument).toMatchObject({ name: 'Karlštejn', admission: '200 CZK (Sample)', retired: false });
    expect(body.monument.cover.id).toBe('sample-photo-1');
    expect(body.credits.openingHours.licence).toBe('CC0');
    expect(body.description.body).toMatch(/^Sample description/);
    expect(body.pois).toHaveLength(6);
  });

  test('gets the starter’s facts, stop and station with their credit, and no claim of a survey', async () => {
    const { body } = await premium.get('/monuments/Q940492');
    expect(monumentDetailSchema.parse(body)).toEqual(body);
    expect(body).toMatchObject({
      monument: { name: 'Bouzov', access: 'ticketed', website: expect.stringContaining('bouzov') },
      credits: { website: { author: 'Wikidata', licence: 'CC0' } },
      background: {
        visitors: { year: 2025 },
        articles: { cs: expect.stringContaining('wikipedia.org/wiki/Bouzov') },
      },
      backgroundCredits: [{ author: 'Wikidata' }, { author: 'NPÚ, NIPOS' }],
      surveyed: [],
    });
    expect(body.pois[0]).toMatchObject({ kind: 'stop', name: expect.stringContaining('Bouzov') });
    expect(body.pois.at(-1)).toMatchObject({
      modes: ['train'],
      credits: [{ author: 'Správa železnic', licence: '' }],
    });
  });

  test('gets the description in the asked language, or else in the other', async () => {
    expect((await premium.get(`${KARLSTEJN}?language=cs`)).body.description.language).toBe('cs');
    await addMonument('czech-only');
    await server.db.insert(textBlocks).values([
      { id: 'cs-text', monumentId: 'czech-only', language: 'cs', body: 'Hrad.', ...CREDIT },
      { id: 'en-text', monumentId: 'czech-only', language: 'en', body: 'Castle.', ...CREDIT, licence: ' ' },
    ]);
    const { description } = (await premium.get('/monuments/czech-only?language=en')).body;
    expect(description).toMatchObject({ language: 'cs', body: 'Hrad.', ...CREDIT });
  });
});

test.each(['guest', 'free', 'lapsed'])(
  'a %s caller gets 3 photos, counts, and nothing Premium',
  async (who) => {
    const caller = who === 'guest' ? server.guest : await server.signIn(who === 'free' ? {} : { state: who });
    const { body } = await caller.get(KARLSTEJN);
    expect(monumentDetailSchema.parse(body)).toEqual(body);
    expect(body).toMatchObject({
      monument: { openingHours: null, admission: null, website: null, access: null },
      description: null,
      pois: [],
      isComplete: false,
      available: {
        photos: 6,
        description: true,
        facts: ['openingHours', 'admission', 'website'],
        background: true,
        pois: { parking: 2, stop: 3, viewpoint: 1 },
      },
    });
    expect(body.photos.map((photo) => photo.id)).toEqual([1, 2, 3].map((n) => `sample-photo-${n}`));
    expect(JSON.stringify(body)).not.toMatch(
      /unlicensed|CZK|09:00|car park|Sample description|visitors|wikipedia/,
    );
  },
);

test('requests that arrive together each get their own answer', async () => {
  const asked = [
    [premium, KARLSTEJN],
    [server.guest, KARLSTEJN],
    [premium, `${KARLSTEJN}?language=cs`],
    [server.guest, '/monuments/Q370990'],
    [server.guest, '/monuments/Q0'],
  ];
  const bodyOf = async ([caller, path]) => (await caller.get(path)).body;
  const alone = [];
  for (const each of asked) alone.push(await bodyOf(each));
  const together = await Promise.all(Array(8).fill(asked).flat().map(bodyOf));
  expect(together).toEqual(Array(8).fill(alone).flat());
});

test('what has no licence is neither served nor counted', async () => {
  await addMonument('unlicensed', {
    openingHours: '24/7',
    admission: 'no',
    admissionCredit: { ...CREDIT, licence: '' },
    websiteCredit: null,
  });
  const item = { id: 'bare', monumentId: 'unlicensed', ...CREDIT, licence: ' \t' };
  await server.db.insert(photos).values({ ...item, originUrl: 'sample:bare', order: 0 });
  await server.db.insert(textBlocks).values({ ...item, language: 'en', body: 'Text.' });
  expect((await premium.get('/monuments/unlicensed')).body).toMatchObject({
    monument: { cover: null, openingHours: null, admission: null },
    photos: [],
    description: null,
    surveyed: [],
    available: { photos: 0, description: false, facts: [], pois: { parking: 0, stop: 0, viewpoint: 0 } },
  });
});

test('a retired monument opens, and a merged one opens as the one that remains', async () => {
  await addMonument('gone', { retired: true });
  await addMonument('twin', { retired: true, mergedInto: 'Q266698' });
  expect((await premium.get('/monuments/gone')).body.monument).toMatchObject({ id: 'gone', retired: true });
  expect((await premium.get('/monuments/twin')).body).toEqual((await premium.get(KARLSTEJN)).body);
});

test.each([
  ['/monuments/Q0', 404, 'not_found'],
  ['/monuments/a%20b', 400, 'bad_request'],
  [`${KARLSTEJN}?language=de`, 400, 'bad_request'],
])('%s is refused with %i', async (path, status, code) => {
  expect(await server.guest.get(path)).toMatchObject({ status, body: { error: { code } } });
});
