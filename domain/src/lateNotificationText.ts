import { describeShiftTime } from './notificationText';
import { formatFullName, formatNames, type PersonName } from './personName';
import type { Notification } from './schemas/notification';
import type { Shift } from './schemas/shift';
import { LATE_THRESHOLD_MINUTES } from './schemas/team';

export type LateShift = PersonName & Pick<Shift, 'id' | 'start' | 'end' | 'location'>;

const MAX_NAME_COUNT = 4;
const NO_SIGNAL_NOTE = 'A phone with no signal reports later.';

/** Never says "late": the employee may have clocked on with no signal. */
export function describeLateShifts(
  shifts: [LateShift, ...LateShift[]],
  timezone: string,
): Pick<Notification, 'title' | 'body'> {
  const [firstShift] = shifts;
  if (shifts.length === 1) {
    const locationClause = firstShift.location && ` at ${firstShift.location}`;
    return {
      title: `${formatFullName(firstShift)} hasn’t clocked on`,
      body: `${describeShiftTime(firstShift, timezone)}${locationClause}. ${NO_SIGNAL_NOTE}`,
    };
  }

  return {
    title: `${shifts.length} people haven’t clocked on`,
    body: `${formatNames(shifts, MAX_NAME_COUNT)}, ${LATE_THRESHOLD_MINUTES} minutes into their shifts. ${NO_SIGNAL_NOTE}`,
  };
}
