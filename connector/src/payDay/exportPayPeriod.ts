import { randomUUID } from 'node:crypto';
import { join, relative } from 'node:path';

import type { DateRange } from '@shiftlark/domain/businessDate';
import type { BatchPreview } from '@shiftlark/domain/schemas/exportPreview';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { writeFileAtomically } from '../directory/atomicFiles';
import { Ledger } from '../ledger/Ledger';
import { type HoursPlan, planHours, type PlanOptions } from '../ledger/planHours';
import { buildRecordFiles } from '../outbox/batchFiles';
import { deliverBatch } from '../outbox/deliverBatch';
import { hasResponseCode, pullBatch } from '../outbox/exportRequests';
import { processOutbox } from '../outbox/processOutbox';
import type { Delivery, WrittenFile } from '../outbox/staging';
import type { Question } from '../questions/Question';
import type { Questionnaire } from '../questions/Questionnaire';
import { QuestionStore } from '../questions/QuestionStore';
import type { Session } from '../session';
import {
  addConflicts,
  buildExceptionFile,
  fetchExceptions,
  type PayDayException,
} from './exceptions';
import { confirmHolidays, listOpenConflicts, saveExportQuestions } from './exportQuestions';
import {
  fetchServerHours,
  getFingerprint,
  hasUnfinishedDelivery,
  readPlanOptions,
} from './planExport';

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
  questionnaire: Questionnaire;
  fingerprint: string | undefined;
}

function findRejection(
  { business }: Session,
  plan: HoursPlan,
  { questionnaire, fingerprint }: ExportRequest,
): ExportRejection | null {
  if (!confirmHolidays(questionnaire, plan, business.timezone)) return { status: 'unanswered' };
  if (fingerprint && fingerprint !== getFingerprint(plan)) return { status: 'changed' };
  return plan.problems.length > 0 ? { status: 'invalid', problems: plan.problems } : null;
}

async function deliverPreviewedBatch(
  session: Session,
  preview: BatchPreview,
  previewPlan: HoursPlan,
  request: ExportRequest,
): Promise<Delivery[]> {
  const serverBatch = await pullBatch(session, {
    payPeriodStart: request.period.from,
    timesheetEndDate: request.period.to,
    timesheetsHash: request.fingerprint ? preview.timesheetsHash : undefined,
  });
  // A confirmed conflict needs a delivery even when the server has nothing new.
  const batch = serverBatch ?? { id: randomUUID(), createdAt: preview.createdAt, timesheets: [] };
  const plan = isEqual(batch.timesheets, preview.timesheets)
    ? previewPlan
    : await planHours(session, { ...batch, earlierTimesheets: preview.earlierTimesheets }, request);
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
  let preview = await fetchServerHours(session, request.period);
  if (await hasUnfinishedDelivery(session, preview)) {
    deliveries.push(...(await processOutbox(session, request.period)));
    preview = await fetchServerHours(session, request.period);
  }

  const plan = await planHours(session, preview, request);
  const rejection = findRejection(session, plan, request);
  if (rejection) return rejection;
  try {
    deliveries.push(...(await deliverPreviewedBatch(session, preview, plan, request)));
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
  const rejection = await deliverHours(
    session,
    { ...options, questionnaire, fingerprint },
    deliveries,
  );

  const conflicts = listOpenConflicts(questionnaire, new Ledger(session).listConflicts());
  await saveExportQuestions(questionStore, questionnaire);
  const questions = questionnaire.listOpenQuestions();
  if (rejection) return { ...rejection, deliveries, questions };

  await questionStore.discardSingleUseAnswers(questionnaire);
  const exceptions = addConflicts(await fetchExceptions(session, period), conflicts);
  const exceptionFile = await writeExceptionFile(session, period, exceptions);
  return { status: 'exported', deliveries, questions, exceptions, exceptionFile };
}
