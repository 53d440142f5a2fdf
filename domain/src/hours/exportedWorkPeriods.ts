import { orderBy, sortBy } from 'es-toolkit/array';

import { truncateToMinute } from '../duration';
import type { ExportedWorkPeriod } from '../schemas/exportBatch';
import type { ShiftDetails } from '../schemas/shift';
import type { TimesheetTotals } from '../schemas/timesheet';
import { calculateElapsedMinutes, sumWorkedMinutes } from './workPeriod';

export type ShiftLabelsById = Map<string | null, Pick<ShiftDetails, 'role' | 'location'>>;

/** Adds `defaultBreakMinutes` to the longest work period, and any remainder to the next longest. */
function allocateDefaultBreak(
  workPeriods: ExportedWorkPeriod[],
  defaultBreakMinutes: number,
): ExportedWorkPeriod[] {
  const allocatedPeriods: ExportedWorkPeriod[] = [];
  let remainingMinutes = defaultBreakMinutes;
  for (const workPeriod of orderBy(workPeriods, [calculateElapsedMinutes], ['desc'])) {
    const addedMinutes = Math.min(remainingMinutes, sumWorkedMinutes([workPeriod]));
    allocatedPeriods.push({ ...workPeriod, breakMinutes: workPeriod.breakMinutes + addedMinutes });
    remainingMinutes -= addedMinutes;
  }
  return sortBy(allocatedPeriods, ['start']);
}

/**
 * Returns a closed timesheet's work periods without seconds and with the default break, so that a
 * system which imports the times calculates the same `workedMinutes`.
 */
export function buildExportedWorkPeriods(
  timesheet: Pick<TimesheetTotals, 'workPeriods' | 'workedMinutes'>,
  shiftLabelsById: ShiftLabelsById,
): ExportedWorkPeriod[] {
  const workPeriods = timesheet.workPeriods.map(({ start, end, breakMinutes, shiftId }) => {
    if (end === null)
      throw new Error(`end must not be null in the work period with start (${start})`);
    const { role = null, location = null } = shiftLabelsById.get(shiftId) ?? {};
    return {
      start: truncateToMinute(start),
      end: truncateToMinute(end),
      breakMinutes,
      role,
      location,
    };
  });
  return allocateDefaultBreak(workPeriods, sumWorkedMinutes(workPeriods) - timesheet.workedMinutes);
}
