import { randomUUID } from 'node:crypto';
import { indexCatalogue } from '@castles/core/catalogue';
import { STARTER_MONUMENTS } from '@castles/core/test/places';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  collectionOf,
  readCheckInsOfDay,
  readDiaryPage,
  readPlaceIds,
  readTallies,
  readVisitsTo,
} from '@/data/visits/diary/diaryStore';
import { addVisit, putVisits } from '@/data/visits/visitStore';
import { migrateDatabase } from '@/services/database/migrate';
import { sqlDatabase } from '@/services/database/sqlDatabase';
import { sqliteDriver } from '../mobile/test/support/sqliteDriver';

async function openDatabase() {
  const db = sqlDatabase(async () => sqliteDriver());
  await migrateDatabase(db);
  return db;
}

const add = (db, monumentId, visitedAt, method = 'gps') =>
  addVisit(db, 'me', { id: randomUUID(), monumentId, visitedAt, method }, new Date());

it('keeps tallies equal to a recount, whatever happens to the visits', async () => {
  const step = fc.record({
    kind: fc.constantFrom('put', 'put', 'put', 'adopt', 'erase'),
    owner: fc.constantFrom('guest', 'me'),
    id: fc.constantFrom('a', 'b', 'c', 'd'),
    monumentId: fc.constantFrom('Q1', 'Q2'),
    visitedAt: fc.constantFrom('2001', '2002', '2003'),
    deleted: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
    const db = await openDatabase();
    for (const { kind, owner, ...visit } of steps) {
      const whole = { ...visit, method: 'manual', createdAt: '', updatedAt: '' };
      if (kind === 'put') await putVisits(db, owner, [whole], 'synced');
      if (kind === 'adopt') await db.run(`UPDATE OR IGNORE visits SET owner = 'me' WHERE owner = 'guest'`);
      if (kind === 'erase') await db.run('DELETE FROM visits WHERE owner = ?', owner);
      expect(await db.all('SELECT * FROM visited_places ORDER BY 1, 2')).toEqual(
        await db.all(`SELECT owner, monument_id, count(*) AS visits, max(visited_at) AS last_visited_at
                      FROM visits WHERE deleted = 0 GROUP BY 1, 2 ORDER BY 1, 2`),
      );
    }
  });
  await fc.assert(property, { seed: 3, numRuns: 150 });
});

it('counts a visit to a merged monument for the one that remains, and keeps an unknown one', async () => {
  const [remains, merged] = STARTER_MONUMENTS;
  const catalogue = indexCatalogue([remains], [{ ...merged, mergedInto: remains.id }]);
  const db = await openDatabase();
  await add(db, remains.id, '2001-01-01T00:00:00.000Z');
  await add(db, merged.id, '2002-01-01T00:00:00.000Z');
  await add(db, 'unknown', '2003-01-01T00:00:00.000Z');
  expect(await readPlaceIds(db, 'me', catalogue)).toEqual(new Set([remains.id, 'unknown']));
  expect(collectionOf(await readTallies(db, 'me'), catalogue)).toEqual({
    visitCount: 3,
    lastVisits: new Map([
      [remains.id, '2002-01-01T00:00:00.000Z'],
      ['unknown', '2003-01-01T00:00:00.000Z'],
    ]),
  });
});

it('pages through visits of the same minute without losing or repeating one', async () => {
  const db = await openDatabase();
  for (let index = 0; index < 25; index++) await add(db, 'Q1', `200${index % 3}-01-01T12:00:00Z`, 'manual');
  const seen = [];
  for (let page; (page = await readDiaryPage(db, 'me', 4, seen.at(-1))).length > 0;) seen.push(...page);
  expect(seen).toEqual(await readDiaryPage(db, 'me', 100));
  expect(seen).toHaveLength(25);
  expect(seen[0].visitedAt).toBe('2002-01-01T12:00:00.000Z');
});

it.each([
  ['23 hours in spring', '2026-03-28T23:00:00.000Z', '2026-03-29T21:59:59.999Z'],
  ['25 hours in autumn', '2026-10-24T22:00:00.000Z', '2026-10-25T22:59:59.999Z'],
])("knows that Prague's day has %s", async (_, first, last) => {
  const db = await openDatabase();
  for (const ms of [Date.parse(first) - 1, Date.parse(first), Date.parse(last), Date.parse(last) + 1]) {
    await add(db, 'Q1', new Date(ms).toISOString());
  }
  await add(db, 'Q1', first, 'manual');
  for (const now of [first, last]) {
    const found = await readCheckInsOfDay(db, 'me', new Date(now));
    expect(found.map(({ visitedAt }) => visitedAt).sort()).toEqual([first, last]);
  }
});

it('reads a page, a day and a monument through their indexes, never the whole diary', async () => {
  const db = await openDatabase();
  async function planOf(read) {
    const plan = [];
    const all = async (source, ...params) => {
      plan.push(...(await db.all(`EXPLAIN QUERY PLAN ${source}`, ...params)).map(({ detail }) => detail));
      return [];
    };
    await read({ all });
    return plan.join('\n');
  }
  const page = await planOf((sql) => readDiaryPage(sql, 'me', 20, { visitedAt: '', id: '' }));
  expect(page).toContain('visits_by_time (owner=? AND (visited_at,id)<(?,?))');
  expect(page).toContain('photos_by_visit (owner=? AND visit_id=?)');
  expect(await planOf((sql) => readCheckInsOfDay(sql, 'me', new Date()))).toContain(
    'visited_at>? AND visited_at<?',
  );
  expect(await planOf((sql) => readVisitsTo(sql, 'me', ['Q1'], 3))).toContain('(owner=? AND monument_id=?)');
});
