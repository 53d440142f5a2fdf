import { TEST_DATE, TEST_TIMEZONE } from '@shiftlark/domain/testing/clockEventBuilders';
import { uniqBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { encodeLayout } from '../../src/payroll/layouts/encodeLayout';
import { fitToLayout } from '../../src/payroll/layouts/fitToLayout';
import { LAYOUTS } from '../../src/payroll/layouts/layouts';
import { layoutSettingsSchema } from '../../src/payroll/layoutSettings';
import { getDayKey } from '../../src/payroll/payLine';
import {
  buildExportedTimesheet,
  buildExportedWorkPeriod,
  QUICKBOOKS_COMPANY,
} from '../support/payroll';

function buildInput(lineOverrides, { workPeriods, ...settings } = {}) {
  const payLines = lineOverrides.map((overrides) => ({
    employeeExternalId: '1001',
    firstName: 'Priya',
    lastName: 'Nair',
    date: TEST_DATE,
    category: 'Ordinary',
    code: null,
    location: 'Quay',
    minutes: 450,
    units: 0,
    ...overrides,
  }));
  return {
    payLines,
    timesheets: uniqBy(payLines, getDayKey).map((line) =>
      buildExportedTimesheet({ ...line, workPeriods }),
    ),
    settings: layoutSettingsSchema.parse({ ...QUICKBOOKS_COMPANY, ...settings }),
    timezone: TEST_TIMEZONE,
  };
}

/** Decodes each byte as one character, so that a byte order mark or another encoding shows. */
function formatLines(layoutName, lineOverrides, options?) {
  const { content } = encodeLayout(LAYOUTS[layoutName], buildInput(lineOverrides, options));
  return content.toString('latin1').split('\r\n').slice(0, -1);
}

function listMyobColumn(header, lineOverrides, options?) {
  const [, headers, ...rows] = formatLines('myob', lineOverrides, options).map((line) =>
    line.split('\t'),
  );
  return rows.map((cells) => cells[headers.indexOf(header)]);
}

const UNITS_LINE = { category: 'Loading', minutes: 0, units: 3 };

describe('MYOB', () => {
  it('writes its two header lines and a row for each line', () => {
    expect(formatLines('myob', [{}])).toEqual([
      '{}',
      'Employee Co./Last Name\tEmployee First Name\tPayroll Category\tJob\tCustomer Co./Last Name\tCustomer First Name\tNotes\tDate\tUnits\tEmployee Card ID\tEmployee Record ID\tStart/Stop Time\tCustomer Card ID\tCustomer Record ID',
      'Nair\tPriya\tOrdinary\t\t\t\t\t08/03/2027\t7.50\t1001\t\t\t\t',
    ]);
  });

  it("rounds rows so that they add up to the category's rounded total", () => {
    const lines = ['2027-03-08', '2027-03-09', '2027-03-10'].map((date) => ({ date, minutes: 20 }));

    expect(listMyobColumn('Units', lines)).toEqual(['0.33', '0.34', '0.33']);
  });

  it('writes units as a row of their own', () => {
    expect(listMyobColumn('Units', [{}, UNITS_LINE])).toEqual(['7.50', '3.00']);
  });

  it('writes a code instead of the category', () => {
    expect(listMyobColumn('Payroll Category', [{ code: '12' }])).toEqual(['12']);
  });

  it('fills Job only for a mapped location', () => {
    const lines = [{}, { location: 'Wharf' }];

    expect(listMyobColumn('Job', lines, { jobs: { QUAY: '100' } })).toEqual(['100', '']);
  });

  it.for([
    [undefined, 'Zo\xEB'],
    ['utf-8', 'Zo\xC3\xAB'],
  ])('with the encoding setting %s, writes Zoë as %j', ([encoding, expectedBytes]) => {
    expect(listMyobColumn('Employee First Name', [{ firstName: 'Zoë' }], { encoding })).toEqual([
      expectedBytes,
    ]);
  });
});

describe('QuickBooks Desktop', () => {
  it('writes the timer header and a row for each line', () => {
    expect(formatLines('quickbooks', [{}])).toEqual([
      '!TIMERHDR\tVER\tREL\tCOMPANYNAME\tIMPORTEDBEFORE\tFROMTIMER\tCOMPANYCREATETIME',
      'TIMERHDR\t8\t0\tHarbour Cafe\tN\tY\t1208544781',
      '!TIMEACT\tDATE\tJOB\tEMP\tITEM\tPITEM\tDURATION\tPROJ\tNOTE\tXFERTOPAYROLL\tBILLINGSTATUS',
      'TIMEACT\t03/08/27\t\tPriya Nair\t\tOrdinary\t7:30\t\t\tY\t0',
    ]);
  });

  it('applies the dateOrder and employeeNames settings', () => {
    const settings = { dateOrder: 'DMY', employeeNames: { 1001: 'Nair, Priya K' } };

    expect(formatLines('quickbooks', [{}], settings).at(-1)).toContain('08/03/27\t\tNair, Priya K');
  });

  it('splits a line of more than 23:59', () => {
    const rows = formatLines('quickbooks', [{ minutes: 1500 }]).slice(3);

    expect(rows.map((row) => row.split('\t')[6])).toEqual(['23:59', '1:01']);
  });

  it('moves units to the adjustments without blocking the export', () => {
    expect(fitToLayout(LAYOUTS.quickbooks, buildInput([{}, UNITS_LINE]), new Set())).toMatchObject({
      payLines: [{ minutes: 450 }],
      adjustments: [{ units: 3 }],
      problems: [],
    });
  });
});

describe('Totals', () => {
  it('writes a row for each employee and a column for each category', () => {
    const lines = [
      { minutes: 20 },
      { date: '2027-03-09', minutes: 20 },
      UNITS_LINE,
      { employeeExternalId: '1002', firstName: 'Tom', category: 'Sunday' },
    ];

    expect(formatLines('totals', lines)).toEqual([
      'Employee number,Last name,First name,Loading (units),Ordinary,Sunday',
      '1001,Nair,Priya,3,0.67,0.00',
      '1002,Nair,Tom,0.00,0.00,7.50',
    ]);
  });

  it('escapes a name that starts like a formula', () => {
    expect(formatLines('totals', [{ firstName: '=1+1' }]).at(-1)).toBe(`1001,Nair,"'=1+1",7.50`);
  });
});

describe('Times', () => {
  it('writes one row for each work period, however many lines it has', () => {
    const workPeriods = [
      buildExportedWorkPeriod({ start: '18:00', end: '02:00', breakMinutes: 30, role: 'Bar' }),
    ];

    expect(formatLines('times', [{}, { category: 'Night' }], { workPeriods })).toEqual([
      'Employee number,Last name,First name,Date,Start,End date,End,Break minutes,Hours,Role,Location,Notes',
      '1001,Nair,Priya,2027-03-08,18:00,2027-03-09,02:00,30,7.5000,Bar,,',
    ]);
  });

  it('marks a work period in which daylight saving ends', () => {
    const workPeriods = [
      buildExportedWorkPeriod({ date: '2027-04-03', start: '23:00', end: '06:00' }),
    ];

    expect(formatLines('times', [{}], { workPeriods }).at(-1)).toContain(
      '06:00,0,8.0000,,,The clocks changed',
    );
  });
});

it.for([
  ['myob', [{ employeeExternalId: '1234567890123456' }], 'it is longer than 15 characters'],
  ['myob', [{ category: 'x'.repeat(32) }], 'it is longer than 31 characters'],
  ['myob', [{ lastName: 'Đặng' }], 'last name "Đặng", because windows-1252 lacks'],
  ['myob', [{ lastName: 'Na\tir' }], 'it has a tab or line break'],
  ['quickbooks', [{ firstName: '=1+1' }], 'starts like a spreadsheet formula'],
])('reports a problem when %s cannot hold %j', ([layoutName, lines, expectedText]) => {
  const { payLines, problems } = fitToLayout(LAYOUTS[layoutName], buildInput(lines), new Set());

  expect(problems[0]).toContain(expectedText);
  expect(payLines).toEqual([]);
});
