import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@castles/core/durations';
import { DELETED_LIST } from '@castles/core/lists/merge';
import { STARTER_MONUMENTS } from '@castles/core/test/places';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { monuments } from '../src/db/schema/catalogue';
import { guestbookEntries } from '../src/db/schema/guestbook';
import { lists } from '../src/db/schema/lists';
import { blocks, reports } from '../src/db/schema/moderation';
import { curate } from './curator/support/curate';
import { putCustomList } from './support/community';
import { startTestServer } from './support/testServer';

let server;
beforeAll(async () => void (server = await startTestServer({ samples: true })));
afterAll(() => server.close());

const unused = STARTER_MONUMENTS.map(({ id }) => id).filter((id) => id !== 'Q266698');
const premium = (who?) => server.signIn({ state: 'premium', ...who });

async function syncVisit(client, monumentId, change = {}) {
  server.advanceClock(10);
  const stamp = server.now().toISOString();
  const visit = { id: randomUUID(), monumentId, method: 'manual', visitedAt: '2020-05-01T10:00:00Z' };
  const sent = { ...visit, createdAt: stamp, updatedAt: stamp, deleted: false, ...change };
  expect((await client.post('/sync', { cursor: null, visits: [sent] })).body.rejected).toEqual([]);
  return sent.id;
}

async function write(client, monumentId, text) {
  const visitId = await syncVisit(client, monumentId);
  return { visitId, ...(await client.post(`/guestbook/${monumentId}`, { visitId, text })).body };
}

/** Puts entries straight into the database, as an earlier release or a long life would have. */
const store = ({ user }, monumentId, texts, createdAt = server.now()) =>
  server.db
    .insert(guestbookEntries)
    .values(texts.map((text) => ({ userId: user.id, visitId: randomUUID(), monumentId, text, createdAt })))
    .returning();
const numbered = (length) => Array.from({ length }, (_, index) => `${index}`);
const report = (client, { id }) => client.post('/reports', { kind: 'entry', id, reason: 'spam' });

const textsIn = async (client, monumentId) =>
  (await client.get(`/guestbook/${monumentId}`)).body.entries.map(({ text }) => text);

