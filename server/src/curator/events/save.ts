import { isDeepStrictEqual } from 'node:util';
import { pragueClock } from '@castles/core/pragueTime';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { type EventRow, events } from '../../db/schema/events';
import { upsertRows } from '../../db/upsertRows';
import type { Report } from '../frame/report';

const describe = ({ title, startsAt, monumentId }: EventRow): string =>
  `${pragueClock(startsAt).format('YYYY-MM-DD HH:mm')} ${title} (${monumentId})`;

/** Stores `fresh`, and removes the other events for which `isSuperseded` holds. */
export async function saveEvents(
  tx: Database,
  fresh: EventRow[],
  isSuperseded: (row: EventRow) => boolean,
  report: Report,
): Promise<void> {
  // Readers go on; only another import waits.
  await tx.execute(sql`lock table ${events} in exclusive mode`);
  const stored = new Map((await tx.select().from(events)).map((row) => [row.id, row]));
  const wanted = new Map<string, EventRow>();
  for (const row of fresh) if (!wanted.has(row.id)) wanted.set(row.id, row);

  const written = [...wanted.values()].filter((row) => !isDeepStrictEqual(row, stored.get(row.id)));
  const removed = [...stored.values()].filter((row) => !wanted.has(row.id) && isSuperseded(row));
  for (const row of written) report.note(stored.has(row.id) ? 'Changed' : 'Added', describe(row));
  for (const row of removed) report.note('Removed', describe(row));

  const ids = JSON.stringify(removed.map(({ id }) => id));
  await tx.delete(events).where(sql`${events.id} in (select json_array_elements_text(${ids}::text::json))`);
  await upsertRows(tx, events, written);
}
