/** How stored visits pass to and from PostgreSQL, for whatever fields `core` declares. */
import { columnNameOf, type ColumnType, type Visit, VISIT_FIELDS } from '@castles/core/models/visit';
import type { StoredVisit } from '@castles/core/sync/storedVisit';
import { type SQL, sql } from 'drizzle-orm';
import { eachOf, type PlainValue } from '../../db/arrayParameter';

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
export const COLUMNS_AS_FIELDS = listOf(
  ({ name, type, column }) => `${type === 'instant' ? asUtcStamp(column) : column} as "${name}"`,
);

const eachText = (values: unknown[]): SQL =>
  sql`json_array_elements_text(${JSON.stringify(values)}::text::json)`;
const eachPlain = (type: string) => (values: unknown[]) => eachOf(values as PlainValue[], type);

/** Parsing is half of an insert's time. It is quickest with an array for each column, and times as numbers. */
const UNPACKERS: Record<ColumnType, (values: unknown[]) => SQL> = {
  uuid: eachPlain('uuid'),
  code: eachPlain('text'),
  text: eachText,
  instant(values) {
    const millis = values.map((time) => (typeof time === 'string' ? Date.parse(time) : null));
    return sql`to_timestamp(${eachOf(millis, 'bigint')} / 1000::float8)`;
  },
  number: eachPlain('float8'),
  boolean: eachPlain('boolean'),
  json: (values) => sql`${eachText(values)}::json`,
};

/** A select list that gives a row for each visit, in the order of `COLUMNS`. */
export function valuesOf(visits: readonly StoredVisit[]): SQL {
  const columns = FIELDS.map(({ name, type }) => UNPACKERS[type](visits.map((visit) => visit[name])));
  return sql.join(columns, sql`, `);
}
