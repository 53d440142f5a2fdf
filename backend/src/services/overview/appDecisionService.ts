import type { Page, PageQuery } from '@shiftlark/domain/schemas/common';
import type { ExportedShiftRequest } from '@shiftlark/domain/schemas/exportBatch';
import type { AppDecision } from '@shiftlark/domain/schemas/overview';
import { subDays } from 'date-fns/subDays';
import { and, eq, exists, gt, inArray, isNotNull, isNull, or, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { groupBy } from 'es-toolkit';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import { employees, NAME_COLUMNS } from '../../models/employees';
import { shiftRequests } from '../../models/shiftRequests';
import { type ShiftRow, shifts } from '../../models/shifts';
import type { BusinessContext } from '../context';
import { findRequests } from '../exports/requestExport';
import { shiftKeyset } from '../roster/shiftQueries';

/** Longer than a pay period, so that a shift is still listed on its pay day. */
const RETENTION_DAY_COUNT = 45;
/** A decline needs no action, so it is listed only long enough to be noticed. */
const DECLINE_RETENTION_DAY_COUNT = 7;

const coveredEmployees = alias(employees, 'covered_employees');
const coverRequests = alias(shiftRequests, 'cover_requests');

/** Matches the shifts that end after `minEnd`, and whose last change is a manager's and unpublished. */
function buildManagerDecisionCondition(
  { database, business }: BusinessContext,
  minEnd: string,
): SQL {
  const recentCondition = and(eq(shifts.businessId, business.id), gt(shifts.end, minEnd));
  // A publish that lists a posted shift changes its `source`.
  const postedShiftIds = database
    .select({ id: shifts.id })
    .from(shifts)
    .where(and(recentCondition, eq(shifts.source, 'app')));

  // Giving a shift back empties `formerEmployeeIds`, although its cover may have been entered by hand.
  const reversedCover = database
    .select({ id: coverRequests.id })
    .from(coverRequests)
    .where(
      and(
        eq(coverRequests.shiftId, shifts.id),
        eq(coverRequests.coveredEmployeeId, shifts.employeeId),
        eq(coverRequests.status, 'approved'),
      ),
    );
  const filledShiftIds = database
    .select({ id: shifts.id })
    .from(shiftRequests)
    .innerJoin(shifts, eq(shifts.id, shiftRequests.shiftId))
    .where(
      and(
        recentCondition,
        eq(shifts.status, 'rostered'),
        eq(shifts.employeeId, shiftRequests.employeeId),
        eq(shiftRequests.status, 'approved'),
        isNotNull(shiftRequests.decidedByName),
        or(sql`${shifts.formerEmployeeIds} <> '[]'`, exists(reversedCover)),
      ),
    );
  return inArray(shifts.id, postedShiftIds.union(filledShiftIds));
}

function getOutcome({ status, employeeId }: ShiftRow): AppDecision['outcome'] {
  if (status === 'cancelled') return 'cancelled';
  return employeeId ? 'filled' : 'posted';
}

async function loadApprovals(
  { database }: BusinessContext,
  shiftIds: string[],
): Promise<Record<string, AppDecision['approvals']>> {
  const approvals = await database
    .select({
      shiftId: shiftRequests.shiftId,
      requestId: shiftRequests.id,
      employee: NAME_COLUMNS,
      coveredEmployee: {
        firstName: coveredEmployees.firstName,
        lastName: coveredEmployees.lastName,
      },
      decidedByName: shiftRequests.decidedByName,
    })
    .from(shiftRequests)
    .innerJoin(employees, eq(employees.id, shiftRequests.employeeId))
    .leftJoin(coveredEmployees, eq(coveredEmployees.id, shiftRequests.coveredEmployeeId))
    .where(
      and(
        buildAnyOfCondition(shiftRequests.shiftId, shiftIds),
        eq(shiftRequests.status, 'approved'),
      ),
    )
    .orderBy(shiftRequests.createdAt);
  return groupBy(approvals, (approval) => approval.shiftId);
}

export async function listAppDecisions(
  context: BusinessContext,
  { cursor }: PageQuery,
): Promise<Page<AppDecision>> {
  const minEnd = subDays(context.now, RETENTION_DAY_COUNT).toISOString();
  const rows = await context.database
    .select()
    .from(shifts)
    .where(
      and(buildManagerDecisionCondition(context, minEnd), shiftKeyset.buildCursorCondition(cursor)),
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
      isPosted: shift.source === 'app',
      approvals: approvalsByShiftId[shift.id] ?? [],
    })),
  );
}

/** Lists the requests for recent and upcoming published shifts that a manager declined. */
export async function listAppDeclines(
  context: BusinessContext,
): Promise<Page<ExportedShiftRequest>> {
  const { database, business, now } = context;
  const rows = await database
    .select({ id: shiftRequests.id })
    .from(shiftRequests)
    .innerJoin(shifts, eq(shifts.id, shiftRequests.shiftId))
    .where(
      and(
        eq(shifts.businessId, business.id),
        gt(shifts.end, subDays(now, DECLINE_RETENTION_DAY_COUNT).toISOString()),
        eq(shiftRequests.status, 'declined'),
        isNull(shiftRequests.endReason),
        isNotNull(shiftRequests.decidedByName),
      ),
    );
  const ids = rows.map((row) => row.id);
  return { items: (await findRequests(context, ids)).shiftRequests, nextCursor: null };
}
