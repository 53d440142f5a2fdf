import type { Page } from '@shiftlark/domain/schemas/common';
import {
  MAX_NOTIFICATION_BATCH_COUNT,
  type Notification,
  NOTIFICATION_TYPES,
  type NotificationSettings,
  type NotificationToggle,
} from '@shiftlark/domain/schemas/notification';
import { subHours } from 'date-fns/subHours';
import { and, eq, gte, isNull, sql } from 'drizzle-orm';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import { runInTransaction } from '../../data/database';
import { employees } from '../../models/employees';
import { notifications } from '../../models/notifications';
import { sessions } from '../../models/sessions';
import { defineScopedQuery } from '../access/scopedQuery';
import type { EmployeeContext } from '../context';
import { buildNotificationScopeCondition } from './notificationScope';

/** Limits the backlog that is delivered to a new phone. */
const NOTIFICATION_LIFETIME_HOURS = 72;

const selectPendingNotifications = defineScopedQuery('select_notifications', (database, context) =>
  database
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.employeeId, sql.placeholder('employeeId')),
        isNull(notifications.acknowledgedAt),
        gte(notifications.sentAt, sql.placeholder('minSentAt')),
        buildNotificationScopeCondition(context),
      ),
    )
    .orderBy(notifications.sentAt)
    .limit(MAX_NOTIFICATION_BATCH_COUNT),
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
export async function listPendingNotifications(
  context: EmployeeContext,
): Promise<Page<Notification>> {
  const items = await selectPendingNotifications(context, {
    minSentAt: subHours(context.now, NOTIFICATION_LIFETIME_HOURS).toISOString(),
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
