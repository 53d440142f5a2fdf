import type { LateNotificationSetting } from '@shiftlark/domain/schemas/team';
import { eq } from 'drizzle-orm';

import type { Database } from '../../data/database';
import { employees } from '../../models/employees';
import { lateSubscriptions } from '../../models/lateNotifications';
import { buildEmployeeCaller, type EmployeeCaller } from '../access/caller';
import { buildActiveEmployeeCondition } from '../access/managerScope';
import type { BusinessContext, EmployeeContext } from '../context';

export async function getLateNotificationSetting({
  database,
  employee,
}: EmployeeContext): Promise<LateNotificationSetting> {
  const ownCondition = eq(lateSubscriptions.employeeId, employee.id);
  return { isEnabled: (await database.$count(lateSubscriptions, ownCondition)) > 0 };
}

export async function saveLateNotificationSetting(
  { database, employee }: EmployeeContext,
  setting: LateNotificationSetting,
): Promise<LateNotificationSetting> {
  if (setting.isEnabled)
    await database
      .insert(lateSubscriptions)
      .values({ employeeId: employee.id })
      .onConflictDoNothing();
  else
    await database.delete(lateSubscriptions).where(eq(lateSubscriptions.employeeId, employee.id));
  return setting;
}

/** A subscription has no effect while its employee is suspended or not a manager. */
export async function listSubscribedManagers(
  database: Database,
  context: BusinessContext,
): Promise<EmployeeCaller[]> {
  const rows = await database
    .select({ employee: employees })
    .from(lateSubscriptions)
    .innerJoin(employees, eq(employees.id, lateSubscriptions.employeeId))
    .where(buildActiveEmployeeCondition(context));
  return rows
    .map(({ employee }) => buildEmployeeCaller(employee, context.business, context.now))
    .filter((caller) => caller.kind === 'manager');
}
