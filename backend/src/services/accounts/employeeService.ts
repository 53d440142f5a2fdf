import { externalIdSchema, type Page, type PageQuery } from '@shiftlark/domain/schemas/common';
import type { Employee, Profile } from '@shiftlark/domain/schemas/employee';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import { employees } from '../../models/employees';
import type { BusinessContext, EmployeeContext } from '../context';
import { NotFoundError } from '../errors';
import { defineKeyset } from '../pagination';

const employeeKeyset = defineKeyset({
  columns: { externalId: employees.externalId },
  schema: z.object({ externalId: externalIdSchema }),
});

export function getProfile({ employee, business }: EmployeeContext): Profile {
  return { ...employee, authSubject: employee.id, business };
}

/**
 * Returns the employee whose rows a request is about: the caller by default, or anyone in the
 * business for a manager. Every other `employeeId` is not found.
 */
export async function getAccessibleEmployee(
  { database, employee: caller }: EmployeeContext,
  employeeId: string = caller.id,
): Promise<Employee> {
  if (employeeId === caller.id) return caller;
  if (caller.role !== 'manager') throw new NotFoundError('Employee', employeeId);

  const [employee] = await database
    .select()
    .from(employees)
    .where(and(eq(employees.id, employeeId), eq(employees.businessId, caller.businessId)));
  if (!employee) throw new NotFoundError('Employee', employeeId);
  return employee;
}

export async function listEmployees(
  { database, business }: BusinessContext,
  { cursor }: PageQuery,
): Promise<Page<Employee>> {
  const rows = await database
    .select()
    .from(employees)
    .where(and(eq(employees.businessId, business.id), employeeKeyset.isAfterCursor(cursor)))
    .orderBy(...employeeKeyset.orderBy)
    .limit(employeeKeyset.limit);
  return employeeKeyset.buildPage(rows);
}
