import { describe, expect, it } from 'vitest';

import { getWeekRange, toBusinessDate, toInstantRange } from '../src/businessDate';

describe('toBusinessDate', () => {
  it.each([
    ['2027-03-07T12:59:59Z', 'Australia/Sydney', '2027-03-07'],
    ['2027-03-07T13:00:00Z', 'Australia/Sydney', '2027-03-08'],
    ['2027-03-08T07:59:00Z', 'America/Los_Angeles', '2027-03-07'],
    ['2027-03-07T18:15:00Z', 'Asia/Kathmandu', '2027-03-08'],
  ])('dates %s in %s as %s', (instant, timezone, expectedDate) => {
    expect(toBusinessDate(instant, timezone)).toBe(expectedDate);
  });
});

describe('toInstantRange', () => {
  it('spans 25 hours on the date that daylight saving ends', () => {
    const range = toInstantRange({ from: '2027-04-04', to: '2027-04-04' }, 'Australia/Sydney');

    expect(range).toEqual({ start: '2027-04-03T13:00:00.000Z', end: '2027-04-04T14:00:00.000Z' });
  });
});

describe('getWeekRange', () => {
  it.each([
    ['2027-01-01', 1, { from: '2026-12-28', to: '2027-01-03' }],
    ['2027-03-14', 1, { from: '2027-03-08', to: '2027-03-14' }],
    ['2027-03-14', 0, { from: '2027-03-14', to: '2027-03-20' }],
  ])('finds the week of %s with weekStartsOn %i', (date, weekStartsOn, expectedRange) => {
    expect(getWeekRange(date, weekStartsOn)).toEqual(expectedRange);
  });
});
