import { randomUUID } from 'node:crypto';
import { removeFromList, renameList, revise, setListPublic } from '@castles/core/lists/edit';
import { DELETED_LIST, EMPTY_LIST, monumentIdsOf } from '@castles/core/lists/merge';
import { LIST_CEILINGS, LIST_LIMITS } from '@castles/core/models/list';
import { STARTER_MONUMENTS } from '@castles/core/test/places';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { putList, readList, readListStates } from '@/data/lists/listStore';
import { ownedLists } from '@/data/lists/ownedLists';
import { syncLists } from '@/data/lists/syncLists.service';
import { createCall } from '@/services/api/transport';
import { migrateDatabase } from '@/services/database/migrate';
import { sqlDatabase } from '@/services/database/sqlDatabase';
import { sqliteDriver } from '../../mobile/test/support/sqliteDriver';
import { deletions } from '../../server/src/db/schema/deletions';
import { lists } from '../../server/src/db/schema/lists';
import { deleteListsAgain } from '../../server/src/features/lists/deleteListsAgain';
import { customList, putCustomList, withMonuments } from '../../server/test/support/community';
import { startTestServer } from '../../server/test/support/testServer';

const DAY_MS = 86_400_000;
let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function phoneOf(account) {
  const db = sqlDatabase(async () => sqliteDriver());
  await migrateDatabase(db);
  const owner = account.user.id;
  const read = async (id = 'favourites') => (await readList(db, owner, id)) ?? EMPTY_LIST;
  const edit = async (change, id = 'favourites') => putList(db, owner, id, change(await read(id)));
  return {
    db,
    read,
    edit,
    add: (...ids) => edit((list) => withMonuments(list, ...ids)),
    remove: (id) => edit((list) => removeFromList(list, (each) => each === id)),
    held: async (id?) => monumentIdsOf(await read(id)).sort(),
    unsent: () => ownedLists.countUnsent(db, owner),
    /** Gives the methods of the calls made. `afterCall` runs before the phone sees each answer. */
    async sync(afterCall?) {
      const methods = [];
      const call = async (endpoint, request) => {
        const reply = await createCall(server.url)(endpoint, { ...request, token: account.token });
        methods.push(endpoint.method);
        await afterCall?.(endpoint.method);
        return reply;
      };
      await syncLists({ db, owner, call, signal: new AbortController().signal });
      return methods;
    },
  };
}

async function twoPhones(who?) {
  const account = await server.signIn(who);
  return [await phoneOf(account), await phoneOf(account), account];
}
const syncInTurn = async (...phones) => {
  for (const phone of phones) await phone.sync();
};

it('keeps additions from two devices, lets a removal stick, and then costs one call', async () => {
  const [a, b] = await twoPhones();
  await a.add('A', 'Both');
  await b.add('B', 'Both');
  await syncInTurn(a, b, a);
  expect(await a.held()).toEqual(['A', 'B', 'Both']);
  await a.remove('Both');
  await b.add('C');
  await syncInTurn(a, b, a);
  expect([await a.held(), await b.held()]).toEqual(Array(2).fill(['A', 'B', 'C']));
  expect([await a.sync(), await b.sync(), await a.unsent()]).toEqual([['GET'], ['GET'], 0]);
});

it("merges a guest's favourites in, even one that the account once removed", async () => {
  const [a, b, account] = await twoPhones();
  await a.add('A', 'B');
  await a.remove('A');
  await putList(b.db, 'guest', 'favourites', withMonuments(EMPTY_LIST, 'A'));
  await ownedLists.adoptGuest(b.db, account.user.id);
  await syncInTurn(a, b, a);
  expect([await a.held(), await readList(b.db, 'guest', 'favourites')]).toEqual([['A', 'B'], undefined]);
});

it('loses neither an edit made during a call nor one whose answer is lost', async () => {
  const [a, b] = await twoPhones();
  await a.add('A');
  await a.sync((method) => method === 'PUT' && a.add('During'));
  expect(await a.unsent()).toBe(1);
  await expect(a.sync((method) => method === 'PUT' && Promise.reject(new Error('lost')))).rejects.toThrow(
    'lost',
  );
  await b.sync();
  await b.remove('A');
  await syncInTurn(b, a);
  expect(await a.held()).toEqual(['During']);
});

