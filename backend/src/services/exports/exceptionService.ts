import { type DateRange, listDates, toInstantRange } from '@shiftlark/domain/businessDate';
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
import { z } from 'zod';

import { employees } from '../../models/employees';
import { shifts } from '../../models/shifts';
import { timesheetCorrections } from '../../models/timesheetCorrections';
import { buildReadyForPayrollCondition, timesheets } from '../../models/timesheets';
import type { BusinessContext } from '../context';
import { defineKeyset } from '../pagination';
import { addReviewReasons, selectReviewDates } from '../timesheets/reviewService';
import { EMPLOYEE_REFERENCE_COLUMNS } from './recordExport';

const exceptionDate = sql<string>`exception.date`;

const exceptionKeyset = defineKeyset({
  columns: { date: exceptionDate, employeeExternalId: employees.externalId },
  schema: z.object({ date: dateSchema, employeeExternalId: externalIdSchema }),
  pageSize: 5000,
});

/**
 * Selects the rostered shifts that have started and that no work period references or overlaps. An
 * approved correction resolves its date, because it can also record that the employee did not work.
 */
function selectUnclockedShifts({ business, now }: BusinessContext, range: DateRange): SQL {
  const days = listDates(range).map((date) => ({
    date,
    ...toInstantRange({ from: date, to: date }, business.timezone),
  }));
  return sql`
    select ${shifts.employeeId}, day.date
    from jsonb_to_recordset(${JSON.stringify(days)}) as day(date date, start timestamptz, "end" timestamptz)
    join ${shifts} on ${shifts.start} >= day.start and ${shifts.start} < day."end"
    where ${shifts.businessId} = ${business.id} and ${shifts.status} = 'rostered'
      and ${shifts.start} between ${toInstantRange(range, business.timezone).start} and ${now.toISOString()}
      and not exists (
        select from ${timesheets}, jsonb_to_recordset(${timesheets.workPeriods})
          as work_period("shiftId" uuid, start timestamptz, "end" timestamptz)
        where ${timesheets.employeeId} = ${shifts.employeeId}
          and ${timesheets.date} between day.date - 1 and day.date + 1
          and (work_period."shiftId" = ${shifts.id}
            or (work_period.start < ${shifts.end} and ${shifts.start} <= coalesce(work_period."end", work_period.start)))
      )
      and not exists (
        select from ${timesheetCorrections}
        where ${timesheetCorrections.employeeId} = ${shifts.employeeId}
          and ${timesheetCorrections.date} = day.date and ${timesheetCorrections.status} = 'approved'
      )`;
}

/** Selects `exception(employee_id, date, is_unclocked)`: a row for each date with any reason. */
export function selectExceptionDates(context: BusinessContext, range: DateRange): SQL {
  return sql`(
    select employee_id, date, bool_or(is_unclocked) as is_unclocked
    from (
      select employee_id, date, true as is_unclocked from (${selectUnclockedShifts(context, range)}) as shift
      union all
      select employee_id, date, false from ${timesheets} where not ${buildReadyForPayrollCondition()}
      union all
      select employee_id, date, false from ${selectReviewDates(context.now)}
    ) as finding
    where date between ${range.from} and ${range.to}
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
      isUnclocked: sql<boolean>`exception.is_unclocked`,
      isHeldBack: sql<boolean>`(${buildReadyForPayrollCondition()}) is false`,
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
      if (row.isUnclocked) reasons.push('not_clocked');
      return { ...row, reasons };
    }),
  );
}
