import { isShiftOpen } from '@shiftlark/domain/roster/shiftTimes';

import { useCurrentTime } from '../useCurrentTime';
import { usePostedShifts } from './usePostedShifts';

/** The number of requests that a manager can still approve. */
export function usePostedShiftRequestCount(): number {
  const now = useCurrentTime();
  const { data: shifts = [] } = usePostedShifts();
  return shifts
    .filter((shift) => isShiftOpen(shift, now))
    .flatMap((shift) => shift.requests)
    .filter((request) => request.status === 'pending').length;
}
