import { uniq } from 'es-toolkit/array/uniq';

import type { CorrectionInput } from '../schemas/correction';
import type { Timesheet, WorkPeriod } from '../schemas/timesheet';
import { hasOverlap } from './workPeriod';

type DatedWork = Pick<Timesheet, 'date' | 'status' | 'workPeriods'>;
type CorrectionTimes = Omit<CorrectionInput, 'id' | 'reason'>;
type Times = Pick<WorkPeriod, 'start' | 'end'>;

export type OverlappedWork = Times & { date: string };

/** Lists the times of a date's work, as they will be once `pendingCorrection` is approved. */
function listWorkTimes(timesheet?: DatedWork, pendingCorrection?: CorrectionTimes): Times[] {
  const {
    workPeriods = [],
    replacedShiftOnEventIds = [],
    correctedStart,
  } = pendingCorrection ?? {};
  const isReplaced = ({ shiftOnEventId }: WorkPeriod): boolean =>
    shiftOnEventId === null
      ? pendingCorrection !== undefined && !correctedStart
      : replacedShiftOnEventIds.includes(shiftOnEventId);

  const remainingTimes = (timesheet?.workPeriods ?? [])
    .filter(
      (period) => !isReplaced(period) && (period.end !== null || timesheet?.status === 'open'),
    )
    .map(({ shiftOnEventId, start, end }) => ({
      start: shiftOnEventId === correctedStart?.shiftOnEventId ? correctedStart.at : start,
      end,
    }));
  return [...workPeriods, ...remainingTimes];
}

/** Lists the times that `correction` adds: its work periods, or the time before a recorded start. */
function listAddedTimes(correction: CorrectionTimes, timesheets: DatedWork[]): Times[] {
  const { workPeriods, correctedStart } = correction;
  if (!correctedStart) return workPeriods;
  return timesheets
    .flatMap((timesheet) => timesheet.workPeriods)
    .filter(({ shiftOnEventId }) => shiftOnEventId === correctedStart.shiftOnEventId)
    .map(({ start }) => ({ start: correctedStart.at, end: start }))
    .filter(({ start, end }) => start < end);
}

/**
 * Returns the work that `correction` overlaps and does not replace. Each of `pendingCorrections` of
 * another date stands for that date's work.
 */
export function findOverlappedWork(
  correction: CorrectionTimes,
  timesheets: DatedWork[],
  pendingCorrections: CorrectionTimes[],
): OverlappedWork | undefined {
  const addedTimes = listAddedTimes(correction, timesheets);
  return uniq([...timesheets, ...pendingCorrections].map(({ date }) => date))
    .filter((date) => date !== correction.date || correction.correctedStart)
    .flatMap((date) =>
      listWorkTimes(
        timesheets.find((timesheet) => timesheet.date === date),
        pendingCorrections.find((pending) => pending.date === date && date !== correction.date),
      ).map(({ start, end }) => ({ date, start, end })),
    )
    .find((work) => addedTimes.some((times) => hasOverlap(times, work)));
}
