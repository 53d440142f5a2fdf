import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { toWallClock } from '../src/businessDate';
import { reconcileShifts } from '../src/roster/reconcileShifts';
import { assignShift, createAvailableShift } from '../src/roster/storedShift';
import { TEST_DATE, TEST_NOW, TEST_TIMEZONE, toTestInstant } from './support/clockEventBuilders';

const NOW = new Date(TEST_NOW);
const RANGE = { from: TEST_DATE, to: TEST_DATE };

/** `times` is as in `06:00-12:00`. A null `employeeId` makes an unfilled row. */
function buildRow(employeeId, times = '09:00-17:00', fields = {}) {
  const [start, end] = times.split('-').map((time) => toTestInstant(time));
  return { employeeId, start, end, role: 'Bar', location: 'Wharf', ...fields };
}

function reconcileRows(storedShifts, rows, overrides = {}) {
  return reconcileShifts({
    rows,
    storedShifts,
    pendingRequests: [],
    replaceRange: RANGE,
    businessId: 'business',
    timezone: TEST_TIMEZONE,
    now: NOW,
    createId: randomUUID,
    ...overrides,
  });
}

function applyApprovals(shift, employeeIds) {
  return employeeIds.reduce((before, id) => assignShift(before, id, NOW).after, shift);
}

/** Publishes `row`, and then approves each of `approvedEmployeeIds` for it in turn. */
function buildShift(row, ...approvedEmployeeIds) {
  return applyApprovals(reconcileRows([], [row])[0].after, approvedEmployeeIds);
}

function buildPostedShift(...approvedEmployeeIds) {
  const fields = { ...buildRow(null), notes: '', id: randomUUID(), source: 'app' };
  return applyApprovals(createAvailableShift(fields), approvedEmployeeIds);
}

/** Returns each uncancelled shift after the publish, as in `A 06:00`. */
function listRoster(storedShifts, rows, overrides?) {
  const newShifts = reconcileRows(storedShifts, rows, overrides).map(({ after }) => after);
  const shiftsById = new Map([...storedShifts, ...newShifts].map((shift) => [shift.id, shift]));
  return [...shiftsById.values()]
    .filter((shift) => shift.status !== 'cancelled')
    .map((shift) => `${shift.employeeId ?? 'open'} ${toWallClock(shift.start, TEST_TIMEZONE).time}`)
    .sort();
}

describe.each([
  ['with ids', { externalId: 'S1' }],
  ['without ids', {}],
])('an approval, %s', (_, idFields) => {
  it('survives the row that predates it', () => {
    const shift = buildShift(buildRow('A', '09:00-17:00', idFields), 'B');

    expect(listRoster([shift], [buildRow('A', '09:00-17:00', idFields)])).toEqual(['B 09:00']);
  });

  it('follows its row to overlapping times', () => {
    const shift = buildShift(buildRow('A', '09:00-17:00', idFields), 'B');

    expect(listRoster([shift], [buildRow('A', '10:00-18:00', idFields)])).toEqual(['B 10:00']);
  });

  it.each([
    ['A', 'A 18:00'],
    [null, 'open 18:00'],
  ])('does not follow the row of %s to other times', (employeeId, expectedShift) => {
    const shift = buildShift(buildRow(employeeId, '06:00-12:00', idFields), 'B');

    expect(listRoster([shift], [buildRow(employeeId, '18:00-23:00', idFields)])).toEqual([
      expectedShift,
    ]);
  });

  it('yields to a row for someone who covered the shift and gave it back', () => {
    const shift = buildShift(buildRow('C', '09:00-17:00', idFields), 'D', 'C');

    expect(listRoster([shift], [buildRow('D', '09:00-17:00', idFields)])).toEqual(['D 09:00']);
  });

  it('yields to a row for a third employee', () => {
    const shift = buildShift(buildRow('A', '09:00-17:00', idFields), 'B');

    expect(listRoster([shift], [buildRow('C', '09:00-17:00', idFields)])).toEqual(['C 09:00']);
  });
});

