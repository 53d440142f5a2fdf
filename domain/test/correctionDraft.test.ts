import { describe, expect, it } from 'vitest';

import { suggestWorkPeriods } from '../src/hours/correctionDraft';
import { buildTimesheetDay } from '../src/hours/timesheetDays';
import { buildWorkPeriod, TEST_DATE, TEST_NOW, TEST_TIMEZONE } from './support/clockEventBuilders';
import { buildCorrection, buildCorrectionInput, buildInterval } from './support/correctionBuilders';

const policy = { defaultBreakMinutes: 30, defaultBreakThresholdMinutes: 0 };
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
        policy,
      });

      const suggestion = suggestWorkPeriods({
        day,
        rejectedEvents: serverEvents.filter((event) => event.syncState === 'rejected'),
        shifts,
        policy,
        timezone: TEST_TIMEZONE,
        now: new Date(TEST_NOW),
      });

      expect(suggestion).toEqual(buildCorrectionInput({ times: expectedTimes }).workPeriods);
    },
  );
});
