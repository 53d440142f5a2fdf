// The only module that decides which records a caller may see, which requests a manager may decide,
// and which managers are notified. Other services do not filter a manager's rows by business or role.

import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { Employee } from '@shiftlark/domain/schemas/employee';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import { and, eq, gte, isNull, ne, not, or, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Database } from '../../data/database';
import { employees } from '../../models/employees';
import { shifts } from '../../models/shifts';
import type { BusinessContext, EmployeeContext } from '../context';
import { ApiError, NotFoundError } from '../errors';
import type { Caller } from './caller';

/** A `BusinessContext`, or its placeholders in a prepared query. */
export interface ScopeContext {
  business: { id: string | Placeholder };
  caller: { kind: Caller['kind']; employeeId: string | Placeholder | null };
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
  return caller.kind === 'employee'
    ? eq(columns.employeeId, caller.employeeId)
    : eq(columns.businessId, business.id);
}

/** Matches the shifts that a manager or the connector may manage. */
export function buildShiftScopeCondition({ business }: ScopeContext): SQL {
  return eq(shifts.businessId, business.id);
}

/** Matches the business's employees whose employment has not ended. */
export function buildCurrentEmployeeCondition({ business, now }: BusinessContext): SQL | undefined {
  const today = toBusinessDate(now, business.timezone);
  return and(
    eq(employees.businessId, business.id),
    or(isNull(employees.employmentEndDate), gte(employees.employmentEndDate, today)),
  );
}

/** Matches the current employees who can sign in. */
function buildActiveEmployeeCondition(context: BusinessContext): SQL | undefined {
  return and(buildCurrentEmployeeCondition(context), not(employees.isSuspended));
}

/** Matches the employees who are notified when `shift` becomes available. */
export function buildShiftAudienceCondition(context: BusinessContext, shift: Shift): SQL {
  return sql`${buildActiveEmployeeCondition(context)} and ${employees.id} is distinct from ${shift.employeeId}`;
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

/** Lists the active managers who may see `employeeId`, excluding `employeeId`. */
export async function listManagerIds(
  database: Database,
  context: BusinessContext,
  employeeId: string,
): Promise<string[]> {
  const rows = await database
    .select({ id: employees.id })
    .from(employees)
    .where(
      and(
        buildActiveEmployeeCondition(context),
        eq(employees.role, 'manager'),
        ne(employees.id, employeeId),
      ),
    );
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
