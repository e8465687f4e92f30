import type { TripFacts } from '@castles/core/models/tripFacts';
import { useQuery } from '@tanstack/react-query';
import { useAccess } from '@/data/plan/useAccess';
import { logError } from '@/services/errors/logError';
import { QueryRoot } from '@/services/query/queryClient';
import { readTripFacts, renewTripFacts, TRIP_FACTS_KEY } from './tripFacts.service';

export interface TripFactsQuery {
  data: ReadonlyMap<string, TripFacts> | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => void;
}

/** Nobody asked for the renewal, so its failure is an outcome: a failed query could open the Paywall. */
const tryToRenew = (): Promise<{ error?: unknown }> =>
  renewTripFacts().then(
    () => ({}),
    (error: unknown) => {
      logError('trip facts', error);
      return { error };
    },
  );

/** A subscriber's phone fetches them ahead, so that the filter works without signal. They are read once wanted. */
export function useTripFacts(isWanted: boolean): TripFactsQuery {
  const mayFilter = useAccess().may('filters');
  const renewal = useQuery({
    queryKey: [QueryRoot.server, 'tripFacts'],
    queryFn: tryToRenew,
    enabled: mayFilter,
    staleTime: 0,
  });
  const saved = useQuery({
    queryKey: TRIP_FACTS_KEY,
    queryFn: readTripFacts,
    enabled: mayFilter && isWanted,
  });
  const isLacking = isWanted && !saved.data;
  return {
    data: (mayFilter && saved.data) || undefined,
    // Reading a query's state subscribes to it, and the map should not render again for a routine renewal.
    error: isLacking ? (saved.error ?? renewal.data?.error) : undefined,
    isFetching: isLacking && (saved.isFetching || renewal.isFetching),
    refetch: () => void renewal.refetch(),
  };
}
