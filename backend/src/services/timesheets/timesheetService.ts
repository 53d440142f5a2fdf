import { toInstantRange } from '@shiftlark/domain/businessDate';
import { isCoveredByLeave } from '@shiftlark/domain/hours/shiftLeave';
import { listCurrentReviewReasons } from '@shiftlark/domain/hours/timesheetReview';
import type { EmployeeRangeQuery, Page } from '@shiftlark/domain/schemas/common';
import {
  type RosteredShift,
  type Timesheet,
  timesheetSchema,
} from '@shiftlark/domain/schemas/timesheet';
import { and, between, eq, sql } from 'drizzle-orm';

import { definePagedQuery, definePreparedQuery } from '../../data/database';
import { employees } from '../../models/employees';
import { timesheets } from '../../models/timesheets';
import { getAccessibleEmployee } from '../access/managerScope';
import type { EmployeeContext } from '../context';
import { defineKeyset } from '../pagination';
import { selectLeavePeriods } from '../roster/leaveQueries';
import { selectRosteredShiftList } from './timesheetSources';

const timesheetKeyset = defineKeyset({
  columns: { date: timesheets.date },
  schema: timesheetSchema.pick({ date: true }),
});

const selectTimesheets = definePagedQuery('select_timesheets', (database, cursor) =>
  database
    .select()
    .from(timesheets)
    .where(
      and(
        eq(timesheets.employeeId, sql.placeholder('employeeId')),
        between(timesheets.date, sql.placeholder('from'), sql.placeholder('to')),
        timesheetKeyset.buildCursorCondition(cursor),
      ),
    )
    .orderBy(...timesheetKeyset.orderBy)
    .limit(timesheetKeyset.limit),
);

export async function listTimesheets(
  context: EmployeeContext,
  { employeeId, from, to, cursor }: EmployeeRangeQuery,
): Promise<Page<Timesheet>> {
  const employee = await getAccessibleEmployee(context, employeeId);
  const query = selectTimesheets(context.database, cursor);
  const rows = await query.execute({ employeeId: employee.id, from, to });
  return timesheetKeyset.buildPage(
    rows.map((row) => ({
      ...row,
      needsReview: listCurrentReviewReasons(row, context.now).length > 0,
    })),
  );
}

const selectRoster = definePreparedQuery((database) =>
  database
    .select({
      shifts: selectRosteredShiftList(database, employees.id, {
        start: sql.placeholder('start'),
        end: sql.placeholder('end'),
      }),
      leavePeriods: selectLeavePeriods(database, {
        from: sql.placeholder('from'),
        to: sql.placeholder('to'),
      }),
    })
    .from(employees)
    .where(eq(employees.id, sql.placeholder('employeeId')))
    .prepare('select_roster'),
);

export async function listRosteredShifts(
  context: EmployeeContext,
  query: EmployeeRangeQuery,
): Promise<Page<RosteredShift>> {
  const employee = await getAccessibleEmployee(context, query.employeeId);
  const { timezone } = context.business;
  const rosters = await selectRoster(context.database).execute({
    from: query.from,
    to: query.to,
    ...toInstantRange(query, timezone),
    employeeId: employee.id,
  });
  const items = rosters.flatMap(({ shifts, leavePeriods }) =>
    shifts.map((shift) => ({
      ...shift,
      isOnLeave: isCoveredByLeave(shift, leavePeriods, timezone),
    })),
  );
  return { items, nextCursor: null };
}
