import { type Audience, type Capability, may, type PremiumCapability } from '@castles/core/access';
import { accessOf, timeLeftMs } from '@castles/core/planCache';
import { useMemo } from 'react';
import { useIntent } from '@/data/session/useIntent';
import { audienceIn, usePlanFact, usePlanState } from './planState';
import { unlock } from './unlock.service';

export interface Access {
  audience: Audience;
  /** A store will charge again unless the user cancels there. */
  isBilled: boolean;
  may(capability: Capability): boolean;
  /** Only opens the Paywall. To go on with something afterwards, see `useWithPremium`. */
  unlock(capability: PremiumCapability): void;
}

export function useAccess(): Access {
  const audience = usePlanFact(audienceIn);
  const isBilled = usePlanFact(({ cache }) => Boolean(cache?.status.subscription?.willRenew));
  return useMemo(
    () => ({ audience, isBilled, may: (capability) => may(audience, capability), unlock }),
    [audience, isBilled],
  );
}

/** An action that needs Premium: anyone without it goes through the Paywall first. See `useIntent`. */
export function useWithPremium<Value = void>(
  key: string,
  capability: PremiumCapability,
  action: (value: Value) => void,
): (value: Value) => void {
  const isMet = useAccess().may(capability);
  return useIntent(key, { need: 'premium', isMet, open: () => unlock(capability) }, action);
}

/** Premium is locked for want of a connection, not of a payment. */
export const usePremiumUnconfirmed = (): boolean => usePlanFact(({ cache }) => accessOf(cache).isUnconfirmed);

/** When Premium locks, by the phone's clock, unless the server is reached before. Null without Premium. */
export function useOfflinePremiumEnd(): Date | null {
  const { cache } = usePlanState();
  const endMs = cache && !cache.isVoid ? cache.clockMs + timeLeftMs(cache) : Infinity;
  return Number.isFinite(endMs) ? new Date(endMs) : null;
}
