import { readdirSync, readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { findRuleTable, parsePayRules } from '../../src/payroll/payRules';
import { buildRulesFile, ORDINARY, OVERTIME } from '../support/payroll';

const EXAMPLE_DIRECTORY = new URL('../../examples/', import.meta.url);

function parseGroup(group) {
  return parsePayRules(buildRulesFile(group));
}

describe('parsePayRules', () => {
  it.for(readdirSync(EXAMPLE_DIRECTORY))('accepts the example %s', (fileName) => {
    const json = JSON.parse(readFileSync(new URL(fileName, EXAMPLE_DIRECTORY), 'utf8'));

    expect([...parsePayRules(json).keys()]).toContain('default');
  });

  it.for([
    [{ from: '7pm', to: '24:00' }, 'from: "7pm" must be a time on the 24-hour clock'],
    [{ from: '19:00', to: '25:00' }, 'to: "25:00" must be a time on the 24-hour clock'],
    [{ from: '19:00' }, 'needs both "from" and "to", or neither'],
    [{ from: '19:00', to: '19:00' }, '"from" and "to" must be different times'],
    [{ days: ['saturday'] }, 'days: "saturday" must be one of sun, mon'],
    [{ days: 'sat' }, 'days: "sat" must be a list such as ["sat", "sun"]'],
    [{ afterWorkedHours: -1 }, 'afterWorkedHours: must be a number of hours from 0 to 24'],
    [{ overtime: true }, 'Unrecognized key: "overtime"'],
  ])('rejects the conditions %j with the name of their rule', ([conditions, expectedText]) => {
    expect(() => parseGroup({ categories: [{ name: 'Late', ...conditions }, ORDINARY] })).toThrow(
      `Group "default", category 1 ("Late"): ${expectedText}`,
    );
  });

  it('rejects a last category that has conditions', () => {
    expect(() => parseGroup({ categories: [{ name: 'Sunday', days: ['sun'] }] })).toThrow(
      'category 1 ("Sunday"): the last category must have no conditions',
    );
  });

  it('rejects a group without categories', () => {
    expect(() => parseGroup({ categories: [] })).toThrow(
      'Group "default": categories: must be a list of 1 to 30 categories',
    );
  });

  it('rejects a holiday that is not a date', () => {
    expect(() => parseGroup({ holidays: ['26/1/2027'], categories: [ORDINARY] })).toThrow(
      'holidays: "26/1/2027" must be a date such as "2027-01-26"',
    );
  });

  it.for([
    [['casual'], 'groups: needs a group named "default"'],
    [['default', 'Casual', 'casual'], 'groups: has two groups named "casual"'],
  ])('rejects the group names %j', ([names, expectedText]) => {
    const groups = Object.fromEntries(names.map((name) => [name, { categories: [ORDINARY] }]));

    expect(() => parsePayRules({ groups })).toThrow(expectedText);
  });
});

describe('a category that no minute reaches', () => {
  it('is rejected after a category without conditions', () => {
    expect(() => parseGroup({ categories: [ORDINARY, { name: 'Sunday', days: ['sun'] }] })).toThrow(
      'category 2 ("Sunday"): can never apply',
    );
  });

  it.for([
    ['a wider list of days', {}, [{ days: ['sat', 'sun'] }], { days: ['sun'] }],
    [
      'two bands that cover its own',
      {},
      [
        { from: '18:00', to: '24:00' },
        { from: '00:00', to: '06:00' },
      ],
      { from: '22:00', to: '02:00' },
    ],
    ['all overtime', { weeklyOvertimeHours: 38 }, [OVERTIME], { afterOvertimeHours: 2 }],
    ['a lower daily limit', { dailyOvertimeHours: 8 }, [OVERTIME], { afterWorkedHours: 12 }],
    ['a group without overtime limits', {}, [], { isOvertime: true }],
  ])('is rejected under %s', ([, limits, earlierConditions, conditions]) => {
    const categories = [
      ...earlierConditions.map((earlier) => ({ name: 'Earlier', ...earlier })),
      { name: 'Unreachable', ...conditions },
      ORDINARY,
    ];

    expect(() => parseGroup({ ...limits, categories })).toThrow('("Unreachable"): can never apply');
  });
});

it("finds a group's table regardless of letter case", () => {
  const payRules = parsePayRules({
    groups: { default: { categories: [ORDINARY] }, Casual: { categories: [{ name: 'Casual' }] } },
  });

  expect(findRuleTable(payRules, 'CASUAL').categories).toEqual([{ name: 'Casual' }]);
});
