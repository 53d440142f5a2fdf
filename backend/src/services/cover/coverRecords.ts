import type { ShiftTransition } from '@shiftlark/domain/roster/rosterUpdates';
import { and, eq, isNull, not } from 'drizzle-orm';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { absences } from '../../models/absences';
import { directOffers } from '../../models/directOffers';
import { shifts } from '../../models/shifts';

/**
 * For each shift of `savedTransitions` that needs no cover, deletes its direct offers and ends its own
 * employee's absence. A rostered shift therefore `isCoverNeeded` exactly while its employee is absent.
 */
export async function endCoverRecords(
  transaction: Database,
  savedTransitions: ShiftTransition[],
  now: Date,
): Promise<void> {
  const shiftIds = savedTransitions.flatMap(({ after }) => (after.isCoverNeeded ? [] : after.id));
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
        eq(shifts.employeeId, absences.employeeId),
        eq(shifts.status, 'rostered'),
        not(shifts.isCoverNeeded),
      ),
    );
}
