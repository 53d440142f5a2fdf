import {
  type ExportedRequests,
  REQUEST_LIST_NAMES,
  type RequestListName,
} from '@shiftlark/domain/schemas/exportBatch';
import { and, eq, getTableColumns, not, type SQL, sql } from 'drizzle-orm';
import { alias, type PgColumn } from 'drizzle-orm/pg-core';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { detailChanges } from '../../models/detailChanges';
import { employees } from '../../models/employees';
import { leaveRequests } from '../../models/leaveRequests';
import { shiftRequests } from '../../models/shiftRequests';
import { shifts } from '../../models/shifts';
import type { BusinessContext } from '../context';
import { lapseStartedOffers } from '../roster/coverOfferService';
import {
  claimEmployeeRecords,
  EMPLOYEE_REFERENCE_COLUMNS,
  type EmployeeRecordTable,
} from './employeeRecords';

type RequestTable = EmployeeRecordTable & { createdAt: PgColumn };

interface RequestSource<Records> {
  table: RequestTable;
  /** `condition` refers to `table` and to `employees`. */
  selectRecords: (database: Database, condition: SQL | undefined) => Promise<Records>;
}

const coveredEmployees = alias(employees, 'covered_employees');

const REQUEST_SOURCES: { [Name in RequestListName]: RequestSource<ExportedRequests[Name]> } = {
  detailChanges: {
    table: detailChanges,
    selectRecords: (database, condition) =>
      database
        .select({ ...getTableColumns(detailChanges), ...EMPLOYEE_REFERENCE_COLUMNS })
        .from(detailChanges)
        .innerJoin(employees, eq(employees.id, detailChanges.employeeId))
        .where(condition)
        .orderBy(detailChanges.sequenceNumber),
  },
  shiftRequests: {
    table: shiftRequests,
    selectRecords: (database, condition) =>
      database
        .select({
          ...getTableColumns(shiftRequests),
          ...EMPLOYEE_REFERENCE_COLUMNS,
          // externalId is null after rematchApprovedShifts has moved it to a posted shift.
          shiftExternalId: sql<string>`coalesce(${shifts.externalId}, ${shifts.lastPublished} ->> 'externalId')`,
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
        // A manager decides the requests for a posted shift.
        .where(and(condition, eq(shifts.source, 'desktop')))
        .orderBy(shiftRequests.createdAt),
  },
  leaveRequests: {
    table: leaveRequests,
    selectRecords: (database, condition) =>
      database
        .select({ ...getTableColumns(leaveRequests), ...EMPLOYEE_REFERENCE_COLUMNS })
        .from(leaveRequests)
        .innerJoin(employees, eq(employees.id, leaveRequests.employeeId))
        .where(condition)
        .orderBy(leaveRequests.createdAt, leaveRequests.start),
  },
};

async function collectRequests(
  database: Database,
  businessId: string,
  getIds: (table: RequestTable) => string[] | Promise<string[]>,
): Promise<ExportedRequests> {
  const lists: Partial<Record<RequestListName, unknown[]>> = {};
  for (const listName of REQUEST_LIST_NAMES) {
    const { table, selectRecords } = REQUEST_SOURCES[listName];
    const isListed = buildAnyOfCondition(table.id, await getIds(table));
    lists[listName] = await selectRecords(
      database,
      and(isListed, eq(employees.businessId, businessId)),
    );
  }
  return lists as ExportedRequests;
}

export function claimRequests(
  transaction: Database,
  businessId: string,
): Promise<ExportedRequests> {
  return collectRequests(transaction, businessId, (table) =>
    claimEmployeeRecords(transaction, businessId, {
      table,
      isDue: not(table.isExported),
      orderBy: table.createdAt,
    }),
  );
}

/** Returns the requests as they are now. An unknown id is left out. */
export async function findRequests(
  context: BusinessContext,
  ids: string[],
): Promise<ExportedRequests> {
  await lapseStartedOffers(context);
  return collectRequests(context.database, context.business.id, () => ids);
}
