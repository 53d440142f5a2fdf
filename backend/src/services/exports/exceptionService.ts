import { type DateRange, listDates, toInstantRange } from '@shiftlark/domain/businessDate';
import { isCoveredByLeave } from '@shiftlark/domain/hours/shiftLeave';
import type { Interval } from '@shiftlark/domain/roster/shiftTimes';
import {
  type DateRangeQuery,
  dateSchema,
  externalIdSchema,
  type Page,
} from '@shiftlark/domain/schemas/common';
import { MISSED_PRESS_REASONS } from '@shiftlark/domain/schemas/timesheet';
import type {
  ExceptionReason,
  TimesheetException,
} from '@shiftlark/domain/schemas/timesheetException';
import { and, arrayOverlaps, eq, type SQL, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { toJsonObject } from '../../data/jsonSelection';
import { employees } from '../../models/employees';
import { shifts } from '../../models/shifts';
import { timesheetCorrections } from '../../models/timesheetCorrections';
import { buildReadyForPayrollCondition, timesheets } from '../../models/timesheets';
import type { BusinessContext } from '../context';
import { defineKeyset } from '../pagination';
import { selectLeavePeriods } from '../timesheets/leavePeriods';
import { addReviewReasons, selectReviewDates } from '../timesheets/reviewService';
import { buildShiftOverlapCondition } from '../timesheets/timesheetSources';
import { EMPLOYEE_REFERENCE_COLUMNS } from './recordExport';

/** More than this of a shift without work suggests a missed clock on. */
const MAX_UNCLOCKED_MINUTES = 120;

type UnclockedShift = Interval & { isPartlyClocked: boolean };

const exceptionDate = sql<string>`exception.date`;

/** Matches an unexported timesheet of an employee whose number has gone to another person. */
const reusedNumberCondition = sql<boolean>`(
  ${employees.releasedExternalId} is not null and ${timesheets.status} <> 'exported'
) is true`;

const exceptionKeyset = defineKeyset({
  columns: { date: exceptionDate, employeeExternalId: employees.externalId },
  schema: z.object({ date: dateSchema, employeeExternalId: externalIdSchema }),
  pageSize: 5000,
});

/** Selects `day(date, start, end)`: each date of `range` with its instants. */
function selectDays({ business }: BusinessContext, range: DateRange): SQL {
  const days = listDates(range).map((date) => ({
    date,
    ...toInstantRange({ from: date, to: date }, business.timezone),
  }));
  return sql`jsonb_to_recordset(${JSON.stringify(days)}) as day(date date, start timestamptz, "end" timestamptz)`;
}

/**
 * Selects `clocked(duration)`: how much of the outer query's shift is clocked, or null for none. An open
 * work period lasts to the shift's end. Another date's missed press covers nothing.
 */
function selectClockedDuration(): SQL {
  return sql`lateral (
    select sum(least(work_period."end", ${shifts.end}) - greatest(work_period.start, ${shifts.start})) as duration
    from ${timesheets}, jsonb_to_recordset(${timesheets.workPeriods})
      as work_period("shiftId" uuid, start timestamptz, "end" timestamptz)
    where ${timesheets.employeeId} = ${shifts.employeeId}
      and ${timesheets.date} between day.date - 1 and day.date + 1
      and (${timesheets.date} = day.date or not ${arrayOverlaps(timesheets.reviewReasons, [...MISSED_PRESS_REASONS])})
      and (work_period."shiftId" = ${shifts.id}
        or (work_period.start < ${shifts.end} and ${shifts.start} < coalesce(work_period."end", ${timesheets.clockOffOverdueAt}, work_period.start)))
  ) as clocked`;
}

/**
 * Selects the started shifts that are unclocked wholly, or for over `MAX_UNCLOCKED_MINUTES`. An approved
 * correction of the date's work periods resolves it, because it can also record that there was no work.
 */
function selectUnclockedShifts(context: BusinessContext, range: DateRange): SQL {
  const { business, now } = context;
  const isPartlyClocked = sql<boolean>`clocked.duration is not null`;
  return sql`
    select ${shifts.employeeId}, day.date, ${toJsonObject({ start: shifts.start, end: shifts.end, isPartlyClocked })} as shift
    from ${selectDays(context, range)}
    join ${shifts} on ${shifts.start} >= day.start and ${shifts.start} < day."end"
    cross join ${selectClockedDuration()}
    where ${shifts.businessId} = ${business.id} and ${shifts.status} = 'rostered'
      and ${shifts.start} between ${toInstantRange(range, business.timezone).start} and ${now.toISOString()}
      and (clocked.duration is null
        or ${shifts.end} - ${shifts.start} - clocked.duration > make_interval(mins => ${MAX_UNCLOCKED_MINUTES}))
      and not exists (
        select from ${timesheetCorrections}
        where ${timesheetCorrections.employeeId} = ${shifts.employeeId}
          and ${timesheetCorrections.date} = day.date and ${timesheetCorrections.status} = 'approved'
          and ${timesheetCorrections.correctedStart} is null
      )`;
}

/** Selects the dates with ended work that overlaps no shift, on which the business has a roster. */
function selectUnrosteredDates(context: BusinessContext, range: DateRange): SQL {
  const businessId = context.business.id;
  return sql`
    select ${timesheets.employeeId}, ${timesheets.date}
    from ${employees} join ${timesheets} on ${timesheets.employeeId} = ${employees.id},
      jsonb_to_recordset(${timesheets.workPeriods}) as work_period("shiftId" uuid, start timestamptz, "end" timestamptz)
    where ${employees.businessId} = ${businessId}
      and ${timesheets.date} between ${range.from} and ${range.to}
      and work_period."shiftId" is null and work_period."end" >= work_period.start + interval '1 minute'
      and ${timesheets.date} = any(array(
        select day.date from ${selectDays(context, range)}, lateral (
          select from ${shifts}
          where ${shifts.businessId} = ${businessId} and ${shifts.status} = 'rostered'
            and ${shifts.start} >= day.start and ${shifts.start} < day."end"
          limit 1
        ) as rostered_shift
      ))
      and not exists (
        select from ${shifts}
        where ${shifts.employeeId} = ${timesheets.employeeId} and ${shifts.status} = 'rostered'
          and ${buildShiftOverlapCondition(sql`work_period.start`, sql`work_period."end"`)}
      )`;
}

/** Includes dates before `range`, because no other list shows these unpaid hours. */
function selectReusedNumberDates({ business }: BusinessContext, range: DateRange): SQL {
  return sql`
    select ${timesheets.employeeId}, ${timesheets.date}
    from ${employees} join ${timesheets} on ${timesheets.employeeId} = ${employees.id}
    where ${employees.businessId} = ${business.id} and ${reusedNumberCondition}
      and ${timesheets.date} <= ${range.to}`;
}

/** Selects `exception(employee_id, date, unclocked_shifts, is_unrostered)`: each date with a reason. */
function selectExceptionDates(context: BusinessContext, range: DateRange): SQL {
  const rangeCondition = sql`date between ${range.from} and ${range.to}`;
  return sql`(
    select employee_id, date, bool_or(is_unrostered) as is_unrostered,
      coalesce(json_agg(shift) filter (where shift is not null), '[]') as unclocked_shifts
    from (
      select employee_id, date, shift, false as is_unrostered from (${selectUnclockedShifts(context, range)}) as unclocked
      union all
      select employee_id, date, null, true from (${selectUnrosteredDates(context, range)}) as unrostered
      union all
      select employee_id, date, null, false from ${timesheets} where not ${buildReadyForPayrollCondition()} and ${rangeCondition}
      union all
      select employee_id, date, null, false from ${selectReviewDates(context.now)} where ${rangeCondition}
      union all
      select employee_id, date, null, false from (${selectReusedNumberDates(context, range)}) as reused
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
      isNumberReused: reusedNumberCondition,
      isHeldBack: sql<boolean>`(${buildReadyForPayrollCondition()}) is false or ${reusedNumberCondition}`,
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
      for (const shift of row.unclockedShifts) {
        if (isCoveredByLeave(shift, row.leavePeriods, business.timezone)) reasons.push('on_leave');
        else reasons.push(shift.isPartlyClocked ? 'partly_clocked' : 'not_clocked');
      }
      if (row.isUnrostered) reasons.push('unrostered');
      if (row.isNumberReused) reasons.push('number_reused');
      return { ...row, reasons: uniq(reasons) };
    }),
  );
}
