import { Route } from '@/constants/routes';
import { useWithPremium } from '@/data/plan/useAccess';
import { goTo } from '@/services/navigation/goTo';

export function useEventOpening(): (id: string) => void {
  return useWithPremium<string>('event', 'eventCalendar', (id) => goTo(Route.Event, { id }));
}
