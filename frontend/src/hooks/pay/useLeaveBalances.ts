import { type LeaveBalance, leaveBalanceSchema } from '@shiftlark/domain/schemas/leaveBalance';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { payQueryKeys } from './payQueryKeys';

export function useLeaveBalances(): UseQueryResult<LeaveBalance[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: payQueryKeys.leaveBalances,
    queryFn: () => api.getAllItems('/leave-balances', leaveBalanceSchema),
  });
}
