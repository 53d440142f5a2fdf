import { MANAGER_TARGET_KINDS } from '@shiftlark/domain/schemas/notification';
import { and, eq, inArray, isNull, not, notInArray, or, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { employees } from '../../models/employees';
import { leaveRequests } from '../../models/leaveRequests';
import { notifications } from '../../models/notifications';
import { shiftRequests } from '../../models/shiftRequests';
import { shifts } from '../../models/shifts';
import { timesheetCorrections } from '../../models/timesheetCorrections';
import {
  buildScopeCondition,
  buildShiftScopeCondition,
  type ScopeContext,
} from '../access/managerScope';

const threadEmployeeId = sql`(${notifications.target} ->> 'threadEmployeeId')::uuid`;

/** Matches the notifications that were not sent to their recipient as a manager. */
const PERSONAL_CONDITION = and(
  notInArray(sql`${notifications.target} ->> 'kind'`, MANAGER_TARGET_KINDS),
  or(isNull(threadEmployeeId), eq(threadEmployeeId, notifications.employeeId)),
);

/** Selects `column` of the row of `table` that `refId` references, or null. */
function selectReferencedValue(table: PgTable & { id: PgColumn }, column: PgColumn): SQL {
  return sql`(select ${column} from ${table} where ${eq(table.id, notifications.refId)})`;
}

/** Matches the notifications about an employee or a shift outside the caller's scope. */
function buildOutOfScopeCondition(context: ScopeContext): SQL {
  const employeeCondition = and(
    inArray(sql`${employees.id}`, [
      threadEmployeeId,
      selectReferencedValue(timesheetCorrections, timesheetCorrections.employeeId),
      selectReferencedValue(leaveRequests, leaveRequests.employeeId),
    ]),
    not(buildScopeCondition(context)),
  );
  const shiftCondition = and(
    inArray(sql`${shifts.id}`, [
      notifications.refId,
      selectReferencedValue(shiftRequests, shiftRequests.shiftId),
    ]),
    not(buildShiftScopeCondition(context)),
  );
  return sql`(exists (select from ${employees} where ${employeeCondition})
    or exists (select from ${shifts} where ${shiftCondition}))`;
}

/** Excludes what was queued for a manager who has since lost the role, or the scope for its record. */
export function buildNotificationScopeCondition(context: ScopeContext): SQL | undefined {
  const { kind, locationScope } = context.caller;
  if (kind === 'employee') return PERSONAL_CONDITION;
  return locationScope ? or(PERSONAL_CONDITION, not(buildOutOfScopeCondition(context))) : undefined;
}
