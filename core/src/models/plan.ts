import { z } from 'zod';
import { instantSchema } from './primitives';
import { userSchema } from './user';

export const PLAN_IDS = ['yearly', 'monthly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export const TRIAL_DAYS = 14;

/** Each plan's product in both stores. */
export const PRODUCT_IDS: Record<PlanId, string> = { yearly: 'premium_yearly', monthly: 'premium_monthly' };

export const SUBSCRIPTION_STATES = [
  /** The first payment awaits approval. */
  'pending',
  'active',
  /** A renewal failed, and Premium goes on while the store tries again. */
  'grace',
  /** A renewal failed, and Premium has stopped while the store tries again. */
  'onHold',
  'paused',
  'ended',
] as const;
export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

export function grantsPremium(state: SubscriptionState): boolean {
  return state === 'active' || state === 'grace';
}

/** `amount` is in whole units of an ISO 4217 currency, such as 79 CZK or 2.99 EUR. */
export const priceSchema = z.object({ amount: z.number(), currency: z.string().regex(/^[A-Z]{3}$/) });
export type Price = z.infer<typeof priceSchema>;

export const subscriptionSchema = z.object({
  store: z.string(),
  planId: z.enum(PLAN_IDS),
  state: z.enum(SUBSCRIPTION_STATES),
  /** When the store renews or ends it. */
  periodEndsAt: instantSchema.nullable(),
  willRenew: z.boolean(),
  /** What this subscriber pays next, which need not be today's offer. */
  renewalPrice: priceSchema.nullable(),
  /** The store's page for changing or cancelling it. */
  manageUrl: z.string().nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** What an account has, by the server's clock. */
export const planStatusSchema = userSchema.pick({ entitlement: true, entitlementExpiresAt: true }).extend({
  checkedAt: instantSchema,
  /** The one that matters most, where an account has had several. */
  subscription: subscriptionSchema.nullable(),
});
export type PlanStatus = z.infer<typeof planStatusSchema>;

/** Apple's signed transaction, or Google's purchase token. */
export const receiptSchema = z.object({
  store: z.string().min(1).max(16),
  proof: z.string().regex(/^[\w.~+/=-]{1,16384}$/),
});
export type Receipt = z.infer<typeof receiptSchema>;
