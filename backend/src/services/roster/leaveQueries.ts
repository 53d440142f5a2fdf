import type { DateRange } from '@shiftlark/domain/businessDate';
import type { LeavePeriod } from '@shiftlark/domain/schemas/leaveBlock';
import type { LeaveRequest } from '@shiftlark/domain/schemas/leaveRequest';
import { and, eq, gte, lte, not, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { toJsonArray, toJsonFields } from '../../data/jsonSelection';
import { employees } from '../../models/employees';
import { type LeaveBlockRow, leaveBlocks } from '../../models/leaveBlocks';
import { leaveRequests } from '../../models/leaveRequests';

type SqlDateRange = Record<keyof DateRange, string | SQLWrapper>;

/** Matches the leave and unavailable blocks that are not cancelled and that overlap `from` to `to`. */
export function buildActiveLeaveCondition({ from, to }: SqlDateRange): SQL | undefined {
  return and(gte(leaveBlocks.end, from), lte(leaveBlocks.start, to), not(leaveBlocks.isCancelled));
}

export function loadActiveLeaveBlocks(
  database: Database,
  employeeIds: string[],
  range: DateRange,
): Promise<LeaveBlockRow[]> {
  return database
    .select()
    .from(leaveBlocks)
    .where(
      and(
        buildAnyOfCondition(leaveBlocks.employeeId, employeeIds),
        buildActiveLeaveCondition(range),
      ),
    )
    .orderBy(leaveBlocks.start);
}

export function loadPendingLeaveRequests(
  database: Database,
  employeeIds: string[],
): Promise<LeaveRequest[]> {
  return database
    .select()
    .from(leaveRequests)
    .where(
      and(
        buildAnyOfCondition(leaveRequests.employeeId, employeeIds),
        eq(leaveRequests.status, 'pending'),
      ),
    );
}

/**
 * Selects the leave of the outer query's employee that can overlap a shift which starts between `from`
 * and `to`. That includes the adjacent dates, because a shift or part-day leave can pass midnight.
 */
export function selectLeavePeriods(
  database: Database,
  { from, to }: SqlDateRange,
): SQL<LeavePeriod[]> {
  const { start, end, startTime, endTime, weekdays } = leaveBlocks;
  return toJsonArray(
    database
      .select(toJsonFields({ start, end, startTime, endTime, weekdays }))
      .from(leaveBlocks)
      .where(
        and(
          eq(leaveBlocks.employeeId, employees.id),
          eq(leaveBlocks.kind, 'leave'),
          buildActiveLeaveCondition({ from: sql`${from}::date - 1`, to: sql`${to}::date + 1` }),
        ),
      ),
  );
}
