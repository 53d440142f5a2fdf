import { reviewItemCountSchema } from '@shiftlark/domain/schemas/review';
import { useQuery } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { clockQueryKeys } from '../../services/clock/clockQueryKeys';
import { useProfile } from '../session/useProfile';

/** 0 for an employee, and until the first download. */
export function useReviewItemCount(): number {
  const { api } = useSession();
  const { role } = useProfile();
  const { data } = useQuery({
    queryKey: clockQueryKeys.reviewItemCount,
    queryFn: () => api.get('/review-items/count', reviewItemCountSchema),
    enabled: role === 'manager',
  });
  return data?.itemCount ?? 0;
}
