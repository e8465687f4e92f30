import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../columns';
import { userReference } from './accounts';

export const visitPhotos = pgTable(
  'visit_photos',
  {
    userId: userReference(),
    id: uuid().notNull(),
    visitId: uuid().notNull(),
    addedAt: instant().notNull(),
    jpeg: bytes().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] }), index().on(table.userId, table.visitId)],
);

/** One row for each user who ever stored a photo. */
export const albums = pgTable('albums', {
  userId: userReference().primaryKey(),
  /** Random and not counted, so that a restored backup never reaches the same value again. */
  revision: uuid().notNull().defaultRandom(),
  /** The latest deletions. They let a phone tell a photo that was deleted from one that the server lost. */
  removedIds: uuid().array().notNull().default([]),
});
