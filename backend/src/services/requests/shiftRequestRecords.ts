import { randomUUID } from 'node:crypto';

import { and, desc, eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { Database } from '../../data/database';
import { type ShiftRequestRow, shiftRequests } from '../../models/shiftRequests';
import type { ShiftRow } from '../../models/shifts';
import { refreshRequestedStatus } from '../roster/pendingShiftRequests';

async function findLatestRequest(
  transaction: Database,
  { shiftId, employeeId, status }: Pick<ShiftRequestRow, 'shiftId' | 'employeeId' | 'status'>,
): Promise<ShiftRequestRow | undefined> {
  const [request] = await transaction
    .select()
    .from(shiftRequests)
    .where(
      and(
        eq(shiftRequests.shiftId, shiftId),
        eq(shiftRequests.employeeId, employeeId),
        eq(shiftRequests.status, status),
      ),
    )
    .orderBy(desc(shiftRequests.createdAt))
    .limit(1);
  return request;
}

export function findPendingRequest(
  transaction: Database,
  shiftId: string,
  employeeId: string,
): Promise<ShiftRequestRow | undefined> {
  return findLatestRequest(transaction, { shiftId, employeeId, status: 'pending' });
}

/** Returns the request that gave `shift` to `employeeId`, unless they have since lost or offered it. */
export async function findCurrentApproval(
  transaction: Database,
  shift: ShiftRow,
  employeeId: string,
): Promise<ShiftRequestRow | undefined> {
  if (shift.status !== 'rostered' || shift.employeeId !== employeeId || shift.isOfferedForCover)
    return undefined;
  return findLatestRequest(transaction, { shiftId: shift.id, employeeId, status: 'approved' });
}

export async function createPendingRequest(
  transaction: Database,
  shift: ShiftRow,
  employeeId: string,
  now: Date,
): Promise<ShiftRequestRow> {
  const request: ShiftRequestRow = {
    id: randomUUID(),
    shiftId: shift.id,
    employeeId,
    status: 'pending',
    requestedShift: pick(shift, ['start', 'end', 'role', 'location']),
    coveredEmployeeId: shift.employeeId,
    createdAt: now.toISOString(),
    endReason: null,
    reason: null,
    decidedByName: null,
    isExported: false,
  };
  await transaction.insert(shiftRequests).values(request);
  await refreshRequestedStatus(transaction, [shift.id]);
  return request;
}
