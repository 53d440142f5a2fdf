import type { Weekday } from '@shiftlark/domain/weekdays';
import { minutesInHour } from 'date-fns/constants';
import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

import { toMinuteOfDay } from '../values/times';
import type { CategoryRule, GroupRules } from './ruleTable';

/** What a rule's conditions can test about one paid minute. */
export interface MinuteFacts {
  weekday: Weekday;
  isHoliday: boolean;
  minuteOfDay: number;
  isOvertime: boolean;
  /** Like `dayOvertimeMinutes`, counts only the minutes before this one. */
  dayWorkedMinutes: number;
  dayOvertimeMinutes: number;
}

/** The values, in minutes, at which a minute's category can change. An unset limit is Infinity. */
export interface Thresholds {
  dailyLimit: number;
  weeklyLimit: number;
  bandEdges: number[];
  workedSteps: number[];
  overtimeSteps: number[];
}

function convertToMinutes(hours: number): number {
  return Math.round(hours * minutesInHour);
}

function isInBand(minuteOfDay: number, from: string, to: string): boolean {
  const isAfterStart = minuteOfDay >= toMinuteOfDay(from);
  const isBeforeEnd = minuteOfDay < toMinuteOfDay(to);
  return from < to ? isAfterStart && isBeforeEnd : isAfterStart || isBeforeEnd;
}

function matchesRule(facts: MinuteFacts, rule: CategoryRule): boolean {
  const { days, from = '00:00', to = '24:00', afterOvertimeHours = 0, afterWorkedHours = 0 } = rule;
  return (
    (!days || days.includes(facts.weekday) || (facts.isHoliday && days.includes('holiday'))) &&
    (rule.isOvertime === undefined || rule.isOvertime === facts.isOvertime) &&
    facts.dayOvertimeMinutes >= convertToMinutes(afterOvertimeHours) &&
    facts.dayWorkedMinutes >= convertToMinutes(afterWorkedHours) &&
    isInBand(facts.minuteOfDay, from, to)
  );
}

export function getMatchingRule(facts: MinuteFacts, { categories }: GroupRules): CategoryRule {
  const rule = categories.find((candidate) => matchesRule(facts, candidate));
  if (!rule) throw new Error(`No category matches ${JSON.stringify(facts)}`);
  return rule;
}

export function listThresholds(rules: GroupRules): Thresholds {
  const { categories, dailyOvertimeHours = Infinity, weeklyOvertimeHours = Infinity } = rules;
  const listSteps = (name: 'afterWorkedHours' | 'afterOvertimeHours'): number[] =>
    uniq(compact(categories.map((rule) => rule[name])).map(convertToMinutes));
  return {
    dailyLimit: convertToMinutes(dailyOvertimeHours),
    weeklyLimit: convertToMinutes(weeklyOvertimeHours),
    bandEdges: uniq(compact(categories.flatMap(({ from, to }) => [from, to])).map(toMinuteOfDay)),
    workedSteps: listSteps('afterWorkedHours'),
    overtimeSteps: listSteps('afterOvertimeHours'),
  };
}
