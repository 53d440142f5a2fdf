import { describe, expect, it } from 'vitest';

import { areLeavePeriodsOverlapping } from '../src/roster/leavePeriods';
import { isRequestShownOnDate } from '../src/roster/rosterDays';
import { createLeaveRequestFormSchema, newLeaveRequestSchema } from '../src/schemas/leaveRequest';

const REQUEST = {
  id: '3f0c2a52-8f0e-4c57-9d1b-6a7e5b1c9d20',
  kind: 'unavailable',
  type: '',
  start: '2027-03-30',
  end: '2027-04-02',
  startTime: '13:00',
  endTime: '18:00',
};

function listInvalidFields(schema, input) {
  return schema.safeParse(input).error?.issues.flatMap((issue) => issue.path) ?? [];
}

describe('newLeaveRequestSchema', () => {
  it.each([
    [{ endTime: '02:00' }, []],
    [{ end: '2027-03-29' }, ['end']],
    [{ end: '2028-03-29' }, []],
    [{ end: '2028-03-30' }, ['end']],
    [{ endTime: undefined }, ['endTime']],
    [{ endTime: '13:00' }, ['endTime']],
    [{ kind: 'leave', type: 'Annual leave' }, []],
    [{ weekdays: ['tue', 'thu'] }, []],
    [{ weekdays: [] }, ['weekdays']],
    [{ weekdays: ['sun'] }, ['weekdays']],
    [{ weekdays: ['tue'], end: '2027-03-29' }, ['end']],
    [{ weekdays: ['tue'], start: '2027-02-30' }, ['start']],
    [{ weekdays: ['tue'], kind: 'leave', type: 'Annual leave' }, ['weekdays']],
    [{ kind: 'leave', startTime: null, endTime: null }, ['type']],
    [{ note: 'a'.repeat(501) }, ['note']],
  ])('for %o finds the invalid fields %o', (overrides, expectedFields) => {
    expect(listInvalidFields(newLeaveRequestSchema, { ...REQUEST, ...overrides })).toEqual(
      expectedFields,
    );
  });

  it('sorts weekdays from Monday and removes duplicates', () => {
    const request = newLeaveRequestSchema.parse({ ...REQUEST, weekdays: ['sun', 'tue', 'tue'] });

    expect(request.weekdays).toEqual(['tue', 'sun']);
  });
});

describe('createLeaveRequestFormSchema', () => {
  const schema = createLeaveRequestFormSchema('2027-03-10');

  it('sets the times of an all-day request to null', () => {
    expect(schema.parse({ ...REQUEST, extent: 'allDay' })).toMatchObject({
      startTime: null,
      endTime: null,
    });
  });

  it('rejects a start more than 90 days ago', () => {
    expect(listInvalidFields(schema, { ...REQUEST, start: '2026-12-09' })).toEqual(['start']);
  });
});

describe('areLeavePeriodsOverlapping', () => {
  it.each([
    [{ start: '2027-04-02' }, true],
    [{ start: '2027-04-03', end: '2027-04-03' }, false],
    [{ startTime: '18:00', endTime: '20:00' }, false],
    [{ startTime: null, endTime: null }, true],
  ])('for %o is %s', (overrides, expected) => {
    expect(areLeavePeriodsOverlapping(REQUEST, { ...REQUEST, ...overrides })).toBe(expected);
  });
});

describe('isRequestShownOnDate', () => {
  it.each([
    ['pending', '2027-04-02', true],
    ['pending', '2027-04-03', false],
    ['declined', '2027-03-30', true],
    ['declined', '2027-03-31', false],
    ['approved', '2027-03-30', false],
    ['withdrawn', '2027-03-30', false],
  ])('for a request that is %s, on %s, is %s', (status, date, expected) => {
    expect(isRequestShownOnDate({ ...REQUEST, status }, date)).toBe(expected);
  });
});
