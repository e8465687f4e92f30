import type { ReactNode } from 'react';

export function RecordVisitButton(_props: { monumentId: string }): ReactNode {
  return null;
}
