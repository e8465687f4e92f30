/** The phone's copy of what the server last said of the plan, and the rules for how long it counts. */
import type { Audience } from './access';
import { MINUTE_MS } from './durations';
import { audienceOf, isSubscriber, OFFLINE_TRUST_MS } from './entitlement';
import type { PlanStatus } from './models/plan';

/** A phone corrects its own clock by less than this. */
const CLOCK_CORRECTION_MS = 5 * MINUTE_MS;

/** The phone's clock only measures how much time has passed, so it does not matter what it shows. */
export interface PlanCache {
  status: PlanStatus;
  /** Time since the server gave `status`. It never falls. */
  ageMs: number;
  /** What the phone's clock showed when `ageMs` was last raised. */
  clockMs: number;
  /** It has run out, and the server could not be reached to renew it. */
  isVoid: boolean;
}

export interface CachedAccess {
  audience: Audience;
  /** Premium is locked for want of a connection, not of a payment. */
  isUnconfirmed: boolean;
}

export function cacheStatus(status: PlanStatus, clockMs: number): PlanCache {
  return { status, ageMs: 0, clockMs, isVoid: false };
}

/** `runningMs` is the time that a steady timer has counted since the last call; it misses sleep and restarts. */
export function ageCache(cache: PlanCache, clockMs: number, runningMs: number): PlanCache {
  const passedMs = clockMs - cache.clockMs;
  const ageMs = cache.ageMs + Math.max(passedMs, runningMs, 0);
  // After a clock is set back, nobody knows how much time has passed.
  const isSetBack = passedMs < -CLOCK_CORRECTION_MS;
  return { ...cache, clockMs, ageMs: isSetBack ? Math.max(ageMs, OFFLINE_TRUST_MS) : ageMs };
}

/** The best guess at the server's clock. */
export function serverTimeOf({ status, ageMs }: PlanCache): Date {
  return new Date(Date.parse(status.checkedAt) + ageMs);
}

const audienceWhenChecked = ({ status }: PlanCache): Audience =>
  audienceOf(status, new Date(status.checkedAt));

/** How much longer it vouches for Premium. One that vouches for nothing never runs out. */
export function timeLeftMs(cache: PlanCache): number {
  const { entitlementExpiresAt, checkedAt, subscription } = cache.status;
  if (!entitlementExpiresAt || !isSubscriber(audienceWhenChecked(cache))) return Infinity;
  // A plan that renews goes on past the end of its period. Grace does not: its payment has failed already.
  const renews = subscription?.willRenew && subscription.state !== 'grace';
  const paidForMs = renews ? Infinity : Date.parse(entitlementExpiresAt) - Date.parse(checkedAt);
  return Math.min(OFFLINE_TRUST_MS, paidForMs) - cache.ageMs;
}

/** A cache that has run out gets one call to the server before anything locks, so a renewal shows no lock. */
export function afterFailedCheck(cache: PlanCache): PlanCache {
  return { ...cache, isVoid: timeLeftMs(cache) <= 0 };
}

export function accessOf(cache: PlanCache | null): CachedAccess {
  if (!cache) return { audience: 'guest', isUnconfirmed: false };
  if (!cache.isVoid) return { audience: audienceWhenChecked(cache), isUnconfirmed: false };
  const isWithinPeriod = isSubscriber(audienceOf(cache.status, serverTimeOf(cache)));
  return {
    audience: 'lapsed',
    isUnconfirmed: isWithinPeriod || Boolean(cache.status.subscription?.willRenew),
  };
}
