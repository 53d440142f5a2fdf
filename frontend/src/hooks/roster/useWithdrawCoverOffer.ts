import { shiftSchema } from '@shiftlark/domain/schemas/shift';

import { type RosterAction, useRosterAction } from './useRosterAction';

export function useWithdrawCoverOffer(shiftId: string): RosterAction {
  return useRosterAction({
    sendRequest: (api) => api.post(`/shifts/${shiftId}/cover-offer/withdrawal`, shiftSchema),
    successMessage: 'Offer withdrawn.',
    messagesByCode: { shift_not_rostered: 'Not withdrawn: you are no longer working this shift.' },
  });
}
