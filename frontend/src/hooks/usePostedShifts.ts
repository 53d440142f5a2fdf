import { isShiftOpen } from '@shiftlark/domain/roster/shiftTimes';
import {
  type PostedShift,
  type PostedShiftRequest,
  postedShiftSchema,
} from '@shiftlark/domain/schemas/postedShift';
import type { RequestDecision } from '@shiftlark/domain/schemas/request';
import { type ShiftDetails, shiftSchema } from '@shiftlark/domain/schemas/shift';
import { shiftRequestSchema } from '@shiftlark/domain/schemas/shiftRequest';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../contexts/SessionContext';
import { queryKeys } from '../services/queryKeys';
import { type AppMutation, useAppMutation, useRecordId } from './useAppMutation';
import { useCurrentTime } from './useCurrentTime';
import { useProfile } from './useProfile';

export function usePostedShifts(): UseQueryResult<PostedShift[]> {
  const { api } = useSession();
  const { role } = useProfile();
  return useQuery({
    queryKey: queryKeys.postedShifts,
    queryFn: () => api.getAllItems('/posted-shifts', postedShiftSchema),
    enabled: role === 'manager',
  });
}

/** The number of requests that a manager can still approve. */
export function usePostedShiftRequestCount(): number {
  const now = useCurrentTime();
  const { data: shifts = [] } = usePostedShifts();
  return shifts
    .filter((shift) => isShiftOpen(shift, now))
    .flatMap((shift) => shift.requests)
    .filter((request) => request.status === 'pending').length;
}

export function usePostShift(): AppMutation<ShiftDetails> {
  const { api } = useSession();
  const id = useRecordId();
  return useAppMutation({
    isForm: true,
    mutationFn: (details) => api.post('/posted-shifts', shiftSchema, { ...details, id }),
    invalidatedKey: queryKeys.roster,
    successMessage: 'Shift posted. Your team can request it now.',
    errorMessages: {
      invalid_input: 'Check the date and times. A shift must start in the future.',
      id_conflict:
        'Your first try was posted, without these changes. Cancel it in Posted shifts, then post again.',
    },
  });
}

export function useCancelPostedShift(shiftId: string): AppMutation {
  const { api } = useSession();
  return useAppMutation({
    mutationFn: () => api.post(`/posted-shifts/${shiftId}/cancellation`, shiftSchema),
    invalidatedKey: queryKeys.roster,
    successMessage: 'Shift cancelled.',
    errorMessages: {
      wrong_decider: 'This shift is now in your rostering system. Cancel it there.',
    },
  });
}

export function useDecideShiftRequest(
  { id, employee: { firstName } }: PostedShiftRequest,
  status: RequestDecision['status'],
): AppMutation {
  const { api } = useSession();
  return useAppMutation({
    mutationFn: () => api.post(`/shift-requests/${id}/decision`, shiftRequestSchema, { status }),
    invalidatedKey: queryKeys.roster,
    successMessage: status === 'approved' ? `${firstName} has the shift.` : 'Request declined.',
    errorMessages: {
      shift_unavailable: 'Shift no longer available',
      shift_overlap: `${firstName} already has a shift at that time.`,
      employment_ended: `This shift is after ${firstName}’s last day.`,
      request_not_pending: 'This request has been withdrawn or already decided.',
      own_request: 'Another manager has to decide your own request.',
      wrong_decider: 'This shift is now in your rostering system. Decide it there.',
    },
  });
}
