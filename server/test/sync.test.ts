import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { KARLSTEJN, northOf } from '../../core/test/places';
import { DIARY_LIMITS } from '../../core/src/api/sync';
import { readByDays, readByIds } from '../src/features/sync/queries';
import { MARKS_KEPT } from '../src/features/sync/writeVisits';
import { pastVisits } from './support/furnishedAccount';
import { startTestServer } from './support/testServer';

const HOUR_MS = 3_600_000;

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const ago = (ms) => new Date(server.now() - ms).toISOString();
const visit = (more = {}) => ({ ...pastVisits(1)[0], note: null, ...more });
const manual = (more) =>
  visit({
    method: 'manual',
    visitedAt: '2005-06-10T10:00:00Z',
    createdAt: ago(0),
    updatedAt: ago(0),
    ...more,
  });
const sync = async (user, visits = [], cursor = null) => (await user.post('/sync', { cursor, visits })).body;
const diaryOf = async (user) => (await sync(user)).visits.filter(({ deleted }) => !deleted);

describe('POST /sync', () => {
  it('keeps notes and numbers exactly as sent', async () => {
    const user = await server.signIn();
    const notes = [
      'NULL',
      '',
      '{"a",b}',
      'back\\slash \\n',
      'two\nlines\tand \u0001',
      "'); --",
      'Křivoklát 🏰',
    ];
    const sent = notes.map((note, index) =>
      visit({ note, visitedAt: ago(index * 48 * HOUR_MS), accuracyM: 10 ** -(index * 2) / 3 }),
    );
    await sync(user, sent);
    expect(await diaryOf(user)).toEqual(sent);
  });

  it('keeps a time to the millisecond in every year that it accepts', async () => {
    const user = await server.signIn();
    const times = [
      '0001-01-01T00:00:00.001Z',
      '1969-12-31T23:59:59.999Z',
      '2026-03-29T01:00:00.003Z',
      '9999-12-30T12:00:00.997Z',
    ];
    await sync(
      user,
      times.map((time) => visit({ visitedAt: time, createdAt: time })),
    );
    const stored = (await diaryOf(user)).map(({ visitedAt, createdAt }) => [visitedAt, createdAt]);
    expect(stored).toEqual(times.map((time) => [time, time]));
  });

  it('changes nothing when a request is repeated, even with a stamp from the future', async () => {
    const user = await server.signIn();
    const batch = [visit({ updatedAt: '2099-01-01T00:00:00Z' })];
    const first = await sync(user, batch);
    expect(Date.parse(first.visits[0].updatedAt)).toBeLessThanOrEqual(+server.now());
    expect(await sync(user, batch)).toEqual(first);
    expect(await sync(user, [], first.cursor)).toEqual({
      cursor: first.cursor,
      more: false,
      visits: [],
      rejected: [],
    });
  });

  it.each([
    [
      'the later edit',
      { note: 'Old' },
      { note: 'New', updatedAt: '2026-02-01T00:00:00.000Z' },
      { note: 'New' },
    ],
    [
      'a deletion, in a tie',
      { note: 'Kept?' },
      { deleted: true },
      { deleted: true, note: null, lat: null, accuracyM: null },
    ],
    ['the same text, in a tie', { note: 'A' }, { note: 'B' }, { note: 'B' }],
  ])('lets %s win in either order', async (_, one, other, expected) => {
    for (const order of [
      [one, other],
      [other, one],
    ]) {
      const user = await server.signIn();
      const base = visit({ updatedAt: '2026-01-01T00:00:00.000Z' });
      for (const change of order) await sync(user, [{ ...base, ...change }]);
      expect((await sync(user)).visits).toMatchObject([expected]);
    }
  });

  it('does not revive a deleted visit when older requests, stamped in the future, arrive late', async () => {
    const user = await server.signIn();
    const made = visit({ createdAt: '2099-01-01T00:00:00.000Z', updatedAt: '2099-01-01T00:00:00.000Z' });
    await sync(user, [{ ...made, deleted: true, updatedAt: '2099-01-02T00:00:00.000Z' }]);
    await sync(user, [made]);
    await sync(user, [{ ...made, note: 'Older', updatedAt: '2099-01-01T06:00:00.000Z' }]);
    expect(await diaryOf(user)).toEqual([]);
  });

  it('changes only the note of a GPS visit', async () => {
    const user = await server.signIn();
    const made = visit();
    await sync(user, [made]);
    const moved = { monumentId: 'Q940492', visitedAt: ago(0), lat: 1, method: 'manual' };
    await sync(user, [{ ...made, ...moved, note: 'Edited', updatedAt: ago(0) }]);
    expect(await diaryOf(user)).toMatchObject([{ ...made, note: 'Edited', updatedAt: expect.any(String) }]);
  });

  it('rejects each bad visit with its cause, and takes the good ones beside it', async () => {
    const user = await server.signIn();
    const bad = [
      [visit({ note: 'x'.repeat(501) }), 'invalid'],
      [visit({ note: 'a\u0000' }), 'invalid'],
      [visit({ visitedAt: '0000-01-01T00:00:00Z' }), 'invalid'],
      [null, 'invalid'],
      [visit({ note: `a${'\u0301'.repeat(15)}`.repeat(500) }), 'invalid'],
      [visit({ monumentId: 'Q0' }), 'unknown_monument'],
      [visit({ lat: null }), 'missing_fix'],
      [visit(northOf(KARLSTEJN, 1100)), 'too_far'],
      [manual(), 'premium_required'],
    ];
    const good = visit({ ...northOf(KARLSTEJN, 900), note: '👨‍👩‍👧'.repeat(500) });
    const { visits, rejected } = await sync(user, [...bad.map(([sent]) => sent), good]);
    expect(rejected).toEqual(bad.map(([sent, code]) => ({ id: sent?.id ?? null, code })));
    expect(visits).toEqual([good]);
  });

  it('takes manual visits from 1900 to now', async () => {
    const user = await server.signIn({ state: 'premium' });
    const dates = ['1899-12-31T22:59:00Z', '1899-12-31T23:00:00Z', ago(0), ago(-24 * HOUR_MS)];
    const { rejected } = await sync(
      user,
      dates.map((visitedAt) => manual({ visitedAt })),
    );
    expect(rejected.map(({ code }) => code)).toEqual(['too_early', 'future_date']);
    expect(await diaryOf(user)).toHaveLength(2);
  });

  it('after a lapse takes a manual visit made in time, and then only its deletion', async () => {
    const user = await server.signIn({ state: 'premium' });
    server.advanceClock(HOUR_MS);
    await user.put('/local/entitlement', { state: 'lapsed' });
    server.advanceClock(72 * HOUR_MS);
    const madeAt = (hours) => manual({ createdAt: ago(hours * HOUR_MS), updatedAt: ago(hours * HOUR_MS) });
    const [cached, late] = [madeAt(49), madeAt(47)];
    expect((await sync(user, [cached, late])).rejected).toEqual([{ id: late.id, code: 'premium_required' }]);
    expect((await sync(user, [{ ...cached, note: 'Edit', updatedAt: ago(0) }])).rejected).toHaveLength(1);
    await sync(user, [{ ...cached, deleted: true, updatedAt: ago(0) }]);
    expect(await diaryOf(user)).toEqual([]);
  });

  it('keeps one visit to a monument on a Prague day, with the note of a further one', async () => {
    const user = await server.signIn();
    const at = (visitedAt, more?) => visit({ visitedAt, ...more });
    const [dayBefore, first] = [at('2026-07-01T21:59:00Z'), at('2026-07-01T22:00:00Z')];
    const further = [at('2026-07-02T10:00:00Z', { note: 'Mine' }), at('2026-07-02T21:59:00Z')];
    for (const sent of [dayBefore, first, ...further]) await sync(user, [sent]);
    expect(await diaryOf(user)).toMatchObject([{ id: dayBefore.id }, { id: first.id, note: 'Mine' }]);
  });

  it('pages at 1,000 visits, and refuses a larger batch', async () => {
    const user = await server.signIn();
    const visits = pastVisits(1001);
    const refused = await user.post('/sync', { cursor: null, visits });
    expect([refused.status, refused.body.error.message]).toEqual([
      400,
      expect.stringContaining('1000 visits'),
    ]);
    await sync(user, visits.slice(1));
    const first = await sync(user, visits.slice(0, 1));
    const second = await sync(user, [], first.cursor);
    expect([first, second].map((page) => [page.visits.length, page.more])).toEqual([
      [1000, true],
      [1, false],
    ]);
  });

  it('answers a cursor that it never gave with everything', async () => {
    const user = await server.signIn();
    const { visits } = await sync(user, [visit()]);
    for (const cursor of ['1.1.other', '999.999.x', 'nonsense', 7]) {
      expect(await sync(user, [], cursor)).toMatchObject({ reset: true, visits });
    }
  });

  it('never lets one user read, change or block another’s visit, even with its id', async () => {
    const [eva, petr] = [await server.signIn(), await server.signIn()];
    const id = randomUUID();
    await sync(petr, [visit({ id, deleted: true, updatedAt: ago(0) })]);
    const hers = visit({ id, note: 'Private' });
    const { cursor } = await sync(eva, [hers]);
    const reply = await sync(
      petr,
      [visit({ id, note: 'His', updatedAt: ago(-1000), userId: eva.user.id })],
      cursor,
    );
    expect(JSON.stringify(reply)).not.toContain('Private');
    expect(await diaryOf(eva)).toEqual([hers]);
  });
});

