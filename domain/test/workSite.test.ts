import { describe, expect, it } from 'vitest';

import { findWorkSite, measureSiteDistance } from '../src/workSite';
import { buildClockEvent, buildWorkPeriod, toTestInstant } from './support/clockEventBuilders';
import { buildCoordinates, SECOND_WORK_SITE, TEST_WORK_SITE } from './support/workSites';

function buildShift(startTime, endTime, workSite = TEST_WORK_SITE) {
  return { id: startTime, start: toTestInstant(startTime), end: toTestInstant(endTime), workSite };
}

/** For a work period from 09:00 to 13:10 that ends `distanceM` from `TEST_WORK_SITE`. */
function findClockOffSite(shifts, distanceM, shiftId = null) {
  const [shiftOn, shiftOff] = buildWorkPeriod({ start: '09:00', end: '13:10' });
  return findWorkSite({ ...shiftOff, ...buildCoordinates(distanceM), shiftId }, [shiftOn], shifts);
}

describe('measureSiteDistance, with a radius of 100 m', () => {
  it.each([
    [100, 5, 'on_site'],
    [101, 5, 'uncertain'],
    [130, 30, 'uncertain'],
    [131, 30, 'off_site'],
    [2000, 3000, 'uncertain'],
    [2000, null, 'uncertain'],
  ])('classifies %i m with accuracyM %s as %s', (distanceM, accuracyM, proximity) => {
    const event = { ...buildCoordinates(distanceM), accuracyM, workSite: TEST_WORK_SITE };

    expect(measureSiteDistance(event)).toMatchObject({ distanceM, proximity });
  });

  it('returns null for an event with no position', () => {
    const event = buildClockEvent({ lat: null, lng: null, workSite: TEST_WORK_SITE });

    expect(measureSiteDistance(event)).toBeNull();
  });
});

describe('findWorkSite', () => {
  const morningShift = buildShift('09:00', '13:00');

  it('uses the shift that an early clock on references', () => {
    const event = buildClockEvent({ at: toTestInstant('08:30'), shiftId: morningShift.id });

    expect(findWorkSite(event, [], [morningShift])).toBe(TEST_WORK_SITE);
  });

  it('uses the shift that was worked for a clock off after its end', () => {
    expect(findClockOffSite([morningShift], 2000)).toBe(TEST_WORK_SITE);
  });

  it('uses the first site for a clock off at that site that references the next shift', () => {
    const nextShift = buildShift('14:00', '18:00', SECOND_WORK_SITE);

    expect(findClockOffSite([morningShift, nextShift], 0, nextShift.id)).toBe(TEST_WORK_SITE);
  });

  it('uses the second site after a move within one work period', () => {
    const shifts = [buildShift('09:00', '11:00'), buildShift('11:00', '13:00', SECOND_WORK_SITE)];

    expect(findClockOffSite(shifts, 2000)).toBe(SECOND_WORK_SITE);
  });

  it('returns null outside the first site when the second shift has no work site', () => {
    const shifts = [buildShift('09:00', '11:00'), buildShift('11:00', '13:00', null)];

    expect(findClockOffSite(shifts, 2000)).toBeNull();
  });

  it('returns null for work outside every shift', () => {
    expect(findClockOffSite([buildShift('18:00', '22:00')], 2000)).toBeNull();
  });
});
