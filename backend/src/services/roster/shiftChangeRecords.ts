import { randomUUID } from 'node:crypto';

import {
  isCoverTransition,
  listRosterUpdates,
  type ShiftTransition,
} from '@shiftlark/domain/roster/rosterUpdates';
import { and, eq, exists, inArray, lte } from 'drizzle-orm';
import { isEqual, keyBy, pick } from 'es-toolkit';

import { buildAnyOfCondition, selectJsonRows } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { type ReassignedShiftRow, reassignedShifts } from '../../models/reassignedShifts';
import { type ShiftChangeRow, shiftChanges } from '../../models/shiftChanges';
import { type ShiftRow, shifts } from '../../models/shifts';

/** Inserts a `reassignedShifts` row for each previous `employeeId`, and deletes the new `employeeId`'s. */
export async function recordReassignments(
  transaction: Database,
  savedTransitions: ShiftTransition<ShiftRow>[],
  now: Date,
): Promise<void> {
  const reassignments = savedTransitions.filter(
    ({ before, after }) => before?.employeeId !== after.employeeId,
  );
  const shiftIds = reassignments.map(({ after }) => after.id);
  const regainedShift = transaction
    .select({ id: shifts.id })
    .from(shifts)
    .where(
      and(
        eq(shifts.id, reassignedShifts.shiftId),
        eq(shifts.employeeId, reassignedShifts.employeeId),
      ),
    );
  await transaction
    .delete(reassignedShifts)
    .where(and(buildAnyOfCondition(reassignedShifts.shiftId, shiftIds), exists(regainedShift)));

  const rows = reassignments.flatMap<ReassignedShiftRow>(({ before, after }) => {
    if (!before?.employeeId) return [];
    return {
      ...pick(before, ['start', 'end', 'role', 'location', 'notes']),
      shiftId: before.id,
      employeeId: before.employeeId,
      changedAt: now.toISOString(),
      revision: after.revision,
      isCovered: isCoverTransition({ before, after }),
    };
  });
  await transaction
    .insert(reassignedShifts)
    .select(selectJsonRows(reassignedShifts, JSON.stringify(rows)));
}

function buildChangeKey(change: Pick<ShiftChangeRow, 'shiftId' | 'employeeId'>): string {
  return `${change.shiftId}/${change.employeeId}`;
}

/**
 * Stores one `shiftChanges` row per affected employee. A further change keeps the row's non-null
 * `previous`, and a change that restores `previous` deletes the row.
 */
export async function recordShiftChanges(
  transaction: Database,
  transitions: ShiftTransition[],
  now: Date,
): Promise<void> {
  const updates = transitions.flatMap(listRosterUpdates);
  const storedShiftIds = transitions.flatMap(({ before }) => before?.id ?? []);
  const storedChanges = keyBy(
    await transaction
      .select()
      .from(shiftChanges)
      .where(buildAnyOfCondition(shiftChanges.shiftId, storedShiftIds)),
    buildChangeKey,
  );

  const replacedIds = updates.flatMap((update) => storedChanges[buildChangeKey(update)]?.id ?? []);
  await transaction.delete(shiftChanges).where(buildAnyOfCondition(shiftChanges.id, replacedIds));

  const rows = updates.flatMap<ShiftChangeRow>((update) => {
    const { shiftId, employeeId, before, after } = update;
    const previous = storedChanges[buildChangeKey(update)]?.previous ?? before;
    const expiresAt = previous ? null : after.end;
    if (isEqual(previous, after) || (expiresAt && expiresAt <= now.toISOString())) return [];
    return { id: randomUUID(), shiftId, employeeId, previous, expiresAt };
  });
  await transaction.insert(shiftChanges).select(selectJsonRows(shiftChanges, JSON.stringify(rows)));
}

export async function deleteExpiredShiftChanges(database: Database, now: Date): Promise<void> {
  const ids = database
    .select({ id: shiftChanges.id })
    .from(shiftChanges)
    .where(lte(shiftChanges.expiresAt, now.toISOString()))
    .for('update', { skipLocked: true });
  await database.delete(shiftChanges).where(inArray(shiftChanges.id, ids));
}
