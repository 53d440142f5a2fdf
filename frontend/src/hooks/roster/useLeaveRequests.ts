import { type LeaveRequest, leaveRequestSchema } from '@shiftlark/domain/schemas/leaveRequest';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { rosterQueryKeys } from './rosterQueryKeys';

export function useLeaveRequests(): UseQueryResult<LeaveRequest[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: rosterQueryKeys.leaveRequests,
    queryFn: () => api.getAllItems('/leave-requests', leaveRequestSchema),
  });
}
