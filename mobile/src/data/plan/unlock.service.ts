import type { PremiumCapability } from '@castles/core/access';
import { Route } from '@/constants/routes';
import { goTo } from '@/services/navigation/goTo';
import { mayNow } from './planState';

let wanted: (() => void) | undefined;

/** Runs `action` now if the user may. Otherwise opens the Paywall, which runs it once they have Premium. */
export function unlock(feature: PremiumCapability, action?: () => void): void {
  if (mayNow(feature)) return action?.();
  wanted = action;
  goTo(Route.Paywall, { feature });
}

/** Hands over what the user had tapped, once. */
export function takeWantedAction(): (() => void) | undefined {
  const action = wanted;
  wanted = undefined;
  return action;
}
