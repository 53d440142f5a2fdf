import type { DateRange } from '@shiftlark/domain/businessDate';
import {
  type DateRangeQuery,
  dateSchema,
  externalIdSchema,
  type Page,
} from '@shiftlark/domain/schemas/common';
import type {
  ExceptionReason,
  TimesheetException,
} from '@shiftlark/domain/schemas/timesheetException';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { employees } from '../../models/employees';
import {
  buildReadyForPayrollCondition,
  buildReusedNumberCondition,
  timesheets,
} from '../../models/timesheets';
import type { BusinessContext } from '../context';
import { defineKeyset } from '../pagination';
import { selectLeavePeriods } from '../roster/leaveQueries';
import { addReviewReasons, selectReviewDates } from '../timesheets/reviewService';
import { EMPLOYEE_REFERENCE_COLUMNS } from './recordExport';
import {
  getUnclockedReason,
  selectUnclockedShifts,
  selectUnrosteredDates,
  type UnclockedShift,
} from './rosterExceptions';

const exceptionDate = sql<string>`exception.date`;

/** Matches a timesheet that exports exclude. */
const exportBlockedCondition = sql<boolean>`(${buildReadyForPayrollCondition()}) is false`;

const exceptionKeyset = defineKeyset({
  columns: { date: exceptionDate, employeeExternalId: employees.externalId },
  schema: z.object({ date: dateSchema, employeeExternalId: externalIdSchema }),
  pageSize: 5000,
});

/** Includes dates before `range`, because their hours are still unpaid. */
function selectBlockedUnexportedDates({ business }: BusinessContext, range: DateRange): SQL {
  return sql`
    select ${timesheets.employeeId}, ${timesheets.date}
    from ${employees} join ${timesheets} on ${timesheets.employeeId} = ${employees.id}
    where ${employees.businessId} = ${business.id} and ${exportBlockedCondition}
      and ${timesheets.status} <> 'exported' and ${timesheets.date} <= ${range.to}`;
}

/** Selects `exception(employee_id, date, unclocked_shifts, is_unrostered)`: each date with a reason. */
function selectExceptionDates(context: BusinessContext, range: DateRange): SQL {
  return sql`(
    select employee_id, date, bool_or(is_unrostered) as is_unrostered,
      coalesce(json_agg(shift) filter (where shift is not null), '[]') as unclocked_shifts
    from (
      select employee_id, date, shift, false as is_unrostered from (${selectUnclockedShifts(context, range)}) as unclocked
      union all
      select employee_id, date, null, true from (${selectUnrosteredDates(context, range)}) as unrostered
      union all
      select employee_id, date, null, false from ${selectReviewDates(context.now)} where date between ${range.from} and ${range.to}
      union all
      select employee_id, date, null, false from (${selectBlockedUnexportedDates(context, range)}) as blocked
    ) as finding
    group by employee_id, date
  ) as exception`;
}

export async function listTimesheetExceptions(
  context: BusinessContext,
  query: DateRangeQuery,
): Promise<Page<TimesheetException>> {
  const { database, business } = context;
  const rows = await database
    .select({
      ...EMPLOYEE_REFERENCE_COLUMNS,
      employeeId: employees.id,
      date: exceptionDate,
      unclockedShifts: sql<UnclockedShift[]>`exception.unclocked_shifts`,
      leavePeriods: selectLeavePeriods(database, { from: exceptionDate, to: exceptionDate }),
      isUnrostered: sql<boolean>`exception.is_unrostered`,
      isNumberReused: buildReusedNumberCondition(),
      isHeldBack: exportBlockedCondition,
      timesheet: timesheets,
    })
    .from(selectExceptionDates(context, query))
    .innerJoin(employees, eq(employees.id, sql`exception.employee_id`))
    .leftJoin(
      timesheets,
      and(eq(timesheets.employeeId, employees.id), eq(timesheets.date, exceptionDate)),
    )
    .where(
      and(
        eq(employees.businessId, business.id),
        exceptionKeyset.buildCursorCondition(query.cursor),
      ),
    )
    .orderBy(...exceptionKeyset.orderBy)
    .limit(exceptionKeyset.limit);

  return exceptionKeyset.buildPage(
    (await addReviewReasons(context, rows)).map((row) => {
      const reasons: ExceptionReason[] = [...row.reasons];
      if (row.timesheet?.status === 'open') reasons.unshift('open');
      for (const shift of row.unclockedShifts)
        reasons.push(getUnclockedReason(shift, row.leavePeriods, business.timezone));
      if (row.isUnrostered) reasons.push('unrostered');
      if (row.isNumberReused) reasons.push('number_reused');
      return { ...row, reasons: uniq(reasons) };
    }),
  );
}
