import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery, partialMatchKey, type Query, type QueryKey } from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { orderBy } from 'es-toolkit/array/orderBy';

import { isOfflineQuery } from './offline/offlineQueries';
import { PERSISTED_QUERY_KEYS } from './queryKeys';
import type { KeyValueStorage } from './Services';

export const QUERY_CACHE_KEY = 'queryCache';
/** Incrementing it discards every saved query, message drafts included. */
const CACHE_FORMAT_VERSION = 1;
/** The cache is one AsyncStorage row, and Android cannot read a row of more than about 2 MB. */
const MAX_CACHE_BYTES = 900_000;

export type PersistOptions = Omit<PersistQueryClientOptions, 'queryClient'>;

function isDraft({ queryKey }: { queryKey: QueryKey }): boolean {
  const { messageDraft, groupMessageDraft } = PERSISTED_QUERY_KEYS;
  return partialMatchKey(queryKey, messageDraft) || partialMatchKey(queryKey, groupMessageDraft);
}

/**
 * Keeps the data that fits `MAX_CACHE_BYTES`, and no errors. Drafts come first, because they cannot be
 * downloaded again. Mounted queries follow, then offline queries, and then the most recently fetched.
 */
function serializeCache(client: PersistedClient, isActiveByHash: Map<string, boolean>): string {
  const queriesByPriority = orderBy(
    client.clientState.queries,
    [
      isDraft,
      (query) => isActiveByHash.get(query.queryHash),
      isOfflineQuery,
      (query) => query.state.dataUpdatedAt,
    ],
    ['desc', 'desc', 'desc'],
  );

  const queries = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of queriesByPriority) {
    const state = {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      // After a restart, its revision decides whether an offline query is downloaded again.
      isInvalidated: !isOfflineQuery(query),
    };
    const byteCount = new TextEncoder().encode(JSON.stringify({ ...query, state })).length;
    if (byteCount > remainingBytes) continue;
    remainingBytes -= byteCount;
    queries.push({ ...query, state });
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

function isPersisted(query: Query): boolean {
  return Object.values(PERSISTED_QUERY_KEYS).some((queryKey) => matchQuery({ queryKey }, query));
}

/** A clock event changes only a local query, and must not wait for the whole cache to be serialized. */
function skipUnchangedWrites(persister: Persister): Persister {
  let persistedRevision: string | undefined;
  return {
    ...persister,
    persistClient: async (client) => {
      const revision = client.clientState.queries
        .map(({ queryHash, state }) => `${queryHash}${state.dataUpdateCount}`)
        .join();
      if (revision === persistedRevision) return;
      persistedRevision = revision;
      await persister.persistClient(client);
    },
  };
}

/** `isSessionOpen` stops a throttled write from restoring the cache after sign-out. */
export function createPersistOptions(
  storage: KeyValueStorage,
  employeeId: string,
  isSessionOpen: () => boolean,
): PersistOptions {
  // A dehydrated query has no `isActive` method.
  const isActiveByHash = new Map<string, boolean>();
  return {
    persister: skipUnchangedWrites(
      createAsyncStoragePersister({
        key: QUERY_CACHE_KEY,
        serialize: (client) => serializeCache(client, isActiveByHash),
        storage: {
          ...storage,
          setItem: async (key, value) => {
            if (isSessionOpen()) await storage.setItem(key, value);
          },
        },
      }),
    ),
    buster: `${CACHE_FORMAT_VERSION}/${employeeId}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => {
        isActiveByHash.set(query.queryHash, query.isActive());
        return query.state.data !== undefined && isPersisted(query);
      },
    },
  };
}
