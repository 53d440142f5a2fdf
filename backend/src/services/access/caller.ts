import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { Business } from '@shiftlark/domain/schemas/business';
import { type Employee, isEmployedOn } from '@shiftlark/domain/schemas/employee';

export interface LocationScope {
  managedLocations: string[];
  /** The business date of the request, which determines who else is an active manager. */
  today: string;
}

export interface EmployeeCaller {
  kind: 'employee' | 'manager';
  employeeId: string;
  /** Non-null only for a location manager: a manager who has `managedLocations`. */
  locationScope: LocationScope | null;
}

/** On whose authority a service runs. Every authorization check reads `kind`. */
export type Caller =
  EmployeeCaller | { kind: 'connector' | 'maintenance'; employeeId: null; locationScope: null };

export const CONNECTOR_CALLER: Caller = {
  kind: 'connector',
  employeeId: null,
  locationScope: null,
};
export const MAINTENANCE_CALLER: Caller = { ...CONNECTOR_CALLER, kind: 'maintenance' };

/** A manager's rights end after `employmentEndDate`. */
export function buildEmployeeCaller(
  employee: Employee,
  { timezone }: Business,
  now: Date,
): EmployeeCaller {
  const { id, role, managedLocations } = employee;
  const caller: EmployeeCaller = { kind: 'employee', employeeId: id, locationScope: null };
  if (role !== 'manager') return caller;

  const today = toBusinessDate(now, timezone);
  if (!isEmployedOn(employee, today)) return caller;
  const locationScope = managedLocations.length > 0 ? { managedLocations, today } : null;
  return { ...caller, kind: 'manager', locationScope };
}
