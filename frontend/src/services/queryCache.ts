import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from './Services';

export const QUERY_CACHE_KEY = 'queryCache';
/** Increment when a query's data changes shape. The cache holds only what can be fetched again. */
const CACHE_FORMAT_VERSION = 1;
/** The cache is one AsyncStorage row, and Android cannot read a row of more than about 2 MB. */
const MAX_CACHE_BYTES = 900_000;

/** The options of a query over SQLite, which is its own persistent copy. */
export const LOCAL_QUERY_OPTIONS = { meta: { isPersisted: false }, staleTime: Infinity };

export type PersistOptions = Omit<PersistQueryClientOptions, 'queryClient'>;

export function createQueryClient(onError: (error: Error) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      // Offline, a request fails at once and its screen offers Retry, instead of pausing.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 10_000,
        gcTime: Infinity,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Keeps the data of the most recently fetched queries that fit `MAX_CACHE_BYTES`, and no errors. */
function serializeCache(client: PersistedClient): string {
  const queriesNewestFirst = [...client.clientState.queries].sort(
    (left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );

  const queries = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of queriesNewestFirst) {
    const state = {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    };
    const byteCount = new TextEncoder().encode(JSON.stringify({ ...query, state })).length;
    if (byteCount > remainingBytes) continue;
    remainingBytes -= byteCount;
    queries.push({ ...query, state });
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** `isSessionOpen` stops a throttled write from restoring the cache after sign-out. */
export function createPersistOptions(
  storage: KeyValueStorage,
  employeeId: string,
  isSessionOpen: () => boolean,
): PersistOptions {
  return {
    persister: createAsyncStoragePersister({
      key: QUERY_CACHE_KEY,
      serialize: serializeCache,
      storage: {
        ...storage,
        setItem: async (key, value) => {
          if (isSessionOpen()) await storage.setItem(key, value);
        },
      },
    }),
    buster: `${CACHE_FORMAT_VERSION}/${employeeId}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.isPersisted !== false,
    },
  };
}
