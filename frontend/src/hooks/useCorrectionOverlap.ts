import { listDates } from '@shiftlark/domain/businessDate';
import { includeAdjacentDates } from '@shiftlark/domain/hours/correction';
import { findOverlappedWork } from '@shiftlark/domain/hours/correctionOverlap';
import type { CorrectionInput } from '@shiftlark/domain/schemas/correction';

import { useBusinessTime } from '../contexts/BusinessTimeContext';
import { describeOverlappedWork } from '../formatting/timesheets';
import { useTimesheetDay } from './useTimesheets';

/**
 * Returns a function that describes the work that a correction of `date` overlaps, as the API checks
 * it at `step`. The function returns null when nothing overlaps.
 */
export function useCorrectionOverlap(
  date: string,
  employeeId: string | undefined,
  step: 'submission' | 'approval',
): (correction: CorrectionInput) => string | null {
  const formatters = useBusinessTime();
  const { getDay } = useTimesheetDay(date, employeeId);

  return (correction) => {
    const days = listDates(includeAdjacentDates({ from: date, to: date })).map(getDay);
    const work = findOverlappedWork(
      correction,
      days.map((day) => ({ ...day, ...day.countedHours })),
      step === 'submission' ? days.flatMap((day) => day.pendingCorrection ?? []) : [],
    );
    return work ? describeOverlappedWork(work, formatters) : null;
  };
}
