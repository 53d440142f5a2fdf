import { formatLocations } from '@shiftlark/domain/location';
import type { Employee } from '@shiftlark/domain/schemas/employee';

export function describeRole({ role, managedLocations }: Employee): string {
  if (role !== 'manager') return 'Employee';
  return managedLocations.length > 0
    ? `Manager of ${formatLocations(managedLocations)}`
    : 'Manager';
}
