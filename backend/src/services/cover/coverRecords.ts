import type { ShiftTransition } from '@shiftlark/domain/roster/rosterUpdates';
import { areTimesOverlapping } from '@shiftlark/domain/roster/shiftTimes';
import { and, eq, isNull, or } from 'drizzle-orm';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { absences } from '../../models/absences';
import { directOffers } from '../../models/directOffers';
import { shifts } from '../../models/shifts';

/**
 * For each shift of `savedTransitions` that needs no cover, deletes its direct offers and ends its own
 * employee's absence. A rostered shift therefore `isCoverNeeded` exactly while its employee is absent.
 * A shift that moves clear of its old times also ends the absences of its former employees.
 */
export async function endCoverRecords(
  transaction: Database,
  savedTransitions: ShiftTransition[],
  now: Date,
): Promise<void> {
  const shiftIds = savedTransitions.flatMap(({ after }) => (after.isCoverNeeded ? [] : after.id));
  const movedShiftIds = savedTransitions.flatMap(({ before, after }) =>
    before && !areTimesOverlapping(before, after) ? after.id : [],
  );
  const expectedAtShiftCondition = and(
    eq(shifts.employeeId, absences.employeeId),
    eq(shifts.status, 'rostered'),
  );

  await transaction.delete(directOffers).where(buildAnyOfCondition(directOffers.shiftId, shiftIds));
  await transaction
    .update(absences)
    .set({ endedAt: now.toISOString() })
    .from(shifts)
    .where(
      and(
        buildAnyOfCondition(absences.shiftId, shiftIds),
        isNull(absences.endedAt),
        eq(shifts.id, absences.shiftId),
        or(expectedAtShiftCondition, buildAnyOfCondition(shifts.id, movedShiftIds)),
      ),
    );
}
