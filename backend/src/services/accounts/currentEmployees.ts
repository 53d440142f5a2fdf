import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { EmployeeRole } from '@shiftlark/domain/schemas/employee';
import { and, eq, gte, isNull, or, type SQL } from 'drizzle-orm';

import type { Database } from '../../data/database';
import { employees } from '../../models/employees';
import type { BusinessContext, EmployeeContext } from '../context';

/** Matches the business's employees whose employment has not ended. */
export function buildCurrentEmployeeCondition({ business, now }: BusinessContext): SQL | undefined {
  const today = toBusinessDate(now, business.timezone);
  return and(
    eq(employees.businessId, business.id),
    or(isNull(employees.employmentEndDate), gte(employees.employmentEndDate, today)),
  );
}

export async function listCurrentEmployeeIds(
  database: Database,
  context: BusinessContext,
  role?: EmployeeRole,
): Promise<string[]> {
  const rows = await database
    .select({ id: employees.id })
    .from(employees)
    .where(and(buildCurrentEmployeeCondition(context), role && eq(employees.role, role)));
  return rows.map((row) => row.id);
}

/** Lists the current managers, except the caller. */
export async function listOtherManagerIds(
  database: Database,
  context: EmployeeContext,
): Promise<string[]> {
  const managerIds = await listCurrentEmployeeIds(database, context, 'manager');
  return managerIds.filter((managerId) => managerId !== context.employee.id);
}
