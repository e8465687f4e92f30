import { sql } from 'drizzle-orm';
import { rowsOf } from '../../../src/db/database';

/** The tables in which any column of any row holds one of these values. It walks the schema, so it covers new tables. */
export async function tablesHolding(db, ...values) {
  const holding = [];
  for (const { tablename } of await rowsOf(
    db,
    sql`select tablename from pg_tables where schemaname = 'public'`,
  )) {
    const isInRow = sql.join(
      values.map((value) => sql`strpos(t::text, ${value}) > 0`),
      sql` or `,
    );
    const found = await rowsOf(
      db,
      sql`select 1 from ${sql.identifier(tablename)} t where ${isInRow} limit 1`,
    );
    if (found.length > 0) holding.push(tablename);
  }
  return holding.sort();
}
