import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ownedVisits } from '@/data/visits/ownedVisits';
import { addVisits, deleteVisits, editVisit, survivingVisitId } from '@/data/visits/visitStore';
import { KARLSTEJN } from '../../core/test/places';
import { pastVisits } from '../../server/test/support/furnishedAccount';
import { startTestServer } from '../../server/test/support/testServer';
import { serverBackup } from './backup';
import { openDevice, serverDiary } from './device';

const MANUAL = {
  method: 'manual',
  visitedAt: '2005-06-10T10:00:00.000Z',
  lat: null,
  lon: null,
  accuracyM: null,
};
const YEAR_ONLY = { ...MANUAL, visitedAt: '1997-12-31T23:00:00.000Z', datePrecision: 'year' };
const ORDERS = [
  ['A reconnects first', (a, b) => [a, b]],
  ['B reconnects first', (a, b) => [b, a]],
];

let clockMs = Date.parse('2027-03-26T08:00:00Z');
const now = () => new Date((clockMs += 10));
let server;
beforeAll(async () => void (server = { ...(await startTestServer({ now })), now }));
afterAll(() => server.close());

async function syncAll(...phones) {
  for (const phone of [...phones, ...phones]) await phone.sync().then(() => phone.syncPhotos());
}

async function twoPhones() {
  const account = await server.signIn({ state: 'premium' });
  const [a, b] = [await openDevice(server.url, { now }), await openDevice(server.url, { now })];
  for (const phone of [a, b]) await phone.signIn(account);
  const photosOnServer = async () => (await account.get('/media')).body.album.photos.map(({ id }) => id);
  return { account, a, b, photosOnServer };
}

/** Two phones that both have one visit. */
async function sharing(visit = {}) {
  const phones = await twoPhones();
  const id = await phones.a.record(KARLSTEJN, visit);
  await syncAll(phones.a, phones.b);
  return { ...phones, id };
}

async function expectShown(phones, { notes, displaced = [], photos = [] }) {
  for (const phone of phones) {
    const diary = await phone.diary();
    expect({
      notes: diary.map(({ note }) => note),
      displaced: (await phone.displaced()).flatMap((kept) => [
        ...kept.notes.map(({ text }) => text),
        ...kept.photoIds,
      ]),
      photos: (await phone.photos()).filter(({ visitId }) => visitId === diary[0]?.id).map(({ id }) => id),
      unsynced: diary.filter(({ overallState }) => overallState !== 'synced'),
    }).toEqual({ notes, displaced, photos, unsynced: [] });
  }
}

const change = (phone, id, fields, shownNote?) =>
  phone.write((tx, owner) => editVisit(tx, owner, id, fields, now(), shownNote));

