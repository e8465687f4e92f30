import { DAY_MS } from '@castles/core/durations';
import { eq, getTableColumns, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { batched } from '../../db/batched';
import { type Database, preparedOnce } from '../../db/database';
import { sessions, type UserRow, users } from '../../db/schema/accounts';
import { hashOf, newToken } from '../../tokens';
import { recordDeletion } from '../deletions/recordDeletion';

/** Over a year, so that someone who visits castles every summer stays signed in. */
const UNUSED_LIMIT_MS = 400 * DAY_MS;

export async function openSession(db: Database, userId: string, now: Date): Promise<string> {
  const token = newToken();
  await db.insert(sessions).values({ tokenHash: hashOf(token), userId, createdAt: now, usedAt: now });
  return token;
}

/** Tells whether the session was still open. */
export async function closeSession(db: Database, tokenHash: string): Promise<boolean> {
  return (await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash)).returning()).length > 0;
}

/** Recorded, so that a restored backup does not make the token good again. */
export function signOut(db: Database, userId: string, token: string): Promise<void> {
  return db.transaction(async (tx) => {
    await closeSession(tx, hashOf(token));
    await recordDeletion(tx, userId, 'session', [hashOf(token)]);
  });
}

export async function closeUnusedSessions({ db, now }: ServerContext): Promise<void> {
  await db.delete(sessions).where(lte(sessions.usedAt, new Date(now().getTime() - UNUSED_LIMIT_MS)));
}

/** Every signed-in request starts with this, so those that arrive together share one query. */
const sessionByTokenHash = preparedOnce((db) => {
  const statement = db
    .select({
      tokenHash: sql<string>`asked`,
      usedAtMs: sql<number>`date_part('epoch', used_at) * 1000`,
      ...getTableColumns(users),
    })
    // Unlike an array, JSON hides its length from the planner, which therefore keeps one plan for all batches.
    .from(
      sql`json_array_elements_text(${sql.placeholder('hashes')}::text::json) as asked
        cross join lateral (select user_id, used_at from sessions where token_hash = asked limit 1) as session`,
    )
    .innerJoin(users, eq(users.id, sql`session.user_id`))
    .prepare('sessions_by_token_hash');
  return batched(async (hashes: string[]) => {
    const rows = await statement.execute({ hashes: JSON.stringify(hashes) });
    return new Map(rows.map((row) => [row.tokenHash, row]));
  });
});

/** The user of a token that is still good. Using a token keeps it good. */
export async function findUserByToken({ db, now }: ServerContext, token: string): Promise<UserRow | null> {
  const tokenHash = hashOf(token);
  const found = await sessionByTokenHash(db)(tokenHash);
  if (!found) return null;
  const unusedMs = now().getTime() - found.usedAtMs;
  if (unusedMs >= UNUSED_LIMIT_MS) return null;
  if (unusedMs >= DAY_MS)
    await db.update(sessions).set({ usedAt: now() }).where(eq(sessions.tokenHash, tokenHash));
  return found;
}
