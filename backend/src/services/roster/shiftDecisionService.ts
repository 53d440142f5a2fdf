import type { RequestDecision } from '@shiftlark/domain/schemas/request';
import type { ShiftRequest } from '@shiftlark/domain/schemas/shiftRequest';
import { and, eq } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import type { Database } from '../../data/database';
import { type EmployeeRow, employees } from '../../models/employees';
import { type ShiftRequestRow, shiftRequests } from '../../models/shiftRequests';
import { type ShiftRow, shifts } from '../../models/shifts';
import { listOtherManagerIds } from '../accounts/currentEmployees';
import { writeAuditEntry } from '../auditLog';
import type { BusinessContext, EmployeeContext } from '../context';
import { ApiError, ConflictError, NotFoundError } from '../errors';
import { runWithBusinessLock } from '../locks';
import { createNotifications } from '../notifications/createNotifications';
import { assertRequestPending } from './requestStatus';
import { buildRequestUpdateDraft } from './rosterNotifications';
import { assertShiftAssignable } from './shiftAssignment';
import { closeShiftRequest } from './shiftRequestService';
import { saveShiftTransitions } from './shiftTransitions';

interface RequestRecords {
  request: ShiftRequestRow;
  shift: ShiftRow;
  requester: EmployeeRow;
}

async function loadRequestRecords(
  transaction: Database,
  { business }: BusinessContext,
  requestId: string,
): Promise<RequestRecords> {
  const [records] = await transaction
    .select({ request: shiftRequests, shift: shifts, requester: employees })
    .from(shiftRequests)
    .innerJoin(shifts, eq(shifts.id, shiftRequests.shiftId))
    .innerJoin(employees, eq(employees.id, shiftRequests.employeeId))
    .where(and(eq(shiftRequests.id, requestId), eq(shifts.businessId, business.id)));
  if (!records) throw new NotFoundError('Shift request', requestId);
  return records;
}

function assertCallerDecides(context: BusinessContext | EmployeeContext, shift: ShiftRow): void {
  const caller = 'employee' in context ? 'a manager' : 'the desktop system';
  const decider = shift.externalId === null ? 'a manager' : 'the desktop system';
  if (caller !== decider)
    throw new ConflictError(
      'wrong_decider',
      `Requests for shift ${shift.id} are decided by ${decider}`,
    );
}

/** Saving the assignment approves this request and declines the shift's others. */
async function approveRequest(
  transaction: Database,
  context: BusinessContext | EmployeeContext,
  { request, shift, requester }: RequestRecords,
): Promise<void> {
  const isOwnRequest = 'employee' in context && context.employee.id === requester.id;
  if (isOwnRequest && (await listOtherManagerIds(transaction, context)).length > 0)
    throw new ApiError(403, 'own_request', "Another manager must approve the caller's own request");
  await assertShiftAssignable(transaction, context, shift, requester);
  assertRequestPending(request);
  const after: ShiftRow = {
    ...shift,
    employeeId: requester.id,
    status: 'rostered',
    isOfferedForCover: false,
    coveredEmployeeIds: compact([...shift.coveredEmployeeIds, shift.employeeId]),
    changedAt: context.now.toISOString(),
    isExported: false,
  };
  await saveShiftTransitions(transaction, context, [{ before: shift, after }]);
}

async function declineRequest(
  transaction: Database,
  { business, now }: BusinessContext,
  { request, shift: { start, end } }: RequestRecords,
): Promise<void> {
  await closeShiftRequest(transaction, request, 'declined');
  if (end <= now.toISOString()) return;
  await createNotifications(transaction, now, [
    buildRequestUpdateDraft([{ ...request, status: 'declined', start, end }], business.timezone),
  ]);
}

/** Repeating a decision changes nothing, so a caller that lost the response can retry. */
export function decideShiftRequest(
  context: BusinessContext | EmployeeContext,
  requestId: string,
  { status }: RequestDecision,
): Promise<ShiftRequest> {
  return runWithBusinessLock(context, async (transaction) => {
    const records = await loadRequestRecords(transaction, context, requestId);
    const { request, shift } = records;
    assertCallerDecides(context, shift);
    if (request.status === status) return request;

    if (status === 'approved') await approveRequest(transaction, context, records);
    else await declineRequest(transaction, context, records);
    await writeAuditEntry(transaction, context, {
      action: `shift_request.${status}`,
      subjectEmployeeId: request.employeeId,
      recordId: request.id,
    });
    return { ...request, status };
  });
}
