import { type ShiftDetails, shiftSchema } from '@shiftlark/domain/schemas/shift';
import {
  type ShiftWithRequests,
  shiftWithRequestsSchema,
} from '@shiftlark/domain/schemas/teamRequest';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../contexts/SessionContext';
import { queryKeys } from '../services/queryKeys';
import { type AppMutation, useAppMutation, useRecordId } from './useAppMutation';

export function usePostedShifts(): UseQueryResult<ShiftWithRequests[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.postedShifts,
    queryFn: () => api.getAllItems('/posted-shifts', shiftWithRequestsSchema),
  });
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
