import { type MonumentFilter, NO_FILTER } from '@castles/core/monumentFilter';
import { Route } from '@/constants/routes';
import { choose } from '@/features/catalogue/services/filterChoices';
import { goTo } from '@/services/navigation/goTo';

/** Opens the List on the unvisited places of a kind. The filter then holds for the Map and Nearby too. */
export function showPlacesLeft(kind: Partial<MonumentFilter>): void {
  choose({ filter: { ...NO_FILTER, ...kind, visited: 'unvisited' } });
  goTo(Route.List);
}
