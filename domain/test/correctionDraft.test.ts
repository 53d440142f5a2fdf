import { describe, expect, it } from 'vitest';

import { listCutOffEvents, suggestWorkPeriods } from '../src/hours/correctionDraft';
import { buildTimesheetDay } from '../src/hours/timesheetDays';
import {
  buildWorkPeriod,
  TEST_DATE,
  TEST_NOW,
  TEST_POLICY,
  TEST_TIMEZONE,
  toTestInstant,
} from './support/clockEventBuilders';
import { buildCorrection, buildCorrectionInput, buildInterval } from './support/correctionBuilders';

const ROSTERED_SHIFTS = [{ id: 'shift', ...buildInterval('07:00', '15:00') }];

describe('suggestWorkPeriods', () => {
  it.each([
    {
      title: 'includes the deducted default break',
      workPeriods: [{ start: '09:00', end: '17:00', autoBreakMinutes: 45 }],
      expectedTimes: [['09:00', '17:00', 45]],
    },
    {
      title: 'keeps each work period of a split shift',
      workPeriods: [
        { start: '07:00', end: '11:00' },
        { start: '16:00', end: '20:00', breaks: [['18:00', '18:20']] },
      ],
      expectedTimes: [
        ['07:00', '11:00', 0],
        ['16:00', '20:00', 20],
      ],
    },
    {
      title: 'ends an open work period with its shift',
      workPeriods: [{ start: '06:58' }],
      expectedTimes: [['06:58', '15:00', 30]],
    },
    {
      title: 'ends an unrostered open work period after 8 hours',
      workPeriods: [{ start: '10:00' }],
      shifts: [],
      expectedTimes: [['10:00', '18:00', 30]],
    },
    {
      title: "replaces the next morning's clock off with the rostered end",
      workPeriods: [{ start: '07:00', end: '06:50', autoBreakMinutes: 30 }],
      expectedTimes: [['07:00', '15:00', 30]],
    },
    {
      title: 'uses the rostered shift for a day without events',
      expectedTimes: [['07:00', '15:00', 30]],
    },
    {
      title: 'starts from a rejected earlier shift_on',
      workPeriods: [
        { start: '09:00', end: '17:00', autoBreakMinutes: 30 },
        { start: '08:55', syncState: 'rejected' },
      ],
      expectedTimes: [['08:55', '17:00', 30]],
    },
    {
      title: "omits the next day's break",
      workPeriods: [{ start: '07:00', breaks: [['05:00', '05:45']] }],
      expectedTimes: [['07:00', '15:00', 30]],
    },
    {
      title: 'omits a zero-length work period before the real one',
      workPeriods: [
        { start: '06:58', end: '06:58:20' },
        { start: '07:00', end: '15:00', autoBreakMinutes: 30 },
      ],
      expectedTimes: [['07:00', '15:00', 30]],
    },
    {
      title: 'gives a lone zero-length work period no break',
      workPeriods: [{ start: '06:58', end: '06:58' }],
      expectedTimes: [['06:58', '06:58', 0]],
    },
    {
      title: 'puts the default break in the longest work period',
      workPeriods: [
        { start: '06:00', end: '06:10' },
        { start: '07:00', end: '15:00', autoBreakMinutes: 30 },
      ],
      expectedTimes: [
        ['06:00', '06:10', 0],
        ['07:00', '15:00', 30],
      ],
    },
    {
      title: 'keeps 20 hours that were rostered',
      workPeriods: [{ start: '07:00', end: '03:00', autoBreakMinutes: 30 }],
      shifts: [buildInterval('07:00', '03:00')],
      expectedTimes: [['07:00', '03:00', 30]],
    },
    {
      title: 'ends an open work period with the last of two consecutive shifts',
      workPeriods: [{ start: '07:00' }],
      shifts: [buildInterval('07:00', '11:00'), buildInterval('11:00', '17:00')],
      expectedTimes: [['07:00', '17:00', 30]],
    },
    {
      title: 'deducts no paid break',
      workPeriods: [
        { start: '07:00', end: '15:00', breaks: [['10:00', '10:10']], maxPaidBreakMinutes: 10 },
      ],
      expectedTimes: [['07:00', '15:00', 0]],
    },
    {
      title: 'starts from the approved correction',
      corrections: [buildCorrection({ times: [['10:00', '16:00', 0]] })],
      expectedTimes: [['10:00', '16:00', 0]],
    },
  ])(
    '$title',
    ({ workPeriods = [], corrections = [], shifts = ROSTERED_SHIFTS, expectedTimes }) => {
      const serverEvents = workPeriods.flatMap(buildWorkPeriod);
      const day = buildTimesheetDay(TEST_DATE, {
        serverTimesheets: [],
        serverEvents,
        localEvents: [],
        corrections,
        shifts,
        policy: TEST_POLICY,
      });

      const suggestion = suggestWorkPeriods({
        day,
        uncountedEvents: serverEvents.filter((event) => event.syncState === 'rejected'),
        shifts,
        policy: TEST_POLICY,
        timezone: TEST_TIMEZONE,
        now: new Date(TEST_NOW),
      });

      expect(suggestion).toEqual(buildCorrectionInput({ times: expectedTimes }).workPeriods);
    },
  );
});

describe("Tuesday's clock events in Monday's work period", () => {
  const TUESDAY = '2027-03-09';
  const [shiftOn] = buildWorkPeriod({ start: '07:00' });
  const tuesdayEvents = buildWorkPeriod({
    date: TUESDAY,
    start: '08:00',
    breaks: [['12:00', '12:45']],
    end: '16:10',
  })
    .slice(1)
    .map((event) => ({ ...event, date: TEST_DATE, shiftOnEventId: shiftOn.id }));
  const mondayPeriods = [buildInterval('07:00', '15:00')];

  it("become Tuesday's draft, from its rostered start", () => {
    const sources = {
      corrections: [],
      shifts: [buildInterval('08:00', '16:00', TUESDAY)],
      policy: TEST_POLICY,
    };

    const suggestion = suggestWorkPeriods({
      ...sources,
      day: buildTimesheetDay(TUESDAY, {
        ...sources,
        serverTimesheets: [],
        serverEvents: [],
        localEvents: [],
      }),
      uncountedEvents: listCutOffEvents([shiftOn, ...tuesdayEvents], mondayPeriods, TEST_TIMEZONE),
      timezone: TEST_TIMEZONE,
      now: new Date(TEST_NOW),
    });

    expect(suggestion).toEqual([{ ...buildInterval('08:00', '16:10', TUESDAY), breakMinutes: 45 }]);
  });

  it('are not cut off within 8 hours of the corrected end', () => {
    const workPeriods = [{ end: toTestInstant('09:00', TUESDAY) }];

    expect(listCutOffEvents(tuesdayEvents, workPeriods, TEST_TIMEZONE)).toEqual([]);
  });
});
