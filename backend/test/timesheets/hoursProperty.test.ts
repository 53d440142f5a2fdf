import { addCalendarDays, listDates } from '@shiftlark/domain/businessDate';
import { getStateAfter, listKindsForPress } from '@shiftlark/domain/clock/clockState';
import { getWorkPeriodDate } from '@shiftlark/domain/hours/shiftMatching';
import { buildTimesheetDay } from '@shiftlark/domain/hours/timesheetDays';
import { findOpenWorkPeriod } from '@shiftlark/domain/hours/workPeriod';
import {
  buildClockEvent,
  TEST_POLICY,
  TEST_TIMEZONE,
} from '@shiftlark/domain/testing/clockEventBuilders';
import { buildInterval } from '@shiftlark/domain/testing/correctionBuilders';
import { addMinutes, differenceInMinutes } from 'date-fns';
import { chunk, pick, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';

import { createTestEmployee } from '../../../dev/harness/testAccounts';
import { listTimesheets, syncClockEvents } from '../support/clockRequests';
import { exportRecords } from '../support/exportRequests';
import { it } from '../support/fixtures';
import { listItems } from '../support/listItems';
import { buildPublishedShift, publishShifts } from '../support/rosterRequests';

// Daylight saving starts on 4 October.
const RANGE = { from: '2026-09-28', to: '2026-10-11' };
const PARAMETERS = { seed: 20261004, numRuns: 12, endOnFailure: true };

/** Each is one employee's choice of days, none of which overlaps another on the next date. */
const ROSTER_PATTERNS = [
  [
    [['09:00', '17:00']],
    [
      ['07:00', '11:00'],
      ['11:00', '17:00'],
    ],
    [
      ['07:00', '11:00'],
      ['16:00', '20:00'],
    ],
    [['07:00', '23:00']],
    [['21:00', '04:00']],
    [],
  ],
  [
    [['00:00', '08:00']],
    [
      ['00:00', '04:00'],
      ['07:00', '12:00'],
    ],
    [],
  ],
];

const daysArbitrary = fc.constantFrom(...ROSTER_PATTERNS).chain((patterns) =>
  fc.tuple(
    ...listDates(RANGE).map((date) =>
      fc.record({
        date: fc.constant(date),
        shifts: fc
          .constantFrom(...patterns)
          .map((times) => times.map(([start, end]) => buildInterval(start, end, date))),
        offsetMinutes: fc.integer({ min: -10, max: 10 }),
        hasBreak: fc.boolean(),
        missedKind: fc.constantFrom(...Array(9).fill(null), 'shift_on', 'break_off', 'shift_off'),
        hasLateClockOn: fc.boolean(),
        isExtendedLater: fc.boolean(),
      }),
    ),
  ),
);

/**
 * Lists the presses of one day. The employee stays clocked on between consecutive shifts. With
 * `hasLateClockOn`, they press a missed Clock on just before Clock off.
 */
function listPresses({ shifts, offsetMinutes, hasBreak, missedKind, hasLateClockOn }) {
  return shifts
    .flatMap(({ start, end }, index) => [
      shifts[index - 1]?.end !== start && ['shift_on', start],
      hasBreak && index === 0 && ['break_on', addMinutes(start, 60)],
      hasBreak && index === 0 && ['break_off', addMinutes(start, 90)],
      shifts[index + 1]?.start !== end && ['shift_off', end],
    ])
    .filter((press) => press && press[0] !== missedKind)
    .map(([kind, at]) => ({ kind, at: addMinutes(at, offsetMinutes).toISOString() }))
    .flatMap((press) =>
      hasLateClockOn && press.kind === 'shift_off'
        ? [{ ...press, kind: 'shift_on' }, press]
        : press,
    );
}

/** Records `presses` as a phone does, which ignores a disabled button. */
function recordEvents(presses, shifts) {
  const events = [];
  for (const { kind: pressKind, at } of presses) {
    const openPeriod = findOpenWorkPeriod(events);
    const fields = openPeriod
      ? pick(openPeriod, ['date', 'shiftOnEventId'])
      : { date: getWorkPeriodDate(at, shifts, TEST_TIMEZONE) };
    for (const kind of listKindsForPress(getStateAfter(openPeriod?.events.at(-1)), pressKind))
      events.push(buildClockEvent({ ...fields, kind, at }));
  }
  return events;
}

/** Works `days` against a roster in which some shifts end early, then publishes their real ends. */
async function simulateDays(business, days) {
  const employee = await createTestEmployee(business, { defaultBreakMinutes: 30 });
  const publishRoster = (shifts) =>
    publishShifts(
      business.connector,
      shifts.map((shift) =>
        buildPublishedShift(employee, { ...shift, externalId: employee.id + shift.start }),
      ),
    );
  const firstRoster = days.flatMap(({ shifts, isExtendedLater }) =>
    shifts.map(({ start, end }) => ({
      start,
      end: isExtendedLater ? addMinutes(start, 45).toISOString() : end,
    })),
  );
  const events = recordEvents(days.flatMap(listPresses), firstRoster);

  await publishRoster(firstRoster);
  for (const batch of chunk(events, 15)) await syncClockEvents(employee, batch);
  await publishRoster(days.flatMap((day) => day.shifts));
  return { employee, events };
}

/** Every day has a break of 30 minutes, clocked or default. */
function sumPaidRosteredMinutes({ shifts } = { shifts: [] }) {
  return sumBy(shifts, ({ start, end }) => differenceInMinutes(end, start)) - 30;
}

it('stores the timesheets that the phone calculates', async ({ business }) => {
  await fc.assert(
    fc.asyncProperty(daysArbitrary, async (days) => {
      const { employee, events } = await simulateDays(business, days);

      const shifts = await listItems(
        employee,
        `/timesheets/rostered-shifts?from=${RANGE.from}&to=${addCalendarDays(RANGE.to, 1)}`,
      );
      const sources = {
        serverTimesheets: [],
        serverEvents: [],
        localEvents: events,
        corrections: [],
        shifts,
        policy: TEST_POLICY,
      };
      const phoneTimesheets = days
        .map(({ date }) => buildTimesheetDay(date, sources))
        .filter((day) => day.clockEvents.length > 0)
        .map((day) =>
          pick(day, ['date', 'workedMinutes', 'workPeriods', 'reviewReasons', 'clockOffOverdueAt']),
        );
      expect(await listTimesheets(employee, RANGE.from, RANGE.to)).toMatchObject(phoneTimesheets);
    }),
    PARAMETERS,
  );
});

it('exports every day that is worked as rostered, with its rostered hours', async ({
  business,
}) => {
  await fc.assert(
    fc.asyncProperty(daysArbitrary, async (days) => {
      await simulateDays(
        business,
        days.map((day) => ({ ...day, missedKind: null })),
      );

      expect(await exportRecords(business.connector, 'timesheets')).toMatchObject(
        days
          .filter(({ shifts }) => shifts.length > 0)
          .map((day) => ({ date: day.date, workedMinutes: sumPaidRosteredMinutes(day) })),
      );
    }),
    PARAMETERS,
  );
});

it('lists as an exception each exported day that is over 2 hours from its roster', async ({
  business,
}) => {
  await fc.assert(
    fc.asyncProperty(daysArbitrary, async (days) => {
      const { employee } = await simulateDays(business, days);

      const exceptions = await listItems(
        business.connector,
        `/connector/timesheet-exceptions?from=${RANGE.from}&to=${RANGE.to}`,
      );
      const listedDates = exceptions
        .filter(({ employeeExternalId }) => employeeExternalId === employee.externalId)
        .map(({ date }) => date);
      const wrongTimesheets = (await exportRecords(business.connector, 'timesheets')).filter(
        ({ date, workedMinutes }) =>
          Math.abs(workedMinutes - sumPaidRosteredMinutes(days.find((day) => day.date === date))) >
          120,
      );
      expect(wrongTimesheets.filter(({ date }) => !listedDates.includes(date))).toEqual([]);
    }),
    PARAMETERS,
  );
});
