import { getCountryLanguage } from '@shiftlark/domain/country';
import type { ActivationCode } from '@shiftlark/domain/schemas/auth';
import { idSchema, type Page, textSchema } from '@shiftlark/domain/schemas/common';
import type { Employee } from '@shiftlark/domain/schemas/employee';
import type { StaffMember, StaffQuery } from '@shiftlark/domain/schemas/staff';
import {
  IGNORED_SEARCH_CHARACTERS,
  SEARCH_REPLACEMENTS,
  splitSearchWords,
} from '@shiftlark/domain/staffSearch';
import { and, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

import { loadCollateClause } from '../../data/collation';
import { employees } from '../../models/employees';
import {
  buildCurrentEmployeeCondition,
  buildScopeCondition,
  getAccessibleEmployee,
} from '../access/managerScope';
import { issueActivationCode } from '../accounts/activationService';
import { setSuspension, signOutEverywhere } from '../accounts/revocationService';
import type { EmployeeContext } from '../context';
import { ForbiddenError } from '../errors';
import { defineKeyset } from '../pagination';

const STAFF_PAGE_SIZE = 50;

export const FULL_NAME = sql`trim(${employees.firstName} || ' ' || ${employees.lastName})`;

function normalizeSearchText(text: SQL | string, collateClause: SQL): SQL {
  return Object.entries(SEARCH_REPLACEMENTS).reduce(
    (result, [letter, replacement]) => sql`replace(${result}, ${letter}, ${replacement})`,
    sql`regexp_replace(normalize(lower((${text})::text ${collateClause}), NFD), ${IGNORED_SEARCH_CHARACTERS.source}, '', 'g')`,
  );
}

function escapeLikeWildcards(text: string): string {
  return text.replaceAll(/[\\%_]/g, '\\$&');
}

/** The SQL form of `matchesStaffSearch`. */
function buildSearchCondition(search: string, collateClause: SQL): SQL | undefined {
  const searchedText = normalizeSearchText(
    sql`${FULL_NAME} || ' ' || ${employees.externalId}`,
    collateClause,
  );
  const patterns = splitSearchWords(search).map((word) => `%${escapeLikeWildcards(word)}%`);
  return and(
    ...patterns.map(
      (pattern) => sql`${searchedText} like ${normalizeSearchText(pattern, collateClause)}`,
    ),
  );
}

/** A search also finds former employees, who may need a new password to read their pay slips. */
export async function listStaff(
  context: EmployeeContext,
  { search, cursor }: StaffQuery,
): Promise<Page<StaffMember>> {
  const language = getCountryLanguage(context.business.countryCode);
  const collateClause = await loadCollateClause(context.database, language);
  const sortName = sql<string>`lower(${FULL_NAME} ${collateClause})`;
  const staffKeyset = defineKeyset({
    columns: { sortName, id: employees.id },
    schema: z.object({ sortName: textSchema, id: idSchema }),
    pageSize: STAFF_PAGE_SIZE,
  });
  const staffCondition = search
    ? buildSearchCondition(search, collateClause)
    : buildCurrentEmployeeCondition(context);
  const rows = await context.database
    .select({ ...getTableColumns(employees), sortName })
    .from(employees)
    .where(
      and(buildScopeCondition(context), staffCondition, staffKeyset.buildCursorCondition(cursor)),
    )
    .orderBy(...staffKeyset.orderBy)
    .limit(staffKeyset.limit);
  return staffKeyset.buildPage(rows);
}

/** A manager must not sign in to another manager's account with a code, or lock it by suspension. */
async function getNonManager(context: EmployeeContext, employeeId: string): Promise<Employee> {
  const employee = await getAccessibleEmployee(context, employeeId);
  if (employee.role === 'manager')
    throw new ForbiddenError(
      `Employee ${employeeId} is a manager, whose access only the connector may change`,
    );
  return employee;
}

export async function issueStaffActivationCode(
  context: EmployeeContext,
  employeeId: string,
): Promise<ActivationCode> {
  const employee = await getNonManager(context, employeeId);
  return issueActivationCode(context, employee.id, context.employee);
}

export async function setStaffSuspension(
  context: EmployeeContext,
  employeeId: string,
  isSuspended: boolean,
): Promise<void> {
  const employee = await getNonManager(context, employeeId);
  await setSuspension(context, employee.id, isSuspended);
}

export async function signOutStaffMember(
  context: EmployeeContext,
  employeeId: string,
): Promise<void> {
  const employee = await getAccessibleEmployee(context, employeeId);
  await signOutEverywhere(context, employee.id);
}
