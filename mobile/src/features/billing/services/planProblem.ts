import { isSubscriber } from '@castles/core/entitlement';
import { standingOf } from '@castles/core/planCache';
import type { PlanProblem } from '../types';
import type { PlanState } from './standing';

export function problemOf(plan: PlanState, hasToken: boolean): PlanProblem | null {
  const { audience, isUnconfirmed } = standingOf(plan.cache);
  const state = plan.cache?.status.subscription?.state;
  if (isSubscriber(audience)) return state === 'grace' ? 'grace' : null;
  if (isUnconfirmed || plan.hasUnsentReceipt) {
    if (!hasToken) return 'signedOut';
    return isUnconfirmed ? 'unconfirmed' : 'unsent';
  }
  if (state === 'pending' || state === 'onHold' || state === 'paused') return state;
  return plan.awaitsApproval ? 'pending' : null;
}
