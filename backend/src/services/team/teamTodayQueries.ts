import { type DateRange, toInstantRange } from '@shiftlark/domain/businessDate';
import type { TeamClockEvent, TeamMember } from '@shiftlark/domain/schemas/team';
import type { WorkPeriod } from '@shiftlark/domain/schemas/timesheet';
import { and, desc, eq, gte, ne, or, sql } from 'drizzle-orm';

import { clockEvents } from '../../models/clockEvents';
import { employees } from '../../models/employees';
import { shifts } from '../../models/shifts';
import { timesheets } from '../../models/timesheets';
import { buildCurrentEmployeeCondition } from '../accounts/currentEmployees';
import type { BusinessContext } from '../context';
import { isWithinInterval } from '../roster/shiftQueries';

const employeeColumns = {
  id: employees.id,
  externalId: employees.externalId,
  firstName: employees.firstName,
  lastName: employees.lastName,
};
type NamedEmployee = Pick<TeamMember, keyof typeof employeeColumns>;

interface RecentTimesheet {
  employee: NamedEmployee;
  date: string;
  workPeriods: WorkPeriod[];
  clockOffOverdueAt: string | null;
}

/**
 * Lists the timesheets since `yesterday`, and the older open ones of current employees. It reads
 * only each employee's latest two, so its cost does not grow with their history.
 */
export function listRecentTimesheets(
  context: BusinessContext,
  yesterday: string,
): Promise<RecentTimesheet[]> {
  const latest = context.database
    .select({
      date: timesheets.date,
      status: timesheets.status,
      workPeriods: timesheets.workPeriods,
      clockOffOverdueAt: timesheets.clockOffOverdueAt,
    })
    .from(timesheets)
    .where(eq(timesheets.employeeId, employees.id))
    .orderBy(desc(timesheets.date))
    .limit(2)
    .as('latest');
  const isStillOpen = and(eq(latest.status, 'open'), buildCurrentEmployeeCondition(context));

  return context.database
    .select({
      employee: employeeColumns,
      date: latest.date,
      workPeriods: latest.workPeriods,
      clockOffOverdueAt: latest.clockOffOverdueAt,
    })
    .from(employees)
    .crossJoinLateral(latest)
    .where(
      and(
        eq(employees.businessId, context.business.id),
        or(gte(latest.date, yesterday), isStillOpen),
      ),
    );
}

/** Lists the accepted presses of `recentTimesheets`, in order. */
export function listPresses(
  { database }: BusinessContext,
  recentTimesheets: RecentTimesheet[],
): Promise<(TeamClockEvent & { employeeId: string })[]> {
  const { id, employeeId, kind, at, date, lat, lng, accuracyM, workSite } = clockEvents;
  const employeeIds = sql.param(recentTimesheets.map((timesheet) => timesheet.employee.id));
  const dates = sql.param(recentTimesheets.map((timesheet) => timesheet.date));

  return database
    .select({ id, employeeId, kind, at, date, lat, lng, accuracyM, workSite })
    .from(clockEvents)
    .where(
      and(
        sql`(${employeeId}, ${date}) in (select * from unnest(${employeeIds}::uuid[], ${dates}::date[]))`,
        eq(clockEvents.syncState, 'synced'),
        ne(kind, 'auto_break'),
      ),
    )
    .orderBy(at, clockEvents.sequenceNumber, id);
}

/** Lists the shifts of current employees that start within `range`. */
export function listTeamShifts(
  context: BusinessContext,
  range: DateRange,
): Promise<{ employee: NamedEmployee; start: string; end: string }[]> {
  return context.database
    .select({ employee: employeeColumns, start: shifts.start, end: shifts.end })
    .from(shifts)
    .innerJoin(employees, eq(employees.id, shifts.employeeId))
    .where(
      and(
        eq(shifts.businessId, context.business.id),
        isWithinInterval(shifts.start, toInstantRange(range, context.business.timezone)),
        eq(shifts.status, 'rostered'),
        buildCurrentEmployeeCondition(context),
      ),
    );
}