it('gives a server that was restored from a backup all that it lost', async () => {
  const [a, b, account] = await twoPhones({ state: 'premium' });
  const [doomed, later] = [randomUUID(), randomUUID()];
  await a.add('A', 'B');
  await a.edit(() => customList('Doomed'), doomed);
  await a.sync();
  const isOwn = eq(lists.userId, account.user.id);
  const backup = await server.db.select().from(lists).where(isOwn);
  await a.add('C');
  await a.remove('A');
  await a.edit(() => DELETED_LIST, doomed);
  await a.edit(() => customList('Later', { editedAt: '1999-01-01T00:00:00.000Z' }), later);
  await a.sync();

  await server.db.delete(lists).where(isOwn);
  await server.db.insert(lists).values(backup);
  await b.add('D');
  await syncInTurn(b, a, b);
  expect(await b.held()).toEqual(['B', 'C', 'D']);
  expect([(await b.read(doomed)).deleted, (await b.read(later)).name.value]).toEqual([true, 'Later']);
});

it('shows others only public lists, and only with Premium', async () => {
  const [owner, reader] = [
    await server.signIn({ state: 'premium' }),
    await server.signIn({ state: 'trial' }),
  ];
  await putCustomList(owner, 'Private');
  await putCustomList(owner, 'Empty', { isPublic: true, monumentIds: [] });
  for (let index = 0; index < 21; index++) await putCustomList(owner, `Open ${index}`, { isPublic: true });
  const first = (await reader.get('/lists/public')).body;
  const second = (await reader.get(`/lists/public?after=${first.next}`)).body;
  const names = [...first.lists, ...second.lists].map(({ name }) => name);
  expect([new Set(names).size, names.every((name) => name.startsWith('Open'))]).toEqual([21, true]);
  expect((await owner.get('/lists/public')).body.lists).toEqual([]);
  for (const client of [server.guest, await server.signIn()])
    expect((await client.get('/lists/public')).status).toBe(403);
  await owner.delete('/me');
});

it('refuses a custom list without Premium, a bad name, and one list too many', async () => {
  const [free, owner] = [await server.signIn(), await server.signIn({ state: 'premium' })];
  const put = async (client, list, id = randomUUID()) => (await client.put(`/me/lists/${id}`, list)).status;
  expect(await put(free, customList('No'))).toBe(403);
  expect(await put(free, customList('No', { isPublic: true }), 'favourites')).toBe(400);
  for (const name of ['', '  ', 'x'.repeat(61)]) expect(await put(owner, customList(name))).toBe(400);
  const row = () => ({ userId: owner.user.id, id: randomUUID(), content: EMPTY_LIST, version: '' });
  await server.db.insert(lists).values(Array.from({ length: LIST_CEILINGS.lists }, row));
  expect(await put(owner, customList('More'))).toBe(409);
});

const secondsOn = (seconds) => new Date(server.now().getTime() + seconds * 1000);

async function sharedList(description?) {
  const [a, b, account] = await twoPhones({ state: 'premium' });
  const id = await putCustomList(account, 'Trip', description);
  await syncInTurn(a, b);
  const both = async (field) => [(await a.read(id))[field].value, (await b.read(id))[field].value];
  return { a, b, account, id, both };
}

it.each([['ab'], ['ba']])(
  'lets the later rename and privacy change win, synced in the order %s',
  async (order) => {
    const { a, b, id, both } = await sharedList({ isPublic: true });
    await a.edit((list) => renameList(list, 'Autumn', secondsOn(-30)), id);
    await b.edit((list) => renameList(list, 'Winter', secondsOn(-22)), id);
    await a.edit((list) => setListPublic(list, false, secondsOn(-20)), id);
    await a.edit((list) => setListPublic(list, true, secondsOn(-15)), id);
    await b.edit((list) => setListPublic(list, false, secondsOn(-10)), id);
    await syncInTurn(...(order === 'ab' ? [a, b, a] : [b, a, b]));
    expect([await both('name'), await both('isPublic')]).toEqual([
      ['Winter', 'Winter'],
      [false, false],
    ]);
  },
);

