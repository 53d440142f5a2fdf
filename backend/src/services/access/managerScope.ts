// The only module that decides which records a caller may see, which requests a manager may decide,
// and which managers are notified. Other services do not filter a manager's rows by business or role.

import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { canManagerFillShift, type StoredShift } from '@shiftlark/domain/roster/storedShift';
import type { Employee } from '@shiftlark/domain/schemas/employee';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import { and, eq, ne, or, type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { intersection } from 'es-toolkit';

import type { Database } from '../../data/database';
import { employees } from '../../models/employees';
import { shifts } from '../../models/shifts';
import type { BusinessContext, EmployeeContext } from '../context';
import { ApiError, NotFoundError } from '../errors';
import type { Caller, LocationScope } from './caller';
import {
  buildActiveCondition,
  buildActiveManagerCondition,
  buildEligibilityCondition,
  buildEmployedCondition,
  buildMembershipCondition,
  buildReachCondition,
  type BusinessDay,
  toTextArray,
  WHOLE_BUSINESS_MANAGER_CONDITION,
} from './locationConditions';

/** A `BusinessContext`, or its placeholders in `defineScopedQuery`. */
export interface ScopeContext {
  business: { id: string | Placeholder };
  caller: {
    kind: Caller['kind'];
    employeeId: string | Placeholder | null;
    locationScope: LocationScope | Record<keyof LocationScope, Placeholder> | null;
  };
}

function getBusinessDay({ business, now }: BusinessContext): BusinessDay {
  return { businessId: business.id, today: toBusinessDate(now, business.timezone) };
}

/**
 * Matches the rows of the employees whom the caller may see. `columns` are those of the filtered
 * table, which is `employees` by default.
 */
export function buildScopeCondition(
  { business, caller }: ScopeContext,
  columns: Record<'businessId' | 'employeeId', PgColumn> = {
    businessId: employees.businessId,
    employeeId: employees.id,
  },
): SQL {
  if (caller.kind === 'employee') return eq(columns.employeeId, caller.employeeId);
  const businessCondition = eq(columns.businessId, business.id);
  if (!caller.locationScope) return businessCondition;

  const { managedLocations, today } = caller.locationScope;
  const reachCondition = buildReachCondition(
    { businessId: business.id, today },
    toTextArray(managedLocations),
    employees.locations,
  );
  return sql`(${businessCondition} and ${columns.employeeId} in (
    select ${employees.id} from ${employees} where ${eq(employees.businessId, business.id)} and (
      ${employees.id} = ${caller.employeeId}
      or (not ${WHOLE_BUSINESS_MANAGER_CONDITION} and ${reachCondition}))))`;
}

/** True when a manager or the connector may manage what is at `location`. '' is no location. */
export function buildLocationScopeCondition(
  { business, caller }: ScopeContext,
  location: SQLWrapper | string,
): SQL {
  if (!caller.locationScope) return sql`true`;
  const { managedLocations, today } = caller.locationScope;
  return buildReachCondition(
    { businessId: business.id, today },
    toTextArray(managedLocations),
    sql`array[${location}::text]`,
  );
}

/** Throws `NotFoundError` unless the caller may manage a shift at `location`. */
export async function assertManagesLocation(
  database: Database,
  context: BusinessContext,
  location: string,
): Promise<void> {
  const { rowCount } = await database.execute(
    sql`select where ${buildLocationScopeCondition(context, location)}`,
  );
  if (rowCount === 0) throw new NotFoundError('Location', location);
}

/** Matches the shifts that a manager or the connector may manage, whoever works them. */
export function buildShiftScopeCondition(context: ScopeContext): SQL {
  return sql`(${eq(shifts.businessId, context.business.id)}
    and ${buildLocationScopeCondition(context, shifts.location)})`;
}

/** A location manager sees only their own pay slips, as an employee does. */
export function toPaySlipContext(context: EmployeeContext): EmployeeContext {
  if (!context.caller.locationScope) return context;
  return { ...context, caller: { ...context.caller, kind: 'employee', locationScope: null } };
}

/** Matches the business's employees whose employment has not ended. */
export function buildCurrentEmployeeCondition(context: BusinessContext): SQL {
  return buildEmployedCondition(getBusinessDay(context));
}

/** Matches the current employees who are not suspended. */
export function buildActiveEmployeeCondition(context: BusinessContext): SQL {
  return buildActiveCondition(getBusinessDay(context));
}

/** Matches the employees who have `location`, in any letter case. */
export function buildLocationStaffCondition(location: string): SQL {
  return buildMembershipCondition(employees.locations, location);
}

/** Matches the employees who may take `shift`, and who are notified when it becomes available. */
export function buildShiftAudienceCondition(
  context: BusinessContext,
  shift: Pick<Shift, 'employeeId' | 'location'>,
): SQL {
  return sql`(${buildActiveEmployeeCondition(context)}
    and ${employees.id} is distinct from ${shift.employeeId}
    and ${buildEligibilityCondition(employees.locations, shift.location)})`;
}

/** Groups the active employees by those of `locations` at which they may take an available shift. */
export function listShiftAudiences(
  database: Database,
  context: BusinessContext,
  locations: string[],
): Promise<{ locations: string[]; employeeIds: string[] }[]> {
  const eligibleLocations = sql<string[]>`array(
    select location from unnest(${toTextArray(locations)}) as location
    where ${buildEligibilityCondition(employees.locations, sql`location`)})`.as(
    'eligible_locations',
  );
  return database
    .select({
      locations: eligibleLocations,
      employeeIds: sql<string[]>`array_agg(${employees.id})`,
    })
    .from(employees)
    .where(buildActiveEmployeeCondition(context))
    .groupBy(eligibleLocations);
}

/** Matches the shifts at the locations where the caller may request an available one. */
export function buildEligibleShiftCondition({ business, employee }: EmployeeContext): SQL {
  return sql`(${eq(shifts.businessId, business.id)}
    and ${buildEligibilityCondition(toTextArray(employee.locations), shifts.location)})`;
}

export async function findAccessibleEmployee(
  database: Database,
  context: BusinessContext,
  employeeId: string,
): Promise<Employee | undefined> {
  const [employee] = await database
    .select()
    .from(employees)
    .where(and(eq(employees.id, employeeId), buildScopeCondition(context)));
  return employee;
}

/** Throws `NotFoundError` unless the caller may see `employeeId`, which defaults to the caller's. */
export async function getAccessibleEmployee(
  context: EmployeeContext,
  employeeId: string = context.employee.id,
): Promise<Employee> {
  if (employeeId === context.employee.id) return context.employee;
  const employee = await findAccessibleEmployee(context.database, context, employeeId);
  if (!employee) throw new NotFoundError('Employee', employeeId);
  return employee;
}

/** Matches the active managers who have the whole business or match `reachCondition`. */
function buildManagerCondition(day: BusinessDay, reachCondition: SQL): SQL | undefined {
  return and(
    buildActiveManagerCondition(day),
    or(WHOLE_BUSINESS_MANAGER_CONDITION, reachCondition),
  );
}

/** Lists the active managers who may see `employeeId`, excluding `employeeId`. */
export async function listManagerIds(
  database: Database,
  context: BusinessContext,
  employeeId: string,
): Promise<string[]> {
  const day = getBusinessDay(context);
  const subject = database
    .select({
      locations: employees.locations,
      isWholeBusinessManager: WHOLE_BUSINESS_MANAGER_CONDITION.as('is_whole_business_manager'),
    })
    .from(employees)
    .where(eq(employees.id, employeeId))
    .as('subject');
  const reachCondition = sql`(not ${subject.isWholeBusinessManager}
    and ${buildReachCondition(day, employees.managedLocations, subject.locations)})`;
  const rows = await database
    .select({ id: employees.id })
    .from(employees)
    .innerJoin(subject, buildManagerCondition(day, reachCondition))
    .where(ne(employees.id, employeeId));
  return rows.map((row) => row.id);
}

/** Lists the active managers who may manage `shift`. They can include the caller and its employee. */
export async function listShiftManagerIds(
  database: Database,
  context: BusinessContext,
  shift: Pick<Shift, 'location'>,
): Promise<string[]> {
  const day = getBusinessDay(context);
  const locations = toTextArray([shift.location]);
  const reachCondition = buildReachCondition(day, employees.managedLocations, locations);
  const rows = await database
    .select({ id: employees.id })
    .from(employees)
    .where(buildManagerCondition(day, reachCondition));
  return rows.map((row) => row.id);
}

/**
 * Whether the caller may decide the requests and hours of `employeeId`, who must be in scope. A
 * manager decides their own only if no other manager may see them.
 */
export async function canDecideFor(
  database: Database,
  context: BusinessContext,
  employeeId: string,
): Promise<boolean> {
  if (employeeId !== context.caller.employeeId) return true;
  return (await listManagerIds(database, context, employeeId)).length === 0;
}

export async function assertCanDecideFor(
  database: Database,
  context: BusinessContext,
  employeeId: string,
  errorCode: 'own_request' | 'own_timesheet' = 'own_request',
): Promise<void> {
  if (!(await canDecideFor(database, context, employeeId)))
    throw new ApiError(403, errorCode, `Another manager must decide for employee ${employeeId}`);
}

/**
 * Returns who must decide the request of `employeeId` for `shift`, which must be in scope, or null if
 * the caller may. A manager decides their own only if no other manager reaches both them and `shift`.
 */
export async function findOtherDecider(
  database: Database,
  context: BusinessContext,
  { employeeId, shift }: { employeeId: string; shift: Pick<StoredShift, 'source' | 'location'> },
): Promise<'manager' | 'desktop' | null> {
  const { business, caller } = context;
  if (caller.kind === 'connector') return shift.source === 'app' ? 'manager' : null;
  if (!canManagerFillShift(shift, business)) return 'desktop';
  if (employeeId !== caller.employeeId) return null;

  const otherManagerIds = intersection(
    await listManagerIds(database, context, employeeId),
    await listShiftManagerIds(database, context, shift),
  );
  return otherManagerIds.length > 0 ? 'manager' : null;
}
