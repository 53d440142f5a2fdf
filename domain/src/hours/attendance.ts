import { addMinutes } from 'date-fns/addMinutes';
import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';

import { toBusinessDate } from '../businessDate';
import { formatFullName } from '../personName';
import type { LeavePeriod } from '../schemas/leaveBlock';
import {
  type Attendance,
  ATTENDANCE_STATES,
  type TeamClockEvent,
  type TeamMember,
} from '../schemas/team';
import type { Timesheet } from '../schemas/timesheet';
import { isCoveredByLeave } from './shiftLeave';
import { isClockOffOverdue } from './timesheetReview';

type Status = Pick<Attendance, 'state' | 'start' | 'end' | 'date'>;

/** One employee's records since yesterday, and those of an open work period of any age. */
export interface AttendanceRecords {
  timesheets: Pick<Timesheet, 'date' | 'workPeriods' | 'reviewReasons' | 'clockOffOverdueAt'>[];
  rosteredShifts: Attendance['rosteredShifts'];
  leavePeriods: LeavePeriod[];
  /** Accepted clock events, in time order. */
  clockEvents: TeamClockEvent[];
}

interface BusinessDay {
  now: string;
  startOfToday: string;
  timezone: string;
}

/** Returns the status of the latest work period, whatever its date. */
function findWorkStatus(records: AttendanceRecords, { now }: BusinessDay): Status | undefined {
  const lastEvent = records.clockEvents.at(-1);
  const statuses = records.timesheets.flatMap((timesheet) =>
    timesheet.workPeriods.map(({ start, end }): Status => {
      const times = { start, end, date: timesheet.date };
      if (end !== null) return { ...times, state: 'finished' };
      if (!timesheet.clockOffOverdueAt || isClockOffOverdue(timesheet, new Date(now)))
        return { ...times, state: 'missing_clock_off' };
      return { ...times, state: 'on_shift' };
    }),
  );
  const status = sortBy(statuses, ['start']).at(-1);
  return status?.state === 'on_shift' && lastEvent?.kind === 'break_on'
    ? { ...status, state: 'on_break', start: lastEvent.at }
    : status;
}

function getUnworkedShiftStatus(
  shift: Attendance['rosteredShifts'][number],
  { timesheets, leavePeriods }: AttendanceRecords,
  { now, timezone }: BusinessDay,
): Status {
  const times = { start: shift.start, end: shift.end, date: toBusinessDate(shift.start, timezone) };
  const hasStarted = shift.start <= now;
  const minuteEnd = addMinutes(now, 1).toISOString();
  const dueInterval =
    hasStarted && minuteEnd < shift.end ? { start: shift.start, end: minuteEnd } : shift;
  if (isCoveredByLeave(dueInterval, leavePeriods, timezone)) return { ...times, state: 'on_leave' };
  if (shift.absentShiftId) return { ...times, state: 'absent' };

  // Only an approved correction leaves a timesheet with neither work nor a review reason.
  const timesheet = timesheets.find(({ date }) => date === times.date);
  if (timesheet?.workPeriods.length === 0 && timesheet.reviewReasons.length === 0)
    return { ...times, state: 'not_worked' };
  return { ...times, state: hasStarted ? 'not_clocked_on' : 'rostered_later' };
}

/** Returns the status of an employee who is clocked off: a due shift, else the next, else the last work. */
function findOffStatus(
  workStatus: Status | undefined,
  records: AttendanceRecords,
  day: BusinessDay,
): Status | undefined {
  const lastWorkedAt = workStatus?.end ?? workStatus?.start ?? '';
  const todayWorkStatus = lastWorkedAt >= day.startOfToday ? workStatus : undefined;
  if (todayWorkStatus?.state === 'missing_clock_off') return todayWorkStatus;

  const shiftStatuses = records.rosteredShifts
    .filter((shift) => shift.start >= lastWorkedAt)
    .map((shift) => getUnworkedShiftStatus(shift, records, day));
  const [dueStatuses, otherStatuses] = partition(
    shiftStatuses,
    ({ state }) => state === 'not_clocked_on',
  );
  return (
    dueStatuses.at(-1) ??
    otherStatuses.find(({ state }) => state === 'rostered_later') ??
    todayWorkStatus ??
    otherStatuses[0]
  );
}

/** Returns null for an employee who is neither rostered nor at work at any time today. */
export function calculateAttendance(
  records: AttendanceRecords,
  day: BusinessDay,
): Attendance | null {
  const { now, startOfToday } = day;
  const rosteredShifts = sortBy(records.rosteredShifts, ['start']).filter(
    (shift) => shift.start >= startOfToday || shift.end > now,
  );
  const openTimesheets = records.timesheets.filter((timesheet) => timesheet.clockOffOverdueAt);
  const status =
    findWorkStatus({ ...records, timesheets: openTimesheets }, day) ??
    findOffStatus(findWorkStatus(records, day), { ...records, rosteredShifts }, day);
  if (!status) return null;

  const workPeriods = records.timesheets.flatMap((timesheet) => timesheet.workPeriods);
  const openStart = openTimesheets[0]?.workPeriods.at(-1)?.start ?? startOfToday;
  return {
    ...status,
    rosteredShifts,
    finishedWorkPeriods: sortBy(workPeriods, ['start']).flatMap(({ start, end }) =>
      end !== null && end >= startOfToday ? { start, end } : [],
    ),
    clockEvents: records.clockEvents.filter(({ at }) => at >= startOfToday || at >= openStart),
  };
}

/** Returns a copy of `members` ordered by `state`, then by name in the alphabet of `language`. */
export function sortTeamMembers(members: TeamMember[], language: string | undefined): TeamMember[] {
  const collator = new Intl.Collator(language);
  return [...members].sort(
    (left, right) =>
      ATTENDANCE_STATES.indexOf(left.state) - ATTENDANCE_STATES.indexOf(right.state) ||
      collator.compare(formatFullName(left), formatFullName(right)),
  );
}
