import { ACCESS_KINDS, type Background } from '@castles/core/models/background';
import type { Credit } from '@castles/core/models/credit';
import { CONDITIONS, type Cover, MONUMENT_TYPES, REGIONS } from '@castles/core/models/monument';
import { LANGUAGES } from '@castles/core/models/primitives';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { bytes, creditColumns, instant } from '../columns';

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
  district: text(),
  near: text(),
  notable: boolean().notNull(),
  aliases: jsonb().$type<string[]>().notNull().default([]),
  fame: integer().notNull().default(0),
  heritageId: text(),
  /** A copy of the first photo's id and credit. */
  cover: json().$type<Cover>(),
  openingHours: text(),
  openingHoursCredit: jsonb().$type<Credit>(),
  admission: text(),
  admissionCredit: jsonb().$type<Credit>(),
  website: text(),
  websiteCredit: jsonb().$type<Credit>(),
  access: text({ enum: ACCESS_KINDS }),
  background: jsonb().$type<Background>().notNull().default({}),
  retired: boolean().notNull().default(false),
  /** Never itself merged. */
  mergedInto: text(),
  /** These two move only when something that `GET /monuments` serves has changed. */
  updatedAt: instant().notNull(),
  changedIn: integer().notNull().default(0),
});
export type MonumentRow = typeof monuments.$inferSelect;

/**
 * Every state of the catalogue that a phone may hold. `changedIn` refers to `number`. The first starter is 0.
 * The starters of later releases count down from -1, so that a phone that holds one is sent everything.
 */
export const catalogueVersions = pgTable('catalogue_versions', {
  number: integer().primaryKey(),
  version: text().notNull().unique(),
});

/** One row: what the sources said when each was last read. `revision` shows that another refresh came between. */
export const curatorMemory = pgTable('curator_memory', {
  id: integer().primaryKey(),
  revision: integer().notNull(),
  memory: json().notNull(),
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
export type PhotoRow = typeof photos.$inferSelect;

/** Each photo at the widths that somebody has asked for. */
export const photoFiles = pgTable(
  'photo_files',
  {
    photoId: text()
      .notNull()
      .references(() => photos.id, { onDelete: 'cascade' }),
    width: integer().notNull(),
    jpeg: bytes().notNull(),
  },
  (table) => [primaryKey({ columns: [table.photoId, table.width] })],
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
export type TextBlockRow = typeof textBlocks.$inferSelect;
