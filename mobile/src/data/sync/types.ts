import type { Call } from '@/services/api/transport';
import type { SqlDatabase } from '@/services/database/sqlDatabase';
import type { Owner } from '@/data/session/owner';

/** One pass for one account. `call` carries that account's token, whoever signs in meanwhile. */
export interface SyncRun {
  db: SqlDatabase;
  owner: Owner;
  call: Call;
  /** Aborted when the account signs out or is deleted; write nothing after that. */
  signal: AbortSignal;
}
