import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { PHOTO_LIMITS } from '@castles/core/api/media';
import { eq, sql } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { albums, visitPhotos } from '../src/db/schema/media';
import { picture } from './support/photos';
import { startTestServer } from './support/testServer';

const DAY_MS = 86_400_000;
let server;
let jpeg;
beforeAll(async () => {
  server = await startTestServer();
  jpeg = await picture().jpeg().toBuffer();
});
afterAll(() => server.close());

/** A subscriber with one synced visit. */
async function visitor() {
  const client = await server.signIn({ state: 'premium' });
  const stamp = server.now().toISOString();
  const visit = {
    ...{ id: randomUUID(), monumentId: 'Q266698', visitedAt: '2005-06-10T12:00:00Z', method: 'manual' },
    ...{ createdAt: stamp, updatedAt: stamp, deleted: false },
  };
  const send = (change) => client.post('/sync', { cursor: null, visits: [{ ...visit, ...change }] });
  expect((await send({})).body.rejected).toEqual([]);
  return {
    ...client,
    visit,
    upload: (id = randomUUID(), body = jpeg, query = '') =>
      client.put(`/media/${id}?visitId=${visit.id}${query}`, body),
    deleteVisit: () => send({ deleted: true, updatedAt: new Date(Date.parse(stamp) + 1).toISOString() }),
    storedCount: () => server.db.$count(visitPhotos, eq(visitPhotos.userId, client.user.id)),
  };
}

const outcome = ({ status, body }) => [status, body.error?.code];

describe('a photo', () => {
  it('comes back upright, within the size limit and without metadata', async () => {
    const owner = await visitor();
    const id = randomUUID();
    const original = await picture(4000, 3000)
      .withExif({
        IFD0: { Artist: 'Secret Name' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '49/1 56/1 0/1' },
      })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect(original.includes('Secret Name')).toBe(true);
    const withTrailer = Buffer.concat([original, Buffer.from('Secret trailer')]);
    expect((await owner.upload(id, withTrailer)).body).toEqual({ remoteKey: `media/${id}` });

    const { headers, body } = await owner.get(`/media/${id}`);
    expect([headers.get('content-type'), headers.get('cache-control')]).toEqual(['image/jpeg', 'no-store']);
    const { width, height, exif, xmp, iptc } = await sharp(body).metadata();
    expect({ width, height, exif, xmp, iptc }).toEqual({ width: 1200, height: 1600 });
    expect(body.includes('Secret')).toBe(false);
  });

  it('belongs to its owner alone', async () => {
    const [owner, other] = [await visitor(), await visitor()];
    const id = randomUUID();
    await owner.upload(id);
    const stored = (await owner.get(`/media/${id}`)).body;

    expect((await server.guest.get(`/media/${id}`)).status).toBe(401);
    expect((await other.get(`/media/${id}`)).status).toBe(404);
    expect((await other.get('/media')).body.album.photos).toEqual([]);
    expect((await other.put(`/media/${randomUUID()}?visitId=${owner.visit.id}`, jpeg)).status).toBe(404);
    await other.upload(id, await picture(8, 8).jpeg().toBuffer());
    await other.delete(`/media/${id}`);
    expect((await owner.get(`/media/${id}`)).body).toEqual(stored);
  });

  it('can be sent twice, in either letter case, and is stored once', async () => {
    const owner = await visitor();
    const id = randomUUID();
    const first = await owner.upload(id);
    const { revision } = (await owner.get('/media')).body;
    const again = await owner.put(`/media/${id.toUpperCase()}?visitId=${owner.visit.id.toUpperCase()}`, jpeg);
    expect(again.body).toEqual(first.body);
    expect((await owner.get(`/media?revision=${revision}`)).body).toEqual({ revision, album: null });
  });
});