describe('an account’s limits', () => {
  const codesOf = async (...request) => (await sync(...request)).rejected.map(({ code }) => code);
  const setSize = ({ user }, size) =>
    server.db.execute(`update diary_sizes set ${size} where user_id = '${user.id}'`);

  it('refuse a visit past the last, and still take edits and deletions', async () => {
    const user = await server.signIn();
    const [first, last, surplus] = pastVisits(3);
    await sync(user, [first]);
    await setSize(user, `visits = ${DIARY_LIMITS.visits - 1}`);
    expect((await sync(user, [last, surplus])).rejected).toEqual([{ id: surplus.id, code: 'account_full' }]);
    const later = [
      { ...first, note: 'Edited' },
      { ...last, deleted: true },
      { ...surplus, deleted: true },
    ];
    expect(
      await codesOf(
        user,
        later.map((sent) => ({ ...sent, updatedAt: ago(0) })),
      ),
    ).toEqual([]);
    expect((await sync(user)).visits).toMatchObject([{ note: 'Edited' }, { id: last.id, deleted: true }]);
  });

  it('refuse more text than fits, until a deletion makes room', async () => {
    const user = await server.signIn();
    const [long, short] = pastVisits(2).map((sent, place) => ({
      ...sent,
      note: 'ř'.repeat(place ? 10 : 500),
    }));
    await sync(user, [long]);
    await setSize(user, `text_bytes = ${DIARY_LIMITS.textBytes}`);
    expect(await codesOf(user, [short])).toEqual(['account_full']);
    await sync(user, [{ ...long, deleted: true, updatedAt: ago(0) }]);
    expect(await codesOf(user, [short])).toEqual([]);
  });

  it('count a diary that was stored before sizes were kept', async () => {
    const user = await server.signIn();
    const [newer, ...older] = pastVisits(3).map((sent) => ({ ...sent, note: 'ř' }));
    await sync(user, older);
    const ofUser = `from diary_sizes where user_id = '${user.user.id}'`;
    await server.db.execute(`delete ${ofUser}`);
    await sync(user, [newer]);
    expect((await server.db.execute(`select * ${ofUser}`)).rows).toMatchObject([
      { visits: 3, text_bytes: 6 },
    ]);
  });

  it('refuse endless check-ins at one monument on one day', async () => {
    const visitedAt = ago(HOUR_MS);
    const crowd = Array.from({ length: DIARY_LIMITS.perMonumentAndDay + 1 }, () => visit({ visitedAt }));
    expect(await codesOf(await server.signIn(), crowd)).toEqual(['day_full']);
  });

  it('keep only the latest cursor marks, and have a phone with an older one exchange everything', async () => {
    const user = await server.signIn();
    const [first, ...others] = pastVisits(101);
    const { cursor } = await sync(user, [first]);
    const id = `'${user.user.id}'`;
    await server.db.execute(`insert into sync_marks select ${id}, generate_series(2, 1000), 'mark'`);
    await server.db.execute(`update users set sync_counter = 1000, sync_mark = 'mark' where id = ${id}`);
    await sync(user, others);
    expect((await server.db.execute(`select 1 from sync_marks where user_id = ${id}`)).rows).toHaveLength(
      MARKS_KEPT,
    );
    expect([(await sync(user, [], cursor)).reset, (await sync(user, [], '900.900.mark')).reset]).toEqual([
      true,
      undefined,
    ]);
  });
});

