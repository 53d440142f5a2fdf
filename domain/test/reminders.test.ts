import { describe, expect, it } from 'vitest';

import { listDates, toWallClock } from '../src/businessDate';
import { listReminders } from '../src/reminders';
import { toInterval } from '../src/roster/shiftTimes';
import { DEFAULT_REMINDER_SETTINGS } from '../src/schemas/reminder';
import {
  buildWorkPeriod,
  TEST_DATE,
  TEST_TIMEZONE,
  toTestInstant,
} from './support/clockEventBuilders';

function buildShift(startTime, endTime, date = TEST_DATE) {
  const interval = toInterval({ date, startTime, endTime }, TEST_TIMEZONE);
  return { id: `${date}/${startTime}`, status: 'rostered', ...interval };
}

const DAY_SHIFT = buildShift('09:00', '17:00');

function buildInput({ time = '06:00', workPeriod = null, settings = {}, shifts = [DAY_SHIFT] }) {
  return {
    shifts,
    clockEvents: workPeriod ? buildWorkPeriod({ shiftId: DAY_SHIFT.id, ...workPeriod }) : [],
    settings: { ...DEFAULT_REMINDER_SETTINGS, ...settings },
    now: new Date(toTestInstant(time)),
  };
}

function listDueTimes(options) {
  return listReminders(buildInput(options)).map(
    ({ kind, dueAt }) => `${kind} ${toWallClock(dueAt, TEST_TIMEZONE).time}`,
  );
}

describe('the shift_start reminder', () => {
  it('is due leadMinutes before the shift', () => {
    expect(listDueTimes({ settings: { leadMinutes: 30 } })).toEqual(['shift_start 08:30']);
  });

  it('counts elapsed minutes across a daylight saving change', () => {
    const shifts = [buildShift('04:00', '12:00', '2027-10-03')];

    expect(listDueTimes({ shifts, settings: { leadMinutes: 120 } })).toEqual(['shift_start 01:00']);
  });

  it('stays listed after it is due', () => {
    expect(listDueTimes({ time: '08:59' })).toEqual(['shift_start 08:00']);
  });

  it('is omitted once the shift starts', () => {
    expect(listDueTimes({ time: '09:00' })).toEqual([]);
  });

  it('is omitted after an early shift_on', () => {
    expect(listDueTimes({ time: '07:45', workPeriod: { start: '07:40' } })).toEqual([
      'clock_off 17:15',
    ]);
  });

  it('is omitted for a cancelled shift', () => {
    expect(listDueTimes({ shifts: [{ ...DAY_SHIFT, status: 'cancelled' }] })).toEqual([]);
  });

  it('is omitted for a shift from which the employee is absent', () => {
    expect(listDueTimes({ shifts: [{ ...DAY_SHIFT, isCoverNeeded: true }] })).toEqual([]);
  });

  it('is omitted for the second of two consecutive shifts', () => {
    const shifts = [DAY_SHIFT, buildShift('17:00', '21:00')];

    expect(listDueTimes({ shifts })).toEqual(['shift_start 08:00']);
  });

  it('is listed for each part of a split shift', () => {
    const shifts = [DAY_SHIFT, buildShift('19:00', '22:00')];

    expect(listDueTimes({ shifts })).toEqual(['shift_start 08:00', 'shift_start 18:00']);
  });
});

describe('the clock_off reminder', () => {
  const onShift = { time: '10:00', workPeriod: { start: '09:00' } };

  it('follows the last of consecutive shifts', () => {
    const shifts = [DAY_SHIFT, buildShift('17:00', '01:00')];

    expect(listDueTimes({ ...onShift, shifts })).toEqual(['clock_off 01:15']);
  });

  it('matches a shift by time when the clock on has no shiftId', () => {
    const workPeriod = { start: '09:00', shiftId: null };

    expect(listDueTimes({ ...onShift, workPeriod })).toEqual(['clock_off 17:15']);
  });

  it('is omitted for unrostered work', () => {
    expect(listDueTimes({ ...onShift, shifts: [] })).toEqual([]);
  });

  it('is omitted after the shift_off', () => {
    expect(listDueTimes({ time: '17:01', workPeriod: { start: '09:00', end: '17:00' } })).toEqual(
      [],
    );
  });
});

describe('the long_break reminder', () => {
  it('is due breakMinutes into the current break', () => {
    const workPeriod = { start: '09:00', breaks: [['10:00', '10:10'], ['12:00']] };

    expect(listDueTimes({ time: '12:01', workPeriod, settings: { breakMinutes: 20 } })).toEqual([
      'long_break 12:20',
      'clock_off 17:15',
    ]);
  });

  it('is omitted after the break_off', () => {
    const workPeriod = { start: '09:00', breaks: [['12:00', '12:10']] };

    expect(listDueTimes({ time: '12:11', workPeriod })).toEqual(['clock_off 17:15']);
  });
});

describe('listReminders', () => {
  it.each([
    ['shift_start', ['long_break 12:45', 'clock_off 17:15']],
    ['clock_off', ['long_break 12:45', 'shift_start 19:00']],
    ['long_break', ['clock_off 17:15', 'shift_start 19:00']],
  ])('omits %s when it is disabled', (kind, expectedDueTimes) => {
    const dueTimes = listDueTimes({
      time: '12:01',
      shifts: [DAY_SHIFT, buildShift('20:00', '22:00')],
      workPeriod: { start: '09:00', breaks: [['12:00']] },
      settings: { isEnabled: { ...DEFAULT_REMINDER_SETTINGS.isEnabled, [kind]: false } },
    });

    expect(dueTimes).toEqual(expectedDueTimes);
  });

  it('returns only the 60 earliest reminders', () => {
    const dates = listDates({ from: '2027-04-01', to: '2027-06-30' }).reverse();
    const shifts = dates.map((date) => buildShift('09:00', '17:00', date));

    const reminders = listReminders(buildInput({ shifts }));

    expect(reminders).toHaveLength(60);
    expect(reminders.at(-1).shift.id).toBe('2027-05-30/09:00');
  });
});
