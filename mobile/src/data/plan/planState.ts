import { type Audience, type Capability, may } from '@castles/core/access';
import type { User } from '@castles/core/models/user';
import { accessOf, cacheStatus, type PlanCache } from '@castles/core/planCache';
import { create } from 'zustand';
import { NO_SESSION, type Session, useSession } from '@/data/session/sessionStore';

export interface PlanState {
  /** Null for a guest. */
  cache: PlanCache | null;
  hasUnsentReceipt: boolean;
  /** The store has said that a purchase awaits approval, and gave no receipt for the server to follow. */
  awaitsApproval: boolean;
}

/** Signing in tells the entitlement but not the server's time, so the phone's stands in until the first check. */
function cacheOfUser({ entitlement, entitlementExpiresAt }: User): PlanCache {
  const lastMomentMs = entitlementExpiresAt ? Date.parse(entitlementExpiresAt) - 1 : Infinity;
  const checkedAt = new Date(Math.min(Date.now(), lastMomentMs)).toISOString();
  return cacheStatus({ entitlement, entitlementExpiresAt, checkedAt, subscription: null }, Date.now());
}

const planAtSignIn = ({ user }: Session): PlanState => ({
  cache: user && cacheOfUser(user),
  hasUnsentReceipt: false,
  awaitsApproval: false,
});

/** A refused token changes nothing: the plan stays the user's until they sign in again. */
export const isNewSession = (now: Session, before: Session): boolean =>
  now.user?.id !== before.user?.id || (now.token !== null && now.token !== before.token);

interface SessionPlan {
  session: Session;
  plan: PlanState;
}

const useLatestPlan = create<SessionPlan>(() => ({ session: NO_SESSION, plan: planAtSignIn(NO_SESSION) }));

/** A plan counts only for the session that it was learnt in, so no screen ever sees another user's. */
const planFor = (session: Session, latest: SessionPlan): PlanState =>
  isNewSession(session, latest.session) ? planAtSignIn(session) : latest.plan;

export const currentPlan = (): PlanState => planFor(useSession.getState(), useLatestPlan.getState());

export function updatePlan(change: Partial<PlanState>): void {
  useLatestPlan.setState({ session: useSession.getState(), plan: { ...currentPlan(), ...change } });
}

export function onPlanUpdate(listener: (now: PlanState, before: PlanState) => void): void {
  useLatestPlan.subscribe((now, before) => listener(now.plan, before.plan));
}

export const usePlanState = (): PlanState => planFor(useSession(), useLatestPlan());

/** One fact of the plan. The whole of it changes every minute, as its cache ages. */
export function usePlanFact<Fact extends string | number | boolean | null>(
  read: (plan: PlanState) => Fact,
): Fact {
  const session = useSession();
  return useLatestPlan((latest) => read(planFor(session, latest)));
}

export const audienceIn = ({ cache }: PlanState): Audience => accessOf(cache).audience;

export const currentAudience = (): Audience => audienceIn(currentPlan());

export const mayNow = (capability: Capability): boolean => may(currentAudience(), capability);
