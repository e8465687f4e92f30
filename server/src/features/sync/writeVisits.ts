import { randomBytes } from 'node:crypto';
import type { StoredVisit } from '@castles/core/sync/storedVisit';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import type { Head } from './cursor';
import type { DiarySize } from './diarySize';
import { COLUMNS, REPLACEMENTS, valuesOf } from './visitColumns';

/** A phone that has missed more writes than this finds its cursor unknown, and exchanges everything. */
export const MARKS_KEPT = 500;
const PRUNE_EVERY = 100;

async function pruneMarks(tx: Database, userId: string): Promise<void> {
  await tx.execute(sql`
    delete from sync_marks where user_id = ${userId} and counter <= (
      select counter from sync_marks where user_id = ${userId} order by counter desc offset ${MARKS_KEPT} limit 1)`);
}

/** Numbers the visits in order after `locked`, stores them, and gives the new head. */
export async function writeVisits(
  tx: Database,
  userId: string,
  locked: Head,
  visits: readonly StoredVisit[],
  { areAllNew, size }: { areAllNew: boolean; size: DiarySize },
): Promise<Head> {
  const head = { counter: locked.counter, mark: randomBytes(9).toString('base64url') };
  for (const visit of visits) visit.seq = ++head.counter;
  await tx.execute(sql`
    with raised as (update users set sync_counter = ${head.counter}, sync_mark = ${head.mark} where id = ${userId}),
      marked as (insert into sync_marks (user_id, counter, mark) values (${userId}, ${head.counter}, ${head.mark})),
      sized as (
        insert into diary_sizes (user_id, visits, text_bytes) values (${userId}, ${size.visits}, ${size.textBytes})
        on conflict (user_id) do update set visits = excluded.visits, text_bytes = excluded.text_bytes)
    insert into visits (user_id, ${COLUMNS}) select ${userId}::uuid, ${valuesOf(visits)}
    ${areAllNew ? undefined : sql`on conflict (user_id, id) do update set ${REPLACEMENTS}`}`);
  if (head.counter % PRUNE_EVERY < visits.length) await pruneMarks(tx, userId);
  return head;
}
