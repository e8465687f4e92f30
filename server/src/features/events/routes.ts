import { FREE_CAPS, may } from '@castles/core/access';
import { getEvent, getEventCalendar, getEventPage } from '@castles/core/api/events';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { notFound } from '../../http/errors';
import { serve } from '../../http/serve';
import { countEventsByDay, findEvent, findEvents } from './queries';

export function eventsRoutes(api: FastifyInstance, { db, now }: ServerContext): void {
  serve(api, getEventPage, async ({ audience, query }) => {
    if (may(audience, 'eventCalendar')) return findEvents(db, now(), query);
    const { events } = await findEvents(db, now(), {}, FREE_CAPS.events);
    return { events: events.map((event) => ({ ...event, description: null })), next: null };
  });

  serve(api, getEventCalendar, async ({ params }) => ({ days: await countEventsByDay(db, params.month) }));

  serve(api, getEvent, async ({ params }) => {
    const event = await findEvent(db, params.id);
    if (!event) throw notFound('event');
    return { event };
  });
}
