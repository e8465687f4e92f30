import type { ReactNode } from 'react';
import type { ScreenSpec } from '@/navigation/screenSpec';

// A release build has no local tools. A local one resolves entry.local.tsx in place of this file.
export const LOCAL_SCREENS: readonly ScreenSpec[] = [];

export function LocalToolsLink(): ReactNode {
  return null;
}
