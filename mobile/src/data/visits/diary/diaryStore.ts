import { endOfDay } from '@castles/core/calendar';
import { type Catalogue, placeIdOf } from '@castles/core/catalogue';
import { fromPragueClock, pragueDay } from '@castles/core/pragueTime';
import type { SearchResult } from '@castles/core/search/monumentSearch';
import { periodOf } from '@castles/core/visitDate';
import { readPhotos } from '@/data/photos/photoStore';
import type { Owner } from '@/data/session/owner';
import type { Sql } from '@/services/database/sqlDatabase';
import { type LocalVisit, readVisits, survivingVisitId } from '../visitStore';
import { type Condition, searchConditions } from './diarySearch';
import type { DiaryVisit, YearTally } from './types';

async function withPhotos(db: Sql, owner: Owner, visits: LocalVisit[]): Promise<DiaryVisit[]> {
  const ids = JSON.stringify(visits.map(({ id }) => id));
  const photos = await readPhotos(db, owner, 'visit_id IN (SELECT value FROM json_each(?))', ids);
  return visits.map((visit) => ({
    ...visit,
    period: periodOf(visit),
    photoIds: photos.filter(({ visitId }) => visitId === visit.id).map(({ id }) => id),
  }));
}

export type DiaryCursor = Pick<LocalVisit, 'visitedAt' | 'id'>;

export const endOfYear = (year: number): DiaryCursor => ({
  visitedAt: endOfDay(`${year}-12-31`).toISOString(),
  id: '',
});

/** Newest first, from below `after`: a page costs the same however deep it lies. */
export async function readDiaryPage(
  db: Sql,
  owner: Owner,
  size: number,
  after?: DiaryCursor,
  { sql, params }: Condition = { sql: 'true', params: [] },
): Promise<DiaryVisit[]> {
  const visits = await readVisits(
    db,
    owner,
    `AND (${sql}) ${after ? 'AND (visited_at, id) < (?, ?)' : ''} ORDER BY visited_at DESC, id DESC LIMIT ?`,
    ...[...params, ...(after ? [after.visitedAt, after.id] : []), size],
  );
  return withPhotos(db, owner, visits);
}

/** What picks the visits that a query finds. It is taken for a mistyped name only if it finds nothing as it is. */
export async function conditionFor(
  db: Sql,
  owner: Owner,
  query: string,
  search: (query: string) => SearchResult,
): Promise<Condition> {
  const { exact, nearMiss } = searchConditions(query, search);
  if (!nearMiss) return exact;
  const found = await readVisits(db, owner, `AND (${exact.sql}) LIMIT 1`, ...exact.params);
  return found.length > 0 ? exact : nearMiss;
}

export async function readVisitsTo(
  db: Sql,
  owner: Owner,
  monumentIds: readonly string[],
  limit: number,
): Promise<DiaryVisit[]> {
  // The plus keeps SQLite from walking the whole diary in order to save itself a sort.
  const clause = 'AND monument_id IN (SELECT value FROM json_each(?)) ORDER BY +visited_at DESC LIMIT ?';
  return withPhotos(db, owner, await readVisits(db, owner, clause, JSON.stringify(monumentIds), limit));
}

/** For a duplicate that was merged, the visit that remains. */
export async function readVisit(db: Sql, owner: Owner, id: string): Promise<LocalVisit | null> {
  const [visit] = await readVisits(db, owner, 'AND id = ?', id);
  return (
    visit ?? (await readVisits(db, owner, 'AND id = ?', await survivingVisitId(db, owner, id)))[0] ?? null
  );
}

/** The GPS visits of a day (YYYY-MM-DD) in Prague. */
export function readCheckInsOfDay(db: Sql, owner: Owner, day: string): Promise<LocalVisit[]> {
  return readVisits(
    db,
    owner,
    `AND visited_at >= ? AND visited_at < ? AND method = 'gps'`,
    ...[fromPragueClock(day).toISOString(), endOfDay(day).toISOString()],
  );
}

export const checkInAt = (
  placeId: string,
  checkIns: readonly LocalVisit[],
  catalogue: Catalogue,
): LocalVisit | undefined => checkIns.find(({ monumentId }) => placeIdOf(catalogue, monumentId) === placeId);

/** Newest first. */
export async function readVisitsByYear(db: Sql, owner: Owner): Promise<YearTally[]> {
  // Only in the last two hours of a UTC year can Prague be in the next, so each of those is a group of its own.
  const groups = await db.all<{ sample: string; visits: number }>(
    `SELECT min(visited_at) AS sample, count(*) AS visits FROM visits WHERE owner = ? AND deleted = 0
     GROUP BY substr(visited_at, 1, CASE WHEN substr(visited_at, 6) >= '12-31T22' THEN 13 ELSE 4 END)`,
    owner,
  );
  const years = new Map<number, number>();
  for (const { sample, visits } of groups) {
    const year = parseInt(pragueDay(sample), 10);
    years.set(year, (years.get(year) ?? 0) + visits);
  }
  return [...years].map(([year, visits]) => ({ year, visits })).sort((a, b) => b.year - a.year);
}
