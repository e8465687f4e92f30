import { boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { userReference } from './accounts';
import { monumentReference } from './catalogue';

export const guestbookEntries = pgTable(
  'guestbook_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    visitId: uuid().notNull(),
    /** A copy of the visit's, so that a book is read from one index. */
    monumentId: monumentReference(),
    text: text().notNull(),
    hidden: boolean().notNull().default(false),
    /** Set when the author deletes a hidden entry. The text is gone, and this knows it if it comes again. */
    erasedDigest: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.userId, table.visitId),
    index().on(table.monumentId, table.createdAt, table.id),
  ],
);
