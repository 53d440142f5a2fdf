import { addMinutes } from 'date-fns/addMinutes';
import { sortBy } from 'es-toolkit/array';

import { findShiftForClockEvent } from './hours/shiftMatching';
import { type ClockedWorkPeriod, findOpenWorkPeriod, listWorkPeriods } from './hours/workPeriod';
import type { ClockEvent } from './schemas/clockEvent';
import type { ReminderSettings } from './schemas/reminder';
import type { Shift } from './schemas/shift';

export const CLOCK_OFF_DELAY_MINUTES = 15;
/** iOS keeps 64 scheduled notifications for each app. */
const MAX_REMINDER_COUNT = 60;

export type Reminder = { dueAt: string } & (
  { kind: 'shift_start' | 'clock_off'; shift: Shift } | { kind: 'long_break'; breakStart: string }
);

interface ReminderInput {
  shifts: Shift[];
  clockEvents: ClockEvent[];
  settings: ReminderSettings;
  now: Date;
}

/** `shiftId` is null when the shift was downloaded after the `shift_on` was recorded. */
function findWorkedShift(workPeriod: ClockedWorkPeriod, shifts: Shift[]): Shift | undefined {
  return workPeriod.shiftId === null
    ? findShiftForClockEvent(shifts, workPeriod.start)
    : shifts.find(({ id }) => id === workPeriod.shiftId);
}

function isContinuedBy(shift: Shift, nextShift: Shift): boolean {
  return shift.start < nextShift.start && nextShift.start <= shift.end && shift.end < nextShift.end;
}

function findLastConsecutiveShift(shift: Shift, shifts: Shift[]): Shift {
  const nextShift = shifts.find((candidate) => isContinuedBy(shift, candidate));
  return nextShift ? findLastConsecutiveShift(nextShift, shifts) : shift;
}

function listShiftStartReminders({
  shifts,
  clockEvents,
  settings,
  now,
}: ReminderInput): Reminder[] {
  const workedShifts = listWorkPeriods(clockEvents).map((period) =>
    findWorkedShift(period, shifts),
  );
  return shifts
    .filter((shift) => shift.start > now.toISOString() && !workedShifts.includes(shift))
    .filter((shift) => !shifts.some((previousShift) => isContinuedBy(previousShift, shift)))
    .map((shift) => ({
      kind: 'shift_start',
      dueAt: addMinutes(shift.start, -settings.leadMinutes).toISOString(),
      shift,
    }));
}

function listClockOffReminders({ shifts, clockEvents }: ReminderInput): Reminder[] {
  const workPeriod = findOpenWorkPeriod(clockEvents);
  const workedShift = workPeriod && findWorkedShift(workPeriod, shifts);
  if (!workedShift) return [];
  const shift = findLastConsecutiveShift(workedShift, shifts);
  const dueAt = addMinutes(shift.end, CLOCK_OFF_DELAY_MINUTES).toISOString();
  return [{ kind: 'clock_off', dueAt, shift }];
}

function listLongBreakReminders({ clockEvents, settings }: ReminderInput): Reminder[] {
  const lastEvent = findOpenWorkPeriod(clockEvents)?.events.at(-1);
  if (lastEvent?.kind !== 'break_on') return [];
  const dueAt = addMinutes(lastEvent.at, settings.breakMinutes).toISOString();
  return [{ kind: 'long_break', dueAt, breakStart: lastEvent.at }];
}

/**
 * Lists the reminders that apply at `now`, earliest first. The list includes reminders with a past
 * `dueAt`, because Android can deliver a scheduled notification late.
 */
export function listReminders(input: ReminderInput): Reminder[] {
  const shifts = input.shifts.filter((shift) => shift.status === 'rostered');
  const rosteredInput = { ...input, shifts };
  const reminders = [
    ...listShiftStartReminders(rosteredInput),
    ...listClockOffReminders(rosteredInput),
    ...listLongBreakReminders(rosteredInput),
  ].filter(({ kind }) => input.settings.isEnabled[kind]);
  return sortBy(reminders, ['dueAt']).slice(0, MAX_REMINDER_COUNT);
}
