import type { PremiumCapability } from '@castles/core/access';
import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import type { Glyph } from '@/components/ui/Icon';
import { useAccess, useWithPremium } from '@/data/plan/useAccess';

interface PremiumChipProps {
  /** Names the action across the whole app, so that it can be taken up after the Paywall. */
  intent: string;
  capability?: PremiumCapability;
  glyph: Glyph;
  label: string;
  onPress: () => void;
}

export function PremiumChip({
  intent,
  capability = 'customLists',
  onPress,
  ...chip
}: PremiumChipProps): ReactElement {
  const isLocked = !useAccess().may(capability);
  return <Chip {...chip} isLocked={isLocked} onPress={useWithPremium(intent, capability, onPress)} />;
}
