import type { Page, PageQuery } from '@shiftlark/domain/schemas/common';
import {
  type ReviewItem,
  type ReviewItemCount,
  reviewItemSchema,
} from '@shiftlark/domain/schemas/review';
import { and, countDistinct, eq, ne, type SQL, sql } from 'drizzle-orm';

import { clockEvents, isAwaitingManager } from '../../models/clockEvents';
import { employees } from '../../models/employees';
import { hasReviewReasons, timesheets } from '../../models/timesheets';
import type { EmployeeContext } from '../context';
import { defineKeyset } from '../pagination';
import { canReviewOwnHours } from './reviewers';

const findingDate = sql<string>`finding.date`;
const isFindingOfEmployee = eq(employees.id, sql`finding.employee_id`);

const reviewItemKeyset = defineKeyset({
  columns: { date: findingDate, employeeId: employees.id },
  schema: reviewItemSchema.pick({ date: true, employeeId: true }),
  pageSize: 50,
});

/** One row per reason. Each branch reads a partial index that holds no settled history. */
function selectFindings(now: Date): SQL {
  return sql`(
    select employee_id, date, unnest(review_reasons) as reason
    from ${timesheets} where ${hasReviewReasons(timesheets)}
    union all
    select employee_id, date, 'missing_clock_off'
    from ${timesheets} where ${timesheets.clockOffOverdueAt} <= ${now.toISOString()}
    union all
    select employee_id, date, unnest(case
      when sync_state = 'rejected' then array['rejected_event']
      when is_location_mocked and is_off_site then array['mocked_location', 'off_site']
      when is_location_mocked then array['mocked_location']
      else array['off_site'] end)
    from ${clockEvents} where ${isAwaitingManager(clockEvents)}
  ) as finding`;
}

async function buildReviewableFilter(context: EmployeeContext): Promise<SQL | undefined> {
  return and(
    eq(employees.businessId, context.business.id),
    (await canReviewOwnHours(context)) ? undefined : ne(employees.id, context.employee.id),
  );
}

/** Oldest date first, because payroll needs that one soonest. */
export async function listReviewItems(
  context: EmployeeContext,
  { cursor }: PageQuery,
): Promise<Page<ReviewItem>> {
  const isReviewable = await buildReviewableFilter(context);
  const rows = await context.database
    .select({
      employeeId: employees.id,
      firstName: employees.firstName,
      lastName: employees.lastName,
      date: findingDate,
      reasons: sql<ReviewItem['reasons']>`array_agg(distinct finding.reason)`,
    })
    .from(selectFindings(context.now))
    .innerJoin(employees, isFindingOfEmployee)
    .where(and(isReviewable, reviewItemKeyset.buildCursorCondition(cursor)))
    .groupBy(findingDate, employees.id)
    .orderBy(...reviewItemKeyset.orderBy)
    .limit(reviewItemKeyset.limit);
  return reviewItemKeyset.buildPage(rows);
}

export async function countReviewItems(context: EmployeeContext): Promise<ReviewItemCount> {
  const isReviewable = await buildReviewableFilter(context);
  const [row] = await context.database
    .select({ itemCount: countDistinct(sql`(${findingDate}, ${employees.id})`) })
    .from(selectFindings(context.now))
    .innerJoin(employees, isFindingOfEmployee)
    .where(isReviewable);
  return { itemCount: row?.itemCount ?? 0 };
}
