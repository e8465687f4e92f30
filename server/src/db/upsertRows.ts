import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './database';

const ROWS_A_STATEMENT = 5000;

/**
 * Inserts or replaces many rows of a table whose key is one column. They travel as one JSON text, which is several
 * times faster than a parameter for each cell. Every row must have the keys of the first.
 */
export async function upsertRows<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  primaryKey = 'id',
): Promise<void> {
  const keys = Object.keys(rows[0] ?? {}).map((key) => [key, toSnakeCase(key)] as const);
  const columns = sql.raw(keys.map(([, name]) => `"${name}"`).join(', '));
  const assignments = sql.raw(keys.map(([, name]) => `"${name}" = excluded."${name}"`).join(', '));
  const asRecord = (row: Record<string, unknown>): object =>
    Object.fromEntries(keys.map(([key, name]) => [name, row[key]]));
  for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT) {
    const records = JSON.stringify(rows.slice(start, start + ROWS_A_STATEMENT).map(asRecord));
    await db.execute(sql`
      insert into ${table} (${columns})
      select ${columns} from json_populate_recordset(null::${table}, ${records}::text::json)
      on conflict (${sql.identifier(toSnakeCase(primaryKey))}) do update set ${assignments}`);
  }
}
