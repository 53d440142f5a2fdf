import type { ShiftTransition } from '@shiftlark/domain/roster/rosterUpdates';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import {
  buildAnyOfCondition,
  buildUpsertAssignments,
  selectJsonRows,
} from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { shiftRequests } from '../../models/shiftRequests';
import { type ShiftRow, shifts } from '../../models/shifts';
import type { BusinessContext } from '../context';
import { type DecidedRequest, notifyShiftTransitions } from './rosterNotifications';
import { recordReassignments, recordShiftChanges } from './shiftChangeRecords';

const UPDATED_COLUMNS = [
  'source',
  'externalId',
  'employeeId',
  'start',
  'end',
  'role',
  'location',
  'notes',
  'changedAt',
  'status',
  'isOfferedForCover',
  'coveredEmployeeIds',
  'lastPublished',
  'isExported',
] as const;

export function buildShiftCancellation(shift: ShiftRow, now: Date): ShiftTransition<ShiftRow> {
  return {
    before: shift,
    after: {
      ...shift,
      status: 'cancelled',
      isOfferedForCover: false,
      isExported: false,
      changedAt: now.toISOString(),
    },
  };
}

/** Whether the shift's offer for cover has ended, or, without an offer, it is filled or cancelled. */
function isClosedToRequests({ before, after }: ShiftTransition<ShiftRow>): boolean {
  if (after.isOfferedForCover) return false;
  return before?.isOfferedForCover || after.status === 'rostered' || after.status === 'cancelled';
}

/** For each of `shiftIds`, approves the pending request of its `employeeId` and declines the others. */
function decidePendingRequests(
  transaction: Database,
  shiftIds: string[],
): Promise<DecidedRequest[]> {
  const assignedCondition = and(
    eq(shifts.status, 'rostered'),
    eq(shifts.employeeId, shiftRequests.employeeId),
  );
  return transaction
    .update(shiftRequests)
    .set({ status: sql`case when ${assignedCondition} then 'approved' else 'declined' end` })
    .from(shifts)
    .where(
      and(
        buildAnyOfCondition(shiftRequests.shiftId, shiftIds),
        eq(shiftRequests.status, 'pending'),
        eq(shifts.id, shiftRequests.shiftId),
      ),
    )
    .returning({ ...getTableColumns(shiftRequests), start: shifts.start, end: shifts.end });
}

/** When a shift's `source` becomes `desktop`, the connector decides its pending requests. */
async function flagRequestsForExport(
  transaction: Database,
  edits: ShiftTransition<ShiftRow>[],
): Promise<void> {
  const shiftIds = edits
    .filter(({ before, after }) => before?.source === 'app' && after.source === 'desktop')
    .map(({ after }) => after.id);
  await transaction
    .update(shiftRequests)
    .set({ isExported: false })
    .where(
      and(
        buildAnyOfCondition(shiftRequests.shiftId, shiftIds),
        eq(shiftRequests.status, 'pending'),
      ),
    );
}

/**
 * Writes shifts and the side effects of each write: unacknowledged changes, decided requests and
 * notifications. The number of queries does not depend on the number of `transitions`.
 */
export async function saveShiftTransitions(
  transaction: Database,
  context: BusinessContext,
  transitions: ShiftTransition<ShiftRow>[],
): Promise<void> {
  await transaction
    .insert(shifts)
    .select(selectJsonRows(shifts, JSON.stringify(transitions.map(({ after }) => after))))
    .onConflictDoUpdate({
      target: shifts.id,
      set: buildUpsertAssignments(shifts, UPDATED_COLUMNS),
    });

  const edits = transitions.filter(({ before }) => before !== undefined);
  await recordReassignments(transaction, edits, context.now);
  await recordShiftChanges(transaction, edits);
  const decidedRequests = await decidePendingRequests(
    transaction,
    edits.filter(isClosedToRequests).map(({ after }) => after.id),
  );
  await flagRequestsForExport(transaction, edits);
  await notifyShiftTransitions(transaction, context, transitions, decidedRequests);
}
