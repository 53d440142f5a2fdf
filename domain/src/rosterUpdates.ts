import { isEqual } from 'es-toolkit/predicate';

import type { Shift, ShiftSnapshot } from './schemas/shift';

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
}

export function toShiftSnapshot(shift: Shift): ShiftSnapshot {
  const { start, end, role, location, notes, status } = shift;
  return { start, end, role, location, notes, isCancelled: status === 'cancelled' };
}

function isVisibleUpdate({ before, after }: RosterUpdate): boolean {
  const wasRostered = before !== null && !before.isCancelled;
  return after.isCancelled ? wasRostered : !isEqual(before, after);
}

/** Lists whom a transition affects. An employee who loses the shift sees it as cancelled. */
export function listRosterUpdates({ before, after }: ShiftTransition): RosterUpdate[] {
  const updates: RosterUpdate[] = [];
  if (before?.employeeId && before.employeeId !== after.employeeId) {
    updates.push({
      employeeId: before.employeeId,
      shiftId: before.id,
      before: toShiftSnapshot(before),
      after: { ...toShiftSnapshot(before), isCancelled: true },
    });
  }
  if (after.employeeId) {
    updates.push({
      employeeId: after.employeeId,
      shiftId: after.id,
      before: before?.employeeId === after.employeeId ? toShiftSnapshot(before) : null,
      after: toShiftSnapshot(after),
    });
  }
  return updates.filter(isVisibleUpdate);
}