describe('an upload is refused', () => {
  it.each([
    ['text', async () => Buffer.from('not a picture'), 400, 'not_a_jpeg'],
    ['nothing', async () => Buffer.alloc(0), 400, 'not_a_jpeg'],
    ['a PNG', () => picture().png().toBuffer(), 400, 'not_a_jpeg'],
    [
      'half a JPEG',
      async () => (await picture(900, 900).jpeg().toBuffer()).subarray(0, 2000),
      400,
      'not_a_jpeg',
    ],
    ['JSON', async () => ({ photo: true }), 400, 'not_a_jpeg'],
    ['too many pixels', () => picture(5001, 5000).jpeg().toBuffer(), 413, 'too_large'],
    [
      'progressive and large',
      () => picture(2001, 2000).jpeg({ progressive: true }).toBuffer(),
      413,
      'too_large',
    ],
  ])('if it is %s', async (_, body, status, code) => {
    const owner = await visitor();
    expect(outcome(await owner.upload(randomUUID(), await body()))).toEqual([status, code]);
    expect(await owner.storedCount()).toBe(0);
  });

  it('if it has too many bytes', async () => {
    const owner = await visitor();
    // Injected, because over a socket the refusal races with the rest of the body.
    const reply = await server.app.inject({
      method: 'PUT',
      url: `/media/${randomUUID()}?visitId=${owner.visit.id}`,
      headers: { authorization: `Bearer ${owner.token}`, 'content-type': 'image/jpeg' },
      body: Buffer.concat([jpeg, Buffer.alloc(PHOTO_LIMITS.bytes)]),
    });
    expect([reply.statusCode, reply.json().error.code]).toEqual([413, 'too_large']);
  });

  it('for a visit that does not exist, before it is decoded', async () => {
    const owner = await visitor();
    const undecodable = jpeg.subarray(0, 100);
    const reply = await owner.put(`/media/${randomUUID()}?visitId=${randomUUID()}`, undecodable);
    expect(outcome(reply)).toEqual([404, 'visit_not_found']);
  });

  it('while the account has too many under way, and no longer once those are cut off', async () => {
    const owner = await visitor();
    const headers = {
      authorization: `Bearer ${owner.token}`,
      'content-type': 'image/jpeg',
      'content-length': 9999,
    };
    const stalled = Array.from({ length: PHOTO_LIMITS.uploadsAtOnce + 1 }, () =>
      request(`${server.url}/media/${randomUUID()}?visitId=${owner.visit.id}`, { method: 'PUT', headers }),
    );
    for (const upload of stalled) upload.on('error', () => undefined).write(jpeg);
    const [answer] = await Promise.any(stalled.map((upload) => once(upload, 'response')));
    expect(answer.statusCode).toBe(429);
    expect((await (await visitor()).upload()).status).toBe(200);
    for (const upload of stalled) upload.destroy();
    await expect.poll(async () => (await owner.upload()).status, { timeout: 10_000 }).toBe(200);
  });

  it('if its time cannot be stored', async () => {
    const owner = await visitor();
    expect((await owner.upload(randomUUID(), jpeg, '&addedAt=0000-01-01T00:00:00Z')).status).toBe(400);
  });

  it('beyond five to a visit, even if they come at once', async () => {
    const owner = await visitor();
    const replies = await Promise.all(Array.from({ length: 8 }, () => owner.upload()));
    expect(replies.map(outcome).filter(([status]) => status !== 200)).toEqual(
      Array(3).fill([409, 'visit_full']),
    );
    expect(await owner.storedCount()).toBe(5);
  });

  it("beyond the account's limit", async () => {
    const owner = await visitor();
    await server.db.execute(sql`
      insert into visit_photos (user_id, id, visit_id, added_at, jpeg)
      select ${owner.user.id}::uuid, gen_random_uuid(), gen_random_uuid(), now(), ''::bytea
      from generate_series(1, ${PHOTO_LIMITS.perAccount}::int)`);
    expect(outcome(await owner.upload())).toEqual([409, 'account_full']);
  });

  it('from someone who never had Premium', async () => {
    const free = await server.signIn();
    const path = `/media/${randomUUID()}?visitId=${randomUUID()}&addedAt=${server.now().toISOString()}`;
    expect(outcome(await free.put(path, jpeg))).toEqual([403, 'premium_required']);
  });
});

describe('deleting', () => {
  it('a photo removes it, tells other phones, and outlasts a late repeat of its upload', async () => {
    const owner = await visitor();
    const id = randomUUID();
    await owner.upload(id);
    for (let repeat = 0; repeat < 2; repeat++) expect((await owner.delete(`/media/${id}`)).status).toBe(204);
    expect(outcome(await owner.upload(id))).toEqual([410, 'photo_deleted']);
    expect((await owner.get('/media')).body.album).toEqual({ photos: [], removedIds: [id] });
    expect(await owner.storedCount()).toBe(0);
  });

  it('a visit removes its photos, also those that arrive at the same moment', async () => {
    const owner = await visitor();
    await owner.upload();
    await Promise.all([owner.upload(), owner.upload(), owner.deleteVisit(), owner.upload()]);
    expect(await owner.storedCount()).toBe(0);
    expect(outcome(await owner.upload())).toEqual([404, 'visit_not_found']);
  });

  it('the account removes all', async () => {
    const owner = await visitor();
    await owner.upload();
    expect((await owner.delete('/me')).status).toBe(204);
    expect(await owner.storedCount()).toBe(0);
    expect(await server.db.$count(albums, eq(albums.userId, owner.user.id))).toBe(0);
  });
});

it('after a lapse, photos can be seen and deleted, and only those added before it can be sent', async () => {
  const owner = await visitor();
  const id = randomUUID();
  await owner.upload(id);
  const whileEntitled = server.now().toISOString();
  await owner.put('/local/entitlement', { state: 'lapsed' });
  server.advanceClock(2 * DAY_MS);

  expect((await owner.upload()).status).toBe(403);
  expect((await owner.upload(randomUUID(), jpeg, `&addedAt=${server.now().toISOString()}`)).status).toBe(403);
  expect((await owner.upload(randomUUID(), jpeg, `&addedAt=${whileEntitled}`)).status).toBe(200);
  expect((await owner.get(`/media/${id}`)).status).toBe(200);
  expect((await owner.delete(`/media/${id}`)).status).toBe(204);
});
