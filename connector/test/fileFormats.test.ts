import { describe, expect } from 'vitest';

import { EMPLOYEES_FILE, EMPLOYEES_HEADER, listEmployees } from './support/employeeFiles';
import { it } from './support/fixtures';

const ZOE_FILE = `${EMPLOYEES_HEADER}\n1001,Zo\xeb,O\x92Brien`;

describe('forms of a file', () => {
  it.for([
    ['semicolons', 'Employee number;First name;Last name\n1001;Priya;Nair'],
    ['tabs', 'Employee number\tFirst name\tLast name\n1001\tPriya\tNair'],
    ['a BOM and CRLF', `\ufeff${EMPLOYEES_HEADER}\r\n1001,Priya,Nair\r\n`],
    ['mixed line endings', `Staff\r\n${EMPLOYEES_HEADER}\n1001,Priya,Nair\r`],
    ['title rows', `Staff; all; current\nPrinted 8 March\n\n${EMPLOYEES_FILE.join('\n')}`],
    ['empty rows', `${EMPLOYEES_HEADER}\n\n,,\n1001,Priya,Nair\n , ,\n`],
    [
      'another order, case and spacing',
      ' LAST NAME ,employee_number,FirstName\n Nair , 1001 ,Priya',
    ],
    ['spaces around quoted cells', `${EMPLOYEES_HEADER}\n "1001" , "Priya", "Nair" `],
    ['an extra column', `Team,${EMPLOYEES_HEADER}\nBar,1001,Priya,Nair`],
    ['a delimiter after every row', `${EMPLOYEES_HEADER}\n1001,Priya,Nair,`],
    ['a number kept as text by a formula', `${EMPLOYEES_HEADER}\n="1001",Priya,Nair`],
    ['a number kept as text by an apostrophe', `${EMPLOYEES_HEADER}\n'1001,Priya,Nair`],
    ['a repeated header', `${EMPLOYEES_FILE.join('\n')}\n${EMPLOYEES_HEADER}`],
  ])('reads %s', async ([, content], { computer, connector }) => {
    await computer.syncFile('employees.csv', content);

    expect(await listEmployees(connector)).toMatchObject([
      { externalId: '1001', firstName: 'Priya', lastName: 'Nair' },
    ]);
  });

  it('keeps an apostrophe that starts a name', async ({ computer, connector }) => {
    await computer.syncFile('employees.csv', [EMPLOYEES_HEADER, "1001,'Ana,Taufa"]);

    expect(await listEmployees(connector)).toMatchObject([{ firstName: "'Ana" }]);
  });

  it('lists the unused columns', async ({ computer }) => {
    const { details } = await computer.syncFile('employees.csv', [
      `${EMPLOYEES_HEADER},Default break`,
      '1001,Priya,Nair,30',
    ]);

    expect(details).toEqual(['Columns not used: Default break.']);
  });
});

describe('unreadable files', () => {
  it.for([
    ['a workbook', 'employees.xlsx', 'PK', 'This is a workbook'],
    ['an unknown name', 'staff.csv', EMPLOYEES_FILE, 'must start with employees, sites, roster'],
    ['an empty file', 'employees.csv', '', 'no row of column names'],
    [
      'a missing column',
      'employees.csv',
      'Employee number,Last name',
      'First name column is missing',
    ],
    ['a repeated column', 'employees.csv', `${EMPLOYEES_HEADER},LAST NAME`, 'More than one column'],
    ['an open quote', 'employees.csv', [EMPLOYEES_HEADER, '1,"Jo,Li'], 'Row 2: A quotation mark'],
    [
      'a surplus cell',
      'employees.csv',
      [...EMPLOYEES_FILE, '2,Jo,Li,'],
      'Row 3: There are 4 values',
    ],
    [
      'another encoding',
      'employees.csv',
      Buffer.from(ZOE_FILE, 'latin1'),
      'Save it as "CSV UTF-8"',
    ],
  ])('rejects %s', async ([, fileName, content, expectedError], { computer }) => {
    const result = await computer.syncFile(fileName, content);

    expect(result).toMatchObject({
      exitCode: 1,
      details: [expect.stringContaining(expectedError)],
    });
  });

  it('rejects a file over 20 MB', async ({ computer }) => {
    const { details } = await computer.syncFile('employees.csv', Buffer.alloc(20 * 2 ** 20 + 1));

    expect(details).toEqual(['The file is over 20 MB. Split it into smaller files.']);
  });

  it("refuses a file over the API's row limit", async ({ computer }) => {
    const content = EMPLOYEES_HEADER + '\n1,Jo,Li'.repeat(30_001);

    const { details } = await computer.syncFile('employees.csv', content);

    expect(details).toEqual([
      'The file has 30,001 rows, and the limit is 30,000. Split it into smaller files.',
    ]);
  });
});

describe('connector.json', () => {
  it('sets the encoding', async ({ computer, connector }) => {
    computer.writeConfiguration({ encoding: 'windows-1252' });

    await computer.syncFile('employees.csv', Buffer.from(ZOE_FILE, 'latin1'));

    expect(await listEmployees(connector)).toMatchObject([
      { firstName: 'Zoë', lastName: 'O’Brien' },
    ]);
  });

  it('maps headers, with each pair in either order', async ({ computer, connector }) => {
    computer.writeConfiguration({
      columnMap: { 'Staff ID': 'Employee number', 'Last name': 'Surname' },
    });

    await computer.syncFile('employees.csv', ['Staff ID,First name,Surname', '1001,Priya,Nair']);

    expect(await listEmployees(connector)).toMatchObject([
      { externalId: '1001', lastName: 'Nair' },
    ]);
  });

  it('sets the date order', async ({ computer, connector }) => {
    computer.writeConfiguration({ dateOrder: 'MDY' });

    await computer.syncFile('employees.csv', [`${EMPLOYEES_HEADER},End date`, '1,Jo,Li,8/3/27']);

    expect(await listEmployees(connector)).toMatchObject([{ employmentEndDate: '2027-08-03' }]);
  });

  it('updates the business', async ({ computer, connector }) => {
    computer.writeConfiguration({ business: { defaultBreakThresholdMinutes: 300 } });

    await computer.runCommand(['sync']);

    const { body } = await connector.get('/connector/business');
    expect(body.defaultBreakThresholdMinutes).toBe(300);
  });

  it('does not update the business in a dry run', async ({ computer, connector }) => {
    computer.writeConfiguration({ business: { defaultBreakThresholdMinutes: 300 } });

    await computer.runCommand(['sync', '--dry-run']);

    const { body } = await connector.get('/connector/business');
    expect(body.defaultBreakThresholdMinutes).toBe(0);
  });

  it.for([
    ['{"encoding": }', 'Check its commas'],
    ['{"encoding": "ansi"}', 'encoding: must be an encoding'],
    ['{"dateorder": "DMY"}', '"dateorder"'],
    ['{"columnMap": {"Staff ID": "Number"}}', '"Number" is not one of'],
  ])('stops on %s', async ([content, expectedError], { computer }) => {
    computer.writeFile('connector.json', content);

    expect(await computer.runCommand(['sync'])).toMatchObject({
      exitCode: 1,
      statusLines: [expect.stringContaining(expectedError)],
    });
  });
});
