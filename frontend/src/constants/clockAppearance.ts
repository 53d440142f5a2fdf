import type { ClockState } from '@shiftlark/domain/clock/clockState';
import type { ClockEvent, RejectionReason } from '@shiftlark/domain/schemas/clockEvent';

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

export const REJECTION_EXPLANATIONS: Record<RejectionReason, string> = {
  future_timestamp: 'This phone’s clock was ahead. Turn on automatic time in its settings.',
  invalid_order: 'It did not fit with your other clock times, perhaps from another phone.',
  employment_ended: 'It was after your last day of employment.',
  id_conflict: 'It could not be stored under your name.',
};

/** Short, and worded to suit a manager too. */
export const REJECTION_LABELS: Record<RejectionReason, string> = {
  future_timestamp: 'Dated in the future',
  invalid_order: 'Did not fit the other times',
  employment_ended: 'After employment ended',
  id_conflict: 'Could not be stored',
};
