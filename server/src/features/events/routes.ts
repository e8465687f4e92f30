import { FREE_CAPS, may } from '@castles/core/access';
import { getEvent, getEventCalendar, getEventPage, getMonumentEvents } from '@castles/core/api/events';
import type { MonumentEvent } from '@castles/core/models/event';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { notFound } from '../../http/errors';
import { serve } from '../../http/serve';
import { atMonument, countEvents, countEventsByDay, findEvent, findEvents } from './queries';
import { matchingQuery } from './search';

export function eventsRoutes(api: FastifyInstance, { db, now }: ServerContext): void {
  async function freeEvents(): Promise<MonumentEvent[]> {
    const { events } = await findEvents(db, now(), { pageSize: FREE_CAPS.events });
    return events.map((event) => ({ ...event, description: null }));
  }

  serve(api, getEventPage, async ({ audience, query: { q, day, after } }) => {
    if (!may(audience, 'eventCalendar')) return { events: await freeEvents(), next: null };
    return findEvents(db, now(), {
      only: q?.trim() ? await matchingQuery(db, now(), q) : undefined,
      day,
      after,
    });
  });

  serve(api, getMonumentEvents, async ({ audience, params }) => {
    const only = atMonument(params.id);
    const { events, next } = await findEvents(db, now(), { only });
    const total = next ? await countEvents(db, now(), only) : events.length;
    if (total === 0 || may(audience, 'eventCalendar')) return { events, total };
    const ids = events.map(({ id }) => id);
    return { events: (await freeEvents()).filter(({ id }) => ids.includes(id)), total };
  });

  serve(api, getEventCalendar, async ({ params }) => ({ days: await countEventsByDay(db, params.month) }));

  serve(api, getEvent, async ({ params }) => {
    const event = await findEvent(db, params.id);
    if (!event) throw notFound('event');
    return { event };
  });
}
