import { z } from 'zod';
import { monumentSchema, retiredMonumentSchema } from '../models/monument';
import { recordIdSchema } from '../models/primitives';
import type { Endpoint } from './endpoint';

export const catalogueChangesSchema = z.object({
  /** Opaque. Send it as `since` next time. */
  version: recordIdSchema,
  monuments: z.array(monumentSchema),
  retired: z.array(retiredMonumentSchema),
});
export type CatalogueChanges = z.infer<typeof catalogueChangesSchema>;

export const getCatalogueChanges = {
  method: 'GET',
  path: '/monuments',
  summary: 'What changed in the catalogue since a version; all of it without one, or for an unknown one',
  access: 'browse',
  query: z.object({ since: z.string().max(64).optional() }),
  reply: catalogueChangesSchema,
} satisfies Endpoint;

/** How many of the monuments on the map have each thing; `events` counts those that have not ended. */
export const coverageSchema = z.object({
  monuments: z.int(),
  withPhoto: z.int(),
  /** With more photos than a free user sees. */
  withGallery: z.int(),
  withDescription: z.int(),
  withOpeningHours: z.int(),
  withAdmission: z.int(),
  withAccess: z.int(),
  withWebsite: z.int(),
  withBackground: z.int(),
  withParking: z.int(),
  withStop: z.int(),
  withStation: z.int(),
  withViewpoint: z.int(),
  events: z.int(),
});
export type Coverage = z.infer<typeof coverageSchema>;

export const getCoverage = {
  method: 'GET',
  path: '/coverage',
  summary: 'How much content this server has',
  access: 'browse',
  reply: coverageSchema,
} satisfies Endpoint;
