import { CallFailure } from '@/services/api/failure';
import { queryClient, QueryRoot } from './queryClient';
import { readAgain } from './readAgain';

const queryKey = [QueryRoot.server];

/** Fetches again, showing the old replies meanwhile. */
export function refetchServerQueries(): void {
  void readAgain(queryKey);
}

/** Forgets every reply at once, and fetches again what is on screen. */
export function dropServerQueries(): void {
  queryClient.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.resetQueries({ queryKey });
}

/** Hears of every 403 to a query, also to one that the user did not ask for. */
export function onQueryForbidden(listener: () => void): void {
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'error') return;
    const error: unknown = event.action.error;
    if (error instanceof CallFailure && error.kind === 'forbidden') listener();
  });
}
