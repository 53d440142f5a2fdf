import type { Services } from '@shiftlark/frontend/src/services/Services';
import { addHours } from 'date-fns/addHours';
import type { ReactNode } from 'react';

import { type DesktopSystem, getDesktopSystem } from './desktopSystem';
import { PanelSection } from './PanelSection';
import {
  addShiftTomorrow,
  coverOfferedShift,
  decideLatestRequest,
  editNextShift,
  publishLeaveTomorrow,
} from './rosterActions';

const ACTIONS_BY_LABEL: Record<string, (system: DesktopSystem) => Promise<string>> = {
  'Start next shift earlier': (system) =>
    editNextShift(system, ({ start }) => ({ start: addHours(start, -1).toISOString() })),
  'Cancel it': (system) => editNextShift(system, () => ({ cancelled: true })),
  'Make it available': (system) => editNextShift(system, () => ({ employeeExternalId: null })),
  'Restore it': (system) => editNextShift(system, () => ({})),
  'Add a shift': (system) => addShiftTomorrow(system, system.profile.externalId),
  'Add an available shift': (system) => addShiftTomorrow(system, null),
  'Approve shift request': (system) =>
    decideLatestRequest(system, '/shift-requests', { status: 'approved' }),
  'Decline shift request': (system) =>
    decideLatestRequest(system, '/shift-requests', { status: 'declined' }),
  'Approve leave request': (system) =>
    decideLatestRequest(system, '/leave-requests', { status: 'approved' }),
  'Decline leave request': (system) =>
    decideLatestRequest(system, '/leave-requests', {
      status: 'declined',
      reason: 'Too many people are away then.',
    }),
  'Cover offered shift': coverOfferedShift,
  'Add leave': (system) => publishLeaveTomorrow(system, {}),
  'Add unavailable time': (system) =>
    publishLeaveTomorrow(system, {
      kind: 'unavailable',
      type: 'Study',
      startTime: '13:00',
      endTime: '18:00',
    }),
  'Remove leave': (system) => publishLeaveTomorrow(system, { cancelled: true }),
};

export function RosterSection({ services }: { services: Services }): ReactNode {
  const actions = Object.entries(ACTIONS_BY_LABEL).map(([label, runAction]) => ({
    label,
    run: async () => {
      const system = getDesktopSystem(services);
      const outcome = await runAction(system);
      await system.session.queryClient.invalidateQueries();
      return outcome;
    },
  }));
  return <PanelSection title="Desktop system: roster" actions={actions} />;
}
