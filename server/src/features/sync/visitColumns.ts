/** How stored visits pass to and from PostgreSQL, for whatever fields `core` declares. */
import { columnNameOf, type ColumnType, type Visit, VISIT_FIELDS } from '@castles/core/models/visit';
import type { StoredVisit } from '@castles/core/sync/storedVisit';
import { type SQL, sql } from 'drizzle-orm';
import { eachOf, type PlainValue } from '../../db/arrayParameter';
import { type Database, rowsOf } from '../../db/database';

const SERVER_FIELDS: Record<Exclude<keyof StoredVisit, keyof Visit>, { type: ColumnType }> = {
  duplicate: { type: 'boolean' },
  dayKey: { type: 'code' },
  seq: { type: 'number' },
};

const FIELDS = Object.entries({ ...VISIT_FIELDS, ...SERVER_FIELDS }).map(([name, { type }]) => ({
  name: name as keyof StoredVisit,
  type,
  column: columnNameOf(name),
}));

const listOf = (write: (field: (typeof FIELDS)[number]) => string): SQL =>
  sql.raw(FIELDS.map(write).join(', '));

const asUtcStamp = (column: string): string =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

export const COLUMNS = listOf(({ column }) => column);
export const REPLACEMENTS = listOf(({ column }) => `${column} = excluded.${column}`);
const ARRAY_PER_FIELD = listOf(
  ({ name, type, column }) => `json_agg(${type === 'instant' ? asUtcStamp(column) : column}) as "${name}"`,
);

/** The visits that a query on their table gives, without empty fields. An array for each is far quicker than rows. */
export async function visitsOf(db: Database, query: SQL): Promise<StoredVisit[]> {
  const [found] = await rowsOf<Record<string, unknown[] | null>>(
    db,
    sql`select ${ARRAY_PER_FIELD} from (${query}) v`,
  );
  const visits = (found?.id ?? []).map((): Record<string, unknown> => ({}));
  for (const { name } of FIELDS) {
    found?.[name]?.forEach((value, place) => {
      if (value !== null) visits[place]![name] = value;
    });
  }
  return visits as unknown as StoredVisit[];
}

const SQL_TYPES: Record<ColumnType, string> = {
  uuid: 'uuid',
  code: 'text',
  text: 'text',
  instant: 'bigint',
  number: 'float8',
  boolean: 'boolean',
  json: 'json',
};

/** Parsing is half of an insert's time. It is quickest with an array for each column, and times as numbers. */
function eachValue(type: ColumnType, values: unknown[]): SQL {
  const sqlType = SQL_TYPES[type];
  if (type === 'instant') {
    const millis = values.map((time) => (typeof time === 'string' ? Date.parse(time) : null));
    return sql`to_timestamp(${eachOf(millis, sqlType)} / 1000::float8)`;
  }
  if (values.every((value) => value == null)) return sql.raw(`null::${sqlType}`);
  if (type !== 'text' && type !== 'json') return eachOf(values as PlainValue[], sqlType);
  return sql`json_array_elements_text(${JSON.stringify(values)}::text::json)::${sql.raw(sqlType)}`;
}

/** A select list that gives a row for each visit, in the order of `COLUMNS`. */
export function valuesOf(visits: readonly StoredVisit[]): SQL {
  return sql.join(
    FIELDS.map(({ name, type }) =>
      eachValue(
        type,
        visits.map((visit) => visit[name]),
      ),
    ),
    sql`, `,
  );
}
