import type { PublishedShift } from '@shiftlark/domain/schemas/shift';

import { listRegularShifts } from '../seed/regularShifts';
import { requireSuccess } from './apiClient';
import type { Scene, SceneContext } from './scenes';

export const EMPLOYEE = '1001';

export type Step = (context: SceneContext) => Promise<unknown>;

export const openRoster: Step = ({ phone }) => phone.openTab('Roster');
export const openAvailableShifts: Step = ({ phone }) => phone.getText(/^Available shifts/).click();

export function pressButton(name: string | RegExp): Step {
  return ({ phone }) => phone.getButton(name).first().click();
}

export function pickValue(label: string, value: string): Step {
  return ({ phone }) => phone.pickValue(label, value);
}

export function publishShifts(...shifts: PublishedShift[]): Step {
  return ({ connector }) => requireSuccess(connector.put('/connector/shifts', { shifts }));
}

export function editShift(date: string, changes: Partial<PublishedShift>): Step {
  const shifts = listRegularShifts(date).filter(
    ({ externalId }) => externalId === `${EMPLOYEE}-${date}`,
  );
  return publishShifts(...shifts.map((shift) => ({ ...shift, ...changes })));
}

export function defineScene(name: string, username: string, ...steps: Step[]): Scene {
  const prepare: Step = async (context) => {
    for (const runStep of steps) await runStep(context);
  };
  return { name: `roster-${name}`, username, prepare };
}
