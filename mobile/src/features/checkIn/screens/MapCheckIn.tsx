import type { ReactNode } from 'react';

export function MapCheckIn(_props: {
  fix: import('@castles/core/models/fix').Fix | undefined;
  preferredId?: string;
}): ReactNode {
  return null;
}
