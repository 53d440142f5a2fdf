import { describe, expect, it } from 'vitest';

import { calculateTimesheet } from '../src/hours/timesheet';
import {
  buildWorkPeriod,
  TEST_DATE,
  TEST_NOW,
  TEST_POLICY,
  toTestInstant,
} from './support/clockEventBuilders';
import { buildCorrection, buildInterval } from './support/correctionBuilders';

const SHIFT = { id: 'shift', ...buildInterval('09:00', '17:00') };

function calculateDay(clockEvents, ...corrections) {
  return calculateTimesheet(clockEvents, {
    date: TEST_DATE,
    corrections,
    shifts: [SHIFT],
    policy: TEST_POLICY,
  });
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

describe('calculateTimesheet with a corrected start', () => {
  function correctStart([shiftOnEvent], time) {
    return buildCorrection({
      times: [],
      correctedStart: { shiftOnEventId: shiftOnEvent.id, at: toTestInstant(time) },
    });
  }

  it('keeps the work period open', () => {
    const events = buildWorkPeriod({ start: '11:00' });

    expect(calculateDay(events, correctStart(events, '09:00'))).toMatchObject({
      status: 'open',
      workPeriods: [{ start: toTestInstant('09:00'), end: null }],
    });
  });

  it('still deducts the default break', () => {
    const events = buildWorkPeriod({ start: '11:00', end: '17:00', autoBreakMinutes: 30 });

    expect(calculateDay(events, correctStart(events, '09:00')).workedMinutes).toBe(450);
  });

  it('deducts no default break once the day is below the threshold', () => {
    const events = buildWorkPeriod({ start: '06:00', end: '12:00', autoBreakMinutes: 30 });
    const corrections = [correctStart(events, '09:00')];
    const policy = { ...TEST_POLICY, defaultBreakThresholdMinutes: 300 };

    const timesheet = calculateTimesheet(events, {
      date: TEST_DATE,
      corrections,
      shifts: [],
      policy,
    });

    expect(timesheet.workedMinutes).toBe(180);
  });

  it('ignores a start that follows a clock off which synced later', () => {
    const events = buildWorkPeriod({ start: '09:00', end: '09:20' });

    expect(calculateDay(events, correctStart(events, '10:00')).workedMinutes).toBe(20);
  });
});

describe('calculateTimesheet with a manual clock off', () => {
  function buildManuallyEndedPeriod(overrides) {
    const [shiftOn, shiftOff] = buildWorkPeriod({ start: '09:00', end: '17:00', ...overrides });
    return [shiftOn, { ...shiftOff, isManualEntry: true }];
  }

  it('counts no hours once the correction is declined', () => {
    const events = buildManuallyEndedPeriod();

    expect(
      calculateDay(events, buildCorrection({ status: 'declined', replacedEvents: events })),
    ).toMatchObject({ workedMinutes: 0, status: 'closed', reviewReasons: ['missing_clock_off'] });
  });

  it('keeps missing_clock_off after a confirmation', () => {
    const events = buildManuallyEndedPeriod({ reviewedAt: TEST_NOW });

    expect(calculateDay(events).reviewReasons).toEqual(['missing_clock_off']);
  });

  it('counts the approved correction', () => {
    const events = buildManuallyEndedPeriod();

    expect(calculateDay(events, buildCorrection({ replacedEvents: events }))).toMatchObject({
      workedMinutes: 480,
      reviewReasons: [],
    });
  });
});
