import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { isShiftOpen } from '@shiftlark/domain/roster/shiftTimes';
import type { Page, PageQuery } from '@shiftlark/domain/schemas/common';
import { getEarliestLeaveDate } from '@shiftlark/domain/schemas/leaveRequest';
import type { ShiftRequest } from '@shiftlark/domain/schemas/shiftRequest';
import type { ShiftWithRequests, TeamLeaveRequest } from '@shiftlark/domain/schemas/teamRequest';
import { and, eq, getTableColumns, gt, gte, sql } from 'drizzle-orm';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import { employees, NAME_COLUMNS } from '../../models/employees';
import { leaveRequests } from '../../models/leaveRequests';
import { shiftRequests } from '../../models/shiftRequests';
import { type ShiftRow, shifts } from '../../models/shifts';
import {
  buildScopeCondition,
  buildShiftScopeCondition,
  findOtherDecider,
} from '../access/managerScope';
import { defineScopedQuery } from '../access/scopedQuery';
import type { EmployeeContext } from '../context';
import { NotFoundError } from '../errors';
import { addClashingShifts } from '../roster/requestClashes';
import { listShiftsWithRequests } from '../roster/shiftsWithRequests';
import { leaveRequestKeyset } from './leaveRequest';

// Prepared, because each manager's poll counts these requests.
const selectPendingRequests = defineScopedQuery('select_shift_requests', (database, context) =>
  database
    .select({ employeeId: shiftRequests.employeeId, shift: shifts })
    .from(shiftRequests)
    .innerJoin(shifts, eq(shifts.id, shiftRequests.shiftId))
    .where(
      and(
        eq(shiftRequests.status, 'pending'),
        buildShiftScopeCondition(context),
        gt(shifts.end, sql.placeholder('now')),
      ),
    ),
);

/** Loads the pending requests for the shifts in the caller's scope that can still be filled. */
async function loadOpenRequests(
  context: EmployeeContext,
): Promise<{ employeeId: string; shift: ShiftRow }[]> {
  const requests = await selectPendingRequests(context, { now: context.now.toISOString() });
  return requests.filter(({ shift }) => isShiftOpen(shift, context.now));
}

export async function countDecidableRequests(context: EmployeeContext): Promise<number> {
  if (context.caller.kind !== 'manager') return 0;
  let requestCount = 0;
  for (const request of await loadOpenRequests(context)) {
    if (!(await findOtherDecider(context.database, context, request))) requestCount += 1;
  }
  return requestCount;
}

export async function listRequestedShifts(
  context: EmployeeContext,
  { cursor }: PageQuery,
): Promise<Page<ShiftWithRequests>> {
  const shiftIds = (await loadOpenRequests(context)).map(({ shift }) => shift.id);
  return listShiftsWithRequests(context, buildAnyOfCondition(shifts.id, shiftIds), cursor);
}

export async function getTeamShiftRequest(
  context: EmployeeContext,
  id: string,
): Promise<ShiftRequest> {
  const [request] = await context.database
    .select(getTableColumns(shiftRequests))
    .from(shiftRequests)
    .innerJoin(shifts, eq(shifts.id, shiftRequests.shiftId))
    .where(and(eq(shiftRequests.id, id), buildShiftScopeCondition(context)));
  if (!request) throw new NotFoundError('Request', id);
  return request;
}

/** Lists the pending leave requests of the employees in the caller's scope, earliest leave first. */
export async function listTeamLeaveRequests(
  context: EmployeeContext,
  { cursor }: PageQuery,
): Promise<Page<TeamLeaveRequest>> {
  const { database, business, now } = context;
  const rows = await database
    .select({
      ...getTableColumns(leaveRequests),
      employee: NAME_COLUMNS,
    })
    .from(leaveRequests)
    .innerJoin(employees, eq(employees.id, leaveRequests.employeeId))
    .where(
      and(
        buildScopeCondition(context),
        eq(leaveRequests.status, 'pending'),
        gte(leaveRequests.end, getEarliestLeaveDate(toBusinessDate(now, business.timezone))),
        leaveRequestKeyset.buildCursorCondition(cursor),
      ),
    )
    .orderBy(...leaveRequestKeyset.orderBy)
    .limit(leaveRequestKeyset.limit);

  const requests = await addClashingShifts(database, business.timezone, rows);
  return leaveRequestKeyset.buildPage(
    requests.map(({ clashingShifts = [], ...request }) => ({
      ...request,
      clashingShiftCount: clashingShifts.length,
    })),
  );
}
