import type { Poi, PoiKind } from '@castles/core/models/poi';
import { json, pgTable } from 'drizzle-orm/pg-core';
import { monumentReference } from './catalogue';

/** What is served for a monument. Each run of the surroundings job makes it anew. */
export const surroundings = pgTable('surroundings', {
  monumentId: monumentReference().primaryKey(),
  /** By kind, best first. */
  pois: json().$type<Poi[]>().notNull(),
  /** The kinds for which an empty list means "none", not "unknown". */
  surveyed: json().$type<PoiKind[]>().notNull(),
});
