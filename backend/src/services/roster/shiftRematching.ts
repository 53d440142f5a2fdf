import { hasOverlap } from '@shiftlark/domain/hours/workPeriod';
import type { Interval } from '@shiftlark/domain/roster/shiftTimes';
import type { PublishedShift } from '@shiftlark/domain/schemas/shift';
import { groupBy } from 'es-toolkit';

import {
  buildAnyOfCondition,
  buildUpsertAssignments,
  selectJsonRows,
} from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { type ShiftRow, shifts } from '../../models/shifts';

function calculateDistanceMs(left: Interval, right: Interval): number {
  return (
    Math.abs(Date.parse(left.start) - Date.parse(right.start)) +
    Math.abs(Date.parse(left.end) - Date.parse(right.end))
  );
}

/** Whether `row` rosters its employee at times for which `storedShift` was not published. */
function isNewAssignment(row: PublishedShift, storedShift: ShiftRow | undefined): boolean {
  const previousRow = storedShift?.lastPublished;
  if (row.cancelled ?? previousRow?.cancelled) return false;
  return (
    storedShift?.status === 'cancelled' ||
    row.employeeExternalId !== previousRow?.employeeExternalId ||
    calculateDistanceMs(row, previousRow) > 0
  );
}

/**
 * Returns `storedShifts`, in order, after giving each one that an approval assigned the `externalId`
 * of the row that now lists that assignment. A shift that had this id gets the other in exchange.
 * Ids that are derived from the employee and date need this: after a swap, each row keeps its id and
 * employee, and would read as a stale row with new times.
 */
export function rematchApprovedShifts(
  rows: PublishedShift[],
  storedShifts: ShiftRow[],
  employeeIdsByExternalId: Map<string, string>,
): ShiftRow[] {
  const getEmployeeId = (row: PublishedShift | null): string =>
    employeeIdsByExternalId.get(row?.employeeExternalId ?? '') ?? '';
  const rowsByEmployeeId = groupBy(rows, getEmployeeId);
  const rowsByExternalId = new Map<string | null, PublishedShift>(
    rows.map((row) => [row.externalId, row]),
  );
  const rematchedShifts = storedShifts.map((shift) => ({ ...shift }));
  const shiftsByExternalId = new Map<string | null, ShiftRow | undefined>(
    rematchedShifts.map((shift) => [shift.externalId, shift]),
  );

  function findAssigningRow(shift: ShiftRow): PublishedShift | undefined {
    const ownRow = rowsByExternalId.get(shift.externalId);
    if (ownRow && getEmployeeId(ownRow) === shift.employeeId) return undefined;
    const maxDistanceMs = ownRow ? calculateDistanceMs(ownRow, shift) : 0;
    return rowsByEmployeeId[shift.employeeId ?? '']?.find(
      (row) =>
        hasOverlap(row, shift) &&
        calculateDistanceMs(row, shift) <= maxDistanceMs &&
        isNewAssignment(row, shiftsByExternalId.get(row.externalId)),
    );
  }

  function exchangeExternalIds(shift: ShiftRow, externalId: string): void {
    const otherShift = shiftsByExternalId.get(externalId);
    shiftsByExternalId.set(shift.externalId, otherShift).set(externalId, shift);
    if (otherShift) otherShift.externalId = shift.externalId;
    shift.externalId = externalId;
  }

  const approvedShifts = new Set(
    rematchedShifts.filter(
      (shift) =>
        shift.status === 'rostered' && shift.employeeId !== getEmployeeId(shift.lastPublished),
    ),
  );
  // An exchange can turn another row into a new assignment, so the pass repeats until none occurs.
  let previousCount: number;
  do {
    previousCount = approvedShifts.size;
    for (const shift of approvedShifts) {
      const row = findAssigningRow(shift);
      if (!row) continue;
      exchangeExternalIds(shift, row.externalId);
      approvedShifts.delete(shift);
    }
  } while (approvedShifts.size < previousCount);
  return rematchedShifts;
}

/** Stores the `externalId` values that `rematchApprovedShifts` changed. */
export async function saveRematchedShifts(
  transaction: Database,
  storedShifts: ShiftRow[],
  rematchedShifts: ShiftRow[],
): Promise<void> {
  const changedShifts = rematchedShifts.filter(
    (shift, index) => shift.externalId !== storedShifts[index]?.externalId,
  );
  const ids = changedShifts.map((shift) => shift.id);
  // PostgreSQL checks a unique index row by row, so one statement cannot exchange two values.
  await transaction
    .update(shifts)
    .set({ externalId: null })
    .where(buildAnyOfCondition(shifts.id, ids));
  await transaction
    .insert(shifts)
    .select(selectJsonRows(shifts, JSON.stringify(changedShifts)))
    .onConflictDoUpdate({ target: shifts.id, set: buildUpsertAssignments(shifts, ['externalId']) });
}
