import { isShiftOpen } from '@shiftlark/domain/roster/shiftTimes';
import { type ShiftRequest, shiftRequestSchema } from '@shiftlark/domain/schemas/shiftRequest';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useBusinessTime } from '../contexts/BusinessTimeContext';
import { useSession } from '../contexts/SessionContext';
import { useToast } from '../contexts/ToastContext';
import { queryKeys } from '../services/queryKeys';
import { type AvailableShifts, fetchAvailableShifts } from '../services/rosterDownloads';
import { type AppMutation, useAppMutation, waitForDoubleTapTimeout } from './useAppMutation';
import { useCurrentTime } from './useCurrentTime';

/** `select` excludes shifts that have started, so the cached list stays correct offline. */
export function useAvailableShifts(): UseQueryResult<AvailableShifts> {
  const { api } = useSession();
  const { today, timezone } = useBusinessTime();
  const now = useCurrentTime();
  return useQuery({
    queryKey: queryKeys.availableShifts,
    queryFn: () => fetchAvailableShifts(api, today, timezone),
    select: ({ shifts, latestRequests }) => ({
      shifts: shifts.filter((shift) => isShiftOpen(shift, now)),
      latestRequests: latestRequests.filter(({ shift }) => shift.end > now.toISOString()),
    }),
  });
}

export function useRequestShift(shiftId: string): AppMutation<void, ShiftRequest> {
  const { api } = useSession();
  const showToast = useToast();
  return useAppMutation({
    mutationFn: () => api.post('/shift-requests', shiftRequestSchema, { shiftId }),
    invalidatedKey: queryKeys.roster,
    onSuccess: async ({ status }) => {
      const isApproved = status === 'approved';
      const message = isApproved
        ? 'The shift is on your roster.'
        : 'Request sent. The shift is yours once it’s approved.';
      showToast({ tone: 'success', message });
      if (isApproved) await waitForDoubleTapTimeout();
    },
    errorMessages: {
      shift_unavailable: 'Shift no longer available',
      shift_overlap: 'You already have a shift at that time.',
      employment_ended: 'This shift is after your last day.',
    },
  });
}
