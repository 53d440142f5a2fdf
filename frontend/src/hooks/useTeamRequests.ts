import { formatFullName } from '@shiftlark/domain/personName';
import type { RequestDecision } from '@shiftlark/domain/schemas/request';
import { type ShiftRequest, shiftRequestSchema } from '@shiftlark/domain/schemas/shiftRequest';
import {
  type ShiftWithRequests,
  shiftWithRequestsSchema,
  type TeamLeaveRequest,
  teamLeaveRequestSchema,
  type TeamShiftRequest,
} from '@shiftlark/domain/schemas/teamRequest';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../contexts/SessionContext';
import { useToast } from '../contexts/ToastContext';
import { describeEarlierOutcome } from '../formatting/shiftRequests';
import type { ApiClient } from '../services/api/ApiClient';
import { ApiResponseError } from '../services/api/apiErrors';
import { queryKeys } from '../services/queryKeys';
import { type AppMutation, useAppMutation, waitForDoubleTapTimeout } from './useAppMutation';
import { useProfile } from './useProfile';

export interface TeamRequests {
  shifts: ShiftWithRequests[];
  leaveRequests: TeamLeaveRequest[];
}

/** The number of requests that the manager can decide. Each poll sets it. */
export function useRequestCount(): number {
  return useQuery<number>({ queryKey: queryKeys.requestCount, queryFn: skipToken }).data ?? 0;
}

export function useTeamRequests(): UseQueryResult<TeamRequests> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.teamRequests,
    queryFn: async () => {
      const [shifts, leaveRequests] = await Promise.all([
        api.getAllItems('/team/requested-shifts', shiftWithRequestsSchema),
        api.getAllItems('/team/leave-requests', teamLeaveRequestSchema),
      ]);
      return { shifts, leaveRequests };
    },
  });
}

/** Returns the request with the outcome that stands, which is an earlier one if `decision` is late. */
async function sendDecision(
  api: ApiClient,
  id: string,
  decision: RequestDecision,
): Promise<ShiftRequest> {
  try {
    return await api.post(`/shift-requests/${id}/decision`, shiftRequestSchema, decision);
  } catch (error) {
    if (!(error instanceof ApiResponseError) || error.status !== 409) throw error;
    const storedRequest = await api.get(`/team/shift-requests/${id}`, shiftRequestSchema);
    if (storedRequest.status === 'pending') throw error;
    return storedRequest;
  }
}

export function useDecideShiftRequest(
  { id, employee: { firstName } }: TeamShiftRequest,
  status: RequestDecision['status'],
): AppMutation<Pick<RequestDecision, 'reason'>, ShiftRequest> {
  const { api, updatePoller } = useSession();
  const ownName = formatFullName(useProfile());
  const showToast = useToast();
  const successMessage =
    status === 'approved' ? `${firstName} has the shift.` : 'Request declined.';

  return useAppMutation({
    isForm: status === 'declined',
    mutationFn: ({ reason }) => sendDecision(api, id, { status, reason }),
    onSuccess: async (request) => {
      const isOwnDecision = request.status === status && request.decidedByName === ownName;
      showToast(
        isOwnDecision
          ? { tone: 'success', message: successMessage }
          : { tone: 'warning', message: describeEarlierOutcome(request, firstName) },
      );
      if (status === 'approved') await waitForDoubleTapTimeout();
      updatePoller.pollIfActive();
    },
    invalidatedKey: queryKeys.roster,
    errorMessages: {
      shift_unavailable: 'Shift no longer available',
      shift_overlap: `${firstName} already has a shift at that time.`,
      employment_ended: `This shift is after ${firstName}’s last day.`,
      account_suspended: `${firstName}’s access is suspended.`,
      own_request: 'Another manager has to decide your own request.',
      wrong_decider: 'Only the office can decide this request now.',
    },
  });
}