describe('a chain of covers from A to B and from B to C', () => {
  const shifts = [buildShift(buildRow('A'), 'B'), buildShift(buildRow('B'), 'C')];

  it.each([
    ['A', 'B'],
    ['A', 'C'],
    ['B', 'C'],
  ])('survives rows for %s and %s', (...employeeIds) => {
    const rows = employeeIds.map((employeeId) => buildRow(employeeId));

    expect(listRoster(shifts, rows)).toEqual(['B 09:00', 'C 09:00']);
  });

  it('gives A a new shift when all three have rows', () => {
    const rows = [buildRow('A'), buildRow('B'), buildRow('C')];

    expect(listRoster(shifts, rows)).toEqual(['A 09:00', 'B 09:00', 'C 09:00']);
  });
});

describe('a row without an id', () => {
  const shift = buildShift(buildRow('A'));

  it.each([
    ['overlapping times', buildRow('A', '10:00-18:00')],
    ['other times on the same date', buildRow('A', '18:00-23:00')],
    ['another location', buildRow('A', '09:00-17:00', { location: 'Airport' })],
    ['another employee', buildRow('B')],
  ])('changes the stored shift to %s', (_, row) => {
    expect(reconcileRows([shift], [row])).toMatchObject([{ after: { id: shift.id, revision: 1 } }]);
  });

  it('restores a shift that a publish omitted', () => {
    const [{ after: cancelledShift }] = reconcileRows([shift], []);

    expect(reconcileRows([cancelledShift], [buildRow('A')])).toMatchObject([
      { after: { id: shift.id, status: 'rostered' } },
    ]);
  });

  it('fills the one of two equal shifts that its employee requested', () => {
    const shifts = [buildShift(buildRow(null)), buildShift(buildRow(null))].map((item) => ({
      ...item,
      status: 'requested',
    }));
    const pendingRequests = [{ shiftId: shifts[0].id, employeeId: 'A' }];

    const [, { after }] = reconcileRows(shifts, [buildRow(null), buildRow('A')], {
      pendingRequests,
    });

    expect(after.id).toBe(shifts[0].id);
  });

  it.each([
    ['10:00-18:00', ['A 10:00']],
    ['18:00-23:00', ['A 09:00', 'A 18:00']],
  ])('at %s, outside replaceRange, leaves %j', (times, expectedRoster) => {
    const roster = listRoster([shift], [buildRow('A', times)], { replaceRange: undefined });

    expect(roster).toEqual(expectedRoster);
  });

  it('does not match a shift at a location that is not replaced', () => {
    const row = buildRow('A', '09:00-17:00', { location: 'Airport' });
    const replaceRange = { ...RANGE, locations: ['Airport'] };

    expect(listRoster([shift], [row], { replaceRange })).toEqual(['A 09:00', 'A 09:00']);
  });
});

describe('a posted shift', () => {
  it.each([
    [{ role: 'BAR' }, ['open 09:00']],
    [{ role: 'Dishwasher' }, ['open 09:00', 'open 09:00']],
    [{ location: 'Airport' }, ['open 09:00', 'open 09:00']],
    [{ end: toTestInstant('16:00') }, ['open 09:00', 'open 09:00']],
    [{ employeeId: 'A' }, ['A 09:00', 'open 09:00']],
  ])('and an otherwise equal row with %j make %j', (fields, expectedRoster) => {
    const row = buildRow(null, '09:00-17:00', fields);

    expect(listRoster([buildPostedShift()], [row])).toEqual(expectedRoster);
  });

  it("is replaced by its employee's row at the same times, whatever the role", () => {
    const row = buildRow('A', '09:00-17:00', { role: 'Bartender' });

    expect(listRoster([buildPostedShift('A')], [row])).toEqual(['A 09:00']);
  });

  it("is replaced when its employee's published shift moves onto it", () => {
    const shifts = [buildShift(buildRow('A', '10:00-18:00')), buildPostedShift('A')];

    expect(listRoster(shifts, [buildRow('A')])).toEqual(['A 09:00']);
  });
});
