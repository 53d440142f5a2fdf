import type { PersonName } from '@shiftlark/domain/personName';
import { areLeavePeriodsOverlapping, getLeaveTypeKey } from '@shiftlark/domain/roster/leavePeriods';
import type { ExportedLeaveRequest } from '@shiftlark/domain/schemas/exportBatch';
import type {
  ColleagueLeave,
  PendingLeaveRequest,
  PendingRequests,
} from '@shiftlark/domain/schemas/overview';
import type { RosterRequest } from '@shiftlark/domain/schemas/request';
import { and, eq, getTableColumns, gte, inArray, lte, not } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import { detailChanges } from '../../models/detailChanges';
import { employees, NAME_COLUMNS } from '../../models/employees';
import { leaveBalances } from '../../models/leaveBalances';
import { leaveBlocks } from '../../models/leaveBlocks';
import { leaveRequests } from '../../models/leaveRequests';
import { shiftRequests } from '../../models/shiftRequests';
import { shifts } from '../../models/shifts';
import type { BusinessContext } from '../context';
import { findRequests } from '../exports/requestExport';
import { addWeekMinutes } from '../roster/weekMinutes';

const MAX_COLLEAGUE_LEAVE_COUNT = 5;

type RequestReference = Omit<RosterRequest, 'status'> & PersonName;

/** Lists every request that the desktop system has to decide, oldest first. */
export async function listPendingRequestReferences({
  database,
  business,
}: BusinessContext): Promise<RequestReference[]> {
  const publishedShiftIds = database
    .select({ id: shifts.id })
    .from(shifts)
    .where(eq(shifts.source, 'desktop'));
  const sources = [
    { table: detailChanges },
    { table: leaveRequests },
    { table: shiftRequests, condition: inArray(shiftRequests.shiftId, publishedShiftIds) },
  ];

  const references: RequestReference[] = [];
  for (const { table, condition } of sources) {
    const rows = await database
      .select({
        id: table.id,
        employeeId: table.employeeId,
        createdAt: table.createdAt,
        ...NAME_COLUMNS,
      })
      .from(table)
      .innerJoin(employees, eq(employees.id, table.employeeId))
      .where(and(eq(employees.businessId, business.id), eq(table.status, 'pending'), condition));
    references.push(...rows);
  }
  return sortBy(references, ['createdAt']);
}

/** Loads the business's leave blocks and pending leave requests that are near the dates of `requests`. */
async function loadBusinessLeave(
  { database, business }: BusinessContext,
  requests: ExportedLeaveRequest[],
): Promise<(ColleagueLeave & { employeeId: string })[]> {
  const dates = requests.flatMap(({ start, end }) => [start, end]).sort();
  const [firstDate, lastDate] = [dates.at(0), dates.at(-1)];
  if (!firstDate || !lastDate) return [];

  const sources = [
    { table: leaveBlocks, condition: not(leaveBlocks.isCancelled), isPending: false },
    { table: leaveRequests, condition: eq(leaveRequests.status, 'pending'), isPending: true },
  ];
  const businessLeave = [];
  for (const { table, condition, isPending } of sources) {
    const rows = await database
      .select({ ...getTableColumns(table), ...NAME_COLUMNS })
      .from(table)
      .innerJoin(employees, eq(employees.id, table.employeeId))
      .where(
        and(
          eq(employees.businessId, business.id),
          gte(table.end, firstDate),
          lte(table.start, lastDate),
          condition,
        ),
      )
      .orderBy(table.kind, table.start);
    businessLeave.push(rows.map((row) => ({ ...row, isPending })));
  }
  return businessLeave.flat();
}

function isLeaveDuringRequest(leave: ColleagueLeave, request: ExportedLeaveRequest): boolean {
  if (leave.end < request.start || request.end < leave.start) return false;
  const needsIntervals =
    leave.weekdays ?? request.weekdays ?? (leave.startTime && request.startTime);
  return !needsIntervals || areLeavePeriodsOverlapping(leave, request);
}

async function addLeaveContext(
  context: BusinessContext,
  requests: ExportedLeaveRequest[],
): Promise<PendingLeaveRequest[]> {
  const businessLeave = await loadBusinessLeave(context, requests);
  const balances = await context.database
    .select()
    .from(leaveBalances)
    .where(
      buildAnyOfCondition(
        leaveBalances.employeeId,
        requests.map((request) => request.employeeId),
      ),
    );

  return requests.map((request) => {
    const balance = balances.find(
      ({ employeeId, type }) =>
        employeeId === request.employeeId &&
        getLeaveTypeKey({ kind: 'leave', type }) === getLeaveTypeKey(request),
    );
    const otherAbsences = businessLeave.filter(
      (leave) => leave.employeeId !== request.employeeId && isLeaveDuringRequest(leave, request),
    );
    return {
      ...request,
      balance: balance ?? null,
      otherAbsences: otherAbsences.slice(0, MAX_COLLEAGUE_LEAVE_COUNT),
      otherAbsenceCount: otherAbsences.length,
    };
  });
}

/** Returns the pending requests, with what someone who decides them needs to know. */
export async function listPendingRequests(context: BusinessContext): Promise<PendingRequests> {
  const references = await listPendingRequestReferences(context);
  const requests = await findRequests(
    context,
    references.map(({ id }) => id),
  );
  return {
    ...requests,
    leaveRequests: await addLeaveContext(context, requests.leaveRequests),
    shiftRequests: await addWeekMinutes(context, requests.shiftRequests),
  };
}
