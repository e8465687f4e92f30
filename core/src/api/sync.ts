import { z } from 'zod';
import { instantSchema } from '../models/primitives';
import { visitSchema } from '../models/visit';
import type { Endpoint } from './endpoint';

export const MAX_VISITS_PER_CALL = 1000;

/** What one account may store. Deleted visits count, since their tombstones are kept. */
export const DIARY_LIMITS = {
  visits: 200_000,
  /** Of notes and their history. */
  textBytes: 50 * 1024 * 1024,
  /** GPS visits to one monument on one day. */
  perMonumentAndDay: 100,
} as const;

export const REJECTION_CODES = [
  'invalid',
  'unknown_monument',
  'missing_fix',
  'too_far',
  'premium_required',
  'future_date',
  'too_early',
  'account_full',
  'day_full',
] as const;
export type RejectionCode = (typeof REJECTION_CODES)[number];

export const sentVisitSchema = visitSchema.extend({
  hasPhotos: z
    .boolean()
    .nullish()
    .describe('It has photos that the caller cannot move to another visit, so it is never merged'),
});
export type SentVisit = z.infer<typeof sentVisitSchema>;

const pulledVisitSchema = visitSchema.extend({
  duplicate: z.boolean().optional().describe('Deleted by the server: that day has a visit there already'),
  mayReturn: z.boolean().optional().describe('A duplicate that can still take that visit’s place'),
});
export type PulledVisit = z.infer<typeof pulledVisitSchema>;

export const syncVisits = {
  method: 'POST',
  path: '/sync',
  summary: 'Send changed visits, and receive what changed since a cursor',
  access: 'backup',
  body: z.object({
    cursor: z.union([z.string(), z.number()]).nullish().describe('From the last reply; null at first'),
    // Unchecked here, because a malformed visit must not fail the others.
    visits: z
      .array(z.unknown().describe('A visit as in the reply; `hasPhotos` may be added'))
      .max(MAX_VISITS_PER_CALL, `At most ${MAX_VISITS_PER_CALL} visits fit in one call`)
      .default([]),
    limit: z.int().min(1).max(MAX_VISITS_PER_CALL).optional().describe('A smaller page, for a slow network'),
    replica: z
      .boolean()
      .optional()
      .describe(
        'The caller keeps every visit: it gets no echo of its own, and an unknown cursor only `reset`',
      ),
    knownFields: z
      .int()
      .min(1)
      .max(999)
      .optional()
      .describe(
        'How many fields the caller keeps of a visit. With it come histories; when it grows, all visits',
      ),
  }),
  reply: z.object({
    cursor: z.string(),
    more: z.boolean(),
    visits: z.array(pulledVisitSchema),
    // A string, so that an older app can read a newer server's codes.
    rejected: z.array(z.object({ id: z.string().nullable(), code: z.string() })),
    reset: z.boolean().optional().describe('The cursor is unknown: send every visit again'),
  }),
} satisfies Endpoint;

export type SyncRequest = z.output<typeof syncVisits.body>;
export type SyncReply = z.output<typeof syncVisits.reply>;

export const getTime = {
  method: 'GET',
  path: '/time',
  summary: "The server's clock, by which a phone corrects its own",
  access: 'browse',
  reply: z.object({ now: instantSchema }),
} satisfies Endpoint;
