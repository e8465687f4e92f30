import { LIST_LIMITS, type OwnList } from '@castles/core/models/list';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, json, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { userReference } from './accounts';

const FIRST_MONUMENTS = `$.items[0 to ${LIST_LIMITS.monuments - 1}].monumentId`;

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
    // These follow from `content`, which can be too large to read for a page of lists or for a sum.
    name: text()
      .notNull()
      .generatedAlwaysAs(sql`content -> 'name' ->> 'value'`),
    firstMonumentIds: jsonb()
      .$type<string[]>()
      .notNull()
      .generatedAlwaysAs(sql.raw(`jsonb_path_query_array(content::jsonb, '${FIRST_MONUMENTS}')`)),
    bytes: integer()
      .notNull()
      .generatedAlwaysAs(sql`octet_length(content::text)`),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index()
      .on(table.publishedAt, table.publicId)
      .where(sql`published_at is not null`),
  ],
);
