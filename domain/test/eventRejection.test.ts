import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { sortClockEvents } from '../src/clock/clockState';
import { findRejections } from '../src/clock/eventRejection';
import { buildWorkPeriod, TEST_TIMEZONE } from './support/clockEventBuilders';

function listRejectionReasons(acceptedEvents, newEvents) {
  const rejections = findRejections({
    acceptedEvents,
    newEvents,
    now: new Date('2027-03-20T00:00:00Z'),
    timezone: TEST_TIMEZONE,
    employmentEndDate: null,
  });
  return newEvents.map((event) => rejections.get(event.id) ?? null);
}

describe('findRejections', () => {
  it.each([
    { title: 'ends inside an accepted one', start: '07:00', end: '10:00' },
    { title: 'starts inside an accepted one', start: '16:00', end: '19:00' },
    { title: 'is inside an accepted one', start: '10:00', end: '11:00' },
    { title: 'contains an accepted one', start: '08:00', end: '18:00' },
  ])('rejects a work period that $title', ({ start, end }) => {
    const acceptedEvents = buildWorkPeriod({ start: '09:00', end: '17:00' });

    const reasons = listRejectionReasons(acceptedEvents, buildWorkPeriod({ start, end }));

    expect(reasons).toEqual(['invalid_order', 'invalid_order']);
  });

  it('accepts a whole work period between two accepted ones', () => {
    const acceptedEvents = [
      ...buildWorkPeriod({ start: '06:00', end: '08:00', autoBreakMinutes: 30 }),
      ...buildWorkPeriod({ start: '18:00' }),
    ];

    const reasons = listRejectionReasons(
      acceptedEvents,
      buildWorkPeriod({ start: '10:00', end: '14:00' }),
    );

    expect(reasons).toEqual([null, null]);
  });

  it("rejects a shift_off that references another work period's shift_on", () => {
    const acceptedEvents = buildWorkPeriod({ date: '2027-03-08', start: '09:00' });
    const [, shiftOff] = buildWorkPeriod({ date: '2027-03-09', start: '09:00', end: '17:00' });

    expect(listRejectionReasons(acceptedEvents, [shiftOff])).toEqual(['invalid_order']);
  });

  it('rejects a second, earlier shift_off for a closed work period', () => {
    const acceptedEvents = buildWorkPeriod({ start: '09:00', end: '17:00' });
    const [, shiftOff] = buildWorkPeriod({ start: '09:00', end: '16:00' });

    const reasons = listRejectionReasons(acceptedEvents, [
      { ...shiftOff, shiftOnEventId: acceptedEvents[0].id },
    ]);

    expect(reasons).toEqual(['invalid_order']);
  });

  it('keeps the accepted events a valid sequence for any batches of overlapping work periods', () => {
    const workPeriodArbitrary = fc
      .uniqueArray(fc.integer({ min: 10, max: 23 }), { minLength: 4, maxLength: 4 })
      .map((hours) => hours.sort().map((hour) => `${hour}:00`))
      .map(([start, breakStart, breakEnd, end]) =>
        buildWorkPeriod({ start, end, breaks: [[breakStart, breakEnd]] }),
      );
    const batchesArbitrary = fc
      .array(workPeriodArbitrary, { minLength: 1, maxLength: 5 })
      .chain((workPeriods) => fc.array(fc.shuffledSubarray(workPeriods.flat())));

    fc.assert(
      fc.property(batchesArbitrary, (batches) => {
        const acceptedEvents = [];
        for (const batch of batches) {
          const newEvents = batch.filter((event) => !acceptedEvents.includes(event));
          const reasons = listRejectionReasons(acceptedEvents, newEvents);
          acceptedEvents.push(...newEvents.filter((_, index) => reasons[index] === null));
        }

        const kinds = sortClockEvents(acceptedEvents).map((event) => `${event.kind} `);
        expect(kinds.join('')).toMatch(
          /^(shift_on (break_on break_off )*shift_off )*(shift_on (break_on break_off )*(break_on )?)?$/,
        );
      }),
      { seed: 20270308, numRuns: 300 },
    );
  });
});
