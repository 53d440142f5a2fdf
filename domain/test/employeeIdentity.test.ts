import { describe, expect, it } from 'vitest';

import { isReinstatement, isSamePerson } from '../src/employeeIdentity';

const TODAY = '2027-03-10';
const ZOE = {
  firstName: 'Zoë',
  lastName: 'O’Brien',
  phone: '+61412345678',
  employmentEndDate: null,
};
const FORMER_ZOE = { ...ZOE, employmentEndDate: '2027-01-31' };

describe('isSamePerson', () => {
  it.for([
    [{ firstName: 'ZOE', lastName: "O'Brien" }, true],
    [{ firstName: 'Zoë', lastName: 'Shah' }, true],
    [{ firstName: 'Zoë', lastName: 'Shah', phone: '+61412345678' }, true],
    [{ firstName: 'Zoë', lastName: 'O’Brien', phone: '+61400000000' }, true],
    [{ firstName: 'Zoë', lastName: 'Shah', phone: '+61400000000' }, false],
    [{ firstName: 'Liam', lastName: 'O’Brien', phone: '+61412345678' }, false],
  ])('compares a current employee with %j as %s', ([row, expected]) => {
    expect(isSamePerson(ZOE, row, TODAY)).toBe(expected);
  });

  it.for([
    [{ lastName: 'O’Brien', employmentEndDate: null }, true],
    [{ lastName: 'Shah', employmentEndDate: '2027-01-31' }, true],
    [{ lastName: 'Shah', employmentEndDate: null, phone: '+61412345678' }, true],
    [{ lastName: 'Shah', employmentEndDate: null }, false],
    [{ lastName: 'Shah' }, false],
  ])('compares a former employee with %j as %s', ([row, expected]) => {
    expect(isSamePerson(FORMER_ZOE, { firstName: 'Zoë', ...row }, TODAY)).toBe(expected);
  });

  it('distinguishes names that have no Latin letters', () => {
    expect(
      isSamePerson({ firstName: '伟', lastName: '王' }, { firstName: '芳', lastName: '王' }, TODAY),
    ).toBe(false);
  });
});

describe('isReinstatement', () => {
  it.for([
    ['2027-01-31', null, true],
    ['2027-01-31', '2027-06-30', true],
    [TODAY, null, true],
    ['2027-01-31', '2027-02-01', false],
    ['2027-05-31', '2027-06-30', false],
    [null, null, false],
  ])('treats a change of end date from %s to %s as %s', ([before, after, expected]) => {
    expect(
      isReinstatement({ employmentEndDate: before }, { employmentEndDate: after }, TODAY),
    ).toBe(expected);
  });
});
