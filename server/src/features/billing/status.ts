import {
  grantsPremium,
  type PlanStatus,
  type Subscription,
  type SubscriptionState,
} from '@castles/core/models/plan';
import { eq } from 'drizzle-orm';
import { users } from '../../db/schema/accounts';
import { type SubscriptionRow, subscriptions } from '../../db/schema/billing';
import { notFound } from '../../http/errors';
import { userView } from '../accounts/userView';
import type { BillingContext } from './checks';
import { startCatchUp } from './offlineAllowance';

const BY_IMPORTANCE: SubscriptionState[] = ['active', 'grace', 'pending', 'onHold', 'paused', 'ended'];

function subscriptionView({ stores }: BillingContext, row: SubscriptionRow, now: Date): Subscription {
  const hasRunOut = grantsPremium(row.state) && !(row.accessUntil && row.accessUntil > now);
  const state = hasRunOut ? 'ended' : row.state;
  return {
    store: row.store,
    planId: row.planId,
    state,
    periodEndsAt: row.periodEndsAt?.toISOString() ?? null,
    willRenew: row.willRenew && state !== 'ended',
    renewalPrice: row.renewalPrice,
    manageUrl: stores[row.store]?.manageUrl ?? null,
  };
}

export async function readPlanStatus(context: BillingContext, userId: string): Promise<PlanStatus> {
  const rows = await context.db
    .select()
    .from(users)
    .leftJoin(subscriptions, eq(subscriptions.userId, users.id))
    .where(eq(users.id, userId))
    .orderBy(subscriptions.accessUntil);
  if (!rows[0]) throw notFound('account');
  const now = context.now();
  const latestFirst = rows
    .flatMap((row) => (row.subscriptions ? subscriptionView(context, row.subscriptions, now) : []))
    .reverse();
  const [subscription = null] = BY_IMPORTANCE.flatMap((state) =>
    latestFirst.filter((it) => it.state === state),
  );
  const { entitlement, entitlementExpiresAt } = userView(rows[0].users, now);
  if (entitlement === 'free' && entitlementExpiresAt) await startCatchUp(context.db, userId, now);
  return { entitlement, entitlementExpiresAt, checkedAt: now.toISOString(), subscription };
}
