import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';

import { addCalendarDays, listDates, toBusinessDate } from './businessDate';
import { isLeaveOnDate } from './rosterDays';
import type { LeaveBlock } from './schemas/leaveBlock';
import type { Shift } from './schemas/shift';
import { type Interval, toInterval } from './shiftTimes';

const MIDNIGHT = '00:00';

function getLeaveInterval(block: LeaveBlock, date: string, timezone: string): Interval {
  const times = { startTime: block.startTime ?? MIDNIGHT, endTime: block.endTime ?? MIDNIGHT };
  return toInterval({ date, ...times }, timezone);
}

/** Returns the first leave or unavailable block that overlaps `shift`, unless that is cancelled. */
export function findClashingLeave(
  shift: Shift,
  leaveBlocks: LeaveBlock[],
  timezone: string,
): LeaveBlock | undefined {
  if (shift.status === 'cancelled') return undefined;
  // An overnight block of the date before can reach into the shift.
  const dates = listDates({
    from: addCalendarDays(toBusinessDate(shift.start, timezone), -1),
    to: toBusinessDate(shift.end, timezone),
  });
  return leaveBlocks.find((block) =>
    dates
      .filter((date) => isLeaveOnDate(block, date))
      .some((date) => areIntervalsOverlapping(shift, getLeaveInterval(block, date, timezone))),
  );
}

/** Returns the first rostered shift that overlaps `interval`. Back-to-back shifts do not. */
export function findClashingShift(interval: Interval, shifts: Shift[]): Shift | undefined {
  return shifts.find(
    (shift) => shift.status === 'rostered' && areIntervalsOverlapping(interval, shift),
  );
}
