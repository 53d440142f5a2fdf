import { describe, expect, it } from 'vitest';

import { EMPLOYEES_FILE, EMPLOYEES_HEADER } from '../support/employeeFiles';
import { parseFile, parseValidRows } from '../support/parseFile';

const WINDOWS_1252_FILE = Buffer.from(`${EMPLOYEES_HEADER}\n1001,Zo\xeb,O\x92Brien`, 'latin1');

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
  ])('reads %s', ([, content]) => {
    expect(parseValidRows('employees.csv', content)).toMatchObject([
      { externalId: '1001', firstName: 'Priya', lastName: 'Nair' },
    ]);
  });

  it('keeps an apostrophe that starts a name', () => {
    const rows = parseValidRows('employees.csv', [EMPLOYEES_HEADER, "1001,'Ana,Taufa"]);

    expect(rows).toMatchObject([{ firstName: "'Ana" }]);
  });

  it('lists the unused columns', () => {
    const { notes } = parseFile('employees.csv', [
      `${EMPLOYEES_HEADER},Default break`,
      '1001,Priya,Nair,30',
    ]);

    expect(notes).toEqual(['Columns not used: Default break.']);
  });
});

describe('unreadable files', () => {
  it.for([
    ['a workbook', 'employees.xlsx', 'PK', 'This is a workbook'],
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
    ['another encoding', 'employees.csv', WINDOWS_1252_FILE, 'Save it as "CSV UTF-8"'],
  ])('rejects %s', ([, fileName, content, expectedError]) => {
    expect(parseFile(fileName, content).errors).toEqual([expect.stringContaining(expectedError)]);
  });

  it("rejects a file over the API's row limit", () => {
    const content = EMPLOYEES_HEADER + '\n1,Jo,Li'.repeat(30_001);

    expect(parseFile('employees.csv', content).errors).toEqual([
      'The file has 30,001 rows, and the limit is 30,000. Split it into smaller files.',
    ]);
  });
});

describe('connector.json', () => {
  it('sets the encoding', () => {
    const rows = parseValidRows('employees.csv', WINDOWS_1252_FILE, {
      encoding: 'windows-1252',
    });

    expect(rows).toMatchObject([{ firstName: 'Zoë', lastName: 'O’Brien' }]);
  });

  it('maps headers, with each pair in either order', () => {
    const columnMap = { Badge: 'Employee number', 'Last name': 'Family' };

    const rows = parseValidRows('employees.csv', ['Badge,First name,Family', '1001,Priya,Nair'], {
      columnMap,
    });

    expect(rows).toMatchObject([{ externalId: '1001', lastName: 'Nair' }]);
  });

  it('sets the date order', () => {
    const lines = [`${EMPLOYEES_HEADER},End date`, '1,Jo,Li,8/3/27'];

    const rows = parseValidRows('employees.csv', lines, { dateOrder: 'MDY' });

    expect(rows).toMatchObject([{ employmentEndDate: '2027-08-03' }]);
  });
});
