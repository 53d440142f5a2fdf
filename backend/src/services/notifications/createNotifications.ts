import { randomUUID } from 'node:crypto';

import type { Notification } from '@shiftlark/domain/schemas/notification';
import { keyBy } from 'es-toolkit';

import { buildAnyOfCondition, selectJsonRows } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { employees } from '../../models/employees';
import { type NotificationRow, notifications } from '../../models/notifications';

export type NotificationDraft = Omit<Notification, 'id' | 'sentAt'>;

/** Stores the `drafts` whose recipient has their type on. Call it in the transaction that causes them. */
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

  const rows = drafts
    .filter((draft) => !recipientsById[draft.employeeId]?.disabledTypes.includes(draft.type))
    .map((draft): NotificationRow => ({
      ...draft,
      id: randomUUID(),
      sentAt: now.toISOString(),
      acknowledgedAt: null,
    }));
  await transaction
    .insert(notifications)
    .select(selectJsonRows(notifications, JSON.stringify(rows)));
}
