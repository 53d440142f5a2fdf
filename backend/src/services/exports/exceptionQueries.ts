import { type DateRange, listDates, toInstantRange } from '@shiftlark/domain/businessDate';
import { type SQL, sql } from 'drizzle-orm';

import { clockEvents, isAwaitingManager } from '../../models/clockEvents';
import { shifts } from '../../models/shifts';
import { timesheetCorrections } from '../../models/timesheetCorrections';
import { hasReviewReasons, timesheets } from '../../models/timesheets';
import type { BusinessContext } from '../context';

export const isTimesheetHeldBack = sql`(${timesheets.status} = 'open' or ${hasReviewReasons(timesheets)})`;

/**
 * Selects the rostered shifts that have started and that no work period names or overlaps. An
 * approved correction settles its date, because it can also say that the employee did not work.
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
      select employee_id, date, false from ${timesheets} where ${isTimesheetHeldBack}
      union all
      select employee_id, date, false from ${clockEvents} where ${isAwaitingManager(clockEvents)}
    ) as finding
    where date between ${range.from} and ${range.to}
    group by employee_id, date
  ) as exception`;
}
