import { describe, expect, it } from 'vitest';

import { getCountryDateOrder, parseDate } from '../../src/values/dates';
import { inferDecimalMark, parseDecimal, parseHours } from '../../src/values/decimals';
import { normalizeName, splitFullName } from '../../src/values/names';
import { parseEndTime, parseTime } from '../../src/values/times';
import { parseWeekdays } from '../../src/values/weekdays';

describe('parseDate', () => {
  it.each([
    '2027-03-08',
    '2027/3/8',
    '20270308',
    '8/3/2027',
    '8/3/27',
    '08.03.2027',
    '8 Mar 2027',
    '08-MAR-27',
    'March 8, 2027',
    'Mon 8th March 2027',
    'Monday, 8 March 2027',
    '2027-03-08T00:00:00',
    '8/03/2027 12:00:00 AM',
  ])('reads %s', (text) => {
    expect(parseDate(text, { dateOrder: 'DMY' })).toBe('2027-03-08');
  });

  it('reads the month first when dateOrder is MDY', () => {
    expect(parseDate('8/3/27', { dateOrder: 'MDY' })).toBe('2027-08-03');
  });

  it.each([
    ['31/2/2027', 'is not a day on the calendar'],
    ['2027-02-29', 'is not a day on the calendar'],
    ['8/0/2027', 'is not a day on the calendar'],
    ['8 Mab 2027', 'is not a day on the calendar'],
    ['3/14/2027', 'is not a date with the day first'],
    ['Mon 3/8/2027', 'has the wrong day of the week: 3 Aug 2027 is a Tuesday'],
    ['8/3/0227', 'is too far in the past or the future'],
    ['8/3', 'is not a date'],
    ['46454', 'is not a date'],
  ])('rejects %s', (text, expectedMessage) => {
    expect(() => parseDate(text, { dateOrder: 'DMY' })).toThrow(expectedMessage);
  });

  it('uses askDateOrder for an ambiguous date when dateOrder is null', () => {
    expect(parseDate('8/3/2027', { dateOrder: null, askDateOrder: () => 'MDY' })).toBe(
      '2027-08-03',
    );
  });
});

describe('getCountryDateOrder', () => {
  it.each([
    ['AU', 'DMY'],
    ['NZ', 'DMY'],
    ['GB', 'DMY'],
    ['DE', 'DMY'],
    ['US', 'MDY'],
    ['CA', null],
  ])('maps %s to %s', (countryCode, expectedOrder) => {
    expect(getCountryDateOrder(countryCode)).toBe(expectedOrder);
  });
});

describe('parseTime', () => {
  it.each([
    ['9:00', '09:00'],
    ['09:00:00', '09:00'],
    ['0900', '09:00'],
    ['9am', '09:00'],
    ['5:30 PM', '17:30'],
    ['5.30 p.m.', '17:30'],
    ['12am', '00:00'],
    ['12:15 pm', '12:15'],
  ])('reads %s as %s', (text, expectedTime) => {
    expect(parseTime(text)).toBe(expectedTime);
  });

  it.each(['5', '9.30', '0.375', '13pm', '24:00', '9:60'])('rejects %s', (text) => {
    expect(() => parseTime(text)).toThrow('is not a time');
  });

  it('reads an end of 24:00 as midnight', () => {
    expect(parseEndTime('24:00')).toBe('00:00');
  });
});

describe('parseWeekdays', () => {
  it.each([
    ['Tue, Thu', ['tue', 'thu']],
    ['THURS/TUES.', ['tue', 'thu']],
    ['every Tuesday and Thursday', ['tue', 'thu']],
    ['Tu Th', ['tue', 'thu']],
    ['Weds & Saturdays', ['wed', 'sat']],
    ['Mon - Wed', ['mon', 'tue', 'wed']],
    ['Sat to Mon', ['mon', 'sat', 'sun']],
    ['Mon-Wed-Fri', ['mon', 'wed', 'fri']],
    ['Weekends', ['sat', 'sun']],
    ['Mon-Sun', null],
    ['Every day', null],
  ])('reads %s', (text, expectedWeekdays) => {
    expect(parseWeekdays(text)).toEqual(expectedWeekdays);
  });

  it.each(['T', 'S', '2, 4', 'Mon-', 'every second Tue', 'not Mon'])('rejects %s', (text) => {
    expect(() => parseWeekdays(text)).toThrow('must be days of the week');
  });
});

describe('parseDecimal', () => {
  it.each([
    ['$1,680.00', '1680.00'],
    ['(20.00)', '-20.00'],
    ['($20.00)', '-20.00'],
    ['-$20', '-20'],
    ['20.00-', '-20.00'],
    ['-0.00', '0.00'],
    ['.5', '0.5'],
    ['39.3036', '39.3036'],
  ])('reads %s as %s', (text, expectedDecimal) => {
    expect(parseDecimal(text, { decimalMark: '.' })).toBe(expectedDecimal);
  });

  it.each(['7,6', '1,68.00', '7:36', '-', '$', '(-5)'])('rejects %s', (text) => {
    expect(() => parseDecimal(text, { decimalMark: '.' })).toThrow('is not a number');
  });

  it('reports scientific notation as the cause', () => {
    expect(() => parseDecimal('-1.5E+01', { decimalMark: '.' })).toThrow(
      'is in scientific notation',
    );
  });

  it('reads a decimal comma', () => {
    expect(parseDecimal('1.680,50 €', { decimalMark: ',' })).toBe('1680.50');
  });

  it('rejects a value with two readings when the decimal mark is unknown', () => {
    expect(() => parseDecimal('1,680', { decimalMark: null })).toThrow('could mean 1680 or 1.680');
  });
});

describe('inferDecimalMark', () => {
  it.each([
    [['1,680', '7,6'], ','],
    [['1,680', '7.6'], '.'],
    [['1,680', '76'], null],
    [['7.6', '7,6'], null],
  ])('maps %j to %s', (texts, expectedMark) => {
    expect(inferDecimalMark(texts)).toBe(expectedMark);
  });
});

describe('parseHours', () => {
  it.each([
    ['7:20', '7.3333'],
    ['-0:30', '-0.5'],
    ['152:00:00', '152'],
  ])('reads %s as %s', (text, expectedHours) => {
    expect(parseHours(text, { decimalMark: '.' })).toBe(expectedHours);
  });
});

describe('splitFullName', () => {
  it.each([
    ['Mary Jane Watson', 'Mary Jane', 'Watson'],
    ['Anna van der Berg', 'Anna', 'van der Berg'],
    ['Sukarno', 'Sukarno', ''],
  ])('splits %s', (fullName, firstName, lastName) => {
    expect(splitFullName(fullName)).toEqual({ firstName, lastName });
  });
});

describe('normalizeName', () => {
  it.each([
    ['O’BRIEN, Zoë', 'zoe obrien'],
    ["Zoe  O'Brien", 'zoe obrien'],
    ['Thảo Đặng', 'thao dang'],
  ])('maps %s to %s', (fullName, expectedName) => {
    expect(normalizeName(fullName)).toBe(expectedName);
  });
});
