import { GUEST, type Owner } from '@/data/session/owner';
import type { RecordKind } from '@/data/sync/recordKind';
import type { Sql } from '@/services/database/sqlDatabase';

const MOST_KEPT = 5;

/** The latest first: a replaced row gets a new, higher rowid. */
const LATEST = `FROM recent_places WHERE owner = ? ORDER BY rowid DESC LIMIT ${MOST_KEPT}`;

export async function readRecentPlaceIds(db: Sql, owner: Owner): Promise<string[]> {
  const rows = await db.all<{ id: string }>(`SELECT monument_id AS id ${LATEST}`, owner);
  return rows.map(({ id }) => id);
}

export async function addRecentPlace(tx: Sql, owner: Owner, monumentId: string): Promise<void> {
  await tx.run('INSERT OR REPLACE INTO recent_places (owner, monument_id) VALUES (?, ?)', owner, monumentId);
  await tx.run(
    `DELETE FROM recent_places WHERE owner = ? AND rowid NOT IN (SELECT rowid ${LATEST})`,
    owner,
    owner,
  );
}

export const ownedRecentPlaces: RecordKind = {
  async adoptGuest(tx, owner) {
    await tx.run('UPDATE OR REPLACE recent_places SET owner = ? WHERE owner = ?', owner, GUEST);
  },

  async wipe(tx, owner) {
    await tx.run('DELETE FROM recent_places WHERE owner = ?', owner);
  },
};
