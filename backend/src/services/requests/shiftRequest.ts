import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { describeShiftTime } from '@shiftlark/domain/notificationText';
import { formatFullName } from '@shiftlark/domain/personName';
import { isShiftOpen } from '@shiftlark/domain/roster/shiftTimes';
import { assignShift } from '@shiftlark/domain/roster/storedShift';
import type { Page, PageQuery } from '@shiftlark/domain/schemas/common';
import { type Employee, isEmployedOn } from '@shiftlark/domain/schemas/employee';
import {
  type OwnShiftRequest,
  type ShiftRequest,
  shiftRequestSchema,
} from '@shiftlark/domain/schemas/shiftRequest';
import { and, eq, gt } from 'drizzle-orm';

import type { Database } from '../../data/database';
import { employees } from '../../models/employees';
import { shiftRequests } from '../../models/shiftRequests';
import { type ShiftRow, shifts } from '../../models/shifts';
import {
  buildEligibleShiftCondition,
  buildShiftScopeCondition,
  findOtherDecider,
} from '../access/managerScope';
import type { BusinessContext, EmployeeContext } from '../context';
import { notifyShiftManagers } from '../cover/coverNotifications';
import { findOfferingManagerContext } from '../cover/offeringManager';
import { ApiError, ConflictError, NotFoundError } from '../errors';
import { runWithBusinessLock } from '../locks';
import { defineKeyset } from '../pagination';
import { refreshRequestedStatus } from '../roster/pendingShiftRequests';
import { buildRequestUpdateDraft } from '../roster/rosterNotifications';
import { buildClashingShiftCondition, loadShift } from '../roster/shiftQueries';
import { saveShiftTransitions } from '../roster/shiftTransitions';
import { notifyManagers, recordDecision, type RequestKind } from './requestService';
import {
  createPendingRequest,
  findCurrentApproval,
  findPendingRequest,
} from './shiftRequestRecords';

type LoadedShiftRequest = ShiftRequest & { shift: ShiftRow; requester: Employee };

const requestKeyset = defineKeyset({
  columns: { createdAt: shiftRequests.createdAt, id: shiftRequests.id },
  schema: shiftRequestSchema.pick({ createdAt: true, id: true }),
  direction: 'descending',
});

