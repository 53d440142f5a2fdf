import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { Page } from '@shiftlark/domain/schemas/common';
import { isEmployedOn } from '@shiftlark/domain/schemas/employee';
import type { ShiftWithRequests, TeamShiftRequest } from '@shiftlark/domain/schemas/teamRequest';
import { and, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import { compact, groupBy, keyBy, pick } from 'es-toolkit';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import { employees, NAME_COLUMNS } from '../../models/employees';
import { shiftRequests } from '../../models/shiftRequests';
import { shifts } from '../../models/shifts';
import {
  buildScopeCondition,
  buildShiftScopeCondition,
  findOtherDecider,
} from '../access/managerScope';
import type { EmployeeContext } from '../context';
import { addClashingLeave } from './requestClashes';
import { shiftKeyset } from './shiftQueries';
import { addWeekMinutes } from './weekMinutes';

/** Loads the pending and approved requests for `shiftIds`, oldest first. */
async function loadRequests(
  context: EmployeeContext,
  shiftIds: string[],
): Promise<TeamShiftRequest[]> {
  const { database, business } = context;
  const rows = await database
    .select({
      ...getTableColumns(shiftRequests),
      shift: pick(shifts, ['start', 'end', 'location', 'source']),
      employee: { ...NAME_COLUMNS, employmentEndDate: employees.employmentEndDate },
      isEmployeeInScope: buildScopeCondition(context).mapWith(Boolean),
    })
    .from(shiftRequests)
    .innerJoin(shifts, eq(shifts.id, shiftRequests.shiftId))
    .innerJoin(employees, eq(employees.id, shiftRequests.employeeId))
    .where(
      and(
        buildAnyOfCondition(shiftRequests.shiftId, shiftIds),
        inArray(shiftRequests.status, ['pending', 'approved']),
      ),
    )
    .orderBy(shiftRequests.createdAt, shiftRequests.id);

  const detailedRows = await addClashingLeave(
    database,
    business.timezone,
    await addWeekMinutes(
      context,
      rows.filter((row) => row.status === 'pending' && row.isEmployeeInScope),
    ),
  );
  const detailedRowsById = keyBy(detailedRows, (row) => row.id);

  const requests: TeamShiftRequest[] = [];
  for (const row of rows) {
    const date = toBusinessDate(row.shift.start, business.timezone);
    requests.push({
      ...(detailedRowsById[row.id] ?? row),
      isAfterEmployment: !isEmployedOn(row.employee, date),
      otherDecider: await findOtherDecider(database, context, row),
    });
  }
  return requests;
}

/** Drops the approvals that a later cover has superseded. */
function selectCurrentRequests(
  assigneeId: string | null,
  requests: TeamShiftRequest[],
): TeamShiftRequest[] {
  return compact([
    requests.findLast((request) => request.employeeId === assigneeId),
    ...requests.filter((request) => request.status === 'pending'),
  ]);
}

/** Lists the shifts in the caller's scope that match `condition`, earliest first. */
export async function listShiftsWithRequests(
  context: EmployeeContext,
  condition: SQL | undefined,
  cursor: string | undefined,
): Promise<Page<ShiftWithRequests>> {
  const rows = await context.database
    .select({ ...getTableColumns(shifts), employee: NAME_COLUMNS })
    .from(shifts)
    .leftJoin(employees, eq(employees.id, shifts.employeeId))
    .where(
      and(buildShiftScopeCondition(context), condition, shiftKeyset.buildCursorCondition(cursor)),
    )
    .orderBy(...shiftKeyset.orderBy)
    .limit(shiftKeyset.limit);

  const shiftIds = rows.map((shift) => shift.id);
  const requestsByShiftId = groupBy(
    await loadRequests(context, shiftIds),
    ({ shiftId }) => shiftId,
  );
  return shiftKeyset.buildPage(
    rows.map((shift) => ({
      ...shift,
      requests: selectCurrentRequests(shift.employeeId, requestsByShiftId[shift.id] ?? []),
    })),
  );
}
