import type { OwnedData } from '@/data/sync/recordKind';
import { sweepFiles } from './fileKeeping';

/** Photos need Premium, and Premium an account, so a guest has none to adopt. */
export const ownedVisitPhotos: OwnedData = {
  async countUnsent(db, owner) {
    const unsent = await db.first<{ count: number }>(
      `SELECT count(*) AS count FROM visit_photos WHERE owner = ? AND (upload_state <> 'done' OR deleted = 1)`,
      owner,
    );
    return unsent?.count ?? 0;
  },

  async wipe(tx, owner) {
    await tx.run('DELETE FROM visit_photos WHERE owner = ?', owner);
    await tx.run('DELETE FROM album_revisions WHERE owner = ?', owner);
    // Its first read waits for this transaction to end.
    void sweepFiles();
  },
};
