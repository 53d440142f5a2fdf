import {
  type DateRange,
  getWeekRange,
  toBusinessDate,
  toInstantRange,
} from '@shiftlark/domain/businessDate';
import { calculateMinutesBetween } from '@shiftlark/domain/duration';
import { sumRosteredMinutes } from '@shiftlark/domain/roster/rosterDays';
import type { Interval } from '@shiftlark/domain/roster/shiftTimes';
import { and } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import { shifts } from '../../models/shifts';
import type { BusinessContext } from '../context';
import { buildIntervalCondition } from './shiftQueries';

/** Gives each of the pending `requests` its employee's minutes in the week, including its shift. */
export async function addWeekMinutes<Request extends { employeeId: string; shift: Interval }>(
  { database, business }: BusinessContext,
  requests: Request[],
): Promise<(Request & { weekMinutes: number })[]> {
  const { timezone, weekStartsOn } = business;
  const getWeek = (instant: string): DateRange =>
    getWeekRange(toBusinessDate(instant, timezone), weekStartsOn);
  const starts = requests.map(({ shift }) => shift.start).sort();
  const [firstStart, lastStart] = [starts.at(0), starts.at(-1)];
  if (!firstStart || !lastStart) return [];

  const range = { from: getWeek(firstStart).from, to: getWeek(lastStart).to };
  const employeeIds = requests.map((request) => request.employeeId);
  const rosteredShifts = await database
    .select()
    .from(shifts)
    .where(
      and(
        buildAnyOfCondition(shifts.employeeId, employeeIds),
        buildIntervalCondition(shifts.start, toInstantRange(range, timezone)),
      ),
    );
  const shiftsByEmployeeId = groupBy(rosteredShifts, (shift) => shift.employeeId ?? '');
  return requests.map((request) => {
    const { start, end } = request.shift;
    const rosteredMinutes = sumRosteredMinutes(
      shiftsByEmployeeId[request.employeeId] ?? [],
      getWeek(start),
      timezone,
    );
    return { ...request, weekMinutes: rosteredMinutes + calculateMinutesBetween(start, end) };
  });
}
