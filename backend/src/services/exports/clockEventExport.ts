import type { ExportedClockEvent } from '@shiftlark/domain/schemas/exportBatch';
import { eq, getTableColumns } from 'drizzle-orm';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { clockEvents, isAwaitingExport } from '../../models/clockEvents';
import { employees } from '../../models/employees';
import { claimEmployeeRecords, EMPLOYEE_REFERENCE_COLUMNS } from './employeeRecords';

export async function claimClockEvents(
  transaction: Database,
  businessId: string,
): Promise<ExportedClockEvent[]> {
  const ids = await claimEmployeeRecords(transaction, businessId, {
    table: clockEvents,
    isDue: isAwaitingExport(clockEvents),
    orderBy: clockEvents.at,
  });
  return transaction
    .select({ ...getTableColumns(clockEvents), ...EMPLOYEE_REFERENCE_COLUMNS })
    .from(clockEvents)
    .innerJoin(employees, eq(employees.id, clockEvents.employeeId))
    .where(buildAnyOfCondition(clockEvents.id, ids))
    .orderBy(clockEvents.at, clockEvents.sequenceNumber);
}
