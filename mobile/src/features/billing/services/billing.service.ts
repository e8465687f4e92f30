import { mayStartTrial } from '@castles/core/entitlement';
import type { PlanId } from '@castles/core/models/plan';
import { currentOwner } from '@/data/session/sessionStore';
import type { BillingService, PurchaseOutcome, RestoreOutcome } from '../types';
import { checkPlan } from '@/data/plan/planCache.service';
import { stoppedStateOf } from './planProblem';
import { deliverReceipt, presentReceipt } from './receipts.service';
import { currentAudience, updatePlan } from '@/data/plan/planState';
import { storeAdapter } from './storeAdapter';

/** The store could not sell. `cause` is its own error. */
export class StoreFailure extends Error {}

async function fromStore<Result>(answer: Promise<Result> | undefined): Promise<Result | undefined> {
  return answer?.catch((cause: unknown) => {
    throw new StoreFailure('The store failed', { cause });
  });
}

async function purchase(planId: PlanId): Promise<PurchaseOutcome> {
  const accountId = currentOwner();
  const sale = await fromStore(
    storeAdapter?.buy({ planId, accountId, withTrial: mayStartTrial(currentAudience()) }),
  );
  if (!sale || sale.outcome === 'cancelled') return 'cancelled';
  if (sale.receipt) return deliverReceipt(accountId, sale.receipt);
  updatePlan({ awaitsApproval: true });
  return 'pending';
}

async function restore(): Promise<RestoreOutcome> {
  const receipts = (await fromStore(storeAdapter?.ownedReceipts(currentOwner()))) ?? [];
  const outcomes = await Promise.all(receipts.map(presentReceipt));
  // A purchase from the other platform's store has no receipt here, and is the account's all the same.
  const { entitlement, subscription } = await checkPlan();
  if (entitlement !== 'free') return 'restored';
  return stoppedStateOf(subscription) ?? (outcomes.includes('otherAccount') ? 'otherAccount' : 'nothing');
}

/** The same in every build; only the store adapter behind it differs. */
export const billing: BillingService = {
  getOffers: async () => (await fromStore(storeAdapter?.getOffers())) ?? [],
  purchase,
  restore,
  getEntitlement: checkPlan,
};
