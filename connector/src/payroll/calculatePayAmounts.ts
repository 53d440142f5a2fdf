import type { ExportedWorkPeriod } from '@shiftlark/domain/schemas/exportBatch';
import { minutesInHour } from 'date-fns/constants';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { memoize } from 'es-toolkit/function/memoize';
import { sumBy } from 'es-toolkit/math/sumBy';

import { listPaidSpans, type PaidSpan } from './paidSpans';
import type { PayCalendar } from './payCalendar';
import { mergeAmounts, type PayAmount } from './payLine';
import { getMatchingRule, listThresholds, type Thresholds } from './ruleConditions';
import type { CategoryRule, RuleTable } from './ruleTable';

/** One timesheet's work, with the table that categorizes it. */
export interface WorkDay {
  date: string;
  workPeriods: ExportedWorkPeriod[];
  ruleTable: RuleTable;
}

interface WorkSpan extends PaidSpan {
  day: WorkDay;
  location: string | null;
  /** The date, and the first date of the week, toward whose overtime limits the span counts. */
  overtimeDate: string;
  overtimeWeek: string;
}

interface RunningTotals {
  day: { workedMinutes: number; overtimeMinutes: number };
  week: { ordinaryMinutes: number };
}

interface RuleMatch {
  span: WorkSpan;
  rule: CategoryRule;
  minutes: number;
}

function listWorkSpans(day: WorkDay, calendar: PayCalendar): WorkSpan[] {
  return day.workPeriods.flatMap((workPeriod) =>
    listPaidSpans(workPeriod, calendar).map((span) => {
      const overtimeDate = day.ruleTable.overtimeDay === 'calendar' ? span.calendarDate : day.date;
      const overtimeWeek = calendar.getWeekStart(overtimeDate);
      return { day, location: workPeriod.location, overtimeDate, overtimeWeek, ...span };
    }),
  );
}

/** Returns the first date of each week toward whose overtime limit `day` counts. */
export function listOvertimeWeeks(day: WorkDay, calendar: PayCalendar): string[] {
  if (day.ruleTable.overtimeDay === 'timesheet') return [calendar.getWeekStart(day.date)];
  return uniq(listWorkSpans(day, calendar).map((span) => span.overtimeWeek));
}

/** Splits `span` at each threshold, matches each part to a rule, and adds the parts to `totals`. */
function matchSpan(
  span: WorkSpan,
  thresholds: Thresholds,
  { day, week }: RunningTotals,
): RuleMatch[] {
  const { ruleTable } = span.day;
  const endMinuteOfDay = span.minuteOfDay + span.minuteCount;
  const matches: RuleMatch[] = [];
  for (let { minuteOfDay } = span; minuteOfDay < endMinuteOfDay;) {
    const minutesUntilOvertime = Math.min(
      thresholds.dailyLimit - day.workedMinutes,
      thresholds.weeklyLimit - week.ordinaryMinutes,
    );
    const minutesUntilThresholds = [
      minutesUntilOvertime,
      ...[endMinuteOfDay, ...thresholds.bandEdges].map((edge) => edge - minuteOfDay),
      ...thresholds.workedSteps.map((step) => step - day.workedMinutes),
      ...thresholds.overtimeSteps.map((step) => step - day.overtimeMinutes),
    ];
    const minutes = Math.min(...minutesUntilThresholds.filter((distance) => distance > 0));
    const facts = {
      weekday: span.weekday,
      isHoliday: ruleTable.holidays.includes(span.calendarDate),
      minuteOfDay,
      isOvertime: minutesUntilOvertime <= 0,
      dayWorkedMinutes: day.workedMinutes,
      dayOvertimeMinutes: day.overtimeMinutes,
    };
    matches.push({ span, rule: getMatchingRule(facts, ruleTable), minutes });

    minuteOfDay += minutes;
    day.workedMinutes += minutes;
    if (facts.isOvertime) day.overtimeMinutes += minutes;
    else week.ordinaryMinutes += minutes;
  }
  return matches;
}

/** Units are rounded once for the date, so they have a location only if all their minutes share it. */
function listUnitAmounts({ categories }: RuleTable, matches: RuleMatch[]): PayAmount[] {
  return categories.flatMap((rule) => {
    if (!rule.unitsName) return [];
    const ruleMatches = matches.filter((match) => match.rule === rule);
    const [location = null, ...otherLocations] = new Set(
      ruleMatches.map(({ span }) => span.location),
    );
    return {
      category: rule.unitsName,
      code: null,
      location: otherLocations.length === 0 ? location : null,
      minutes: 0,
      units: Math.ceil(sumBy(ruleMatches, (match) => match.minutes) / minutesInHour),
    };
  });
}

function toAmount({ rule, span, minutes }: RuleMatch): PayAmount {
  const { name, code = null } = rule;
  return { category: name, code, location: span.location, minutes, units: 0 };
}

/**
 * Categorizes each paid minute of one employee's `days`, and returns the amounts by
 * timesheet date. A date's amounts are right only if `days` has all the earlier work of its week.
 */
export function calculatePayAmounts(
  days: WorkDay[],
  calendar: PayCalendar,
): Map<string, PayAmount[]> {
  const dayTotals: Record<string, RunningTotals['day']> = {};
  const weekTotals: Record<string, RunningTotals['week']> = {};
  const getThresholds = memoize(listThresholds);
  const spans = days.flatMap((day) => listWorkSpans(day, calendar));
  const matches = sortBy(spans, ['start']).flatMap((span) =>
    matchSpan(span, getThresholds(span.day.ruleTable), {
      day: (dayTotals[span.overtimeDate] ??= { workedMinutes: 0, overtimeMinutes: 0 }),
      week: (weekTotals[span.overtimeWeek] ??= { ordinaryMinutes: 0 }),
    }),
  );

  const matchesByDate = groupBy(matches, ({ span }) => span.day.date);
  return new Map(
    days.map(({ date, ruleTable }) => {
      const dateMatches = matchesByDate[date] ?? [];
      const amounts = [...dateMatches.map(toAmount), ...listUnitAmounts(ruleTable, dateMatches)];
      return [date, mergeAmounts(amounts)];
    }),
  );
}
