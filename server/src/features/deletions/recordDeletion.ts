import type { Database } from '../../db/database';
import { type DeletionKind, deletions } from '../../db/schema/deletions';

/**
 * Belongs in the transaction that deletes. If a restored backup lacks the deletion, the kind's entry in
 * `deleteAgain.ts` gets `records` back. They are kept in a file, so they hold ids and times, and no text or position.
 */
export async function recordDeletion(
  tx: Database,
  userId: string,
  kind: DeletionKind,
  records: readonly unknown[],
): Promise<void> {
  if (records.length > 0) await tx.insert(deletions).values({ userId, kind, records: [...records] });
}
