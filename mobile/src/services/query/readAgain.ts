import type { QueryKey } from '@tanstack/react-query';
import { queryClient } from './queryClient';

/** Fetches queries again after their data has changed, showing the old result meanwhile. */
export function readAgain(queryKey: QueryKey): Promise<void> {
  // Invalidating alone lets a first read that is under way finish, and keeps its outdated result as fresh.
  void queryClient.cancelQueries({ queryKey });
  // eslint-disable-next-line no-restricted-properties
  return queryClient.invalidateQueries({ queryKey });
}
