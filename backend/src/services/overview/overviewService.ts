import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { DueHours, Overview } from '@shiftlark/domain/schemas/overview';
import { and, desc, eq, lte, max, ne, not, sql } from 'drizzle-orm';

import { employees } from '../../models/employees';
import { leaveBalances } from '../../models/leaveBalances';
import { leaveBlocks } from '../../models/leaveBlocks';
import { paySlips } from '../../models/paySlips';
import { shifts } from '../../models/shifts';
import { timesheetRevisions } from '../../models/timesheetRevisions';
import { buildReadyForPayrollCondition, timesheets } from '../../models/timesheets';
import { workSites } from '../../models/workSites';
import type { BusinessContext } from '../context';
import { listCurrentLeaveEndings } from '../exports/leaveEndingExport';
import { listPendingRequestReferences } from './pendingRequestService';

async function findLastRosterDate({ database, business }: BusinessContext): Promise<string | null> {
  const [shift] = await database
    .select({ start: shifts.start })
    .from(shifts)
    .where(
      and(
        eq(shifts.businessId, business.id),
        eq(shifts.source, 'desktop'),
        ne(shifts.status, 'cancelled'),
      ),
    )
    .orderBy(desc(shifts.start))
    .limit(1);
  return shift ? toBusinessDate(shift.start, business.timezone) : null;
}

async function findLastLeaveDate({ database, business }: BusinessContext): Promise<string | null> {
  const [row] = await database
    .select({ date: max(leaveBlocks.end) })
    .from(leaveBlocks)
    .where(and(eq(leaveBlocks.businessId, business.id), not(leaveBlocks.isCancelled)));
  return row?.date ?? null;
}

async function findBalanceDate({ database, business }: BusinessContext): Promise<string | null> {
  const [row] = await database
    .select({ date: max(leaveBalances.asOf) })
    .from(leaveBalances)
    .innerJoin(employees, eq(employees.id, leaveBalances.employeeId))
    .where(eq(employees.businessId, business.id));
  return row?.date ?? null;
}

/** Reads one slip for each employee, so the cost does not grow with the number of pay runs. */
async function findLastPayRun({
  database,
  business,
}: BusinessContext): Promise<Overview['lastPayRun']> {
  const lastSlip = database
    .select({
      periodStart: paySlips.periodStart,
      periodEnd: paySlips.periodEnd,
      payDate: paySlips.payDate,
    })
    .from(paySlips)
    .where(and(eq(paySlips.employeeId, employees.id), not(paySlips.isVoided)))
    .orderBy(desc(paySlips.payDate))
    .limit(1)
    .as('last_slip');
  const [payRun] = await database
    .select({
      periodStart: lastSlip.periodStart,
      periodEnd: lastSlip.periodEnd,
      payDate: lastSlip.payDate,
    })
    .from(employees)
    .innerJoinLateral(lastSlip, sql`true`)
    .where(eq(employees.businessId, business.id))
    .orderBy(desc(lastSlip.payDate))
    .limit(1);
  return payRun ?? null;
}

export async function getOverview(context: BusinessContext): Promise<Overview> {
  const { database, business } = context;
  const pendingRequests = await listPendingRequestReferences(context);
  return {
    pendingRequestCount: pendingRequests.length,
    oldestRequest: pendingRequests[0] ?? null,
    leaveEndings: await listCurrentLeaveEndings(context),
    lastRosterDate: await findLastRosterDate(context),
    lastLeaveDate: await findLastLeaveDate(context),
    balanceDate: await findBalanceDate(context),
    lastPayRun: await findLastPayRun(context),
    workSiteCount: await database.$count(workSites, eq(workSites.businessId, business.id)),
  };
}

export async function sumDueHours(
  { database, business }: BusinessContext,
  endDate: string,
): Promise<DueHours> {
  const exportedMinutes = database
    .select({ minutes: timesheetRevisions.workedMinutes })
    .from(timesheetRevisions)
    .where(eq(timesheetRevisions.timesheetId, timesheets.id))
    .orderBy(desc(timesheetRevisions.revision))
    .limit(1);
  const readyCondition = buildReadyForPayrollCondition();
  const [totals] = await database
    .select({
      readyMinutes: sql<
        number | null
      >`(sum(${timesheets.workedMinutes} - coalesce(${exportedMinutes}, 0))
        filter (where ${readyCondition}))::int`,
      reviewDayCount: sql<number>`(count(*) filter (where not (${readyCondition})))::int`,
    })
    .from(timesheets)
    .innerJoin(employees, eq(employees.id, timesheets.employeeId))
    .where(
      and(
        eq(employees.businessId, business.id),
        ne(timesheets.status, 'exported'),
        lte(timesheets.date, endDate),
      ),
    );
  return { readyMinutes: totals?.readyMinutes ?? 0, reviewDayCount: totals?.reviewDayCount ?? 0 };
}