/** Lists the caller's requests for shifts that have not ended, newest first. */
export async function listShiftRequests(
  { database, employee, now }: EmployeeContext,
  { cursor }: PageQuery,
): Promise<Page<OwnShiftRequest>> {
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

/** Throws unless `employee` can take `shift` now. A request and its approval both check this. */
export async function assertShiftAssignable(
  transaction: Database,
  { business, now }: BusinessContext,
  shift: ShiftRow,
  employee: Employee,
): Promise<void> {
  if (!isShiftOpen(shift, now))
    throw new ConflictError('shift_unavailable', 'Shift no longer available');
  if (employee.isSuspended)
    throw new ConflictError('account_suspended', `Employee ${employee.id} is suspended`);

  const date = toBusinessDate(shift.start, business.timezone);
  if (!isEmployedOn(employee, date)) {
    throw new ConflictError(
      'employment_ended',
      `The shift's date (${date}) is after employmentEndDate (${employee.employmentEndDate})`,
    );
  }

  const overlapCount = await transaction.$count(
    shifts,
    buildClashingShiftCondition(employee.id, shift),
  );
  if (overlapCount > 0)
    throw new ConflictError('shift_overlap', 'This shift overlaps one that is already rostered');
}

/** A direct offer approves the request at once. A repeat returns the pending or approved request. */
export function requestShift(context: EmployeeContext, shiftId: string): Promise<ShiftRequest> {
  const { business, employee, now } = context;
  return runWithBusinessLock(context, async (transaction) => {
    const shift = await loadShift(transaction, shiftId, buildEligibleShiftCondition(context));
    const approval = await findCurrentApproval(transaction, shift, employee.id);
    if (approval) return approval;

    await assertShiftAssignable(transaction, context, shift, employee);
    const pendingRequest = await findPendingRequest(transaction, shiftId, employee.id);
    if (pendingRequest) return pendingRequest;

    const request = await createPendingRequest(transaction, shift, employee.id, now);
    const managerContext = await findOfferingManagerContext(transaction, context, shift);
    if (managerContext) {
      const title = `${formatFullName(employee)} took the shift`;
      await notifyShiftManagers(transaction, context, shift, title);
      return approveShiftRequest(transaction, managerContext, {
        ...request,
        shift,
        requester: employee,
      });
    }

    const notification = {
      title: shift.employeeId ? 'New cover request' : 'New shift request',
      body: `${formatFullName(employee)} asked for ${describeShiftTime(shift, business.timezone)}`,
      target: { kind: 'posted_shifts' },
    } as const;
    await notifyManagers(transaction, context, request.id, notification, shift);
    return request;
  });
}

export const shiftRequestKind: RequestKind<LoadedShiftRequest, BusinessContext | EmployeeContext> =
  {
    name: 'shift_request',
    notPendingErrorCode: 'request_not_pending',

    async findRequest(transaction, id) {
      const [row] = await transaction
        .select({ request: shiftRequests, shift: shifts, requester: employees })
        .from(shiftRequests)
        .innerJoin(shifts, eq(shifts.id, shiftRequests.shiftId))
        .innerJoin(employees, eq(employees.id, shiftRequests.employeeId))
        .where(eq(shiftRequests.id, id));
      return row && { ...row.request, shift: row.shift, requester: row.requester };
    },

    // The shift's managers decide, because an employee with no location can work anywhere.
    async authorizeDecision(transaction, context, request) {
      const { id, shiftId, employeeId } = request;
      const scopeCondition = and(eq(shifts.id, shiftId), buildShiftScopeCondition(context));
      if ((await transaction.$count(shifts, scopeCondition)) === 0)
        throw new NotFoundError('Request', id);

      const otherDecider = await findOtherDecider(transaction, context, request);
      if (otherDecider === 'manager' && employeeId === context.caller.employeeId)
        throw new ApiError(403, 'own_request', `Another manager must decide request ${id}`);
      if (otherDecider) {
        const decider = otherDecider === 'manager' ? 'a manager' : 'the desktop system';
        throw new ConflictError('wrong_decider', `Only ${decider} decides shift ${shiftId}`);
      }
    },

    async assertDecidable(transaction, context, { shift, requester }, { status }) {
      if (status === 'approved')
        await assertShiftAssignable(transaction, context, shift, requester);
    },

    async applyOutcome(transaction, context, request, { status, reason }) {
      const { id, shift, employeeId } = request;
      const isManagerDecision = status !== 'withdrawn' && 'employee' in context;
      const decidedByName = isManagerDecision ? formatFullName(context.employee) : null;
      const changes = { status, reason: reason || null, decidedByName };
      if (status === 'approved') {
        await transaction
          .update(shiftRequests)
          .set({ decidedByName })
          .where(and(eq(shiftRequests.shiftId, shift.id), eq(shiftRequests.status, 'pending')));
        // This approves `request`, ends the competing ones, and notifies their employees.
        await saveShiftTransitions(transaction, context, [
          assignShift(shift, employeeId, context.now),
        ]);
      }
      await transaction.update(shiftRequests).set(changes).where(eq(shiftRequests.id, id));
      await refreshRequestedStatus(transaction, [shift.id]);
      return { ...request, ...changes };
    },

    describeDecision({ shift: { start, end }, ...request }, { business, now }) {
      // applyOutcome has sent the notification of an approval.
      if (request.status === 'approved' || end <= now.toISOString()) return null;
      return buildRequestUpdateDraft([{ ...request, start, end }], business.timezone);
    },
  };

/** `request` must be pending and assignable, and the manager of `context` authorized. */
export function approveShiftRequest(
  transaction: Database,
  context: EmployeeContext,
  request: LoadedShiftRequest,
): Promise<ShiftRequest> {
  return recordDecision(transaction, context, shiftRequestKind, request, { status: 'approved' });
}
