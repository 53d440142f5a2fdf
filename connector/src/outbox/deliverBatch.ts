import { join, relative } from 'node:path';

import { buildExportRecordFiles, summarizeExport } from '../ledger/exportRecords';
import type { HoursPlan } from '../ledger/planHours';
import type { Session } from '../session';
import { acknowledgeBatch } from './exportRequests';
import { buildHoursFiles, getImportPrefix } from './hoursFiles';
import { buildFileName, type OutboxFile } from './OutboxFile';
import {
  type Delivery,
  isStagedByRelease1,
  type Manifest,
  moveStagedFiles,
  removeStaging,
  stageDelivery,
} from './staging';

export async function finishDelivery(session: Session, manifest: Manifest): Promise<Delivery> {
  await moveStagedFiles(session, manifest);
  await acknowledgeBatch(session, manifest.delivery.batchId);
  await removeStaging(session, manifest);
  return manifest.delivery;
}

/** Writes the files and ledger changes of `plan`, and `recordFiles`, as one delivery. */
export async function deliverBatch(
  session: Session,
  batch: { id: string; createdAt: string },
  plan: HoursPlan | null,
  recordFiles: OutboxFile[],
): Promise<Delivery> {
  const { paths, business } = session;
  const hoursFiles = plan
    ? buildHoursFiles(plan, getImportPrefix(plan.settings), plan.settings, business.timezone)
    : [];
  const outboxFiles = [...hoursFiles, ...recordFiles].map((file) => {
    const fileName = buildFileName(file, batch, business.timezone);
    return { ...file, path: join(paths.outbox, file.subdirectory ?? '', fileName) };
  });
  const summary = plan && plan.timesheets.length > 0 ? summarizeExport(batch, plan) : null;
  const ledgerFiles = [
    ...(plan?.ledger.listChangedFiles() ?? []),
    ...(plan && summary ? buildExportRecordFiles(session, summary, plan) : []),
  ];

  const delivery: Delivery = {
    batchId: batch.id,
    files: outboxFiles.map(({ prefix, path, rowNoun, rowCount }) => ({
      prefix,
      path: relative(paths.root, path),
      rowNoun,
      rowCount,
    })),
    duplicateCount: plan?.duplicateCount ?? 0,
    summary,
  };
  const isStaged = isStagedByRelease1(session, batch.id);
  const manifest = await stageDelivery(session, delivery, [
    ...outboxFiles.map(({ prefix, path, content }) => ({
      stagedName: `${prefix}.tmp`,
      path,
      content: isStaged ? null : content,
    })),
    ...ledgerFiles.map((file, index) => ({ ...file, stagedName: `ledger-${index}.tmp` })),
  ]);
  return finishDelivery(session, manifest);
}
