import { canManagerFillShift } from '@shiftlark/domain/roster/storedShift';
import { and, eq, getTableColumns } from 'drizzle-orm';

import type { Database } from '../../data/database';
import { directOffers } from '../../models/directOffers';
import { employees } from '../../models/employees';
import type { ShiftRow } from '../../models/shifts';
import { buildEmployeeCaller } from '../access/caller';
import { listShiftManagerIds } from '../access/managerScope';
import type { EmployeeContext } from '../context';

/** Returns the context of the manager who offered `shift` to the caller, if they may still fill it. */
export async function findOfferingManagerContext(
  transaction: Database,
  context: EmployeeContext,
  shift: ShiftRow,
): Promise<EmployeeContext | undefined> {
  const { business, employee, now } = context;
  const [manager] = await transaction
    .select(getTableColumns(employees))
    .from(directOffers)
    .innerJoin(employees, eq(employees.id, directOffers.managerId))
    .where(and(eq(directOffers.shiftId, shift.id), eq(directOffers.employeeId, employee.id)));
  if (!manager || !canManagerFillShift(shift, business)) return undefined;

  const managerIds = await listShiftManagerIds(transaction, context, shift);
  if (!managerIds.includes(manager.id)) return undefined;
  return { ...context, employee: manager, caller: buildEmployeeCaller(manager, business, now) };
}
