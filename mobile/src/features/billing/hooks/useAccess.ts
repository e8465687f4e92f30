import { type Audience, type Capability, may, type PremiumCapability } from '@castles/core/access';
import { audienceOf } from '@castles/core/entitlement';
import { Route } from '../../../constants/routes';
import { goTo } from '../../../services/navigation/goTo';
import { useSession } from '../../../services/session/sessionStore';

export interface Access {
  audience: Audience;
  may(capability: Capability): boolean;
  /** Runs `action` now if the user may. Otherwise opens the Paywall, and runs it once they have bought. */
  unlock(capability: PremiumCapability, action?: () => void): void;
}

export function useAccess(): Access {
  const audience = audienceOf(
    useSession((session) => session.user),
    new Date(),
  );
  return {
    audience,
    may: (capability) => may(audience, capability),
    unlock: (feature, action) => (may(audience, feature) ? action?.() : goTo(Route.Paywall, { feature })),
  };
}
