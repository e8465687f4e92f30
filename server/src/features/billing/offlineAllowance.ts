/** A phone that was offline at a lapse still sends what it made with Premium. Nobody can do so for ever. */
import { DAY_MS } from '@castles/core/durations';
import { OFFLINE_TRUST_MS } from '@castles/core/entitlement';
import { and, eq, isNull, lte } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { entitlementPeriods as periods } from '../../db/schema/billing';

/** It runs from the account's first contact after the lapse, so a phone that lay in a drawer loses nothing. */
const CATCH_UP_MS = 30 * DAY_MS;

export async function startCatchUp(db: Database, userId: string, now: Date): Promise<void> {
  await db
    .update(periods)
    .set({ catchUpEndsAt: new Date(now.getTime() + CATCH_UP_MS) })
    .where(and(eq(periods.userId, userId), lte(periods.endsAt, now), isNull(periods.catchUpEndsAt)));
}

/**
 * Tells whether a record that needs Premium, and that a phone says it made at an instant, is accepted now. A period
 * counts for 24 h after its end, for which a phone trusts its cache, and for as long before its start, since the
 * instant comes from the phone's clock.
 */
export async function offlineAllowance(
  db: Database,
  userId: string,
  now: Date,
): Promise<(madeAt: Date) => boolean> {
  const all = await db.select().from(periods).where(eq(periods.userId, userId));
  if (all.some(({ endsAt, catchUpEndsAt }) => endsAt <= now && !catchUpEndsAt))
    await startCatchUp(db, userId, now);
  const open = all.filter(({ catchUpEndsAt }) => !catchUpEndsAt || now <= catchUpEndsAt);
  return (madeAt) =>
    open.some(
      ({ startsAt, endsAt }) =>
        madeAt.getTime() >= startsAt.getTime() - OFFLINE_TRUST_MS &&
        madeAt.getTime() <= endsAt.getTime() + OFFLINE_TRUST_MS,
    );
}
