import type { ReactNode } from 'react';

export function WriteEntryPrompt(_props: { visitId: string; monumentId: string }): ReactNode {
  return null;
}
