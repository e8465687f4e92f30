import type { Poi, PoiKind } from '@castles/core/models/poi';
import { integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { PlaceSource } from '../../curator/surroundings/place';
import { monumentReference } from './catalogue';

/** Each source as last imported, unmerged, so that importing one again leaves the others' records whole. */
export const placeSources = pgTable('place_sources', {
  id: text().primaryKey(),
  content: json().$type<PlaceSource>().notNull(),
  /** New at each save, which shows a run that another has come between. */
  revision: uuid().notNull().defaultRandom(),
});

/** What is served for a monument. Each run of the surroundings job makes it anew. */
export const surroundings = pgTable('surroundings', {
  monumentId: monumentReference().primaryKey(),
  /** By kind, best first. */
  pois: json().$type<Poi[]>().notNull(),
  /** The kinds for which an empty list means "none", not "unknown". */
  surveyed: json().$type<PoiKind[]>().notNull(),
  /** To the railway station among `pois`, as the crow flies. */
  stationDistanceM: integer(),
});
