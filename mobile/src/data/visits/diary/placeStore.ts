import { type Catalogue, placeIdOf } from '@castles/core/catalogue';
import type { Visit } from '@castles/core/models/visit';
import type { Owner } from '@/data/session/owner';
import type { Sql } from '@/services/database/sqlDatabase';
import type { CollectedPlace, PlaceTally, VisitMeaning } from './types';

// These reads give one text for up to thousands of rows: a single trip to the database and a single parse.

export interface Totals {
  visitCount: number;
  /** Of every visited monument, between commas. */
  monumentIds: string;
}

export const splitIds = (ids: string | null | undefined): string[] => (ids ? ids.split(',') : []);

export const placesOf = (monumentIds: string | null | undefined, catalogue: Catalogue): Set<string> =>
  new Set(splitIds(monumentIds).map((id) => placeIdOf(catalogue, id)));

export async function readTotals(db: Sql, owner: Owner): Promise<Totals> {
  const row = await db.first<Partial<Totals>>(
    `SELECT sum(visits) AS visitCount, group_concat(monument_id) AS monumentIds FROM visited_places WHERE owner = ?`,
    owner,
  );
  return { visitCount: row?.visitCount ?? 0, monumentIds: row?.monumentIds ?? '' };
}

export async function readTallies(db: Sql, owner: Owner): Promise<PlaceTally[]> {
  const row = await db.first<{ tallies: string }>(
    'SELECT json_group_array(json_array(monument_id, visits)) AS tallies FROM visited_places WHERE owner = ?',
    owner,
  );
  return JSON.parse(row?.tallies ?? '[]') as PlaceTally[];
}

export async function readCollectedPlaces(db: Sql, owner: Owner): Promise<CollectedPlace[]> {
  const visitsThere = 'v.owner = place.owner AND v.monument_id = place.monument_id AND v.deleted = 0';
  const row = await db.first<{ places: string }>(
    `SELECT json_group_array(json_object('monumentId', place.monument_id, 'visits', visits, 'lastVisitId', last.id,
       'visitedAt', last.visited_at, 'datePrecision', last.date_precision,
       'photoId', (SELECT p.id FROM visits v CROSS JOIN visit_photos p ON p.owner = v.owner AND p.visit_id = v.id
                   WHERE ${visitsThere} AND p.deleted = 0 ORDER BY +v.visited_at DESC, p.added_at LIMIT 1))) AS places
     FROM visited_places place CROSS JOIN visits last
       ON last.rowid = (SELECT rowid FROM visits v WHERE ${visitsThere} AND v.visited_at = place.last_visited_at)
     WHERE place.owner = ?`,
    owner,
  );
  return JSON.parse(row?.places ?? '[]') as CollectedPlace[];
}

/** The visits to these monuments; with `upTo`, only that visit and those before it. */
export async function countVisitsTo(
  db: Sql,
  owner: Owner,
  monumentIds: readonly string[],
  upTo?: Pick<Visit, 'id' | 'visitedAt'>,
): Promise<number> {
  const row = await db.first<{ visits: number }>(
    `SELECT count(*) AS visits FROM visits WHERE owner = ? AND deleted = 0
       AND monument_id IN (SELECT value FROM json_each(?)) ${upTo ? 'AND (+visited_at, id) <= (?, ?)' : ''}`,
    ...[owner, JSON.stringify(monumentIds), ...(upTo ? [upTo.visitedAt, upTo.id] : [])],
  );
  return row?.visits ?? 0;
}

export async function readMeaning(
  db: Sql,
  owner: Owner,
  visit: Pick<Visit, 'id' | 'monumentId' | 'visitedAt'>,
  catalogue: Catalogue,
): Promise<VisitMeaning> {
  const row = await db.first<{ earlier: string | null; hasSameDate: number }>(
    `SELECT group_concat(monument_id) AS earlier,
       EXISTS (SELECT 1 FROM visits WHERE owner = ? AND deleted = 0 AND visited_at = ? AND id <> ?) AS hasSameDate
     FROM visited_places place WHERE owner = ? AND (last_visited_at <= ? OR EXISTS (
       SELECT 1 FROM visits WHERE owner = place.owner AND monument_id = place.monument_id AND deleted = 0
         AND visited_at <= ?))`,
    ...[owner, visit.visitedAt, visit.id, owner, visit.visitedAt, visit.visitedAt],
  );
  const placeId = placeIdOf(catalogue, visit.monumentId);
  const sameIds = splitIds(row?.earlier).filter((id) => placeIdOf(catalogue, id) === placeId);
  const timeHere = await countVisitsTo(db, owner, sameIds, visit);
  if (timeHere > 1) return { timeHere, isFirstInRegion: false };

  const places = placesOf(row?.earlier, catalogue);
  const region = catalogue.byId(placeId)?.region;
  return {
    timeHere,
    placeNumber: row?.hasSameDate ? undefined : places.size,
    isFirstInRegion:
      region !== undefined &&
      ![...places].some((id) => id !== placeId && catalogue.byId(id)?.region === region),
  };
}
