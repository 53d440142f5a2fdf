import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { Business } from '@shiftlark/domain/schemas/business';
import { type Employee, isEmployedOn } from '@shiftlark/domain/schemas/employee';

export interface EmployeeCaller {
  kind: 'employee' | 'manager';
  employeeId: string;
}

/** On whose authority a service runs. Every authorization check reads `kind`. */
export type Caller = EmployeeCaller | { kind: 'connector' | 'maintenance'; employeeId: null };

export const CONNECTOR_CALLER: Caller = { kind: 'connector', employeeId: null };
export const MAINTENANCE_CALLER: Caller = { kind: 'maintenance', employeeId: null };

/** A manager's rights end after `employmentEndDate`. */
export function buildEmployeeCaller(
  employee: Employee,
  { timezone }: Business,
  now: Date,
): EmployeeCaller {
  const isManager =
    employee.role === 'manager' && isEmployedOn(employee, toBusinessDate(now, timezone));
  return { kind: isManager ? 'manager' : 'employee', employeeId: employee.id };
}
