import { describe, expect, it } from 'vitest';

import { parseConfiguration } from '../../src/configuration';
import { EMPLOYEES_HEADER } from '../support/employeeFiles';
import { parseValidRows } from '../support/parseFile';

describe('a configured layout', () => {
  it.for([
    [
      'renames a column',
      { columns: { Email: 'Contact' } },
      'Contact',
      'p@cafe.example',
      { email: 'p@cafe.example' },
    ],
    ['ignores a column', { ignore: ['Role'] }, 'Role', 'Manager', { role: undefined }],
    [
      'joins columns',
      { columns: { Address: ['Street', 'Town'] } },
      'Town,Street',
      'Manly,1 High St',
      { address: '1 High St Manly' },
    ],
    [
      'gives a constant',
      { columns: { 'Default break minutes': { constant: 45 } } },
      'Team',
      'Bar',
      { defaultBreakMinutes: 45 },
    ],
    [
      'maps values',
      { columns: { Role: { from: 'Level', values: { Boss: 'manager' } } } },
      'Level',
      'BOSS',
      { role: 'manager' },
    ],
    [
      'sets the date order',
      { dateOrder: 'MDY' },
      'End date',
      '5/1/2027',
      { employmentEndDate: '2027-05-01' },
    ],
    [
      'sets the encoding',
      { encoding: 'windows-1252' },
      'Address',
      '1 Café Lane',
      { address: '1 Café Lane' },
    ],
  ])('%s', ([, layout, headers, cells, expectedFields]) => {
    const bytes = Buffer.from(`${EMPLOYEES_HEADER},${headers}\n1001,Priya,Nair,${cells}`, 'latin1');

    const rows = parseValidRows('employees.csv', bytes, { layouts: { employees: layout } });

    expect(rows).toMatchObject([expectedFields]);
  });

  it("is selected by the longest prefix of the file's name", () => {
    const layouts = {
      roster: { columns: { Location: { constant: 'Wharf' } } },
      'Roster-Quay': { columns: { Location: { constant: 'Quay' } } },
    };

    const rows = parseValidRows('roster-quay-march.csv', ['Name,Mon 15/3', 'Priya Nair,9am-5pm'], {
      layouts,
    });

    expect(rows).toMatchObject([{ location: 'Quay' }]);
  });

  it.for([
    [{ staff: {} }, 'must start with employees'],
    [{ roster: { columns: { Area: 'Role' } } }, `"Area" is not one of Shiftlark's roster columns`],
    [{ roster: { columns: { Role: 5 } } }, 'must be a column name'],
  ])('is rejected as %j', ([layouts, expectedError]) => {
    expect(() => parseConfiguration({ layouts })).toThrow(expectedError);
  });
});

describe("the built-in replacements for MYOB's Card Status, where Y is inactive", () => {
  it.for([
    ['apply to a rule that reads that column', 'Card Status', false],
    ['do not apply to a rule that reads another column', 'Current', true],
  ])('%s', ([, sourceHeader, isActive]) => {
    const layouts = { employees: { columns: { Active: sourceHeader } } };
    const lines = ['Co./Last Name,First Name,Card ID,Card Status,Current', 'Nair,Priya,1001,Y,Y'];

    expect(parseValidRows('employees.txt', lines, { layouts })).toMatchObject([{ isActive }]);
  });
});
