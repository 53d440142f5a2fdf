import type { Page } from '@shiftlark/domain/schemas/common';
import type { TeamAbsence } from '@shiftlark/domain/schemas/cover';
import { and, eq, getTableColumns, gt, isNull, ne, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { toJsonObject } from '../../data/jsonSelection';
import { absences } from '../../models/absences';
import { employees } from '../../models/employees';
import { shifts } from '../../models/shifts';
import { buildScopeCondition, buildShiftScopeCondition } from '../access/managerScope';
import type { EmployeeContext } from '../context';

const coveringEmployees = alias(employees, 'covering_employees');

/** A shift's managers see its employee by name even if that employee is outside their scope. */
export function selectContact(context: EmployeeContext): SQL<TeamAbsence['employee']> {
  const { id, firstName, lastName } = employees;
  const phone = sql<string | null>`
    case when ${buildScopeCondition(context)} then ${employees.phone} end`;
  return toJsonObject({ id, firstName, lastName, phone });
}

/** Selects the absences from the shifts that the caller manages and that match `shiftCondition`. */
export function selectTeamAbsences(
  context: EmployeeContext,
  shiftCondition: SQL | undefined,
): Promise<TeamAbsence[]> {
  const { id, firstName, lastName } = coveringEmployees;
  return context.database
    .select({
      ...getTableColumns(absences),
      employee: selectContact(context),
      shift: shifts,
      coveredBy: { id, firstName, lastName },
    })
    .from(absences)
    .innerJoin(shifts, eq(shifts.id, absences.shiftId))
    .innerJoin(employees, eq(employees.id, absences.employeeId))
    .leftJoin(
      coveringEmployees,
      and(
        eq(coveringEmployees.id, shifts.employeeId),
        eq(shifts.status, 'rostered'),
        eq(shifts.isCoverNeeded, false),
      ),
    )
    .where(and(isNull(absences.endedAt), buildShiftScopeCondition(context), shiftCondition))
    .orderBy(shifts.start, absences.createdAt, absences.id);
}

/** Lists the absences from shifts that have neither ended nor been cancelled, as one page. */
export async function listTeamAbsences(context: EmployeeContext): Promise<Page<TeamAbsence>> {
  const items = await selectTeamAbsences(
    context,
    and(gt(shifts.end, context.now.toISOString()), ne(shifts.status, 'cancelled')),
  );
  return { items, nextCursor: null };
}
