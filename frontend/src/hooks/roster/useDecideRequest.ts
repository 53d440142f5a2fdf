import type { PostedShiftRequest } from '@shiftlark/domain/schemas/postedShift';
import type { RequestDecision } from '@shiftlark/domain/schemas/request';
import { shiftRequestSchema } from '@shiftlark/domain/schemas/shiftRequest';

import { type RosterAction, useRosterAction } from './useRosterAction';

export function useDecideRequest(
  { id, employee: { firstName } }: PostedShiftRequest,
  status: RequestDecision['status'],
): RosterAction {
  return useRosterAction({
    sendRequest: (api) =>
      api.post(`/shift-requests/${id}/decision`, shiftRequestSchema, { status }),
    successMessage: status === 'approved' ? `${firstName} has the shift.` : 'Request declined.',
    messagesByCode: {
      shift_unavailable: 'Shift no longer available',
      shift_overlap: `${firstName} already has a shift at that time.`,
      employment_ended: `This shift is after ${firstName}’s last day.`,
      request_not_pending: 'This request has been withdrawn or already decided.',
      own_request: 'Another manager has to approve your own request.',
      wrong_decider: 'This shift is now in your rostering system. Decide it there.',
    },
  });
}
