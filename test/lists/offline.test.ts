import { afterAll, beforeAll, expect, it } from 'vitest';
import { readCopySummaries } from '@/data/details/detailStore';
import { downloadCopies, removeUnwantedPhotos } from '@/data/offlineLists/downloadCopies';
import { createCall } from '@/services/api/transport';
import { migrateDatabase } from '@/services/database/migrate';
import { sqlDatabase } from '@/services/database/sqlDatabase';
import { sqliteDriver } from '../../mobile/test/support/sqliteDriver';
import { addMonumentSamples } from '../../server/src/local/samples/monument';
import { startTestServer } from '../../server/test/support/testServer';

const [KARLSTEJN, BOUZOV] = ['Q266698', 'Q940492'];
let server;
beforeAll(async () => {
  server = await startTestServer();
  await addMonumentSamples(server);
});
afterAll(() => server.close());

async function newPhone(state = 'premium') {
  const { token, user } = await server.signIn({ state });
  const db = sqlDatabase(async () => sqliteDriver());
  await migrateDatabase(db);
  const photos = new Map();
  const files = {
    write: async (id, jpeg) => void photos.set(id, jpeg),
    remove: async (id) => void photos.delete(id),
  };
  return {
    db,
    files,
    owner: user.id,
    photos,
    held: async (ids) => (await readCopySummaries(db, user.id, ids)).map(({ id }) => id),
    /** Gives the ids that it asked for. */
    async download(ids) {
      const asked = [];
      const call = (endpoint, request) => {
        asked.push(request.params.id);
        return createCall(server.url)(endpoint, { token, ...request });
      };
      const signal = new AbortController().signal;
      await downloadCopies({ db, owner: user.id, call, signal, language: 'en', files, onProgress() {} }, ids);
      return asked;
    },
  };
}

it('saves the other places past one that the server lacks, and asks again only for what is missing', async () => {
  const phone = await newPhone();
  const ids = ['Gone1', 'Gone2', 'Gone3', KARLSTEJN];
  await phone.download(ids);
  expect(await phone.held(ids)).toEqual([KARLSTEJN]);
  expect([...phone.photos.keys()].sort()).toEqual(['sample-photo-1', 'sample-photo-2', 'sample-photo-3']);
  expect(await phone.download(ids)).toEqual(['Gone1', 'Gone2', 'Gone3']);
});

it('counts no copy without the Premium parts as saved', async () => {
  const phone = await newPhone('lapsed');
  await expect(phone.download([BOUZOV])).rejects.toMatchObject({ kind: 'forbidden' });
  expect(await phone.held([BOUZOV])).toEqual([]);
});

it('reports a full disk, and fetches the half-written photos again', async () => {
  const phone = await newPhone();
  const { write } = phone.files;
  phone.files.write = () => Promise.reject(new Error('ENOSPC'));
  await expect(phone.download([KARLSTEJN])).rejects.toThrow('ENOSPC');
  phone.files.write = write;
  expect(await phone.download([KARLSTEJN])).toHaveLength(3);
});

it('removes photos once no owner keeps their place', async () => {
  const phone = await newPhone();
  await phone.download([KARLSTEJN]);
  await removeUnwantedPhotos(phone, new Map([[phone.owner, [KARLSTEJN]]]));
  expect(phone.photos.size).toBe(3);
  await removeUnwantedPhotos(phone, new Map());
  expect(phone.photos.size).toBe(0);
});
