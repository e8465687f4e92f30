import { createHash, randomBytes } from 'node:crypto';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { type Database, preparedOnce } from '../../db/database';
import { sessions, type UserRow, users } from '../../db/schema/accounts';

const hashOf = (token: string): string => createHash('sha256').update(token).digest('base64url');

export async function openSession(db: Database, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({ tokenHash: hashOf(token), userId, createdAt: now });
  return token;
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
