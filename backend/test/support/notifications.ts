import { and, eq } from 'drizzle-orm';

import { notifications } from '../../src/models/notifications';

export function listStoredNotifications(api, employee, type) {
  return api.database
    .select()
    .from(notifications)
    .where(and(eq(notifications.employeeId, employee.id), eq(notifications.type, type)));
}
