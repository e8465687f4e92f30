import { REPORT_REASONS } from '@castles/core/models/report';
import { boolean, index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { userReference } from './accounts';
import { guestbookEntries } from './guestbook';
import { lists } from './lists';

/** Each names either an entry or a list, and goes when that does. */
export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: userReference(),
    entryId: uuid().references(() => guestbookEntries.id, { onDelete: 'cascade' }),
    listId: uuid().references(() => lists.publicId, { onDelete: 'cascade' }),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    handled: boolean().notNull().default(false),
    mailed: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.entryId, table.reporterId),
    unique().on(table.listId, table.reporterId),
    index().on(table.reporterId),
    index().on(table.mailed),
  ],
);

/** It outlives the list, whose name is erased when its owner deletes it. */
export const hiddenListNames = pgTable(
  'hidden_list_names',
  { listId: uuid().primaryKey(), userId: userReference(), digest: text().notNull() },
  (table) => [index().on(table.userId)],
);

export const blocks = pgTable(
  'blocks',
  { userId: userReference(), blockedId: userReference(), createdAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.blockedId] }), index().on(table.blockedId)],
);
