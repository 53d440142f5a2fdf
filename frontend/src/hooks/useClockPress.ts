import { getHoursPolicy } from '@shiftlark/domain/hours/policy';
import { findShiftForClockEvent, getWorkPeriodDate } from '@shiftlark/domain/hours/shiftMatching';
import type { ClockEvent, PressKind } from '@shiftlark/domain/schemas/clockEvent';
import type { TimesheetTotals } from '@shiftlark/domain/schemas/timesheet';

import { CLOCK_EVENT_APPEARANCES } from '../constants/appearances';
import { useBusinessTime } from '../contexts/BusinessTimeContext';
import { useConfirmation } from '../contexts/ConfirmationContext';
import { useSession } from '../contexts/SessionContext';
import { useToast } from '../contexts/ToastContext';
import { describeSiteDistance } from '../formatting/distances';
import { formatDuration } from '../formatting/durations';
import { describeBreak } from '../formatting/timesheets';
import { type PressWarning, type RecordedPress, recordPress } from '../services/clock/recordPress';
import { useProfile } from './useProfile';
import { useRosteredShifts } from './useRoster';
import { useTimesheetRecords } from './useTimesheetRecords';
import { useShiftsWithWorkSites } from './useWorkSites';

const LOCATION_EXPLANATION = {
  icon: 'map-marker-radius-outline',
  title: 'Your time is saved',
  message:
    'Next, your phone asks to share your location. Shiftlark records it only when you press a clock button, so that you and your manager can see where that was. It never follows you in between.',
  confirmLabel: 'Continue',
} as const;

const PRESS_NOT_SAVED_MESSAGE =
  'That press was not saved. Free up some space on this phone and press again.';

const PRESS_WARNING_MESSAGES: Record<PressWarning, string> = {
  disabled: 'Location is off on this phone.',
  denied: 'No location: access is off.',
  unavailable: 'No location could be found.',
  approximate: 'Precise location is off.',
  out_of_order:
    'That press may not count: it is earlier than your last one. Turn on automatic time on this phone.',
};

/** `dayTotals` are the totals of `event.date`, and are included only for `shift_off`. */
function describeClockEvent(event: ClockEvent, dayTotals: TimesheetTotals): string {
  const confirmation = `${CLOCK_EVENT_APPEARANCES[event.kind].label}.`;
  if (event.kind !== 'shift_off') return confirmation;
  const breakText = dayTotals.breakMinutes > 0 ? `, ${describeBreak(dayTotals)}` : '';
  return `${confirmation} ${formatDuration(dayTotals.workedMinutes)} worked${breakText}.`;
}

/** Returns the handler of the clock buttons. The handler shows a toast and never rejects. */
export function useClockPress(): (kind: PressKind) => Promise<void> {
  const session = useSession();
  const { clockQueue, queryClient, reportError, services, syncEngine } = session;
  const profile = useProfile();
  const { timezone, currentWeek } = useBusinessTime();
  const rosteredShifts = useRosteredShifts();
  const { data: records } = useTimesheetRecords(profile.id, currentWeek);
  const shiftsWithWorkSites = useShiftsWithWorkSites();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { device, getCurrentTime, isOnline } = services;

  function showConfirmationToast({ event, dayTotals, siteDistance, warning }: RecordedPress): void {
    const distanceText = siteDistance ? ` ${describeSiteDistance(siteDistance)}.` : '';
    const message = describeClockEvent(event, dayTotals) + distanceText;
    if (warning === 'out_of_order') {
      // An out-of-order event does not change the clock state, so `message` is omitted.
      showToast({ tone: 'warning', message: PRESS_WARNING_MESSAGES[warning] });
    } else if (warning) {
      showToast({
        tone: 'warning',
        message: `${message} ${PRESS_WARNING_MESSAGES[warning]}`,
        action: {
          label: 'Settings',
          onPress:
            warning === 'disabled' ? services.location.openServiceSettings : device.openSettings,
        },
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
      date: getWorkPeriodDate(at, rosteredShifts, timezone),
      shiftId: findShiftForClockEvent(rosteredShifts, at)?.id ?? null,
      capturedOffline: !isOnline.get(),
    };
    try {
      const dependencies = { clockQueue, queryClient, reportError, services, syncEngine };
      const recording = recordPress(dependencies, press, {
        policy: getHoursPolicy(profile, profile.business),
        corrections: records?.corrections ?? [],
        rosteredShifts: shiftsWithWorkSites,
        explainPermission: () => requestConfirmation(LOCATION_EXPLANATION),
      });
      const recordedPress = await session.trackPress(recording);
      if (recordedPress?.isLatest) showConfirmationToast(recordedPress);
    } catch (error) {
      reportError(error);
      showToast({ tone: 'error', message: PRESS_NOT_SAVED_MESSAGE });
    }
  };
}
