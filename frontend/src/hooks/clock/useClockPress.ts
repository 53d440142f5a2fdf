import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { getDefaultBreakPolicy } from '@shiftlark/domain/hours/defaultBreak';
import { findShiftForPress } from '@shiftlark/domain/hours/shiftMatching';
import type { PressKind } from '@shiftlark/domain/schemas/clockEvent';

import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useConfirmation } from '../../contexts/ConfirmationContext';
import { useSession } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import { describeSiteDistance } from '../../formatting/distances';
import { type RecordedPress, recordPress } from '../../services/clock/recordPress';
import { useRosteredShifts } from '../roster/useRosteredShifts';
import { useProfile } from '../session/useProfile';
import { useTimesheetRecords } from '../timesheets/useTimesheetRecords';
import {
  describePress,
  LOCATION_EXPLANATION,
  PRESS_NOT_SAVED_MESSAGE,
  PRESS_WARNING_MESSAGES,
} from './pressMessages';
import { useShiftsWithWorkSites } from './useShiftsWithWorkSites';

/** Returns the handler of the clock buttons. It reports the outcome in a toast and never rejects. */
export function useClockPress({ isConfirmationShown = true } = {}): (
  kind: PressKind,
) => Promise<void> {
  const session = useSession();
  const profile = useProfile();
  const { timezone, currentWeek } = useBusinessTime();
  const rosteredShifts = useRosteredShifts();
  const { data: records } = useTimesheetRecords(profile.id, currentWeek);
  const shiftsWithWorkSites = useShiftsWithWorkSites();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { device, getCurrentTime, isOnline } = session.services;

  function showConfirmationToast({ event, dayTotals, siteDistance, warning }: RecordedPress): void {
    const distanceText = siteDistance ? ` ${describeSiteDistance(siteDistance)}.` : '';
    const message = describePress(event, dayTotals) + distanceText;
    if (warning === 'out_of_order') {
      // This press does not change the state, so it must not read as confirmed.
      showToast({ tone: 'warning', message: PRESS_WARNING_MESSAGES[warning] });
    } else if (warning) {
      showToast({
        tone: 'warning',
        message: `${message} ${PRESS_WARNING_MESSAGES[warning]}`,
        action: { label: 'Settings', onPress: device.openSettings },
      });
    } else {
      showToast({ tone: 'success', message });
    }
  }

  return async (kind) => {
    const at = getCurrentTime().toISOString();
    const press = {
      kind,
      at,
      date: toBusinessDate(at, timezone),
      shiftId: findShiftForPress(rosteredShifts, at)?.id ?? null,
      capturedOffline: !isOnline.get(),
    };
    try {
      const recordedPress = await recordPress(session, press, {
        policy: getDefaultBreakPolicy(profile, profile.business),
        corrections: records?.corrections ?? [],
        rosteredShifts: shiftsWithWorkSites,
        explainPermission: () => requestConfirmation(LOCATION_EXPLANATION),
      });
      if (recordedPress && isConfirmationShown) showConfirmationToast(recordedPress);
    } catch (error) {
      session.reportError(error);
      showToast({ tone: 'error', message: PRESS_NOT_SAVED_MESSAGE });
    }
  };
}