describe("the visitors' book", () => {
  it('takes one entry for each own visit to that monument, and shows nothing private', async () => {
    const [id, elsewhere] = unused.splice(0, 2);
    const author = await premium({ email: 'jana.novak@example.org' });
    const visitId = await syncVisit(author, id);
    const post = (client, at, visit = visitId) =>
      client.post(`/guestbook/${at}`, { visitId: visit, text: ' Hezké ' });

    expect((await post(server.guest, id)).status).toBe(401);
    for (const refused of [
      post(await premium(), id),
      post(author, elsewhere),
      post(author, id, randomUUID()),
    ]) {
      expect((await refused).body.error.code).toBe('no_such_visit');
    }
    const statuses = (await Promise.all([post(author, id), post(author, id)])).map(({ status }) => status);
    expect(statuses.sort()).toEqual([200, 409]);

    const { entries } = (await server.guest.get(`/guestbook/${id}`)).body;
    expect(Object.keys(entries[0]).sort()).toEqual([
      'createdAt',
      'displayName',
      'id',
      'monumentId',
      'text',
      'userId',
    ]);
    expect(entries[0].text).toBe('Hezké');
    expect(JSON.stringify(entries)).not.toMatch(/@|novak/i);
    expect((await (await premium()).delete(`/guestbook/${id}/${entries[0].id}`)).status).toBe(404);
    expect((await author.delete(`/guestbook/${id}/${entries[0].id}`)).status).toBe(204);
    expect((await post(author, id)).status).toBe(200);
  });

  it('counts 300 characters as people do', async () => {
    const [id, author] = [unused.pop(), await premium()];
    const visitId = await syncVisit(author, id);
    const statusOf = async (text) => (await author.post(`/guestbook/${id}`, { visitId, text })).status;
    for (const text of ['a'.repeat(301), '', ' \n\u200b', 'a\u0000', '\u3164', 'a\u202eb', 'a\u001b[2J']) {
      expect(await statusOf(text)).toBe(400);
    }
    expect(await statusOf('👨‍👩‍👧‍👦'.repeat(300))).toBe(200);
  });

  it('gives five entries for free, and pages to Premium', async () => {
    const [id, author] = [unused.pop(), await premium()];
    await store(author, id, numbered(27));
    const first = (await author.get(`/guestbook/${id}`)).body;
    const second = (await author.get(`/guestbook/${id}?after=${first.next}`)).body;
    expect(new Set([...first.entries, ...second.entries].map(({ text }) => text)).size).toBe(27);
    expect(second.next).toBeNull();
    const free = (await server.guest.get(`/guestbook/${id}?after=${first.next}`)).body;
    expect(free).toEqual({ entries: first.entries.slice(0, 5), hasMore: true, next: null });
    expect((await server.guest.get('/guestbook/Q0')).status).toBe(404);
  });

  it.each([
    ['reports', report],
    ['blocks', (client, { userId }) => client.put(`/blocks/${userId}`)],
  ])('shows no older entries to a free user who %s the latest', async (_, object) => {
    const [id, reader] = [unused.pop(), await server.signIn()];
    await store(await premium(), id, numbered(5), new Date(0));
    for (const entry of await store(await premium(), id, numbered(5))) await object(reader, entry);
    expect((await reader.get(`/guestbook/${id}`)).body).toEqual({ entries: [], hasMore: true, next: null });
    await reader.delete('/me');
  });

  it.each(['What a fucking climb', 'Zkurvený kopec'])('refuses %j', async (text) => {
    expect((await write(await premium(), unused.pop(), text)).error.code).toBe('offensive_text');
  });

  it('takes 20 entries of one author in a book, also when they race or are moved there', async () => {
    const [id, elsewhere, author] = [unused.pop(), unused.pop(), await premium()];
    await store(author, id, numbered(19));
    const written = await Promise.all(numbered(4).map((text) => write(author, id, text)));
    expect(written.flatMap(({ error }) => error?.code ?? [])).toEqual(Array(3).fill('book_full'));
    const { visitId } = await write(author, elsewhere, 'Moved');
    await syncVisit(author, id, { id: visitId });
    expect(await textsIn(author, elsewhere)).toEqual(['Moved']);
  });

  it.each([
    [100, 0, 'day_full'],
    [5000, 2, 'account_full'],
  ])('takes %d entries of an author that are %d days old, and then says %s', async (most, days, code) => {
    const author = await premium();
    await store(author, unused.pop(), numbered(most - 1), new Date(server.now() - days * DAY_MS));
    expect((await write(author, unused.pop(), 'Last')).text).toBe('Last');
    expect((await write(author, unused.pop(), 'Too many')).error.code).toBe(code);
  });

  it('follows a visit that is moved or deleted, and a monument that is merged', async () => {
    const [first, second, survivor] = unused.splice(0, 3);
    const author = await premium();
    const { visitId } = await write(author, first, 'Mine');
    await syncVisit(author, second, { id: visitId });
    expect([await textsIn(server.guest, first), await textsIn(server.guest, second)]).toEqual([[], ['Mine']]);
    expect((await author.get(`/me/entries/${visitId}`)).body.entry).toMatchObject({ monumentId: second });
    expect((await (await premium()).get(`/me/entries/${visitId}`)).body).toEqual({ entry: null });
    await server.db
      .update(monuments)
      .set({ retired: true, mergedInto: survivor })
      .where(eq(monuments.id, second));
    expect(await textsIn(server.guest, survivor)).toEqual(['Mine']);
    await syncVisit(author, second, { id: visitId, deleted: true });
    expect(await textsIn(server.guest, survivor)).toEqual([]);
    expect((await author.post(`/guestbook/${second}`, { visitId, text: 'Again' })).status).toBe(404);
  });
});

