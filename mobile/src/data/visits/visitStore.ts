import type { SyncState, Visit } from '@castles/core/models/visit';
import { stampAfter, tombstoneOf, utcStamp } from '@castles/core/sync/versions';
import type { Sql } from '@/services/database/sqlDatabase';
import type { Owner } from '@/data/session/owner';

/** `syncError` is the server's code for a failed visit. */
export type LocalVisit = Visit & { syncState: SyncState; syncError: string | null };
export type NewVisit = Omit<Visit, 'createdAt' | 'updatedAt' | 'deleted'>;
export type VisitChange = Partial<Pick<Visit, 'note' | 'monumentId' | 'visitedAt'>>;

/** A visit's columns under their names on the wire, all but `deleted`. */
export const VISIT_FIELDS = `id, monument_id AS monumentId, visited_at AS visitedAt, method, lat, lon,
  accuracy_m AS accuracyM, note, created_at AS createdAt, updated_at AS updatedAt`;

/** Reads the visits that `clause` picks. It follows `WHERE owner = ? AND deleted = 0`. */
export async function readVisits(
  db: Sql,
  owner: Owner,
  clause: string,
  ...params: (string | number)[]
): Promise<LocalVisit[]> {
  const rows = await db.all<LocalVisit>(
    `SELECT ${VISIT_FIELDS}, sync_state AS syncState, sync_error AS syncError
     FROM visits WHERE owner = ? AND deleted = 0 ${clause}`,
    owner,
    ...params,
  );
  return rows.map((row) => ({ ...row, deleted: false }));
}

/** Inserts visits in one statement. A row that exists is replaced if it meets `replaceIf`. */
export function putVisits(
  tx: Sql,
  owner: Owner,
  visits: readonly Visit[],
  state: SyncState,
  replaceIf = 'true',
): Promise<number> {
  const rows = visits.map((visit) => [
    ...[visit.id, visit.monumentId, visit.visitedAt, visit.method, visit.lat, visit.lon, visit.accuracyM],
    ...[visit.note, visit.createdAt, visit.updatedAt, visit.deleted],
  ]);
  return tx.run(
    `INSERT INTO visits (owner, sync_state, id, monument_id, visited_at, method, lat, lon, accuracy_m,
       note, created_at, updated_at, deleted)
     SELECT ?, ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6,
       value ->> 7, value ->> 8, value ->> 9, value ->> 10
     FROM json_each(?) WHERE true
     ON CONFLICT (owner, id) DO UPDATE SET monument_id = excluded.monument_id, visited_at = excluded.visited_at,
       method = excluded.method, lat = excluded.lat, lon = excluded.lon, accuracy_m = excluded.accuracy_m,
       note = excluded.note, created_at = excluded.created_at, updated_at = excluded.updated_at,
       deleted = excluded.deleted, sync_state = excluded.sync_state, sync_error = NULL
     WHERE ${replaceIf}`,
    owner,
    state,
    JSON.stringify(rows),
  );
}

/** Saving an id a second time changes nothing. */
export async function addVisit(tx: Sql, owner: Owner, visit: NewVisit, now: Date): Promise<void> {
  const stamp = utcStamp(now);
  const times = { visitedAt: utcStamp(visit.visitedAt), createdAt: stamp, updatedAt: stamp };
  await putVisits(tx, owner, [{ ...visit, ...times, deleted: false }], 'pending', 'false');
}

async function revise(
  tx: Sql,
  owner: Owner,
  id: string,
  now: Date,
  revised: (visit: Visit) => Visit | null,
): Promise<boolean> {
  const [visit] = await readVisits(tx, owner, 'AND id = ?', id);
  if (!visit) return false;
  const next = revised(visit);
  if (next) await putVisits(tx, owner, [{ ...next, updatedAt: stampAfter(visit.updatedAt, now) }], 'pending');
  return true;
}

/** Of a GPS visit only the note changes. False if the visit is gone, so that the edit was not saved. */
export function editVisit(
  tx: Sql,
  owner: Owner,
  id: string,
  change: VisitChange,
  now: Date,
): Promise<boolean> {
  return revise(tx, owner, id, now, (visit) => {
    const allowed: VisitChange = visit.method === 'gps' ? { note: change.note } : change;
    const { note = visit.note, monumentId = visit.monumentId } = allowed;
    const visitedAt = utcStamp(allowed.visitedAt ?? visit.visitedAt);
    // An edit that changes nothing must not overrule a real one from another device.
    const isSame = note === visit.note && monumentId === visit.monumentId && visitedAt === visit.visitedAt;
    return isSame ? null : { ...visit, note, monumentId, visitedAt };
  });
}

export async function deleteVisit(tx: Sql, owner: Owner, id: string, now: Date): Promise<void> {
  await revise(tx, owner, id, now, tombstoneOf);
}

/** Puts a refused visit back in the queue; without an id, all of them. */
export async function retryVisit(tx: Sql, owner: Owner, id?: string): Promise<void> {
  await tx.run(
    `UPDATE visits SET sync_state = 'pending', sync_error = NULL
     WHERE owner = ? AND sync_state <> 'synced' AND sync_state = 'failed' AND id = coalesce(?, id)`,
    owner,
    id ?? null,
  );
}
