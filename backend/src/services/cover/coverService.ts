import { describeShift } from '@shiftlark/domain/notificationText';
import { formatFullName } from '@shiftlark/domain/personName';
import { isShiftUncovered } from '@shiftlark/domain/roster/cover';
import { canManagerFillShift } from '@shiftlark/domain/roster/storedShift';
import type { ShiftCover } from '@shiftlark/domain/schemas/cover';
import type { Employee } from '@shiftlark/domain/schemas/employee';
import type { ShiftRequest } from '@shiftlark/domain/schemas/shiftRequest';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../../data/database';
import { directOffers } from '../../models/directOffers';
import { employees } from '../../models/employees';
import { type ShiftRow, shifts } from '../../models/shifts';
import { buildShiftScopeCondition, findOtherDecider } from '../access/managerScope';
import type { EmployeeContext } from '../context';
import { ApiError, ConflictError, NotFoundError } from '../errors';
import { runWithBusinessLock } from '../locks';
import { createNotifications } from '../notifications/createNotifications';
import { approveShiftRequest, assertShiftAssignable } from '../requests/shiftRequest';
import {
  createPendingRequest,
  findCurrentApproval,
  findPendingRequest,
} from '../requests/shiftRequestRecords';
import { loadShift } from '../roster/shiftQueries';
import { buildCandidateCondition, listCandidates } from './coverCandidates';
import { selectContact, selectTeamAbsences } from './teamAbsenceService';

async function findAssignee(
  context: EmployeeContext,
  shiftId: string,
): Promise<ShiftCover['assignee']> {
  const [assignee] = await context.database
    .select({ contact: selectContact(context) })
    .from(employees)
    .innerJoin(shifts, eq(shifts.employeeId, employees.id))
    .where(and(eq(shifts.id, shiftId), eq(shifts.status, 'rostered')));
  return assignee?.contact ?? null;
}

export async function getShiftCover(
  context: EmployeeContext,
  shiftId: string,
): Promise<ShiftCover> {
  const { database, business, now } = context;
  const shift = await loadShift(database, shiftId, buildShiftScopeCondition(context));
  const [candidates, assignee, absences] = await Promise.all([
    isShiftUncovered(shift, now) ? listCandidates(context, shift) : [],
    findAssignee(context, shiftId),
    selectTeamAbsences(context, eq(shifts.id, shiftId)),
  ]);
  return { shift, assignee, absences, canDecide: canManagerFillShift(shift, business), candidates };
}

/** Keeps `shift` open until its end, without announcing it. Throws unless it is uncovered. */
async function markCoverNeeded(
  transaction: Database,
  shift: ShiftRow,
  now: Date,
): Promise<ShiftRow> {
  if (!isShiftUncovered(shift, now))
    throw new ConflictError('shift_unavailable', `Shift ${shift.id} needs no cover`);
  await transaction.update(shifts).set({ isCoverNeeded: true }).where(eq(shifts.id, shift.id));
  return { ...shift, isCoverNeeded: true };
}

/** Throws unless the caller may choose `employeeId` for `shift`, and that employee can take it. */
async function loadCandidate(
  transaction: Database,
  context: EmployeeContext,
  shift: ShiftRow,
  employeeId: string,
): Promise<Employee> {
  const [employee] = await transaction
    .select()
    .from(employees)
    .where(and(eq(employees.id, employeeId), buildCandidateCondition(context, shift)));
  if (!employee) throw new NotFoundError('Employee', employeeId);
  if ((await findOtherDecider(transaction, context, { employeeId, shift })) === 'manager')
    throw new ApiError(403, 'own_request', `Another manager must choose employee ${employeeId}`);
  await assertShiftAssignable(transaction, context, shift, employee);
  return employee;
}

/**
 * Gives an uncovered shift to `employeeId` by approving a request on their behalf. The request stays
 * pending if only the desktop system may decide it. A repeat changes nothing.
 */
export function assignCandidate(
  context: EmployeeContext,
  shiftId: string,
  employeeId: string,
): Promise<ShiftRequest> {
  return runWithBusinessLock(context, async (transaction) => {
    const storedShift = await loadShift(transaction, shiftId, buildShiftScopeCondition(context));
    const approval = await findCurrentApproval(transaction, storedShift, employeeId);
    if (approval) return approval;

    const shift = await markCoverNeeded(transaction, storedShift, context.now);
    const requester = await loadCandidate(transaction, context, shift, employeeId);
    const request =
      (await findPendingRequest(transaction, shiftId, employeeId)) ??
      (await createPendingRequest(transaction, shift, employeeId, context.now));
    if (!canManagerFillShift(shift, context.business)) return request;
    return approveShiftRequest(transaction, context, { ...request, shift, requester });
  });
}

/** Asks `employeeId` to take an uncovered shift. A repeat changes nothing. */
export function sendDirectOffer(
  context: EmployeeContext,
  shiftId: string,
  employeeId: string,
): Promise<void> {
  const { business, employee: manager, now } = context;
  return runWithBusinessLock(context, async (transaction) => {
    const storedShift = await loadShift(transaction, shiftId, buildShiftScopeCondition(context));
    const shift = await markCoverNeeded(transaction, storedShift, now);
    await loadCandidate(transaction, context, shift, employeeId);
    const [newOffer] = await transaction
      .insert(directOffers)
      .values({ shiftId, employeeId, managerId: manager.id })
      .onConflictDoNothing()
      .returning();
    if (!newOffer) return;

    await createNotifications(transaction, now, [
      {
        employeeId,
        type: 'available_shift',
        refId: shiftId,
        title: `${formatFullName(manager)} asks: can you work this shift?`,
        body: describeShift(shift, business.timezone),
        target: { kind: 'available_shift', shiftId },
      },
    ]);
  });
}

export function withdrawDirectOffer(
  context: EmployeeContext,
  shiftId: string,
  employeeId: string,
): Promise<void> {
  return runWithBusinessLock(context, async (transaction) => {
    const shift = await loadShift(transaction, shiftId, buildShiftScopeCondition(context));
    if (shift.employeeId === employeeId)
      throw new ConflictError('offer_accepted', `Employee ${employeeId} has shift ${shiftId}`);
    await transaction
      .delete(directOffers)
      .where(and(eq(directOffers.shiftId, shiftId), eq(directOffers.employeeId, employeeId)));
  });
}
