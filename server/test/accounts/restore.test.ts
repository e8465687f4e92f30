import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { DELETED_LIST } from '@castles/core/lists/merge';
import { KARLSTEJN } from '@castles/core/test/places';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { openPostgres } from '../../src/db/postgres';
import { appendToLog, dropLogBefore, readLog } from '../../src/features/deletions/logFiles';
import { buildLocalServer } from '../../src/local/server';
import { apiClient, signedInClient } from '../support/apiClient';
import { listOf, pastVisits } from '../support/furnishedAccount';
import { picture } from '../support/photos';
import { createPostgresDatabase, postgresUrl } from '../support/testDatabase';
import { startTestServer } from '../support/testServer';

const run = promisify(execFile);
const idsOf = (records) => records.map(({ id }) => id).sort();
let dataDir, toClose;

beforeEach(async () => ([dataDir, toClose] = [await mkdtemp(join(tmpdir(), 'castles-')), []]));
afterEach(async () => {
  for (const close of toClose.reverse()) await close();
  await rm(dataDir, { recursive: true });
});

async function startOn({ url, drop }) {
  const { db, close } = await openPostgres(url);
  const app = await buildLocalServer({ db, now: () => new Date(), dataDir });
  toClose.push(drop, close, () => app.close());
  return { app, url: await app.listen({ host: '127.0.0.1', port: 0 }) };
}

/** Gives a visit a photo and an entry, and the user a list. */
async function addRecords(user, visit) {
  const [photo, list] = [randomUUID(), randomUUID()];
  await user.put(`/media/${photo}?visitId=${visit.id}`, await picture().jpeg().toBuffer());
  await user.put(`/me/lists/${list}`, listOf('Autumn', [KARLSTEJN]));
  const { body } = await user.post(`/guestbook/${visit.monumentId}`, {
    visitId: visit.id,
    text: 'A fine view',
  });
  return { photo, list, entry: body.id, book: `/guestbook/${visit.monumentId}` };
}

it.skipIf(!postgresUrl)('keeps all that was deleted since a backup deleted after its restore', async () => {
  const [original, restored] = [await createPostgresDatabase(), await createPostgresDatabase()];
  const before = await startOn(original);
  const [eva, leaver] = [
    await signedInClient(before.url, { state: 'premium' }),
    await signedInClient(before.url),
  ];
  const [first, second, deleted, deletedLater] = pastVisits(4);
  await eva.post('/sync', { visits: [first, second, deleted] });
  const [kept, gone] = [await addRecords(eva, first), await addRecords(eva, second)];
  const withVisit = await addRecords(eva, deleted);
  const signedOut = await signedInClient(before.url);
  const dump = join(dataDir, 'castles.dump');
  await run('pg_dump', ['--format=custom', `--file=${dump}`, original.url]);

  await eva.post('/sync', { visits: [deletedLater] });
  const asDeleted = (visit) => ({ ...visit, deleted: true, updatedAt: new Date().toISOString() });
  await eva.delete(`/media/${gone.photo}`);
  expect((await eva.delete(`${gone.book}/${gone.entry}`)).status).toBe(204);
  await leaver.delete('/me');
  await signedOut.delete('/auth/session');
  await eva.put(`/me/lists/${gone.list}`, DELETED_LIST);
  const { cursor } = (await eva.post('/sync', {})).body;
  await eva.post('/sync', { cursor, visits: [deleted, deletedLater].map(asDeleted) });
  await before.app.close();
  await run('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${restored.url}`, dump]);

  const after = await startOn(restored);
  const evaAfter = apiClient(after.url, eva.token);
  // A phone that never heard of the deletions sends its copies again.
  const { visits } = (await evaAfter.post('/sync', { visits: [deleted, deletedLater] })).body;
  expect(idsOf(visits.filter((visit) => !visit.deleted))).toEqual(idsOf([first, second]));
  expect(idsOf((await evaAfter.get('/media')).body.album.photos)).toEqual([kept.photo]);
  const { lists } = (await evaAfter.get('/me/lists')).body;
  expect(idsOf(lists.filter((list) => !list.deleted))).toEqual([kept.list, withVisit.list].sort());
  const books = await Promise.all([kept, gone, withVisit].map(({ book }) => evaAfter.get(book)));
  expect(books.map(({ body }) => idsOf(body.entries))).toEqual([[kept.entry], [], []]);
  for (const { token } of [leaver, signedOut])
    expect((await apiClient(after.url, token).get('/me')).status).toBe(401);
});

it('logs a deleted account before it replies, so that a database which never had it tells phones', async () => {
  const lost = await startTestServer({ dataDir });
  toClose.push(lost.close);
  const leaver = await lost.signIn({ email: 'leaver@example.org' });
  await leaver.delete('/me');
  const [file] = await readdir(join(dataDir, 'deletions'));
  expect(await readFile(join(dataDir, 'deletions', file), 'utf8')).not.toContain('leaver@');

  const empty = await startTestServer({ dataDir });
  toClose.push(empty.close);
  const answerOf = async ({ guest }) =>
    (await guest.post('/auth/deleted', { ids: [leaver.user.id] })).body.deleted;
  expect(idsOf(await answerOf(empty))).toEqual([leaver.user.id]);
  expect(await answerOf(empty)).toEqual(await answerOf(lost));
});

it('reads on past a line that was cut short, also after an editor has saved the file, and drops old days', async () => {
  const deletionOn = (day) => ({
    id: randomUUID(),
    kind: 'photo',
    userId: randomUUID(),
    records: [],
    deletedAt: new Date(day),
  });
  const [old, cut, whole] = ['2027-01-01', '2027-06-01', '2027-06-01'].map(deletionOn);
  for (const deletion of [old, cut]) await appendToLog(dataDir, [deletion], deletion.deletedAt);
  await dropLogBefore(dataDir, new Date('2027-03-01'));
  const file = join(dataDir, ...(await readdir(dataDir)));
  await writeFile(file, (await readFile(file, 'utf8')).slice(0, -9));
  await appendToLog(dataDir, [whole], whole.deletedAt);
  await writeFile(file, `\ufeff${await readFile(file, 'utf8')}\n`.replaceAll('\n', '\r\n'));

  const [read, damaged] = [[], []];
  for await (const ofDay of readLog(dataDir, (...place) => damaged.push(place))) read.push(...ofDay);
  expect([read, damaged]).toEqual([[whole], [[file, 2]]]);
});
