import type { Page } from '@shiftlark/domain/schemas/common';
import type { QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';

type Cursor = Page<unknown>['nextCursor'];

/** The options of an infinite query over a paged route. Its data is the items of every fetched page. */
export function buildPagedQueryOptions<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: Cursor) => Promise<Page<Item>>,
): UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, Cursor> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  };
}
