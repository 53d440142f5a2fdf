import { randomUUID } from 'node:crypto';

import type { Notification } from '@shiftlark/domain/schemas/notification';
import { and, arrayContains, isNull, not, sql } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';

import { buildAnyOfCondition, selectJsonRows } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { employees } from '../../models/employees';
import { type NotificationRow, notifications } from '../../models/notifications';

export type NotificationDraft = Omit<Notification, 'id' | 'sentAt'>;
export type NotificationContent = Pick<Notification, 'title' | 'body' | 'target'>;

/** Ignores the recipients' toggles of `type`, for notifications that have a setting of their own. */
export async function insertNotifications(
  transaction: Database,
  now: Date,
  drafts: NotificationDraft[],
): Promise<void> {
  const rows = drafts.map((draft): NotificationRow => ({
    ...draft,
    id: randomUUID(),
    sentAt: now.toISOString(),
    acknowledgedAt: null,
  }));
  await transaction
    .insert(notifications)
    .select(selectJsonRows(notifications, JSON.stringify(rows)));
}

/** Stores each of `drafts` unless its recipient has disabled its `type`. */
export async function createNotifications(
  transaction: Database,
  now: Date,
  drafts: NotificationDraft[],
): Promise<void> {
  if (drafts.length === 0) return;
  const recipients = await transaction
    .select({ id: employees.id, disabledTypes: employees.disabledNotificationTypes })
    .from(employees)
    .where(
      buildAnyOfCondition(
        employees.id,
        drafts.map((draft) => draft.employeeId),
      ),
    );
  const recipientsById = keyBy(recipients, (recipient) => recipient.id);

  const enabledDrafts = drafts.filter(
    (draft) => !recipientsById[draft.employeeId]?.disabledTypes.includes(draft.type),
  );
  await insertNotifications(transaction, now, enabledDrafts);
}

/** Like `createNotifications` with the same `draft` for each of `employeeIds`, which PostgreSQL copies. */
export async function broadcastNotification(
  transaction: Database,
  now: Date,
  employeeIds: string[],
  draft: Omit<NotificationDraft, 'employeeId'>,
): Promise<void> {
  const rows = transaction
    .select({
      id: sql`gen_random_uuid()`.as('id'),
      employeeId: employees.id,
      type: sql`${draft.type}`.as('type'),
      refId: sql`${draft.refId}::uuid`.as('ref_id'),
      target: sql`${JSON.stringify(draft.target)}::jsonb`.as('target'),
      title: sql`${draft.title}`.as('title'),
      body: sql`${draft.body}`.as('body'),
      sentAt: sql`${now.toISOString()}::timestamptz`.as('sent_at'),
      acknowledgedAt: sql`null`.as('acknowledged_at'),
    })
    .from(employees)
    .where(
      and(
        buildAnyOfCondition(employees.id, employeeIds),
        not(arrayContains(employees.disabledNotificationTypes, [draft.type])),
      ),
    );
  await transaction.insert(notifications).select(rows);
}

/** Deletes the undelivered notifications about `records`, each of which belongs to its `employeeId`. */
export async function deletePendingNotifications(
  transaction: Database,
  records: { id: string; employeeId: string }[],
): Promise<void> {
  if (records.length === 0) return;
  const employeeIds = records.map(({ employeeId }) => employeeId);
  const refIds = records.map(({ id }) => id);
  await transaction
    .delete(notifications)
    .where(
      and(
        buildAnyOfCondition(notifications.employeeId, employeeIds),
        isNull(notifications.acknowledgedAt),
        buildAnyOfCondition(notifications.refId, refIds),
      ),
    );
}
