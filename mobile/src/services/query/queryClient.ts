import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { CallFailure } from '@/services/api/failure';
import { emitAppEvent } from '@/services/appEvents';

/** The first part of every query key: where its data comes from decides when it goes stale. */
export const QueryRoot = { server: 'server', visits: 'visits', phone: 'phone' } as const;

function reportRefusal(error: unknown): void {
  if (error instanceof CallFailure && error.kind === 'forbidden' && error.capability) {
    emitAppEvent('premiumRefused', { capability: error.capability });
  }
}

const hasAnswered = new WeakSet<object>();

export const queryClient = new QueryClient({
  // Offline, a read of SQLite must run and a call must fail so that the screen can say so; neither may pause.
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: Infinity },
    mutations: { networkMode: 'always' },
  },
  // A first load and a mutation are what the user asked for; a refetch is not, even after a reset.
  queryCache: new QueryCache({
    onSettled: (_data, error, query) => {
      if (!hasAnswered.has(query)) reportRefusal(error);
      hasAnswered.add(query);
    },
  }),
  mutationCache: new MutationCache({ onError: reportRefusal }),
});

queryClient.setQueryDefaults([QueryRoot.server], {
  staleTime: 5 * 60_000,
  refetchOnReconnect: true,
});
