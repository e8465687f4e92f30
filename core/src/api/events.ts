import { z } from 'zod';
import { eventSchema } from '../models/event';
import { recordIdSchema } from '../models/primitives';
import type { Endpoint } from './endpoint';
import { nextPageSchema, pageQuerySchema } from './paging';

export const getEventPage = {
  method: 'GET',
  path: '/events',
  summary:
    'Events that have not ended, soonest first; one that began before today counts by its end. Without Premium: the first five, whatever the query',
  access: 'browse',
  query: pageQuerySchema.extend({
    /** A monument as Search finds it, words of the title or the description, or both. */
    q: z.string().max(100).optional(),
    /** Those of one Prague day instead, ended or not. */
    day: z.iso
      .date()
      .regex(/^2\d{3}/)
      .optional(),
  }),
  reply: z.object({ events: z.array(eventSchema), next: nextPageSchema }),
} satisfies Endpoint;

export const getMonumentEvents = {
  method: 'GET',
  path: '/monuments/:id/events',
  summary:
    "A monument's next events, and how many it has. Without Premium: only those among the first five of all",
  access: 'browse',
  params: z.object({ id: recordIdSchema }),
  reply: z.object({ events: z.array(eventSchema), total: z.int() }),
} satisfies Endpoint;

export const getEventCalendar = {
  method: 'GET',
  path: '/events/calendar/:month',
  summary: 'How many events touch each Prague day of a month (YYYY-MM); days without one are left out',
  access: 'eventCalendar',
  params: z.object({ month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/) }),
  reply: z.object({ days: z.record(z.string(), z.int()) }),
} satisfies Endpoint;

export const getEvent = {
  method: 'GET',
  path: '/events/:id',
  summary: 'One event',
  access: 'eventCalendar',
  params: z.object({ id: recordIdSchema }),
  reply: z.object({ event: eventSchema }),
} satisfies Endpoint;
