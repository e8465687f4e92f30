import type { ReactNode } from 'react';
import { Words } from '@/components/ui/Words';
import { useBillingToolTexts } from '../local/useBillingToolTexts';

export function StoreNote(): ReactNode {
  return (
    <Words kind="meta" tone="muted" className="text-center">
      {useBillingToolTexts().note}
    </Words>
  );
}
