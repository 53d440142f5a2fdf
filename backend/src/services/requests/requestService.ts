import type { Shift } from '@shiftlark/domain/schemas/shift';
import { without } from 'es-toolkit';

import type { Database } from '../../data/database';
import {
  assertCanDecideFor,
  findAccessibleEmployee,
  listManagerIds,
  listShiftManagerIds,
} from '../access/managerScope';
import { writeAuditEntry } from '../auditLog';
import type { BusinessContext, EmployeeContext } from '../context';
import { ConflictError, NotFoundError } from '../errors';
import { runWithBusinessLock } from '../locks';
import {
  createNotifications,
  type NotificationContent,
} from '../notifications/createNotifications';

interface StoredRequest {
  id: string;
  employeeId: string;
  status: string;
}

interface RequestOutcome<Request extends StoredRequest> {
  status: Exclude<Request['status'], 'pending'> | 'withdrawn';
  reason?: string | null;
}

/** The parts of the lifecycle that differ between the four kinds of request. */
export interface RequestKind<Request extends StoredRequest, Context = BusinessContext> {
  /** The prefix of the audit log's `action`. */
  name: string;
  notPendingErrorCode: string;
  ownRequestErrorCode?: 'own_timesheet';
  findRequest: (transaction: Database, id: string) => Promise<Request | undefined>;
  /** Replaces the check that the caller may decide for the request's employee. */
  authorizeDecision?: (transaction: Database, context: Context, request: Request) => Promise<void>;
  /** Runs before the pending check, so its more specific error takes precedence. */
  assertDecidable?: (
    transaction: Database,
    context: Context,
    request: Request,
    outcome: RequestOutcome<Request>,
  ) => Promise<void>;
  /** Stores `outcome` on the pending `request`, applies an approval, and returns the new values. */
  applyOutcome: (
    transaction: Database,
    context: Context,
    request: Request,
    outcome: RequestOutcome<Request>,
  ) => Promise<Request>;
  /** Returns the requester's notification of a decided `request`, or null to send none. */
  describeDecision: (request: Request, context: Context) => NotificationContent | null;
}

function assertPending({ id, status }: StoredRequest, errorCode: string): void {
  if (status !== 'pending')
    throw new ConflictError(errorCode, `Request ${id} is already ${status}`);
}

/** Notifies the managers of `shift`, or else the caller's managers, of the caller's new request. */
export async function notifyManagers(
  transaction: Database,
  context: EmployeeContext,
  requestId: string,
  content: NotificationContent,
  shift?: Pick<Shift, 'location'>,
): Promise<void> {
  const managerIds = shift
    ? without(await listShiftManagerIds(transaction, context, shift), context.employee.id)
    : await listManagerIds(transaction, context, context.employee.id);
  await createNotifications(
    transaction,
    context.now,
    managerIds.map((employeeId) => ({
      ...content,
      employeeId,
      type: 'request_update',
      refId: requestId,
    })),
  );
}

/** Applies, audits and notifies. `request` must be pending, and the caller authorized. */
export async function recordDecision<
  Request extends StoredRequest,
  Context extends BusinessContext,
>(
  transaction: Database,
  context: Context,
  kind: RequestKind<Request, Context>,
  request: Request,
  decision: RequestOutcome<Request>,
): Promise<Request> {
  const { id, employeeId } = request;
  const decidedRequest = await kind.applyOutcome(transaction, context, request, decision);
  await writeAuditEntry(transaction, context, {
    action: `${kind.name}.${decision.status}`,
    subjectEmployeeId: employeeId,
    recordId: id,
  });
  const content = kind.describeDecision(decidedRequest, context);
  if (content && employeeId !== context.caller.employeeId) {
    await createNotifications(transaction, context.now, [
      { ...content, employeeId, type: 'request_update', refId: id },
    ]);
  }
  return decidedRequest;
}

async function authorizeDecision<Request extends StoredRequest, Context extends BusinessContext>(
  transaction: Database,
  context: Context,
  kind: RequestKind<Request, Context>,
  request: Request,
): Promise<void> {
  if (kind.authorizeDecision) return kind.authorizeDecision(transaction, context, request);
  if (!(await findAccessibleEmployee(transaction, context, request.employeeId)))
    throw new NotFoundError('Request', request.id);
  await assertCanDecideFor(transaction, context, request.employeeId, kind.ownRequestErrorCode);
}

/** The first decision stands. Repeating it changes nothing, so a lost response can be retried. */
export function decideRequest<Request extends StoredRequest, Context extends BusinessContext>(
  context: Context,
  kind: RequestKind<Request, Context>,
  id: string,
  decision: RequestOutcome<Request>,
): Promise<Request> {
  return runWithBusinessLock(context, async (transaction) => {
    const request = await kind.findRequest(transaction, id);
    if (!request) throw new NotFoundError('Request', id);
    await authorizeDecision(transaction, context, kind, request);
    if (request.status === decision.status) return request;

    await kind.assertDecidable?.(transaction, context, request, decision);
    assertPending(request, kind.notPendingErrorCode);
    return recordDecision(transaction, context, kind, request, decision);
  });
}

/** Withdraws one of the caller's own requests. A repeated withdrawal changes nothing. */
export function withdrawRequest<Request extends StoredRequest>(
  context: EmployeeContext,
  kind: RequestKind<Request, EmployeeContext>,
  id: string,
): Promise<Request> {
  return runWithBusinessLock(context, async (transaction) => {
    const request = await kind.findRequest(transaction, id);
    if (request?.employeeId !== context.employee.id) throw new NotFoundError('Request', id);
    if (request.status === 'withdrawn') return request;

    assertPending(request, kind.notPendingErrorCode);
    return kind.applyOutcome(transaction, context, request, { status: 'withdrawn' });
  });
}
