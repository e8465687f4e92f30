import { sql } from 'drizzle-orm';
import { boolean, index, integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const DELETION_KINDS = ['account', 'session', 'visit', 'photo', 'list', 'entry'] as const;
export type DeletionKind = (typeof DELETION_KINDS)[number];

/** What users have deleted. Each row is copied to a file, by which a restored backup is brought up to date. */
export const deletions = pgTable(
  'deletions',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: text({ enum: DELETION_KINDS }).notNull(),
    /** No foreign key: the row outlives the account. */
    userId: uuid().notNull(),
    /** Whatever the kind needs to delete the same records again, such as their ids. */
    records: json().$type<unknown[]>().notNull(),
    recordCount: integer().notNull().default(0),
    deletedAt: instant().notNull().defaultNow(),
    isCopied: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.userId, table.deletedAt),
    index('deletions_uncopied_index')
      .on(table.deletedAt)
      .where(sql`not is_copied`),
  ],
);
export type Deletion = Omit<typeof deletions.$inferSelect, 'recordCount' | 'isCopied'>;
