import { MAX_VISITS_PER_CALL } from '@castles/core/api/sync';
import type { StoredVisit } from '@castles/core/sync/storedVisit';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { eachOf } from '../../db/arrayParameter';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { ownDayHash, syncMarks } from '../../db/schema/visits';
import { Refusal } from '../../http/errors';
import type { Head } from './cursor';
import { visitsOf } from './visitColumns';

/** The sub-query hides how many keys there are, or a planner without statistics would read the whole table. */
const anyOf = (keys: SQL): SQL => sql`any(array(select ${keys}))`;

const MOST_ROWS_READ = 4 * MAX_VISITS_PER_CALL;

/** `is true` keeps the planner off the user's index, on which it would compare each of their visits with each key. */
async function readOwn(db: Database, userId: string, hasKey: SQL): Promise<StoredVisit[]> {
  const found = await visitsOf(
    db,
    sql`select * from visits where ${hasKey} and (user_id = ${userId}) is true
      limit ${MOST_ROWS_READ + 1}`,
  );
  if (found.length <= MOST_ROWS_READ) return found;
  throw new Refusal(
    413,
    'too_large',
    'These visits share their days with too many others: send fewer at once',
  );
}

export const readByIds = (db: Database, userId: string, ids: string[]): Promise<StoredVisit[]> =>
  readOwn(db, userId, sql`id = ${anyOf(eachOf(ids, 'uuid'))}`);

/** The user's visits of these days, and of any other day whose hash is the same. */
export async function readByDays(db: Database, userId: string, dayKeys: string[]): Promise<StoredVisit[]> {
  if (dayKeys.length === 0) return [];
  const wanted = anyOf(ownDayHash(sql`${userId}::uuid`, eachOf(dayKeys, 'text')));
  return readOwn(db, userId, sql`${ownDayHash(sql`user_id`, sql`day_key`)} = ${wanted}`);
}

/** The first `limit` visits whose last change is after `afterSeq` and no later than `lastSeq`. */
export function readChanges(
  db: Database,
  userId: string,
  afterSeq: number,
  lastSeq: number,
  limit: number,
): Promise<StoredVisit[]> {
  return visitsOf(
    db,
    sql`select * from visits where user_id = ${userId} and seq > ${afterSeq} and seq <= ${lastSeq}
      order by seq limit ${limit}`,
  );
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
