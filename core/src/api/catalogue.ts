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
