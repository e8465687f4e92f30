import { setTimeout as sleep } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { photos } from '../src/db/schema/catalogue';
import { photosFromSettings, photosSettings } from '../src/features/photos/settings';
import { samplePhotos } from '../src/local/photos';
import { startMockService } from './curator/support/curate';
import { startTestServer } from './support/testServer';

let server, wikimedia, elsewhere, answer, parts;
let made = 0;

const picture = (width) =>
  sharp({ create: { width, height: width / 2, channels: 3, background: 'teal' } })
    .withExif({ IFD0: { Artist: 'Hidden' } })
    .jpeg()
    .toBuffer();
const thumbnailer = async ({ url }) => ({
  body: await picture(Number(/(\d+)px-/.exec(url.pathname)?.[1] ?? 400)),
});
const remote = (env = {}) =>
  photosFromSettings(photosSettings.parse({ PHOTO_ORIGINS: wikimedia.url, ...env }));

async function addPhoto(originUrl = `${wikimedia.url}/thumb/a.jpg/1280px-a.jpg`, licence = 'CC BY 4.0') {
  const id = `photo-${made++}`;
  const credit = { author: 'A', source: 'Wikimedia Commons', licence };
  await server.db.insert(photos).values({ id, monumentId: 'Q266698', order: made, originUrl, ...credit });
  return id;
}
const get = (id, width = 330) => server.guest.get(`/photos/${id}?width=${width}`);
const widthOf = async ({ body }) => (await sharp(body).metadata()).width;

beforeAll(async () => {
  wikimedia = await startMockService((request) => answer(request));
  elsewhere = await startMockService(thumbnailer);
  server = await startTestServer({ photos: { source: (...wanted) => parts.source(...wanted) } });
});
beforeEach(() => {
  answer = thumbnailer;
  parts = remote({ CURATOR_CONTACT: 'tests@example.org' });
  wikimedia.requests.length = 0;
});
afterAll(() => Promise.all([server, wikimedia, elsewhere].map((each) => each.close())));

test('a photo is fetched once at the width asked for, then comes from the database', async () => {
  const id = await addPhoto();
  const [reply] = await Promise.all([get(id), get(id), get(id)]);
  expect(reply.headers.get('content-type')).toBe('image/jpeg');
  expect(reply.headers.get('cache-control')).toMatch(/^public/);
  expect(await sharp(reply.body).metadata()).toMatchObject({ width: 330 });
  expect(reply.body.includes('Hidden')).toBe(false);
  parts = remote({ PHOTO_ORIGINS: 'none' });
  expect((await get(id)).body).toEqual(reply.body);
  expect(wikimedia.requests.map(({ url }) => url.pathname)).toEqual(['/thumb/a.jpg/330px-a.jpg']);
  expect(wikimedia.requests[0].headers['user-agent']).toContain('tests@example.org');
});

test('a small original is scaled down, never up', async () => {
  const id = await addPhoto(`${wikimedia.url}/original.jpg`);
  expect([await widthOf(await get(id, 120)), await widthOf(await get(id, 1280))]).toEqual([120, 400]);
});

test('other widths, unknown photos and unlicensed ones are refused without a fetch', async () => {
  expect((await get(await addPhoto(), 500)).status).toBe(400);
  expect((await get('nothing')).status).toBe(404);
  expect((await get(await addPhoto(undefined, ' '))).status).toBe(404);
  expect(wikimedia.requests).toEqual([]);
});

test('a stored photo that loses its licence is served no more', async () => {
  const id = await addPhoto();
  expect((await get(id)).status).toBe(200);
  await server.db.update(photos).set({ licence: '' }).where(eq(photos.id, id));
  expect((await get(id)).status).toBe(404);
});

test('redirects are followed only among the allowed origins, and not for ever', async () => {
  answer = (request) => {
    const { pathname, searchParams } = request.url;
    const location = {
      '/file': `/thumb/${searchParams.get('width')}px-a.jpg`,
      '/away': `${elsewhere.url}/a.jpg`,
      '/loop': '/loop',
    }[pathname];
    return location ? { status: 302, headers: { location } } : thumbnailer(request);
  };
  expect(await widthOf(await get(await addPhoto(`${wikimedia.url}/file?width=1280`)))).toBe(330);
  for (const origin of [
    `${wikimedia.url}/away`,
    `${wikimedia.url}/loop`,
    `${elsewhere.url}/a.jpg`,
    'no address',
  ]) {
    expect((await get(await addPhoto(origin))).status, origin).toBe(404);
  }
  expect(elsewhere.requests).toEqual([]);
});

test.each([
  ['is gone', { status: 404 }],
  ['is no picture', { body: '<html>Sorry</html>' }],
  ['is empty', {}],
  ['is too large', { body: Buffer.alloc(11 * 1024 * 1024) }],
])('a file that %s is missing for an hour', async (_, reply) => {
  answer = () => reply;
  const id = await addPhoto();
  expect([(await get(id)).status, (await get(id)).status]).toEqual([404, 404]);
  expect(wikimedia.requests).toHaveLength(1);
  answer = thumbnailer;
  server.advanceClock(3_600_001);
  expect((await get(id)).status).toBe(200);
});

test.each([
  ['limits our rate', () => ({ status: 429, headers: { 'retry-after': '120' } })],
  ['never answers', () => new Promise(() => undefined)],
])('while the host %s, a screen of photos fails without a call for each', async (_, failing) => {
  answer = failing;
  parts = remote({ PHOTO_TIMEOUT_MS: '200' });
  const ids = await Promise.all(Array.from({ length: 12 }, () => addPhoto()));
  const replies = await Promise.all(ids.map((id) => get(id)));
  expect(new Set(replies.map(({ body }) => body.error.code))).toEqual(new Set(['photo_unavailable']));
  expect(wikimedia.requests.length).toBeLessThanOrEqual(2);
});

test('no more than two fetches run at once', async () => {
  let running = 0;
  let most = 0;
  answer = async (request) => {
    most = Math.max(most, ++running);
    await sleep(20);
    running--;
    return thumbnailer(request);
  };
  const ids = await Promise.all(Array.from({ length: 8 }, () => addPhoto()));
  expect((await Promise.all(ids.map((id) => get(id)))).map(({ status }) => status)).toEqual(
    ids.map(() => 200),
  );
  expect(most).toBeLessThanOrEqual(2);
});

test('the stand-in draws its samples and has no real photo', async () => {
  parts = samplePhotos();
  expect(await widthOf(await get(await addPhoto('sample:gate'), 960))).toBe(960);
  expect((await get(await addPhoto())).status).toBe(404);
  expect(wikimedia.requests).toEqual([]);
});