describe.each(ORDERS)('after changes made offline, when %s', (_, inOrder) => {
  it('the later of two notes wins, and the other can be taken back or dropped on either phone', async () => {
    const { a, b, id } = await sharing({ note: 'Seen by both' });
    await a.edit(id, 'From A');
    await b.edit(id, 'From B');
    await syncAll(...inOrder(a, b));
    await expectShown([a, b], { notes: ['From B'], displaced: ['From A'] });

    await b.takeBack((await b.displaced())[0]);
    await syncAll(b, a);
    await expectShown([a, b], { notes: ['From A'], displaced: ['From B'] });

    await a.drop((await a.displaced())[0]);
    await syncAll(a, b);
    await expectShown([a, b], { notes: ['From A'] });
  });

  it('a later change of the hour wins, and displaces the note that it never saw', async () => {
    const { a, b, id } = await sharing(MANUAL);
    await a.edit(id, 'From A');
    await change(b, id, { visitedAt: '2005-06-10T14:00:00.000Z' });
    await syncAll(...inOrder(a, b));
    await expectShown([a, b], { notes: [null], displaced: ['From A'] });
    expect(await a.diary()).toMatchObject([{ visitedAt: '2005-06-10T14:00:00.000Z' }]);
  });

  it('a deletion takes the note and photo that it saw, and displaces those that it did not', async () => {
    const { a, b, id, photosOnServer } = await sharing({ note: 'Seen by both' });
    await a.addPhoto(id);
    await syncAll(a, b);
    await a.edit(id, 'Unseen');
    const unseen = await a.addPhoto(id);
    await b.remove(id);
    await syncAll(...inOrder(a, b));
    await expectShown([a], { notes: [], displaced: ['Unseen', unseen] });

    await a.takeBack((await a.displaced())[0]);
    await syncAll(a, b);
    await expectShown([a, b], { notes: ['Unseen'], photos: [unseen] });
    expect(await photosOnServer()).toEqual([unseen]);
  });

  it('what a deletion displaced is gone everywhere once it is dropped', async () => {
    const { account, a, b, id, photosOnServer } = await sharing();
    await a.edit(id, 'Unseen');
    await a.addPhoto(id);
    await b.remove(id);
    await syncAll(...inOrder(a, b));
    await a.drop((await a.displaced())[0]);
    await syncAll(a, b);
    await expectShown([a, b], { notes: [] });
    expect(await photosOnServer()).toEqual([]);
    const { rows } = await server.db.execute(`select * from visits where user_id = '${account.user.id}'`);
    expect(JSON.stringify(rows)).not.toContain('Unseen');
  });

  it('a photo added after the deletion brings the visit back whole', async () => {
    const { a, b, id } = await sharing({ note: 'Kept' });
    const earlier = await a.addPhoto(id);
    await syncAll(a, b);
    await b.remove(id);
    const later = await a.addPhoto(id);
    await syncAll(...inOrder(a, b));
    await expectShown([a, b], { notes: ['Kept'], photos: [earlier, later] });
    expect(await b.diary()).toMatchObject([{ lat: KARLSTEJN.lat }]);
  });

  it('a photo added later overrules no note', async () => {
    const { a, b, id } = await sharing({ note: 'Old' });
    await a.edit(id, 'New');
    const photo = await b.addPhoto(id);
    await syncAll(...inOrder(a, b));
    await expectShown([a, b], { notes: ['New'], photos: [photo] });
  });

  it('one castle recorded on both is one visit, with the note and the photos, and both ids lead to it', async () => {
    const { a, b } = await twoPhones();
    const ids = [await a.record(KARLSTEJN), await b.record(KARLSTEJN)];
    await b.edit(ids[1], 'From B');
    const photos = [await a.addPhoto(ids[0]), await b.addPhoto(ids[1])];
    await syncAll(...inOrder(a, b));
    await expectShown([a, b], { notes: ['From B'], photos });
    const [{ id: kept }] = await b.diary();
    for (const id of ids) expect(await survivingVisitId(b.db, b.owner(), id)).toBe(kept);
  });

  it('one castle recorded on both, each with a note, keeps both notes', async () => {
    const { a, b } = await twoPhones();
    const [first, second] = inOrder(a, b);
    await first.edit(await first.record(KARLSTEJN), 'First');
    await second.edit(await second.record(KARLSTEJN), 'Second');
    await syncAll(first, second);
    await expectShown([a, b], { notes: ['First'], displaced: ['Second'] });
  });
});

it('a note that arrives while another is being typed is displaced, not replaced', async () => {
  const { a, b, id } = await sharing();
  await a.edit(id, 'Arrived meanwhile');
  await syncAll(a, b);
  await change(b, id, { note: 'Typed' }, null);
  await syncAll(b, a);
  await expectShown([a, b], { notes: ['Typed'], displaced: ['Arrived meanwhile'] });
});

it('a deleted photo stays deleted, though its visit is deleted before it is sent and then comes back', async () => {
  const { a, b, id } = await sharing();
  const photo = await a.addPhoto(id);
  await syncAll(a, b);
  await b.removePhoto(photo);
  await b.remove(id);
  await a.edit(id, 'Later');
  await syncAll(a, b);
  await expectShown([a, b], { notes: ['Later'] });
});

