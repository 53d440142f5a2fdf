import { randomUUID } from 'node:crypto';

import { hasOverlap } from '@shiftlark/domain/hours/workPeriod';
import { type ShiftTransition, toShiftSnapshot } from '@shiftlark/domain/roster/rosterUpdates';
import type { PublishedShift } from '@shiftlark/domain/schemas/shift';
import { isEqual } from 'es-toolkit';

import type { ShiftRow } from '../../models/shifts';
import type { BusinessContext } from '../context';
import { pickChangedFields, type PublishOutcome } from '../publishing';

function isShiftChanged(before: ShiftRow, after: ShiftRow): boolean {
  return (
    before.employeeId !== after.employeeId ||
    !isEqual(toShiftSnapshot(before), toShiftSnapshot(after))
  );
}

function getActiveStatus(employeeId: string | null, before?: ShiftRow): ShiftRow['status'] {
  if (employeeId !== null) return 'rostered';
  return before?.status === 'requested' ? 'requested' : 'available';
}

/** Whether `row` may predate an approval, which is the only way in which the app assigns a shift. */
function isListedEmployeeStale(
  before: ShiftRow,
  row: PublishedShift,
  listedEmployeeId: string | null,
): boolean {
  // The approval ended with its shift, and `row` reuses the id for another.
  if (before.status === 'cancelled' && !hasOverlap(before, row)) return false;
  const isRepeated = pickChangedFields(row, before.lastPublished).employeeExternalId === undefined;
  return isRepeated || before.coveredEmployeeIds.some((id) => id === listedEmployeeId);
}

/**
 * Applies a published `row` to the stored shift `before`. `replaceRange` cancels a shift without
 * changing `lastPublished`, so listing that shift again restores it.
 */
export function applyPublishedShift(
  { business, now }: BusinessContext,
  before: ShiftRow | undefined,
  row: PublishedShift,
  employeeIdsByExternalId: Map<string, string>,
): ShiftTransition<ShiftRow> {
  const lastPublished = { ...before?.lastPublished, ...row };
  const listedEmployeeId = employeeIdsByExternalId.get(row.employeeExternalId ?? '') ?? null;
  const employeeId =
    before && isListedEmployeeStale(before, row, listedEmployeeId)
      ? before.employeeId
      : listedEmployeeId;

  const after: ShiftRow = {
    id: before?.id ?? randomUUID(),
    businessId: business.id,
    source: 'desktop',
    externalId: row.externalId,
    employeeId,
    start: row.start,
    end: row.end,
    role: row.role,
    location: row.location,
    notes: row.notes ?? before?.notes ?? '',
    changedAt: before?.changedAt ?? null,
    status: lastPublished.cancelled ? 'cancelled' : getActiveStatus(employeeId, before),
    isOfferedForCover: before?.isOfferedForCover ?? false,
    coveredEmployeeIds: before && employeeId !== listedEmployeeId ? before.coveredEmployeeIds : [],
    lastPublished,
    isExported: false,
  };
  if (before && isShiftChanged(before, after)) {
    after.changedAt = now.toISOString();
    after.isOfferedForCover = false;
  }
  return { before, after };
}

export function determineShiftOutcome({
  before,
  after,
}: ShiftTransition<ShiftRow>): PublishOutcome {
  if (!before) return 'added';
  if (after.status === 'cancelled' && before.status !== 'cancelled') return 'cancelled';
  const isExternalIdChanged = before.lastPublished?.externalId !== after.externalId;
  return isExternalIdChanged || isShiftChanged(before, after) ? 'changed' : 'unchanged';
}
