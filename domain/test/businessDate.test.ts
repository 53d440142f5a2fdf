import { describe, expect, it, vi } from 'vitest';

import {
  getWeekRange,
  listInstants,
  toBusinessDate,
  toInstant,
  toInstantRange,
} from '../src/businessDate';

describe('toBusinessDate', () => {
  it.each([
    ['2027-03-07T12:59:59Z', 'Australia/Sydney', '2027-03-07'],
    ['2027-03-07T13:00:00Z', 'Australia/Sydney', '2027-03-08'],
    ['2027-03-08T07:59:00Z', 'America/Los_Angeles', '2027-03-07'],
    ['2027-03-07T18:15:00Z', 'Asia/Kathmandu', '2027-03-08'],
  ])('converts %s in %s to %s', (instant, timezone, expectedDate) => {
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

describe('listInstants', () => {
  it.each([
    ['2027-10-03', '02:30', []],
    ['2027-10-03', '03:00', ['2027-10-02T16:00:00.000Z']],
    ['2027-04-04', '02:30', ['2027-04-03T15:30:00.000Z', '2027-04-03T16:30:00.000Z']],
  ])('resolves %s %s in Sydney', (date, time, expectedInstants) => {
    expect(listInstants(date, time, 'Australia/Sydney')).toEqual(expectedInstants);
  });
});

describe.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'toInstant on a device in %s',
  (deviceZone) => {
    it.each([
      ['a repeated time as its first occurrence', '2027-04-04', '2027-04-03T15:30:00.000Z'],
      ['a skipped time with the earlier offset', '2027-10-03', '2027-10-02T16:30:00.000Z'],
    ])('resolves %s', (_title, date, expectedInstant) => {
      vi.stubEnv('TZ', deviceZone);

      expect(toInstant(date, '02:30', 'Australia/Sydney')).toBe(expectedInstant);
    });
  },
);
