import { truncateToMinute } from '../duration';
import type { Interval } from '../roster/shiftTimes';
import type { ExportedWorkPeriod } from '../schemas/exportBatch';
import type { ShiftDetails } from '../schemas/shift';
import type { TimesheetTotals } from '../schemas/timesheet';
import { allocateDefaultBreak } from './defaultBreak';
import { calculateElapsedMinutes, sumWorkedMinutes } from './workPeriod';

export type ShiftLabelsById = Map<string | null, Pick<ShiftDetails, 'role' | 'location'>>;

function truncateInterval({ start, end }: Interval): Interval {
  return { start: truncateToMinute(start), end: truncateToMinute(end) };
}

/**
 * Returns a closed timesheet's work periods without seconds and with the default break, so that a
 * system which imports the times calculates the same `workedMinutes`.
 */
export function buildExportedWorkPeriods(
  timesheet: Pick<TimesheetTotals, 'workPeriods' | 'workedMinutes'>,
  shiftLabelsById: ShiftLabelsById,
): ExportedWorkPeriod[] {
  const workPeriods = timesheet.workPeriods.map(
    ({ start, end, breakMinutes, breaks = [], shiftId }) => {
      if (end === null)
        throw new Error(`end must not be null in the work period with start (${start})`);
      const { role = null, location = null } = shiftLabelsById.get(shiftId) ?? {};
      return {
        start: truncateToMinute(start),
        end: truncateToMinute(end),
        breakMinutes,
        breaks: breaks
          .filter(
            (clockedBreak) => !clockedBreak.isPaid && calculateElapsedMinutes(clockedBreak) > 0,
          )
          .map(truncateInterval),
        role,
        location,
      };
    },
  );
  return allocateDefaultBreak(workPeriods, sumWorkedMinutes(workPeriods) - timesheet.workedMinutes);
}
