import { z } from 'zod';
import { creditSchema } from './credit';
import { instantSchema, recordIdSchema } from './primitives';

/** What the source knew: both times, the start alone, or only the days. */
export const EVENT_TIMINGS = ['exact', 'openEnded', 'allDay'] as const;

export const eventSchema = creditSchema.extend({
  id: recordIdSchema,
  monumentId: recordIdSchema,
  title: z.string(),
  startsAt: instantSchema,
  /** The first instant after the event. Unless the timing is exact, that is a midnight in Prague. */
  endsAt: instantSchema,
  timing: z.enum(EVENT_TIMINGS),
  /** Null without Premium. */
  description: z.string().nullable(),
});
export type MonumentEvent = z.infer<typeof eventSchema>;
