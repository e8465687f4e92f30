import type { SyncState, Visit } from '@castles/core/models/visit';
import type { Sql } from '../../../services/database/sqlDatabase';
import type { Owner } from '../../../services/session/owner';

export type LocalVisit = Visit & { syncState: SyncState; syncError: string | null };
export type NewVisit = Omit<Visit, 'createdAt' | 'updatedAt' | 'deleted'>;

/** Reads the visits that `clause` picks. It follows `WHERE owner = ? AND deleted = 0`. */
export async function readVisits(
  db: Sql,
  owner: Owner,
  clause: string,
  ...params: (string | number)[]
): Promise<LocalVisit[]> {
  const rows = await db.all<LocalVisit>(
    `SELECT id, monument_id AS monumentId, visited_at AS visitedAt, method, lat, lon, accuracy_m AS accuracyM, note,
       created_at AS createdAt, updated_at AS updatedAt, sync_state AS syncState, sync_error AS syncError
     FROM visits WHERE owner = ? AND deleted = 0 ${clause}`,
    owner,
    ...params,
  );
  return rows.map((row) => ({ ...row, deleted: false }));
}

export async function addVisit(tx: Sql, owner: Owner, visit: NewVisit, now: Date): Promise<void> {
  const { id, monumentId, visitedAt, method, lat = null, lon = null, accuracyM = null, note = null } = visit;
  const stamp = now.toISOString();
  await tx.run(
    `INSERT INTO visits VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, 0, 'pending', NULL)`,
    ...[owner, id, monumentId, visitedAt, method, lat, lon, accuracyM, note, stamp, stamp],
  );
}

export async function editVisit(
  tx: Sql,
  owner: Owner,
  id: string,
  change: Partial<Pick<Visit, 'note' | 'monumentId' | 'visitedAt'>>,
  now: Date,
): Promise<void> {
  const [visit] = await readVisits(tx, owner, 'AND id = ?', id);
  if (!visit) return;
  const { note = null, monumentId, visitedAt } = { ...visit, ...change };
  await tx.run(
    `UPDATE visits SET note = ?, monument_id = ?, visited_at = ?, updated_at = ?, sync_state = 'pending' WHERE owner = ? AND id = ?`,
    ...[note, monumentId, visitedAt, now.toISOString(), owner, id],
  );
}

export async function deleteVisit(tx: Sql, owner: Owner, id: string, now: Date): Promise<void> {
  await tx.run(
    `UPDATE visits SET deleted = 1, updated_at = ?, sync_state = 'pending' WHERE owner = ? AND id = ?`,
    now.toISOString(),
    owner,
    id,
  );
}

/** Puts a refused visit back in the queue. */
export async function retryVisit(tx: Sql, owner: Owner, id: string): Promise<void> {
  await tx.run(
    `UPDATE visits SET sync_state = 'pending', sync_error = NULL WHERE owner = ? AND id = ?`,
    owner,
    id,
  );
}
