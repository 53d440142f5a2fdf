import { randomUUID } from 'node:crypto';

import { addCalendarDays, toBusinessDate } from '@shiftlark/domain/businessDate';
import { describeLeaveOutcome } from '@shiftlark/domain/notificationText';
import { formatFullName } from '@shiftlark/domain/personName';
import { findFirstLeaveDate } from '@shiftlark/domain/roster/leaveDates';
import {
  findLeaveOverlap,
  isRequestGranted,
  isSameLeave,
} from '@shiftlark/domain/roster/leavePeriods';
import { createLeaveBlock } from '@shiftlark/domain/roster/storedLeaveBlock';
import type { Page, PageQuery } from '@shiftlark/domain/schemas/common';
import { isEmployedOn } from '@shiftlark/domain/schemas/employee';
import { LEAVE_DETAIL_NAMES, type LeavePeriod } from '@shiftlark/domain/schemas/leaveBlock';
import {
  getEarliestLeaveDate,
  type LeaveRequest,
  leaveRequestSchema,
  type NewLeaveRequest,
} from '@shiftlark/domain/schemas/leaveRequest';
import { and, eq, gte } from 'drizzle-orm';
import { isEqual, pick } from 'es-toolkit';

import type { Database } from '../../data/database';
import { type LeaveBlockRow, leaveBlocks } from '../../models/leaveBlocks';
import { leaveRequests } from '../../models/leaveRequests';
import type { EmployeeContext } from '../context';
import { ConflictError, InvalidInputError } from '../errors';
import { runWithBusinessLock } from '../locks';
import { defineKeyset } from '../pagination';
import { loadActiveLeaveBlocks, loadPendingLeaveRequests } from '../roster/leaveQueries';
import { notifyManagers, type RequestKind } from './requestService';

export const leaveRequestKeyset = defineKeyset({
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
        leaveRequestKeyset.buildCursorCondition(cursor),
      ),
    )
    .orderBy(...leaveRequestKeyset.orderBy)
    .limit(leaveRequestKeyset.limit);
  return leaveRequestKeyset.buildPage(rows);
}

/** Includes the adjacent dates, which an overnight period reaches. */
function loadNearbyBlocks(
  transaction: Database,
  employeeId: string,
  { start, end }: LeavePeriod,
): Promise<LeaveBlockRow[]> {
  const range = { from: addCalendarDays(start, -1), to: addCalendarDays(end, 1) };
  return loadActiveLeaveBlocks(transaction, [employeeId], range);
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
  const overlap = findLeaveOverlap(
    input,
    await loadPendingLeaveRequests(transaction, [employee.id]),
    await loadNearbyBlocks(transaction, employee.id, input),
  );
  if (overlap) {
    const recordName = 'status' in overlap ? 'pending request' : 'leave block';
    throw new ConflictError('leave_overlap', `Overlaps ${recordName} ${overlap.id}`);
  }
}

export async function createLeaveRequest(
  transaction: Database,
  context: EmployeeContext,
  input: NewLeaveRequest,
): Promise<LeaveRequest> {
  if (await leaveRequestKind.findRequest(transaction, input.id))
    throw new ConflictError('id_conflict', `id (${input.id}) belongs to a different request`);
  await assertLeaveRequestable(transaction, context, input);
  const request: LeaveRequest = {
    ...input,
    employeeId: context.employee.id,
    status: 'pending',
    reason: null,
    createdAt: context.now.toISOString(),
  };
  await transaction.insert(leaveRequests).values(request);
  return request;
}

/** A repeat of `input` returns the stored request, whatever its status. */
export function requestLeave(
  context: EmployeeContext,
  input: NewLeaveRequest,
): Promise<LeaveRequest> {
  const fields = { ...input, employeeId: context.employee.id };
  return runWithBusinessLock(context, async (transaction) => {
    const storedRequest = await leaveRequestKind.findRequest(transaction, input.id);
    if (storedRequest && isEqual(storedRequest, { ...storedRequest, ...fields }))
      return storedRequest;

    const request = await createLeaveRequest(transaction, context, input);
    const { title, body } = describeLeaveOutcome(request, 'requested');
    await notifyManagers(transaction, context, request.id, {
      title,
      body: `${formatFullName(context.employee)}: ${body}`,
      target: { kind: 'posted_shifts' },
    });
    return request;
  });
}

/** Does nothing when the desktop system has already published the block. */
async function createApprovedBlock(
  transaction: Database,
  businessId: string,
  request: LeaveRequest,
): Promise<void> {
  const blocks = await loadNearbyBlocks(transaction, request.employeeId, request);
  // One published date of a repeating request does not stand for its other dates.
  const isPublished = blocks.some(
    (block) =>
      block.source === 'desktop' &&
      isSameLeave(block, request) &&
      (block.weekdays || !request.weekdays),
  );
  if (isPublished || isRequestGranted(request, blocks)) return;

  await transaction.insert(leaveBlocks).values(
    createLeaveBlock({
      ...pick(request, ['employeeId', ...LEAVE_DETAIL_NAMES]),
      id: randomUUID(),
      businessId,
      source: 'app',
      requestId: request.id,
    }),
  );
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
    ...describeLeaveOutcome(request, request.status),
    target: { kind: 'roster', date: findFirstLeaveDate(request) ?? request.start },
  }),
};
