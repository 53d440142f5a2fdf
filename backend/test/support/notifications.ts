import { and, eq } from 'drizzle-orm';

import { notifications } from '../../src/models/notifications';
import { listItems } from './listItems';

export function listStoredNotifications(api, employee, type) {
  return api.database
    .select()
    .from(notifications)
    .where(and(eq(notifications.employeeId, employee.id), eq(notifications.type, type)));
}

export async function listNotificationTitles(employee) {
  return (await listItems(employee, '/notifications')).map(({ title }) => title);
}