describe('moderation', () => {
  const listNamed = async (client, name) =>
    (await client.get('/lists/public')).body.lists.find((list) => list.name === name);

  it('keeps a blocked author out of sight for the blocker alone', async () => {
    const [id, author, reader] = [unused.pop(), await premium(), await premium()];
    await write(author, id, 'Rude');
    await putCustomList(author, 'Rude list', { isPublic: true });
    expect((await reader.put(`/blocks/${reader.user.id}`)).status).toBe(400);
    expect((await reader.put(`/blocks/${randomUUID()}`)).status).toBe(404);
    expect((await reader.put(`/blocks/${author.user.id}`)).status).toBe(204);
    expect([await textsIn(reader, id), await listNamed(reader, 'Rude list')]).toEqual([[], undefined]);
    expect(await textsIn(server.guest, id)).toEqual(['Rude']);
    expect((await reader.get('/blocks')).body.users).toEqual([
      { id: author.user.id, displayName: author.user.displayName },
    ]);
    await reader.delete(`/blocks/${author.user.id}`);
    expect(await textsIn(reader, id)).toEqual(['Rude']);
  });

  it('lists reports as inert text, and hides or keeps each item', async () => {
    const [id, author, reader, other] = [unused.pop(), await premium(), await premium(), await premium()];
    const [entry] = await store(author, id, ['Bad\u001b[2J\u009b31m\r\n\u202eline']);
    expect(await textsIn(other, id)).toEqual(['Bad[2J31m\nline']);
    await putCustomList(author, 'Spam list', { isPublic: true });
    const list = await listNamed(reader, 'Spam list');
    for (const [kind, item] of [
      ['entry', entry],
      ['entry', entry],
      ['list', list],
    ]) {
      expect((await reader.post('/reports', { kind, id: item.id, reason: 'spam' })).status).toBe(204);
    }
    expect([await textsIn(reader, id), await listNamed(reader, 'Spam list')]).toEqual([[], undefined]);

    const { output } = await curate(server.db, ['moderation']);
    expect(output).toContain('"Bad\\u001b[2J\\u{9b}31m\\r\\n\\u{202e}line"\n  spam × 1');
    expect(output).toContain(`${list.id}  list of 1 monuments`);
    await expect(curate(server.db, ['moderation', 'hide', entry.id, 'typo'])).rejects.toThrow('"typo"');
    expect(await textsIn(other, id)).toHaveLength(1);

    await curate(server.db, ['moderation', 'hide', entry.id, list.id]);
    expect([await textsIn(server.guest, id), (await other.get(`/lists/public/${list.id}`)).status]).toEqual([
      [],
      404,
    ]);
    expect((await author.get(`/guestbook/${id}/mine`)).body.entries).toMatchObject([{ isHidden: true }]);
    expect((await curate(server.db, ['moderation'])).output).toBe('No open reports.');
    await curate(server.db, ['moderation', 'keep', list.id]);
    expect(await listNamed(other, 'Spam list')).toBeDefined();
  });

  it('mails each report to the curator once, also after the relay has failed', async () => {
    const reader = await server.signIn();
    const [first, second] = await store(await premium(), unused.pop(), ['Buy now', 'Buy more']);
    const mailsAbout = async ({ id, text }) =>
      (await server.guest.get('/local/mail')).body.mail.filter(
        (mail) => mail.to === 'curator@example.org' && mail.text.includes(id) && mail.text.includes(text),
      );
    const failure = vi.spyOn(server.app, 'mailCurator').mockRejectedValue(new Error('The relay is down'));
    await report(reader, first);
    await expect.poll(() => JSON.stringify(failure.mock.calls)).toContain(first.id);
    failure.mockRestore();
    await report(reader, second);
    await expect.poll(() => mailsAbout(second)).toHaveLength(1);
    expect(await mailsAbout(first)).toHaveLength(1);
  });

  it('takes 100 reports a day from one account', async () => {
    const reader = await server.signIn();
    const [last, surplus, ...earlier] = await store(await premium(), unused.pop(), numbered(101));
    const handled = { reporterId: reader.user.id, reason: 'spam', handled: true, createdAt: server.now() };
    await server.db.insert(reports).values(earlier.map(({ id }) => ({ ...handled, entryId: id })));
    expect([(await report(reader, last)).status, (await report(reader, surplus)).status]).toEqual([204, 429]);
  });

  it.each([
    ['the entry', (author, { id, monumentId }) => author.delete(`/guestbook/${monumentId}/${id}`)],
    [
      'its visit',
      (author, { visitId, monumentId }) => syncVisit(author, monumentId, { id: visitId, deleted: true }),
    ],
  ])('keeps a hidden entry out after its author deletes %s, until the curator relents', async (_, remove) => {
    const [id, elsewhere, author] = [unused.pop(), unused.pop(), await premium()];
    const entry = await write(author, id, 'Call 777 000 111');
    await curate(server.db, ['moderation', 'hide', entry.id]);
    await remove(author, entry);
    expect((await author.get(`/guestbook/${id}/mine`)).body.entries).toEqual([]);
    expect(await server.db.$count(guestbookEntries, eq(guestbookEntries.text, entry.text))).toBe(0);

    for (const again of [
      await write(author, id, 'Call me'),
      await write(author, elsewhere, 'call 777000111!'),
    ]) {
      expect(again.error?.code).toBe('hidden_by_curator');
    }
    expect((await write(author, elsewhere, 'Nice view')).text).toBe('Nice view');
    await curate(server.db, ['moderation', 'keep', entry.id]);
    await write(author, id, 'Sorry');
    expect(await textsIn(server.guest, id)).toEqual(['Sorry']);
  });

  it('keeps a hidden list out when its owner deletes it and makes it anew', async () => {
    const [author, reader] = [await premium(), await premium()];
    const id = await putCustomList(author, 'Cheap loans', { isPublic: true });
    await curate(server.db, ['moderation', 'hide', (await listNamed(reader, 'Cheap loans')).id]);
    expect((await author.put(`/me/lists/${id}`, DELETED_LIST)).status).toBe(200);
    const names = ['CHEAP loans!', 'Fine ruins'];
    for (const name of names) await putCustomList(author, name, { isPublic: true });
    expect(await Promise.all(names.map((name) => listNamed(reader, name)))).toMatchObject([
      undefined,
      { name: 'Fine ruins' },
    ]);
  });

  it("deletes an account's entries, lists, reports and blocks with it", async () => {
    const [id, leaver, other] = [unused.pop(), await premium(), await premium()];
    const counts = () =>
      Promise.all([guestbookEntries, lists, reports, blocks].map((table) => server.db.$count(table)));
    const others = await write(other, id, 'Stays');
    const before = await counts();
    const own = await write(leaver, id, 'Goes');
    await putCustomList(leaver, 'Goes too');
    for (const [client, entry] of [
      [leaver, others],
      [other, own],
    ]) {
      await client.post('/reports', { kind: 'entry', id: entry.id, reason: 'other' });
      await client.put(`/blocks/${entry.userId}`);
    }
    expect(await counts()).toEqual([before[0] + 1, before[1] + 1, before[2] + 2, before[3] + 2]);
    await leaver.delete('/me');
    expect(await counts()).toEqual(before);
  });
});

it('has samples in the stand-in that all say so', async () => {
  const reader = await premium();
  const book = await textsIn(reader, 'Q266698');
  const titles = (await reader.get('/events')).body.events.map(({ title }) => title);
  expect(Math.min(book.length, titles.length)).toBeGreaterThan(5);
  for (const text of [...book, ...titles]) expect(text).toMatch(/^Sample/);
});
