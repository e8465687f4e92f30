import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { KARLSTEJN, northOf, STARTER_MONUMENTS } from '../../core/test/places';
import { putVisits, retryVisit } from '@/data/visits/visitStore';
import { pastVisits } from '../../server/test/support/furnishedAccount';
import { startTestServer } from '../../server/test/support/testServer';
import { inFlight, LOSING_REPLIES, openDevice, serverDiary } from './device';

const YEAR_MS = 365 * 86_400_000;
const [FIRST, SECOND, THIRD] = STARTER_MONUMENTS;

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function deviceOf(account, skewMs = 0) {
  const device = await openDevice(server.url, { now: () => new Date(Date.now() + skewMs) });
  if (account) await device.signIn(account);
  return device;
}
async function signedIn(skewMs?) {
  const account = await server.signIn();
  return [account, await deviceOf(account, skewMs)];
}
const once = (act) => {
  let result;
  return () => (result ??= act());
};
const field = (name) => (visits) => visits.map((visit) => visit[name]);
const [idsOf, notesOf, statesOf] = ['id', 'note', 'syncState'].map(field);

describe('faults of the network', () => {
  it('the server commits, the reply is lost, the app sends again: one visit', async () => {
    const [account, phone] = await signedIn();
    const id = await phone.record(KARLSTEJN);
    await expect(phone.sync({ send: LOSING_REPLIES })).rejects.toMatchObject({ kind: 'unreachable' });
    expect(statesOf(await phone.diary())).toEqual(['pending']);
    await phone.sync();
    expect(idsOf(await serverDiary(account))).toEqual([id]);
    expect(await phone.diary()).toMatchObject([{ id, syncState: 'synced' }]);
  });

  it('the first download of 1,000 visits is cut off: nothing is deleted, and it resumes', async () => {
    const [account, phone] = await signedIn();
    await account.post('/sync', { cursor: null, visits: pastVisits(1000) });
    let calls = 0;
    const send = inFlight(() => ++calls === 3 && Promise.reject(new Error('cut off')));
    await expect(phone.sync({ send, pageSize: 250 })).rejects.toThrow();
    expect(await phone.diary()).toHaveLength(500);
    await phone.sync({ send, pageSize: 250 });
    expect([calls, (await phone.diary()).length, (await serverDiary(account)).length]).toEqual([
      5, 1000, 1000,
    ]);
  });

  it.each([200, 401, 403])('a Wi-Fi portal answers %i with HTML: the visit stays pending', async (status) => {
    const [, phone] = await signedIn();
    await phone.record(KARLSTEJN);
    const send = async () => new Response('<html>Welcome to the hotel</html>', { status });
    await expect(phone.sync({ send })).rejects.toMatchObject({ kind: 'badReply' });
    expect(statesOf(await phone.diary())).toEqual(['pending']);
  });
});

