import { notifications } from '@shiftlark/backend/models/notifications';
import { inArray } from 'drizzle-orm';

import { requireSuccess } from '../harness/apiClient';
import type { SeedContext } from './SeedContext';
import { MANAGER_EXTERNAL_ID, STAFF } from './staff';

export async function seedNotifications({ api, getAccount, now }: SeedContext): Promise<void> {
  await requireSuccess(
    getAccount(MANAGER_EXTERNAL_ID).put('/me/late-notifications', { isEnabled: true }),
  );

  // Acknowledges the notifications of the earlier steps, so that a first sign-in shows none.
  const employeeIds = STAFF.map(({ employee }) => getAccount(employee.externalId).id);
  await api.database
    .update(notifications)
    .set({ acknowledgedAt: now.toISOString() })
    .where(inArray(notifications.employeeId, employeeIds));
}
