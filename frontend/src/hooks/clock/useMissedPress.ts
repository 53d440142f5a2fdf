import { findMissedPress, type MissedPress } from '@shiftlark/domain/missedPress';
import { type ClockedWorkPeriod, findOpenWorkPeriod } from '@shiftlark/domain/workPeriod';

import { useUpcomingShifts } from '../roster/useUpcomingShifts';
import { useCurrentTime } from '../useCurrentTime';
import { useRecentClockEvents } from './useRecentClockEvents';

/** The signed-in employee's open work period, while it looks like a missed press. */
export function useMissedPress(): { kind: MissedPress; workPeriod: ClockedWorkPeriod } | null {
  const now = useCurrentTime();
  const { data: shifts = [] } = useUpcomingShifts();
  const workPeriod = findOpenWorkPeriod(useRecentClockEvents());
  if (!workPeriod) return null;

  const rosteredShifts = shifts.filter((shift) => shift.status === 'rostered');
  const kind = findMissedPress(workPeriod, now.toISOString(), rosteredShifts);
  return kind && { kind, workPeriod };
}
