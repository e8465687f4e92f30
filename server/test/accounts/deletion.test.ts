import { randomUUID } from 'node:crypto';
import { KARLSTEJN } from '@castles/core/test/places';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { rowsOf } from '../../src/db/database';
import { tidyAccounts } from '../../src/features/accounts/housekeeping';
import { apiClient } from '../support/apiClient';
import { listOf } from '../support/furnishedAccount';
import { newDevice, startAccountsServer } from './support/accountsServer';
import { tablesHolding } from './support/everyRow';
import { PUBLIC_URL } from './support/outsideServices';

let server;
beforeAll(async () => void (server = await startAccountsServer()));
afterAll(() => server.close());

const tidy = () => tidyAccounts(server, server.app.log);
const clientOf = ({ accessToken }) => apiClient(server.url, accessToken);

/** Every foreign key, as the child's table and columns and the parent's. */
const foreignKeys = () =>
  rowsOf(
    server.db,
    sql`select conrelid::regclass::text as child, confrelid::regclass::text as parent, confdeltype as "onDelete",
      (select json_object_agg(c.attname, p.attname) from unnest(conkey, confkey) as pair(c, p)
        join pg_attribute c on (c.attrelid, c.attnum) = (conrelid, pair.c)
        join pg_attribute p on (p.attrelid, p.attnum) = (confrelid, pair.p)) as columns
      from pg_constraint where contype = 'f'`,
  );

const SAMPLES = {
  uuid: randomUUID,
  text: randomUUID,
  bool: () => false,
  timestamptz: () => '2026-06-01T10:00Z',
};

/** Gives the user a row in each table that descends from `users`, whichever feature it belongs to. */
async function fillEveryTable(userId) {
  const keys = await foreignKeys();
  const tables = new Set(['users']);
  for (const table of tables)
    keys.filter(({ parent }) => parent === table).forEach(({ child }) => tables.add(child));
  const rows = { users: { id: userId }, monuments: KARLSTEJN };

  async function rowIn(table) {
    if (rows[table]) return rows[table];
    const required = await rowsOf(
      server.db,
      sql`select column_name as name, udt_name as type from information_schema.columns
        where table_name = ${table} and is_nullable = 'NO' and column_default is null and is_identity = 'NO'
          and is_generated = 'NEVER'`,
    );
    const sampleOf = (type) => SAMPLES[type]?.() ?? (/^(_|json)/.test(type) ? [] : '1');
    const values = Object.fromEntries(required.map(({ name, type }) => [name, sampleOf(type)]));
    if (table === 'lists') values.content = listOf('Sample', [KARLSTEJN]);
    for (const { parent, columns } of keys.filter((key) => key.child === table && key.parent !== table)) {
      const referred = await rowIn(parent);
      for (const [own, theirs] of Object.entries(columns)) values[own] = referred[theirs];
    }
    const [name, names] = [sql.identifier(table), sql.join(Object.keys(values).map(sql.identifier), sql`, `)];
    const given = sql`json_populate_record(null::${name}, ${JSON.stringify(values)}::text::json)`;
    [rows[table]] = await rowsOf(
      server.db,
      sql`insert into ${name} (${names}) select ${names} from ${given} returning *`,
    );
    return rows[table];
  }

  for (const table of tables) await rowIn(table);
  return [...tables].sort();
}

describe('deleting an account', () => {
  it('leaves only the note that its id is deleted, and all of another user’s', async () => {
    const [email, subject] = ['leaver@example.org', randomUUID()];
    const [phone, tablet] = [await server.signIn({ email, subject }), await server.signIn({ email })];
    const other = await server.signIn();
    await server.askForLink(email, newDevice());
    const tables = await fillEveryTable(phone.user.id);
    await fillEveryTable(other.user.id);
    expect(tables).toEqual(expect.arrayContaining(['visits', 'sessions']));
    const holdingOther = await tablesHolding(server.db, other.user.id);
    expect(await tablesHolding(server.db, phone.user.id)).toEqual(holdingOther);

    expect((await phone.delete('/me')).status).toBe(204);
    expect(await tablesHolding(server.db, email, subject)).toEqual([]);
    expect(await tablesHolding(server.db, phone.user.id)).toEqual(['deletions']);
    expect(await tablesHolding(server.db, other.user.id)).toEqual(holdingOther);
    expect((await tablet.get('/me')).status).toBe(401);
    expect((await server.signIn({ email, subject })).user.id).not.toBe(phone.user.id);
  });

  it('reaches every column that names a user, since each is a foreign key', async () => {
    const named = await rowsOf(
      server.db,
      sql`select table_name as "table", column_name as "column" from information_schema.columns
        where table_schema = 'public' and column_name ~ '(user|owner|author|reporter|block(er|ed))_id$'`,
    );
    const keys = (await foreignKeys()).filter(({ onDelete }) => ['c', 'n'].includes(onDelete));
    expect(named.length).toBeGreaterThan(2);
    expect(
      named.filter(({ table, column }) => !keys.some((key) => key.child === table && column in key.columns)),
    ).toEqual([{ table: 'deletions', column: 'user_id' }]);
  });

  it('is told to a phone without a token, and never gives that phone the old id again', async () => {
    const [gone, living] = [await server.byEmail('gone@example.org'), await server.signIn()];
    await clientOf(gone).delete('/me');
    const { body } = await apiClient(server.url, gone.accessToken).post('/auth/deleted', {
      ids: [gone.user.id, living.user.id, randomUUID()],
    });
    expect(body.deleted).toEqual([{ id: gone.user.id, deletedAt: expect.any(String) }]);
    const afresh = await server.byEmail('gone@example.org', { recoveryKey: gone.recoveryKey });
    expect(afresh.user.id).not.toBe(gone.user.id);
  });

  it('revokes Apple’s token', async () => {
    await clientOf(await server.byProvider('apple', { sub: 'a1' })).delete('/me');
    expect(server.provider.state.revoked).toContain('refresh-a1');
    expect(await tablesHolding(server.db, 'refresh-a1')).toEqual([]);
  });

  it('goes ahead while Apple is down, and revokes later', async () => {
    const client = clientOf(await server.byProvider('apple', { sub: 'a2' }));
    server.provider.state.isDown = true;
    expect((await client.delete('/me')).status).toBe(204);
    await tidy();
    server.provider.state.isDown = false;
    expect(server.provider.state.revoked).not.toContain('refresh-a2');
    await tidy();
    expect(server.provider.state.revoked).toContain('refresh-a2');
    expect(await tablesHolding(server.db, 'refresh-a2')).toEqual([]);
  });
});

