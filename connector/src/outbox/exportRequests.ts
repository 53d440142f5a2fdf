import type { DateRange } from '@shiftlark/domain/businessDate';
import {
  type ExportBatch,
  exportBatchSchema,
  type ExportedTimesheet,
  type ExportOptions,
} from '@shiftlark/domain/schemas/exportBatch';
import {
  type BatchPreview,
  batchPreviewSchema,
  exportedTimesheetsSchema,
} from '@shiftlark/domain/schemas/exportPreview';
import { z } from 'zod';

import { ApiResponseError } from '../api/ApiClient';
import type { Session } from '../session';
import { getOrCreateConsumer, OtherConsumerError, readConsumerId } from './exportConsumer';

export function hasResponseCode(error: unknown, code: string): boolean {
  return error instanceof ApiResponseError && error.response.code === code;
}

/** Returns the unacknowledged batch, else a new one, or undefined if nothing is new. */
export async function pullBatch(
  session: Session,
  options: ExportOptions = {},
): Promise<ExportBatch | undefined> {
  const body: ExportOptions = { ...options, consumer: await getOrCreateConsumer(session) };
  try {
    return await session.api.sendRequest(
      'POST',
      '/connector/exports',
      exportBatchSchema.optional(),
      body,
    );
  } catch (error) {
    throw hasResponseCode(error, 'other_consumer') ? new OtherConsumerError() : error;
  }
}

/** Does nothing for a batch that the server lacks, as after a restore. */
export async function acknowledgeBatch({ api }: Session, batchId: string): Promise<void> {
  try {
    await api.sendRequest('POST', `/connector/exports/${batchId}/ack`, z.undefined(), {});
  } catch (error) {
    if (!hasResponseCode(error, 'not_found')) throw error;
  }
}

export async function fetchBatchPreview(
  session: Session,
  { from, to }: DateRange,
): Promise<BatchPreview> {
  const path = `/connector/export-preview?${new URLSearchParams({ from, to }).toString()}`;
  const preview = await session.api.sendRequest('GET', path, batchPreviewSchema);
  if (preview.consumer && preview.consumer.id !== readConsumerId(session)) {
    throw new OtherConsumerError(preview.consumer.name);
  }
  return preview;
}

/** Omits a timesheet that has changed since its export. */
export async function fetchExportedTimesheets(
  { api }: Session,
  ids: string[],
): Promise<ExportedTimesheet[]> {
  const path = '/connector/exported-timesheets/lookup';
  return (await api.sendRequest('POST', path, exportedTimesheetsSchema, { ids })).timesheets;
}
