import { addCalendarDays, toBusinessDate } from '@shiftlark/domain/businessDate';
import { sumMinutesOutsideLeave } from '@shiftlark/domain/hours/shiftLeave';
import { describeLateShifts, type LateShift } from '@shiftlark/domain/lateNotificationText';
import { LATE_THRESHOLD_MINUTES } from '@shiftlark/domain/schemas/team';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt, isNull, lte, ne, not, or, type SQL, sql } from 'drizzle-orm';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import { type Database, runInTransaction } from '../../data/database';
import { businesses } from '../../models/businesses';
import { employees, NAME_COLUMNS } from '../../models/employees';
import { lateShifts, lateSubscriptions } from '../../models/lateNotifications';
import { shifts } from '../../models/shifts';
import { timesheets } from '../../models/timesheets';
import type { EmployeeCaller } from '../access/caller';
import {
  buildCurrentEmployeeCondition,
  buildScopeCondition,
  buildShiftScopeCondition,
} from '../access/managerScope';
import type { BusinessContext, RequestContext } from '../context';
import { insertNotifications, type NotificationDraft } from '../notifications/createNotifications';
import { selectLeavePeriods } from '../roster/leaveQueries';
import { listSubscribedManagers } from './lateSubscriptionService';

/** After an outage, a shift that started longer ago than this causes no notification. */
const MAX_LATE_MINUTES = 45;

/** True when the shift's employee has worked since its start. Open work lasts until it is overdue. */
const WORKED_CONDITION = sql`exists (
  select from ${timesheets}, jsonb_to_recordset(${timesheets.workPeriods}) as work_period(start timestamptz, "end" timestamptz)
  where ${timesheets.employeeId} = ${shifts.employeeId}
    and ${timesheets.date} >= ${shifts.start}::date - 2
    and coalesce(work_period."end", ${timesheets.clockOffOverdueAt}, work_period.start) > ${shifts.start})`;

/** Matches the running shifts that are late at `now`, and are not yet in `lateShifts`. */
function buildNewlyLateCondition(now: Date): SQL | undefined {
  return and(
    gt(shifts.start, subMinutes(now, MAX_LATE_MINUTES).toISOString()),
    lte(shifts.start, subMinutes(now, LATE_THRESHOLD_MINUTES).toISOString()),
    gt(shifts.end, now.toISOString()),
    eq(shifts.status, 'rostered'),
    not(shifts.isCoverNeeded),
    // Someone who was given a shift after its start is not late for it.
    or(isNull(shifts.changedAt), lte(shifts.changedAt, shifts.start)),
    not(WORKED_CONDITION),
    sql`not exists (select from ${lateShifts} where ${lateShifts.shiftId} = ${shifts.id})`,
  );
}

/** Matches the businesses that have a subscribed manager and a newly late shift. */
export function buildLateBusinessCondition({ database, now }: RequestContext): SQL | undefined {
  const subscribedBusinessIds = database
    .select({ id: employees.businessId })
    .from(lateSubscriptions)
    .innerJoin(employees, eq(employees.id, lateSubscriptions.employeeId));
  // Unlike `exists`, a scalar subquery cannot become a join that reads every business's shifts.
  const hasLateShift = database
    .select({ isFound: sql`true` })
    .from(shifts)
    .where(and(eq(shifts.businessId, businesses.id), buildNewlyLateCondition(now)))
    .limit(1);
  return sql`${businesses.id} = any(array${subscribedBusinessIds}) and ${hasLateShift}`;
}

/** Returns the ids that this transaction inserted into `lateShifts`. The order prevents a deadlock. */
async function claimLateShifts(
  transaction: Database,
  { business, now }: BusinessContext,
): Promise<string[]> {
  const rows = await transaction
    .insert(lateShifts)
    .select(
      sql`select ${shifts.id}, ${now.toISOString()}::timestamptz from ${shifts}
        where ${and(eq(shifts.businessId, business.id), buildNewlyLateCondition(now))}
        order by ${shifts.id}`,
    )
    .onConflictDoNothing()
    .returning();
  return rows.map((row) => row.shiftId);
}

/** Lists those of `shiftIds` that the caller's Team today shows, except their own and those with leave. */
async function listReportedShifts(
  transaction: Database,
  context: BusinessContext & { caller: EmployeeCaller },
  shiftIds: string[],
): Promise<LateShift[]> {
  const { business, caller, now } = context;
  const today = toBusinessDate(now, business.timezone);
  const rows = await transaction
    .select({
      id: shifts.id,
      start: shifts.start,
      end: shifts.end,
      location: shifts.location,
      ...NAME_COLUMNS,
      leavePeriods: selectLeavePeriods(transaction, {
        from: addCalendarDays(today, -1),
        to: today,
      }),
    })
    .from(shifts)
    .innerJoin(employees, eq(employees.id, shifts.employeeId))
    .where(
      and(
        buildAnyOfCondition(shifts.id, shiftIds),
        ne(employees.id, caller.employeeId),
        buildCurrentEmployeeCondition(context),
        buildScopeCondition(context),
        buildShiftScopeCondition(context),
      ),
    )
    .orderBy(employees.firstName, employees.lastName);
  return rows.filter(({ start, leavePeriods }) => {
    const firstMinutes = { start, end: addMinutes(start, LATE_THRESHOLD_MINUTES).toISOString() };
    const dueMinutes = sumMinutesOutsideLeave(firstMinutes, leavePeriods, business.timezone);
    return dueMinutes === LATE_THRESHOLD_MINUTES;
  });
}

/** Sends each subscribed manager one notification for all of their newly late shifts. */
export function notifyLateShifts(context: BusinessContext): Promise<void> {
  return runInTransaction(context.database, async (transaction) => {
    const shiftIds = await claimLateShifts(transaction, context);
    const drafts: NotificationDraft[] = [];
    for (const caller of await listSubscribedManagers(transaction, context)) {
      const [firstShift, ...otherShifts] = await listReportedShifts(
        transaction,
        { ...context, caller },
        shiftIds,
      );
      if (!firstShift) continue;
      drafts.push({
        employeeId: caller.employeeId,
        type: 'roster_change',
        refId: firstShift.id,
        target: { kind: 'team_today' },
        ...describeLateShifts([firstShift, ...otherShifts], context.business.timezone),
      });
    }
    await insertNotifications(transaction, context.now, drafts);
  });
}

/** A shift that was detected this long ago can no longer match `buildNewlyLateCondition`. */
export async function deleteOldLateShifts({ database, now }: RequestContext): Promise<void> {
  await database
    .delete(lateShifts)
    .where(lte(lateShifts.detectedAt, subMinutes(now, MAX_LATE_MINUTES).toISOString()));
}