describe('the deletion page', () => {
  it('deletes by a mailed link, but only once the button on its page is pressed', async () => {
    const client = await server.signIn({ email: 'web@example.org', state: 'premium' });
    await client.patch('/me', { displayName: '<script>x</script>' });
    await server.postForm('/delete-account', { email: 'Web@example.org' });
    const { path, code } = server.lastMail();
    const page = `${(await server.guest.get(path)).body}`;
    expect(page).toContain('goes on billing');
    expect(page).not.toContain('<script>');
    expect((await server.redeem('email', code)).status).toBe(401);
    expect((await client.get('/me')).status).toBe(200);

    expect((await server.postForm('/delete-account/confirm', { code })).status).toBe(200);
    expect((await client.get('/me')).status).toBe(401);
  });

  it('says that it is deleted after a double tap, and leaves a later account alone', async () => {
    const email = 'twice@example.org';
    await server.signIn({ email });
    await server.postForm('/delete-account', { email });
    const { path, code } = server.lastMail();
    const confirm = async () => (await server.postForm('/delete-account/confirm', { code })).text();
    const pages = await Promise.all([confirm(), confirm()]);
    expect(await tablesHolding(server.db, email)).toEqual([]);

    const later = await server.signIn({ email });
    pages.push(await confirm(), `${(await server.guest.get(path)).body}`);
    for (const page of pages) expect(page).toContain('Your account is deleted');
    expect((await later.get('/me')).status).toBe(200);
  });

  it('deletes after signing in with Apple', async () => {
    const client = clientOf(await server.byProvider('apple', { sub: 'a3' }));
    const away = await server.postForm('/delete-account', { provider: 'apple' });
    const back = await server.callBack(
      'apple',
      await server.provider.approve(away.headers.get('location'), { sub: 'a3' }),
    );
    const { origin, searchParams } = new URL(back.headers.get('location'));
    expect(origin).toBe(PUBLIC_URL);
    await server.postForm('/delete-account/confirm', { code: searchParams.get('code') });
    expect((await client.get('/me')).status).toBe(401);
    expect(server.provider.state.revoked).toContain('refresh-a3');
  });

  it('takes no sign-in link, and no address that the account never proved', async () => {
    const email = 'unproved@example.org';
    const client = clientOf(await server.byProvider('google', { sub: 'g1', email, email_verified: false }));
    await server.postForm('/delete-account', { email });
    expect(`${(await server.guest.get(server.lastMail().path)).body}`).toContain('There is no such account');
    expect((await server.postForm('/delete-account/confirm', { code: server.lastMail().code })).status).toBe(
      410,
    );
    expect((await client.get('/me')).status).toBe(200);

    await server.byEmail(email);
    await server.askForLink(email, newDevice());
    expect((await server.postForm('/delete-account/confirm', { code: server.lastMail().code })).status).toBe(
      410,
    );
  });

  it('keeps a mistyped address in the form, in the browser’s language', async () => {
    const page = await (await server.postForm('/delete-account?language=cs', { email: 'eva"@' })).text();
    expect(page).toContain('překlep');
    expect(page).toContain('value="eva&#34;@"');
  });
});

it('forgets an address whose link was never used', async () => {
  await server.askForLink('passer-by@example.org', newDevice());
  await tidy();
  expect(await tablesHolding(server.db, 'passer-by')).toEqual(['proofs']);
  server.advanceClock(15 * 60_000);
  await tidy();
  expect(await tablesHolding(server.db, 'passer-by')).toEqual([]);
});
