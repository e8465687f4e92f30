import type { OwnedData } from '@/data/sync/recordKind';

export const ownedSavedDetails: OwnedData = {
  async wipe(tx, owner) {
    await tx.run('DELETE FROM saved_details WHERE owner = ?', owner);
  },
};
