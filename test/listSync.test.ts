import { randomUUID } from 'node:crypto';
import { removeFromList, revise } from '@castles/core/lists/edit';
import { DELETED_LIST, EMPTY_LIST, monumentIdsOf } from '@castles/core/lists/merge';
import { LIST_CEILINGS } from '@castles/core/models/list';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { putList, readList } from '@/data/lists/listStore';
import { ownedLists } from '@/data/lists/ownedLists';
import { syncLists } from '@/data/lists/syncLists.service';
import { createCall } from '@/services/api/transport';
import { migrateDatabase } from '@/services/database/migrate';
import { sqlDatabase } from '@/services/database/sqlDatabase';
import { sqliteDriver } from '../mobile/test/support/sqliteDriver';
import { lists } from '../server/src/db/schema/lists';
import { customList, putCustomList, withMonuments } from '../server/test/support/community';
import { startTestServer } from '../server/test/support/testServer';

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
  await syncInTurn(a, b);
  expect([await b.held(late), await a.unsent()]).toEqual([['Q266698'], 0]);
});
