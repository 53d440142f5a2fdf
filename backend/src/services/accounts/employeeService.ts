import { getCountryLanguage } from '@shiftlark/domain/country';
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
  return {
    ...employee,
    authSubject: employee.id,
    business,
    language: getCountryLanguage(business.countryCode),
  };
}

export async function listEmployees(
  { database, business }: BusinessContext,
  { cursor }: PageQuery,
): Promise<Page<Employee>> {
  const rows = await database
    .select()
    .from(employees)
    .where(and(eq(employees.businessId, business.id), employeeKeyset.buildCursorCondition(cursor)))
    .orderBy(...employeeKeyset.orderBy)
    .limit(employeeKeyset.limit);
  return employeeKeyset.buildPage(rows);
}

export async function getEmployeeId(
  { database, business }: BusinessContext,
  externalId: string,
): Promise<string> {
  const [employee] = await database
    .select({ id: employees.id })
    .from(employees)
    .where(and(eq(employees.businessId, business.id), eq(employees.externalId, externalId)));
  if (!employee) throw new NotFoundError('Employee', externalId);
  return employee.id;
}
