import { randomUUID } from 'node:crypto';
import { indexCatalogue } from '@castles/core/catalogue';
import { KARLSTEJN, STARTER_MONUMENTS } from '@castles/core/test/places';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createMonumentSearch } from '@castles/core/search/monumentSearch';
import { readTypedDate } from '@castles/core/manualVisit';
import { addPhotos } from '@/data/photos/photoStore';
import {
  conditionFor,
  endOfYear,
  readCheckInsOfDay,
  readDiaryPage,
  readVisitsByYear,
  readVisitsTo,
} from '@/data/visits/diary/diaryStore';
import { placesOf, readCollectedPlaces, readMeaning, readTotals } from '@/data/visits/diary/placeStore';
import { albumLinesOf, visitLinesOf } from '@/features/diary/services/diaryLines';
import { FORMATS } from '@/services/i18n/formats';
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
  const { visitCount, monumentIds } = await readTotals(db, 'me');
  expect(visitCount).toBe(3);
  expect(placesOf(monumentIds, catalogue)).toEqual(new Set([remains.id, 'unknown']));
  expect(albumLinesOf(await readCollectedPlaces(db, 'me'), catalogue, 3)).toMatchObject([
    {
      heading: { region: remains.region, count: 1 },
      places: [{ monument: remains, visits: 2, visitedAt: '2002-01-01T00:00:00.000Z' }],
    },
  ]);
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
  const found = await readCheckInsOfDay(db, 'me', last.slice(0, 10));
  expect(found.map(({ visitedAt }) => visitedAt).sort()).toEqual([first, last]);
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
  expect(await planOf((sql) => readCheckInsOfDay(sql, 'me', '2026-06-10'))).toContain(
    'visited_at>? AND visited_at<?',
  );
  expect(await planOf((sql) => readVisitsTo(sql, 'me', ['Q1'], 3))).toContain('(owner=? AND monument_id=?)');
});

const NOW = new Date('2026-06-10T10:00:00Z');
const named = (name) => STARTER_MONUMENTS.find((monument) => monument.name === name);

/** Each visit is `[monument, date as typed, note]`. */
async function diaryOf(...typed) {
  const db = await openDatabase();
  const visits = typed.map(([{ id }, date, note]) => ({
    ...{ id: randomUUID(), monumentId: id, method: 'manual', note },
    ...readTypedDate({ date, time: '' }, NOW),
  }));
  for (const visit of visits) await addVisit(db, 'me', visit, NOW);
  return { db, visits };
}

it('shows, sorts and counts each date as exactly as it is known', async () => {
  const dates = [
    '1998',
    '1.1.1998',
    '1/1998',
    '1998',
    '1.1.1998 9:00',
    '1/1998',
    '31.12.1997',
    '2.1.1998',
    '1999',
  ];
  const { db } = await diaryOf(...dates.map((date) => [KARLSTEJN, date]));
  const lines = visitLinesOf(await readDiaryPage(db, 'me', 20, endOfYear(1998)));
  const shown = lines.map(
    ({ visit, isFirst }) => (isFirst ? '' : '+ ') + FORMATS.en.visitDate(visit).replace(/\s/g, ' '),
  );
  expect(shown).toEqual([
    '2 Jan 1998',
    '1 Jan 1998, 9:00',
    '+ 1 Jan 1998',
    'January 1998',
    '+ January 1998',
    '1998',
    '+ 1998',
    '31 Dec 1997',
  ]);
  expect(await readVisitsByYear(db, 'me')).toEqual([
    { year: 1999, visits: 1 },
    { year: 1998, visits: 7 },
    { year: 1997, visits: 1 },
  ]);
});

it('reads a date back as either language shows it', () => {
  const days = fc.date({ min: new Date('1900-01-01'), max: NOW, noInvalidDate: true });
  const property = fc.property(
    days,
    fc.constantFrom(4, 7, 10),
    fc.constantFrom('en', 'cs'),
    (day, length, language) => {
      const date = readTypedDate({ date: day.toISOString().slice(0, length), time: '' }, NOW);
      expect(readTypedDate({ date: FORMATS[language].visitDay(date), time: '' }, NOW)).toEqual({
        visitedAt: date.visitedAt,
        datePrecision: { 4: 'year', 7: 'month', 10: 'day' }[length],
      });
    },
  );
  fc.assert(property, { seed: 1900, numRuns: 500 });
});

it.each([
  ['karlstejn', [2004, 2001]],
  ['hrad Bezděz', [2002]],
  ['bezdes', [2002]],
  ['BABICK', [2002, 2001]],
  ['déšť karlštejn', [2001]],
  ['kozy', [2003]],
  ['🐐', [2003]],
  ['[*', []],
  ['zmrzlina', []],
  ['zmrzlina karlstejn', []],
])('finds "%s" in places and notes', async (query, years) => {
  const monuments = [KARLSTEJN, named('Bezděz'), named('Kost')];
  const { db } = await diaryOf(
    [monuments[0], '2001', 'S babičkou, DÉŠŤ celý den'],
    [monuments[1], '2002', 'Babička šla první'],
    [monuments[0], '2004'],
    [named('Trosky'), '2003', 'Kozy 🐐'],
    [monuments[2], '2005'],
  );
  const condition = await conditionFor(db, 'me', query, createMonumentSearch(monuments));
  const found = await readDiaryPage(db, 'me', 20, undefined, condition);
  expect(found.map(({ period }) => Number(period))).toEqual(years);
});

it('says what each visit meant, and ranks no place among visits of one date', async () => {
  const [krivoklat, bezdez, trosky, kost] = ['Křivoklát', 'Bezděz', 'Trosky', 'Kost'].map(named);
  const { db, visits } = await diaryOf(
    ...[KARLSTEJN, krivoklat, KARLSTEJN, bezdez, KARLSTEJN].map((place, index) => [place, `200${index}`]),
    [trosky, '2010'],
    [kost, '2010'],
  );
  const catalogue = indexCatalogue(STARTER_MONUMENTS, []);
  expect(await Promise.all(visits.map((visit) => readMeaning(db, 'me', visit, catalogue)))).toEqual([
    { timeHere: 1, placeNumber: 1, isFirstInRegion: true },
    { timeHere: 1, placeNumber: 2, isFirstInRegion: false },
    { timeHere: 2, isFirstInRegion: false },
    { timeHere: 1, placeNumber: 3, isFirstInRegion: true },
    { timeHere: 3, isFirstInRegion: false },
    { timeHere: 1, isFirstInRegion: false },
    { timeHere: 1, isFirstInRegion: true },
  ]);
});

it("gives a place in the album its last visit, and an earlier visit's photo if the last has none", async () => {
  const { db, visits } = await diaryOf([KARLSTEJN, '2001'], [KARLSTEJN, '2002'], [KARLSTEJN, 'June 2003']);
  await addPhotos(db, 'me', visits[0].id, ['oldest'], NOW);
  await addPhotos(db, 'me', visits[1].id, ['gate', 'tower'], NOW);
  expect(await readCollectedPlaces(db, 'me')).toMatchObject([
    { visits: 3, lastVisitId: visits[2].id, datePrecision: 'month', photoId: 'gate' },
  ]);
});

it('writes ordinals', () => {
  expect([1, 2, 3, 4, 11, 12, 13, 21, 50, 112, 1002].map(FORMATS.en.ordinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 13th 21st 50th 112th 1,002nd',
  );
});
