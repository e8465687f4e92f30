import { DAY_MS } from '@castles/core/durations';
import { OFFLINE_TRUST_MS } from '@castles/core/entitlement';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { entitlementPeriods } from '../../db/schema/billing';

const AFTER_LAPSE_MS = 30 * DAY_MS;

/** Tells whether a record that needs Premium, and that a phone says it made at an instant, is accepted now. */
export async function offlineAllowance(
  db: Database,
  userId: string,
  now: Date,
): Promise<(madeAt: Date) => boolean> {
  const periods = await db.select().from(entitlementPeriods).where(eq(entitlementPeriods.userId, userId));
  const open = periods.filter(({ endsAt }) => now.getTime() <= endsAt.getTime() + AFTER_LAPSE_MS);
  return (madeAt) =>
    open.some(
      ({ startsAt, endsAt }) =>
        madeAt.getTime() >= startsAt.getTime() - OFFLINE_TRUST_MS &&
        madeAt.getTime() <= endsAt.getTime() + OFFLINE_TRUST_MS,
    );
}