it('more edits than a history holds displace nothing, and a note displaced before them can still be dropped', async () => {
  const { a, b, id } = await sharing();
  await b.edit(id, 'From B');
  await b.sync();
  for (let turn = 1; turn <= 150; turn++) {
    await a.edit(id, `Edit ${turn}`);
    if (turn % 30 === 1) await a.sync();
  }
  await a.drop((await a.displaced())[0]);
  await syncAll(a, b);
  await expectShown([a, b], { notes: ['Edit 150'] });
});

it('a visit is pending while its photo is, and failed once the upload has failed', async () => {
  const { a, id } = await sharing();
  await a.addPhoto(id);
  await a.sync();
  expect(await a.diary()).toMatchObject([{ syncState: 'synced', overallState: 'pending' }]);
  const failingUploads = (url, request) =>
    request.method === 'PUT' ? Promise.reject(new Error()) : fetch(url, request);
  await expect(a.syncPhotos(failingUploads)).rejects.toThrow();
  expect(await a.diary()).toMatchObject([{ overallState: 'failed' }]);
});

it('an import can be made twice, undone and made again', async () => {
  const { a, b } = await twoPhones();
  const visits = pastVisits(1200).map(({ id, monumentId, note }) => ({ id, monumentId, note, ...YEAR_ONLY }));
  const add = (tx, owner) => addVisits(tx, owner, visits, now());
  const undo = (tx, owner) =>
    deleteVisits(
      tx,
      owner,
      visits.map(({ id }) => id),
      now(),
    );
  const counts = [];
  for (const step of [add, add, undo, add]) {
    await a.write(step);
    for (const phone of [a, b]) await phone.sync();
    counts.push((await b.diary()).filter(({ datePrecision }) => datePrecision === 'year').length);
  }
  expect(counts).toEqual([1200, 1200, 0, 1200]);
  expect(await b.displaced()).toEqual([]);
});

it('of a deleted account a phone keeps no visit that the server had, even one edited since by a slow clock', async () => {
  const { a, id } = await sharing();
  await a.edit(id, 'Unsent');
  const unsent = await a.record(KARLSTEJN, MANUAL);
  await a.write((tx, owner) => ownedVisits.keepForGuest(tx, owner, '2000-01-01T00:00:00.000Z'));
  a.signOut();
  expect(await a.diary()).toMatchObject([{ id: unsent }]);
});

it('a guest who opened an exported diary signs in to its account, and keeps a note that differs', async () => {
  const { account, a, b, id } = await sharing({ note: 'Exported' });
  b.signOut();
  await b.record(KARLSTEJN, { id, note: 'Changed as a guest' });
  await b.signIn(account);
  await syncAll(b, a);
  await expectShown([a, b], { notes: ['Exported'], displaced: ['Changed as a guest'] });
});

