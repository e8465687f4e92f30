import type { Audience } from './access';
import { HOUR_MS } from './durations';
import type { User } from './models/user';

/** How long a phone believes what the server last said of a subscription. */
export const OFFLINE_TRUST_MS = 24 * HOUR_MS;

export interface Entitlement {
  entitlement: User['entitlement'];
  /** The end of the latest period; it stays set after that period has passed. */
  entitlementExpiresAt: Date | string | null;
}

export function audienceOf(holder: Entitlement | null, now: Date): Audience {
  if (!holder) return 'guest';
  if (!holder.entitlementExpiresAt) return 'free';
  const isRunning = new Date(holder.entitlementExpiresAt) > now;
  return isRunning && holder.entitlement !== 'free' ? holder.entitlement : 'lapsed';
}

export function isSubscriber(audience: Audience): audience is 'trial' | 'premium' {
  return audience === 'trial' || audience === 'premium';
}

/** The trial is for an account that has never had Premium in any form. */
export function mayStartTrial(audience: Audience): boolean {
  return audience === 'guest' || audience === 'free';
}
