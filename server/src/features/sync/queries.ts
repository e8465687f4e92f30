import { randomBytes } from 'node:crypto';
import type { Position } from '@castles/core/geo';
import type { StoredVisit } from '@castles/core/sync/storedVisit';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { type Database, rowsOf } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { syncMarks } from '../../db/schema/visits';
import type { Head } from './cursor';

// Rows go in and out as one JSON value: a driver takes several times as long over a thousand rows of fields.

async function readAsJson<Row>(db: Database, query: SQL): Promise<Row[]> {
  const [result] = await rowsOf<{ found: Row[] | null }>(
    db,
    sql`select json_agg(r) as found from (${query}) r`,
  );
  return result?.found ?? [];
}

const eachOf = (keys: readonly string[]): SQL =>
  sql`json_array_elements_text(${JSON.stringify(keys)}::text::json) as wanted (key)`;

const stamp = (column: string): string =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const FIELDS =
  sql.raw(`id, monument_id as "monumentId", ${stamp('visited_at')} as "visitedAt", method, lat, lon,
  accuracy_m as "accuracyM", note, ${stamp('created_at')} as "createdAt", ${stamp('updated_at')} as "updatedAt",
  deleted, duplicate, day_key as "dayKey", clamped_stamps as "clampedStamps", seq`);

/**
 * One index look-up for each key. With `user_id = …` a planner whose statistics do not know the user yet reads all
 * their visits for each key; a pair between bounds fits only the index that starts with `column`.
 */
async function readByKeys(
  db: Database,
  userId: string,
  keys: string[],
  column: SQL,
  key: SQL,
): Promise<StoredVisit[]> {
  if (keys.length === 0) return [];
  const wanted = sql`(${key}, ${userId}::uuid)`;
  return readAsJson(
    db,
    sql`select v.* from ${eachOf(keys)}, lateral (
      select ${FIELDS} from visits
      where ${column} = ${key} and (${column}, user_id) between ${wanted} and ${wanted} offset 0) v`,
  );
}

export const readByIds = (db: Database, userId: string, ids: string[]): Promise<StoredVisit[]> =>
  readByKeys(db, userId, ids, sql`id`, sql`key::uuid`);

export const readByDays = (db: Database, userId: string, dayKeys: string[]): Promise<StoredVisit[]> =>
  readByKeys(db, userId, dayKeys, sql`day_key`, sql`key`);

/** The first `limit` visits whose last change is after `afterSeq` and no later than `lastSeq`. */
export function readChanges(
  db: Database,
  userId: string,
  afterSeq: number,
  lastSeq: number,
  limit: number,
): Promise<StoredVisit[]> {
  return readAsJson(
    db,
    sql`select ${FIELDS} from (
      select * from visits where user_id = ${userId} and seq > ${afterSeq} and seq <= ${lastSeq}
      order by seq limit ${limit}) v`,
  );
}

export async function readPositions(db: Database, monumentIds: string[]): Promise<Map<string, Position>> {
  const found = await readAsJson<Position & { id: string }>(
    db,
    sql`select id, lat, lon from monuments where id in (select key from ${eachOf(monumentIds)})`,
  );
  return new Map(found.map((monument) => [monument.id, monument]));
}

/** Makes the user's writers take turns, so that changes commit in the order of their numbers. */
export async function lockHead(tx: Database, userId: string): Promise<Head | undefined> {
  const [head] = await tx
    .select({ counter: users.syncCounter, mark: users.syncMark })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return head;
}

/** Whether the user's history, as this database knows it, passed through `head`. */
export async function isPastHead(db: Database, userId: string, { counter, mark }: Head): Promise<boolean> {
  const isIt = and(eq(syncMarks.userId, userId), eq(syncMarks.counter, counter), eq(syncMarks.mark, mark));
  return counter === 0 || (await db.$count(syncMarks, isIt)) > 0;
}

/** Numbers the visits in order after `locked`, stores them, and gives the new head. */
export async function writeVisits(
  tx: Database,
  userId: string,
  locked: Head,
  visits: readonly StoredVisit[],
): Promise<Head> {
  const rows = visits.map((visit, index) => ({ ...visit, seq: locked.counter + index + 1 }));
  const head = { counter: locked.counter + rows.length, mark: randomBytes(9).toString('base64url') };
  await tx.execute(sql`
    with raised as (update users set sync_counter = ${head.counter}, sync_mark = ${head.mark} where id = ${userId}),
      marked as (insert into sync_marks (user_id, counter, mark) values (${userId}, ${head.counter}, ${head.mark}))
    insert into visits (user_id, id, monument_id, visited_at, method, lat, lon, accuracy_m, note, created_at,
      updated_at, deleted, duplicate, day_key, clamped_stamps, seq)
    select ${userId}::uuid, sent.* from json_to_recordset(${JSON.stringify(rows)}::text::json) as sent (
      id uuid, "monumentId" text, "visitedAt" timestamptz, method text, lat float8, lon float8, "accuracyM" float8,
      note text, "createdAt" timestamptz, "updatedAt" timestamptz, deleted boolean, duplicate boolean,
      "dayKey" text, "clampedStamps" text[], seq bigint)
    on conflict (user_id, id) do update set monument_id = excluded.monument_id, visited_at = excluded.visited_at,
      lat = excluded.lat, lon = excluded.lon, accuracy_m = excluded.accuracy_m, note = excluded.note,
      updated_at = excluded.updated_at, deleted = excluded.deleted, duplicate = excluded.duplicate,
      day_key = excluded.day_key, clamped_stamps = excluded.clamped_stamps, seq = excluded.seq`);
  return head;
}
