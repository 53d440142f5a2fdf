import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { Shift, ShiftSnapshot } from '../schemas/shift';
import type { ShiftRequest } from '../schemas/shiftRequest';
import { areTimesOverlapping, hasSameTimes } from './shiftTimes';

/** One shift before and after a write. `before` is undefined for a new shift. */
export interface ShiftTransition<Row extends Shift = Shift> {
  before: Row | undefined;
  after: Row;
}

/** The effect of a transition on one employee's roster. */
export interface RosterUpdate {
  employeeId: string;
  shiftId: string;
  /** Null when the shift was not the employee's. */
  before: ShiftSnapshot | null;
  after: ShiftSnapshot;
  /** Set when the update ended the employee's offer of the shift for cover. */
  offerOutcome?: 'covered' | 'expired' | 'absence_ended';
}

export function toShiftSnapshot(shift: Shift): ShiftSnapshot {
  const { start, end, role, location, notes, status } = shift;
  return { start, end, role, location, notes, isCancelled: status === 'cancelled' };
}

/** Equal for shifts with the same role and location, in any letter case. */
export function getJobKey({ role, location }: Pick<Shift, 'role' | 'location'>): string {
  return `${role}\n${location}`.toLowerCase();
}

/** Whether the transition gives a shift that was offered for cover to a colleague. */
export function isCoverTransition({ before, after }: ShiftTransition): boolean {
  return (
    before?.isOfferedForCover === true &&
    after.status === 'rostered' &&
    after.employeeId !== before.employeeId
  );
}

function getEndedOfferOutcome(before: Shift, after: Shift): RosterUpdate['offerOutcome'] {
  if (!before.isOfferedForCover || after.isOfferedForCover) return undefined;
  return before.isCoverNeeded && after.status === 'rostered' ? 'absence_ended' : 'expired';
}

function isVisibleUpdate({ before, after }: RosterUpdate): boolean {
  const wasRostered = before !== null && !before.isCancelled;
  return after.isCancelled ? wasRostered : !isEqual(before, after);
}

/** Lists one update per affected employee. The previous assignee gets a cancellation. */
export function listRosterUpdates({ before, after }: ShiftTransition): RosterUpdate[] {
  const updates: RosterUpdate[] = [];
  if (before?.employeeId && before.employeeId !== after.employeeId) {
    updates.push({
      employeeId: before.employeeId,
      shiftId: before.id,
      before: toShiftSnapshot(before),
      after: { ...toShiftSnapshot(before), isCancelled: true },
      offerOutcome: isCoverTransition({ before, after }) ? 'covered' : undefined,
    });
  }
  if (after.employeeId) {
    const ownShift = before?.employeeId === after.employeeId ? before : null;
    updates.push({
      employeeId: after.employeeId,
      shiftId: after.id,
      before: ownShift && toShiftSnapshot(ownShift),
      after: toShiftSnapshot(after),
      offerOutcome: ownShift ? getEndedOfferOutcome(ownShift, after) : undefined,
    });
  }
  return updates.filter(isVisibleUpdate);
}

/** Returns how a transition decides the pending request of `employeeId`, or null if it does not. */
export function decideRequestByTransition(
  { before, after }: ShiftTransition,
  employeeId: string,
): Pick<ShiftRequest, 'status' | 'endReason'> | null {
  if (!before) return null;
  if (after.status === 'cancelled') return { status: 'declined', endReason: 'shift_cancelled' };
  if (after.employeeId === employeeId && areTimesOverlapping(before, after))
    return { status: 'approved', endReason: null };
  if (!hasSameTimes(before, after) || getJobKey(before) !== getJobKey(after))
    return { status: 'declined', endReason: 'shift_changed' };
  if (after.employeeId && after.employeeId !== before.employeeId)
    return { status: 'declined', endReason: 'shift_filled' };
  if (before.isOfferedForCover && !after.isOfferedForCover)
    return { status: 'declined', endReason: 'offer_ended' };
  return null;
}
