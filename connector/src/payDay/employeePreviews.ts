import {
  type DateRange,
  getWeekRange,
  isDateInRange,
  listDates,
} from '@shiftlark/domain/businessDate';
import { listLeaveDates } from '@shiftlark/domain/roster/leaveDates';
import type { EmployeeReference, ExportedTimesheet } from '@shiftlark/domain/schemas/exportBatch';
import type { EmployeeRoster, RosterLeaveBlock } from '@shiftlark/domain/schemas/exportPreview';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { HoursRows } from '../outbox/hoursFiles';
import { groupByEmployee } from '../payroll/groupByEmployee';
import {
  type PayAdjustment,
  type PayAmount,
  type PayLine,
  sumByCategory,
} from '../payroll/payLine';
import { findRuleTable, type PayRules } from '../payroll/payRules';
import type { PayDayException } from './exceptions';

export interface DayPreview {
  date: string;
  rosteredMinutes: number;
  /** What the export would write for the date, with its times. */
  timesheet: ExportedTimesheet | null;
  payLines: PayLine[];
  adjustments: PayAdjustment[];
  /** The minutes that earlier exports delivered. */
  exportedMinutes: number;
  leaveBlocks: RosterLeaveBlock[];
  exceptions: PayDayException[];
}

export interface EmployeePreview extends EmployeeReference {
  rosteredMinutes: number;
  exportedMinutes: number;
  /** The sums of `payLines`. */
  categoryTotals: PayAmount[];
  /** Only the dates that have anything to show. */
  days: DayPreview[];
  /** The weeks that have both leave and a weekly overtime limit, toward which leave does not count. */
  weeksToCheck: DateRange[];
}

export interface PreviewSources extends HoursRows {
  period: DateRange;
  weekStartsOn: number;
  payRules: PayRules | null;
  earlierTimesheets: ExportedTimesheet[];
  rosters: EmployeeRoster[];
  exceptions: PayDayException[];
}

function indexByEmployee<Item extends EmployeeReference>(items: Item[]): (id: string) => Item[] {
  const groups = groupByEmployee(items, (item) => item);
  const itemsById = new Map(
    groups.map((group) => [group.employee.employeeExternalId, group.items]),
  );
  return (id) => itemsById.get(id) ?? [];
}

function filterByDate<Item extends { date: string }>(items: Item[], date: string): Item[] {
  return items.filter((item) => item.date === date);
}

function listLeaveBlocks(roster: EmployeeRoster | undefined, range: DateRange): RosterLeaveBlock[] {
  return roster?.leaveBlocks.filter((block) => listLeaveDates(block, range).length > 0) ?? [];
}

/** Returns a function that lists an employee's dates that have anything to show. */
function createDayLister(
  sources: PreviewSources,
): (id: string, roster: EmployeeRoster | undefined) => DayPreview[] {
  const { period } = sources;
  const periodDates = listDates(period);
  const getTimesheets = indexByEmployee(sources.timesheets);
  const getPayLines = indexByEmployee(sources.payLines);
  const getAdjustments = indexByEmployee(sources.adjustments);
  const getExceptions = indexByEmployee(sources.exceptions);
  const getEarlierTimesheets = indexByEmployee(
    sources.earlierTimesheets.filter(({ date }) => isDateInRange(date, period)),
  );

  return (id, roster) => {
    const rosteredDays = roster?.rosteredDays ?? [];
    const getLeaveBlocks = (date: string): RosterLeaveBlock[] =>
      listLeaveBlocks(roster, { from: date, to: date });
    const records = [
      ...rosteredDays,
      ...getTimesheets(id),
      ...getAdjustments(id),
      ...getExceptions(id),
      ...getEarlierTimesheets(id),
    ];
    const leaveDates = periodDates.filter((date) => getLeaveBlocks(date).length > 0);
    const dates = uniq([...records.map(({ date }) => date), ...leaveDates]).sort();

    return dates.map((date) => {
      const [timesheet = null] = filterByDate(getTimesheets(id), date);
      const [earlierTimesheet] = filterByDate(getEarlierTimesheets(id), date);
      return {
        date,
        rosteredMinutes: sumBy(filterByDate(rosteredDays, date), (day) => day.minutes),
        timesheet,
        payLines: filterByDate(getPayLines(id), date),
        adjustments: filterByDate(getAdjustments(id), date),
        exportedMinutes: timesheet
          ? timesheet.workedMinutes - timesheet.deltaMinutes
          : (earlierTimesheet?.workedMinutes ?? 0),
        leaveBlocks: getLeaveBlocks(date),
        exceptions: filterByDate(getExceptions(id), date),
      };
    });
  };
}

/** Returns everyone who has hours, shifts, leave or an exception, in order of employee number. */
export function buildEmployeePreviews(sources: PreviewSources): EmployeePreview[] {
  const { period, weekStartsOn, payRules, timesheets, earlierTimesheets, rosters } = sources;
  const listDays = createDayLister(sources);
  const getRosters = indexByEmployee(rosters);
  const weeks = uniqBy(
    listDates(period).map((date) => getWeekRange(date, weekStartsOn)),
    (week) => week.from,
  );
  const collator = new Intl.Collator('en', { numeric: true });
  const employees = uniqBy(
    [...timesheets, ...earlierTimesheets, ...rosters, ...sources.exceptions],
    (record) => record.employeeExternalId,
  ).sort((left, right) => collator.compare(left.employeeExternalId, right.employeeExternalId));

  return employees.flatMap(({ employeeExternalId, firstName, lastName }) => {
    const [roster] = getRosters(employeeExternalId);
    const days = listDays(employeeExternalId, roster);
    if (days.length === 0) return [];
    const ruleTable = payRules && roster && findRuleTable(payRules, roster.payGroup);
    return {
      employeeExternalId,
      firstName,
      lastName,
      rosteredMinutes: sumBy(days, (day) => day.rosteredMinutes),
      exportedMinutes: sumBy(days, (day) => day.exportedMinutes),
      categoryTotals: sumByCategory(days.flatMap((day) => day.payLines)),
      days,
      weeksToCheck: ruleTable?.weeklyOvertimeHours
        ? weeks.filter((week) => listLeaveBlocks(roster, week).length > 0)
        : [],
    };
  });
}
