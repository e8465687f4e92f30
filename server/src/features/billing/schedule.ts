/** How long a purchase gives access, and when to ask its store again. Notifications only make this sooner. */
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@castles/core/durations';
import { grantsPremium } from '@castles/core/models/plan';
import type { SubscriptionRow } from '../../db/schema/billing';
import type { Purchase } from './stores/store';

export const RETRY_MS = 5 * MINUTE_MS;
/** The store is asked this long before a period ends, so that the leeway is in place in time. */
const RENEWAL_LEAD_MS = 15 * MINUTE_MS;
/** A store charges at about the period's end, not on the second. */
const RENEWAL_LEEWAY_MS = HOUR_MS;
/** How long past its period a renewing subscription is believed while its store is down. */
const OUTAGE_TRUST_MS = 30 * DAY_MS;
/** Both stores give up on a failed payment by then, and Google forgets the purchase. */
const AFTERLIFE_MS = 60 * DAY_MS;

type Terms = Pick<Purchase, 'state' | 'willRenew' | 'periodEndsAt'>;

const isRenewalDue = ({ state, willRenew }: Terms, endMs: number, now: Date): boolean =>
  grantsPremium(state) && willRenew && endMs - now.getTime() <= RENEWAL_LEAD_MS;

/**
 * `granted` is what the purchase gave before this news: null if it never began, undefined if it is new to us.
 * Access that stops, stops now: phones had it till now.
 */
export function accessUntil(terms: Terms, granted: Date | null | undefined, now: Date): Date | null {
  const { state, periodEndsAt } = terms;
  if (grantsPremium(state) && periodEndsAt) {
    const endMs = periodEndsAt.getTime();
    return new Date(endMs + (isRenewalDue(terms, endMs, now) ? RENEWAL_LEEWAY_MS : 0));
  }
  const end = granted === undefined && state !== 'pending' ? periodEndsAt : (granted ?? null);
  return end && (end < now ? end : now);
}

export function accessDuringOutage(row: SubscriptionRow, now: Date): Date | null {
  const endMs = row.periodEndsAt?.getTime();
  if (endMs === undefined || !isRenewalDue(row, endMs, now)) return row.accessUntil;
  return new Date(Math.min(now.getTime() + DAY_MS, endMs + OUTAGE_TRUST_MS));
}

export function nextCheckAt({ state, periodEndsAt }: Terms, now: Date): Date | null {
  const after = (waitMs: number): Date => new Date(now.getTime() + waitMs);
  if (state === 'pending') return after(HOUR_MS);
  const leftMs = (periodEndsAt?.getTime() ?? -Infinity) - now.getTime();
  if (state === 'paused') return after(DAY_MS);
  if (leftMs < -AFTERLIFE_MS) return null;
  if (state === 'onHold') return after(HOUR_MS);
  if (state === 'ended' || leftMs < -DAY_MS) return after(DAY_MS);
  return after(Math.min(DAY_MS, Math.max(RETRY_MS, leftMs - RENEWAL_LEAD_MS)));
}
