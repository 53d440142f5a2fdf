import type { DetailChange, DetailChangeDecision } from '@shiftlark/domain/schemas/detailChange';
import { and, eq, getTableColumns } from 'drizzle-orm';

import type { Database } from '../../data/database';
import { detailChanges } from '../../models/detailChanges';
import { employees } from '../../models/employees';
import { writeAuditEntry } from '../auditLog';
import type { BusinessContext } from '../context';
import { ConflictError, NotFoundError } from '../errors';
import { runWithBusinessLock } from '../locks';
import { createNotifications } from '../notifications/createNotifications';

const NOTIFICATION_TEXTS = {
  accepted: {
    title: 'Details updated',
    body: 'Your employer accepted the change to your details.',
  },
  rejected: {
    title: 'Details not updated',
    body: 'Your employer did not accept the change to your details.',
  },
};

async function getDetailChange(
  transaction: Database,
  businessId: string,
  id: string,
): Promise<DetailChange> {
  const [detailChange] = await transaction
    .select(getTableColumns(detailChanges))
    .from(detailChanges)
    .innerJoin(employees, eq(employees.id, detailChanges.employeeId))
    .where(and(eq(detailChanges.id, id), eq(employees.businessId, businessId)));
  if (!detailChange) throw new NotFoundError('Detail change', id);
  return detailChange;
}

/**
 * Leaves the employee's `lastPublished` alone, so a stale publish does not undo an accepted change.
 * Repeating a decision changes nothing, so a caller that lost the response can retry.
 */
export function decideDetailChange(
  context: BusinessContext,
  id: string,
  { status, reason }: DetailChangeDecision,
): Promise<DetailChange> {
  const { business, now } = context;
  return runWithBusinessLock(context, async (transaction) => {
    const detailChange = await getDetailChange(transaction, business.id, id);
    if (detailChange.status === status) return detailChange;
    if (detailChange.status !== 'pending')
      throw new ConflictError(
        'already_decided',
        `Detail change ${id} is already ${detailChange.status}`,
      );
    const { employeeId, fields } = detailChange;

    const decision = { status, reason: reason || null, decidedAt: now.toISOString() };
    await transaction.update(detailChanges).set(decision).where(eq(detailChanges.id, id));
    if (status === 'accepted')
      await transaction.update(employees).set(fields).where(eq(employees.id, employeeId));

    await writeAuditEntry(transaction, context, {
      action: `detail_change.${status}`,
      subjectEmployeeId: employeeId,
      recordId: id,
    });
    await createNotifications(transaction, now, [
      {
        ...NOTIFICATION_TEXTS[status],
        employeeId,
        type: 'request_update',
        refId: id,
        target: { kind: 'my_details' },
      },
    ]);
    return { ...detailChange, ...decision };
  });
}
