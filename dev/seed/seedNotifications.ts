import { notifications } from '@shiftlark/backend/models/notifications';
import { inArray } from 'drizzle-orm';

import type { SeedContext } from './SeedContext';
import { STAFF } from './staff';

/** Acknowledges the notifications of the earlier steps, so that a first sign-in shows none. */
export async function seedNotifications({ api, getAccount, now }: SeedContext): Promise<void> {
  const employeeIds = STAFF.map(({ employee }) => getAccount(employee.externalId).id);
  await api.database
    .update(notifications)
    .set({ acknowledgedAt: now.toISOString() })
    .where(inArray(notifications.employeeId, employeeIds));
}
