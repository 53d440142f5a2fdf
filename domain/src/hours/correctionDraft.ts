import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { toBusinessDate, toInstant } from '../businessDate';
import { sortClockEvents } from '../clock/clockState';
import { isPressed } from '../clock/serverEvent';
import type { ClockEvent } from '../schemas/clockEvent';
import type { CorrectedWorkPeriod } from '../schemas/correction';
import type { RosteredShift } from '../schemas/timesheet';
import { allocateDefaultBreak, findDurationExemption } from './defaultBreak';
import { sumSharedMinutes } from './intervals';
import { listMissedPressReasons } from './missedPress';
import type { HoursPolicy } from './policy';
import { findFinalShift } from './shiftMatching';
import type { TimesheetDay } from './timesheetDays';
import {
  calculateElapsedMinutes,
  type ClockedWorkPeriod,
  hasOverlap,
  listWorkPeriods,
} from './workPeriod';

const DEFAULT_START_TIME = '09:00';
const DEFAULT_SHIFT_HOURS = 8;
/** A clock event this long after a corrected end is other work, and an earlier one is a late clock off. */
const MIN_HOURS_TO_OTHER_WORK = 8;
/** A longer day is more often a missed clock off or a typing error than real work. */
export const MAX_PLAUSIBLE_MINUTES = 14 * 60;

interface DraftInput {
  day: TimesheetDay;
  /** The events of `day.date` that count nowhere: rejected, or cut off from an earlier date. */
  uncountedEvents: ClockEvent[];
  /** The shifts of `day`. */
  shifts: RosteredShift[];
  policy: HoursPolicy;
  timezone: string;
  now: Date;
}

type DraftPeriod = CorrectedWorkPeriod & { hasClockedBreak?: boolean };

/**
 * Lists the pressed events among one date's `clockEvents` that its ended `workPeriods` leave to a later
 * date. Each has that later `date`.
 */
export function listCutOffEvents(
  clockEvents: ClockEvent[],
  workPeriods: { end: string | null }[],
  timezone: string,
): ClockEvent[] {
  const ends = workPeriods.flatMap(({ end }) => end ?? []);
  if (ends.length === 0 || ends.length < workPeriods.length) return [];
  const cutOffAt = addHours(max(ends), MIN_HOURS_TO_OTHER_WORK).toISOString();
  return clockEvents.flatMap((event) => {
    const date = toBusinessDate(event.at, timezone);
    const hasRealTime = isPressed(event) && event.rejectionReason !== 'future_timestamp';
    return hasRealTime && event.at > cutOffAt && date > event.date ? { ...event, date } : [];
  });
}

/** Adds a `shift_on` to one work period's `events` if they lack it: at the last known start. */
function addMissingShiftOn(events: ClockEvent[], { day, shifts }: DraftInput): ClockEvent[] {
  const [firstEvent] = sortClockEvents(events);
  if (!firstEvent || events.some(({ kind }) => kind === 'shift_on')) return events;
  const startedPeriods = [...shifts, ...day.workPeriods].filter(
    ({ start }) => start < firstEvent.at,
  );
  const at = startedPeriods.at(-1)?.start ?? firstEvent.at;
  const id = firstEvent.shiftOnEventId;
  return [{ ...firstEvent, id, kind: 'shift_on', at, sequenceNumber: -1 }, ...events];
}

/** Keeps a plausible clock off, and otherwise takes the end from the roster. */
function suggestEnd(workPeriod: ClockedWorkPeriod, input: DraftInput): string {
  const { start, end, events } = workPeriod;
  const isPlausible =
    end &&
    (calculateElapsedMinutes(workPeriod) <= MAX_PLAUSIBLE_MINUTES ||
      events.every((event) => event.reviewedAt) ||
      listMissedPressReasons(workPeriod, end, input).length === 0);
  if (isPlausible) return end;

  const dayEnd = addHours(start, MAX_PLAUSIBLE_MINUTES / 60).toISOString();
  const sameDayPeriod = { ...workPeriod, events: events.filter(({ at }) => at < dayEnd) };
  const shift = findFinalShift(sameDayPeriod, input.shifts, input.now);
  return min([shift?.end ?? addHours(start, DEFAULT_SHIFT_HOURS), input.now]).toISOString();
}

