import { useTranslation } from 'react-i18next';
import { useFailureMessage } from '@/hooks/useFailureMessage';
import { billing, StoreFailure } from '../services/billing.service';
import {
  checkOut,
  confirmPlan,
  manageSubscription,
  stopAwaitingApproval,
} from '../services/checkout.service';
import type { Feedback, Offer, PlanProblem, RestoreOutcome } from '../types';
import { type BillingAction, useBillingAction } from './useBillingAction';

export { manageSubscription, stopAwaitingApproval };

export function useCheckout(): BillingAction<Offer> {
  const { t } = useTranslation('billing');
  const messageOf = useFailureMessage();
  return useBillingAction(
    checkOut,
    // Once the store has sold, nothing fails any more: the receipt is kept.
    (error) =>
      error instanceof StoreFailure ? t('storeFailed') : t('notCharged', { cause: messageOf(error) }),
    (outcome) => {
      if (outcome === 'unsent') return { kind: 'info', message: t('problem.unsent.line') };
      if (outcome === 'cancelled' || outcome === 'granted' || outcome === 'pending') return null;
      return { kind: 'warning', message: t(`outcome.${outcome}`) };
    },
  );
}

const RESTORE_KINDS: Record<RestoreOutcome, Feedback['kind']> = {
  restored: 'success',
  nothing: 'neutral',
  pending: 'info',
  onHold: 'info',
  paused: 'info',
  otherAccount: 'warning',
};

export function useRestore(): BillingAction {
  const { t } = useTranslation('billing');
  const messageOf = useFailureMessage();
  return useBillingAction(
    billing.restore,
    (error) => (error instanceof StoreFailure ? t('storeUnreachable') : messageOf(error)),
    (outcome) => ({ kind: RESTORE_KINDS[outcome], message: t(`outcome.${outcome}`) }),
  );
}

const MENDED_IN_STORE: readonly PlanProblem[] = ['grace', 'onHold', 'paused'];

/** The one thing that the user can do about a problem. */
export function useRemedy(problem: PlanProblem): BillingAction {
  const confirm = useBillingAction(confirmPlan, useFailureMessage(), () => null);
  return MENDED_IN_STORE.includes(problem)
    ? { run: manageSubscription, isBusy: false, feedback: null }
    : confirm;
}
