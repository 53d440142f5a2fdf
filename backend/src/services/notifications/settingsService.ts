import {
  NOTIFICATION_TYPES,
  type NotificationSettings,
  type NotificationToggle,
} from '@shiftlark/domain/schemas/notification';
import { eq, sql } from 'drizzle-orm';

import { employees } from '../../models/employees';
import type { EmployeeContext } from '../context';

export async function getNotificationSettings({
  database,
  employee,
}: EmployeeContext): Promise<NotificationSettings> {
  const [row] = await database
    .select({ disabledTypes: employees.disabledNotificationTypes })
    .from(employees)
    .where(eq(employees.id, employee.id));
  const entries = NOTIFICATION_TYPES.map((type) => [type, !row?.disabledTypes.includes(type)]);
  return Object.fromEntries(entries) as NotificationSettings;
}

/** Edits the array in SQL, so that concurrent toggles of different types both apply. */
export async function saveNotificationToggle(
  context: EmployeeContext,
  { type, isEnabled }: NotificationToggle,
): Promise<NotificationSettings> {
  const otherTypes = sql`array_remove(${employees.disabledNotificationTypes}, ${type})`;
  const disabledNotificationTypes = isEnabled
    ? otherTypes
    : sql`array_append(${otherTypes}, ${type})`;
  await context.database
    .update(employees)
    .set({ disabledNotificationTypes })
    .where(eq(employees.id, context.employee.id));
  return getNotificationSettings(context);
}
