import {
  decideRequestByTransition,
  type ShiftTransition,
} from '@shiftlark/domain/roster/rosterUpdates';
import { findClashingShift } from '@shiftlark/domain/roster/shiftClashes';
import type { Interval } from '@shiftlark/domain/roster/shiftTimes';
import type { ShiftRequest } from '@shiftlark/domain/schemas/shiftRequest';
import { and, eq, exists, getTableColumns, inArray, sql } from 'drizzle-orm';
import { groupBy, keyBy } from 'es-toolkit';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { shiftRequests } from '../../models/shiftRequests';
import { shifts } from '../../models/shifts';
import type { BusinessContext } from '../context';

/** A request with its shift's times. */
export type TimedRequest = ShiftRequest & Interval;

export function loadPendingRequests(
  transaction: Database,
  businessId: string,
): Promise<TimedRequest[]> {
  return transaction
    .select({ ...getTableColumns(shiftRequests), start: shifts.start, end: shifts.end })
    .from(shiftRequests)
    .innerJoin(shifts, eq(shifts.id, shiftRequests.shiftId))
    .where(and(eq(shiftRequests.status, 'pending'), eq(shifts.businessId, businessId)));
}

/** Sets each unfilled one of `shiftIds` to `requested` or `available`, by its pending requests. */
export async function refreshRequestedStatus(
  transaction: Database,
  shiftIds: string[],
): Promise<void> {
  const pendingRequest = transaction
    .select({ id: shiftRequests.id })
    .from(shiftRequests)
    .where(and(eq(shiftRequests.shiftId, shifts.id), eq(shiftRequests.status, 'pending')));
  await transaction
    .update(shifts)
    .set({ status: sql`case when ${exists(pendingRequest)} then 'requested' else 'available' end` })
    .where(
      and(
        buildAnyOfCondition(shifts.id, shiftIds),
        inArray(shifts.status, ['available', 'requested']),
      ),
    );
}

/**
 * Decides the pending requests for the shifts of `savedTransitions`, and ends those whose employee
 * has been given an overlapping shift. A declined one is returned with the times that were requested.
 */
export async function decidePendingRequests(
  transaction: Database,
  { business }: BusinessContext,
  savedTransitions: ShiftTransition[],
): Promise<TimedRequest[]> {
  const transitionsByShiftId = keyBy(savedTransitions, ({ after }) => after.id);
  const shiftsByEmployeeId = groupBy(
    savedTransitions.map(({ after }) => after),
    (shift) => shift.employeeId ?? '',
  );

  const pendingRequests = await loadPendingRequests(transaction, business.id);
  const decidedRequests = pendingRequests.flatMap<TimedRequest>((request) => {
    const transition = transitionsByShiftId[request.shiftId];
    const { start, end } = transition?.before ?? request;
    const decision = transition && decideRequestByTransition(transition, request.employeeId);
    if (decision?.status === 'approved') return { ...request, ...decision };
    if (decision) return { ...request, ...decision, start, end };
    const clashingShift = findClashingShift(request, shiftsByEmployeeId[request.employeeId] ?? []);
    return clashingShift ? { ...request, status: 'declined', endReason: 'shift_overlap' } : [];
  });

  const groups = groupBy(decidedRequests, ({ status, endReason }) => `${status}/${endReason}`);
  for (const group of Object.values(groups)) {
    await transaction
      .update(shiftRequests)
      .set({ status: group[0]?.status, endReason: group[0]?.endReason })
      .where(
        buildAnyOfCondition(
          shiftRequests.id,
          group.map(({ id }) => id),
        ),
      );
  }
  await refreshRequestedStatus(
    transaction,
    decidedRequests.map(({ shiftId }) => shiftId),
  );
  return decidedRequests;
}
