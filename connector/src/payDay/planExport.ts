import type { DateRange } from '@shiftlark/domain/businessDate';
import { MAX_PUBLISH_ROW_COUNT } from '@shiftlark/domain/schemas/common';
import type { ExportedTimesheet } from '@shiftlark/domain/schemas/exportBatch';
import type { BatchPreview } from '@shiftlark/domain/schemas/exportPreview';

import { listExports } from '../ledger/exportRecords';
import { hashJson } from '../ledger/hashJson';
import type { HoursPlan, PlanOptions } from '../ledger/planHours';
import { fetchBatchPreview, fetchExportedTimesheets } from '../outbox/exportRequests';
import { getImportPrefix } from '../outbox/hoursFiles';
import { listManifests } from '../outbox/staging';
import { readPayrollSettings } from '../payroll/payrollSettings';
import type { Questionnaire } from '../questions/Questionnaire';
import type { Session } from '../session';
import { askAboutConflict } from './exportQuestions';

export async function readPlanOptions(
  session: Session,
  period: DateRange,
  questionnaire: Questionnaire,
): Promise<PlanOptions> {
  return {
    period,
    settings: await readPayrollSettings(session),
    isConfirmed: (conflict) => askAboutConflict(questionnaire, conflict) === 'yes',
  };
}

/** Finds the revised timesheets, of any date, that a restore has reverted to an exported revision. */
async function listRevertedTimesheets(session: Session): Promise<ExportedTimesheet[]> {
  const summaries = (await listExports(session)).toReversed();
  const minutesById = new Map(
    summaries.flatMap((summary) => Object.entries(summary.revisedMinutesById)),
  );
  if (minutesById.size === 0) return [];
  const ids = [...minutesById.keys()].slice(-MAX_PUBLISH_ROW_COUNT);
  const timesheets = await fetchExportedTimesheets(session, ids);
  return timesheets.filter(({ id, workedMinutes }) => workedMinutes !== minutesById.get(id));
}

/** Returns the due timesheets, with every exported one that the ledger has to be compared with. */
export async function fetchServerHours(session: Session, period: DateRange): Promise<BatchPreview> {
  const preview = await fetchBatchPreview(session, period);
  const revertedTimesheets = await listRevertedTimesheets(session);
  return { ...preview, earlierTimesheets: [...preview.earlierTimesheets, ...revertedTimesheets] };
}

export async function hasUnfinishedDelivery(
  session: Session,
  { unacknowledgedBatch }: BatchPreview,
): Promise<boolean> {
  return unacknowledgedBatch !== null || (await listManifests(session)).length > 0;
}

/** Two plans with the same fingerprint write the same hours to the same kind of file. */
export function getFingerprint({ timesheets, payLines, adjustments, settings }: HoursPlan): string {
  return hashJson([timesheets, payLines, adjustments, getImportPrefix(settings)]);
}
