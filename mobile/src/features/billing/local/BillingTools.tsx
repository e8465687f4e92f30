import type { ReactNode } from 'react';

export function BillingTools(): ReactNode {
  return null;
}
