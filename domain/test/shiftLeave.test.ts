import { describe, expect, it } from 'vitest';

import { sumMinutesOutsideLeave } from '../src/hours/shiftLeave';
import { TEST_TIMEZONE } from './support/clockEventBuilders';
import { buildInterval } from './support/correctionBuilders';

describe('sumMinutesOutsideLeave for a shift on 8 March', () => {
  it.each([
    ['22:00', '06:00', '2027-03-08', null, null, 0],
    ['22:00', '06:00', '2027-03-09', null, null, 480],
    ['22:00', '06:00', '2027-03-09', '01:00', '06:00', 180],
    ['00:00', '08:00', '2027-03-07', '22:00', '06:00', 120],
  ])(
    'from %s to %s, with leave on %s from %s to %s, returns %i',
    (shiftStart, shiftEnd, date, startTime, endTime, expectedMinutes) => {
      const shift = buildInterval(shiftStart, shiftEnd);
      const leave = { start: date, end: date, startTime, endTime, weekdays: null };

      expect(sumMinutesOutsideLeave(shift, [leave], TEST_TIMEZONE)).toBe(expectedMinutes);
    },
  );
});
