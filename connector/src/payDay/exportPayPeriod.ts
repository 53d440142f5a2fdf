import { randomUUID } from 'node:crypto';
import { join, relative } from 'node:path';

import type { DateRange } from '@shiftlark/domain/businessDate';
import type { BatchPreview } from '@shiftlark/domain/schemas/exportPreview';

import { writeFileAtomically } from '../directory/atomicFiles';
import { buildRecordFiles } from '../outbox/batchFiles';
import { deliverBatch } from '../outbox/deliverBatch';
import { fetchBatchPreview, hasResponseCode, pullBatch } from '../outbox/exportRequests';
import { Ledger } from '../outbox/Ledger';
import { planHours, type PlanOptions } from '../outbox/planHours';
import { processOutbox } from '../outbox/processOutbox';
import type { Delivery, WrittenFile } from '../outbox/staging';
import type { Question } from '../questions/Question';
import { QuestionStore } from '../questions/QuestionStore';
import type { Session } from '../session';
import { buildExceptionFile, listExceptions, type PayDayException } from './exceptions';
import { confirmHolidays, listOpenConflicts, saveExportQuestions } from './exportQuestions';
import { getFingerprint, hasUnfinishedDelivery, readPlanOptions } from './planExport';

/** Why no new batch was made. */
type ExportRejection =
  { status: 'unanswered' } | { status: 'changed' } | { status: 'invalid'; problems: string[] };

export type ExportResult = {
  /** Includes an interrupted export that was finished first, whatever `status` is. */
  deliveries: Delivery[];
  questions: Question[];
} & (
  | ExportRejection
  | { status: 'exported'; exceptions: PayDayException[]; exceptionFile: WrittenFile }
);

interface ExportRequest extends PlanOptions {
  fingerprint: string | undefined;
}

async function checkPreview(
  session: Session,
  preview: BatchPreview,
  request: ExportRequest,
): Promise<ExportRejection | null> {
  const plan = await planHours(session, preview, request);
  if (request.fingerprint && request.fingerprint !== getFingerprint(plan)) {
    return { status: 'changed' };
  }
  return plan.problems.length > 0 ? { status: 'invalid', problems: plan.problems } : null;
}

async function deliverPreviewedBatch(
  session: Session,
  preview: BatchPreview,
  request: ExportRequest,
): Promise<Delivery[]> {
  const serverBatch = await pullBatch(session, {
    payPeriodStart: request.period.from,
    timesheetEndDate: request.period.to,
    timesheetsHash: request.fingerprint ? preview.timesheetsHash : undefined,
  });
  // A confirmed conflict needs a delivery even when the server has nothing new.
  const batch = serverBatch ?? { id: randomUUID(), createdAt: preview.createdAt, timesheets: [] };
  const { earlierTimesheets } = preview;
  const plan = await planHours(session, { ...batch, earlierTimesheets }, request);
  if (!serverBatch && plan.ledger.listChangedFiles().length === 0) return [];

  const recordFiles = serverBatch ? buildRecordFiles(serverBatch, session.business) : [];
  const delivery = await deliverBatch(session, batch, plan, recordFiles);
  return [delivery, ...(serverBatch?.hasMore ? await processOutbox(session) : [])];
}

/** Appends to `deliveries`, and returns null once every due timesheet is delivered. */
async function deliverHours(
  session: Session,
  request: ExportRequest,
  deliveries: Delivery[],
): Promise<ExportRejection | null> {
  let preview = await fetchBatchPreview(session, request.period);
  if (await hasUnfinishedDelivery(session, preview)) {
    deliveries.push(...(await processOutbox(session, request.period)));
    preview = await fetchBatchPreview(session, request.period);
  }

  const rejection = await checkPreview(session, preview, request);
  if (rejection) return rejection;
  try {
    deliveries.push(...(await deliverPreviewedBatch(session, preview, request)));
  } catch (error) {
    if (hasResponseCode(error, 'timesheets_changed')) return { status: 'changed' };
    throw error;
  }
  return preview.hasMore ? deliverHours(session, request, deliveries) : null;
}

async function writeExceptionFile(
  session: Session,
  { from, to }: DateRange,
  exceptions: PayDayException[],
): Promise<WrittenFile> {
  const { content, ...file } = buildExceptionFile(exceptions);
  const path = join(session.paths.outbox, `${file.prefix}-${from}-${to}.csv`);
  await writeFileAtomically(path, content, join(session.paths.staging, 'exceptions.tmp'));
  return { ...file, path: relative(session.paths.root, path) };
}

/**
 * Writes the hours that payroll has not received, up to the end of `period`. With the `fingerprint` of
 * a preview, makes a batch only if it holds exactly the previewed hours.
 */
export async function exportPayPeriod(
  session: Session,
  period: DateRange,
  fingerprint?: string,
): Promise<ExportResult> {
  const questionStore = await QuestionStore.load(session);
  const questionnaire = questionStore.createQuestionnaire();
  const options = await readPlanOptions(session, period, questionnaire);

  const deliveries: Delivery[] = [];
  const rejection = confirmHolidays(questionnaire, options.settings.payRules, period)
    ? await deliverHours(session, { ...options, fingerprint }, deliveries)
    : ({ status: 'unanswered' } as const);

  const conflicts = listOpenConflicts(questionnaire, new Ledger(session).listConflicts());
  await saveExportQuestions(questionStore, questionnaire);
  const questions = questionnaire.listOpenQuestions();
  if (rejection) return { ...rejection, deliveries, questions };

  await questionStore.discardSingleUseAnswers(questionnaire);
  const exceptions = await listExceptions(session, period, conflicts);
  const exceptionFile = await writeExceptionFile(session, period, exceptions);
  return { status: 'exported', deliveries, questions, exceptions, exceptionFile };
}
