import { GUEST } from '@/data/session/owner';
import { followVisitsToGuest, type RecordKind } from '@/data/sync/recordKind';

export const ownedDrafts: RecordKind = {
  async adoptGuest(tx, owner) {
    await tx.run('UPDATE OR IGNORE drafts SET owner = ? WHERE owner = ?', owner, GUEST);
  },

  keepForGuest: (tx, owner) => followVisitsToGuest(tx, 'drafts', owner),

  async wipe(tx, owner) {
    await tx.run('DELETE FROM drafts WHERE owner = ?', owner);
  },
};