describe('changes in flight', () => {
  it('an edit and a deletion made while their visits are under way survive', async () => {
    const [account, phone] = await signedIn();
    const [edited, deleted] = [await phone.record(FIRST), await phone.record(SECOND)];
    await phone.sync({
      send: inFlight(once(() => Promise.all([phone.edit(edited, 'Later'), phone.remove(deleted)]))),
    });
    expect(await serverDiary(account)).toMatchObject([{ id: edited, note: 'Later' }]);
    expect(await phone.diary()).toMatchObject([{ id: edited, note: 'Later', syncState: 'synced' }]);
  });

  it('a push in several calls sends each visit once', async () => {
    const [account, phone] = await signedIn();
    const visits = pastVisits(30);
    await phone.db.transaction((tx) => putVisits(tx, account.user.id, visits, 'pending'));
    const sent = [];
    const send = (url, request) => {
      sent.push(idsOf(JSON.parse(request.body).visits));
      return fetch(url, request);
    };
    await phone.sync({ send, pageSize: 10 });
    expect(sent.map((batch) => batch.length)).toEqual([10, 10, 10]);
    expect(sent.flat().sort()).toEqual(idsOf(visits).sort());
    expect(new Set(statesOf(await phone.diary()))).toEqual(new Set(['synced']));
  });

  it('a visit deleted while under way and recorded again is kept, though the next batch is read early', async () => {
    const [account, phone] = await signedIn();
    await phone.record(FIRST);
    const deleted = await phone.record(KARLSTEJN);
    const recordAgain = once(() => Promise.all([phone.remove(deleted), phone.record(KARLSTEJN)]));
    const send = (url, request) => {
      if (request.body.includes(deleted)) void recordAgain();
      return fetch(url, request);
    };
    await phone.sync({ send, pageSize: 1 });
    const [, again] = await recordAgain();
    expect(
      (await serverDiary(account)).filter(({ monumentId }) => monumentId === KARLSTEJN.id),
    ).toMatchObject([{ id: again }]);
  });

  it('a photo added while its visit is being merged as a duplicate moves to the visit that remains', async () => {
    const [account, other] = await signedIn();
    const kept = await other.record(KARLSTEJN);
    await other.sync();
    const phone = await deviceOf(account);
    const id = await phone.record(KARLSTEJN);
    await phone.sync({ send: inFlight(once(() => phone.addPhoto(id))) });
    expect(idsOf(await serverDiary(account))).toEqual([kept]);
    expect(await phone.photos()).toMatchObject([{ visitId: kept }]);
  });
});

describe('a restored backup', () => {
  async function restoreEmptyBackup({ user: { id } }) {
    for (const table of ['visits', 'sync_marks'])
      await server.db.execute(`delete from ${table} where user_id = '${id}'`);
    await server.db.execute(`update users set sync_counter = 0, sync_mark = '' where id = '${id}'`);
  }

  it('keeps a duplicate that must take the place of a visit which was deleted before it', async () => {
    const [account, offline] = await signedIn();
    const phone = await deviceOf(account, 1000);
    const visitedAt = new Date().toISOString();
    const mistake = await offline.record(KARLSTEJN, { visitedAt });
    await offline.sync();
    await offline.remove(mistake);
    const real = await phone.record(KARLSTEJN, { visitedAt });
    await phone.sync();
    expect(idsOf(await phone.diary())).toEqual([mistake]);

    await restoreEmptyBackup(account);
    for (const device of [phone, offline, phone]) await device.sync();
    for (const device of [phone, offline]) expect(idsOf(await device.diary())).toEqual([real]);
  });

  it('brings back no duplicate of a visit that was deleted after it, and the phone forgets its fix', async () => {
    const [account, first] = await signedIn();
    const second = await deviceOf(account);
    const kept = await first.record(KARLSTEJN);
    await second.record(KARLSTEJN);
    for (const device of [first, second]) await device.sync();
    await second.remove(kept);
    await second.sync();
    expect(await second.db.all('SELECT id FROM visits WHERE lat IS NOT NULL')).toEqual([]);

    await restoreEmptyBackup(account);
    for (const device of [first, second]) await device.sync();
    expect(await serverDiary(account)).toEqual([]);
  });

  it('does not turn a duplicate that a phone heard of into a deletion of the day’s only visit', async () => {
    const [account, first] = await signedIn();
    const [second, witness] = [await deviceOf(account), await deviceOf(account)];
    await first.record(KARLSTEJN);
    await first.sync();
    await second.record(KARLSTEJN);
    await expect(second.sync({ send: LOSING_REPLIES })).rejects.toThrow();
    await witness.sync();

    await restoreEmptyBackup(account);
    for (const device of [second, first, witness, first]) await device.sync();
    expect([(await serverDiary(account)).length, (await first.diary()).length]).toEqual([1, 1]);
  });
});

