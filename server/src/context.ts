import type { Database } from './db/database';

/** What every feature needs. */
export interface ServerContext {
  db: Database;
  now: () => Date;
}
