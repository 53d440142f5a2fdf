import { toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { describe, expect } from 'vitest';

import {
  getCover,
  publishAbsentShift,
  publishOwnShift,
  reportAbsence,
} from '../support/coverRequests';
import { createLocationManager, updateEmployee } from '../support/employeeRequests';
import { it } from '../support/fixtures';
import { buildLeaveBlock, publishLeaveBlocks, requestLeave } from '../support/leaveRequests';
import {
  buildPublishedShift,
  listShifts,
  publishAvailableShift,
  publishShifts,
  requestShift,
  toUpcomingInstant,
  UPCOMING_DATE,
  UPCOMING_LEAVE,
} from '../support/rosterRequests';

const UNAVAILABLE_MARCH = { kind: 'unavailable', start: '2027-03-01', end: '2027-03-31' };

/** Returns `employee` as a candidate for an unfilled Barista shift from 09:00 to 17:00. */
async function findCandidate(manager, employee) {
  const { candidates } = await getCover(manager, await publishAvailableShift(manager));
  return candidates.find(({ id }) => id === employee.id);
}

function buildOtherShiftFields(startTime, endTime, date = UPCOMING_DATE) {
  return {
    externalId: `other-${date}`,
    start: toTestInstant(startTime, date),
    end: toTestInstant(endTime, date),
  };
}

describe('the candidates for a shift', () => {
  it('exclude an employee with an overlapping shift', async ({ employee, manager }) => {
    await publishOwnShift(employee, buildOtherShiftFields('16:00', '22:00'));

    expect(await findCandidate(manager, employee)).toBeUndefined();
  });

  it('include an employee with an adjacent shift', async ({ employee, manager }) => {
    await publishOwnShift(employee, buildOtherShiftFields('17:00', '22:00'));

    expect(await findCandidate(manager, employee)).toBeDefined();
  });

  it.for([
    ['leave all day', {}],
    ['an unavailable afternoon', { kind: 'unavailable', startTime: '13:00', endTime: '18:00' }],
    ['unavailable Thursdays', { ...UNAVAILABLE_MARCH, weekdays: ['thu'] }],
  ])('exclude an employee with %s', async ([, fields], { connector, employee, manager }) => {
    await publishLeaveBlocks(connector, [
      buildLeaveBlock(employee, { ...UPCOMING_LEAVE, ...fields }),
    ]);

    expect(await findCandidate(manager, employee)).toBeUndefined();
  });

  it.for([
    ['an unavailable evening', { kind: 'unavailable', startTime: '18:00', endTime: '22:00' }],
    ['unavailable Tuesdays', { ...UNAVAILABLE_MARCH, weekdays: ['tue'] }],
  ])('include an employee with %s', async ([, fields], { connector, employee, manager }) => {
    await publishLeaveBlocks(connector, [
      buildLeaveBlock(employee, { ...UPCOMING_LEAVE, ...fields }),
    ]);

    expect(await findCandidate(manager, employee)).toBeDefined();
  });

  it.for([
    ['is suspended', { isSuspended: true }],
    ['leaves before the shift', { employmentEndDate: '2027-03-10' }],
    ['works at another location', { locations: ['Airport'] }],
  ])('exclude an employee who %s', async ([, fields], { employee, manager }) => {
    await updateEmployee(employee, fields);

    expect(await findCandidate(manager, employee)).toBeUndefined();
  });

  it('exclude an employee who is absent earlier that day', async ({ employee, manager }) => {
    await publishAbsentShift(employee, buildOtherShiftFields('05:00', '08:00'));

    expect(await findCandidate(manager, employee)).toBeUndefined();
  });

  it("exclude a whole-business manager from a location manager's list", async ({
    business,
    manager,
  }) => {
    const locationManager = await createLocationManager(business, 'Harbour St');

    expect(await findCandidate(locationManager, manager)).toBeUndefined();
  });

  it('flag a pending leave request', async ({ employee, manager }) => {
    await requestLeave(employee, UPCOMING_LEAVE);

    expect((await findCandidate(manager, employee)).hasPendingLeave).toBe(true);
  });

  it.for([
    ['a past shift in another letter case', { role: 'BARISTA' }, true],
    ['a past shift in another role', { role: 'Cook' }, false],
    ['a cancelled shift', { cancelled: true }, false],
    ['a future shift', buildOtherShiftFields('09:00', '17:00', '2027-03-12'), false],
  ])(
    'derive hasWorkedRole from %s',
    async ([, fields, expected], { connector, employee, manager }) => {
      await publishShifts(connector, [
        buildPublishedShift(employee, { externalId: 'S2', ...fields }),
      ]);

      expect((await findCandidate(manager, employee)).hasWorkedRole).toBe(expected);
    },
  );

  it("sum the rostered minutes of the shift's week", async ({ connector, employee, manager }) => {
    const dates = ['2027-03-07', '2027-03-08', '2027-03-14', '2027-03-15'];
    await publishShifts(
      connector,
      dates.map((date) =>
        buildPublishedShift(employee, buildOtherShiftFields('09:00', '13:30', date)),
      ),
    );

    expect((await findCandidate(manager, employee)).weekMinutes).toBe(540);
  });

  it('exclude a shift with an absence from weekMinutes', async ({ employee, manager }) => {
    await publishShifts(employee.business.connector, [
      buildPublishedShift(employee, buildOtherShiftFields('09:00', '17:00', '2027-03-12')),
    ]);
    const [shift] = await listShifts(employee, '2027-03-12');
    await reportAbsence(employee, shift);

    expect((await findCandidate(manager, employee)).weekMinutes).toBe(0);
  });

  it('start with an employee who has requested it', async ({ employee, colleague, manager }) => {
    const shift = await publishAbsentShift(employee);
    await requestShift(colleague, shift);

    const { candidates } = await getCover(manager, shift);

    expect(candidates.map(({ id }) => id)).toEqual([colleague.id, manager.id]);
  });

  it('are empty once the shift has ended', async ({ api, employee, manager }) => {
    const shift = await publishAbsentShift(employee);

    api.setCurrentTime(toUpcomingInstant('17:00'));

    expect((await getCover(manager, shift)).candidates).toEqual([]);
  });
});
