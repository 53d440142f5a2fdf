import { randomUUID } from 'node:crypto';

import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { describeLeaveDecision } from '@shiftlark/domain/notificationText';
import { areLeavePeriodsOverlapping } from '@shiftlark/domain/roster/shiftClashes';
import type { Page, PageQuery } from '@shiftlark/domain/schemas/common';
import { isEmployedOn } from '@shiftlark/domain/schemas/employee';
import {
  getEarliestLeaveDate,
  type LeaveRequest,
  leaveRequestSchema,
  type NewLeaveRequest,
} from '@shiftlark/domain/schemas/leaveRequest';
import { and, eq, gte } from 'drizzle-orm';
import { groupBy, isEqual, pick } from 'es-toolkit';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { type LeaveBlockRow, leaveBlocks } from '../../models/leaveBlocks';
import { leaveRequests } from '../../models/leaveRequests';
import type { BusinessContext, EmployeeContext } from '../context';
import { ConflictError, InvalidInputError } from '../errors';
import { runWithBusinessLock } from '../locks';
import { defineKeyset } from '../pagination';
import { isRequestGrantedBy } from '../roster/leaveMatching';
import { recordDecision, type RequestKind } from './requestService';

const requestKeyset = defineKeyset({
  columns: { start: leaveRequests.start, id: leaveRequests.id },
  schema: leaveRequestSchema.pick({ start: true, id: true }),
});

/** Lists the caller's requests, back to the earliest date that can still be requested. */
export async function listLeaveRequests(
  { database, business, employee, now }: EmployeeContext,
  { cursor }: PageQuery,
): Promise<Page<LeaveRequest>> {
  const rows = await database
    .select()
    .from(leaveRequests)
    .where(
      and(
        eq(leaveRequests.employeeId, employee.id),
        gte(leaveRequests.end, getEarliestLeaveDate(toBusinessDate(now, business.timezone))),
        requestKeyset.buildCursorCondition(cursor),
      ),
    )
    .orderBy(...requestKeyset.orderBy)
    .limit(requestKeyset.limit);
  return requestKeyset.buildPage(rows);
}

function loadPendingLeaveRequests(
  transaction: Database,
  employeeIds: string[],
): Promise<LeaveRequest[]> {
  return transaction
    .select()
    .from(leaveRequests)
    .where(
      and(
        buildAnyOfCondition(leaveRequests.employeeId, employeeIds),
        eq(leaveRequests.status, 'pending'),
      ),
    );
}

async function assertLeaveRequestable(
  transaction: Database,
  { business, employee, now }: EmployeeContext,
  input: NewLeaveRequest,
): Promise<void> {
  const earliestDate = getEarliestLeaveDate(toBusinessDate(now, business.timezone));
  if (input.start < earliestDate) {
    throw new InvalidInputError([
      { path: ['start'], message: `must not be before ${earliestDate}`, value: input.start },
    ]);
  }
  if (!isEmployedOn(employee, input.end)) {
    throw new ConflictError(
      'employment_ended',
      `end (${input.end}) is after employmentEndDate (${employee.employmentEndDate})`,
    );
  }
  const overlappingRequest = (await loadPendingLeaveRequests(transaction, [employee.id])).find(
    (request) => request.kind === input.kind && areLeavePeriodsOverlapping(request, input),
  );
  if (overlappingRequest)
    throw new ConflictError('leave_overlap', `Overlaps pending request ${overlappingRequest.id}`);
}

/** A repeat of `input` returns the stored request, whatever its status. */
export function requestLeave(
  context: EmployeeContext,
  input: NewLeaveRequest,
): Promise<LeaveRequest> {
  const fields = { ...input, employeeId: context.employee.id };
  return runWithBusinessLock(context, async (transaction) => {
    const storedRequest = await leaveRequestKind.findRequest(transaction, input.id);
    if (storedRequest) {
      const isRetry = isEqual(storedRequest, { ...storedRequest, ...fields });
      if (isRetry) return storedRequest;
      throw new ConflictError('id_conflict', `id (${input.id}) belongs to a different request`);
    }

    await assertLeaveRequestable(transaction, context, input);
    const request: LeaveRequest = {
      ...fields,
      status: 'pending',
      reason: null,
      createdAt: context.now.toISOString(),
    };
    await transaction.insert(leaveRequests).values(request);
    return request;
  });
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

export const leaveRequestKind: RequestKind<LeaveRequest> = {
  name: 'leave_request',
  notPendingErrorCode: 'request_not_pending',

  async findRequest(transaction, id) {
    const [request] = await transaction
      .select()
      .from(leaveRequests)
      .where(eq(leaveRequests.id, id));
    return request;
  },

  async applyOutcome(transaction, { business }, request, { status, reason }) {
    const changes = { status, reason: reason || null };
    await transaction.update(leaveRequests).set(changes).where(eq(leaveRequests.id, request.id));
    if (status === 'approved') await createApprovedBlock(transaction, business.id, request);
    return { ...request, ...changes };
  },

  describeDecision: (request) => ({
    ...describeLeaveDecision(request),
    target: { kind: 'roster', date: request.start },
  }),
};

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
      await recordDecision(transaction, context, leaveRequestKind, request, { status: 'approved' });
  }
}
