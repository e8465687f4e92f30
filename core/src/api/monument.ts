import { z } from 'zod';
import { ACCESS_KINDS, backgroundSchema } from '../models/background';
import { creditSchema } from '../models/credit';
import { monumentSchema } from '../models/monument';
import { photoSchema } from '../models/photo';
import { POI_KINDS, poiSchema } from '../models/poi';
import { LANGUAGES, recordIdSchema } from '../models/primitives';
import { textBlockSchema } from '../models/textBlock';
import type { Endpoint } from './endpoint';

/** Released phones refuse a reply that names any other. */
export const PRACTICAL_FACTS = ['openingHours', 'admission', 'website'] as const;
export type PracticalFact = (typeof PRACTICAL_FACTS)[number];

export const monumentDetailSchema = z.object({
  /** For a merged monument, the one that remains. */
  monument: monumentSchema.extend({
    retired: z.boolean(),
    /** OpenStreetMap's grammar, or free text. */
    openingHours: z.string().nullable(),
    /** Free text; or `yes` or `no`, where all that is known is whether there is a fee. */
    admission: z.string().nullable(),
    website: z.string().nullable(),
    access: z.enum(ACCESS_KINDS).nullable().default(null),
  }),
  /** The credit of each practical fact that is given. */
  credits: z.partialRecord(z.enum(PRACTICAL_FACTS), creditSchema),
  background: backgroundSchema.default({}),
  /** Of `background` and `access`. They are bare facts, so a licence is empty where the source states none. */
  backgroundCredits: z.array(creditSchema).default([]),
  photos: z.array(photoSchema),
  description: textBlockSchema.nullable(),
  /** By kind, best first. The stops include a railway station, where one is known within its reach. */
  pois: z.array(poiSchema),
  /** The kinds of place that were looked for. Only of these may one say "nearest" or "none within reach". */
  surveyed: z.array(z.enum(POI_KINDS)),
  /** All that a subscriber gets, so that a teaser promises only what there is. */
  available: z.object({
    photos: z.int(),
    description: z.boolean(),
    facts: z.array(z.enum(PRACTICAL_FACTS)),
    /** Whether `background` or `access` holds anything. */
    background: z.boolean().default(false),
    pois: z.record(z.enum(POI_KINDS), z.int()),
  }),
  /** Whether the caller was served as a subscriber. */
  isComplete: z.boolean(),
});
export type MonumentDetail = z.infer<typeof monumentDetailSchema>;

export const getMonument = {
  method: 'GET',
  path: '/monuments/:id',
  summary: 'One monument. Without Premium: 3 photos, and no description, practical facts or places',
  access: 'browse',
  params: z.object({ id: recordIdSchema }),
  /** The description comes in this language where there is one, otherwise in the other. */
  query: z.object({ language: z.enum(LANGUAGES).default('en') }),
  reply: monumentDetailSchema,
} satisfies Endpoint;
