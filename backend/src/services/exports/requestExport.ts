import type { ExportedRequests } from '@shiftlark/domain/schemas/exportBatch';
import { and, eq, getTableColumns, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { detailChanges } from '../../models/detailChanges';
import { employees } from '../../models/employees';
import { leaveRequests } from '../../models/leaveRequests';
import { shiftRequests } from '../../models/shiftRequests';
import { shifts } from '../../models/shifts';
import type { BusinessContext } from '../context';
import { addClashingLeave, addClashingShifts } from '../roster/requestClashes';
import { claimEmployeeRecords, EMPLOYEE_REFERENCE_COLUMNS } from './recordExport';

const coveredEmployees = alias(employees, 'covered_employees');

/** Omits an unknown id, and a request for a posted shift, which is exported with its employee instead. */
async function selectRequests(
  database: Database,
  businessId: string,
  ids: string[],
): Promise<ExportedRequests> {
  const businessCondition = eq(employees.businessId, businessId);
  return {
    detailChanges: await database
      .select({ ...getTableColumns(detailChanges), ...EMPLOYEE_REFERENCE_COLUMNS })
      .from(detailChanges)
      .innerJoin(employees, eq(employees.id, detailChanges.employeeId))
      .where(and(businessCondition, buildAnyOfCondition(detailChanges.id, ids)))
      .orderBy(detailChanges.sequenceNumber),
    shiftRequests: await database
      .select({
        ...getTableColumns(shiftRequests),
        ...EMPLOYEE_REFERENCE_COLUMNS,
        shiftExternalId: sql<string>`coalesce(${shifts.externalId}, ${shifts.id}::text)`,
        isShiftAssigned: sql<boolean>`${shifts.status} = 'rostered' and ${shifts.employeeId} is not distinct from ${employees.id}`,
        shift: {
          start: shifts.start,
          end: shifts.end,
          role: shifts.role,
          location: shifts.location,
        },
        coveredEmployee: {
          employeeExternalId: coveredEmployees.externalId,
          firstName: coveredEmployees.firstName,
          lastName: coveredEmployees.lastName,
        },
      })
      .from(shiftRequests)
      .innerJoin(employees, eq(employees.id, shiftRequests.employeeId))
      .innerJoin(shifts, eq(shifts.id, shiftRequests.shiftId))
      .leftJoin(coveredEmployees, eq(coveredEmployees.id, shiftRequests.coveredEmployeeId))
      .where(
        and(
          businessCondition,
          buildAnyOfCondition(shiftRequests.id, ids),
          eq(shifts.source, 'desktop'),
        ),
      )
      .orderBy(shiftRequests.createdAt),
    leaveRequests: await database
      .select({ ...getTableColumns(leaveRequests), ...EMPLOYEE_REFERENCE_COLUMNS })
      .from(leaveRequests)
      .innerJoin(employees, eq(employees.id, leaveRequests.employeeId))
      .where(and(businessCondition, buildAnyOfCondition(leaveRequests.id, ids)))
      .orderBy(leaveRequests.createdAt, leaveRequests.start),
  };
}

async function loadRequests(
  database: Database,
  { id, timezone }: BusinessContext['business'],
  ids: string[],
): Promise<ExportedRequests> {
  const requests = await selectRequests(database, id, ids);
  return {
    ...requests,
    shiftRequests: await addClashingLeave(database, timezone, requests.shiftRequests),
    leaveRequests: await addClashingShifts(database, timezone, requests.leaveRequests),
  };
}

export async function claimRequests(
  transaction: Database,
  business: BusinessContext['business'],
): Promise<ExportedRequests> {
  const ids: string[] = [];
  for (const table of [detailChanges, shiftRequests, leaveRequests]) {
    const selection = { table, dueCondition: not(table.isExported), orderBy: table.createdAt };
    ids.push(...(await claimEmployeeRecords(transaction, business.id, selection)));
  }
  return loadRequests(transaction, business, ids);
}

export function findRequests(context: BusinessContext, ids: string[]): Promise<ExportedRequests> {
  return loadRequests(context.database, context.business, ids);
}
