import {
  type DateRange,
  getWeekRange,
  toBusinessDate,
  toInstantRange,
} from '@shiftlark/domain/businessDate';
import { calculateElapsedMinutes } from '@shiftlark/domain/hours/workPeriod';
import type { Interval } from '@shiftlark/domain/roster/shiftTimes';
import { and, eq, not, type SQL, sql } from 'drizzle-orm';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import { employees } from '../../models/employees';
import { shifts } from '../../models/shifts';
import type { BusinessContext } from '../context';
import { buildIntervalCondition } from './shiftQueries';

export function getShiftWeek({ business }: BusinessContext, shift: Interval): DateRange {
  return getWeekRange(toBusinessDate(shift.start, business.timezone), business.weekStartsOn);
}

/** Selects the rostered minutes of the outer query's employee in `week`, without absences. */
export function selectWeekMinutes(
  { database, business }: BusinessContext,
  week: DateRange,
): SQL<number> {
  const duration = database
    .select({ total: sql`sum(${shifts.end} - ${shifts.start})` })
    .from(shifts)
    .where(
      and(
        eq(shifts.employeeId, employees.id),
        eq(shifts.status, 'rostered'),
        not(shifts.isCoverNeeded),
        buildIntervalCondition(shifts.start, toInstantRange(week, business.timezone)),
      ),
    );
  return sql`coalesce(extract(epoch from ${duration}) / 60, 0)::int`;
}

async function loadMinutesByEmployeeId(
  context: BusinessContext,
  employeeIds: string[],
  week: DateRange,
): Promise<Map<string, number>> {
  const rows = await context.database
    .select({ id: employees.id, minutes: selectWeekMinutes(context, week) })
    .from(employees)
    .where(buildAnyOfCondition(employees.id, employeeIds));
  return new Map(rows.map(({ id, minutes }) => [id, minutes]));
}

/** Gives each of the pending `requests` its employee's minutes in the week, including its shift. */
export async function addWeekMinutes<Request extends { employeeId: string; shift: Interval }>(
  context: BusinessContext,
  requests: Request[],
): Promise<(Request & { weekMinutes: number })[]> {
  const employeeIds = requests.map((request) => request.employeeId);
  const minutesByWeekStart: Record<string, Map<string, number>> = {};
  const results = [];
  for (const request of requests) {
    const week = getShiftWeek(context, request.shift);
    minutesByWeekStart[week.from] ??= await loadMinutesByEmployeeId(context, employeeIds, week);
    const rosteredMinutes = minutesByWeekStart[week.from]?.get(request.employeeId) ?? 0;
    results.push({
      ...request,
      weekMinutes: rosteredMinutes + calculateElapsedMinutes(request.shift),
    });
  }
  return results;
}
