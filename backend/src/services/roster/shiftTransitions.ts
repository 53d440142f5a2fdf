import type { ShiftTransition } from '@shiftlark/domain/roster/rosterUpdates';
import { and, eq } from 'drizzle-orm';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { shiftRequests } from '../../models/shiftRequests';
import { type ShiftRow, shifts } from '../../models/shifts';
import type { BusinessContext } from '../context';
import { endCoverRecords } from '../cover/coverRecords';
import { refreshTimesheetsForShifts } from '../timesheets/rosterRefresh';
import { decidePendingRequests } from './pendingShiftRequests';
import { notifyShiftTransitions } from './rosterNotifications';
import { upsertRosterRecords } from './rosterRecords';
import { recordReassignments, recordShiftChanges } from './shiftChangeRecords';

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
 * The one writer of a shift's employee, details and cancellation. It also records the changes to
 * acknowledge, decides requests, notifies and refreshes timesheets.
 */
export async function saveShiftTransitions(
  transaction: Database,
  context: BusinessContext,
  transitions: ShiftTransition<ShiftRow>[],
): Promise<void> {
  await upsertRosterRecords(transaction, shifts, transitions);

  const edits = transitions.filter(({ before }) => before !== undefined);
  await recordReassignments(transaction, edits, context.now);
  await endCoverRecords(transaction, edits, context.now);
  await recordShiftChanges(transaction, transitions, context.now);
  const decidedRequests = await decidePendingRequests(transaction, context, transitions);
  await flagRequestsForExport(transaction, edits);
  await notifyShiftTransitions(transaction, context, transitions, decidedRequests);
  const shiftVersions = transitions.flatMap(({ before, after }) =>
    before ? [before, after] : [after],
  );
  await refreshTimesheetsForShifts(transaction, context, shiftVersions);
}
