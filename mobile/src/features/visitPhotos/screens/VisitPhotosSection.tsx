import type { ReactNode } from 'react';

export function VisitPhotosSection(_props: { visitId: string }): ReactNode {
  return null;
}
