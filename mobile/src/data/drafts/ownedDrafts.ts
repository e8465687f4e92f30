import { GUEST } from '@/data/session/owner';
import type { OwnedData } from '@/data/sync/recordKind';

export const ownedDrafts: OwnedData = {
  async adoptGuest(tx, owner) {
    await tx.run('UPDATE OR IGNORE drafts SET owner = ? WHERE owner = ?', owner, GUEST);
  },

  async wipe(tx, owner) {
    await tx.run('DELETE FROM drafts WHERE owner = ?', owner);
  },
};
