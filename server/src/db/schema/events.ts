import { EVENT_TIMINGS } from '@castles/core/models/event';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { creditColumns, instant } from '../columns';
import { monumentReference } from './catalogue';

export const events = pgTable(
  'events',
  {
    /** A digest of monument, start and title, so that one event is one row whichever source lists it. */
    id: text().primaryKey(),
    /** The file or feed that it came from. */
    origin: text().notNull(),
    monumentId: monumentReference(),
    title: text().notNull(),
    description: text().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    timing: text({ enum: EVENT_TIMINGS }).notNull(),
    /** Folded title, description, monument and municipality. */
    searchText: text().notNull(),
    ...creditColumns(),
  },
  (table) => [index().on(table.startsAt, table.id), index().on(table.endsAt)],
);
export type EventRow = typeof events.$inferSelect;
