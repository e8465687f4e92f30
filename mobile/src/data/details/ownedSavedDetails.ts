import type { RecordKind } from '@/data/sync/recordKind';

/** The copies of monuments, and the choice of lists to keep them for. Their photos go at the next update. */
export const ownedSavedDetails: RecordKind = {
  async wipe(tx, owner) {
    await tx.run('DELETE FROM saved_details WHERE owner = ?', owner);
    await tx.run('DELETE FROM offline_lists WHERE owner = ?', owner);
  },
};
