import type { getEventPage } from '@castles/core/api/events';
import type { ParsedPart, ReplyOf } from '@castles/core/api/endpoint';
import { addMonths, daysOfMonth, endOfDay } from '@castles/core/calendar';
import type { MonumentEvent } from '@castles/core/models/event';
import { fromPragueClock } from '@castles/core/pragueTime';
import { fold } from '@castles/core/text';
import { and, count, eq, gt, like, lt, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { beyond, readPage } from '../../db/paging';
import { type EventRow, events } from '../../db/schema/events';

const licensed = sql`btrim(${events.licence}) <> ''`;

const touching = (from: Date, until: Date): SQL | undefined =>
  and(gt(events.endsAt, from), lt(events.startsAt, until));

function eventView(row: EventRow): MonumentEvent {
  return { ...row, startsAt: row.startsAt.toISOString(), endsAt: row.endsAt.toISOString() };
}

export async function findEvents(
  db: Database,
  now: Date,
  { q = '', day, after }: ParsedPart<typeof getEventPage, 'query'>,
  pageSize?: number,
): Promise<ReplyOf<typeof getEventPage>> {
  // Folding leaves only letters and digits, so no word can act as a pattern.
  const words = fold(q).split(' ').filter(Boolean);
  const wanted = and(
    licensed,
    day ? touching(fromPragueClock(day), endOfDay(day)) : gt(events.endsAt, now),
    ...words.map((word) => like(events.searchText, `%${word}%`)),
    beyond(after, events.startsAt, '>', events.id),
  );
  const { rows, next } = await readPage(
    (limit) => db.select().from(events).where(wanted).orderBy(events.startsAt, events.id).limit(limit),
    (row) => row.startsAt,
    pageSize,
  );
  return { events: rows.map(eventView), next };
}

export async function findEvent(db: Database, id: string): Promise<MonumentEvent | undefined> {
  const [row] = await db
    .select()
    .from(events)
    .where(and(licensed, eq(events.id, id)));
  return row && eventView(row);
}

export async function countEventsByDay(db: Database, month: string): Promise<Record<string, number>> {
  const countOn = (day: string): SQL<number> =>
    sql`${count()} filter (where ${touching(fromPragueClock(day), endOfDay(day))})`.mapWith(Number);
  const [counts = {}] = await db
    .select(Object.fromEntries(daysOfMonth(month).map((day) => [day, countOn(day)])))
    .from(events)
    .where(
      and(licensed, touching(fromPragueClock(`${month}-01`), fromPragueClock(`${addMonths(month, 1)}-01`))),
    );
  return Object.fromEntries(Object.entries(counts).filter(([, total]) => total > 0));
}
