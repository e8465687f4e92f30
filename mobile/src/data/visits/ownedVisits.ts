import type { OwnedData } from '@/data/sync/recordKind';
import { GUEST } from '@/data/session/owner';

export const ownedVisits: Required<OwnedData> = {
  async adoptGuest(tx, owner) {
    // The server never had these visits, so it need not hear of their deletion.
    await tx.run('DELETE FROM visits WHERE owner = ? AND deleted = 1', GUEST);
    await tx.run('UPDATE visits SET owner = ? WHERE owner = ?', owner, GUEST);
  },

  async countUnsent(db, owner) {
    const row = await db.first<{ unsent: number }>(
      `SELECT count(*) AS unsent FROM visits WHERE owner = ? AND sync_state <> 'synced'`,
      owner,
    );
    return row?.unsent ?? 0;
  },

  async wipe(tx, owner) {
    await tx.run('DELETE FROM visits WHERE owner = ?', owner);
    await tx.run('DELETE FROM visit_cursors WHERE owner = ?', owner);
  },
};
