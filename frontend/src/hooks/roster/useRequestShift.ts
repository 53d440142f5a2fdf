import { shiftRequestSchema } from '@shiftlark/domain/schemas/shiftRequest';

import { type RosterAction, useRosterAction } from './useRosterAction';

export function useRequestShift(shiftId: string): RosterAction {
  return useRosterAction({
    sendRequest: (api) => api.post('/shift-requests', shiftRequestSchema, { shiftId }),
    successMessage: 'Request sent. The shift is yours once it’s approved.',
    messagesByCode: {
      shift_unavailable: 'Shift no longer available',
      shift_overlap: 'You already have a shift at that time.',
      employment_ended: 'This shift is after your last day.',
    },
  });
}
