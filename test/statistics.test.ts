import { indexCatalogue } from '@castles/core/catalogue';
import { KARLSTEJN, STARTER_MONUMENTS } from '@castles/core/test/places';
import { describe, expect, it } from 'vitest';
import { readVisitsByYear } from '@/data/visits/diary/diaryStore';
import { milestonesOf } from '@/features/statistics/services/milestones';
import { shareOf, statisticsOf, visitRanges } from '@/features/statistics/services/statistics';
import { addVisit, deleteVisit } from '@/data/visits/visitStore';
import { migrateDatabase } from '@/services/database/migrate';
import { sqlDatabase } from '@/services/database/sqlDatabase';
import { sqliteDriver } from '../mobile/test/support/sqliteDriver';

async function diaryWith(times) {
  const db = sqlDatabase(async () => sqliteDriver());
  await migrateDatabase(db);
  for (const visitedAt of times) {
    await addVisit(
      db,
      'me',
      { id: visitedAt, monumentId: KARLSTEJN.id, method: 'manual', visitedAt },
      new Date(),
    );
  }
  return db;
}

describe('visits by year', () => {
  it('go by the clock in Prague, newest first', async () => {
    const db = await diaryWith([
      '2024-06-01T10:00:00Z',
      '2024-12-31T22:59:59Z',
      '2024-12-31T23:00:00Z',
      '2025-01-01T00:30:00Z',
      // Summer time lasted through that winter.
      '1940-12-31T22:30:00Z',
    ]);
    expect(await readVisitsByYear(db, 'me')).toEqual([
      { year: 2025, visits: 2 },
      { year: 2024, visits: 2 },
      { year: 1941, visits: 1 },
    ]);
  });

  it('leave out deleted visits and other people’s', async () => {
    const db = await diaryWith(['2005-06-10T10:00:00Z', '2020-06-10T10:00:00Z']);
    await deleteVisit(db, 'me', '2005-06-10T10:00:00Z', new Date());
    expect(await readVisitsByYear(db, 'me')).toEqual([{ year: 2020, visits: 1 }]);
    expect(await readVisitsByYear(db, 'someone else')).toEqual([]);
  });
});

it('counts a merged monument once, and a retired or unknown one as visits only', () => {
  const ruin = { ...KARLSTEJN, id: 'ruin', type: 'ruin', region: 'Zlínský kraj' };
  const catalogue = indexCatalogue(
    [KARLSTEJN, ruin],
    [
      { ...ruin, id: 'merged', mergedInto: KARLSTEJN.id },
      { ...ruin, id: 'retired', mergedInto: null },
    ],
  );
  const places = Object.entries({ [KARLSTEJN.id]: 2, merged: 1, retired: 4, unknown: 8 });
  const { whole, byType, byRegion } = statisticsOf(places, catalogue);
  expect(whole).toEqual({ visits: 15, visited: 1, monuments: 2 });
  expect(byType).toEqual({
    castle: { visits: 3, visited: 1, monuments: 1 },
    chateau: { visits: 0, visited: 0, monuments: 0 },
    ruin: { visits: 4, visited: 0, monuments: 1 },
  });
  expect(byRegion['Zlínský kraj']).toEqual(byType.ruin);
  expect(Object.keys(byRegion)).toHaveLength(14);
});

it.each([
  [0, 0],
  [1, 0.1],
  [550, 25],
  [2199, 99.9],
  [2200, 100],
])('%d of 2,200 monuments are %d percent', (visited, share) => {
  expect(shareOf({ visited, monuments: 2200 })).toBe(share);
});

it.each([
  [0, ''],
  [1, '1-1'],
  [4, '1-1 2-2 3-3 4-4'],
  [5, '1-2 3-4 5-5'],
  [1000, '1-250 251-500 501-750 751-1000'],
])('shades up to %d visits as "%s"', (most, ranges) => {
  expect(
    visitRanges(most, 4)
      .map(({ from, to }) => `${from}-${to}`)
      .join(' '),
  ).toBe(ranges);
});

describe('milestones', () => {
  const catalogue = indexCatalogue(STARTER_MONUMENTS, []);
  const after = (monuments) =>
    milestonesOf(
      statisticsOf(
        monuments.map(({ id }) => [id, 2]),
        catalogue,
      ),
      monuments.length,
    );

  it('put the nearest goal first', () => {
    const inOneRegion = STARTER_MONUMENTS.filter(
      ({ region, notable }) => region === 'Zlínský kraj' && !notable,
    );
    expect(after([KARLSTEJN, ...inOneRegion.slice(0, 9)])).toEqual([
      { name: 'regions', count: 2, reached: [], next: 3 },
      { name: 'notable', count: 1, reached: [], next: 5 },
      { name: 'places', count: 10, reached: [5, 10], next: 25 },
    ]);
  });

  it('keep a goal in sight until the last place', () => {
    expect(after(STARTER_MONUMENTS.slice(1))[0]).toMatchObject({
      name: 'places',
      next: STARTER_MONUMENTS.length,
    });
    expect(after(STARTER_MONUMENTS).map(({ next }) => next)).toEqual([undefined, undefined, undefined]);
  });
});
