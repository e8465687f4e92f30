import { Route } from '@/constants/routes';
import { goTo } from '@/services/navigation/goTo';

export const openVisit = (id: string): void => goTo(Route.Visit, { id });

export const openNoteOf = (id: string): void => goTo(Route.Visit, { id, write: 'note' });
