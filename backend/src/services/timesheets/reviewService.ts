import { listReviewItemReasons } from '@shiftlark/domain/hours/timesheetReview';
import type { Page, PageQuery } from '@shiftlark/domain/schemas/common';
import {
  type ReviewDecision,
  type ReviewItem,
  type ReviewItemCount,
  reviewItemSchema,
} from '@shiftlark/domain/schemas/review';
import { and, countDistinct, eq, isNull, lt, max, ne, or, type SQL, sql } from 'drizzle-orm';
import { groupBy, uniq } from 'es-toolkit';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import { buildPendingReviewCondition, clockEvents } from '../../models/clockEvents';
import { employees } from '../../models/employees';
import { timesheetCorrections } from '../../models/timesheetCorrections';
import {
  buildReviewReasonsCondition,
  type TimesheetRow,
  timesheets,
} from '../../models/timesheets';
import {
  assertCanDecideFor,
  buildScopeCondition,
  canDecideFor,
  getAccessibleEmployee,
} from '../access/managerScope';
import { writeAuditEntry } from '../auditLog';
import type { EmployeeContext, RequestContext } from '../context';
import { ConflictError } from '../errors';
import { runWithEmployeeLock } from '../locks';
import { defineKeyset } from '../pagination';
import { EMPTY_TOTALS, recalculateTimesheetsAround } from './timesheetWrites';

interface EmployeeDate {
  employeeId: string;
  date: string;
  timesheet: TimesheetRow | null;
}

const reviewDate = sql<string>`review.date`;
const reviewEmployeeId = sql`review.employee_id`;

const reviewItemKeyset = defineKeyset({
  columns: { date: reviewDate, employeeId: employees.id },
  schema: reviewItemSchema.pick({ date: true, employeeId: true }),
  pageSize: 50,
});

/**
 * Selects `review(employee_id, date)`: the dates that need review, with duplicates. Each branch reads
 * a partial index that excludes reviewed history.
 */
export function selectReviewDates(now: Date): SQL {
  return sql`(
    select employee_id, date from ${timesheets} where ${buildReviewReasonsCondition(timesheets)}
    union all select employee_id, date from ${timesheets} where ${timesheets.clockOffOverdueAt} <= ${now.toISOString()}
    union all select employee_id, date from ${clockEvents} where ${buildPendingReviewCondition(clockEvents)}
  ) as review`;
}

export async function addReviewReasons<Row extends EmployeeDate>(
  { database, now }: RequestContext,
  rows: Row[],
): Promise<(Row & Pick<ReviewItem, 'reasons'>)[]> {
  const events = await database
    .select()
    .from(clockEvents)
    .where(
      and(
        buildAnyOfCondition(clockEvents.employeeId, uniq(rows.map((row) => row.employeeId))),
        buildAnyOfCondition(clockEvents.date, uniq(rows.map((row) => row.date))),
        buildPendingReviewCondition(clockEvents),
      ),
    );
  const eventsByKey = groupBy(events, ({ employeeId, date }) => `${employeeId}/${date}`);
  return rows.map((row) => {
    const dateEvents = eventsByKey[`${row.employeeId}/${row.date}`] ?? [];
    const day = { ...(row.timesheet ?? EMPTY_TOTALS), clockEvents: dateEvents };
    return { ...row, reasons: listReviewItemReasons(day, now) };
  });
}

async function getReviewScope(
  context: EmployeeContext,
): Promise<{ canReviewOwnHours: boolean; condition: SQL | undefined }> {
  const { database, employee } = context;
  const canReviewOwnHours = await canDecideFor(database, context, employee.id);
  const isOtherEmployee = ne(employees.id, employee.id).if(!canReviewOwnHours);
  return { canReviewOwnHours, condition: and(buildScopeCondition(context), isOtherEmployee) };
}

/** Oldest date first, which is the order of payroll's deadlines. */
export async function listReviewItems(
  context: EmployeeContext,
  { cursor }: PageQuery,
): Promise<Page<ReviewItem>> {
  const { condition } = await getReviewScope(context);
  const page = context.database
    .selectDistinctOn([reviewDate, employees.id], {
      employeeId: employees.id,
      firstName: employees.firstName,
      lastName: employees.lastName,
      date: reviewDate.as('review_date'),
    })
    .from(selectReviewDates(context.now))
    .innerJoin(employees, eq(employees.id, reviewEmployeeId))
    .where(and(condition, reviewItemKeyset.buildCursorCondition(cursor)))
    .orderBy(...reviewItemKeyset.orderBy)
    .limit(reviewItemKeyset.limit)
    .as('page');
  const { employeeId, firstName, lastName, date } = page;
  const rows = await context.database
    .select({ employeeId, firstName, lastName, date, timesheet: timesheets })
    .from(page)
    .leftJoin(timesheets, and(eq(timesheets.employeeId, employeeId), eq(timesheets.date, date)))
    .orderBy(sql`${date}`, employeeId);
  return reviewItemKeyset.buildPage(await addReviewReasons(context, rows));
}

export async function countReviewItems(context: EmployeeContext): Promise<ReviewItemCount> {
  const { canReviewOwnHours, condition } = await getReviewScope(context);
  const [row] = await context.database
    .select({ itemCount: countDistinct(sql`(${reviewDate}, ${employees.id})`) })
    .from(selectReviewDates(context.now))
    .innerJoin(employees, eq(employees.id, reviewEmployeeId))
    .where(condition);
  return { itemCount: row?.itemCount ?? 0, canReviewOwnHours };
}

/** Confirms accepted events, or dismisses rejected ones. No hours change. */
export async function decideReviewItem(
  context: EmployeeContext,
  { employeeId, date, status, clockEventIds }: ReviewDecision,
): Promise<void> {
  await getAccessibleEmployee(context, employeeId);
  await assertCanDecideFor(context.database, context, employeeId, 'own_timesheet');

  await runWithEmployeeLock(context, employeeId, async (transaction) => {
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
    await recalculateTimesheetsAround(transaction, { employeeId, date });
  });
}
