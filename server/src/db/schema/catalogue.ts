import type { Credit } from '@castles/core/models/credit';
import { CONDITIONS, MONUMENT_TYPES, REGIONS } from '@castles/core/models/monument';
import { LANGUAGES } from '@castles/core/models/primitives';
import { boolean, doublePrecision, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { creditColumns, instant } from '../columns';

/** Rows are retired, never deleted: visits and lists point at them for life. */
export const monuments = pgTable('monuments', {
  id: text().primaryKey(),
  osmId: text(),
  name: text().notNull(),
  type: text({ enum: MONUMENT_TYPES }).notNull(),
  condition: text({ enum: CONDITIONS }).notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  region: text({ enum: REGIONS }).notNull(),
  municipality: text().notNull(),
  notable: boolean().notNull(),
  heritageId: text(),
  openingHours: text(),
  openingHoursCredit: jsonb().$type<Credit>(),
  admission: text(),
  admissionCredit: jsonb().$type<Credit>(),
  website: text(),
  websiteCredit: jsonb().$type<Credit>(),
  retired: boolean().notNull().default(false),
  mergedInto: text(),
  updatedAt: instant().notNull(),
});

export const monumentReference = () =>
  text()
    .notNull()
    .references(() => monuments.id);

export const photos = pgTable(
  'photos',
  {
    id: text().primaryKey(),
    monumentId: monumentReference(),
    /** Where the server fetches the image; clients get our own address. */
    originUrl: text().notNull(),
    order: integer().notNull(),
    ...creditColumns(),
  },
  (table) => [index().on(table.monumentId, table.order)],
);

export const textBlocks = pgTable(
  'text_blocks',
  {
    id: text().primaryKey(),
    monumentId: monumentReference(),
    language: text({ enum: LANGUAGES }).notNull(),
    body: text().notNull(),
    ...creditColumns(),
  },
  (table) => [index().on(table.monumentId)],
);
