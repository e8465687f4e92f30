import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/accounts';

/** Tells whether a user was entitled at an instant, counting the 24 h for which a phone trusts its cache. */
export async function entitlementHistory(db: Database, userId: string): Promise<(instant: Date) => boolean> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  const end = user?.entitlementExpiresAt?.getTime() ?? -Infinity;
  return (instant) => instant.getTime() <= end + 86_400_000;
}
