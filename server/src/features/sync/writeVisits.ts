import { randomBytes } from 'node:crypto';
import type { StoredVisit } from '@castles/core/sync/storedVisit';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import type { Head } from './cursor';

/** Parsing is half of an insert's time, so keys are short, times are numbers, and what is empty is left out. */
const packed = (visit: StoredVisit, seq: number): object => ({
  id: visit.id,
  mon: visit.monumentId,
  at: Date.parse(visit.visitedAt),
  how: visit.method,
  lat: visit.lat,
  lon: visit.lon,
  acc: visit.accuracyM,
  note: visit.note ?? undefined,
  cre: Date.parse(visit.createdAt),
  upd: Date.parse(visit.updatedAt),
  del: visit.deleted || undefined,
  dup: visit.duplicate || undefined,
  day: visit.dayKey,
  clamped: visit.clampedStamps ?? undefined,
  seq,
});

const REPLACING = sql`on conflict (user_id, id) do update set monument_id = excluded.monument_id,
  visited_at = excluded.visited_at, lat = excluded.lat, lon = excluded.lon, accuracy_m = excluded.accuracy_m,
  note = excluded.note, updated_at = excluded.updated_at, deleted = excluded.deleted, duplicate = excluded.duplicate,
  day_key = excluded.day_key, clamped_stamps = excluded.clamped_stamps, seq = excluded.seq`;

/** Numbers the visits in order after `locked`, stores them, and gives the new head. */
export async function writeVisits(
  tx: Database,
  userId: string,
  locked: Head,
  visits: readonly StoredVisit[],
  { areAllNew }: { areAllNew: boolean },
): Promise<Head> {
  const rows = visits.map((visit, index) => packed(visit, locked.counter + index + 1));
  const head = { counter: locked.counter + rows.length, mark: randomBytes(9).toString('base64url') };
  await tx.execute(sql`
    with raised as (update users set sync_counter = ${head.counter}, sync_mark = ${head.mark} where id = ${userId}),
      marked as (insert into sync_marks (user_id, counter, mark) values (${userId}, ${head.counter}, ${head.mark}))
    insert into visits (user_id, id, monument_id, visited_at, method, lat, lon, accuracy_m, note,
      created_at, updated_at, deleted, duplicate, day_key, clamped_stamps, seq)
    select ${userId}::uuid, id, mon, to_timestamp(at / 1000::float8), how, lat, lon, acc, note,
      to_timestamp(cre / 1000::float8), to_timestamp(upd / 1000::float8), del is true, dup is true, day, clamped, seq
    from json_to_recordset(${JSON.stringify(rows)}::text::json) as packed (
      id uuid, mon text, at bigint, how text, lat float8, lon float8, acc float8, note text,
      cre bigint, upd bigint, del boolean, dup boolean, day text, clamped text[], seq bigint)
    ${areAllNew ? undefined : REPLACING}`);
  return head;
}
