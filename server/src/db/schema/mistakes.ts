import { MISTAKE_KINDS } from '@castles/core/models/mistake';
import { boolean, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { monumentReference } from './catalogue';

/** What visitors found wrong in the data. A report names no account. */
export const mistakes = pgTable(
  'mistakes',
  {
    id: uuid().primaryKey(),
    monumentId: monumentReference(),
    /** The car park, stop or viewpoint that it is about, in words, since a refresh may remove the place. */
    place: text(),
    kind: text({ enum: MISTAKE_KINDS }).notNull(),
    note: text().notNull(),
    /** Where the visitor says that it is. */
    lat: doublePrecision(),
    lon: doublePrecision(),
    accuracyM: doublePrecision(),
    handled: boolean().notNull().default(false),
    mailed: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.monumentId)],
);
