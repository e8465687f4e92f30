import { and, eq, gt, sql, sum } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { type DeletionKind, deletions } from '../../db/schema/deletions';

/** More than an account holds. Only a script that makes and deletes records without end gets past it, unrecorded. */
const RECORDS_A_DAY = 200_000;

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
  if (records.length === 0) return;
  const [today] = await tx
    .select({ count: sum(deletions.recordCount) })
    .from(deletions)
    .where(and(eq(deletions.userId, userId), gt(deletions.deletedAt, sql`now() - interval '1 day'`)));
  if (Number(today?.count) >= RECORDS_A_DAY) return;
  await tx.insert(deletions).values({ userId, kind, records: [...records], recordCount: records.length });
}
