import type { Page, PageQuery } from '@shiftlark/domain/schemas/common';
import type { AppDecision } from '@shiftlark/domain/schemas/overview';
import { subDays } from 'date-fns/subDays';
import { and, eq, gt, gte, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import { auditEntries } from '../../models/auditEntries';
import { employees } from '../../models/employees';
import { shiftRequests } from '../../models/shiftRequests';
import { type ShiftRow, shifts } from '../../models/shifts';
import type { BusinessContext } from '../context';
import { shiftKeyset } from '../roster/shiftQueries';

/** Longer than a pay period, so that a shift is still listed on its pay day. */
const RETENTION_DAY_COUNT = 45;

const coveredEmployees = alias(employees, 'covered_employees');
const managers = alias(employees, 'managers');

/**
 * Matches a shift whose state a manager decided, and that the desktop system has not published
 * since. A publish that lists a posted shift changes its `source`.
 */
function buildManagerDecisionCondition(): SQL {
  return eq(shifts.source, 'app');
}

function getOutcome({ status, employeeId }: ShiftRow): AppDecision['outcome'] {
  if (status === 'cancelled') return 'cancelled';
  return employeeId ? 'filled' : 'posted';
}

/** Returns the last approval of each of `shiftIds` that has one. */
async function loadApprovals(
  { database, business }: BusinessContext,
  shiftIds: string[],
): Promise<Map<string, AppDecision['approval']>> {
  const approvals = await database
    .select({
      shiftId: shiftRequests.shiftId,
      requestId: shiftRequests.id,
      employee: { firstName: employees.firstName, lastName: employees.lastName },
      coveredEmployee: {
        firstName: coveredEmployees.firstName,
        lastName: coveredEmployees.lastName,
      },
      manager: { firstName: managers.firstName, lastName: managers.lastName },
    })
    .from(shiftRequests)
    .innerJoin(employees, eq(employees.id, shiftRequests.employeeId))
    .leftJoin(coveredEmployees, eq(coveredEmployees.id, shiftRequests.coveredEmployeeId))
    .leftJoin(
      auditEntries,
      and(
        eq(auditEntries.businessId, business.id),
        gte(auditEntries.createdAt, shiftRequests.createdAt),
        eq(auditEntries.recordId, shiftRequests.id),
        eq(auditEntries.action, 'shift_request.approved'),
      ),
    )
    .leftJoin(managers, eq(managers.id, auditEntries.actorEmployeeId))
    .where(
      and(
        buildAnyOfCondition(shiftRequests.shiftId, shiftIds),
        eq(shiftRequests.status, 'approved'),
      ),
    )
    .orderBy(shiftRequests.createdAt);
  return new Map(approvals.map((approval) => [approval.shiftId, approval]));
}

export async function listAppDecisions(
  context: BusinessContext,
  { cursor }: PageQuery,
): Promise<Page<AppDecision>> {
  const { database, business, now } = context;
  const rows = await database
    .select()
    .from(shifts)
    .where(
      and(
        eq(shifts.businessId, business.id),
        buildManagerDecisionCondition(),
        gt(shifts.end, subDays(now, RETENTION_DAY_COUNT).toISOString()),
        shiftKeyset.buildCursorCondition(cursor),
      ),
    )
    .orderBy(...shiftKeyset.orderBy)
    .limit(shiftKeyset.limit);

  const approvalsByShiftId = await loadApprovals(
    context,
    rows.map((shift) => shift.id),
  );
  return shiftKeyset.buildPage(
    rows.map((shift) => ({
      ...shift,
      outcome: getOutcome(shift),
      approval: approvalsByShiftId.get(shift.id) ?? null,
    })),
  );
}
