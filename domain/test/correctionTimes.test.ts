import { describe, expect, it } from 'vitest';

import { resolveEnteredTimes } from '../src/hours/correctionTimes';
import { TEST_DATE, TEST_TIMEZONE, toTestInstant } from './support/clockEventBuilders';
import { buildInterval } from './support/correctionBuilders';

function resolveLastEntry(entries, date = TEST_DATE) {
  return resolveEnteredTimes(entries, date, TEST_TIMEZONE).at(-1);
}

describe('resolveEnteredTimes', () => {
  it('puts 1 to 5 am after 8 pm to midnight on the next morning', () => {
    const entries = [
      { start: '20:00', end: '00:00' },
      { start: '01:00', end: '05:00' },
    ];

    expect(resolveLastEntry(entries)).toEqual(buildInterval('01:00', '05:00', '2027-03-09'));
  });

  it('keeps a morning that is added after an afternoon on the same date', () => {
    const entries = [
      { start: '16:00', end: '20:00' },
      { start: '07:00', end: '11:00' },
    ];

    expect(resolveLastEntry(entries)).toEqual(buildInterval('07:00', '11:00'));
  });

  it('keeps 10 pm after midnight to 4 am on the same date', () => {
    const entries = [
      { start: '00:00', end: '04:00' },
      { start: '22:00', end: '23:30' },
    ];

    expect(resolveLastEntry(entries)).toEqual(buildInterval('22:00', '23:30'));
  });

  it('moves a midnight start back to the evening before', () => {
    const entry = { start: '23:50', end: '08:00', suggested: buildInterval('00:00', '08:00') };

    expect(resolveLastEntry([entry])).toMatchObject(buildInterval('23:50', '08:00', '2027-03-07'));
  });

  it('turns a day into the night of the same date', () => {
    const entry = { start: '22:00', end: '06:00', suggested: buildInterval('09:00', '17:00') };

    expect(resolveLastEntry([entry])).toMatchObject(buildInterval('22:00', '06:00'));
  });

  it('keeps an untouched 24 hours', () => {
    const suggested = { start: toTestInstant('08:00'), end: toTestInstant('08:00', '2027-03-09') };

    expect(resolveLastEntry([{ start: '08:00', end: '08:00', suggested }])).toMatchObject(
      suggested,
    );
  });

  it.each(['2027-04-03T15:30:00.000Z', '2027-04-03T16:30:00.000Z'])(
    'keeps an untouched end of %s in the repeated hour',
    (end) => {
      const suggested = { start: toTestInstant('20:00', '2027-04-03'), end };

      expect(
        resolveLastEntry([{ start: '20:00', end: '02:30', suggested }], '2027-04-03').end,
      ).toBe(end);
    },
  );
});
