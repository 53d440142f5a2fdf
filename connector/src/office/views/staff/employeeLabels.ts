import { formatList } from '@shiftlark/domain/listText';
import { type Employee, isEmployedOn } from '@shiftlark/domain/schemas/employee';

import { renderChip } from '../components/blocks';
import type { Html } from '../components/html';

export function renderAccessState(employee: Employee, today: string): Html {
  if (employee.isSuspended) return renderChip('error', 'Suspended');
  if (!isEmployedOn(employee, today)) return renderChip('neutral', 'Has left');
  return employee.activatedAt
    ? renderChip('success', 'Uses the app')
    : renderChip('warning', 'Not activated');
}

export function describeRole({ role, managedLocations }: Employee): string {
  if (role !== 'manager') return 'Employee';
  return managedLocations.length > 0 ? `Manager of ${formatList(managedLocations)}` : 'Manager';
}