function completeWorkPeriod(workPeriod: ClockedWorkPeriod, input: DraftInput): DraftPeriod {
  // The counted work period has the corrected start, if there is one.
  const { start } =
    input.day.workPeriods.find((counted) => counted.shiftOnEventId === workPeriod.shiftOnEventId) ??
    workPeriod;
  const end = suggestEnd(workPeriod, input);
  const breaks = workPeriod.breaks.filter((clockedBreak) => clockedBreak.end <= end);
  const unpaidBreaks = breaks.filter(({ isPaid }) => !isPaid);
  const breakMinutes = sumSharedMinutes(unpaidBreaks, { start, end });
  return { start, end, breakMinutes, hasClockedBreak: breaks.length > 0 };
}

function mergeOverlaps(workPeriods: DraftPeriod[]): DraftPeriod[] {
  const mergedPeriods: DraftPeriod[] = [];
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

/** Lists the day's counted work periods as they would be if `uncountedEvents` counted too. */
function listRecordedWorkPeriods(input: DraftInput): DraftPeriod[] {
  const { day, uncountedEvents } = input;
  const countedIds = day.workPeriods.map((workPeriod) => workPeriod.shiftOnEventId);
  const events = [
    ...day.clockEvents.filter((event) => countedIds.includes(event.shiftOnEventId)),
    ...uncountedEvents
      .filter((event) => event.date === day.date)
      .map((event): ClockEvent => ({ ...event, syncState: 'local' })),
  ];
  const clockedPeriods = Object.values(groupBy(events, (event) => event.shiftOnEventId))
    .flatMap((periodEvents) => listWorkPeriods(addMissingShiftOn(periodEvents, input)))
    .map((workPeriod) => completeWorkPeriod(workPeriod, input));
  const correctedPeriods = day.workPeriods.flatMap(
    ({ shiftOnEventId, start, end, breakMinutes }) =>
      shiftOnEventId === null && end ? [{ start, end, breakMinutes }] : [],
  );
  const workPeriods = mergeOverlaps([...correctedPeriods, ...clockedPeriods]);
  const nonEmptyPeriods = workPeriods.filter((period) => calculateElapsedMinutes(period) > 0);
  return nonEmptyPeriods.length > 0 ? nonEmptyPeriods : workPeriods.slice(0, 1);
}

function listRosteredWorkPeriods({ day, shifts, timezone }: DraftInput): DraftPeriod[] {
  const defaultStart = toInstant(day.date, DEFAULT_START_TIME, timezone);
  const defaultEnd = addHours(defaultStart, DEFAULT_SHIFT_HOURS).toISOString();
  const intervals = shifts.length > 0 ? shifts : [{ start: defaultStart, end: defaultEnd }];
  return intervals.map(({ start, end }) => ({ start, end, breakMinutes: 0 }));
}

/** A corrected date has no `auto_break`, so the draft includes the default break as `breakMinutes`. */
function calculateDefaultBreakMinutes(
  workPeriods: DraftPeriod[],
  { day, policy }: DraftInput,
): number {
  if (workPeriods.some((period) => period.breakMinutes > 0 || period.hasClockedBreak)) return 0;
  const isDayComplete = day.workedMinutes > 0 && day.workPeriods.every(({ end }) => end !== null);
  if (isDayComplete && (day.isDefaultBreak || day.breakMinutes === 0)) return day.breakMinutes;
  const exemption = findDurationExemption(sumBy(workPeriods, calculateElapsedMinutes), policy);
  return exemption ? 0 : (policy.defaultBreakMinutes ?? 0);
}

/** Returns the work periods that a correction form starts with: from the events, else the roster. */
export function suggestWorkPeriods(input: DraftInput): CorrectedWorkPeriod[] {
  const recordedPeriods = listRecordedWorkPeriods(input);
  const workPeriods = recordedPeriods.length > 0 ? recordedPeriods : listRosteredWorkPeriods(input);
  return allocateDefaultBreak(
    workPeriods.map(({ start, end, breakMinutes }) => ({ start, end, breakMinutes })),
    calculateDefaultBreakMinutes(workPeriods, input),
  );
}
