import { type LeaveBalance, leaveBalanceSchema } from '@shiftlark/domain/schemas/leaveBalance';
import type { NewLeaveEnding } from '@shiftlark/domain/schemas/leaveEnding';
import {
  type LeaveRequest,
  type LeaveRequestFields,
  leaveRequestSchema,
} from '@shiftlark/domain/schemas/leaveRequest';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import { useSession } from '../contexts/SessionContext';
import { queryKeys } from '../services/queryKeys';
import { type AppMutation, useAppMutation } from './useAppMutation';

export function useLeaveBalances(): UseQueryResult<LeaveBalance[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.leaveBalances,
    queryFn: () => api.getAllItems('/leave-balances', leaveBalanceSchema),
  });
}

export function useLeaveRequests(): UseQueryResult<LeaveRequest[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.leaveRequests,
    queryFn: () => api.getAllItems('/leave-requests', leaveRequestSchema),
  });
}

export function useRequestLeave(id: string): AppMutation<LeaveRequestFields, LeaveRequest> {
  const { api } = useSession();
  return useAppMutation({
    isForm: true,
    mutationFn: (fields) => api.post('/leave-requests', leaveRequestSchema, { ...fields, id }),
    invalidatedKey: queryKeys.roster,
    successMessage: 'Request sent. It’s pending until it’s approved.',
    errorMessages: {
      invalid_input: 'Check the first and last day.',
      leave_overlap:
        'You already have leave or a pending request for some of this time. Choose other days.',
      employment_ended: 'These days run past your last day of employment.',
      id_conflict:
        'Your first try was sent, without these changes. Withdraw it from your roster, then request again.',
    },
  });
}

export function useEndUnavailability(leaveBlockId: string): AppMutation<NewLeaveEnding> {
  const { api } = useSession();
  return useAppMutation({
    isForm: true,
    mutationFn: (fields) => api.post(`/leave-blocks/${leaveBlockId}/ending`, z.unknown(), fields),
    invalidatedKey: queryKeys.roster,
    successMessage: 'Unavailable time ended.',
    errorMessages: {
      invalid_input: 'Choose today or a later day.',
      leave_not_repeating: 'Your employer has changed this time. Go back to your roster to see it.',
    },
  });
}
