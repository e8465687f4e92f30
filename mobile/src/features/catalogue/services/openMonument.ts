import { Route } from '@/constants/routes';
import { goTo } from '@/services/navigation/goTo';

export const openMonument = (id: string): void => goTo(Route.Monument, { id });
