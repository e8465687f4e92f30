import type { PremiumCapability } from '@castles/core/access';
import { Route } from '@/constants/routes';
import { goTo } from '@/services/navigation/goTo';
import { mayNow } from './planState';

/** Opens the Paywall at a feature, unless the user has it. */
export function unlock(feature: PremiumCapability): void {
  if (!mayNow(feature)) goTo(Route.Paywall, { feature });
}
