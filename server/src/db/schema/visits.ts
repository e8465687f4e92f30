import { VISIT_METHODS } from '@castles/core/models/visit';
import { type SQL, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { userReference } from './accounts';

/** One number for a user's day at a monument, so that a look-up meets neither their other days nor other users. */
export const ownDayHash = (userId: SQL, dayKey: SQL): SQL =>
  sql`hashtextextended(${dayKey}, uuid_hash_extended(${userId}, 0))`;

/** Keyed by user and id, so that no id that another user sends can reach or block a row. Only sync writes here. */
export const visits = pgTable(
  'visits',
  {
    userId: userReference(),
    id: uuid().notNull(),
    /** No foreign key: a tombstone is kept even if it names an unknown monument. */
    monumentId: text().notNull(),
    visitedAt: instant().notNull(),
    method: text({ enum: VISIT_METHODS }).notNull(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    accuracyM: doublePrecision(),
    note: text(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    /** True for whatever is in no diary: a tombstone, or a duplicate. */
    deleted: boolean().notNull(),
    /** Set aside because the diary has this monument on this day already. */
    duplicate: boolean().notNull().default(false),
    /** The monument and Prague day of a GPS visit or duplicate. */
    dayKey: text(),
    /** The stamps from the future that were clamped, to know a repeated request by. */
    clampedStamps: text().array(),
    /** The user's `syncCounter` at the row's last change. */
    seq: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.userId] }),
    index().on(table.userId, table.seq),
    // Not partial, since the planner ignores a partial index's statistics.
    index('visits_own_day_index').on(ownDayHash(sql`user_id`, sql`day_key`)),
  ],
);

/** Each value that a user's `syncCounter` and `syncMark` have had. A restored backup lacks the later ones. */
export const syncMarks = pgTable(
  'sync_marks',
  { userId: userReference(), counter: bigint({ mode: 'number' }).notNull(), mark: text().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.counter] })],
);
