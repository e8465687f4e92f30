import type { ReactNode } from 'react';

export function OwnVisitsSection(_props: { monumentId: string }): ReactNode {
  return null;
}