describe('what is sent', () => {
  it('one visit in ten is refused: nine sync, and one keeps its reason and can be retried or deleted', async () => {
    const [account, phone] = await signedIn();
    for (const monument of STARTER_MONUMENTS.slice(0, 9)) await phone.record(monument);
    const id = await phone.record(KARLSTEJN, northOf(KARLSTEJN, 5000));
    const unsynced = async () => (await phone.diary()).filter(({ syncState }) => syncState !== 'synced');
    await phone.sync();
    expect(await serverDiary(account)).toHaveLength(9);
    expect(await unsynced()).toMatchObject([{ id, syncState: 'failed', syncError: 'too_far' }]);

    await retryVisit(phone.db, phone.owner(), id);
    expect(await unsynced()).toMatchObject([{ id, syncState: 'pending', syncError: null }]);
    await phone.remove(id);
    await phone.sync();
    expect(statesOf(await phone.diary())).toEqual(Array(9).fill('synced'));
  });

  it('two are recorded offline and one deleted before any sync: the count is one everywhere', async () => {
    const [account, phone] = await signedIn();
    const kept = await phone.record(FIRST);
    await phone.remove(await phone.record(SECOND));
    const other = await deviceOf(account);
    for (const device of [phone, other]) await device.sync();
    expect([await phone.diary(), await other.diary(), await serverDiary(account)].map(idsOf)).toEqual([
      [kept],
      [kept],
      [kept],
    ]);
  });
});

describe('accounts', () => {
  it('a guest with visits signs in to an account that has others: the diary is the union', async () => {
    const [account, old] = await signedIn();
    const ids = [await old.record(FIRST)];
    await old.sync();
    const phone = await deviceOf(null);
    ids.push(await phone.record(SECOND), await phone.record(THIRD));
    await phone.signIn(account);
    await phone.sync();
    expect([await phone.diary(), await serverDiary(account)].map(idsOf)).toEqual([ids.sort(), ids]);
  });

  it('one account signs out mid-sync and another signs in: nothing crosses over', async () => {
    const [eva, phone] = await signedIn();
    const petr = await server.signIn();
    await eva.post('/sync', { cursor: null, visits: pastVisits(3) });
    await phone.record(FIRST);
    await phone.sync({ send: inFlight(() => phone.signIn(petr)) });
    await phone.sync();
    expect([await phone.diary(), await serverDiary(petr)]).toEqual([[], []]);
    await phone.signIn(eva);
    await phone.sync();
    expect(await phone.diary()).toHaveLength(4);
  });

  it('the token is refused with visits pending: they are kept, and go up after signing in again', async () => {
    const [account, phone] = await signedIn();
    const id = await phone.record(KARLSTEJN);
    await account.delete('/auth/session');
    await expect(phone.sync()).rejects.toMatchObject({ kind: 'unauthorized' });
    const again = await server.signIn({ subject: account.subject });
    await phone.signIn(again);
    await phone.sync();
    expect(idsOf(await serverDiary(again))).toEqual([id]);
  });
});

describe('the phone', () => {
  it.each([
    ['ahead', 5 * YEAR_MS],
    ['behind', -20 * YEAR_MS],
  ])('has a clock far %s: its visit and edits are kept, and do not win for ever', async (_, skewMs) => {
    const [account, wrong] = await signedIn(skewMs);
    const right = await deviceOf(account);
    const id = await wrong.record(KARLSTEJN);
    await wrong.sync();
    for (const [turn, device] of [right, wrong, right].entries()) {
      await device.sync();
      await device.edit(id, `Edit ${turn}`);
      await device.sync();
      expect(notesOf(await serverDiary(account))).toEqual([`Edit ${turn}`]);
    }
  });

  it('has a full disk: a save fails whole, and a download resumes once there is room', async () => {
    const [account, phone] = await signedIn();
    await account.post('/sync', { cursor: null, visits: pastVisits(300) });
    const kept = await phone.record(FIRST);
    await phone.db.script('PRAGMA max_page_count = 1');
    const save = phone.db.transaction((tx) => putVisits(tx, phone.owner(), pastVisits(100), 'pending'));
    await expect(save).rejects.toThrow('disk is full');
    await expect(phone.sync()).rejects.toThrow('disk is full');
    expect(idsOf(await phone.diary())).toEqual([kept]);

    await phone.db.script('PRAGMA max_page_count = 100000');
    await phone.sync();
    expect(statesOf(await phone.diary())).toEqual(Array(301).fill('synced'));
  });
});
