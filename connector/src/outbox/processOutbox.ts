import {
  exportBatchSchema,
  type ExportedTimesheet,
  type ExportOptions,
} from '@shiftlark/domain/schemas/exportBatch';

import type { Session } from '../session';
import { deliverBatch } from './deliverBatch';

const responseSchema = exportBatchSchema.optional();

/** Delivers every pending export batch, and returns the delivered timesheets. */
export async function processOutbox(
  session: Session,
  options: ExportOptions,
): Promise<ExportedTimesheet[]> {
  const timesheetLists: ExportedTimesheet[][] = [];
  for (let batchIndex = 0; ; batchIndex += 1) {
    const batch = await session.api.sendRequest(
      'POST',
      '/connector/exports',
      responseSchema,
      options,
    );
    if (!batch) break;
    timesheetLists.push(await deliverBatch(session, batch));
    // The first batch may be one that an earlier run left, made without `options`. Waiting for an
    // empty response instead might never end while employees are clocking.
    if (batchIndex > 0 && !batch.hasMore) break;
  }
  return timesheetLists.flat();
}
