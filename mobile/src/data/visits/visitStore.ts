import type { SyncState, Visit } from '@castles/core/models/visit';
import {
  addedAgain,
  deleted,
  edited,
  firstVersion,
  type NewVisit,
  type VisitChange,
} from '@castles/core/sync/edits';
import type { Owner } from '@/data/session/owner';
import type { Sql, SqlValue } from '@/services/database/sqlDatabase';
import { putVisits, selectVisits, selectVisitsById } from './visitRows';

export { type NewVisit, putVisits, type VisitChange };

export interface LocalVisit extends Visit {
  syncState: SyncState;
  /** The server's code for a failed visit. */
  syncError: string | null;
  /** The worst state among the visit and its photos. This is the one to show. */
  overallState: SyncState;
}

const hasPhoto = (condition: string): string =>
  `EXISTS (SELECT 1 FROM visit_photos p WHERE p.owner = visits.owner AND p.visit_id = visits.id AND (${condition}))`;

const OVERALL_STATE = `CASE
  WHEN sync_state = 'failed' OR ${hasPhoto(`upload_state = 'failed' AND p.deleted = 0`)} THEN 'failed'
  WHEN ${hasPhoto(`upload_state = 'pending' OR p.deleted = 1`)} THEN 'pending'
  ELSE sync_state END`;

const STATE_COLUMNS = [
  'sync_state AS syncState',
  'sync_error AS syncError',
  `${OVERALL_STATE} AS overallState`,
];

/** Reads the visits that `clause` picks. It follows `WHERE owner = ? AND deleted = 0`. */
export function readVisits(
  db: Sql,
  owner: Owner,
  clause: string,
  ...params: SqlValue[]
): Promise<LocalVisit[]> {
  return selectVisits(db, owner, { clause: `AND deleted = 0 ${clause}`, params, moreColumns: STATE_COLUMNS });
}

/** The visit that this one was merged into, or else its own id. */
export async function survivingVisitId(db: Sql, owner: Owner, id: string): Promise<string> {
  const query = 'SELECT kept_id AS keptId FROM merged_visits WHERE owner = ? AND id = ?';
  return (await db.first<{ keptId: string }>(query, owner, id))?.keptId ?? id;
}

/** An id that is in the diary is skipped, and one that was deleted comes back. */
export async function addVisits(
  tx: Sql,
  owner: Owner,
  visits: readonly NewVisit[],
  now: Date,
): Promise<void> {
  const known = await selectVisitsById(
    tx,
    owner,
    visits.map(({ id }) => id),
  );
  const knownById = new Map(known.map((visit) => [visit.id, visit]));
  const versions = visits.map((visit) => {
    const before = knownById.get(visit.id);
    return before ? addedAgain(before, visit, now) : firstVersion(visit, now);
  });
  await putVisits(tx, owner, versions, 'pending', 'deleted = 1 AND merged_into IS NULL');
}

/** For a visit that the user saves by hand. A check-in's time is corrected later if the clock proves wrong. */
export async function addVisit(tx: Sql, owner: Owner, visit: NewVisit, now: Date): Promise<void> {
  const isNew = (await putVisits(tx, owner, [firstVersion(visit, now)], 'pending', 'false')) > 0;
  if (isNew && visit.method === 'gps') {
    await tx.run('INSERT OR IGNORE INTO unchecked_times (visit_id) VALUES (?)', visit.id);
  }
}

/** Stores what `revise` makes of each visit, to be sent. Gives how many of the visits are in the diary. */
export async function reviseVisits(
  tx: Sql,
  owner: Owner,
  ids: readonly string[],
  revise: (visit: Visit) => Visit,
): Promise<number> {
  const visits = (await selectVisitsById(tx, owner, ids)).filter((visit) => !visit.deleted);
  const changed = visits.map(revise).filter((visit, place) => visit !== visits[place]);
  if (changed.length > 0) await putVisits(tx, owner, changed, 'pending');
  return visits.length;
}

/** Of a GPS visit only the note changes. False if the visit is gone, so that the edit was not saved. */
export async function editVisit(
  tx: Sql,
  owner: Owner,
  id: string,
  change: VisitChange,
  now: Date,
  shownNote?: string | null,
): Promise<boolean> {
  return (await reviseVisits(tx, owner, [id], (visit) => edited(visit, change, now, shownNote))) > 0;
}

/** The photos that this phone shows go with their visits. One that it has not heard of is displaced. */
export async function deleteVisits(tx: Sql, owner: Owner, ids: readonly string[], now: Date): Promise<void> {
  const albums = await tx.all<{ visitId: string; photoIds: string }>(
    `SELECT visit_id AS visitId, group_concat(id) AS photoIds FROM visit_photos
     WHERE owner = ? AND visit_id IN (SELECT value FROM json_each(?)) AND deleted = 0 GROUP BY visit_id`,
    owner,
    JSON.stringify(ids),
  );
  const shown = new Map(albums.map(({ visitId, photoIds }) => [visitId, photoIds.split(',')]));
  await reviseVisits(tx, owner, ids, (visit) => deleted(visit, shown.get(visit.id) ?? [], now));
}

export const deleteVisit = (tx: Sql, owner: Owner, id: string, now: Date): Promise<void> =>
  deleteVisits(tx, owner, [id], now);

/** The first condition lets SQLite use the index of unsent visits. */
export const hasSyncState = (state: 'pending' | 'failed'): string =>
  `sync_state <> 'synced' AND sync_state = '${state}'`;

/** Puts a refused visit back in the queue; without an id, all of them. */
export async function retryVisit(tx: Sql, owner: Owner, id?: string): Promise<void> {
  await tx.run(
    `UPDATE visits SET sync_state = 'pending', sync_error = NULL
     WHERE owner = ? AND ${hasSyncState('failed')} AND id = coalesce(?, id)`,
    owner,
    id ?? null,
  );
}
