import { randomBytes } from 'node:crypto';
import type { StoredVisit } from '@castles/core/sync/storedVisit';
import { type SQL, sql } from 'drizzle-orm';
import { arrayLiteral, eachOf, type PlainValue } from '../../db/arrayParameter';
import type { Database } from '../../db/database';
import type { Head } from './cursor';

/** Parsing is half of an insert's time. It is quickest with an array for each column, and times as numbers. */
function columnsOf(visits: readonly StoredVisit[], firstSeq: number): Record<string, SQL> {
  const each = (type: string, read: (visit: StoredVisit, index: number) => PlainValue): SQL =>
    eachOf(visits.map(read), type);
  const times = (field: 'visitedAt' | 'createdAt' | 'updatedAt'): SQL =>
    sql`to_timestamp(${each('bigint', (visit) => Date.parse(visit[field]))} / 1000::float8)`;
  return {
    id: each('uuid', ({ id }) => id),
    monument_id: each('text', ({ monumentId }) => monumentId),
    visited_at: times('visitedAt'),
    method: each('text', ({ method }) => method),
    lat: each('float8', ({ lat }) => lat),
    lon: each('float8', ({ lon }) => lon),
    accuracy_m: each('float8', ({ accuracyM }) => accuracyM),
    note: sql`json_array_elements_text(${JSON.stringify(visits.map(({ note }) => note))}::text::json)`,
    created_at: times('createdAt'),
    updated_at: times('updatedAt'),
    deleted: each('boolean', ({ deleted }) => deleted),
    duplicate: each('boolean', ({ duplicate }) => duplicate),
    day_key: each('text', ({ dayKey }) => dayKey),
    clamped_stamps: sql`${each('text', ({ clampedStamps }) => clampedStamps && arrayLiteral(clampedStamps))}::text[]`,
    seq: each('bigint', (_, index) => firstSeq + index),
  };
}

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
  const columns = columnsOf(visits, locked.counter + 1);
  const head = { counter: locked.counter + visits.length, mark: randomBytes(9).toString('base64url') };
  await tx.execute(sql`
    with raised as (update users set sync_counter = ${head.counter}, sync_mark = ${head.mark} where id = ${userId}),
      marked as (insert into sync_marks (user_id, counter, mark) values (${userId}, ${head.counter}, ${head.mark}))
    insert into visits (user_id, ${sql.raw(Object.keys(columns).join())})
    select ${userId}::uuid, ${sql.join(Object.values(columns), sql`, `)}
    ${areAllNew ? undefined : REPLACING}`);
  return head;
}
