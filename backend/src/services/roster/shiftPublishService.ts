import { randomUUID } from 'node:crypto';

import type { PublishCounts, PublishQuery } from '@shiftlark/domain/schemas/publish';
import type { PublishedShift, ShiftsPublish } from '@shiftlark/domain/schemas/shift';
import { and, eq } from 'drizzle-orm';

import { buildUpsertAssignments, isAnyOf, selectJsonRows } from '../../data/bulkQueries';
import { runInTransaction } from '../../data/database';
import { type ShiftRow, shifts } from '../../models/shifts';
import type { BusinessContext } from '../context';
import {
  findRepeatedExternalIds,
  findUnknownEmployees,
  loadEmployeeIdsByExternalId,
  lockBusiness,
  pickChangedFields,
  refuseInvalidRows,
} from '../publishing';

const PUBLISHED_COLUMNS = [
  'employeeId',
  'start',
  'end',
  'role',
  'location',
  'notes',
  'changedAt',
  'status',
  'lastPublished',
];

function getPublishedStatus(row: PublishedShift): ShiftRow['status'] {
  if (row.cancelled) return 'cancelled';
  return row.employeeExternalId === null ? 'available' : 'rostered';
}

export function publishShifts(
  { database, business, now }: BusinessContext,
  input: ShiftsPublish & PublishQuery,
): Promise<PublishCounts> {
  return runInTransaction(database, async (transaction) => {
    await lockBusiness(transaction, business.id);
    const employeeIds = await loadEmployeeIdsByExternalId(transaction, business.id);
    refuseInvalidRows([
      ...findRepeatedExternalIds('shifts', input.shifts),
      ...findUnknownEmployees('shifts', input.shifts, employeeIds),
    ]);

    const externalIds = input.shifts.map((row) => row.externalId);
    const storedRows = await transaction
      .select()
      .from(shifts)
      .where(and(eq(shifts.businessId, business.id), isAnyOf(shifts.externalId, externalIds)));
    const storedRowsByExternalId = new Map(storedRows.map((row) => [row.externalId, row]));

    const counts: PublishCounts = {
      addedCount: 0,
      changedCount: 0,
      unchangedCount: 0,
      cancelledCount: 0,
    };
    const rowsToSave: ShiftRow[] = [];
    for (const row of input.shifts) {
      const storedRow = storedRowsByExternalId.get(row.externalId);
      const changedFields = pickChangedFields(row, storedRow?.lastPublished ?? null);
      if (Object.keys(changedFields).length === 0) {
        counts.unchangedCount += 1;
        continue;
      }
      if (!storedRow) counts.addedCount += 1;
      else if (changedFields.cancelled) counts.cancelledCount += 1;
      else counts.changedCount += 1;

      const published = { ...storedRow?.lastPublished, ...row };
      rowsToSave.push({
        notes: '',
        ...published,
        id: storedRow?.id ?? randomUUID(),
        businessId: business.id,
        employeeId: employeeIds.get(row.employeeExternalId ?? '') ?? null,
        changedAt: storedRow ? now.toISOString() : null,
        status: getPublishedStatus(published),
        lastPublished: published,
      });
    }

    if (!input.dryRun) {
      await transaction
        .insert(shifts)
        .select(selectJsonRows(shifts, JSON.stringify(rowsToSave)))
        .onConflictDoUpdate({ target: shifts.id, set: buildUpsertAssignments(PUBLISHED_COLUMNS) });
    }
    return counts;
  });
}
