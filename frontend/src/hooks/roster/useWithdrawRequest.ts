import { requestSchema } from '@shiftlark/domain/schemas/request';

import { type RosterAction, useRosterAction } from './useRosterAction';

export function useWithdrawRequest(
  path: '/shift-requests' | '/leave-requests',
  requestId: string,
): RosterAction {
  return useRosterAction({
    sendRequest: (api) => api.post(`${path}/${requestId}/withdrawal`, requestSchema),
    successMessage: 'Request withdrawn.',
    messagesByCode: {
      request_not_pending: 'Not withdrawn: this request has already been decided.',
    },
  });
}
