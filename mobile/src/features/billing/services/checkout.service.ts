import { isSubscriber, mayStartTrial } from '@castles/core/entitlement';
import { openWebLink } from '@/services/links/openLink';
import { requestSignIn } from '@/data/session/requestSignIn.service';
import type { Offer, PurchaseOutcome } from '../types';
import { billing } from './billing.service';
import { problemOf } from './planProblem';
import { resendReceipts } from './receipts.service';
import { currentAudience, currentPlan, updatePlan } from '@/data/plan/planState';
import { storeAdapter } from './storeAdapter';

export type CheckoutOutcome = PurchaseOutcome | 'trialUsed';

/** Signs in if need be, sends what waits, and asks the server. Tells whether the user went through with it. */
export async function confirmPlan(): Promise<boolean> {
  if (!(await requestSignIn())) return false;
  await resendReceipts();
  await billing.getEntitlement();
  return true;
}

async function buy(shown: Offer): Promise<CheckoutOutcome> {
  // The server is asked first, so that nobody pays twice, or pays while it is down.
  if (!(await confirmPlan())) return 'cancelled';
  if (isSubscriber(currentAudience())) return 'granted';
  if (problemOf(currentPlan(), true)) return 'cancelled';
  // A guest was shown a trial, and has signed in to an account that had one: they must see the real terms first.
  if (shown.trialDays > 0 && !mayStartTrial(currentAudience())) return 'trialUsed';
  return billing.purchase(shown.planId);
}

let underWay: Promise<CheckoutOutcome> | undefined;

/** Buys the offer as it was shown. A second tap joins the first. */
export function checkOut(shown: Offer): Promise<CheckoutOutcome> {
  return (underWay ??= buy(shown).finally(() => (underWay = undefined)));
}

/** Apple tells nobody when a request for approval is declined, so the user has to. */
export function stopAwaitingApproval(): void {
  updatePlan({ awaitsApproval: false });
}

/** Opens the page of the store that sold the subscription, which need not be this phone's. */
export function manageSubscription(): void {
  const url = currentPlan().cache?.status.subscription?.manageUrl;
  if (url) openWebLink(url);
  else storeAdapter?.openManagement?.();
}
