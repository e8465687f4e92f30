import type { ReactNode } from 'react';

/** A local build says here that its store is a pretence. */
export function StoreNote(): ReactNode {
  return null;
}
