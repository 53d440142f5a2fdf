import { type DateRange, toInstantRange } from '@shiftlark/domain/businessDate';
import {
  compareHours,
  createComparedPeriod,
  type HoursRecords,
} from '@shiftlark/domain/hours/teamHours';
import type { DateRangeQuery, Page } from '@shiftlark/domain/schemas/common';
import type { MemberHours } from '@shiftlark/domain/schemas/teamHours';
import { and, between, eq, gte, lt, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { toJsonArray, toJsonFields } from '../../data/jsonSelection';
import { employees } from '../../models/employees';
import { shifts } from '../../models/shifts';
import { timesheets } from '../../models/timesheets';
import { buildScopeCondition } from '../access/managerScope';
import type { BusinessContext } from '../context';
import { mapWithoutBlocking } from '../mapWithoutBlocking';
import { selectLeavePeriods } from '../roster/leaveQueries';
import { teamKeyset } from './teamTodayService';

function selectEpochMinute(instant: SQLWrapper): SQL<number> {
  return sql`floor(date_part('epoch', ${instant}) / 60)::int`;
}

/** Includes the shifts at every location, as the timesheets that they are compared with do. */
function selectShifts(
  { database, business }: BusinessContext,
  range: DateRange,
): SQL<HoursRecords['shifts']> {
  const { start, end, isCoverNeeded: isAbsent } = shifts;
  const instants = toInstantRange(range, business.timezone);
  return toJsonArray(
    database
      .select(
        toJsonFields({ start: selectEpochMinute(start), end: selectEpochMinute(end), isAbsent }),
      )
      .from(shifts)
      .where(
        and(
          eq(shifts.employeeId, employees.id),
          gte(start, instants.start),
          lt(start, instants.end),
          eq(shifts.status, 'rostered'),
        ),
      ),
  );
}

function selectTimesheets(
  { database }: BusinessContext,
  { from, to }: DateRange,
): SQL<HoursRecords['timesheets']> {
  const { date, workedMinutes, breakMinutes, reviewReasons, clockOffOverdueAt } = timesheets;
  const fields = toJsonFields({
    date,
    workedMinutes,
    breakMinutes,
    reviewReasons,
    clockOffOverdueAt,
  });
  return toJsonArray(
    database
      .select(fields)
      .from(timesheets)
      .where(and(eq(timesheets.employeeId, employees.id), between(date, from, to))),
  );
}

/**
 * Lists those who have a shift or a timesheet in the range, out of one page of employees. A page can
 * therefore have no `items` and still have a `nextCursor`.
 */
export async function listTeamHours(
  context: BusinessContext,
  query: DateRangeQuery,
): Promise<Page<MemberHours>> {
  const { database, business, now } = context;
  const rows = await database
    .select({
      id: employees.id,
      externalId: employees.externalId,
      firstName: employees.firstName,
      lastName: employees.lastName,
      defaultBreakMinutes: employees.defaultBreakMinutes,
      records: {
        shifts: selectShifts(context, query),
        timesheets: selectTimesheets(context, query),
        leavePeriods: selectLeavePeriods(database, query),
      },
    })
    .from(employees)
    .where(and(buildScopeCondition(context), teamKeyset.buildCursorCondition(query.cursor)))
    .orderBy(...teamKeyset.orderBy)
    .limit(teamKeyset.limit);
  const { items, nextCursor } = teamKeyset.buildPage(rows);

  const { timezone, defaultBreakThresholdMinutes } = business;
  const period = createComparedPeriod(query, now, timezone);
  const members = await mapWithoutBlocking(
    items.filter(({ records }) => records.shifts.length > 0 || records.timesheets.length > 0),
    ({ id, firstName, lastName, defaultBreakMinutes, records }) => ({
      id,
      firstName,
      lastName,
      ...compareHours(
        { ...records, policy: { defaultBreakMinutes, defaultBreakThresholdMinutes } },
        period,
      ),
    }),
  );
  return { items: members, nextCursor };
}
