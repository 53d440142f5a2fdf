import { describe, expect, it } from 'vitest';

import { buildExportedWorkPeriods } from '../src/hours/exportedWorkPeriods';
import { calculateTimesheet } from '../src/hours/timesheet';
import { buildWorkPeriod, TEST_DATE, TEST_POLICY } from './support/clockEventBuilders';

function exportWorkPeriods(...workPeriods) {
  const events = workPeriods.flatMap(buildWorkPeriod);
  const totals = calculateTimesheet(events, {
    date: TEST_DATE,
    corrections: [],
    shifts: [],
    policy: TEST_POLICY,
  });
  return buildExportedWorkPeriods(totals, new Map());
}

describe('buildExportedWorkPeriods', () => {
  it('truncates start and end to the minute', () => {
    expect(exportWorkPeriods({ start: '09:00:50', end: '17:00:10' })).toMatchObject([
      { start: '2027-03-07T22:00:00.000Z', end: '2027-03-08T06:00:00.000Z' },
    ]);
  });

  it('adds the default break to the longest work period', () => {
    expect(
      exportWorkPeriods(
        { start: '07:00', end: '09:00' },
        { start: '14:00', end: '20:00', autoBreakMinutes: 30 },
      ),
    ).toMatchObject([{ breakMinutes: 0 }, { breakMinutes: 30 }]);
  });

  it('splits a default break that exceeds the longest work period', () => {
    expect(
      exportWorkPeriods(
        { start: '07:00', end: '07:25' },
        { start: '14:00', end: '14:20', autoBreakMinutes: 30 },
      ),
    ).toMatchObject([{ breakMinutes: 25 }, { breakMinutes: 5 }]);
  });

  it('lists the times of unpaid breaks only', () => {
    const breaks = [
      ['10:00', '10:10'],
      ['12:00:40', '12:30:10'],
    ];

    const [workPeriod] = exportWorkPeriods({
      start: '09:00',
      end: '17:00',
      breaks,
      maxPaidBreakMinutes: 10,
    });

    expect(workPeriod.breaks).toEqual([
      { start: '2027-03-08T01:00:00.000Z', end: '2027-03-08T01:30:00.000Z' },
    ]);
  });

  it('lists no times for a default break', () => {
    expect(exportWorkPeriods({ start: '09:00', end: '17:00', autoBreakMinutes: 30 })).toMatchObject(
      [{ breakMinutes: 30, breaks: [] }],
    );
  });

  it('keeps a clocked break in its own work period', () => {
    expect(
      exportWorkPeriods(
        { start: '07:00', end: '13:00', autoBreakMinutes: 30 },
        { start: '16:00', end: '18:00', breaks: [['17:00', '17:10']] },
      ),
    ).toMatchObject([{ breakMinutes: 0 }, { breakMinutes: 10 }]);
  });
});