it('does not let a clock that runs a year ahead win from then on', async () => {
  const { a, b, id, both } = await sharedList();
  await a.edit((list) => renameList(list, 'Fast', secondsOn(365 * 86_400)), id);
  await a.sync();
  expect(await a.unsent()).toBe(0);
  await b.edit((list) => renameList(list, 'Right', secondsOn(5)), id);
  await syncInTurn(b, a);
  expect(await both('name')).toEqual(['Right', 'Right']);
});

it('takes a rename from a released phone, which only counts up from what it saw', async () => {
  const { a, b, account, id, both } = await sharedList();
  await a.edit((list) => renameList(list, 'New app', secondsOn(0)), id);
  await a.sync();
  const { list } = (await account.get(`/me/lists/${id}`)).body;
  expect(list.name).toEqual({ value: 'New app', revision: expect.toSatisfy((count) => count <= 1e9) });
  await account.put(`/me/lists/${id}`, { ...list, name: revise(list.name, 'Old app') });
  await syncInTurn(a, b);
  expect(await both('name')).toEqual(['Old app', 'Old app']);
});

it('knows that others still see a list until the server has heard of the change, even after a lost answer', async () => {
  const { a, account, id } = await sharedList();
  const mayBeSeen = async () => (await readListStates(a.db, account.user.id)).get(id).isPublicOnServer;
  await a.edit((list) => setListPublic(list, true, secondsOn(0)), id);
  expect(await mayBeSeen()).toBe(false);
  await expect(a.sync((method) => method === 'PUT' && Promise.reject(new Error('lost')))).rejects.toThrow();
  await a.edit((list) => setListPublic(list, false, secondsOn(1)), id);
  expect(await mayBeSeen()).toBe(true);
  await a.sync();
  expect(await mayBeSeen()).toBe(false);
});

it('keeps a list deleted against a stale phone, however many were deleted since', async () => {
  const { a, b, account, id } = await sharedList();
  await a.edit(() => DELETED_LIST, id);
  await a.sync();
  const tombstone = { userId: account.user.id, content: DELETED_LIST, version: '', deletedAt: secondsOn(1) };
  await server.db
    .insert(lists)
    .values(Array.from({ length: 600 }, () => ({ ...tombstone, id: randomUUID() })));
  await account.put(`/me/lists/${randomUUID()}`, DELETED_LIST);
  await b.edit((list) => withMonuments(list, 'Q940492'), id);
  await b.sync();
  expect((await b.read(id)).deleted).toBe(true);
});

it('makes a list private again on a server restored to when it was public', async () => {
  const { a, account, id } = await sharedList({ isPublic: true });
  const shown = await a.read(id);
  await a.edit((list) => setListPublic(list, false, secondsOn(0)), id);
  await a.sync();
  await server.db.update(lists).set({ content: shown, publishedAt: server.now() }).where(eq(lists.id, id));
  const [{ records }] = await server.db.select().from(deletions).where(eq(deletions.userId, account.user.id));
  await deleteListsAgain(server, account.user.id, records);
  const [row] = await server.db.select().from(lists).where(eq(lists.id, id));
  expect([row.content.isPublic.value, row.publishedAt]).toEqual([false, null]);
});

it('sends a change that was made while the one before it was being refused', async () => {
  const { a, b, id } = await sharedList({ isPublic: true });
  await a.edit((list) => setListPublic(renameList(list, 'a\nb', secondsOn(0)), false, secondsOn(0)), id);
  await a.sync(
    (method) => method === 'PUT' && a.edit((list) => renameList(list, 'Mended', secondsOn(1)), id),
  );
  await syncInTurn(a, b);
  expect((await b.read(id)).name.value).toBe('Mended');
});

