import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

/** Each navigation refetches the stale queries of every mounted screen, hidden tabs included. */
const NAVIGATION_STALE_TIME_MS = 60_000;
/** A screen that opens refetches only its own queries, so it can afford fresher data. */
const MOUNT_STALE_TIME_MS = 10_000;

/** The options of a query over SQLite, which is its own persistent copy. */
export const LOCAL_QUERY_OPTIONS = {
  meta: { isPersisted: false },
  staleTime: Infinity,
  refetchOnMount: true,
};

export function createQueryClient(onError: (error: Error) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      // Offline, a request fails at once and its screen offers Retry, instead of pausing.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: NAVIGATION_STALE_TIME_MS,
        refetchOnMount: (query) => (query.isStaleByTime(MOUNT_STALE_TIME_MS) ? 'always' : false),
        gcTime: Infinity,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
      mutations: { networkMode: 'always' },
    },
  });
}
