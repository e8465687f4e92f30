import { useSession } from '@/data/session/sessionStore';
import { summarisePlan } from '../services/planSummary';
import { usePlanState } from '@/data/plan/planState';
import type { PlanSummary } from '../types';

export function usePlan(): PlanSummary {
  const hasToken = useSession((session) => session.token !== null);
  return summarisePlan(usePlanState(), hasToken);
}
