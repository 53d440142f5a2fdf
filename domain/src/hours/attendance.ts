import { partition, sortBy } from 'es-toolkit/array';

import { toBusinessDate } from '../businessDate';
import { formatFullName } from '../personName';
import type { Shift } from '../schemas/shift';
import {
  type Attendance,
  ATTENDANCE_STATES,
  type TeamClockEvent,
  type TeamMember,
} from '../schemas/team';
import type { TimesheetTotals, WorkPeriod } from '../schemas/timesheet';
import { isClockOffMissing } from './missedPress';

type Period = Pick<WorkPeriod, 'start' | 'end'>;

/** One employee's records of yesterday and today, and of an open work period of any age. */
export interface AttendanceRecords {
  timesheets: Pick<TimesheetTotals, 'workPeriods' | 'clockOffOverdueAt'>[];
  rosteredShifts: Pick<Shift, 'start' | 'end'>[];
  /** Accepted clock events, in time order, without `auto_break`. */
  clockEvents: TeamClockEvent[];
}

interface BusinessDay {
  now: string;
  startOfToday: string;
  timezone: string;
}

function selectPeriod(
  { timesheets, rosteredShifts }: AttendanceRecords,
  { now, startOfToday }: BusinessDay,
): { state: Attendance['state']; period: Period } | null {
  const workPeriods = timesheets.flatMap((timesheet) => timesheet.workPeriods);
  const lastWorkPeriod = sortBy(workPeriods, ['start']).at(-1);
  const openWorkPeriod = workPeriods.find((workPeriod) => workPeriod.end === null);
  if (openWorkPeriod) {
    const isOverdue = timesheets.some((timesheet) => isClockOffMissing(timesheet, new Date(now)));
    return { state: isOverdue ? 'missing_clock_off' : 'on_shift', period: openWorkPeriod };
  }

  const lastClockOff = lastWorkPeriod?.end;
  const unworkedShifts = sortBy(rosteredShifts, ['start'])
    .filter((shift) => shift.start >= startOfToday || shift.end > now)
    .filter((shift) => !lastClockOff || shift.start >= lastClockOff);
  const [startedShifts, [nextShift]] = partition(unworkedShifts, (shift) => shift.start <= now);
  const dueShift = startedShifts.at(-1);

  if (dueShift) return { state: 'not_clocked_on', period: dueShift };
  if (nextShift) return { state: 'rostered_later', period: nextShift };
  if (lastClockOff && lastClockOff >= startOfToday)
    return { state: 'finished', period: lastWorkPeriod };
  return null;
}

/** Returns null for an employee who is neither rostered nor at work at any time today. */
export function calculateAttendance(
  records: AttendanceRecords,
  day: BusinessDay,
): Attendance | null {
  const selection = selectPeriod(records, day);
  if (!selection) return null;

  const { start, end } = selection.period;
  const date = toBusinessDate(start, day.timezone);
  const isOpen = end === null;
  const clockEvents = records.clockEvents.filter(
    (event) => event.at >= day.startOfToday || (isOpen && event.at >= start),
  );
  const lastEvent = clockEvents.at(-1);
  return selection.state === 'on_shift' && lastEvent?.kind === 'break_on'
    ? { state: 'on_break', start: lastEvent.at, end, date, clockEvents }
    : { state: selection.state, start, end, date, clockEvents };
}

/** Orders by `state`, then by name. */
export function compareTeamMembers(left: TeamMember, right: TeamMember): number {
  return (
    ATTENDANCE_STATES.indexOf(left.state) - ATTENDANCE_STATES.indexOf(right.state) ||
    formatFullName(left).localeCompare(formatFullName(right))
  );
}
