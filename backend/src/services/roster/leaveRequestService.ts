import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { isEmployedOn } from '@shiftlark/domain/employment';
import { areLeavePeriodsOverlapping } from '@shiftlark/domain/roster/shiftClashes';
import type { Page, PageQuery } from '@shiftlark/domain/schemas/common';
import {
  getEarliestLeaveDate,
  type LeaveRequest,
  leaveRequestSchema,
  type NewLeaveRequest,
} from '@shiftlark/domain/schemas/leaveRequest';
import { and, eq, gte } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { leaveRequests } from '../../models/leaveRequests';
import type { EmployeeContext } from '../context';
import { ConflictError, InvalidInputError, NotFoundError } from '../errors';
import { runWithBusinessLock } from '../locks';
import { defineKeyset } from '../pagination';
import { assertRequestPending } from './requestStatus';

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

export function loadPendingLeaveRequests(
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
    const [storedRequest] = await transaction
      .select()
      .from(leaveRequests)
      .where(eq(leaveRequests.id, input.id));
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

export function withdrawLeaveRequest(
  context: EmployeeContext,
  requestId: string,
): Promise<LeaveRequest> {
  const isOwnRequest = and(
    eq(leaveRequests.id, requestId),
    eq(leaveRequests.employeeId, context.employee.id),
  );
  return runWithBusinessLock(context, async (transaction) => {
    const [request] = await transaction.select().from(leaveRequests).where(isOwnRequest);
    if (!request) throw new NotFoundError('Leave request', requestId);
    if (request.status === 'withdrawn') return request;

    assertRequestPending(request);
    await transaction.update(leaveRequests).set({ status: 'withdrawn' }).where(isOwnRequest);
    return { ...request, status: 'withdrawn' };
  });
}
