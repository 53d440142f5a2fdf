import { toShiftSnapshot } from '@shiftlark/domain/roster/rosterUpdates';
import { isShiftOpen } from '@shiftlark/domain/roster/shiftTimes';
import { createAvailableShift, updateShift } from '@shiftlark/domain/roster/storedShift';
import type { Page, PageQuery } from '@shiftlark/domain/schemas/common';
import type { NewPostedShift } from '@shiftlark/domain/schemas/postedShift';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import type { ShiftWithRequests } from '@shiftlark/domain/schemas/teamRequest';
import { and, eq, gt, ne } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';

import { type ShiftRow, shifts } from '../../models/shifts';
import { assertManagesLocation, buildShiftScopeCondition } from '../access/managerScope';
import { writeAuditEntry } from '../auditLog';
import type { EmployeeContext } from '../context';
import { ConflictError, InvalidInputError } from '../errors';
import { runWithBusinessLock } from '../locks';
import { loadShift } from './shiftQueries';
import { listShiftsWithRequests } from './shiftsWithRequests';
import { saveShiftTransitions } from './shiftTransitions';

/** Lists the shifts that managers posted and that have neither ended nor been cancelled. */
export function listPostedShifts(
  context: EmployeeContext,
  { cursor }: PageQuery,
): Promise<Page<ShiftWithRequests>> {
  const condition = and(
    eq(shifts.source, 'app'),
    gt(shifts.end, context.now.toISOString()),
    ne(shifts.status, 'cancelled'),
  );
  return listShiftsWithRequests(context, condition, cursor);
}

function isRepeatedPost(storedShift: ShiftRow, shift: ShiftRow): boolean {
  return (
    storedShift.businessId === shift.businessId &&
    storedShift.source === 'app' &&
    isEqual(toShiftSnapshot(storedShift), toShiftSnapshot(shift))
  );
}

export function postShift(context: EmployeeContext, input: NewPostedShift): Promise<Shift> {
  const shift = createAvailableShift({ ...input, businessId: context.business.id, source: 'app' });
  return runWithBusinessLock(context, async (transaction) => {
    await assertManagesLocation(transaction, context, shift.location);
    const [storedShift] = await transaction.select().from(shifts).where(eq(shifts.id, shift.id));
    if (storedShift && isRepeatedPost(storedShift, shift)) return storedShift;
    if (storedShift)
      throw new ConflictError('id_conflict', `id (${shift.id}) belongs to a different shift`);
    if (!isShiftOpen(shift, context.now)) {
      throw new InvalidInputError([
        { path: ['start'], message: 'must be in the future', value: shift.start },
      ]);
    }

    await saveShiftTransitions(transaction, context, [{ before: undefined, after: shift }]);
    return shift;
  });
}

/** Cancels a posted shift, filled or not. A repeat changes nothing. */
export function cancelPostedShift(context: EmployeeContext, shiftId: string): Promise<Shift> {
  return runWithBusinessLock(context, async (transaction) => {
    const shift = await loadShift(transaction, shiftId, buildShiftScopeCondition(context));
    if (shift.source === 'desktop')
      throw new ConflictError('wrong_decider', `Shift ${shiftId} belongs to the desktop system`);
    if (shift.status === 'cancelled') return shift;

    const cancellation = updateShift(shift, { status: 'cancelled' }, context.now);
    await saveShiftTransitions(transaction, context, [cancellation]);
    await writeAuditEntry(transaction, context, {
      action: 'posted_shift.cancelled',
      subjectEmployeeId: shift.employeeId ?? context.employee.id,
      recordId: shiftId,
    });
    return cancellation.after;
  });
}
