import { describeShift } from '@shiftlark/domain/notificationText';
import type { ShiftTransition } from '@shiftlark/domain/roster/rosterUpdates';
import { areTimesOverlapping, isShiftOpen } from '@shiftlark/domain/roster/shiftTimes';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import { compact, sortBy, uniq } from 'es-toolkit';

import type { Database } from '../../data/database';
import { listShiftAudiences } from '../access/managerScope';
import type { BusinessContext } from '../context';
import { broadcastNotification } from '../notifications/createNotifications';

/** The shifts that have just become available to `employeeIds`. */
interface ShiftAnnouncement {
  employeeIds: string[];
  firstShift: Shift;
  shiftCount: number;
}

/**
 * Whether the shift is newly open to staff who may work at `locations`. That includes an open shift
 * that moves to another employee, to another part of the day, or from another location.
 */
function isNewlyOpen({ before, after }: ShiftTransition, now: Date, locations: string[]): boolean {
  const isOpen = (shift: Shift): boolean =>
    locations.includes(shift.location) && isShiftOpen(shift, now);
  const wasOpen =
    before?.employeeId === after.employeeId && isOpen(before) && areTimesOverlapping(before, after);
  return isOpen(after) && !wasOpen;
}

/** Each employee is in at most one announcement. */
export async function planShiftAnnouncements(
  transaction: Database,
  context: BusinessContext,
  transitions: ShiftTransition[],
): Promise<ShiftAnnouncement[]> {
  const { now } = context;
  const candidates = sortBy(
    transitions.filter((transition) => isNewlyOpen(transition, now, [transition.after.location])),
    [({ after }) => after.start],
  );
  if (candidates.length === 0) return [];

  const candidateShifts = candidates.flatMap(({ before, after }) => compact([before, after]));
  const allLocations = uniq(candidateShifts.map((shift) => shift.location));
  const audiences = await listShiftAudiences(transaction, context, allLocations);
  return audiences.flatMap(({ employeeIds, locations }) => {
    const openings = candidates.filter((transition) => isNewlyOpen(transition, now, locations));
    const firstShift = openings[0]?.after;
    if (!firstShift) return [];
    return {
      employeeIds: employeeIds.filter((id) => id !== firstShift.employeeId),
      firstShift,
      shiftCount: openings.length,
    };
  });
}

export async function sendAnnouncement(
  transaction: Database,
  { business, now }: BusinessContext,
  { employeeIds, firstShift, shiftCount }: ShiftAnnouncement,
): Promise<void> {
  const description = describeShift(firstShift, business.timezone);
  const text =
    shiftCount === 1
      ? { title: 'Shift available', body: description }
      : { title: `${shiftCount} shifts available`, body: `The first is ${description}` };
  await broadcastNotification(transaction, now, employeeIds, {
    ...text,
    type: 'available_shift',
    refId: firstShift.id,
    target: { kind: 'available_shifts' },
  });
}
