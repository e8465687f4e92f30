import { ACCOUNTS_PER_CHECK, findDeletedAccounts } from '@castles/core/api/accounts';
import type { Owner } from './owner';
import type { Call } from '@/services/api/transport';
import type { SqlDatabase } from '@/services/database/sqlDatabase';
import { wipeOwner } from '@/data/sync/recordKinds';

/** Asks which of these accounts were deleted, and wipes the phone's copy of each. Gives those that it wiped. */
export async function forgetDeletedAccounts(
  { db, call }: { db: SqlDatabase; call: Call },
  owners: readonly Owner[],
  beforeWipe?: (owner: Owner) => Promise<void>,
): Promise<Owner[]> {
  const wiped: Owner[] = [];
  for (let start = 0; start < owners.length; start += ACCOUNTS_PER_CHECK) {
    const ids = owners.slice(start, start + ACCOUNTS_PER_CHECK);
    const { deleted, checkedAt } = await call(findDeletedAccounts, { body: { ids }, token: null });
    // A slow clock may have stamped a later visit as earlier than the deletion.
    const slowByMs = Math.max(0, Date.parse(checkedAt) - Date.now());
    for (const { id, deletedAt } of deleted) {
      await beforeWipe?.(id);
      await wipeOwner(db, id, new Date(Date.parse(deletedAt) - slowByMs).toISOString());
      wiped.push(id);
    }
  }
  return wiped;
}
