import { type Audience, type Capability, may, type PremiumCapability } from '@castles/core/access';
import { useMemo } from 'react';
import { audienceIn, usePlanState } from './planState';
import { unlock } from './unlock.service';

export interface Access {
  audience: Audience;
  /** A store will charge again unless the user cancels there. */
  isBilled: boolean;
  may(capability: Capability): boolean;
  /** Runs `action` now if the user may. Otherwise opens the Paywall, and runs it once they have bought. */
  unlock(capability: PremiumCapability, action?: () => void): void;
}

export function useAccess(): Access {
  const audience = usePlanState(audienceIn);
  const isBilled = usePlanState(({ cache }) => Boolean(cache?.status.subscription?.willRenew));
  return useMemo(
    () => ({ audience, isBilled, may: (capability) => may(audience, capability), unlock }),
    [audience, isBilled],
  );
}
