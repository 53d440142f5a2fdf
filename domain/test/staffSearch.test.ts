import { expect, it } from 'vitest';

import { matchesStaffSearch } from '../src/staffSearch';

it.each([
  ['', true],
  [' BRIEN  zo ', true],
  ['zoe obrien', true],
  ["o'brien", true],
  ['1042', true],
  ['zoe nair', false],
])('matchesStaffSearch of "%s" for Zoë O’Brien, number 1042, is %s', (search, expectedResult) => {
  const employee = { firstName: 'Zoë', lastName: 'O’Brien', externalId: '1042' };

  expect(matchesStaffSearch(employee, search)).toBe(expectedResult);
});

it.each([
  ['dang', 'Đặng'],
  ['sorensen', 'Sørensen'],
  ['weiss', 'Weiß'],
])('matchesStaffSearch of "%s" finds %s', (search, lastName) => {
  expect(matchesStaffSearch({ firstName: 'An', lastName, externalId: '1' }, search)).toBe(true);
});
