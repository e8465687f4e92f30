import { isSubscriber } from '@castles/core/entitlement';
import type { Subscription } from '@castles/core/models/plan';
import { accessOf } from '@castles/core/planCache';
import type { PlanProblem, StoppedState } from '../types';
import type { PlanState } from '@/data/plan/planState';

export function stoppedStateOf(subscription: Subscription | null): StoppedState | null {
  const { state, willRenew } = subscription ?? {};
  // Someone who has cancelled a failing subscription is free to buy a new one.
  return state === 'pending' || state === 'paused' || (state === 'onHold' && willRenew) ? state : null;
}

export function problemOf(plan: PlanState, hasToken: boolean): PlanProblem | null {
  const { audience, isUnconfirmed } = accessOf(plan.cache);
  const subscription = plan.cache?.status.subscription ?? null;
  if (isSubscriber(audience)) return subscription?.state === 'grace' ? 'grace' : null;
  if (isUnconfirmed || plan.hasUnsentReceipt) {
    if (!hasToken) return 'signedOut';
    return isUnconfirmed ? 'unconfirmed' : 'unsent';
  }
  return stoppedStateOf(subscription) ?? (plan.awaitsApproval ? 'pending' : null);
}
