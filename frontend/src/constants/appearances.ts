import type { ClockState } from '@shiftlark/domain/clock/clockState';
import type { ClockEvent, RejectionReason } from '@shiftlark/domain/schemas/clockEvent';
import type { LeaveBlock } from '@shiftlark/domain/schemas/leaveBlock';
import type { ReviewItemReason } from '@shiftlark/domain/schemas/review';

import type { IconName } from './icons';
import type { Tone } from './theme';

export interface Appearance {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const CLOCK_EVENT_APPEARANCES: Record<ClockEvent['kind'], Appearance> = {
  shift_on: { label: 'Clocked on', icon: 'login', tone: 'success' },
  break_on: { label: 'Break started', icon: 'coffee-outline', tone: 'warning' },
  break_off: { label: 'Break ended', icon: 'coffee-off-outline', tone: 'warning' },
  shift_off: { label: 'Clocked off', icon: 'logout', tone: 'error' },
  auto_break: { label: 'Default break', icon: 'coffee-outline', tone: 'neutral' },
};

export const WORK_SITE_TONE: Tone = 'primary';

export const CLOCK_STATE_APPEARANCES: Record<ClockState, Appearance> = {
  off: { label: 'Off', icon: 'stop-circle', tone: 'neutral' },
  on_shift: { label: 'On shift', icon: 'play-circle', tone: 'success' },
  on_break: { label: 'On break', icon: 'pause-circle', tone: 'warning' },
};

export const LEAVE_APPEARANCES: Record<LeaveBlock['kind'], Omit<Appearance, 'label'>> = {
  leave: { icon: 'beach', tone: 'leave' },
  unavailable: { icon: 'calendar-remove-outline', tone: 'neutral' },
};

export const REJECTION_EXPLANATIONS: Record<RejectionReason, string> = {
  future_timestamp: 'This phone’s clock was ahead. Turn on automatic time in its settings.',
  invalid_order: 'It did not fit with your other clock times, perhaps from another phone.',
  employment_ended: 'It was after your last day of employment.',
  id_conflict: 'It could not be stored under your name.',
};

/** Shown to both employees and managers. */
export const REJECTION_LABELS: Record<RejectionReason, string> = {
  future_timestamp: 'Dated in the future',
  invalid_order: 'Did not fit the other times',
  employment_ended: 'After employment ended',
  id_conflict: 'Could not be stored',
};

/** Shown to both employees and managers. */
export const REVIEW_REASON_APPEARANCES: Record<
  ReviewItemReason,
  Appearance & { explanation: string }
> = {
  pending_correction: {
    label: 'Correction',
    icon: 'pencil-outline',
    tone: 'primary',
    explanation: 'The hours change once a manager approves it.',
  },
  missing_clock_off: {
    label: 'No clock off',
    icon: 'clock-alert-outline',
    tone: 'error',
    explanation: 'This shift is not counted until it has a finish time.',
  },
  rejected_event: {
    label: 'Time not counted',
    icon: 'alert-circle-outline',
    tone: 'error',
    explanation:
      'A clock time could not be accepted. If it was real work, the day needs correcting.',
  },
  long_work_period: {
    label: 'Long unrostered shift',
    icon: 'timer-sand',
    tone: 'warning',
    explanation: 'A shift this long with nothing rostered often means a forgotten clock off.',
  },
  outside_roster: {
    label: 'Outside the roster',
    icon: 'clock-alert-outline',
    tone: 'warning',
    explanation: 'The clocked times go well beyond the rostered ones.',
  },
  roster_gap_worked: {
    label: 'Worked between shifts',
    icon: 'clock-alert-outline',
    tone: 'warning',
    explanation: 'Over an hour was clocked in the gap between two rostered shifts.',
  },
  long_break: {
    label: 'Long break',
    icon: 'coffee-outline',
    tone: 'warning',
    explanation: 'A break this long often means that it was not ended on time.',
  },
  short_break: {
    label: 'Very short break',
    icon: 'coffee-outline',
    tone: 'warning',
    explanation: 'Under 5 minutes of break was clocked, so no default break is deducted.',
  },
  clock_skew: {
    label: 'Phone clock wrong',
    icon: 'cellphone-information',
    tone: 'warning',
    explanation: 'The phone’s clock was over 5 minutes out when these times were clocked or sent.',
  },
  mocked_location: {
    label: 'Simulated location',
    icon: 'map-marker-alert-outline',
    tone: 'warning',
    explanation: 'The phone reported that another app was setting its location.',
  },
  off_site: {
    label: 'Off site',
    icon: 'map-marker-radius-outline',
    tone: 'warning',
    explanation: 'A time was clocked away from the work site. The hours still count.',
  },
  correction_overlap: {
    label: 'Overlapping times',
    icon: 'layers-outline',
    tone: 'warning',
    explanation: 'A clocked shift overlaps corrected times, so only the corrected times count.',
  },
};
