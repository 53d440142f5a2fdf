import type { Shift } from '@shiftlark/domain/schemas/shift';
import { and, eq, isNotNull, sql } from 'drizzle-orm';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import { leaveBlocks } from '../../models/leaveBlocks';
import { shiftChanges } from '../../models/shiftChanges';
import type { EmployeeContext } from '../context';
import { getShift } from './shiftService';

/** Ignores the id of a change that a newer one has replaced, so no change goes unseen. */
export async function acknowledgeChanges(
  { database, employee }: EmployeeContext,
  changeIds: string[],
): Promise<void> {
  await database
    .delete(shiftChanges)
    .where(
      and(
        eq(shiftChanges.employeeId, employee.id),
        buildAnyOfCondition(shiftChanges.id, changeIds),
      ),
    );
  await database
    .update(leaveBlocks)
    .set({ unacknowledgedChange: null })
    .where(
      and(
        eq(leaveBlocks.employeeId, employee.id),
        isNotNull(leaveBlocks.unacknowledgedChange),
        sql`${leaveBlocks.unacknowledgedChange} ->> 'id' = any(${sql.param(changeIds)})`,
      ),
    );
}

export async function acknowledgeShiftChange(
  context: EmployeeContext,
  shiftId: string,
  changeId: string,
): Promise<Shift> {
  const { unacknowledgedChange } = await getShift(context, shiftId);
  if (unacknowledgedChange?.id === changeId) await acknowledgeChanges(context, [changeId]);
  return getShift(context, shiftId);
}
