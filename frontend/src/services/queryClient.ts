import type { Page } from '@shiftlark/domain/schemas/common';
import {
  MutationCache,
  QueryCache,
  QueryClient,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';

import { ApiResponseError } from './api/apiErrors';

/** Each navigation refetches the stale queries of every mounted screen, hidden tabs included. */
const NAVIGATION_STALE_TIME_MS = 60_000;
/** A screen that opens refetches only its own queries, so its stale time is shorter. */
const MOUNT_STALE_TIME_MS = 10_000;

/** The options of a query over SQLite, which is its own persistent copy. */
export const LOCAL_QUERY_OPTIONS = { staleTime: Infinity, refetchOnMount: true };

export function createQueryClient(onError: (error: Error) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => {
        // A record that is deleted or out of the caller's scope must not be shown from the cache.
        // TanStack Query would replace missing data with `initialData`, and clear the error.
        const isNotFound = error instanceof ApiResponseError && error.status === 404;
        if (isNotFound && !query.options.initialData) query.setState({ data: undefined });
        onError(error);
      },
    }),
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

type Cursor = Page<unknown>['nextCursor'];
export type PagedQueryOptions<Item> = UseInfiniteQueryOptions<
  Page<Item>,
  Error,
  Item[],
  QueryKey,
  Cursor
>;

/** The options of an infinite query over a paged route. Its data is the items of every fetched page. */
export function buildPagedQueryOptions<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: Cursor) => Promise<Page<Item>>,
): PagedQueryOptions<Item> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  };
}
