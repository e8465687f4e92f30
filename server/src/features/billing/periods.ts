import { and, eq, gte } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { entitlementPeriods, subscriptions } from '../../db/schema/billing';

/**
 * Brings a user's entitlement and periods into line with their subscriptions. Call it in the transaction that
 * changed one. The access guard reads only the user's row.
 */
export async function settleEntitlement(tx: Database, userId: string, now: Date): Promise<void> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) return;
  const rows = await tx.select().from(subscriptions).where(eq(subscriptions.userId, userId));
  const ends = rows.flatMap((row) => row.accessUntil?.getTime() ?? []);
  // A purchase may have moved to another account, but that this one has had Premium stays on record.
  if (user.entitlementExpiresAt) ends.push(Math.min(user.entitlementExpiresAt.getTime(), now.getTime()));
  if (ends.length === 0) return;

  const endsAt = new Date(Math.max(...ends));
  const running = rows.filter((row) => row.accessUntil && row.accessUntil > now);
  const kind = running.every((row) => row.isTrial) ? 'trial' : 'premium';
  await tx
    .update(users)
    .set({ entitlement: running.length > 0 ? kind : 'free', entitlementExpiresAt: endsAt })
    .where(eq(users.id, userId));

  const continued = await tx
    .update(entitlementPeriods)
    .set({ endsAt, catchUpEndsAt: null })
    .where(and(eq(entitlementPeriods.userId, userId), gte(entitlementPeriods.endsAt, now)))
    .returning();
  if (running.length > 0 && continued.length === 0) {
    await tx.insert(entitlementPeriods).values({ userId, startsAt: now, endsAt });
  }
}
