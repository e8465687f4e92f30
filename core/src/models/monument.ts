import { z } from 'zod';
import { creditSchema } from './credit';
import { instantSchema, latSchema, lonSchema, recordIdSchema } from './primitives';

export const MONUMENT_TYPES = ['castle', 'chateau', 'ruin'] as const;
export type MonumentType = (typeof MONUMENT_TYPES)[number];

export const CONDITIONS = ['accessible', 'limited', 'ruin'] as const;
export type Condition = (typeof CONDITIONS)[number];

export const REGIONS = [
  'Hlavní město Praha',
  'Jihočeský kraj',
  'Jihomoravský kraj',
  'Karlovarský kraj',
  'Kraj Vysočina',
  'Královéhradecký kraj',
  'Liberecký kraj',
  'Moravskoslezský kraj',
  'Olomoucký kraj',
  'Pardubický kraj',
  'Plzeňský kraj',
  'Středočeský kraj',
  'Ústecký kraj',
  'Zlínský kraj',
] as const;
export type Region = (typeof REGIONS)[number];

/** A monument's first photo, with enough credit to show it in a row or on a card. */
export const coverSchema = creditSchema
  .pick({ author: true, source: true, licence: true })
  .extend({ id: recordIdSchema });
export type Cover = z.infer<typeof coverSchema>;

/** What everyone may know of a monument. */
export const monumentSchema = z.object({
  id: recordIdSchema,
  osmId: z.string().nullable(),
  name: z.string(),
  type: z.enum(MONUMENT_TYPES),
  condition: z.enum(CONDITIONS),
  lat: latSchema,
  lon: lonSchema,
  region: z.enum(REGIONS),
  municipality: z.string(),
  /** Only where others share its name and its municipality's: the district ("okres"), by its seat. */
  district: z.string().optional(),
  /** For such a namesake whose district is unknown: a place close by. */
  near: z.string().optional(),
  notable: z.boolean(),
  /** Other names that people use: English, German, older or informal ones. */
  aliases: z.array(z.string()).default([]),
  /** How well known it is, from 0 to 100. */
  fame: z.int().min(0).max(100).default(0),
  heritageId: z.string().nullable(),
  cover: coverSchema.nullable(),
  updatedAt: instantSchema,
});
export type Monument = z.infer<typeof monumentSchema>;

/** It left the sources, or turned out to be the same as `mergedInto`. Diaries and lists still show it. */
export const retiredMonumentSchema = monumentSchema.extend({ mergedInto: recordIdSchema.nullable() });
export type RetiredMonument = z.infer<typeof retiredMonumentSchema>;
