import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { ExportedLeaveEnding } from '@shiftlark/domain/schemas/exportBatch';
import { and, eq, getTableColumns, gte, not, type SQL } from 'drizzle-orm';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { employees } from '../../models/employees';
import { leaveEndings } from '../../models/leaveEndings';
import type { BusinessContext } from '../context';
import { claimEmployeeRecords, EMPLOYEE_REFERENCE_COLUMNS } from './recordExport';

function selectLeaveEndings(
  database: Database,
  businessId: string,
  condition: SQL,
): Promise<ExportedLeaveEnding[]> {
  return database
    .select({ ...getTableColumns(leaveEndings), ...EMPLOYEE_REFERENCE_COLUMNS })
    .from(leaveEndings)
    .innerJoin(employees, eq(employees.id, leaveEndings.employeeId))
    .where(and(eq(employees.businessId, businessId), condition))
    .orderBy(leaveEndings.createdAt);
}

export async function claimLeaveEndings(
  transaction: Database,
  businessId: string,
): Promise<ExportedLeaveEnding[]> {
  const ids = await claimEmployeeRecords(transaction, businessId, {
    table: leaveEndings,
    dueCondition: not(leaveEndings.isExported),
    orderBy: leaveEndings.createdAt,
  });
  return selectLeaveEndings(transaction, businessId, buildAnyOfCondition(leaveEndings.id, ids));
}

/** Lists the endings that removed today or a later date. */
export function listCurrentLeaveEndings({
  database,
  business,
  now,
}: BusinessContext): Promise<ExportedLeaveEnding[]> {
  const today = toBusinessDate(now, business.timezone);
  return selectLeaveEndings(database, business.id, gte(leaveEndings.end, today));
}
