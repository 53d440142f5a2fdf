import type { Services } from '@shiftlark/frontend/src/services/Services';
import { addHours } from 'date-fns/addHours';
import type { ReactNode } from 'react';

import type { DesktopAction } from './desktopSystem';
import { DesktopSystemSection } from './DesktopSystemSection';
import {
  addShiftTomorrow,
  coverOfferedShift,
  editNextShift,
  publishLeaveTomorrow,
} from './rosterActions';

const ACTIONS_BY_LABEL: Record<string, DesktopAction> = {
  'Start next shift earlier': (system) =>
    editNextShift(system, ({ start }) => ({ start: addHours(start, -1).toISOString() })),
  'Cancel it': (system) => editNextShift(system, () => ({ cancelled: true })),
  'Make it available': (system) => editNextShift(system, () => ({ employeeExternalId: null })),
  'Restore it': (system) => editNextShift(system, () => ({})),
  'Add a shift': (system) => addShiftTomorrow(system, system.profile.externalId),
  'Add an available shift': (system) => addShiftTomorrow(system, null),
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
  return (
    <DesktopSystemSection services={services} topic="roster" actionsByLabel={ACTIONS_BY_LABEL} />
  );
}
