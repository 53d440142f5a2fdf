import type { ExportedPostedShift } from '@shiftlark/domain/schemas/exportBatch';
import { and, eq, getTableColumns } from 'drizzle-orm';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { employees } from '../../models/employees';
import { isUnexportedPostedShift, shifts } from '../../models/shifts';
import { MAX_BATCH_RECORD_COUNT } from './employeeRecords';

/** The transaction must hold the business's lock, as every write of a shift does. */
export async function claimPostedShifts(
  transaction: Database,
  businessId: string,
): Promise<ExportedPostedShift[]> {
  const postedShifts = await transaction
    .select({ ...getTableColumns(shifts), employeeExternalId: employees.externalId })
    .from(shifts)
    .leftJoin(employees, eq(employees.id, shifts.employeeId))
    .where(and(eq(shifts.businessId, businessId), isUnexportedPostedShift(shifts)))
    .orderBy(shifts.start)
    .limit(MAX_BATCH_RECORD_COUNT);
  const ids = postedShifts.map((shift) => shift.id);
  await transaction
    .update(shifts)
    .set({ isExported: true })
    .where(buildAnyOfCondition(shifts.id, ids));
  return postedShifts;
}
