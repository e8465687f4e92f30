import { GUEST, type Owner } from '@/data/session/owner';
import type { Sql } from '@/services/database/sqlDatabase';
import type { SyncRun } from './types';

/** How one kind of a user's records is synced, and what it does when accounts change. Each step may be repeated. */
export interface RecordKind {
  /**
   * Sends what waits and takes what is new. It is retried after a temporary `CallFailure`, and after a time-out
   * with a smaller `pageSize`.
   */
  exchange?(run: SyncRun, pageSize: number): Promise<void>;
  /** It is exchanged without an account too. */
  exchangesForGuest?: boolean;
  /** It is exchanged after each successful exchange of that kind, and not beside it. */
  waitsFor?: RecordKind;
  /** Moves the guest's rows to an account, marked to be sent. */
  adoptGuest?(tx: Sql, owner: Owner): Promise<void>;
  /** Moves to the guest what was made after the account had been deleted elsewhere. Visits are moved first. */
  keepForGuest?(tx: Sql, owner: Owner, madeSince: string): Promise<void>;
  /** How many of the owner's changes the server does not have, failed ones included. */
  countUnsent?(db: Sql, owner: Owner): Promise<number>;
  /** How many of them are not sent again until the user asks. */
  countFailed?(db: Sql, owner: Owner): Promise<number>;
  retryFailed?(tx: Sql, owner: Owner): Promise<void>;
  /** Removes all that is the owner's. */
  wipe(tx: Sql, owner: Owner): Promise<void>;
}

export async function countRows(db: Sql, table: string, owner: Owner, condition = 'true'): Promise<number> {
  const query = `SELECT count(*) AS count FROM ${table} WHERE owner = ? AND (${condition})`;
  return (await db.first<{ count: number }>(query, owner))?.count ?? 0;
}

/** `keepForGuest` for a table whose rows belong to visits. */
export async function followVisitsToGuest(tx: Sql, table: string, owner: Owner): Promise<void> {
  await tx.run(
    `UPDATE OR IGNORE ${table} SET owner = ? WHERE owner = ? AND visit_id IN (SELECT id FROM visits WHERE owner = ?)`,
    GUEST,
    owner,
    GUEST,
  );
}
