import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { calculateTimesheetUpdates } from '../src/hours/timesheetUpdates';
import { buildWorkPeriod, TEST_POLICY } from './support/clockEventBuilders';
import { buildCorrection } from './support/correctionBuilders';

function calculateUpdates(newEvents, { storedEvents = [], corrections = [], ...policy } = {}) {
  return calculateTimesheetUpdates({
    storedEvents,
    newEvents,
    corrections,
    shifts: [],
    policy: { ...TEST_POLICY, ...policy },
    createId: randomUUID,
  });
}

describe('calculateTimesheetUpdates', () => {
  it.each([
    {
      title: 'deducts the default break when the date has no break events',
      workPeriods: [{ start: '09:00', end: '17:00' }],
      expected: { workedMinutes: 450, breakMinutes: 30, isDefaultBreak: true },
    },
    {
      title: 'deducts nothing when the default is null',
      policy: { defaultBreakMinutes: null },
      workPeriods: [{ start: '09:00', end: '17:00' }],
      expected: { workedMinutes: 480, breakMinutes: 0 },
    },
    {
      title: 'deducts nothing when the default is 0',
      policy: { defaultBreakMinutes: 0 },
      workPeriods: [{ start: '09:00', end: '17:00' }],
      expected: { workedMinutes: 480, isDefaultBreak: false },
    },
    {
      title: 'deducts a real break that is shorter than the default',
      workPeriods: [{ start: '09:00', end: '17:00', breaks: [['12:00', '12:10']] }],
      expected: { workedMinutes: 470, breakMinutes: 10, isDefaultBreak: false },
    },
    {
      title: 'deducts a break that ran until clock off',
      workPeriods: [{ start: '09:00', end: '17:00', breaks: [['16:40', '17:00']] }],
      expected: { workedMinutes: 460, breakMinutes: 20 },
    },
    {
      title: 'truncates each instant to its minute',
      workPeriods: [{ start: '09:00:50', end: '17:00:10' }],
      expected: { workedMinutes: 450, breakMinutes: 30 },
    },
    {
      title: 'deducts nothing when the elapsed time is below the default',
      workPeriods: [{ start: '09:00', end: '09:20' }],
      expected: { workedMinutes: 20, breakMinutes: 0 },
    },
    {
      title: 'deducts nothing when the elapsed time equals the default',
      workPeriods: [{ start: '09:00', end: '09:30' }],
      expected: { workedMinutes: 30, breakMinutes: 0 },
    },
    {
      title: 'deducts nothing below the threshold',
      policy: { defaultBreakThresholdMinutes: 300 },
      workPeriods: [{ start: '09:00', end: '13:00' }],
      expected: { workedMinutes: 240, breakMinutes: 0 },
    },
    {
      title: 'deducts the default break at the threshold',
      policy: { defaultBreakThresholdMinutes: 300 },
      workPeriods: [{ start: '09:00', end: '14:00' }],
      expected: { workedMinutes: 270, breakMinutes: 30 },
    },
    {
      title: 'deducts one default break from a split shift',
      workPeriods: [
        { start: '07:00', end: '11:00' },
        { start: '16:00', end: '20:00' },
      ],
      expected: { workedMinutes: 450, breakMinutes: 30 },
    },
    {
      title: 'deducts only the real break from a split shift',
      workPeriods: [
        { start: '07:00', end: '11:00' },
        { start: '16:00', end: '20:00', breaks: [['18:00', '18:20']] },
      ],
      expected: { workedMinutes: 460, breakMinutes: 20 },
    },
    {
      title: 'counts the repeated hour when daylight saving ends',
      workPeriods: [{ date: '2027-04-03', start: '22:00', end: '06:00' }],
      expected: { workedMinutes: 510, breakMinutes: 30 },
    },
    {
      title: 'omits the skipped hour when daylight saving starts',
      workPeriods: [{ date: '2027-10-02', start: '22:00', end: '06:00' }],
      expected: { workedMinutes: 390, breakMinutes: 30 },
    },
  ])('$title', ({ workPeriods, policy, expected }) => {
    const [update] = calculateUpdates(workPeriods.flatMap(buildWorkPeriod), policy);

    expect(update.totals).toMatchObject(expected);
  });

  it('builds no second auto_break for a date', () => {
    const storedEvents = buildWorkPeriod({ start: '07:00', end: '11:00', autoBreakMinutes: 30 });

    const [update] = calculateUpdates(buildWorkPeriod({ start: '16:00', end: '20:00' }), {
      storedEvents,
    });

    expect(update.autoBreakEvent).toBeNull();
  });

  it('keeps the stored auto_break duration after the default changes', () => {
    const storedEvents = buildWorkPeriod({ start: '07:00', end: '11:00', autoBreakMinutes: 30 });
    const newEvents = buildWorkPeriod({ start: '16:00', end: '20:00' });

    const [update] = calculateUpdates(newEvents, { storedEvents, defaultBreakMinutes: 45 });

    expect(update.totals.breakMinutes).toBe(30);
  });

  it('builds no auto_break for a corrected date', () => {
    const newEvents = buildWorkPeriod({ start: '18:00', end: '22:00' });

    const [update] = calculateUpdates(newEvents, { corrections: [buildCorrection()] });

    expect(update.autoBreakEvent).toBeNull();
  });

  it('builds no auto_break without a new shift_off', () => {
    const storedEvents = buildWorkPeriod({ start: '07:00', end: '11:00' });

    const [update] = calculateUpdates(buildWorkPeriod({ start: '16:00' }), { storedEvents });

    expect(update.autoBreakEvent).toBeNull();
  });
});
