import { type SyncState, type Visit, VISIT_FIELD_LIST } from '@castles/core/models/visit';
import type { Owner } from '@/data/session/owner';
import type { Sql, SqlValue } from '@/services/database/sqlDatabase';

const forEachField = (write: (field: { name: string; column: string }) => string): string =>
  VISIT_FIELD_LIST.map(write).join(', ');

const COLUMNS = forEachField(({ column }) => column);
const COLUMNS_AS_FIELDS = forEachField(({ name, column }) => `${column} AS ${name}`);
const VALUES_FROM_JSON = forEachField(({ name }) => `visit ->> '$.${name}'`);
const REPLACEMENTS = forEachField(({ column }) => `${column} = excluded.${column}`);

/** SQLite has neither type. */
const ENCODED_FIELDS = VISIT_FIELD_LIST.filter(({ type }) => type === 'boolean' || type === 'json');

interface Selection {
  /** It follows `WHERE owner = ?`. */
  clause: string;
  params?: SqlValue[];
  moreColumns?: string[];
}

/** Reads visits, deleted ones too. */
export async function selectVisits<Row extends Visit = Visit>(
  db: Sql,
  owner: Owner,
  { clause, params = [], moreColumns = [] }: Selection,
): Promise<Row[]> {
  const rows = await db.all<Record<string, unknown>>(
    `SELECT ${[COLUMNS_AS_FIELDS, ...moreColumns].join(', ')} FROM visits WHERE owner = ? ${clause}`,
    owner,
    ...params,
  );
  for (const { name, type } of ENCODED_FIELDS) {
    for (const row of rows) {
      const stored = row[name] as string | null;
      if (stored !== null) row[name] = type === 'json' ? JSON.parse(stored) : Boolean(stored);
    }
  }
  return rows as Row[];
}

export const selectVisitsById = (db: Sql, owner: Owner, ids: readonly string[]): Promise<Visit[]> =>
  selectVisits(db, owner, {
    clause: 'AND id IN (SELECT value FROM json_each(?))',
    params: [JSON.stringify(ids)],
  });

/** Inserts visits in one statement. A row that exists is replaced if it meets `replaceIf`. */
export function putVisits(
  tx: Sql,
  owner: Owner,
  visits: readonly Visit[],
  state: SyncState,
  replaceIf = 'true',
): Promise<number> {
  // The offset keeps the sub-query apart, so that each visit is parsed once and not once for each field.
  return tx.run(
    `INSERT INTO visits (owner, sync_state, ${COLUMNS})
     SELECT ?, ?, ${VALUES_FROM_JSON}
     FROM (SELECT jsonb(value) AS visit FROM json_each(?) LIMIT -1 OFFSET 0) WHERE true
     ON CONFLICT (owner, id) DO UPDATE SET ${REPLACEMENTS}, sync_state = excluded.sync_state, sync_error = NULL,
       was_synced = was_synced OR sync_state = 'synced'
     WHERE ${replaceIf}`,
    owner,
    state,
    JSON.stringify(visits),
  );
}
