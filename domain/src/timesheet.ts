import { sumBy } from 'es-toolkit/math';

import type { ClockEvent } from './schemas/clockEvent';
import type { TimesheetTotals } from './schemas/timesheet';
import { calculateElapsedMinutes, hasBreakEvent, listWorkPeriods } from './workPeriod';

/** Calculates one employee's totals from the `clockEvents` of one business date. */
export function calculateTimesheet(clockEvents: ClockEvent[]): TimesheetTotals {
  const workPeriods = listWorkPeriods(clockEvents);
  const closedWorkPeriods = workPeriods.filter((workPeriod) => workPeriod.end !== null);
  const clockedMinutes = sumBy(
    closedWorkPeriods,
    (workPeriod) => calculateElapsedMinutes(workPeriod) - workPeriod.breakMinutes,
  );
  const realBreakMinutes = sumBy(workPeriods, (workPeriod) => workPeriod.breakMinutes);

  // Any real break replaces the auto_break, even one in a later work period.
  const autoBreakEvent = clockEvents.find((event) => event.kind === 'auto_break');
  const autoBreakMinutes = workPeriods.some(hasBreakEvent)
    ? 0
    : (autoBreakEvent?.durationMinutes ?? 0);

  return {
    workedMinutes: Math.max(0, clockedMinutes - autoBreakMinutes),
    breakMinutes: realBreakMinutes + autoBreakMinutes,
    isDefaultBreak: autoBreakMinutes > 0,
    status: closedWorkPeriods.length === workPeriods.length ? 'closed' : 'open',
    workPeriods: workPeriods.map(({ date, events, ...workPeriod }) => workPeriod),
  };
}
