import type { Page } from '@shiftlark/domain/schemas/common';
import {
  MAX_NOTIFICATION_BATCH_COUNT,
  type Notification,
} from '@shiftlark/domain/schemas/notification';
import { subHours } from 'date-fns/subHours';
import { and, eq, gte, isNull, sql } from 'drizzle-orm';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import { definePreparedQuery, runInTransaction } from '../../data/database';
import { employees } from '../../models/employees';
import { notifications } from '../../models/notifications';
import { sessions } from '../../models/sessions';
import type { EmployeeContext } from '../context';

/** Older notifications are never delivered, so that a new phone does not get weeks of them. */
const NOTIFICATION_LIFETIME_HOURS = 72;

const selectPendingNotifications = definePreparedQuery((database) =>
  database
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.employeeId, sql.placeholder('employeeId')),
        isNull(notifications.acknowledgedAt),
        gte(notifications.sentAt, sql.placeholder('minSentAt')),
      ),
    )
    .orderBy(notifications.sentAt)
    .limit(MAX_NOTIFICATION_BATCH_COUNT)
    .prepare('select_pending_notifications'),
);

export async function savePushToken(
  { database, employee, sessionId }: EmployeeContext,
  pushToken: string,
): Promise<void> {
  await runInTransaction(database, async (transaction) => {
    await transaction.update(employees).set({ pushToken }).where(eq(employees.id, employee.id));
    await transaction.update(sessions).set({ pushToken }).where(eq(sessions.id, sessionId));
  });
}

/** Oldest first. The list needs no cursor: acknowledging one batch exposes the next. */
export async function listPendingNotifications({
  database,
  employee,
  now,
}: EmployeeContext): Promise<Page<Notification>> {
  const items = await selectPendingNotifications(database).execute({
    employeeId: employee.id,
    minSentAt: subHours(now, NOTIFICATION_LIFETIME_HOURS).toISOString(),
  });
  return { items, nextCursor: null };
}

/** Ignores `ids` that are unknown, already acknowledged or another employee's. */
export async function acknowledgeNotifications(
  { database, employee, now }: EmployeeContext,
  ids: string[],
): Promise<void> {
  await database
    .update(notifications)
    .set({ acknowledgedAt: now.toISOString() })
    .where(
      and(
        eq(notifications.employeeId, employee.id),
        isNull(notifications.acknowledgedAt),
        buildAnyOfCondition(notifications.id, ids),
      ),
    );
}