it('tells anyone the time', async () => {
  const { now } = (await server.guest.get('/time')).body;
  expect(Math.abs(Date.parse(now) - server.now())).toBeLessThan(60_000);
});

it('reads only the user’s rows of a batch, though the planner’s statistics do not know the user', async () => {
  const [other, user] = [await server.signIn(), await server.signIn()];
  await sync(other, pastVisits(2000).slice(1000));
  await server.db.execute('analyze visits');
  const othersDays = (
    await server.db.execute(`select day_key from visits where user_id = '${other.user.id}'`)
  ).rows;
  const visits = pastVisits(1000);
  await sync(user, visits);
  const rowsRead = await server.db.transaction(async (tx) => {
    const count = async () => {
      const query = `select seq_tup_read + idx_tup_fetch as read from pg_stat_xact_user_tables where relname = 'visits'`;
      return Number((await tx.execute(query)).rows[0].read);
    };
    const before = await count();
    const unknown = pastVisits(950);
    await readByIds(
      tx,
      user.user.id,
      [...visits.slice(0, 50), ...unknown].map(({ id }) => id),
    );
    await readByDays(
      tx,
      user.user.id,
      othersDays.map((row) => row.day_key),
    );
    return (await count()) - before;
  });
  expect(rowsRead).toBeLessThan(60);
});
