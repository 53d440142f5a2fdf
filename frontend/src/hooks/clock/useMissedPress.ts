import { findMissedPress, type MissedPress } from '@shiftlark/domain/hours/missedPress';
import { type ClockedWorkPeriod, findOpenWorkPeriod } from '@shiftlark/domain/hours/workPeriod';

import { useRosteredShifts } from '../roster/useRosteredShifts';
import { useCurrentTime } from '../useCurrentTime';
import { useRecentClockEvents } from './useRecentClockEvents';

/** The signed-in employee's open work period, while it looks like a missed press. */
export function useMissedPress(): { kind: MissedPress; workPeriod: ClockedWorkPeriod } | null {
  const now = useCurrentTime();
  const rosteredShifts = useRosteredShifts();
  const workPeriod = findOpenWorkPeriod(useRecentClockEvents());
  if (!workPeriod) return null;

  const kind = findMissedPress(workPeriod, now.toISOString(), rosteredShifts);
  return kind && { kind, workPeriod };
}
