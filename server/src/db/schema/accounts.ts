import { ENTITLEMENTS, PROVIDERS } from '@castles/core/models/user';
import { bigint, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  displayName: text().notNull(),
  email: text(),
  provider: text({ enum: PROVIDERS }).notNull(),
  // These three sit here so that the one query which checks a token also answers "may they?" and "anything new?".
  entitlement: text({ enum: ENTITLEMENTS }).notNull().default('free'),
  entitlementExpiresAt: instant(),
  syncCounter: bigint({ mode: 'number' }).notNull().default(0),
  /** Renewed with the counter, to tell it from the same number reached again after a restored backup. */
  syncMark: text().notNull().default(''),
  createdAt: instant().notNull(),
});
export type UserRow = typeof users.$inferSelect;

/** A column that ties a row to its user, so that deleting the account deletes the row. */
export const userReference = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const identities = pgTable(
  'identities',
  { provider: text({ enum: PROVIDERS }).notNull(), subject: text().notNull(), userId: userReference() },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: userReference(), createdAt: instant().notNull() },
  (table) => [index().on(table.userId)],
);
