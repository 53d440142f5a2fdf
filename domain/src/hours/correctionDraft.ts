import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { toInstant } from '../businessDate';
import type { ClockEvent } from '../schemas/clockEvent';
import type { CorrectedWorkPeriod } from '../schemas/correction';
import type { RosteredShift, WorkPeriod } from '../schemas/timesheet';
import { type DefaultBreakPolicy, findDurationExemption } from './defaultBreak';
import { findMissedPress } from './missedPress';
import type { TimesheetDay } from './timesheetDays';
import {
  calculateElapsedMinutes,
  type ClockedWorkPeriod,
  hasOverlap,
  listWorkPeriods,
} from './workPeriod';

const DEFAULT_START_TIME = '09:00';
const DEFAULT_SHIFT_HOURS = 8;

interface DraftInput {
  day: TimesheetDay;
  /** The rejected events that the correction resolves. */
  rejectedEvents: ClockEvent[];
  /** The shifts of `day`. */
  shifts: RosteredShift[];
  policy: DefaultBreakPolicy;
  timezone: string;
  now: Date;
}

function suggestEnd(workPeriod: Pick<WorkPeriod, 'start'>, { shifts, now }: DraftInput): string {
  const shift = shifts.find(({ end }) => end > workPeriod.start);
  return min([shift?.end ?? addHours(workPeriod.start, DEFAULT_SHIFT_HOURS), now]).toISOString();
}

/** Keeps a plausible clock off, and otherwise takes the end from the roster. */
function completeWorkPeriod(workPeriod: ClockedWorkPeriod, input: DraftInput): CorrectedWorkPeriod {
  const { start, end, breakMinutes } = workPeriod;
  const isPlausible = end && findMissedPress(workPeriod, end, []) !== 'long_work_period';
  return { start, end: isPlausible ? end : suggestEnd(workPeriod, input), breakMinutes };
}

function mergeOverlaps(workPeriods: CorrectedWorkPeriod[]): CorrectedWorkPeriod[] {
  const mergedPeriods: CorrectedWorkPeriod[] = [];
  for (const workPeriod of sortBy(workPeriods, ['start'])) {
    const previous = mergedPeriods.at(-1);
    if (previous && hasOverlap(previous, workPeriod)) {
      previous.end = max([previous.end, workPeriod.end]).toISOString();
      previous.breakMinutes = Math.max(previous.breakMinutes, workPeriod.breakMinutes);
    } else {
      mergedPeriods.push({ ...workPeriod });
    }
  }
  return mergedPeriods;
}

/** Lists the day's counted work periods as they would be if `rejectedEvents` had been accepted. */
function listRecordedWorkPeriods(input: DraftInput): CorrectedWorkPeriod[] {
  const { day, rejectedEvents } = input;
  const countedIds = day.workPeriods.map((workPeriod) => workPeriod.shiftOnEventId);
  const clockedPeriods = listWorkPeriods([
    ...day.clockEvents.filter((event) => countedIds.includes(event.shiftOnEventId)),
    ...rejectedEvents
      .filter((event) => event.date === day.date)
      .map((event): ClockEvent => ({ ...event, syncState: 'local' })),
  ]);
  const correctedPeriods = day.workPeriods.flatMap(
    ({ shiftOnEventId, start, end, breakMinutes }) =>
      shiftOnEventId === null && end ? [{ start, end, breakMinutes }] : [],
  );
  return mergeOverlaps([
    ...correctedPeriods,
    ...clockedPeriods.map((workPeriod) => completeWorkPeriod(workPeriod, input)),
  ]);
}

function listRosteredWorkPeriods({ day, shifts, timezone }: DraftInput): CorrectedWorkPeriod[] {
  const defaultStart = toInstant(day.date, DEFAULT_START_TIME, timezone);
  const defaultEnd = addHours(defaultStart, DEFAULT_SHIFT_HOURS).toISOString();
  const intervals = shifts.length > 0 ? shifts : [{ start: defaultStart, end: defaultEnd }];
  return intervals.map(({ start, end }) => ({ start, end, breakMinutes: 0 }));
}

/** A corrected date has no `auto_break`, so the draft includes the default break as `breakMinutes`. */
function calculateDefaultBreakMinutes(
  workPeriods: CorrectedWorkPeriod[],
  { day, policy }: DraftInput,
): number {
  if (workPeriods.some((workPeriod) => workPeriod.breakMinutes > 0)) return 0;
  if (day.status !== 'open' && day.workPeriods.length > 0) return day.breakMinutes;
  const exemption = findDurationExemption(sumBy(workPeriods, calculateElapsedMinutes), policy);
  return exemption ? 0 : (policy.defaultBreakMinutes ?? 0);
}

/** Returns the work periods that a correction form starts with: from the events, else the roster. */
export function suggestWorkPeriods(input: DraftInput): CorrectedWorkPeriod[] {
  const recordedPeriods = listRecordedWorkPeriods(input);
  const workPeriods = recordedPeriods.length > 0 ? recordedPeriods : listRosteredWorkPeriods(input);
  const breakMinutes = calculateDefaultBreakMinutes(workPeriods, input);
  return workPeriods.map((workPeriod, index) =>
    index === 0 && breakMinutes > 0 ? { ...workPeriod, breakMinutes } : workPeriod,
  );
}
