import { expect, it } from 'vitest';

import { EMPLOYEES_HEADER } from '../support/employeeFiles';
import { parseFile, parseValidRows } from '../support/parseFile';

/** Returns a file of one employee, with one more column. */
function buildFile(header, cell) {
  return [`${EMPLOYEES_HEADER},${header}`, `1001,Priya,Nair,${cell}`];
}

it.for(['"Okafor, Tom"', 'Tom Okafor'])('splits the Name %s', (name) => {
  const rows = parseValidRows('employees.csv', ['Employee number,Name', `1002,${name}`]);

  expect(rows).toMatchObject([{ firstName: 'Tom', lastName: 'Okafor' }]);
});

it.for(['"2,001"', '2001.0', '2.001E+03'])('rejects the new number %s', (text) => {
  const { errors } = parseFile('employees.csv', [EMPLOYEES_HEADER, `${text},Jo,Li`]);

  expect(errors).toEqual([expect.stringContaining('looks like an amount')]);
});

it('explains how to leave out a Role column of job titles', () => {
  const { errors } = parseFile('employees.csv', buildFile('Role', 'Barista'));

  expect(errors).toEqual([
    expect.stringContaining('"layouts": { "employees": { "ignore": ["Role"] } }'),
  ]);
});

it('reads a Date of termination as the End date', () => {
  const rows = parseValidRows('employees.csv', buildFile('Date of termination', '2026/06/16'));

  expect(rows).toMatchObject([{ employmentEndDate: '2026-06-16' }]);
});

it.for(['1/1/1970', '1/1/00', '1/1/1900', '31/12/9999'])(
  'rejects the placeholder End date %s',
  (text) => {
    const { errors } = parseFile('employees.csv', buildFile('End date', text));

    expect(errors).toEqual([expect.stringContaining('If there is no date, leave the cell empty')]);
  },
);

it.for([
  'Airport;Pier Rd',
  ' Airport ; Pier Rd; ',
  '"Airport\nPier Rd"',
  'Airport; Pier Rd; AIRPORT',
])('reads %j as two locations', (cell) => {
  const rows = parseValidRows('employees.csv', buildFile('Locations', cell));

  expect(rows).toMatchObject([{ locations: ['Airport', 'Pier Rd'] }]);
});

it('rejects a Manages cell of only separators', () => {
  const { errors } = parseFile('employees.csv', buildFile('Manages', ';;'));

  expect(errors).toEqual(['Row 2, Manages: ";;" names no location.']);
});
