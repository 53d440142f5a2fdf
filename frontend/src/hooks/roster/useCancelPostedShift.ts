import { shiftSchema } from '@shiftlark/domain/schemas/shift';

import { type RosterAction, useRosterAction } from './useRosterAction';

export function useCancelPostedShift(shiftId: string): RosterAction {
  return useRosterAction({
    sendRequest: (api) => api.post(`/posted-shifts/${shiftId}/cancellation`, shiftSchema),
    successMessage: 'Shift cancelled.',
    messagesByCode: {
      wrong_decider: 'This shift is now in your rostering system. Cancel it there.',
    },
  });
}
