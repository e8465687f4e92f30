import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { OperatorError } from '../operatorError';
import { MIGRATIONS_DIR } from '../paths';
import type { OpenDatabase } from './database';

const CONNECT_TIMEOUT_MS = 5000;

interface PoolOptions {
  size?: number;
  /** How long one query or transaction may hold a connection. Without it, a database that goes silent hangs them. */
  holdLimitMs?: number;
}

async function migrateAlone(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`The database at DATABASE_URL cannot be opened: ${error.message || error.code}`);
  });
  try {
    // Instances that start together take turns; the lock ends with the connection.
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    await client.end();
  }
}

/** Takes dead and silent connections out of the pool, so that it is whole again after an outage. */
function keepHealthy(pool: pg.Pool, holdLimitMs: number | undefined): void {
  const lent = new Map<pg.PoolClient, NodeJS.Timeout | undefined>();
  const cut = (client: pg.PoolClient): void =>
    void (client as unknown as pg.Client).connection.stream.destroy();

  pool.on('acquire', (client) =>
    lent.set(client, holdLimitMs ? setTimeout(cut, holdLimitMs, client) : undefined),
  );
  pool.on('release', (_error, client) => {
    clearTimeout(lent.get(client));
    lent.delete(client);
  });
  pool.on('connect', (client) =>
    client.on('error', (error) => {
      if (!lent.has(client)) return;
      // drizzle never releases a connection on which BEGIN failed, and releasing one twice throws.
      client.release(error);
      client.release = () => undefined;
    }),
  );
  // The pool replaces a connection that dies while idle; without a listener the event ends the process.
  pool.on('error', () => undefined);
}

export async function openPostgres(
  connectionString: string,
  { size = 10, holdLimitMs }: PoolOptions = {},
): Promise<OpenDatabase> {
  await migrateAlone(connectionString);
  const pool = new pg.Pool({
    connectionString,
    max: size,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
  keepHealthy(pool, holdLimitMs);
  return {
    db: drizzle({ client: pool, casing: 'snake_case' }),
    url: connectionString,
    close: () => pool.end(),
  };
}
