import { toShiftSnapshot } from '@shiftlark/domain/roster/rosterUpdates';
import { isShiftOpen } from '@shiftlark/domain/roster/shiftTimes';
import { createAvailableShift, updateShift } from '@shiftlark/domain/roster/storedShift';
import type { Page, PageQuery } from '@shiftlark/domain/schemas/common';
import type {
  NewPostedShift,
  PostedShift,
  PostedShiftRequest,
} from '@shiftlark/domain/schemas/postedShift';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import { and, eq, getTableColumns, gt, inArray, ne } from 'drizzle-orm';
import { compact, groupBy, isEqual } from 'es-toolkit';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import { employees } from '../../models/employees';
import { shiftRequests } from '../../models/shiftRequests';
import { type ShiftRow, shifts } from '../../models/shifts';
import { assertManagesLocation, buildShiftScopeCondition } from '../access/managerScope';
import { writeAuditEntry } from '../auditLog';
import type { EmployeeContext } from '../context';
import { ConflictError, InvalidInputError } from '../errors';
import { runWithBusinessLock } from '../locks';
import { addClashingLeave } from './requestClashes';
import { loadShift, shiftKeyset } from './shiftQueries';
import { saveShiftTransitions } from './shiftTransitions';

/** Drops the approvals that a later cover has superseded. */
function selectCurrentRequests(
  shift: ShiftRow,
  requests: PostedShiftRequest[],
): PostedShiftRequest[] {
  return compact([
    requests.findLast((request) => request.employeeId === shift.employeeId),
    ...requests.filter((request) => request.status === 'pending'),
  ]);
}

/** Lists the shifts that managers posted and that have neither ended nor been cancelled. */
export async function listPostedShifts(
  context: EmployeeContext,
  { cursor }: PageQuery,
): Promise<Page<PostedShift>> {
  const { database, now } = context;
  const rows = await database
    .select()
    .from(shifts)
    .where(
      and(
        buildShiftScopeCondition(context),
        eq(shifts.source, 'app'),
        gt(shifts.end, now.toISOString()),
        ne(shifts.status, 'cancelled'),
        shiftKeyset.buildCursorCondition(cursor),
      ),
    )
    .orderBy(...shiftKeyset.orderBy)
    .limit(shiftKeyset.limit);

  const shiftIds = rows.map((shift) => shift.id);
  const requests = await database
    .select({
      ...getTableColumns(shiftRequests),
      shift: shiftRequests.requestedShift,
      employee: { firstName: employees.firstName, lastName: employees.lastName },
    })
    .from(shiftRequests)
    .innerJoin(employees, eq(employees.id, shiftRequests.employeeId))
    .where(
      and(
        buildAnyOfCondition(shiftRequests.shiftId, shiftIds),
        inArray(shiftRequests.status, ['pending', 'approved']),
      ),
    )
    .orderBy(shiftRequests.createdAt, shiftRequests.id);
  const requestsByShiftId = groupBy(
    await addClashingLeave(database, context.business.timezone, requests),
    (request) => request.shiftId,
  );

  return shiftKeyset.buildPage(
    rows.map((shift) => ({
      ...shift,
      requests: selectCurrentRequests(shift, requestsByShiftId[shift.id] ?? []),
    })),
  );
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
