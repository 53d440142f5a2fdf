import type { DateRange } from '@shiftlark/domain/businessDate';
import { type BatchPreview, employeeRosterSchema } from '@shiftlark/domain/schemas/exportPreview';
import { sumBy } from 'es-toolkit/math/sumBy';

import { type ExportSummary, readExportRows } from '../ledger/exportRecords';
import { planHours } from '../ledger/planHours';
import { getImportPrefix, type HoursRows, type ImportPrefix } from '../outbox/hoursFiles';
import { planInterruptedBatch } from '../outbox/processOutbox';
import { listManifests, listStagedPaths } from '../outbox/staging';
import { type PayAdjustment, type PayAmount, sumByCategory } from '../payroll/payLine';
import type { Questionnaire } from '../questions/Questionnaire';
import { QuestionStore } from '../questions/QuestionStore';
import type { Session } from '../session';
import { buildEmployeePreviews, type EmployeePreview } from './employeePreviews';
import { addConflicts, fetchExceptions, type PayDayException } from './exceptions';
import { confirmHolidays, listOpenConflicts } from './exportQuestions';
import { fetchServerHours, getFingerprint, readPlanOptions } from './planExport';

export interface ExportHours {
  /** The sums of the file to import. */
  categoryTotals: PayAmount[];
  employees: EmployeePreview[];
}

export interface ExportPreview extends ExportHours {
  /** For `exportPayPeriod`. */
  fingerprint: string;
  /** Whether the hours are those of an interrupted export, which has to finish before newer ones show. */
  isInterrupted: boolean;
  /** Whether more timesheets are due than fit in one batch, and so in this preview. */
  hasMore: boolean;
  importPrefix: ImportPrefix;
  /** Includes the adjustments. */
  minutes: number;
  timesheetCount: number;
  adjustments: PayAdjustment[];
  exceptions: PayDayException[];
  /** User-facing errors. An export is rejected while there are any. */
  problems: string[];
  /** Has the open questions. Pass it to `QuestionStore.saveOpenQuestions` before saving an answer. */
  questionnaire: Questionnaire;
}

async function findInterruptedRows(
  session: Session,
  { unacknowledgedBatch, timesheets }: BatchPreview,
  period: DateRange,
): Promise<HoursRows | null> {
  for (const manifest of await listManifests(session)) {
    if (!manifest.delivery.summary) continue;
    const stagedPaths = listStagedPaths(session, manifest);
    return readExportRows(
      session,
      manifest.delivery.summary,
      (path) => stagedPaths.get(path) ?? path,
    );
  }
  if (!unacknowledgedBatch?.hasTimesheets) return null;
  return planInterruptedBatch(session, { ...unacknowledgedBatch, timesheets }, period);
}

/** A timesheets file holds late and changed hours too, so it leaves nothing to enter by hand. */
function selectImportedRows(
  { timesheets, payLines, adjustments }: HoursRows,
  importPrefix: ImportPrefix,
): HoursRows {
  if (importPrefix !== 'timesheets') return { timesheets, payLines, adjustments };
  return { timesheets, payLines: [...payLines, ...adjustments], adjustments: [] };
}

/** Calculates what `exportPayPeriod` would write. Changes nothing, here or on the server. */
export async function previewExport(session: Session, period: DateRange): Promise<ExportPreview> {
  const questionnaire = (await QuestionStore.load(session)).createQuestionnaire();
  const options = await readPlanOptions(session, period, questionnaire);
  const { from, to } = period;
  const [batchPreview, serverExceptions, rosters] = await Promise.all([
    fetchServerHours(session, period),
    fetchExceptions(session, period),
    session.api.listItems('/connector/rostered-hours', employeeRosterSchema, { from, to }),
  ]);
  const plan = await planHours(session, batchPreview, options);
  confirmHolidays(questionnaire, plan, session.business.timezone);

  const interruptedRows = await findInterruptedRows(session, batchPreview, period);
  const importPrefix = getImportPrefix(options.settings);
  const rows = selectImportedRows(interruptedRows ?? plan, importPrefix);
  const conflicts = listOpenConflicts(questionnaire, plan.ledger.listConflicts());
  const exceptions = addConflicts(serverExceptions, conflicts);

  return {
    fingerprint: getFingerprint(plan),
    isInterrupted: interruptedRows !== null,
    hasMore: batchPreview.hasMore,
    importPrefix,
    minutes: sumBy(rows.timesheets, (timesheet) => timesheet.deltaMinutes),
    timesheetCount: rows.timesheets.length,
    categoryTotals: sumByCategory(rows.payLines),
    adjustments: rows.adjustments,
    employees: buildEmployeePreviews({
      ...rows,
      period,
      weekStartsOn: session.business.weekStartsOn,
      payRules: options.settings.payRules,
      earlierTimesheets: batchPreview.earlierTimesheets,
      rosters,
      exceptions,
    }),
    exceptions,
    problems: interruptedRows ? [] : plan.problems,
    questionnaire,
  };
}

/** Returns the hours of an earlier export, without the roster and exceptions that a preview has. */
export function readExportHours(session: Session, summary: ExportSummary): ExportHours {
  const rows = selectImportedRows(readExportRows(session, summary), summary.importPrefix);
  const employees = buildEmployeePreviews({
    ...rows,
    period: summary.period,
    weekStartsOn: session.business.weekStartsOn,
    payRules: null,
    earlierTimesheets: [],
    rosters: [],
    exceptions: [],
  });
  return { categoryTotals: sumByCategory(rows.payLines), employees };
}
