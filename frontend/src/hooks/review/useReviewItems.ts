import { type ReviewItem, reviewItemSchema } from '@shiftlark/domain/schemas/review';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { clockQueryKeys } from '../../services/clock/clockQueryKeys';
import { buildPagedQueryOptions } from '../pagedQueryOptions';

export function useReviewItems(): UseInfiniteQueryResult<ReviewItem[]> {
  const { api } = useSession();
  return useInfiniteQuery(
    buildPagedQueryOptions(clockQueryKeys.reviewItems, (cursor) =>
      api.getPage('/review-items', reviewItemSchema, { cursor }),
    ),
  );
}
