import { isSubscriber } from '@castles/core/entitlement';
import { standingOf } from '@castles/core/planCache';
import type { PlanProblem } from '../types';
import type { PlanState } from '@/data/plan/planState';

export function problemOf(plan: PlanState, hasToken: boolean): PlanProblem | null {
  const { audience, isUnconfirmed } = standingOf(plan.cache);
  const { state, willRenew } = plan.cache?.status.subscription ?? {};
  if (isSubscriber(audience)) return state === 'grace' ? 'grace' : null;
  if (isUnconfirmed || plan.hasUnsentReceipt) {
    if (!hasToken) return 'signedOut';
    return isUnconfirmed ? 'unconfirmed' : 'unsent';
  }
  // Someone who has cancelled a failing subscription is free to buy a new one.
  if (state === 'pending' || state === 'paused' || (state === 'onHold' && willRenew)) return state;
  return plan.awaitsApproval ? 'pending' : null;
}
