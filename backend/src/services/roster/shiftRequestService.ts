import { randomUUID } from 'node:crypto';

import { formatFullName } from '@shiftlark/domain/personName';
import { describeShiftTime } from '@shiftlark/domain/roster/rosterNotificationText';
import type { Page, PageQuery } from '@shiftlark/domain/schemas/common';
import {
  type OwnShiftRequest,
  type ShiftRequest,
  shiftRequestSchema,
} from '@shiftlark/domain/schemas/shiftRequest';
import { and, eq, gt } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { Database } from '../../data/database';
import { type ShiftRequestRow, shiftRequests } from '../../models/shiftRequests';
import { type ShiftRow, shifts } from '../../models/shifts';
import { listOtherManagerIds } from '../accounts/currentEmployees';
import type { EmployeeContext } from '../context';
import { NotFoundError } from '../errors';
import { runWithBusinessLock } from '../locks';
import { createNotifications } from '../notifications/createNotifications';
import { defineKeyset } from '../pagination';
import { lapseStartedOffers } from './coverOfferService';
import { assertRequestPending } from './requestStatus';
import { assertShiftAssignable, loadShift } from './shiftAssignment';

const requestKeyset = defineKeyset({
  columns: { createdAt: shiftRequests.createdAt, id: shiftRequests.id },
  schema: shiftRequestSchema.pick({ createdAt: true, id: true }),
  direction: 'descending',
});

/** Lists the caller's requests for shifts that have not ended, newest first. */
export async function listShiftRequests(
  context: EmployeeContext,
  { cursor }: PageQuery,
): Promise<Page<OwnShiftRequest>> {
  const { database, employee, now } = context;
  await lapseStartedOffers(context);
  const rows = await database
    .select({ request: shiftRequests, shift: shifts })
    .from(shiftRequests)
    .innerJoin(shifts, eq(shifts.id, shiftRequests.shiftId))
    .where(
      and(
        eq(shiftRequests.employeeId, employee.id),
        gt(shifts.end, now.toISOString()),
        requestKeyset.buildCursorCondition(cursor),
      ),
    )
    .orderBy(...requestKeyset.orderBy)
    .limit(requestKeyset.limit);
  return requestKeyset.buildPage(
    rows.map(({ request, shift }) => {
      const isShiftAssigned = shift.status === 'rostered' && shift.employeeId === employee.id;
      return {
        ...request,
        shift: isShiftAssigned ? shift : request.requestedShift,
        isShiftAssigned,
      };
    }),
  );
}

async function notifyManagers(
  transaction: Database,
  context: EmployeeContext,
  shift: ShiftRow,
  requestId: string,
): Promise<void> {
  const { employee, business, now } = context;
  const managerIds = await listOtherManagerIds(transaction, context);
  await createNotifications(
    transaction,
    now,
    managerIds.map((employeeId) => ({
      employeeId,
      type: 'request_update',
      refId: requestId,
      title: 'New shift request',
      body: `${formatFullName(employee)} asked for ${describeShiftTime(shift, business.timezone)}`,
      target: { kind: 'posted_shifts' },
    })),
  );
}

/** A repeat returns the request that is already pending. */
export function requestShift(context: EmployeeContext, shiftId: string): Promise<ShiftRequest> {
  const { employee, now } = context;
  return runWithBusinessLock(context, async (transaction) => {
    const shift = await loadShift(transaction, context, shiftId);
    await assertShiftAssignable(transaction, context, shift, employee);

    const [pendingRequest] = await transaction
      .select()
      .from(shiftRequests)
      .where(
        and(
          eq(shiftRequests.shiftId, shiftId),
          eq(shiftRequests.employeeId, employee.id),
          eq(shiftRequests.status, 'pending'),
        ),
      );
    if (pendingRequest) return pendingRequest;

    const request: ShiftRequestRow = {
      id: randomUUID(),
      shiftId,
      employeeId: employee.id,
      status: 'pending',
      requestedShift: pick(shift, ['start', 'end', 'role', 'location']),
      coveredEmployeeId: shift.employeeId,
      createdAt: now.toISOString(),
      isExported: false,
    };
    await transaction.insert(shiftRequests).values(request);
    if (shift.status === 'available')
      await transaction.update(shifts).set({ status: 'requested' }).where(eq(shifts.id, shiftId));
    if (shift.source === 'app') await notifyManagers(transaction, context, shift, request.id);
    return request;
  });
}

/** Ends a pending request without approval. An unfilled shift is `available` after the last one. */
export async function closeShiftRequest(
  transaction: Database,
  request: ShiftRequest,
  status: 'declined' | 'withdrawn',
): Promise<void> {
  assertRequestPending(request);
  const { id, shiftId } = request;
  await transaction.update(shiftRequests).set({ status }).where(eq(shiftRequests.id, id));

  const pendingCount = await transaction.$count(
    shiftRequests,
    and(eq(shiftRequests.shiftId, shiftId), eq(shiftRequests.status, 'pending')),
  );
  if (pendingCount === 0)
    await transaction
      .update(shifts)
      .set({ status: 'available' })
      .where(and(eq(shifts.id, shiftId), eq(shifts.status, 'requested')));
}

export function withdrawShiftRequest(
  context: EmployeeContext,
  requestId: string,
): Promise<ShiftRequest> {
  return runWithBusinessLock(context, async (transaction) => {
    const [request] = await transaction
      .select()
      .from(shiftRequests)
      .where(
        and(eq(shiftRequests.id, requestId), eq(shiftRequests.employeeId, context.employee.id)),
      );
    if (!request) throw new NotFoundError('Shift request', requestId);

    if (request.status !== 'withdrawn') await closeShiftRequest(transaction, request, 'withdrawn');
    return { ...request, status: 'withdrawn' };
  });
}
