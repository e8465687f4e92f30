import type { ReactNode } from 'react';

export function ListActions(_props: { monumentId: string }): ReactNode {
  return null;
}
