import type { DateRange } from '@shiftlark/domain/businessDate';
import type { BatchPreview } from '@shiftlark/domain/schemas/exportPreview';

import { hashJson } from '../outbox/hashJson';
import { getImportPrefix } from '../outbox/hoursFiles';
import type { HoursPlan, PlanOptions } from '../outbox/planHours';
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
