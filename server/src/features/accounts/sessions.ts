import { eq, getTableColumns, sql } from 'drizzle-orm';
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

const userByTokenHash = preparedOnce((db) =>
  db
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('user_by_token_hash'),
);

export async function findUserByToken(db: Database, token: string): Promise<UserRow | null> {
  const [user] = await userByTokenHash(db).execute({ tokenHash: hashOf(token) });
  return user ?? null;
}
