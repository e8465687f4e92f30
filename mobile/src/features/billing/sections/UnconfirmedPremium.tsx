import type { ReactNode } from 'react';
import { usePremiumUnconfirmed } from '@/data/plan/useAccess';
import { usePlan } from '../hooks/usePlan';
import { PlanProblemView } from './PlanProblemView';

/** Why a subscriber finds Premium locked, and the way to unlock it. For anyone else it shows nothing. */
export function UnconfirmedPremium(): ReactNode {
  const { problem } = usePlan();
  return usePremiumUnconfirmed() && problem && <PlanProblemView problem={problem} />;
}
