import type { Audience } from './access';
import type { User } from './models/user';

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
