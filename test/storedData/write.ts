// Writes the fixtures of a new format: `TEST_DATABASE_URL=… npx tsx test/storedData/write.ts format-4`.
import { execFileSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { KARLSTEJN, northOf, STARTER_MONUMENTS } from '../../core/test/places';
import { storeCatalogueChanges } from '@/data/catalogue/catalogueStore';
import { putDraft } from '@/data/drafts/draftStore';
import { recordImport } from '@/data/imports/importStore';
import { putList } from '@/data/lists/listStore';
import { openPostgres } from '../../server/src/db/postgres';
import { buildLocalServer } from '../../server/src/local/server';
import { apiClient, signedInClient } from '../../server/test/support/apiClient';
import { furnish, listOf } from '../../server/test/support/furnishedAccount';
import { createPostgresDatabase } from '../../server/test/support/testDatabase';
import { openDevice } from '../sync/device';
import { phoneContent, serverContent, serverRowCounts } from './content';

const folder = join('test/storedData/fixtures', process.argv[2]);
mkdirSync(folder, { recursive: true });
const scratch = mkdtempSync(join(tmpdir(), 'castle-fixtures-'));
const writtenAt = new Date();

const database = await createPostgresDatabase();
const { db, close } = await openPostgres(database.url);
const app = await buildLocalServer({ db, now: () => writtenAt, samples: true });
const url = await app.listen({ host: '127.0.0.1', port: 0 });
async function ok(call) {
  const { status, body } = await call;
  if (status >= 400) throw new Error(JSON.stringify(body));
  return body;
}

const user = await signedInClient(url, { provider: 'apple', email: 'eva@example.org' });
const purchase = { shopper: randomUUID(), planId: 'yearly', withTrial: true };
const receipt = await ok(user.post('/local/store/purchases', purchase));
await ok(user.post('/billing/receipts', receipt));
const ids = await furnish(user, 8);
const favourites = { ...listOf('', [KARLSTEJN]), editedAt: null };
await ok(user.put('/me/lists/favourites', favourites));
const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();
const [photo, removedPhoto] = [randomUUID(), randomUUID()];
for (const id of [photo, removedPhoto]) await ok(user.put(`/media/${id}?visitId=${ids.visit}`, jpeg));
await ok(user.delete(`/media/${removedPhoto}`));
const book = `/guestbook/${KARLSTEJN.id}`;
const { entries } = await ok(user.get(book));
await ok(user.post(book, { visitId: ids.visit, text: 'Krásný výhled 🏰' }));
await ok(user.post('/reports', { kind: 'entry', id: entries[0].id, reason: 'spam' }));
await ok(user.put(`/blocks/${entries[1].userId}`));
const detail = await ok(user.get(`/monuments/${KARLSTEJN.id}`));
await ok(user.get(`/photos/${detail.photos[0].id}?width=120`));
const signInRequest = { challenge: randomBytes(32).toString('base64url'), redirectUri: `${url}/sign-in` };
await ok(apiClient(url).post('/auth/email', { email: 'petr@example.org', ...signInRequest }));
const mistake = () => ({ id: randomUUID(), monumentId: KARLSTEJN.id, kind: 'other', note: 'Sample' });
await ok(user.post('/mistakes', mistake()));
await db.execute(`insert into scheduled_jobs (name, next_run_at) values ('fill', now())`);
await db.execute(`insert into revocations values ('sample-refresh-token')`);
await db.execute(`insert into handoffs (state_hash, provider, nonce, purpose, language, expires_at)
  values ('sample', 'google', 'sample', 'signIn', 'cs', now() + interval '15 minutes')`);
writeFileSync(join(scratch, 'corrections.csv'), `id,admission\n${KARLSTEJN.id},Sample admission\n`);
const { lat, lon } = northOf(KARLSTEJN, 300);
const stop = { type: 'node', id: 1, lat, lon, tags: { highway: 'bus_stop', name: 'Sample stop' } };
writeFileSync(join(scratch, 'overpass.json'), JSON.stringify({ elements: [stop] }));
for (const job of [
  ['--from', scratch],
  ['moderation', 'hide', ids.publicList],
]) {
  execFileSync('npx', ['tsx', 'server/src/curator/main.ts', ...job], {
    env: { ...process.env, DATABASE_URL: database.url },
    stdio: 'inherit',
  });
}

const file = join(scratch, 'phone.db');
const phone = await openDevice(url, { file });
const owner = user.user.id;
const catalogue = await ok(user.get('/monuments'));
const retired = [{ ...KARLSTEJN, id: 'sample-twin', mergedInto: KARLSTEJN.id }];
await storeCatalogueChanges(phone.db, { ...catalogue, retired });
await phone.signIn(user);
await phone.remove(await phone.record(STARTER_MONUMENTS[1]));
await phone.record(STARTER_MONUMENTS[2], northOf(STARTER_MONUMENTS[2], 5000));
await phone.record(STARTER_MONUMENTS[3], {
  method: 'manual',
  visitedAt: '1965-07-01T11:00:00Z',
  note: 'S dědou 👴',
});
const in1998 = { method: 'manual', visitedAt: '1997-12-31T23:00:00Z', datePrecision: 'year' };
const visitIds = [await phone.record(STARTER_MONUMENTS[6], in1998)];
await phone.write((tx) =>
  recordImport(tx, owner, { source: 'hrady.csv', visitIds, photoIds: [] }, writtenAt),
);
// The second of these is merged into the first, which displaces a note.
for (const note of ['Ráno', 'Večer']) await phone.record(KARLSTEJN, { note });
await phone.sync();
await phone.record(STARTER_MONUMENTS[4]);
phone.signOut();
await phone.record(STARTER_MONUMENTS[5]);
const { version, list } = await ok(user.get(`/me/lists/${ids.list}`));
await putList(phone.db, owner, ids.list, list, version);
await putList(phone.db, phone.owner(), 'favourites', favourites, null);

await putDraft(phone.db, owner, { kind: 'bookEntry', visitId: visitIds[0], value: 'Rozepsáno' }, []);

// These stores import the phone's own modules, so their rows are given as they write them.
const unsentMistake = mistake();
const at = writtenAt.toISOString();
const ROWS = [
  ['visit_photos', owner, photo, ids.visit, at, `${photo}.jpg`, `media/${photo}`, 'done', null, 0],
  ['visit_photos', owner, randomUUID(), ids.visit, at, 'waiting.jpg', null, 'pending', null, 0],
  ['album_revisions', owner, (await ok(user.get('/media'))).revision],
  ['unwanted_files', `${removedPhoto}.jpg`],
  ['saved_details', owner, KARLSTEJN.id, JSON.stringify(detail), at, 'en'],
  ['offline_lists', owner, ids.list],
  ['offline_photos', detail.photos[0].id, jpeg.length],
  ['trip_facts', 1, JSON.stringify((await ok(user.get('/trip-facts'))).facts), at],
  ['server_clock', 1, 0, at],
  ['recent_places', owner, KARLSTEJN.id],
  ['deleted_photos', owner, removedPhoto],
  ['mistakes', unsentMistake.id, owner, JSON.stringify(unsentMistake)],
  ['unsent_receipts', owner, receipt.store, receipt.proof],
  ['seen_plan_notices', owner, `lapsed ${at}`],
];
for (const [table, ...values] of ROWS)
  await phone.db.run(`INSERT INTO ${table} VALUES (${values.map(() => '?')})`, ...values);

const paths = [
  '/me',
  '/billing/status',
  '/blocks',
  '/media',
  '/me/lists/favourites',
  `/me/lists/${ids.list}`,
  '/events',
  '/lists/public',
  book,
  `/monuments/${KARLSTEJN.id}`,
  `/media/${photo}`,
];
const expected = {
  writtenAt,
  owner,
  token: user.token,
  paths,
  server: { rowCounts: await serverRowCounts(db), ...(await serverContent(user, paths)) },
  phone: await phoneContent(phone.db, owner),
};
await phone.db.script('PRAGMA wal_checkpoint(TRUNCATE)');
await phone.close();
const dump = execFileSync('pg_dump', ['--no-owner', '--rows-per-insert=500', database.url], {
  encoding: 'utf8',
  maxBuffer: 1e8,
});
// Lines that start with a backslash are for psql alone.
writeFileSync(join(folder, 'server.sql.gz'), gzipSync(dump.replace(/^\\.*$/gm, '')));
writeFileSync(join(folder, 'phone.db.gz'), gzipSync(readFileSync(file)));
writeFileSync(join(folder, 'expected.json'), `${JSON.stringify(expected)}\n`);
await app.close();
await close();
await database.drop();
console.log(expected.server.rowCounts, expected.phone.rowCounts);
