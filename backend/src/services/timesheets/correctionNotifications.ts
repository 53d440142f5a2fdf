import { formatNotificationDate } from '@shiftlark/domain/notificationDate';
import { formatFullName } from '@shiftlark/domain/personName';
import type { Correction } from '@shiftlark/domain/schemas/correction';

import type { Database } from '../../data/database';
import { listOtherManagerIds } from '../accounts/currentEmployees';
import type { EmployeeContext } from '../context';
import { createNotifications, type NotificationDraft } from '../notifications/createNotifications';

export async function notifyManagersOfRequest(
  transaction: Database,
  context: EmployeeContext,
  correction: Correction,
): Promise<void> {
  const managerIds = await listOtherManagerIds(transaction, context);
  const drafts = managerIds.map((employeeId): NotificationDraft => ({
    employeeId,
    type: 'request_update',
    refId: correction.id,
    target: { kind: 'review_list' },
    title: 'Correction to review',
    body: `${formatFullName(context.employee)} asked to correct ${formatNotificationDate(correction.date)}.`,
  }));
  await createNotifications(transaction, context.now, drafts);
}

function describeDecision(correction: Correction): Pick<NotificationDraft, 'title' | 'body'> {
  const { createdById, employeeId, decidedByName, status } = correction;
  const date = formatNotificationDate(correction.date);
  return createdById === employeeId
    ? {
        title: `Correction ${status}`,
        body: `${decidedByName} ${status} your correction for ${date}.`,
      }
    : { title: 'Timesheet corrected', body: `${decidedByName} corrected your hours for ${date}.` };
}

export async function notifyEmployeeOfDecision(
  transaction: Database,
  context: EmployeeContext,
  correction: Correction,
): Promise<void> {
  if (correction.employeeId === context.employee.id) return;
  await createNotifications(transaction, context.now, [
    {
      employeeId: correction.employeeId,
      type: 'request_update',
      refId: correction.id,
      target: { kind: 'timesheet', date: correction.date },
      ...describeDecision(correction),
    },
  ]);
}
