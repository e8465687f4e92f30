import type { Owner } from '@/data/session/owner';
import type { Sql } from '@/services/database/sqlDatabase';

/** What a feature that keeps rows for an owner does when accounts change. Each step may be repeated. */
export interface OwnedData {
  /** Moves the guest's rows to an account, marked to be sent. */
  adoptGuest?(tx: Sql, owner: Owner): Promise<void>;
  /** How many of the owner's changes the server does not have. */
  countUnsent?(db: Sql, owner: Owner): Promise<number>;
  /** Removes all that is the owner's. */
  wipe(tx: Sql, owner: Owner): Promise<void>;
}