it('serves others neither invented monuments nor more than a list may hold', async () => {
  const [owner, reader] = [
    await server.signIn({ state: 'premium' }),
    await server.signIn({ state: 'trial' }),
  ];
  const invented = (count) => Array.from({ length: count }, (_, at) => `Invented${at}`);
  const real = STARTER_MONUMENTS.slice(0, LIST_LIMITS.monuments + 50).map(({ id }) => id);
  const flood = await owner.put(
    `/me/lists/${randomUUID()}`,
    customList('Flood', { isPublic: true, monumentIds: invented(500) }),
  );
  expect([flood.status, flood.body.error?.code]).toEqual([400, 'unknown_monuments']);
  await putCustomList(owner, 'Hollow', { isPublic: true, monumentIds: invented(3) });
  await putCustomList(owner, 'Long', { isPublic: true, monumentIds: [...invented(1), ...real] });
  const served = (await reader.get('/lists/public')).body.lists.filter(
    ({ ownerId }) => ownerId === owner.user.id,
  );
  expect(served).toMatchObject([{ name: 'Long', monumentIds: real.slice(0, LIST_LIMITS.monuments - 1) }]);
  await owner.delete('/me');
});

it('refuses a new name that hides, steers or, in public, offends; and never holds up making a list private', async () => {
  const owner = await server.signIn({ state: 'premium' });
  const put = (list, id = randomUUID()) => owner.put(`/me/lists/${id}`, list);
  for (const name of ['\u3164', 'a\u202eb', 'a\u001b[2J', `a${'\n'.repeat(38)}b`])
    expect((await put(customList(name))).status).toBe(400);
  expect((await put(customList('Fuck'))).status).toBe(200);
  expect((await put(customList('Fuck', { isPublic: true }))).body.error?.code).toBe('offensive_text');

  const id = await putCustomList(owner, 'Fine', { isPublic: true });
  const { list } = (await owner.get(`/me/lists/${id}`)).body;
  const { body } = await put(setListPublic(renameList(list, 'a\nb', secondsOn(0)), false, secondsOn(0)), id);
  expect([body.list.name.value, body.list.isPublic.value, body.refusal]).toEqual(['Fine', false, 'bad_name']);
});

it('refuses to let an account grow past its room for lists, and lets it shrink', async () => {
  const { a, account, id } = await sharedList();
  const content = { ...EMPTY_LIST, filler: 'x'.repeat(LIST_CEILINGS.accountBytes) };
  await server.db.insert(lists).values({ userId: account.user.id, id: randomUUID(), content, version: '' });
  const put = async (list) => (await account.put(`/me/lists/${id}`, list)).body.error?.code;
  expect(await put(withMonuments(await a.read(id), 'Q940492'))).toBe('too_many');
  expect(await put(removeFromList(await a.read(id), () => true))).toBeUndefined();
});

it('after a lapse takes earlier edits, withdrawal and deletion, and keeps the rest on the phone', async () => {
  const [a, b, account] = await twoPhones({ state: 'premium' });
  const [shown, offline, late] = [randomUUID(), randomUUID(), randomUUID()];
  await a.edit(() => customList('Shown', { isPublic: true }), shown);
  await a.sync();
  await a.edit(() => customList('Made offline'), offline);
  server.advanceClock(40 * DAY_MS);
  const editedAt = server.now().toISOString();
  await a.edit(() => customList('Too late', { editedAt }), late);
  await a.edit(
    (list) => ({ ...list, editedAt, name: revise(list.name, 'No'), isPublic: revise(list.isPublic, false) }),
    shown,
  );
  await syncInTurn(a, b);
  expect(await b.read(shown)).toMatchObject({ name: { value: 'Shown' }, isPublic: { value: false } });
  expect([await b.held(offline), await b.held(late), await a.held(late)]).toEqual([
    ['Q266698'],
    [],
    ['Q266698'],
  ]);

  await b.edit(() => DELETED_LIST, offline);
  await account.put('/local/entitlement', { state: 'lapsed' });
  await syncInTurn(b, a);
  expect((await a.read(offline)).deleted).toBe(true);
  await account.put('/local/entitlement', { state: 'premium' });
  expect(await a.sync()).not.toContain('PUT');
  expect(await ownedLists.countFailed(a.db, account.user.id)).toBe(2);
  await ownedLists.retryFailed(a.db, account.user.id);
  await syncInTurn(a, b);
  expect([await b.held(late), await a.unsent()]).toEqual([['Q266698'], 0]);
});
