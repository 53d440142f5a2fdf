import { shiftSchema } from '@shiftlark/domain/schemas/shift';

import { type RosterAction, useRosterAction } from './useRosterAction';

export function useAcknowledgeChange(shiftId: string, changeId: string): RosterAction {
  return useRosterAction({
    sendRequest: (api) => api.post(`/shifts/${shiftId}/acknowledgement`, shiftSchema, { changeId }),
  });
}
