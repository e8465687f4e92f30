import type { Catalogue } from '@castles/core/catalogue';
import { fromPragueClock, pragueClock, pragueDay } from '@castles/core/pragueTime';
import type { Sql } from '@/services/database/sqlDatabase';
import type { Owner } from '@/data/session/owner';
import { type LocalVisit, readVisits } from '../visitStore';
import { countPhotos } from '@/data/photos/photoStore';
import type { Collection, DiaryVisit } from './types';

const NEWEST_FIRST = 'ORDER BY visited_at DESC, id DESC LIMIT ?';

export type PlaceTally = [monumentId: string, visits: number, lastVisitedAt: string];

/** The id under which a visit counts: that of the monument which remains after a merge. */
export const placeIdOf = (catalogue: Catalogue, monumentId: string): string =>
  catalogue.byId(monumentId)?.id ?? monumentId;

export async function readTallies(db: Sql, owner: Owner): Promise<PlaceTally[]> {
  // One text for up to thousands of rows: a single trip and a single parse.
  const row = await db.first<{ tallies: string }>(
    `SELECT json_group_array(json_array(monument_id, visits, last_visited_at)) AS tallies
     FROM visited_places WHERE owner = ?`,
    owner,
  );
  return JSON.parse(row?.tallies ?? '[]') as PlaceTally[];
}

/** The ids alone, for the moment of saving, when the tallies would take several times as long to read. */
export async function readPlaceIds(db: Sql, owner: Owner, catalogue: Catalogue): Promise<Set<string>> {
  const row = await db.first<{ ids: string | null }>(
    'SELECT group_concat(monument_id) AS ids FROM visited_places WHERE owner = ?',
    owner,
  );
  return new Set(row?.ids?.split(',').map((id) => placeIdOf(catalogue, id)));
}

export function collectionOf(tallies: readonly PlaceTally[], catalogue: Catalogue): Collection {
  const lastVisits = new Map<string, string>();
  let visitCount = 0;
  for (const [monumentId, visits, lastVisitedAt] of tallies) {
    const id = placeIdOf(catalogue, monumentId);
    visitCount += visits;
    if (lastVisitedAt > (lastVisits.get(id) ?? '')) lastVisits.set(id, lastVisitedAt);
  }
  return { visitCount, lastVisits };
}

async function withPhotoCounts(db: Sql, owner: Owner, visits: LocalVisit[]): Promise<DiaryVisit[]> {
  const counts = await countPhotos(
    db,
    owner,
    visits.map(({ id }) => id),
  );
  return visits.map((visit) => ({ ...visit, photoCount: 0, hasFailedPhoto: false, ...counts.get(visit.id) }));
}

/** Newest first, from below the visit `after`: a page costs the same however deep it lies. */
export async function readDiaryPage(
  db: Sql,
  owner: Owner,
  size: number,
  after?: Pick<LocalVisit, 'visitedAt' | 'id'>,
): Promise<DiaryVisit[]> {
  const visits = await (after
    ? readVisits(db, owner, `AND (visited_at, id) < (?, ?) ${NEWEST_FIRST}`, after.visitedAt, after.id, size)
    : readVisits(db, owner, NEWEST_FIRST, size));
  return withPhotoCounts(db, owner, visits);
}

export async function readVisitsTo(
  db: Sql,
  owner: Owner,
  monumentIds: readonly string[],
  limit: number,
): Promise<DiaryVisit[]> {
  // The plus keeps SQLite from walking the whole diary in order to save itself a sort.
  const clause = 'AND monument_id IN (SELECT value FROM json_each(?)) ORDER BY +visited_at DESC LIMIT ?';
  return withPhotoCounts(db, owner, await readVisits(db, owner, clause, JSON.stringify(monumentIds), limit));
}

export async function readVisit(db: Sql, owner: Owner, id: string): Promise<LocalVisit | null> {
  return (await readVisits(db, owner, 'AND id = ?', id))[0] ?? null;
}

/** The GPS visits of the Prague day that holds `now`. */
export function readCheckInsOfDay(db: Sql, owner: Owner, now: Date): Promise<LocalVisit[]> {
  const nextDay = pragueClock(now).add(1, 'day').format('YYYY-MM-DD');
  return readVisits(
    db,
    owner,
    `AND visited_at >= ? AND visited_at < ? AND method = 'gps'`,
    fromPragueClock(pragueDay(now)).toISOString(),
    fromPragueClock(nextDay).toISOString(),
  );
}
