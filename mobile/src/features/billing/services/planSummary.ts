import type { Audience } from '@castles/core/access';
import { DAY_MS } from '@castles/core/durations';
import { isSubscriber } from '@castles/core/entitlement';
import type { Subscription } from '@castles/core/models/plan';
import { accessOf, serverTimeOf } from '@castles/core/planCache';
import type { PlanSummary } from '../types';
import { problemOf } from './planProblem';
import type { PlanState } from '@/data/plan/planState';

const TRIAL_NOTICE_DAYS = 3;

/** The store's own date while Premium runs; the entitlement may reach a little further, awaiting a renewal. */
const endOf = (
  audience: Audience,
  subscription: Subscription | null,
  expiresAt: string | null,
): string | null => (isSubscriber(audience) && subscription?.periodEndsAt) || expiresAt;

export function summarisePlan(plan: PlanState, hasToken: boolean): PlanSummary {
  const { cache } = plan;
  const { audience } = accessOf(cache);
  const now = cache ? serverTimeOf(cache) : new Date();
  const subscription = cache?.status.subscription ?? null;
  const endsAt = endOf(audience, subscription, cache?.status.entitlementExpiresAt ?? null);
  const daysLeft = endsAt ? Math.max(1, Math.ceil((Date.parse(endsAt) - now.getTime()) / DAY_MS)) : 0;
  return {
    audience,
    subscription,
    now,
    endsAt,
    daysLeft,
    problem: problemOf(plan, hasToken),
    // Offline, a trial that renews is believed past its end, and is then no longer ending.
    isTrialEnding: audience === 'trial' && daysLeft <= TRIAL_NOTICE_DAYS && new Date(endsAt ?? 0) > now,
    wasDeclined: audience === 'free' && subscription?.state === 'ended',
  };
}

export type NoticeKind = 'trialEnding' | 'lapsed' | 'grace' | 'onHold';

export function noticeDue({ audience, problem, isTrialEnding }: PlanSummary): NoticeKind | null {
  if (problem) return problem === 'grace' || problem === 'onHold' ? problem : null;
  if (isTrialEnding) return 'trialEnding';
  return audience === 'lapsed' ? 'lapsed' : null;
}
