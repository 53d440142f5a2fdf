import { applyCorrectedStarts } from '@shiftlark/domain/hours/correction';
import { findMissedPress } from '@shiftlark/domain/hours/missedPress';
import { applyPaidBreakSetting, getHoursPolicy } from '@shiftlark/domain/hours/policy';
import { type ClockedWorkPeriod, findOpenWorkPeriod } from '@shiftlark/domain/hours/workPeriod';
import type { PressKind } from '@shiftlark/domain/schemas/clockEvent';

import { useBusinessTime } from '../contexts/BusinessTimeContext';
import { useCurrentClockEvents } from './useClockEvents';
import { useCurrentTime } from './useCurrentTime';
import { useProfile } from './useProfile';
import { useRosteredShifts } from './useRoster';
import { useTimesheetRecords } from './useTimesheetRecords';

/** The signed-in employee's open work period, with its corrected start and its paid breaks. */
export function useOpenWorkPeriod(): ClockedWorkPeriod | undefined {
  const profile = useProfile();
  const { data: records } = useTimesheetRecords(profile.id, useBusinessTime().currentWeek);
  const events = findOpenWorkPeriod(useCurrentClockEvents())?.events ?? [];
  const policy = getHoursPolicy(profile, profile.business);
  return findOpenWorkPeriod(
    applyCorrectedStarts(applyPaidBreakSetting(events, policy), records?.corrections ?? []),
  );
}

/** The press that the signed-in employee's open work period probably lacks. */
export function useMissedPress(): { kind: PressKind; workPeriod: ClockedWorkPeriod } | null {
  const profile = useProfile();
  const now = useCurrentTime();
  const shifts = useRosteredShifts();
  const workPeriod = useOpenWorkPeriod();
  if (!workPeriod) return null;

  const policy = getHoursPolicy(profile, profile.business);
  const kind = findMissedPress(workPeriod, now, { shifts, policy });
  return kind && { kind, workPeriod };
}
