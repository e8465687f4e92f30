import type { RecordKind } from '@/data/sync/recordKind';
import { readUnsentReceipts } from './receiptStore';

export const ownedPurchases: RecordKind = {
  countUnsent: async (db, owner) => (await readUnsentReceipts(db, owner)).length,
  async wipe(tx, owner) {
    await tx.run('DELETE FROM unsent_receipts WHERE owner = ?', owner);
    await tx.run('DELETE FROM seen_plan_notices WHERE owner = ?', owner);
  },
};
