import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';

import type { ExportBatch, ExportedTimesheet } from '@shiftlark/domain/schemas/exportBatch';
import { z } from 'zod';

import { formatCount } from '../formatting';
import type { Session } from '../session';
import { buildBatchFiles } from './batchFiles';
import { toZonedParts } from './cellFormats';
import type { OutboxFile } from './OutboxFile';
import { reconcileTimesheets, recordTimesheets } from './timesheetLedger';

const MARKER_FILE_NAME = 'complete';

function getStagedPath(stagingDirectory: string, file: OutboxFile): string {
  return join(stagingDirectory, `${file.prefix}.tmp`);
}

export async function stageFiles(stagingDirectory: string, files: OutboxFile[]): Promise<void> {
  await mkdir(stagingDirectory, { recursive: true });
  for (const file of files) {
    await writeFile(getStagedPath(stagingDirectory, file), file.text, { flush: true });
  }
}

/** Renames those of `files` that are still staged to `<prefix>-<nameSuffix>.csv` in the outbox. */
export async function moveStagedFiles(
  { host, paths }: Session,
  stagingDirectory: string,
  files: OutboxFile[],
  nameSuffix: string,
): Promise<void> {
  for (const file of files) {
    const stagedPath = getStagedPath(stagingDirectory, file);
    if (!existsSync(stagedPath)) continue;
    const path = join(paths.outbox, file.subdirectory ?? '', `${file.prefix}-${nameSuffix}.csv`);
    await mkdir(dirname(path), { recursive: true });
    await rename(stagedPath, path);
    host.printResult(`${relative(paths.root, path)}: ${formatCount(file.rowCount, file.rowNoun)}.`);
  }
}

/**
 * Writes each file of `batch` to the outbox exactly once, at whichever step an earlier run was killed.
 * The marker is written after every file is staged and before any is renamed. While the marker exists,
 * a file missing from staging counts as delivered. Returns the reconciled timesheets.
 */
export async function deliverBatch(
  session: Session,
  batch: ExportBatch,
): Promise<ExportedTimesheet[]> {
  const { api, business, host, paths } = session;
  const timesheets = await reconcileTimesheets(session, batch.timesheets);
  const duplicateCount = batch.timesheets.length - timesheets.length;
  if (duplicateCount > 0) {
    host.printResult(
      `Left out ${formatCount(duplicateCount, 'timesheet')} that an earlier export held.`,
    );
  }

  const files = buildBatchFiles({ ...batch, timesheets }, business);
  const stagingDirectory = join(paths.staging, batch.id);
  const markerPath = join(stagingDirectory, MARKER_FILE_NAME);
  if (!existsSync(markerPath)) {
    await stageFiles(stagingDirectory, files);
    await writeFile(markerPath, '', { flush: true });
  }

  const { date, time } = toZonedParts(batch.createdAt, business.timezone);
  const nameSuffix = `${date}-${time.replaceAll(':', '')}-${batch.id}`;
  await moveStagedFiles(session, stagingDirectory, files, nameSuffix);
  await recordTimesheets(session, timesheets);

  await api.sendRequest('POST', `/connector/exports/${batch.id}/ack`, z.undefined(), {});
  await rm(stagingDirectory, { recursive: true });
  return timesheets;
}
