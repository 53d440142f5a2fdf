import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import type { TimesheetTotals } from '@shiftlark/domain/schemas/timesheet';

import { CLOCK_EVENT_APPEARANCES } from '../../constants/clockAppearance';
import { formatDuration } from '../../formatting/durations';
import { describeBreak } from '../../formatting/timesheets';
import type { PressWarning } from '../../services/clock/recordPress';

export const LOCATION_EXPLANATION = {
  icon: 'map-marker-radius-outline',
  title: 'Your time is saved',
  message:
    'Next, your phone asks to share your location. Shiftlark records it only when you press a clock button, so that you and your manager can see where that was. It never follows you in between.',
  confirmLabel: 'Continue',
} as const;

export const PRESS_NOT_SAVED_MESSAGE =
  'That press was not saved. Free up some space on this phone and press again.';

export const PRESS_WARNING_MESSAGES: Record<PressWarning, string> = {
  denied: 'No location: access is off.',
  unavailable: 'No location could be found.',
  approximate: 'Precise location is off.',
  out_of_order:
    'That press may not count: it is earlier than your last one. Turn on automatic time on this phone.',
};

/** `dayTotals` are those of the event's date. Only a clock off reports them. */
export function describePress(event: ClockEvent, dayTotals: TimesheetTotals): string {
  const confirmation = `${CLOCK_EVENT_APPEARANCES[event.kind].label}.`;
  if (event.kind !== 'shift_off') return confirmation;
  const breakText = dayTotals.breakMinutes > 0 ? `, ${describeBreak(dayTotals)}` : '';
  return `${confirmation} ${formatDuration(dayTotals.workedMinutes)} worked${breakText}.`;
}
