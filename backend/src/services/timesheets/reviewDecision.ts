import type { ReviewDecision } from '@shiftlark/domain/schemas/review';
import { and, eq, isNull, lt, max, or } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import { runInTransaction } from '../../data/database';
import { clockEvents } from '../../models/clockEvents';
import { timesheetCorrections } from '../../models/timesheetCorrections';
import { getAccessibleEmployee } from '../access/managerScope';
import { writeAuditEntry } from '../auditLog';
import type { EmployeeContext } from '../context';
import { ConflictError } from '../errors';
import { lockEmployee } from '../locks';
import { assertCanReview } from './reviewers';
import { recalculateTimesheets } from './timesheetWrites';

/** Confirms accepted events as right, or dismisses rejected ones. No hours change. */
export async function decideReviewItem(
  context: EmployeeContext,
  { employeeId, date, status, clockEventIds }: ReviewDecision,
): Promise<void> {
  await getAccessibleEmployee(context, employeeId);
  await assertCanReview(context, employeeId);

  await runInTransaction(context.database, async (transaction) => {
    await lockEmployee(transaction, employeeId);
    // A correction that overlaps confirmed events puts them back in review.
    const lastCorrectedAt = transaction
      .select({ decidedAt: max(timesheetCorrections.decidedAt) })
      .from(timesheetCorrections)
      .where(eq(timesheetCorrections.employeeId, employeeId));
    const reviewedEvents = await transaction
      .update(clockEvents)
      .set({ reviewedAt: context.now.toISOString() })
      .where(
        and(
          buildAnyOfCondition(clockEvents.id, clockEventIds),
          eq(clockEvents.employeeId, employeeId),
          eq(clockEvents.date, date),
          eq(clockEvents.syncState, status === 'confirmed' ? 'synced' : 'rejected'),
          or(isNull(clockEvents.reviewedAt), lt(clockEvents.reviewedAt, lastCorrectedAt)),
        ),
      )
      .returning({ shiftOnEventId: clockEvents.shiftOnEventId });
    if (reviewedEvents.length === 0)
      throw new ConflictError('already_reviewed', `None of clockEventIds awaits review on ${date}`);

    for (const recordId of uniq(reviewedEvents.map((event) => event.shiftOnEventId))) {
      await writeAuditEntry(transaction, context, {
        action: `work_period.${status}`,
        subjectEmployeeId: employeeId,
        recordId,
      });
    }
    await recalculateTimesheets(
      transaction,
      { employeeId, timezone: context.business.timezone },
      date,
    );
  });
}
