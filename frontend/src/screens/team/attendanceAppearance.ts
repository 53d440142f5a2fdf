import type { AttendanceState } from '@shiftlark/domain/schemas/team';

import { CLOCK_STATE_APPEARANCES } from '../../constants/appearances';
import type { Tone } from '../../constants/theme';

interface AttendanceAppearance {
  label: string;
  /** Follows a number. */
  countLabel: string;
  tone: Tone;
}

export const ATTENDANCE_APPEARANCES: Record<AttendanceState, AttendanceAppearance> = {
  // Never "Late": the employee may have clocked on with no signal.
  not_clocked_on: { label: 'Not clocked on', countLabel: 'not on', tone: 'error' },
  absent: { label: 'Absent', countLabel: 'absent', tone: 'error' },
  missing_clock_off: { label: 'No clock off', countLabel: 'no clock off', tone: 'error' },
  on_shift: { ...CLOCK_STATE_APPEARANCES.on_shift, countLabel: 'on shift' },
  on_break: { ...CLOCK_STATE_APPEARANCES.on_break, countLabel: 'on break' },
  rostered_later: { label: 'Later today', countLabel: 'later', tone: 'primary' },
  finished: { label: 'Finished', countLabel: 'finished', tone: 'neutral' },
  on_leave: { label: 'On leave', countLabel: 'on leave', tone: 'leave' },
  not_worked: { label: 'Did not work', countLabel: 'did not work', tone: 'neutral' },
};
