import { type DateRange, listDateIntervals, toInstantRange } from '@shiftlark/domain/businessDate';
import { sumMinutesOutsideLeave } from '@shiftlark/domain/hours/shiftLeave';
import type { Interval } from '@shiftlark/domain/roster/shiftTimes';
import type { LeavePeriod } from '@shiftlark/domain/schemas/leaveBlock';
import { MISSED_PRESS_REASONS } from '@shiftlark/domain/schemas/timesheet';
import type { ExceptionReason } from '@shiftlark/domain/schemas/timesheetException';
import { arrayOverlaps, type SQL, sql } from 'drizzle-orm';

import { toJsonObject } from '../../data/jsonSelection';
import { employees } from '../../models/employees';
import { shifts } from '../../models/shifts';
import { timesheetCorrections } from '../../models/timesheetCorrections';
import { timesheets } from '../../models/timesheets';
import type { BusinessContext } from '../context';
import { buildShiftOverlapCondition } from '../timesheets/timesheetSources';

/** More than this of a shift without work suggests a missed clock on. */
const MAX_UNCLOCKED_MINUTES = 120;

export type UnclockedShift = Interval & { clockedMinutes: number | null; isAbsent: boolean };

/** Selects `day(date, start, end)`: each date of `range` with its instants. */
function selectDays({ business }: BusinessContext, range: DateRange): SQL {
  const days = listDateIntervals(range, business.timezone);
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
export function selectUnclockedShifts(context: BusinessContext, range: DateRange): SQL {
  const { business, now } = context;
  const clockedMinutes = sql<number | null>`extract(epoch from clocked.duration) / 60`;
  return sql`
    select ${shifts.employeeId}, day.date, ${toJsonObject({ start: shifts.start, end: shifts.end, clockedMinutes, isAbsent: shifts.isCoverNeeded })} as shift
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
export function selectUnrosteredDates(context: BusinessContext, range: DateRange): SQL {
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

export function getUnclockedReason(
  shift: UnclockedShift,
  leavePeriods: LeavePeriod[],
  timezone: string,
): ExceptionReason {
  const dueMinutes = sumMinutesOutsideLeave(shift, leavePeriods, timezone);
  const { clockedMinutes, isAbsent } = shift;
  const toleratedMinutes = clockedMinutes === null ? 0 : clockedMinutes + MAX_UNCLOCKED_MINUTES;
  if (dueMinutes <= toleratedMinutes) return 'on_leave';
  if (isAbsent) return 'absent';
  return clockedMinutes === null ? 'not_clocked' : 'partly_clocked';
}
