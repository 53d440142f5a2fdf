import { describe, expect, it } from 'vitest';

import { calculateTimesheet } from '../src/hours/timesheet';
import {
  buildWorkPeriod,
  TEST_DATE,
  TEST_POLICY,
  toTestInstant,
} from './support/clockEventBuilders';

const NO_SOURCES = { date: TEST_DATE, corrections: [], shifts: [], policy: TEST_POLICY };

describe('calculateTimesheet', () => {
  it('replaces a stored auto_break with a real break in a later work period', () => {
    const clockEvents = [
      ...buildWorkPeriod({ start: '07:00', end: '11:00', autoBreakMinutes: 30 }),
      ...buildWorkPeriod({ start: '16:00', end: '20:00', breaks: [['18:00', '18:20']] }),
    ];

    const timesheet = calculateTimesheet(clockEvents, NO_SOURCES);

    expect(timesheet).toMatchObject({ workedMinutes: 460, breakMinutes: 20 });
  });

  it('counts the ended breaks of an open work period, and none of its worked time', () => {
    const clockEvents = buildWorkPeriod({
      start: '09:00',
      breaks: [['12:00', '12:25'], ['15:00']],
    });

    const timesheet = calculateTimesheet(clockEvents, NO_SOURCES);

    expect(timesheet).toMatchObject({ status: 'open', workedMinutes: 0, breakMinutes: 25 });
  });

  it('does not deduct a break of an open work period from a closed one', () => {
    const clockEvents = [
      ...buildWorkPeriod({ start: '07:00', end: '11:00' }),
      ...buildWorkPeriod({ start: '16:00', breaks: [['18:00', '18:20']] }),
    ];

    const timesheet = calculateTimesheet(clockEvents, NO_SOURCES);

    expect(timesheet.workedMinutes).toBe(240);
  });

  it.each([
    ['10:10', 450],
    ['10:11', 439],
  ])(
    'with 10 paid minutes, counts a day with a break from 10:00 to %s as %i minutes',
    (breakEnd, expectedMinutes) => {
      const breaks = [
        ['10:00', breakEnd],
        ['12:00', '12:30'],
      ];
      const clockEvents = buildWorkPeriod({
        start: '09:00',
        end: '17:00',
        breaks,
        maxPaidBreakMinutes: 10,
      });

      expect(calculateTimesheet(clockEvents, NO_SOURCES).workedMinutes).toBe(expectedMinutes);
    },
  );

  it('sets isPaid only on a break of at most maxPaidBreakMinutes', () => {
    const breaks = [
      ['10:00', '10:10'],
      ['12:00', '12:11'],
    ];
    const clockEvents = buildWorkPeriod({
      start: '09:00',
      end: '17:00',
      breaks,
      maxPaidBreakMinutes: 10,
    });

    const [workPeriod] = calculateTimesheet(clockEvents, NO_SOURCES).workPeriods;

    expect(workPeriod.breaks).toMatchObject([{ isPaid: true }, { isPaid: false }]);
  });

  it('ignores rejected events', () => {
    const clockEvents = buildWorkPeriod({ start: '09:00', end: '17:00', syncState: 'rejected' });

    const timesheet = calculateTimesheet(clockEvents, NO_SOURCES);

    expect(timesheet).toMatchObject({ workedMinutes: 0, workPeriods: [] });
  });

  it('ignores a shift_off that precedes its shift_on', () => {
    const [shiftOn, shiftOff] = buildWorkPeriod({ start: '09:00', end: '17:00' });

    const timesheet = calculateTimesheet(
      [shiftOn, { ...shiftOff, at: toTestInstant('08:00') }],
      NO_SOURCES,
    );

    expect(timesheet).toMatchObject({ status: 'open', workedMinutes: 0 });
  });
});
