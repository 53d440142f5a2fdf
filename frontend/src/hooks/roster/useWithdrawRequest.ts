import { shiftRequestSchema } from '@shiftlark/domain/schemas/shiftRequest';

import { type RosterAction, useRosterAction } from './useRosterAction';

export function useWithdrawRequest(requestId: string): RosterAction {
  return useRosterAction({
    sendRequest: (api) => api.post(`/shift-requests/${requestId}/withdrawal`, shiftRequestSchema),
    successMessage: 'Request withdrawn',
    messagesByCode: {
      request_not_pending: 'Not withdrawn: this request has already been decided.',
    },
  });
}
