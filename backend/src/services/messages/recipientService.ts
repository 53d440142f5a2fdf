import { addCalendarDays, toBusinessDate, toInstantRange } from '@shiftlark/domain/businessDate';
import type { DateRangeQuery, Page, PageQuery } from '@shiftlark/domain/schemas/common';
import { type EmployeeName, employeeNameSchema } from '@shiftlark/domain/schemas/employee';
import { type RecipientCandidate } from '@shiftlark/domain/schemas/groupMessage';
import type { MessageRecipients } from '@shiftlark/domain/schemas/message';
import { and, eq, inArray, isNotNull, ne, type SQL, sql } from 'drizzle-orm';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import { employees, NAME_COLUMNS } from '../../models/employees';
import { shifts } from '../../models/shifts';
import {
  buildActiveEmployeeCondition,
  buildLocationScopeCondition,
  buildScopeCondition,
  buildShiftScopeCondition,
  listManagerIds,
} from '../access/managerScope';
import type { EmployeeContext } from '../context';
import { defineKeyset } from '../pagination';
import { buildIntervalCondition } from '../roster/shiftQueries';

/** An employee with no `locations` counts as staff of their shifts' locations within this many days. */
const NEARBY_SHIFT_DAY_COUNT = 14;

const nameColumns = {
  id: employees.id,
  ...NAME_COLUMNS,
};
export const recipientColumns = {
  ...nameColumns,
  isActivated: isNotNull(employees.activatedAt).mapWith(Boolean),
};

const employeeKeyset = defineKeyset({
  columns: { id: employees.id },
  schema: employeeNameSchema.pick({ id: true }),
});

function buildActiveColleagueCondition(context: EmployeeContext): SQL | undefined {
  return and(buildActiveEmployeeCondition(context), ne(employees.id, context.employee.id));
}

/** Matches the employees to whom the caller may send a group message. */
export function buildRecipientCondition(context: EmployeeContext): SQL | undefined {
  return and(buildScopeCondition(context), buildActiveColleagueCondition(context));
}

/** Selects those of an employee's locations that the caller manages. */
function selectLocations(context: EmployeeContext): SQL<string[]> {
  const { timezone } = context.business;
  const today = toBusinessDate(context.now, timezone);
  const nearbyDates = {
    from: addCalendarDays(today, -NEARBY_SHIFT_DAY_COUNT),
    to: addCalendarDays(today, NEARBY_SHIFT_DAY_COUNT),
  };
  const nearbyShiftCondition = and(
    sql`${employees.locations} = '{}'`,
    eq(shifts.employeeId, employees.id),
    eq(shifts.status, 'rostered'),
    buildIntervalCondition(shifts.start, toInstantRange(nearbyDates, timezone)),
  );
  const locations = sql`select unnest(${employees.locations})
    union select ${shifts.location} from ${shifts} where ${nearbyShiftCondition}`;
  const name = sql`employee_locations.name`;
  return sql`array(select ${name} from (${locations}) as employee_locations (name)
    where ${name} <> '' and ${buildLocationScopeCondition(context, name)} order by ${name})`;
}

export async function listRecipientCandidates(
  context: EmployeeContext,
  { cursor }: PageQuery,
): Promise<Page<RecipientCandidate>> {
  const rows = await context.database
    .select({
      ...recipientColumns,
      externalId: employees.externalId,
      locations: selectLocations(context),
    })
    .from(employees)
    .where(and(buildRecipientCondition(context), employeeKeyset.buildCursorCondition(cursor)))
    .orderBy(...employeeKeyset.orderBy)
    .limit(employeeKeyset.limit);
  return employeeKeyset.buildPage(rows);
}

/** Scoped by shift, so the list can include an employee whom the caller may not message. */
export async function listRosteredStaff(
  context: EmployeeContext,
  query: DateRangeQuery,
): Promise<Page<EmployeeName>> {
  const { database, business } = context;
  const rosteredIds = database
    .select({ id: shifts.employeeId })
    .from(shifts)
    .where(
      and(
        buildShiftScopeCondition(context),
        eq(shifts.status, 'rostered'),
        buildIntervalCondition(shifts.start, toInstantRange(query, business.timezone)),
      ),
    );
  const rows = await database
    .select(nameColumns)
    .from(employees)
    .where(
      and(
        inArray(employees.id, rosteredIds),
        buildActiveColleagueCondition(context),
        employeeKeyset.buildCursorCondition(query.cursor),
      ),
    )
    .orderBy(...employeeKeyset.orderBy)
    .limit(employeeKeyset.limit);
  return employeeKeyset.buildPage(rows);
}

/** Lists the managers who can read the caller's own thread. */
export async function getOwnThreadRecipients(context: EmployeeContext): Promise<MessageRecipients> {
  const { database, employee } = context;
  const managerIds = await listManagerIds(database, context, employee.id);
  const recipients = await database
    .select(NAME_COLUMNS)
    .from(employees)
    .where(buildAnyOfCondition(employees.id, managerIds))
    .orderBy(employees.firstName, employees.lastName);
  return { recipientCount: recipients.length, recipients };
}
