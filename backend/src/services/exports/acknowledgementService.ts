import { and, eq, isNull } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { exportBatches } from '../../models/exportBatches';
import { timesheetRevisions } from '../../models/timesheetRevisions';
import { timesheets } from '../../models/timesheets';
import type { BusinessContext } from '../context';
import { NotFoundError } from '../errors';
import { lockEmployees, runWithBusinessLock } from '../locks';

/** A locked employee's clock events wait, so each transaction is kept short. */
const EMPLOYEES_PER_TRANSACTION = 100;

async function listBatchEmployeeIds(database: Database, batchId: string): Promise<string[]> {
  const rows = await database
    .selectDistinct({ employeeId: timesheets.employeeId })
    .from(timesheetRevisions)
    .innerJoin(timesheets, eq(timesheets.id, timesheetRevisions.timesheetId))
    .where(eq(timesheetRevisions.batchId, batchId));
  return rows.map((row) => row.employeeId);
}

async function markUnchangedTimesheets(
  transaction: Database,
  batchId: string,
  employeeIds: string[],
): Promise<void> {
  // Every write of a timesheet holds this lock.
  await lockEmployees(transaction, employeeIds);
  await transaction
    .update(timesheets)
    .set({ status: 'exported' })
    .from(timesheetRevisions)
    .innerJoin(exportBatches, eq(exportBatches.id, timesheetRevisions.batchId))
    .where(
      and(
        eq(exportBatches.id, batchId),
        // After a concurrent acknowledgement, a later batch may hold a newer revision.
        isNull(exportBatches.acknowledgedAt),
        buildAnyOfCondition(timesheets.employeeId, employeeIds),
        eq(timesheets.id, timesheetRevisions.timesheetId),
        eq(timesheets.status, 'closed'),
        eq(timesheets.workedMinutes, timesheetRevisions.workedMinutes),
        eq(timesheets.breakMinutes, timesheetRevisions.breakMinutes),
        eq(timesheets.workPeriods, timesheetRevisions.workPeriods),
      ),
    );
}

/** The batch is marked last, so a call that is interrupted is completed by its retry. */
export async function acknowledgeBatch(context: BusinessContext, batchId: string): Promise<void> {
  const { database, business, now } = context;
  const isBatch = and(eq(exportBatches.id, batchId), eq(exportBatches.businessId, business.id));
  const [batch] = await database
    .select({ acknowledgedAt: exportBatches.acknowledgedAt })
    .from(exportBatches)
    .where(isBatch);
  if (!batch) throw new NotFoundError('Export batch', batchId);
  if (batch.acknowledgedAt) return;

  const batchEmployeeIds = await listBatchEmployeeIds(database, batchId);
  for (const employeeIds of chunk(batchEmployeeIds, EMPLOYEES_PER_TRANSACTION)) {
    await runWithBusinessLock(context, (transaction) =>
      markUnchangedTimesheets(transaction, batchId, employeeIds),
    );
  }
  await database
    .update(exportBatches)
    .set({ acknowledgedAt: now.toISOString(), content: null })
    .where(isBatch);
}
