import { addMinutes } from 'date-fns/addMinutes';
import { sortBy } from 'es-toolkit/array/sortBy';

import { findFinalShift, findShiftForClockEvent, isContinuedBy } from './hours/shiftMatching';
import { findOpenWorkPeriod, listWorkPeriods } from './hours/workPeriod';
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

function listShiftStartReminders({
  shifts,
  clockEvents,
  settings,
  now,
}: ReminderInput): Reminder[] {
  const workedShifts = listWorkPeriods(clockEvents).map((period) =>
    findShiftForClockEvent(shifts, period.start),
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

function listClockOffReminders({ shifts, clockEvents, now }: ReminderInput): Reminder[] {
  const workPeriod = findOpenWorkPeriod(clockEvents);
  const shift = workPeriod && findFinalShift(workPeriod, shifts, now);
  if (!shift) return [];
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
  const attendedShifts = shifts.filter((shift) => !shift.isCoverNeeded);
  const reminders = [
    ...listShiftStartReminders({ ...input, shifts: attendedShifts }),
    ...listClockOffReminders(rosteredInput),
    ...listLongBreakReminders(rosteredInput),
  ].filter(({ kind }) => input.settings.isEnabled[kind]);
  return sortBy(reminders, ['dueAt']).slice(0, MAX_REMINDER_COUNT);
}
