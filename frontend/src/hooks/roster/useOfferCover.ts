import { shiftSchema } from '@shiftlark/domain/schemas/shift';

import { type RosterAction, useRosterAction } from './useRosterAction';

export function useOfferCover(shiftId: string): RosterAction {
  return useRosterAction({
    sendRequest: (api) => api.post(`/shifts/${shiftId}/cover-offer`, shiftSchema),
    successMessage: 'Your team can request this shift now.',
    messagesByCode: {
      shift_started: 'This shift has already started.',
      shift_not_rostered: 'You are no longer working this shift.',
    },
  });
}
