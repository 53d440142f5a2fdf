import type { PublishedShift } from '@shiftlark/domain/schemas/shift';

import { listRegularShifts } from '../seed/regularShifts';
import { requireSuccess } from './apiClient';
import { EMPLOYEE, type Step } from './sceneSteps';

export const openRoster: Step = ({ phone }) => phone.openTab('Roster');
export const openAvailableShifts: Step = ({ phone }) => phone.getText(/^Available shifts/).click();

export function publishShifts(...shifts: PublishedShift[]): Step {
  return ({ connector }) => requireSuccess(connector.put('/connector/shifts', { shifts }));
}

export function editShift(date: string, changes: Partial<PublishedShift>): Step {
  const shifts = listRegularShifts(date).filter(
    ({ externalId }) => externalId === `${EMPLOYEE}-${date}`,
  );
  return publishShifts(...shifts.map((shift) => ({ ...shift, ...changes })));
}

export const disableManagerDecisions: Step = ({ connector }) =>
  requireSuccess(connector.patch('/connector/business', { canManagersFillPublishedShifts: false }));
