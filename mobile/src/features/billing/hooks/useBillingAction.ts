import { useIsFocused } from '@react-navigation/native';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { audienceIn, currentPlan, type PlanState, usePlanFact } from '@/data/plan/planState';
import { currentOwner } from '@/data/session/sessionStore';
import { useConnection } from '@/services/network/connection';
import { problemOf } from '../services/planProblem';
import type { Feedback } from '../types';

const mutationKey = ['billing'];

export interface BillingAction<Input = void> {
  run: (input: Input) => void;
  isBusy: boolean;
  feedback: Feedback | null;
}

/** All that an answer from the store or the server can depend on. */
const situationOf = (plan: PlanState, hasNetwork: boolean): string =>
  [currentOwner(), audienceIn(plan), problemOf(plan, true), hasNetwork].join();

/** Runs a purchase, a restore or a check. Its answer stays until the situation changes or the user moves on. */
export function useBillingAction<Outcome, Input = void>(
  mutationFn: (input: Input) => Promise<Outcome>,
  explainError: (error: Error) => string,
  explainOutcome: (outcome: Outcome) => Feedback | null,
): BillingAction<Input> {
  const [answeredIn, setAnsweredIn] = useState<string>();
  const mutation = useMutation({
    mutationKey,
    mutationFn,
    onSettled: () => setAnsweredIn(situationOf(currentPlan(), useConnection.getState().hasNetwork)),
  });
  const hasNetwork = useConnection((connection) => connection.hasNetwork);
  const situation = usePlanFact((plan) => situationOf(plan, hasNetwork));
  const others = useIsMutating({
    mutationKey,
    predicate: ({ options }) => options.mutationFn !== mutationFn,
  });
  const isCurrent = useIsFocused() && others === 0 && answeredIn === situation;
  if (answeredIn && !isCurrent) setAnsweredIn(undefined);

  function feedback(): Feedback | null {
    if (mutation.isError) return { kind: 'error', message: explainError(mutation.error) };
    return mutation.isSuccess ? explainOutcome(mutation.data) : null;
  }
  return { run: mutation.mutate, isBusy: mutation.isPending, feedback: isCurrent ? feedback() : null };
}
