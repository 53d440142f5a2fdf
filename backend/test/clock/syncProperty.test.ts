import { randomUUID } from 'node:crypto';

import { addCalendarDays } from '@shiftlark/domain/businessDate';
import { selectSyncBatch } from '@shiftlark/domain/clock/syncBatch';
import { calculateTimesheetUpdates } from '@shiftlark/domain/hours/timesheetUpdates';
import { buildWorkPeriod, TEST_POLICY } from '@shiftlark/domain/testing/clockEventBuilders';
import { chunk, difference } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';

import { createTestEmployee } from '../../../dev/harness/testAccounts';
import { listTimesheets, syncClockEvents } from '../support/clockRequests';
import { it } from '../support/fixtures';

// Daylight saving starts in the night after the third date.
const FIRST_DATE = '2026-10-01';
const SECONDS_PER_HOUR = 3600;

function formatTime(secondsAfterMidnight) {
  return new Date(secondsAfterMidnight * 1000).toISOString().slice(11, 19);
}

/** A work period with up to two breaks, between two hours of the day. */
function createWorkPeriodArbitrary(firstHour, lastHour) {
  const secondArbitrary = fc.integer({
    min: firstHour * SECONDS_PER_HOUR,
    max: lastHour * SECONDS_PER_HOUR,
  });
  return fc
    .constantFrom(2, 4, 6)
    .chain((length) => fc.uniqueArray(secondArbitrary, { minLength: length, maxLength: length }))
    .map((seconds) => seconds.sort((left, right) => left - right).map(formatTime))
    .map((times) => ({ start: times[0], end: times.at(-1), breaks: chunk(times.slice(1, -1), 2) }));
}

const dayArbitrary = fc
  .tuple(
    createWorkPeriodArbitrary(6, 12),
    createWorkPeriodArbitrary(13, 21),
    fc.constant({ start: '22:00', end: '05:00' }),
  )
  .chain((workPeriods) => fc.subarray(workPeriods));

const scenarioArbitrary = fc.record({
  defaultBreakMinutes: fc.constantFrom(null, 0, 30, 240),
  days: fc.array(dayArbitrary, { minLength: 1, maxLength: 5 }),
  deliveries: fc.infiniteStream(
    fc.record({
      maxEventCount: fc.integer({ min: 1, max: 12 }),
      requestCount: fc.integer({ min: 1, max: 3 }),
      isResponseLost: fc.boolean(),
    }),
  ),
});

async function drainQueue(employee, events, deliveries) {
  let queuedEvents = events;
  while (queuedEvents.length > 0) {
    const { maxEventCount, requestCount, isResponseLost } = deliveries.next().value;
    const batch = selectSyncBatch(queuedEvents, maxEventCount);
    await Promise.all(Array.from({ length: requestCount }, () => syncClockEvents(employee, batch)));
    if (!isResponseLost) queuedEvents = difference(queuedEvents, batch);
  }
}

it("stores the phone's totals for any valid days, batch sizes and retries", async ({
  business,
}) => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({ defaultBreakMinutes, days, deliveries }) => {
      const employee = await createTestEmployee(business, { defaultBreakMinutes });
      const events = days.flatMap((workPeriods, dayIndex) =>
        workPeriods.flatMap((times) =>
          buildWorkPeriod({ ...times, date: addCalendarDays(FIRST_DATE, dayIndex) }),
        ),
      );
      const phoneTimesheets = calculateTimesheetUpdates({
        corrections: [],
        shifts: [],
        storedEvents: [],
        newEvents: events,
        policy: { ...TEST_POLICY, defaultBreakMinutes },
        createId: randomUUID,
      }).map(({ date, totals }) => ({ date, ...totals }));

      await drainQueue(employee, events, deliveries);

      expect(await listTimesheets(employee, FIRST_DATE, '2026-10-31')).toMatchObject(
        phoneTimesheets,
      );
    }),
    { seed: 20270308, numRuns: 25 },
  );
});
