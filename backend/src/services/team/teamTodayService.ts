import { addCalendarDays, toBusinessDate, toInstant } from '@shiftlark/domain/businessDate';
import { calculateAttendance } from '@shiftlark/domain/hours/attendance';
import { formatFullName } from '@shiftlark/domain/personName';
import type { Page } from '@shiftlark/domain/schemas/common';
import { ATTENDANCE_STATES, type TeamMember } from '@shiftlark/domain/schemas/team';
import { groupBy, uniqBy } from 'es-toolkit';

import type { BusinessContext } from '../context';
import { listPresses, listRecentTimesheets, listTeamShifts } from './teamTodayQueries';

function compareTeamMembers(left: TeamMember, right: TeamMember): number {
  return (
    ATTENDANCE_STATES.indexOf(left.state) - ATTENDANCE_STATES.indexOf(right.state) ||
    formatFullName(left).localeCompare(formatFullName(right))
  );
}

/** Lists everyone who is rostered or at work today, on one page: the map needs every event. */
export async function listTeamToday(context: BusinessContext): Promise<Page<TeamMember>> {
  const { timezone } = context.business;
  const today = toBusinessDate(context.now, timezone);
  const startOfToday = toInstant(today, '00:00', timezone);
  const yesterday = addCalendarDays(today, -1);

  const [timesheetRows, shiftRows] = await Promise.all([
    listRecentTimesheets(context, yesterday),
    listTeamShifts(context, { from: yesterday, to: today }),
  ]);
  const timesheetsWorkedToday = timesheetRows.filter(({ workPeriods }) =>
    workPeriods.some(({ end }) => end === null || end >= startOfToday),
  );
  const eventRows = await listPresses(context, timesheetsWorkedToday);

  const timesheetsByEmployeeId = groupBy(timesheetRows, (row) => row.employee.id);
  const shiftsByEmployeeId = groupBy(shiftRows, (row) => row.employee.id);
  const eventsByEmployeeId = groupBy(eventRows, (row) => row.employeeId);
  const candidates = [...timesheetRows, ...shiftRows].map((row) => row.employee);

  const members = uniqBy(candidates, (employee) => employee.id).flatMap((employee) => {
    const attendance = calculateAttendance(
      {
        timesheets: timesheetsByEmployeeId[employee.id] ?? [],
        rosteredShifts: shiftsByEmployeeId[employee.id] ?? [],
        clockEvents: eventsByEmployeeId[employee.id] ?? [],
      },
      { now: context.now.toISOString(), startOfToday, timezone },
    );
    return attendance ? [{ ...employee, ...attendance }] : [];
  });
  return { items: members.sort(compareTeamMembers), nextCursor: null };
}
