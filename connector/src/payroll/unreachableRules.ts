import { WEEKDAYS } from '@shiftlark/domain/weekdays';
import { minutesInDay } from 'date-fns/constants';
import { uniq } from 'es-toolkit/array/uniq';

import {
  getMatchingRule,
  listThresholds,
  type MinuteFacts,
  type Thresholds,
} from './ruleConditions';
import type { CategoryRule, GroupRules } from './ruleTable';

type CalendarFacts = Pick<MinuteFacts, 'weekday' | 'isHoliday' | 'minuteOfDay'>;
type WorkFacts = Omit<MinuteFacts, keyof CalendarFacts>;

function listCalendarSamples({ bandEdges }: Thresholds): CalendarFacts[] {
  const minutesOfDay = uniq([0, ...bandEdges.map((edge) => edge % minutesInDay)]);
  return WEEKDAYS.flatMap((weekday) =>
    minutesOfDay.flatMap((minuteOfDay) => [
      { weekday, minuteOfDay, isHoliday: false },
      { weekday, minuteOfDay, isHoliday: true },
    ]),
  );
}

function isPossible(facts: WorkFacts, { dailyLimit, weeklyLimit }: Thresholds): boolean {
  const ordinaryMinutes = facts.dayWorkedMinutes - facts.dayOvertimeMinutes;
  if (!facts.isOvertime) return ordinaryMinutes < dailyLimit;
  // The weekly limit can be reached after any part of a day's ordinary minutes.
  const minOrdinaryMinutes = weeklyLimit === Infinity ? dailyLimit : 0;
  return minOrdinaryMinutes <= ordinaryMinutes && ordinaryMinutes <= dailyLimit;
}

function listWorkSamples(thresholds: Thresholds): WorkFacts[] {
  const { dailyLimit, workedSteps } = thresholds;
  const overtimeSteps = [0, ...thresholds.overtimeSteps];
  return uniq([...workedSteps, ...overtimeSteps.flatMap((step) => [step, dailyLimit + step])])
    .filter(Number.isFinite)
    .flatMap((dayWorkedMinutes) => [
      { dayWorkedMinutes, dayOvertimeMinutes: 0, isOvertime: false },
      ...[...overtimeSteps, Math.max(dayWorkedMinutes - dailyLimit, 0)].map(
        (dayOvertimeMinutes) => ({ dayWorkedMinutes, dayOvertimeMinutes, isOvertime: true }),
      ),
    ])
    .filter((facts) => isPossible(facts, thresholds));
}

/** Categorizes a sample minute for every combination of thresholds, and returns the rules left unused. */
export function listUnreachableRules(rules: GroupRules): CategoryRule[] {
  const thresholds = listThresholds(rules);
  const workSamples = listWorkSamples(thresholds);
  const unusedRules = new Set(rules.categories);
  for (const calendarFacts of listCalendarSamples(thresholds)) {
    for (const workFacts of workSamples) {
      unusedRules.delete(getMatchingRule({ ...calendarFacts, ...workFacts }, rules));
    }
  }
  return [...unusedRules];
}
