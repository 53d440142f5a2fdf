import type { DateRange } from '@shiftlark/domain/businessDate';
import type { ExportBatch } from '@shiftlark/domain/schemas/exportBatch';

import { type HoursPlan, planHours } from '../ledger/planHours';
import { DEFAULT_PAYROLL_SETTINGS, readPayrollSettings } from '../payroll/payrollSettings';
import type { Session } from '../session';
import { buildRecordFiles } from './batchFiles';
import { deliverBatch, finishDelivery } from './deliverBatch';
import { fetchBatchPreview, pullBatch } from './exportRequests';
import { type Delivery, isStagedByRelease1, listManifests } from './staging';

/**
 * Plans the hours of a batch that an interrupted export requested, or returns null if it has none.
 * `fallbackPeriod` applies to a batch that was requested without a pay period.
 */
export async function planInterruptedBatch(
  session: Session,
  batch: Pick<ExportBatch, 'id' | 'createdAt' | 'payPeriod' | 'timesheets'>,
  fallbackPeriod?: DateRange,
): Promise<HoursPlan | null> {
  const dates = batch.timesheets.map((timesheet) => timesheet.date).sort();
  const [from, to] = [dates.at(0), dates.at(-1)];
  if (!from || !to) return null;
  const period = batch.payPeriod ?? fallbackPeriod ?? { from, to };

  const { earlierTimesheets } = await fetchBatchPreview(session, { from: to, to });
  // Files that release 1 staged have no categories, and pay every difference from the ledger.
  const isRelease1 = isStagedByRelease1(session, batch.id);
  const settings = isRelease1 ? DEFAULT_PAYROLL_SETTINGS : await readPayrollSettings(session);
  const options = { period, settings, isConfirmed: () => isRelease1 };
  return planHours(session, { ...batch, earlierTimesheets }, options);
}

/**
 * Finishes interrupted deliveries, and delivers every new record except timesheets. Throws an
 * `OtherConsumerError` if another directory receives the batches.
 */
export async function processOutbox(
  session: Session,
  fallbackPeriod?: DateRange,
): Promise<Delivery[]> {
  // The request comes first, so that a replaced directory leaves its staged files alone.
  let batch = await pullBatch(session);
  const deliveries: Delivery[] = [];
  for (const manifest of await listManifests(session)) {
    deliveries.push(await finishDelivery(session, manifest));
  }

  const finishedIds = deliveries.map((delivery) => delivery.batchId);
  for (let batchIndex = 0; batch; batchIndex += 1) {
    if (!finishedIds.includes(batch.id)) {
      const plan = await planInterruptedBatch(session, batch, fallbackPeriod);
      const recordFiles = buildRecordFiles(batch, session.business);
      deliveries.push(await deliverBatch(session, batch, plan, recordFiles));
    }
    // The first batch may be an old one. Waiting for an empty response instead might never end while
    // employees are clocking.
    batch = batchIndex === 0 || batch.hasMore ? await pullBatch(session) : undefined;
  }
  return deliveries;
}
