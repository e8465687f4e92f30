import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { deleteVisit, putVisits } from '@/data/visits/visitStore';
import { exchangeAlbum } from '@/data/photos/exchangeAlbum';
import { addPhotos, markPhotoDeleted, queueFailedPhotos, readPhotos } from '@/data/photos/photoStore';
import { createCall } from '@/services/api/transport';
import { migrateDatabase } from '@/services/database/migrate';
import { sqlDatabase } from '@/services/database/sqlDatabase';
import { sqliteDriver } from '../mobile/test/support/sqliteDriver';
import { albums, visitPhotos } from '../server/src/db/schema/media';
import { picture } from '../server/test/support/photos';
import { startTestServer } from '../server/test/support/testServer';

let server;
let jpeg;
beforeAll(async () => {
  server = await startTestServer();
  jpeg = await picture().jpeg().toBuffer();
});
afterAll(() => server.close());

/** A subscriber with one visit, on the server and on two phones. */
async function account() {
  const client = await server.signIn({ state: 'premium' });
  const owner = client.user.id;
  const stamp = new Date().toISOString();
  const visit = {
    ...{ id: randomUUID(), monumentId: 'Q266698', visitedAt: stamp, method: 'manual' },
    ...{ createdAt: stamp, updatedAt: stamp, deleted: false },
  };
  await client.post('/sync', { cursor: null, visits: [visit] });

  async function phone() {
    const db = sqlDatabase(async () => sqliteDriver());
    await migrateDatabase(db);
    await putVisits(db, owner, [visit], 'synced');
    return {
      db,
      async add(count = 1) {
        const ids = Array.from({ length: count }, () => randomUUID());
        await addPhotos(db, owner, visit.id, ids, new Date());
        return ids;
      },
      /** `send` stands between the phone and the network. */
      pass(send = fetch) {
        const plain = createCall(server.url, send);
        const call = (endpoint, request) => plain(endpoint, { ...request, token: client.token });
        return exchangeAlbum(
          { db, owner, call, signal: new AbortController().signal },
          { read: async () => jpeg },
        );
      },
      states: async () =>
        (await readPhotos(db, owner, 'true')).map((photo) => photo.uploadError ?? photo.uploadState),
      rowCount: async () => (await db.all('SELECT id FROM visit_photos')).length,
    };
  }

  return {
    owner,
    visit,
    a: await phone(),
    b: await phone(),
    onServer: async () => (await client.get('/media')).body.album.photos.map(({ id }) => id).sort(),
    /** Gives the way to restore the photos as they are now. */
    async backUp() {
      const mine = (table) => eq(table.userId, owner);
      const copies = [];
      for (const table of [albums, visitPhotos])
        copies.push([table, await server.db.select().from(table).where(mine(table))]);
      return async () => {
        for (const [table, rows] of copies) {
          await server.db.delete(table).where(mine(table));
          if (rows.length > 0) await server.db.insert(table).values(rows);
        }
      };
    },
  };
}

it('uploads a photo only after its visit has synced', async () => {
  const { a, onServer } = await account();
  await a.db.run(`UPDATE visits SET sync_state = 'pending'`);
  const ids = await a.add();
  await a.pass();
  expect(await onServer()).toEqual([]);
  await a.db.run(`UPDATE visits SET sync_state = 'synced'`);
  await a.pass();
  expect(await onServer()).toEqual(ids);
});

it('sends again what a restored backup lacks, and keeps a deleted photo deleted', async () => {
  const { owner, a, b, onServer, backUp } = await account();
  const [deleted] = await a.add();
  await a.pass();
  await b.pass();
  await markPhotoDeleted(b.db, owner, deleted);
  await b.pass();
  await a.pass();
  const restore = await backUp();
  const later = await a.add();
  await a.pass();
  await b.pass();

  await restore();
  for (const phone of [b, a, b]) await phone.pass();
  expect(await onServer()).toEqual(later);
  expect([await a.states(), await b.states(), await b.rowCount()]).toEqual([['done'], ['done'], 1]);
});

it('sends again a photo whose upload was cut off by a crash', async () => {
  const { a } = await account();
  await a.add();
  await new Promise((crash) => {
    void a.pass((url, request) =>
      request.method === 'PUT' ? new Promise(() => crash()) : fetch(url, request),
    );
  });
  await a.pass();
  expect(await a.states()).toEqual(['done']);
});

it('does not keep a photo that is deleted while it is on its way', async () => {
  const { owner, a, onServer } = await account();
  const [id] = await a.add();
  await a.pass(async (url, request) => {
    if (request.method === 'PUT') await markPhotoDeleted(a.db, owner, id);
    return fetch(url, request);
  });
  await a.pass();
  expect([await onServer(), await a.rowCount()]).toEqual([[], 0]);
});

it('keeps on its phone, as failed, a photo for which another phone left no room', async () => {
  const { owner, visit, a, b } = await account();
  const [first] = await a.add(3);
  await b.add(3);
  for (const phone of [a, b]) await phone.pass();
  expect((await b.states()).sort()).toEqual([...Array(5).fill('done'), 'visit_full']);

  await markPhotoDeleted(b.db, owner, first);
  await b.pass();
  expect(await b.states()).toContain('visit_full');
  await queueFailedPhotos(b.db, owner, visit.id);
  await b.pass();
  expect(await b.states()).toEqual(Array(5).fill('done'));
});

it('drops the photos of a deleted visit, and brings them back if a later edit brings the visit back', async () => {
  const { owner, visit, a } = await account();
  const [id] = await a.add();
  await a.pass();
  await a.pass();
  await deleteVisit(a.db, owner, visit.id, new Date());
  expect(await a.db.all('SELECT name FROM unwanted_files')).toEqual([{ name: `${id}.jpg` }]);
  await a.pass();
  expect(await a.rowCount()).toBe(0);

  await putVisits(a.db, owner, [visit], 'synced');
  await a.pass();
  expect(await a.states()).toEqual(['done']);
});
