import { type ReviewItem, reviewItemSchema } from '@shiftlark/domain/schemas/review';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { clockQueryKeys } from '../../services/clock/clockQueryKeys';

export function useReviewItems(): UseInfiniteQueryResult<ReviewItem[]> {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: clockQueryKeys.reviewItems,
    queryFn: ({ pageParam }) =>
      api.getPage('/review-items', reviewItemSchema, { cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
