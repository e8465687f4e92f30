import { type Audience, type Capability, may } from '@castles/core/access';
import type { User } from '@castles/core/models/user';
import { cacheStatus, type PlanCache, standingOf } from '@castles/core/planCache';
import { create } from 'zustand';
import { type Session, useSession } from '@/data/session/sessionStore';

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

const stateOf = ({ user }: Session): PlanState => ({
  cache: user && cacheOfUser(user),
  hasUnsentReceipt: false,
  awaitsApproval: false,
});

/** A refused token changes nothing: the plan stays the user's until they sign in again. */
export const isNewSession = (now: Session, before: Session): boolean =>
  now.user?.id !== before.user?.id || (now.token !== null && now.token !== before.token);

/** The current user's plan. It changes in the same step as the session, so no screen sees another's. */
export const usePlanState = create<PlanState>((set) => {
  useSession.subscribe((now, before) => isNewSession(now, before) && set(stateOf(now)));
  return stateOf(useSession.getState());
});

export const audienceIn = ({ cache }: PlanState): Audience => standingOf(cache).audience;

export const currentAudience = (): Audience => audienceIn(usePlanState.getState());

export const mayNow = (capability: Capability): boolean => may(currentAudience(), capability);
