import type { OwnedData } from '@/data/sync/recordKind';

export const ownedPurchases: OwnedData = {
  countUnsent: async (db, owner) =>
    (await db.all('SELECT 1 FROM unsent_receipts WHERE owner = ?', owner)).length,
  async wipe(tx, owner) {
    await tx.run('DELETE FROM unsent_receipts WHERE owner = ?', owner);
    await tx.run('DELETE FROM seen_plan_notices WHERE owner = ?', owner);
  },
};
