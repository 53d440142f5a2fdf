import { randomUUID } from 'node:crypto';

import { buildClosingEvents } from '@shiftlark/domain/hours/correction';
import { formatFullName } from '@shiftlark/domain/personName';
import type { Correction, CorrectionDecision } from '@shiftlark/domain/schemas/correction';
import { and, eq, lte, or } from 'drizzle-orm';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { clockEvents, isAwaitingManager } from '../../models/clockEvents';
import { timesheetCorrections } from '../../models/timesheetCorrections';
import { writeAuditEntry } from '../auditLog';
import { insertClockEvents } from '../clock/clockEventWrites';
import type { EmployeeContext } from '../context';
import { ConflictError } from '../errors';
import { notifyEmployeeOfDecision } from './correctionNotifications';
import { findClockEvents } from './timesheetSources';

/** Of two calls for one correction, the second finds it no longer pending and gets a 409. */
export async function updatePendingCorrection(
  transaction: Database,
  id: string,
  changes: Partial<Correction>,
): Promise<Correction> {
  const [correction] = await transaction
    .update(timesheetCorrections)
    .set(changes)
    .where(and(eq(timesheetCorrections.id, id), eq(timesheetCorrections.status, 'pending')))
    .returning();
  if (!correction)
    throw new ConflictError('correction_not_pending', `Correction ${id} is no longer pending`);
  return correction;
}

async function closeReplacedWorkPeriod(
  transaction: Database,
  correction: Correction,
  now: Date,
): Promise<void> {
  const { employeeId, date } = correction;
  const events = await findClockEvents(transaction, employeeId, { from: date, to: date });
  await insertClockEvents(transaction, buildClosingEvents(events, correction, randomUUID), now);
}

/** Takes the rejected and flagged events that `correction` settles off the review list. */
async function markSettledEvents(transaction: Database, correction: Correction): Promise<void> {
  const isNamed = buildAnyOfCondition(
    clockEvents.shiftOnEventId,
    correction.replacedShiftOnEventIds,
  );
  const isOnDate = eq(clockEvents.date, correction.date);
  const isRejected = eq(clockEvents.syncState, 'rejected');
  await transaction
    .update(clockEvents)
    .set({ reviewedAt: correction.decidedAt })
    .where(
      and(
        eq(clockEvents.employeeId, correction.employeeId),
        isAwaitingManager(clockEvents),
        or(
          and(isNamed, isOnDate),
          // A wrong phone clock can put a rejected event on any date.
          and(isNamed, isRejected),
          and(isOnDate, isRejected, lte(clockEvents.receivedAt, correction.createdAt)),
        ),
      ),
    );
}

/** The caller holds the employee's lock, and recalculates their timesheets afterwards. */
export async function recordDecision(
  transaction: Database,
  context: EmployeeContext,
  id: string,
  { status, reason }: CorrectionDecision,
): Promise<Correction> {
  const correction = await updatePendingCorrection(transaction, id, {
    status,
    decidedAt: context.now.toISOString(),
    decidedByName: formatFullName(context.employee),
    decisionReason: reason || null,
  });
  if (status === 'approved') {
    await closeReplacedWorkPeriod(transaction, correction, context.now);
    await markSettledEvents(transaction, correction);
  }
  await writeAuditEntry(transaction, context, {
    action: `correction.${status}`,
    subjectEmployeeId: correction.employeeId,
    recordId: id,
  });
  await notifyEmployeeOfDecision(transaction, context, correction);
  return correction;
}
