import { toBusinessDate, toInstantRange } from '@shiftlark/domain/businessDate';
import { rankCandidates } from '@shiftlark/domain/roster/cover';
import { getClashDateRange, isLeaveDuringShift } from '@shiftlark/domain/roster/shiftClashes';
import { type CoverCandidate, ROLE_HISTORY_WEEK_COUNT } from '@shiftlark/domain/schemas/cover';
import type { LeavePeriod } from '@shiftlark/domain/schemas/leaveBlock';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import { subWeeks } from 'date-fns/subWeeks';
import {
  and,
  arrayContains,
  eq,
  gte,
  inArray,
  isNull,
  not,
  notExists,
  notInArray,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import { absences } from '../../models/absences';
import { directOffers } from '../../models/directOffers';
import { employees } from '../../models/employees';
import { shiftRequests } from '../../models/shiftRequests';
import { shifts } from '../../models/shifts';
import { buildScopeCondition, buildShiftAudienceCondition } from '../access/managerScope';
import type { EmployeeContext } from '../context';
import { loadActiveLeaveBlocks, loadPendingLeaveRequests } from '../roster/leaveQueries';
import { buildClashingShiftCondition, buildIntervalCondition } from '../roster/shiftQueries';
import { getShiftWeek, selectWeekMinutes } from '../roster/weekMinutes';

/** Matches the employees to whom the caller may offer or assign `shift`, whether or not they are free. */
export function buildCandidateCondition(context: EmployeeContext, shift: Shift): SQL | undefined {
  return and(buildScopeCondition(context), buildShiftAudienceCondition(context, shift));
}

/** Matches who is employed on the date of `shift`, has no shift during it, and no absence on its date. */
function buildUnoccupiedCondition(
  { database, business }: EmployeeContext,
  shift: Shift,
): SQL | undefined {
  const date = toBusinessDate(shift.start, business.timezone);
  const day = toInstantRange({ from: date, to: date }, business.timezone);
  const overlappingShifts = database
    .select({ id: shifts.id })
    .from(shifts)
    .where(buildClashingShiftCondition(employees.id, shift));
  const absentEmployeeIds = database
    .select({ id: absences.employeeId })
    .from(absences)
    .innerJoin(shifts, eq(shifts.id, absences.shiftId))
    .where(
      and(
        eq(shifts.businessId, business.id),
        isNull(absences.endedAt),
        buildIntervalCondition(shifts.start, day),
      ),
    );
  return and(
    or(isNull(employees.employmentEndDate), gte(employees.employmentEndDate, date)),
    notExists(overlappingShifts),
    // PostgreSQL reads a `not in` list once, but can repeat a `not exists` join for each employee.
    notInArray(employees.id, absentEmployeeIds),
  );
}

function buildWorkedRoleCondition({ database, now }: EmployeeContext, shift: Shift): SQL {
  const start = subWeeks(now, ROLE_HISTORY_WEEK_COUNT).toISOString();
  // Unlike `exists`, a scalar subquery always reads only a candidate's shifts, up to the first match.
  const workedShiftId = database
    .select({ id: shifts.id })
    .from(shifts)
    .where(
      and(
        eq(shifts.employeeId, employees.id),
        eq(shifts.status, 'rostered'),
        not(shifts.isCoverNeeded),
        buildIntervalCondition(shifts.start, { start, end: now.toISOString() }),
        sql`lower(${shifts.role}) = lower(${shift.role})`,
      ),
    )
    .limit(1);
  return sql`${workedShiftId} is not null`;
}

function selectUnoccupiedCandidates(
  context: EmployeeContext,
  shift: Shift,
): Promise<Omit<CoverCandidate, 'hasPendingLeave'>[]> {
  const { database } = context;
  const requesterIds = database
    .select({ id: shiftRequests.employeeId })
    .from(shiftRequests)
    .where(and(eq(shiftRequests.shiftId, shift.id), eq(shiftRequests.status, 'pending')));
  const offerRecipientIds = database
    .select({ id: directOffers.employeeId })
    .from(directOffers)
    .where(eq(directOffers.shiftId, shift.id));
  const disabledCondition = arrayContains(employees.disabledNotificationTypes, ['available_shift']);
  const { id, externalId, firstName, lastName, phone } = employees;
  return database
    .select({
      id,
      externalId,
      firstName,
      lastName,
      phone,
      hasWorkedRole: sql<boolean>`${buildWorkedRoleCondition(context, shift)}`,
      weekMinutes: selectWeekMinutes(context, getShiftWeek(context, shift)),
      hasPendingRequest: sql<boolean>`${inArray(id, requesterIds)}`,
      hasDirectOffer: sql<boolean>`${inArray(id, offerRecipientIds)}`,
      isNotifiable: sql<boolean>`${employees.activatedAt} is not null and not ${disabledCondition}`,
    })
    .from(employees)
    .where(and(buildCandidateCondition(context, shift), buildUnoccupiedCondition(context, shift)));
}

/** Lists who is free for the whole of `shift`, most suitable first. */
export async function listCandidates(
  context: EmployeeContext,
  shift: Shift,
): Promise<CoverCandidate[]> {
  const { database, business } = context;
  const collectClashingIds = (leave: (LeavePeriod & { employeeId: string })[]): Set<string> =>
    new Set(
      leave
        .filter((period) => isLeaveDuringShift(period, shift, business.timezone))
        .map((period) => period.employeeId),
    );

  const candidates = await selectUnoccupiedCandidates(context, shift);
  const ids = candidates.map(({ id }) => id);
  const range = getClashDateRange(shift, business.timezone);
  const [onLeaveIds, pendingLeaveIds] = await Promise.all([
    loadActiveLeaveBlocks(database, ids, range).then(collectClashingIds),
    loadPendingLeaveRequests(database, ids).then(collectClashingIds),
  ]);
  return rankCandidates(
    candidates
      .filter(({ id }) => !onLeaveIds.has(id))
      .map((candidate) => ({ ...candidate, hasPendingLeave: pendingLeaveIds.has(candidate.id) })),
  );
}
