import {
  type Visit,
  VISIT_FIELD_LIST,
  type VISIT_FIELDS,
  type VisitFieldName,
} from '@castles/core/models/visit';
import { type NotNull, type SQL, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { userReference } from './accounts';

const COLUMN_TYPES = {
  uuid: () => uuid(),
  code: () => text(),
  text: () => text(),
  instant,
  number: () => doublePrecision(),
  boolean: () => boolean(),
  json: () => json(),
};

type ColumnOf<Name extends VisitFieldName> = ReturnType<
  (typeof COLUMN_TYPES)[(typeof VISIT_FIELDS)[Name]['type']]
>;

/** A column for each field that `core` declares. `monumentId` has no foreign key: a tombstone may name any monument. */
const fieldColumns = Object.fromEntries(
  VISIT_FIELD_LIST.map(({ name, type, schema }) => {
    const column = COLUMN_TYPES[type]();
    return [name, schema.safeParse(undefined).success ? column : column.notNull()];
  }),
) as { [Name in VisitFieldName]: undefined extends Visit[Name] ? ColumnOf<Name> : NotNull<ColumnOf<Name>> };

/** One number for a user's day at a monument, so that a look-up meets neither their other days nor other users. */
export const ownDayHash = (userId: SQL, dayKey: SQL): SQL =>
  sql`hashtextextended(${dayKey}, uuid_hash_extended(${userId}, 0))`;

/** Keyed by user and id, so that no id that another user sends can reach or block a row. Only sync writes here. */
export const visits = pgTable(
  'visits',
  {
    userId: userReference(),
    ...fieldColumns,
    // `StoredVisit` says what these three hold.
    duplicate: boolean().notNull().default(false),
    dayKey: text(),
    seq: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.userId] }),
    index().on(table.userId, table.seq),
    // Not partial, since the planner ignores a partial index's statistics.
    index('visits_own_day_index').on(ownDayHash(sql`user_id`, sql`day_key`)),
  ],
);

/** The latest values of a user's `syncCounter` and `syncMark`. A restored backup lacks the later ones. */
export const syncMarks = pgTable(
  'sync_marks',
  { userId: userReference(), counter: bigint({ mode: 'number' }).notNull(), mark: text().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.counter] })],
);

/** What a user's visits add up to, kept so that holding an account to its limits never reads its diary. */
export const diarySizes = pgTable('diary_sizes', {
  userId: userReference().primaryKey(),
  visits: integer().notNull(),
  textBytes: integer().notNull(),
});
