import { eq, getTableColumns, sql } from 'drizzle-orm';
import { batched } from '../../db/batched';
import { type Database, preparedOnce } from '../../db/database';
import { sessions, type UserRow, users } from '../../db/schema/accounts';
import { hashOf, newToken } from '../../tokens';

export async function openSession(db: Database, userId: string, now: Date): Promise<string> {
  const token = newToken();
  await db.insert(sessions).values({ tokenHash: hashOf(token), userId, createdAt: now });
  return token;
}

export async function closeSession(db: Database, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashOf(token)));
}

/** Every signed-in request starts with this, so those that arrive together share one query. */
const userByTokenHash = preparedOnce((db) => {
  const statement = db
    .select({ tokenHash: sql<string>`asked`, ...getTableColumns(users) })
    // Unlike an array, JSON hides its length from the planner, which therefore keeps one plan for all batches.
    .from(sql`json_array_elements_text(${sql.placeholder('hashes')}::text::json) as asked`)
    .innerJoin(users, eq(users.id, sql`(select user_id from sessions where token_hash = asked)`))
    .prepare('users_by_token_hash');
  return batched(async (hashes: string[]) => {
    const rows = await statement.execute({ hashes: JSON.stringify(hashes) });
    return new Map(rows.map((row) => [row.tokenHash, row]));
  });
});

export async function findUserByToken(db: Database, token: string): Promise<UserRow | null> {
  return (await userByTokenHash(db)(hashOf(token))) ?? null;
}
