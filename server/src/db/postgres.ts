import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../paths';
import type { OpenDatabase } from './database';

async function migrateAlone(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    // Instances that start together take turns; the lock ends with the connection.
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    await client.end();
  }
}

export async function openPostgres(connectionString: string): Promise<OpenDatabase> {
  await migrateAlone(connectionString);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // The pool replaces a connection that dies while idle; without a listener the event ends the process.
  pool.on('error', () => undefined);
  return { db: drizzle({ client: pool, casing: 'snake_case' }), close: () => pool.end() };
}
