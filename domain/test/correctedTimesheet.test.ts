import { describe, expect, it, vi } from 'vitest';

import { calculateTimesheet } from '../src/hours/timesheet';
import { buildWorkPeriod, TEST_DATE, TEST_NOW, toTestInstant } from './support/clockEventBuilders';
import { buildCorrection, buildInterval } from './support/correctionBuilders';

const SHIFT = { id: 'shift', ...buildInterval('09:00', '17:00') };

function calculateDay(clockEvents, ...corrections) {
  return calculateTimesheet(clockEvents, { date: TEST_DATE, corrections, shifts: [SHIFT] });
}

describe('calculateTimesheet with corrections', () => {
  const clockedEvents = buildWorkPeriod({ start: '09:00', end: '17:00', autoBreakMinutes: 30 });

  it('replaces the work periods that an approved correction references', () => {
    const correction = buildCorrection({
      times: [['18:00', '20:00', 15]],
      replacedEvents: clockedEvents,
    });

    expect(calculateDay(clockedEvents, correction)).toMatchObject({
      workedMinutes: 105,
      breakMinutes: 15,
    });
  });

  it.each(['pending', 'declined', 'withdrawn'])(
    'keeps workedMinutes with a %s correction',
    (status) => {
      const correction = buildCorrection({ status, replacedEvents: clockedEvents });

      expect(calculateDay(clockedEvents, correction).workedMinutes).toBe(450);
    },
  );

  it('returns 0 minutes for a correction without work periods', () => {
    const correction = buildCorrection({ times: [], replacedEvents: clockedEvents });

    expect(calculateDay(clockedEvents, correction)).toMatchObject({
      workedMinutes: 0,
      breakMinutes: 0,
    });
  });

  it('applies only the last approved correction', () => {
    const corrections = [buildCorrection(), buildCorrection({ times: [['18:00', '19:00']] })];

    expect(calculateDay([], ...corrections).workedMinutes).toBe(60);
  });

  it('does not restore a work period that an earlier correction replaced', () => {
    const corrections = [
      buildCorrection({ times: [], replacedEvents: clockedEvents }),
      buildCorrection({ times: [['18:00', '19:00']] }),
    ];

    expect(calculateDay(clockedEvents, ...corrections).workedMinutes).toBe(60);
  });

  it('adds an unreferenced work period, without its default break', () => {
    const correction = buildCorrection({ times: [['17:00', '19:00']] });

    expect(calculateDay(clockedEvents, correction)).toMatchObject({
      workedMinutes: 600,
      isDefaultBreak: false,
      reviewReasons: [],
    });
  });

  it('excludes an unreferenced work period that overlaps the correction', () => {
    const correction = buildCorrection({ times: [['16:59', '19:00']] });

    expect(calculateDay(clockedEvents, correction)).toMatchObject({
      workedMinutes: 121,
      reviewReasons: ['correction_overlap'],
    });
  });

  it("excludes a work period that overlaps the previous date's correction", () => {
    const correction = buildCorrection({ date: '2027-03-07', times: [['22:00', '10:00']] });

    expect(calculateDay(clockedEvents, correction)).toMatchObject({
      workedMinutes: 0,
      reviewReasons: ['correction_overlap'],
    });
  });

  it("deducts no default break from the 20 minutes outside the next date's correction", () => {
    const events = [
      ...buildWorkPeriod({ start: '09:00', end: '09:20' }),
      ...buildWorkPeriod({ start: '23:55', end: '08:00', autoBreakMinutes: 30 }),
    ];
    const correction = buildCorrection({ date: '2027-03-09', times: [['00:00', '08:00', 30]] });

    expect(calculateDay(events, correction)).toMatchObject({ workedMinutes: 20, breakMinutes: 0 });
  });

  it('flags an overlap with a correction that was approved after reviewedAt', () => {
    const events = buildWorkPeriod({
      start: '09:00',
      end: '17:00',
      reviewedAt: toTestInstant('18:00'),
    });

    expect(calculateDay(events, buildCorrection()).reviewReasons).toEqual(['correction_overlap']);
  });

  it('links a corrected work period to the rostered shift that it overlaps', () => {
    const correction = buildCorrection({
      times: [
        ['05:00', '06:00'],
        ['08:30', '17:00'],
      ],
    });

    expect(calculateDay([], correction).workPeriods).toMatchObject([
      { shiftId: null },
      { shiftId: 'shift' },
    ]);
  });

  it('has no review reason for a replaced work period', () => {
    const events = buildWorkPeriod({ start: '09:00', end: '08:00', hasClockSkew: true });

    expect(calculateDay(events, buildCorrection({ replacedEvents: events })).reviewReasons).toEqual(
      [],
    );
  });
});

describe('review reasons', () => {
  it.each([
    ['14 hours', { start: '06:00', end: '20:00:59' }, []],
    ['over 14 hours', { start: '06:00', end: '20:01' }, ['long_work_period']],
    ['3 hours after the shift', { start: '09:00', end: '20:00', shiftId: 'shift' }, []],
    [
      'over 3 hours after the shift',
      { start: '09:00', end: '20:01', shiftId: 'shift' },
      ['late_clock_off'],
    ],
    [
      'a final break of an hour',
      { start: '09:00', end: '17:00', breaks: [['16:00', '17:00']] },
      [],
    ],
    [
      'a longer final break',
      { start: '09:00', end: '17:00', breaks: [['15:59', '17:00']] },
      ['long_break'],
    ],
    [
      'a long break that was ended',
      { start: '09:00', end: '17:00', breaks: [['12:00', '15:00']] },
      [],
    ],
    ['clock skew', { start: '09:00', end: '17:00', hasClockSkew: true }, ['clock_skew']],
    ['a mocked location', { start: '09:00', end: '17:00', isLocationMocked: true }, []],
    [
      'confirmed events',
      { start: '06:00', end: '23:00', hasClockSkew: true, reviewedAt: TEST_NOW },
      [],
    ],
  ])('match the expected list for %s', (_title, workPeriod, expectedReasons) => {
    expect(calculateDay(buildWorkPeriod(workPeriod)).reviewReasons).toEqual(expectedReasons);
  });

  it.each([
    [null, '23:01'],
    ['shift', '20:01'],
  ])('makes an open work period with shiftId %s overdue at %s', (shiftId, expectedTime) => {
    const timesheet = calculateDay(buildWorkPeriod({ start: '09:00:30', shiftId }));

    expect(timesheet.clockOffOverdueAt).toBe(toTestInstant(expectedTime));
  });

  it("makes a work period overdue after 14 hours that end in the device's repeated hour", () => {
    vi.stubEnv('TZ', 'Australia/Sydney');

    const timesheet = calculateDay(buildWorkPeriod({ date: '2027-04-03', start: '13:30' }));

    expect(timesheet.clockOffOverdueAt).toBe('2027-04-03T16:31:00.000Z');
  });
});
