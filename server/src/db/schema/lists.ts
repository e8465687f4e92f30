import type { OwnList } from '@castles/core/models/list';
import { sql } from 'drizzle-orm';
import { boolean, index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { userReference } from './accounts';

export const lists = pgTable(
  'lists',
  {
    userId: userReference(),
    id: text().notNull(),
    /** Devices choose `id`, so others know the list by one that nobody can claim. */
    publicId: uuid().notNull().unique().defaultRandom(),
    content: json().$type<OwnList>().notNull(),
    version: text().notNull(),
    deletedAt: instant(),
    /** Set while the list is public and not empty. */
    publishedAt: instant(),
    hidden: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index()
      .on(table.publishedAt, table.publicId)
      .where(sql`published_at is not null`),
  ],
);
