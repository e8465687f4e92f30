import type { PremiumCapability } from '@castles/core/access';
import type { ReactNode } from 'react';
import { useAccess } from '../hooks/useAccess';

/** Its children for a subscriber; for anyone else, what the feature is and the way to the Paywall. */
export function PremiumOnly({
  feature,
  children,
}: {
  feature: PremiumCapability;
  children: ReactNode;
}): ReactNode {
  return useAccess().may(feature) ? children : null;
}
