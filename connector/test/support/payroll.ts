import { addCalendarDays, toInstant } from '@shiftlark/domain/businessDate';
import { calculateMinutesBetween } from '@shiftlark/domain/duration';
import { TEST_DATE, TEST_TIMEZONE } from '@shiftlark/domain/testing/clockEventBuilders';
import { sumBy } from 'es-toolkit';

export const ORDINARY = { name: 'Ordinary' };
export const OVERTIME = { name: 'Overtime', isOvertime: true };
export const QUICKBOOKS_COMPANY = { companyName: 'Harbour Cafe', companyCreateTime: 1208544781 };

/** Returns the content of a pay-rules.json that has only the default group. */
export function buildRulesFile({ holidays = [], ...group }) {
  return { holidays, groups: { default: group } };
}

/** Times are local, and one before `start` is on the next day. `breaks` holds `[start, end]` pairs. */
export function buildExportedWorkPeriod({
  date = TEST_DATE,
  start = '09:00',
  end = '17:00',
  breaks = [],
  timezone = TEST_TIMEZONE,
  ...overrides
} = {}) {
  const resolveTime = (time) =>
    toInstant(time < start ? addCalendarDays(date, 1) : date, time, timezone);
  const clockedBreaks = breaks.map((times) => ({
    start: resolveTime(times[0]),
    end: resolveTime(times[1]),
  }));
  return {
    start: resolveTime(start),
    end: resolveTime(end),
    breaks: clockedBreaks,
    breakMinutes: sumBy(clockedBreaks, (interval) =>
      calculateMinutesBetween(interval.start, interval.end),
    ),
    role: null,
    location: null,
    ...overrides,
  };
}

export function buildExportedTimesheet({
  workPeriods = [buildExportedWorkPeriod()],
  ...overrides
} = {}) {
  const workedMinutes = sumBy(
    workPeriods,
    ({ start, end, breakMinutes }) => calculateMinutesBetween(start, end) - breakMinutes,
  );
  return {
    id: '00000000-0000-4000-8000-0000000000aa',
    employeeExternalId: '1001',
    firstName: 'Priya',
    lastName: 'Nair',
    payGroup: null,
    date: TEST_DATE,
    revision: 1,
    workedMinutes,
    deltaMinutes: workedMinutes,
    breakMinutes: sumBy(workPeriods, (workPeriod) => workPeriod.breakMinutes),
    isDefaultBreak: false,
    correctedAt: null,
    workPeriods,
    ...overrides,
  };
}
