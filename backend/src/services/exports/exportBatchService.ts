import { randomUUID } from 'node:crypto';

import {
  type ExportBatch,
  exportBatchSchema,
  type ExportOptions,
} from '@shiftlark/domain/schemas/exportBatch';
import { and, eq } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import type { Database } from '../../data/database';
import { buildUnacknowledgedCondition, exportBatches } from '../../models/exportBatches';
import type { BusinessContext } from '../context';
import { ConflictError, NotFoundError } from '../errors';
import { runWithBusinessLock } from '../locks';
import { claimConsumer } from './consumerService';
import { claimLeaveEndings } from './leaveEndingExport';
import { claimClockEvents, claimPostedShifts, MAX_BATCH_RECORD_COUNT } from './recordExport';
import { claimRequests } from './requestExport';
import {
  buildTimesheetRecords,
  findDueTimesheets,
  hashTimesheets,
  listBatchEmployeeIds,
  markUnchangedTimesheets,
  MAX_BATCH_TIMESHEET_COUNT,
  saveRevisions,
} from './timesheetExport';

/** An acknowledgement blocks the clock events of the employees that it has locked. */
const EMPLOYEES_PER_TRANSACTION = 100;

async function createBatch(
  transaction: Database,
  { business, now }: BusinessContext,
  { timesheetEndDate, payPeriodStart, timesheetsHash }: ExportOptions,
): Promise<ExportBatch | null> {
  const businessId = business.id;
  const dueTimesheets = timesheetEndDate
    ? await findDueTimesheets(transaction, businessId, timesheetEndDate)
    : [];
  const timesheets = await buildTimesheetRecords(transaction, dueTimesheets);
  if (timesheetsHash && timesheetsHash !== hashTimesheets(timesheets)) {
    throw new ConflictError(
      'timesheets_changed',
      `The due timesheets do not match timesheetsHash (${timesheetsHash})`,
    );
  }

  const claimedLists = {
    clockEvents: await claimClockEvents(transaction, businessId),
    postedShifts: await claimPostedShifts(transaction, businessId),
    leaveEndings: await claimLeaveEndings(transaction, businessId),
    ...(await claimRequests(transaction, business)),
  };
  const maxListLength = Math.max(...Object.values(claimedLists).map((list) => list.length));
  if (maxListLength === 0 && dueTimesheets.length === 0) return null;

  const id = randomUUID();
  const createdAt = now.toISOString();
  const batch: ExportBatch = {
    id,
    createdAt,
    hasMore:
      maxListLength === MAX_BATCH_RECORD_COUNT ||
      dueTimesheets.length === MAX_BATCH_TIMESHEET_COUNT,
    payPeriod:
      payPeriodStart && timesheetEndDate ? { from: payPeriodStart, to: timesheetEndDate } : null,
    timesheets,
    ...claimedLists,
  };
  await transaction.insert(exportBatches).values({ id, businessId, createdAt, content: batch });
  await saveRevisions(transaction, id, dueTimesheets);
  return batch;
}

export async function findUnacknowledgedBatch(
  database: Database,
  businessId: string,
): Promise<ExportBatch | null> {
  const [batch] = await database
    .select({ content: exportBatches.content })
    .from(exportBatches)
    .where(buildUnacknowledgedCondition(businessId));
  // Parsing gives a batch that an earlier release stored the defaults of newer fields.
  return batch ? exportBatchSchema.parse(batch.content) : null;
}

/** Returns the unacknowledged batch, ignoring `options`; else a new batch, or null if no record is due. */
export async function getOrCreateBatch(
  context: BusinessContext,
  options: ExportOptions,
): Promise<ExportBatch | null> {
  const { business } = context;
  return runWithBusinessLock(
    context,
    async (transaction) => {
      if (options.consumer) await claimConsumer(transaction, business.id, options.consumer);
      const unacknowledgedBatch = await findUnacknowledgedBatch(transaction, business.id);
      return unacknowledgedBatch ?? createBatch(transaction, context, options);
    },
    { canChangeRoster: false },
  );
}

/** Sets `acknowledgedAt` last, so a retry completes an interrupted call. */
export async function acknowledgeBatch(context: BusinessContext, batchId: string): Promise<void> {
  const { database, business, now } = context;
  const batchCondition = and(
    eq(exportBatches.id, batchId),
    eq(exportBatches.businessId, business.id),
  );
  const [batch] = await database
    .select({ acknowledgedAt: exportBatches.acknowledgedAt })
    .from(exportBatches)
    .where(batchCondition);
  if (!batch) throw new NotFoundError('Export batch', batchId);
  if (batch.acknowledgedAt) return;

  const batchEmployeeIds = await listBatchEmployeeIds(database, batchId);
  for (const employeeIds of chunk(batchEmployeeIds, EMPLOYEES_PER_TRANSACTION)) {
    await runWithBusinessLock(
      context,
      (transaction) => markUnchangedTimesheets(transaction, batchId, employeeIds),
      { canChangeRoster: false },
    );
  }
  await database
    .update(exportBatches)
    .set({ acknowledgedAt: now.toISOString(), content: null })
    .where(batchCondition);
}
