import type { getEventPage } from '@castles/core/api/events';
import type { ReplyOf } from '@castles/core/api/endpoint';
import { addMonths, daysOfMonth, endOfDay } from '@castles/core/calendar';
import type { MonumentEvent } from '@castles/core/models/event';
import { fromPragueClock, pragueDay } from '@castles/core/pragueTime';
import { and, count, eq, getTableColumns, gt, lt, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { beyond, readPage } from '../../db/paging';
import { type EventRow, events } from '../../db/schema/events';

const licensed = sql`btrim(${events.licence}) <> ''`;

const touching = (from: Date, until: Date): SQL | undefined =>
  and(gt(events.endsAt, from), lt(events.startsAt, until));

function eventView(row: EventRow): MonumentEvent {
  return { ...row, startsAt: row.startsAt.toISOString(), endsAt: row.endsAt.toISOString() };
}

const notEnded = (now: Date): SQL => gt(events.endsAt, now);

/** An event that began before the day counts by its end, so that exhibitions do not crowd out what comes next. */
const dueAt = (dayStart: Date): SQL<Date> =>
  sql`case when ${lt(events.startsAt, dayStart)} then ${events.endsAt} else ${events.startsAt} end`.mapWith(
    events.startsAt,
  );

/** Those that have not ended, or those of one `day`. */
export async function findEvents(
  db: Database,
  now: Date,
  { only, day, after, pageSize }: { only?: SQL; day?: string; after?: string; pageSize?: number },
): Promise<ReplyOf<typeof getEventPage>> {
  const dayStart = fromPragueClock(day ?? pragueDay(now));
  const due = dueAt(dayStart);
  const wanted = and(
    licensed,
    day ? touching(dayStart, endOfDay(day)) : notEnded(now),
    only,
    beyond(after, due, '>', events.id),
  );
  const { rows, next } = await readPage(
    (limit) =>
      db
        .select({ ...getTableColumns(events), due })
        .from(events)
        .where(wanted)
        .orderBy(due, events.id)
        .limit(limit),
    (row) => row.due,
    pageSize,
  );
  return { events: rows.map(eventView), next };
}

/** A monument has the events of those that were merged into it too. */
export const atMonument = (id: string): SQL =>
  sql`${events.monumentId} in (select id from monuments where id = ${id} or merged_into = ${id})`;

export function countEvents(db: Database, now: Date, only: SQL): Promise<number> {
  return db.$count(events, and(licensed, notEnded(now), only));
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