describe('a phone of the first release', () => {
  const FIELDS = 'id monumentId visitedAt method lat lon accuracyM note createdAt updatedAt deleted'.split(
    ' ',
  );
  const asReleased = (visit) => Object.fromEntries(FIELDS.map((name) => [name, visit[name]]));

  /** It sends what that release sent, and keeps only the fields that it knew. */
  async function releasedPhone(account) {
    let cursor = null;
    async function sync(visits = []) {
      const { body } = await account.post('/sync', { cursor, visits, limit: 1000, replica: true });
      expect(body.rejected).toEqual([]);
      cursor = body.cursor;
      return body;
    }
    const [visit] = (await sync()).visits.map(asReleased);
    return {
      sync,
      visit,
      edit: (fields) => sync([Object.assign(visit, fields, { updatedAt: now().toISOString() })]),
    };
  }

  it('that edits the note of a year-only visit does not give it a day', async () => {
    const { account, a } = await sharing({ ...YEAR_ONLY, note: 'With school' });
    const old = await releasedPhone(account);
    for (const note of ['With scouts', 'With grandfather']) await old.edit({ note });
    await a.sync();
    expect(await a.diary()).toMatchObject([YEAR_ONLY]);
    await expectShown([a], { notes: ['With grandfather'] });
  });

  it('that gives such a visit an exact time makes it exact', async () => {
    const { account, a } = await sharing(YEAR_ONLY);
    await (await releasedPhone(account)).edit({ visitedAt: MANUAL.visitedAt });
    await a.sync();
    expect(await a.diary()).toMatchObject([{ ...MANUAL, datePrecision: null }]);
  });

  it('erases no note or photo that it has not seen, by an edit or by a deletion', async () => {
    const { account, a, id } = await sharing();
    const [editing, deleting] = [await releasedPhone(account), await releasedPhone(account)];
    await a.edit(id, 'Unseen');
    const photo = await a.addPhoto(id);
    await syncAll(a);
    for (const note of ['Old phone', 'Old phone again']) await editing.edit({ note });
    await deleting.edit({ deleted: true });
    await syncAll(a);
    await expectShown([a], { notes: [], displaced: ['Old phone again', 'Unseen', photo] });
  });

  it('keeps its duplicate if that has photos, which it cannot move', async () => {
    const { account } = await sharing();
    const old = await releasedPhone(account);
    const twin = { ...old.visit, id: pastVisits(1)[0].id };
    await old.sync([twin]);
    expect(await serverDiary(account)).toHaveLength(1);
    await old.sync([{ ...twin, hasPhotos: true }]);
    expect(await serverDiary(account)).toHaveLength(2);
  });

  it('keeps its duplicate if that has a note, since it cannot show a displaced one', async () => {
    const { account } = await sharing({ note: 'In the morning' });
    const old = await releasedPhone(account);
    await old.sync([{ ...old.visit, id: pastVisits(1)[0].id, note: 'In the evening' }]);
    expect((await serverDiary(account)).map(({ note }) => note).sort()).toEqual([
      'In the evening',
      'In the morning',
    ]);
  });

  it('gets the fields that it had dropped once it is updated, and erases none before that', async () => {
    const { account, a, b, id } = await sharing(YEAR_ONLY);
    await a.record(KARLSTEJN, YEAR_ONLY);
    await syncAll(a, b);
    const { cursor } = await (await releasedPhone(account)).sync();
    await b.db.script(
      `UPDATE visits SET date_precision = NULL; UPDATE visit_cursors SET cursor = '${cursor}'`,
    );
    await b.edit(id, 'Edited before the first sync');
    await b.sync();
    expect(await b.diary()).toMatchObject([YEAR_ONLY, YEAR_ONLY]);
  });
});

describe('when the server goes back to an earlier state', () => {
  async function deletedSinceBackup() {
    const phones = await sharing();
    const { a, id } = phones;
    const doomed = await a.record(KARLSTEJN, MANUAL);
    const [photo] = [await a.addPhoto(id), await a.addPhoto(doomed)];
    await syncAll(a, phones.b);
    const backup = await serverBackup(server);
    await phones.b.removePhoto(photo);
    await phones.b.remove(doomed);
    await syncAll(phones.b);
    return { ...phones, backup };
  }

  it('deleted visits and photos stay deleted, though the phone that deleted them never returns', async () => {
    const { a, backup, photosOnServer } = await deletedSinceBackup();
    await backup.restore();
    await syncAll(a);
    await expectShown([a], { notes: [null] });
    expect(await photosOnServer()).toEqual([]);
  });

  it('without the deletion log, the phone that deleted them does so again', async () => {
    const { a, b, backup, photosOnServer } = await deletedSinceBackup();
    await backup.rollBack();
    await syncAll(a, b);
    await expectShown([a, b], { notes: [null] });
    expect(await photosOnServer()).toEqual([]);
  });

  it('a phone sends again, unasked, what had been acknowledged, also if others have written since', async () => {
    const { a, b, id } = await sharing();
    const backup = await serverBackup(server);
    await a.edit(id, 'Acknowledged');
    const photo = await a.addPhoto(id);
    await syncAll(a);
    await backup.rollBack();
    await b.remove(await b.record(KARLSTEJN, MANUAL));
    await syncAll(b, a);
    await expectShown([a, b], { notes: ['Acknowledged'], photos: [photo] });
  });
});
