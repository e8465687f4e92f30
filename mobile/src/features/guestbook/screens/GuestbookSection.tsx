import type { ReactNode } from 'react';

export function GuestbookSection(_props: { monumentId: string }): ReactNode {
  return null;
}
