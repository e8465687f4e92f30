import { z } from 'zod';
import { LANGUAGES } from './primitives';

/** `free` is a place that anyone may walk into. */
export const ACCESS_KINDS = ['ticketed', 'free'] as const;
export type AccessKind = (typeof ACCESS_KINDS)[number];

/** Plain facts about a monument. One that is absent is unknown. */
export const backgroundSchema = z.object({
  /** `value` is the year, the first year of the decade, or the number of the century. */
  founded: z.object({ precision: z.enum(['year', 'decade', 'century']), value: z.int() }).optional(),
  /** The year of the first written mention. */
  firstMention: z.int().optional(),
  visitors: z.object({ count: z.int(), year: z.int() }).optional(),
  /** The address of its encyclopedia article in each language that has one. */
  articles: z.partialRecord(z.enum(LANGUAGES), z.string()).optional(),
});
export type Background = z.infer<typeof backgroundSchema>;
