import { difference } from 'es-toolkit/array/difference';

import { toInstantRange } from '../businessDate';
import type { ShiftsPublish } from '../schemas/shift';
import { collectExternalIds } from './matchRecords';
import { type ListedShift, matchShifts, type ShiftMatchInput } from './matchShifts';
import type { ShiftTransition } from './rosterUpdates';
import { areTimesOverlapping } from './shiftTimes';
import { createAvailableShift, type StoredShift, updateShift } from './storedShift';

interface ShiftReconciliation extends Omit<ShiftMatchInput, 'replacedShifts'> {
  replaceRange: ShiftsPublish['replaceRange'];
  businessId: string;
  now: Date;
  createId: () => string;
}

/** Lists the published shifts that `replaceRange` covers or whose `externalId` a row has. */
function listReplacedShifts(input: ShiftReconciliation): StoredShift[] {
  const { rows, storedShifts, replaceRange, timezone } = input;
  const listedIds = collectExternalIds(rows);
  const interval = replaceRange && toInstantRange(replaceRange, timezone);
  const locations = replaceRange?.locations?.map((location) => location.toLowerCase());
  return storedShifts.filter(({ source, externalId, start, location }) => {
    if (listedIds.has(externalId)) return true;
    if (source === 'app' || !interval || start < interval.start || start >= interval.end)
      return false;
    return locations?.includes(location.toLowerCase()) ?? true;
  });
}

function applyRow(
  { businessId, now, createId }: ShiftReconciliation,
  row: ListedShift,
  before: StoredShift | undefined,
): ShiftTransition<StoredShift> {
  const { start, end, role, location, notes = before?.notes ?? '' } = row;
  const details = { start, end, role, location, notes, source: 'desktop' } as const;
  const shift = before ?? createAvailableShift({ id: createId(), businessId, ...details });

  const formerIndex = shift.formerEmployeeIds.indexOf(row.employeeId);
  const keepsApproval = formerIndex >= 0 && areTimesOverlapping(row, shift);
  const employeeId = keepsApproval ? shift.employeeId : row.employeeId;
  const isListedAsCancelled = row.cancelled ?? shift.isListedAsCancelled;
  const unfilledStatus = shift.status === 'requested' ? 'requested' : 'available';
  const activeStatus = employeeId ? 'rostered' : unfilledStatus;
  const changes: Partial<StoredShift> = {
    externalId: row.externalId ?? null,
    employeeId,
    formerEmployeeIds: keepsApproval ? shift.formerEmployeeIds.slice(formerIndex) : [],
    isListedAsCancelled,
    status: isListedAsCancelled ? 'cancelled' : activeStatus,
    ...details,
  };
  return before ? updateShift(before, changes, now) : { before, after: { ...shift, ...changes } };
}

/**
 * Returns what a publish does to `storedShifts`: a transition for each of `rows`, in order, and then
 * one for each shift that it removes.
 */
export function reconcileShifts(input: ShiftReconciliation): ShiftTransition<StoredShift>[] {
  const { rows, now } = input;
  const replacedShifts = listReplacedShifts(input);
  const matches = matchShifts({ ...input, replacedShifts: new Set(replacedShifts) });

  // The row that has a removed shift's externalId matched another shift, which takes that id.
  const listedIds = collectExternalIds(rows);
  const removals = difference(replacedShifts, [...matches.values()])
    .filter((shift) => shift.status !== 'cancelled' || listedIds.has(shift.externalId))
    .map((shift) => {
      const externalId = listedIds.has(shift.externalId) ? null : shift.externalId;
      return updateShift(shift, { status: 'cancelled', externalId }, now);
    });
  return [...rows.map((row) => applyRow(input, row, matches.get(row))), ...removals];
}
