import { z } from 'zod';
import { recordIdSchema } from './primitives';

/** The Premium facts that the filter needs of every monument. A fact that is absent is unknown. */
export const tripFactsSchema = z.object({
  id: recordIdSchema,
  /** OpenStreetMap's grammar, or free text. */
  openingHours: z.string().optional(),
  /** Anyone may walk in without a ticket. */
  isFreelyAccessible: z.literal(true).optional(),
  /** To the nearest railway station, in a straight line. */
  stationM: z.int().optional(),
});
export type TripFacts = z.infer<typeof tripFactsSchema>;
