import { z } from 'zod';
import { visitSchema } from '../models/visit';
import type { Endpoint } from './endpoint';

export const MAX_VISITS_PER_CALL = 1000;

export const REJECTION_CODES = [
  'invalid',
  'unknown_monument',
  'missing_fix',
  'too_far',
  'premium_required',
  'future_date',
  'too_early',
] as const;
export type RejectionCode = (typeof REJECTION_CODES)[number];

export const sentVisitSchema = visitSchema.extend({
  hasPhotos: z
    .boolean()
    .nullish()
    .describe('It has photos, uploaded or not, so it is never a mere duplicate'),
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
