import { toInstant } from '@shiftlark/domain/businessDate';
import { getClashDateRange, isLeaveDuringShift } from '@shiftlark/domain/roster/shiftClashes';
import type { Interval } from '@shiftlark/domain/roster/shiftTimes';
import { LEAVE_DETAIL_NAMES } from '@shiftlark/domain/schemas/leaveBlock';
import type { LeaveRequest } from '@shiftlark/domain/schemas/leaveRequest';
import type { ShiftDetails } from '@shiftlark/domain/schemas/shift';
import type { ClashingLeave, ShiftRequest } from '@shiftlark/domain/schemas/shiftRequest';
import { and, eq, gt } from 'drizzle-orm';
import { groupBy, pick, uniq } from 'es-toolkit';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { shifts } from '../../models/shifts';
import { loadActiveLeaveBlocks, loadPendingLeaveRequests } from './leaveQueries';

/** Gives each pending one of `requests` its employee's leave and pending leave requests during its shift. */
export async function addClashingLeave<Request extends ShiftRequest & { shift: Interval }>(
  database: Database,
  timezone: string,
  requests: Request[],
): Promise<(Request & { clashingLeave?: ClashingLeave[] })[]> {
  const pendingRequests = requests.filter((request) => request.status === 'pending');
  const [firstStart] = pendingRequests.map(({ shift }) => shift.start).sort();
  const lastEnd = pendingRequests
    .map(({ shift }) => shift.end)
    .sort()
    .at(-1);
  if (!firstStart || !lastEnd) return requests;

  const employeeIds = uniq(pendingRequests.map((request) => request.employeeId));
  const range = getClashDateRange({ start: firstStart, end: lastEnd }, timezone);
  const blocks = await loadActiveLeaveBlocks(database, employeeIds, range);
  const leaveByEmployeeId = groupBy(
    [...blocks, ...(await loadPendingLeaveRequests(database, employeeIds))],
    (leave) => leave.employeeId,
  );
  return requests.map((request) => {
    if (request.status !== 'pending') return request;
    const clashingLeave = (leaveByEmployeeId[request.employeeId] ?? [])
      .filter((leave) => isLeaveDuringShift(leave, request.shift, timezone))
      .map((leave) => ({ ...pick(leave, LEAVE_DETAIL_NAMES), isPending: 'status' in leave }));
    return { ...request, clashingLeave };
  });
}

/** Gives each pending one of `requests` its employee's rostered shifts during the leave. */
export async function addClashingShifts<Request extends LeaveRequest>(
  database: Database,
  timezone: string,
  requests: Request[],
): Promise<(Request & { clashingShifts?: Omit<ShiftDetails, 'notes'>[] })[]> {
  const pendingRequests = requests.filter((request) => request.status === 'pending');
  const [firstDate] = pendingRequests.map((request) => request.start).sort();
  if (!firstDate) return requests;

  const rosteredShifts = await database
    .select()
    .from(shifts)
    .where(
      and(
        buildAnyOfCondition(
          shifts.employeeId,
          uniq(pendingRequests.map((request) => request.employeeId)),
        ),
        gt(shifts.end, toInstant(firstDate, '00:00', timezone)),
        eq(shifts.status, 'rostered'),
      ),
    )
    .orderBy(shifts.start);
  const shiftsByEmployeeId = groupBy(rosteredShifts, (shift) => shift.employeeId ?? '');
  return requests.map((request) => {
    if (request.status !== 'pending') return request;
    const clashingShifts = (shiftsByEmployeeId[request.employeeId] ?? [])
      .filter((shift) => isLeaveDuringShift(request, shift, timezone))
      .map((shift) => pick(shift, ['start', 'end', 'role', 'location']));
    return { ...request, clashingShifts };
  });
}
