import { isSubscriber } from '@castles/core/entitlement';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFailureMessage } from '@/hooks/useFailureMessage';
import { StoreFailure } from '../services/billing.service';
import { checkOut, confirmPlan, manageSubscription, restorePurchases } from '../services/checkout.service';
import type { Feedback, Offer, PlanProblem } from '../types';
import { useAccess } from '@/data/plan/useAccess';

export { manageSubscription };

export interface BillingAction<Input = void> {
  run: (input: Input) => void;
  isBusy: boolean;
  feedback: Feedback | null;
}

function actionOf<Outcome, Input>(
  { mutate, isPending, error, data }: UseMutationResult<Outcome, Error, Input>,
  explainError: (error: Error) => string,
  explainOutcome: (outcome: Outcome | undefined) => Feedback | null,
): BillingAction<Input> {
  const feedback: Feedback | null = error
    ? { kind: 'error', message: explainError(error) }
    : explainOutcome(data);
  return { run: mutate, isBusy: isPending, feedback };
}

export function useCheckout(): BillingAction<Offer> {
  const { t } = useTranslation('billing');
  const messageOf = useFailureMessage();
  return actionOf(
    useMutation({ mutationFn: checkOut }),
    // Once the store has sold, nothing fails any more: the receipt is kept.
    (error) =>
      error instanceof StoreFailure ? t('storeFailed') : t('notCharged', { cause: messageOf(error) }),
    (outcome) => {
      if (outcome === 'unsent') return { kind: 'info', message: t('problem.unsent.line') };
      if (!outcome || outcome === 'cancelled' || outcome === 'granted' || outcome === 'pending') return null;
      return { kind: 'warning', message: t(`outcome.${outcome}`) };
    },
  );
}

const RESTORE_KINDS = {
  restored: 'success',
  nothing: 'neutral',
  pending: 'info',
  otherAccount: 'warning',
} as const;

export function useRestore(): BillingAction {
  const { t } = useTranslation('billing');
  const hasPremium = isSubscriber(useAccess().audience);
  const messageOf = useFailureMessage();
  return actionOf(
    useMutation({ mutationFn: restorePurchases }),
    (error) => (error instanceof StoreFailure ? t('storeUnreachable') : messageOf(error)),
    (outcome) =>
      // Account stays open, so an answer goes once it is no longer true.
      outcome && outcome !== 'cancelled' && (outcome === 'restored') === hasPremium
        ? { kind: RESTORE_KINDS[outcome], message: t(`outcome.${outcome}`) }
        : null,
  );
}

const MENDED_IN_STORE: readonly PlanProblem[] = ['grace', 'onHold', 'paused'];

/** The one thing that the user can do about a problem. */
export function useRemedy(problem: PlanProblem): BillingAction {
  const confirm = actionOf(useMutation({ mutationFn: confirmPlan }), useFailureMessage(), () => null);
  return MENDED_IN_STORE.includes(problem)
    ? { run: manageSubscription, isBusy: false, feedback: null }
    : confirm;
}
