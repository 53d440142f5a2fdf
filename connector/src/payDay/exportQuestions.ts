import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { partition } from 'es-toolkit/array/partition';
import { uniq } from 'es-toolkit/array/uniq';

import { formatDate, formatList } from '../formatting';
import type { Conflict } from '../ledger/Ledger';
import type { HoursPlan } from '../ledger/planHours';
import { formatEmployee, formatHours } from '../outbox/cellFormats';
import { findRuleTable } from '../payroll/payRules';
import type { Questionnaire } from '../questions/Questionnaire';
import type { QuestionStore } from '../questions/QuestionStore';

const HOLIDAY_TOPIC = 'missing-holidays';
const CONFLICT_TOPIC = 'restored-day';

/** Includes the year of a day that arrives late, and of the end of a night on 31 December. */
function listWorkedYears({ period, timesheets }: HoursPlan, timezone: string): string[] {
  const newTimesheets = timesheets.filter(({ revision }) => revision === 1);
  const endDates = newTimesheets
    .filter(({ date }) => date === period.to)
    .flatMap(({ workPeriods }) => workPeriods.map(({ end }) => toBusinessDate(end, timezone)));
  const dates = [period.from, period.to, ...newTimesheets.map(({ date }) => date), ...endDates];
  return uniq(dates.map((date) => date.slice(0, 4))).sort();
}

/** Returns false, and opens a question, while the holidays seem to lack a year of `plan`. */
export function confirmHolidays(
  questionnaire: Questionnaire,
  plan: HoursPlan,
  timezone: string,
): boolean {
  const { payRules } = plan.settings;
  const holidays = (payRules && findRuleTable(payRules, null)?.holidays) ?? [];
  const missingYears = listWorkedYears(plan, timezone).filter(
    (year) => !holidays.some((holiday) => holiday.startsWith(year)),
  );
  if (holidays.length === 0 || missingYears.length === 0) return true;

  const answer = questionnaire.askQuestion({
    topic: HOLIDAY_TOPIC,
    subject: missingYears,
    text: `Your pay rules list holidays, but none in ${formatList(missingYears, 'disjunction')}. Unless you add them, work on a holiday is sorted like any other day. Export without them?`,
    choices: [{ value: 'yes', label: 'Export without them' }],
  });
  return answer === 'yes';
}

export function describeConflict({ timesheet, deliveredMinutes }: Conflict): string {
  return `Payroll has ${formatHours(deliveredMinutes)} hours, but since a restore from a backup the server has different times, with ${formatHours(timesheet.workedMinutes)} hours`;
}

/** `yes` pays the server's hours, and `no` keeps those delivered. Without either, opens a question. */
export function askAboutConflict(
  questionnaire: Questionnaire,
  conflict: Conflict,
): 'yes' | 'no' | undefined {
  const { timesheet, deliveredMinutes } = conflict;
  const { employeeExternalId, date, workedMinutes } = timesheet;
  return questionnaire.askQuestion({
    topic: CONFLICT_TOPIC,
    subject: [employeeExternalId, date, workedMinutes, deliveredMinutes],
    scope: 'rows',
    text: `${formatDate(date)}, ${formatEmployee(timesheet)}: ${describeConflict(conflict)}. A manager can enter the right times in the app. Or should the next export pay the server's hours?`,
    choices: [
      { value: 'yes', label: "Pay the server's hours", isSingleUse: true },
      { value: 'no', label: "Keep payroll's hours" },
    ],
  });
}

export function listOpenConflicts(questionnaire: Questionnaire, conflicts: Conflict[]): Conflict[] {
  return conflicts.filter((conflict) => askAboutConflict(questionnaire, conflict) === undefined);
}

/** Stores the open questions of `questionnaire` in place of those of earlier exports. */
export async function saveExportQuestions(
  store: QuestionStore,
  questionnaire: Questionnaire,
): Promise<void> {
  const [staleIds, otherIds] = partition(
    store.listQuestions().map(({ id }) => id),
    (id) =>
      [HOLIDAY_TOPIC, CONFLICT_TOPIC].some((topic) => id.startsWith(topic)) && store.isOpen(id),
  );
  await store.discardQuestions(staleIds, otherIds);
  await store.saveOpenQuestions(questionnaire);
}
