import { addCalendarDays, toBusinessDate, toInstant } from '@shiftlark/domain/businessDate';
import { getCountryLanguage } from '@shiftlark/domain/country';
import {
  type AttendanceRecords,
  calculateAttendance,
  sortTeamMembers,
} from '@shiftlark/domain/hours/attendance';
import { externalIdSchema, type Page, type PageQuery } from '@shiftlark/domain/schemas/common';
import type { TeamMember } from '@shiftlark/domain/schemas/team';
import { and, desc, eq, gte, inArray, lt, ne, not, or, type SQL, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { z } from 'zod';

import { toJsonArray, toJsonFields } from '../../data/jsonSelection';
import { clockEvents } from '../../models/clockEvents';
import { employees } from '../../models/employees';
import { shifts } from '../../models/shifts';
import { timesheets } from '../../models/timesheets';
import {
  buildCurrentEmployeeCondition,
  buildScopeCondition,
  buildShiftScopeCondition,
} from '../access/managerScope';
import type { BusinessContext } from '../context';
import { mapWithoutBlocking } from '../mapWithoutBlocking';
import { defineKeyset } from '../pagination';
import { selectLeavePeriods } from '../roster/leaveQueries';

export const teamKeyset = defineKeyset({
  columns: { externalId: employees.externalId },
  schema: z.object({ externalId: externalIdSchema }),
});

function getDateFromToday({ business, now }: BusinessContext, offsetDays: number): string {
  return addCalendarDays(toBusinessDate(now, business.timezone), offsetDays);
}

function getStartOfDay(context: BusinessContext, offsetDays: number): string {
  return toInstant(getDateFromToday(context, offsetDays), '00:00', context.business.timezone);
}

/**
 * Matches an employee's timesheets since yesterday, and a current employee's older open one. Only the
 * latest three are candidates, so the cost does not grow with history.
 */
function buildRecentTimesheetCondition(context: BusinessContext): SQL | undefined {
  const latestIds = context.database
    .select({ id: timesheets.id })
    .from(timesheets)
    .where(eq(timesheets.employeeId, employees.id))
    .orderBy(desc(timesheets.date))
    .limit(3);
  return and(
    inArray(timesheets.id, latestIds),
    or(
      gte(timesheets.date, getDateFromToday(context, -1)),
      and(eq(timesheets.status, 'open'), buildCurrentEmployeeCondition(context)),
    ),
  );
}

function selectRecentTimesheets(context: BusinessContext): SQL<AttendanceRecords['timesheets']> {
  const { date, workPeriods, reviewReasons, clockOffOverdueAt } = timesheets;
  return toJsonArray(
    context.database
      .select(toJsonFields({ date, workPeriods, reviewReasons, clockOffOverdueAt }))
      .from(timesheets)
      .where(buildRecentTimesheetCondition(context)),
  );
}

/** Selects a current employee's shifts that start yesterday or today. */
function selectRosteredShifts(context: BusinessContext): SQL<AttendanceRecords['rosteredShifts']> {
  const { start, end, role, location } = shifts;
  const absentShiftId = sql<string | null>`case when ${shifts.isCoverNeeded} then ${shifts.id} end`;
  return toJsonArray(
    context.database
      .select(toJsonFields({ start, end, role, location, absentShiftId }))
      .from(shifts)
      .where(
        and(
          eq(shifts.employeeId, employees.id),
          gte(shifts.start, getStartOfDay(context, -1)),
          lt(shifts.start, getStartOfDay(context, 1)),
          eq(shifts.status, 'rostered'),
          buildShiftScopeCondition(context),
          buildCurrentEmployeeCondition(context),
        ),
      ),
  );
}

/** Selects an employee's accepted clock events of today and of an open timesheet, in order. */
function selectClockEvents(context: BusinessContext): SQL<AttendanceRecords['clockEvents']> {
  const { id, kind, at, date, lat, lng, accuracyM, workSite } = clockEvents;
  return toJsonArray(
    context.database
      .select(toJsonFields({ id, kind, at, date, lat, lng, accuracyM, workSite }))
      .from(timesheets)
      .innerJoin(
        clockEvents,
        and(eq(clockEvents.employeeId, timesheets.employeeId), eq(date, timesheets.date)),
      )
      .where(
        and(
          buildRecentTimesheetCondition(context),
          or(gte(at, getStartOfDay(context, 0)), eq(timesheets.status, 'open')),
          eq(clockEvents.syncState, 'synced'),
          ne(kind, 'auto_break'),
          not(clockEvents.isManualEntry),
        ),
      )
      .orderBy(at, clockEvents.sequenceNumber, id),
  );
}

/**
 * Lists who is rostered or at work today, out of one page of employees. A page can therefore have no
 * `items` and still have a `nextCursor`.
 */
export async function listTeamToday(
  context: BusinessContext,
  { cursor }: PageQuery,
): Promise<Page<TeamMember>> {
  const rows = await context.database
    .select({
      id: employees.id,
      externalId: employees.externalId,
      firstName: employees.firstName,
      lastName: employees.lastName,
      records: {
        timesheets: selectRecentTimesheets(context),
        rosteredShifts: selectRosteredShifts(context),
        leavePeriods: selectLeavePeriods(context.database, {
          from: getDateFromToday(context, -1),
          to: getDateFromToday(context, 0),
        }),
        clockEvents: selectClockEvents(context),
      },
    })
    .from(employees)
    .where(and(buildScopeCondition(context), teamKeyset.buildCursorCondition(cursor)))
    .orderBy(...teamKeyset.orderBy)
    .limit(teamKeyset.limit);
  const { items, nextCursor } = teamKeyset.buildPage(rows);

  const businessDay = {
    now: context.now.toISOString(),
    startOfToday: getStartOfDay(context, 0),
    timezone: context.business.timezone,
  };
  const members = await mapWithoutBlocking(items, ({ records, ...employee }) => {
    const attendance = calculateAttendance(records, businessDay);
    return attendance && { ...employee, ...attendance };
  });
  return {
    items: sortTeamMembers(compact(members), getCountryLanguage(context.business.countryCode)),
    nextCursor,
  };
}
