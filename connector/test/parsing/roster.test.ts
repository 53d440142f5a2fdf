import { describe, expect, it } from 'vitest';

import { parseFile, parseValidRows } from '../support/parseFile';
import { ROSTER_HEADER } from '../support/rosterFiles';

const GRID_HEADER = 'Name,Mon 15/3,Tue 16/3,Wed 17/3';

describe('a list of shifts', () => {
  it.for([
    ['Employee number,Start,End', '1001,8/3/27 17:00,9/3/27 1:00'],
    ['Employee number,Date,Start,End', '1001,8/3/27 0:00,8/3/27 17:00,9/3/27 1:00'],
    ['Staff ID,Start time,Finish', '1001,8 Mar 2027 5:00 PM,9 Mar 2027 1am'],
    ['Employee number,Start,End', '1001,2027-03-08T17:00:00+11:00,2027-03-09T01:00:00.000'],
    ['Employee number,Start,End', '1001,2027-03-08T06:00:00.000Z,2027-03-08 14:00:00+00'],
  ])('reads dates within times: %s / %s', (lines) => {
    expect(parseValidRows('roster.csv', lines)).toMatchObject([
      {
        date: '2027-03-08',
        start: expect.stringMatching(/^17:00/),
        endDate: '2027-03-09',
        end: expect.stringMatching(/^01:00/),
      },
    ]);
  });

  it.for([
    ['Shift', 'Public holiday'],
    ['Covering', 'Annual leave'],
  ])('asks whether a row is a shift when %s is %s', ([header, text]) => {
    const { questions } = parseFile('roster.csv', [
      `Employee number,Date,Start,End,${header}`,
      `1001,2027-03-15,09:00,17:00,${text}`,
    ]);

    expect(questions).toEqual([`Is a row with "${text}" under ${header} a shift to be worked?`]);
  });

  it('ignores a row whose only value is in an unused column', () => {
    const rows = parseValidRows('roster.csv', [
      'Employee number,Date,Start,End,Break start',
      '1001,2027-03-08,09:00,17:00,11:00',
      ',,,,14:00',
    ]);

    expect(rows).toHaveLength(1);
  });

  it('skips a row of totals with a note', () => {
    const result = parseFile('roster.csv', [
      ROSTER_HEADER,
      '1001,2027-03-08,09:00,17:00,Carer,House',
      'Total,,,,,,,600.00',
    ]);

    expect(result).toMatchObject({
      errors: [],
      notes: ['Row 3: Skipped, because "Total" marks a total or footer.'],
    });
  });

  it.for(['"""",""""', '","', '〃,〃', 'Carer,"'])('rejects the ditto marks %s', (cells) => {
    const { errors } = parseFile('roster.csv', [
      ROSTER_HEADER,
      '1001,2027-03-08,09:00,17:00,Carer,House',
      `1001,2027-03-09,09:00,17:00,${cells}`,
    ]);

    expect(errors[0]).toMatch(/^Row 3.*ditto mark \("\)/);
  });
});

describe("a grid's rows", () => {
  it('ignores a heading between the employees', () => {
    expect(
      parseValidRows('roster.csv', [GRID_HEADER, 'Kitchen,,,', 'Priya Nair,9am-5pm,,']),
    ).toHaveLength(1);
  });

  it('rejects times in a row without a name', () => {
    const { errors } = parseFile('roster.csv', [
      GRID_HEADER,
      'Priya Nair,7am-11am,,',
      ',5pm-9pm,,',
    ]);

    expect(errors).toEqual([
      'Row 3, Name: The empty cell must be filled in. For available shifts, write Open.',
    ]);
  });

  it('asks once for each distinct cell that is not a range of times', () => {
    const { questions } = parseFile('roster.csv', [GRID_HEADER, 'Priya Nair,7-3,5pm-close,7-3']);

    expect(questions).toEqual(['What times does "7-3" mean?', 'What times does "5pm-close" mean?']);
  });

  it("applies the layout's values for Shift", () => {
    const layouts = { roster: { columns: { Shift: { values: { E: '7am-3pm' } } } } };

    const rows = parseValidRows('roster.csv', [GRID_HEADER, 'Priya Nair,E,,'], { layouts });

    expect(rows).toMatchObject([{ start: '07:00', end: '15:00' }]);
  });
});

describe("a grid's headers", () => {
  function parseDates(lines, fileName = 'roster.csv') {
    return parseValidRows(fileName, lines).map((row) => row.date);
  }

  it.for([
    'Name,2027-03-15,2027-03-16,2027-03-17',
    'Staff,15-Mar,16-Mar,17-Mar',
    'Nurse,15/03/2027,16/03/2027,17/03/2027',
    'Name,15/3 (Mon),16/3 (Tue),17/3 (Wed)',
    ',Monday 15th March,Tuesday 16th March,Wednesday 17th March',
    'Name,Mon,Tue,Wed\n,15/3,16/3,17/3',
    'Name,Mon 8/3,Tue 9/3,Wed 10/3\nPriya Nair,OFF,,\n\nName,Mon - 15/03,Tue - 16/03,Wed - 17/03',
  ])('reads the dates of %j', (headers) => {
    expect(parseDates([headers, 'Priya Nair,,9am-5pm,'])).toEqual(['2027-03-16']);
  });

  it('crosses the end of a year', () => {
    expect(parseDates(['Name,Thu 31/12,Fri 1/1', 'Priya Nair,9am-1pm,9am-1pm'])).toEqual([
      '2026-12-31',
      '2027-01-01',
    ]);
  });

  it('prefers the year that fits the weekday to the nearest year', () => {
    expect(parseDates(['Name,Mon 4/10,Tue 5/10', 'Priya Nair,9am-1pm,'])).toEqual(['2027-10-04']);
  });

  it("takes the dates of bare weekdays from the file's name", () => {
    const lines = ['Name,Monday,Friday', 'Priya Nair,,9am-5pm'];

    expect(parseDates(lines, 'roster-2027-03-15-2027-03-21.csv')).toEqual(['2027-03-19']);
  });

  it("rejects a weekday that does not fit the previous column's year", () => {
    const { errors } = parseFile('roster.csv', ['Name,Mon 15/3,Tue 17/3', 'Priya Nair,,9am-5pm']);

    expect(errors).toEqual([
      'The column "Tue 17/3" has the wrong day of the week: 17 Mar 2027 is a Wednesday.',
    ]);
  });
});
