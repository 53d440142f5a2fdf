import { randomUUID } from 'node:crypto';

import { describeLeaveDecision } from '@shiftlark/domain/roster/rosterNotificationText';
import type { LeaveRequest, LeaveRequestDecision } from '@shiftlark/domain/schemas/leaveRequest';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { groupBy, pick } from 'es-toolkit';

import type { Database } from '../../data/database';
import { employees } from '../../models/employees';
import { type LeaveBlockRow, leaveBlocks } from '../../models/leaveBlocks';
import { leaveRequests } from '../../models/leaveRequests';
import { writeAuditEntry } from '../auditLog';
import type { BusinessContext } from '../context';
import { NotFoundError } from '../errors';
import { runWithBusinessLock } from '../locks';
import { createNotifications } from '../notifications/createNotifications';
import { isRequestGrantedBy } from './leaveMatching';
import { loadPendingLeaveRequests } from './leaveRequestService';
import { assertRequestPending } from './requestStatus';

async function saveDecision(
  transaction: Database,
  context: BusinessContext,
  request: LeaveRequest,
  { status, reason }: LeaveRequestDecision,
): Promise<LeaveRequest> {
  const { id, employeeId, start } = request;
  const decision = { status, reason: reason || null };
  const decidedRequest = { ...request, ...decision };
  await transaction.update(leaveRequests).set(decision).where(eq(leaveRequests.id, id));
  await writeAuditEntry(transaction, context, {
    action: `leave_request.${status}`,
    subjectEmployeeId: employeeId,
    recordId: id,
  });
  await createNotifications(transaction, context.now, [
    {
      ...describeLeaveDecision(decidedRequest),
      employeeId,
      type: 'request_update',
      refId: id,
      target: { kind: 'roster', date: start },
    },
  ]);
  return decidedRequest;
}

/** Does nothing when the desktop system has already published the block. */
async function createApprovedBlock(
  transaction: Database,
  businessId: string,
  request: LeaveRequest,
): Promise<void> {
  const storedBlocks = await transaction
    .select()
    .from(leaveBlocks)
    .where(
      and(
        eq(leaveBlocks.employeeId, request.employeeId),
        eq(leaveBlocks.end, request.end),
        eq(leaveBlocks.isCancelled, false),
      ),
    );
  if (storedBlocks.some((block) => isRequestGrantedBy(request, block))) return;

  await transaction.insert(leaveBlocks).values({
    ...pick(request, ['employeeId', 'kind', 'type', 'start', 'end', 'startTime', 'endTime']),
    id: randomUUID(),
    businessId,
    source: 'app',
    requestId: request.id,
    isCancelled: false,
  });
}

/** Repeating a decision changes nothing, so a caller that lost the response can retry. */
export function decideLeaveRequest(
  context: BusinessContext,
  requestId: string,
  decision: LeaveRequestDecision,
): Promise<LeaveRequest> {
  const businessId = context.business.id;
  return runWithBusinessLock(context, async (transaction) => {
    const [request] = await transaction
      .select(getTableColumns(leaveRequests))
      .from(leaveRequests)
      .innerJoin(employees, eq(employees.id, leaveRequests.employeeId))
      .where(and(eq(leaveRequests.id, requestId), eq(employees.businessId, businessId)));
    if (!request) throw new NotFoundError('Leave request', requestId);
    if (request.status === decision.status) return request;

    assertRequestPending(request);
    if (decision.status === 'approved') await createApprovedBlock(transaction, businessId, request);
    return saveDecision(transaction, context, request, decision);
  });
}

/** Approves the pending requests that `publishedBlocks` grant, which would otherwise show twice. */
export async function approveGrantedRequests(
  transaction: Database,
  context: BusinessContext,
  publishedBlocks: LeaveBlockRow[],
): Promise<void> {
  const blocksByEmployeeId = groupBy(
    publishedBlocks.filter((block) => !block.isCancelled),
    (block) => block.employeeId,
  );
  const requests = await loadPendingLeaveRequests(transaction, Object.keys(blocksByEmployeeId));
  for (const request of requests) {
    if (blocksByEmployeeId[request.employeeId]?.some((block) => isRequestGrantedBy(request, block)))
      await saveDecision(transaction, context, request, { status: 'approved' });
  }
}
