import { buildWorkPeriod, toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { describe, expect } from 'vitest';

import { publishTestEmployee } from '../../../dev/harness/testAccounts';
import { syncClockEvents } from '../support/clockRequests';
import { it } from '../support/fixtures';
import { buildLeaveBlock, publishLeaveBlocks } from '../support/leaveRequests';
import { listItems } from '../support/listItems';
import {
  buildPublishedShift,
  publishRosteredEmployees,
  publishShifts,
} from '../support/rosterRequests';

const TODAY = '2027-03-10';
const YESTERDAY = '2027-03-09';
const TODAY_TIMES = { start: toTestInstant('17:00', TODAY), end: toTestInstant('21:00', TODAY) };

function listTeam(manager) {
  return listItems(manager, '/team/today');
}

function publishTodayShift(connector, employee, overrides = {}) {
  return publishShifts(connector, [
    buildPublishedShift(employee, { ...TODAY_TIMES, ...overrides }),
  ]);
}

describe('GET /team/today', () => {
  it('lists the clock events of an unrostered employee in order, without the auto_break', async ({
    manager,
    employee,
  }) => {
    await syncClockEvents(employee, buildWorkPeriod({ date: TODAY, start: '09:00', end: '17:00' }));

    expect(await listTeam(manager)).toMatchObject([
      {
        firstName: 'Priya',
        state: 'finished',
        clockEvents: [
          { kind: 'shift_on', lat: -33.8587, lng: 151.2086, accuracyM: 12 },
          { kind: 'shift_off' },
        ],
      },
    ]);
  });

  it('lists a rostered employee with no events first', async ({
    manager,
    employee,
    colleague,
    connector,
  }) => {
    await syncClockEvents(employee, buildWorkPeriod({ date: TODAY, start: '09:00' }));
    await publishTodayShift(connector, colleague);

    expect(await listTeam(manager)).toMatchObject([
      { firstName: 'Tom', state: 'not_clocked_on', clockEvents: [] },
      { firstName: 'Priya', state: 'on_shift' },
    ]);
  });

  it.for([YESTERDAY, '2027-03-01'])(
    'lists a work period that is open since %s',
    async (date, { manager, employee }) => {
      await syncClockEvents(employee, buildWorkPeriod({ date, start: '22:00' }));

      expect(await listTeam(manager)).toMatchObject([
        { state: 'missing_clock_off', date, clockEvents: [{ kind: 'shift_on' }] },
      ]);
    },
  );

  it("lists today's events of both an overnight and a new work period", async ({
    manager,
    employee,
  }) => {
    await syncClockEvents(employee, [
      ...buildWorkPeriod({ date: YESTERDAY, start: '18:00', end: '02:00' }),
      ...buildWorkPeriod({ date: TODAY, start: '17:55' }),
    ]);

    expect(await listTeam(manager)).toMatchObject([
      { date: TODAY, clockEvents: [{ kind: 'shift_off' }, { kind: 'shift_on' }] },
    ]);
  });

  it('lists each of 1,001 rostered employees once, on two pages', async ({
    manager,
    connector,
  }) => {
    await publishRosteredEmployees(connector, 1001, TODAY_TIMES);

    const { body: firstPage } = await manager.get('/team/today');
    const { body: secondPage } = await manager.get(`/team/today?cursor=${firstPage.nextCursor}`);

    const ids = [...firstPage.items, ...secondPage.items].map((member) => member.id);
    expect(ids).toHaveLength(1001);
    expect(new Set(ids).size).toBe(1001);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('gives the role and location of a rostered shift', async ({
    manager,
    employee,
    connector,
  }) => {
    await publishTodayShift(connector, employee);

    expect(await listTeam(manager)).toMatchObject([
      { rosteredShifts: [{ role: 'Barista', location: 'Harbour St' }] },
    ]);
  });

  it('lists a rostered employee with leave as on_leave', async ({
    manager,
    employee,
    connector,
  }) => {
    await publishTodayShift(connector, employee);

    await publishLeaveBlocks(connector, [buildLeaveBlock(employee, { start: TODAY, end: TODAY })]);

    expect(await listTeam(manager)).toMatchObject([{ state: 'on_leave' }]);
  });

  it('omits rejected events', async ({ manager, employee }) => {
    await syncClockEvents(
      employee,
      buildWorkPeriod({ date: TODAY, start: '09:00', breaks: [['23:00']] }),
    );

    expect(await listTeam(manager)).toMatchObject([
      { state: 'on_shift', clockEvents: [{ kind: 'shift_on' }] },
    ]);
  });

  it('omits work that ended yesterday', async ({ manager, employee }) => {
    await syncClockEvents(
      employee,
      buildWorkPeriod({ date: YESTERDAY, start: '15:00', end: '23:59' }),
    );

    expect(await listTeam(manager)).toEqual([]);
  });

  it('omits a cancelled shift', async ({ manager, employee, connector }) => {
    await publishTodayShift(connector, employee);
    await publishTodayShift(connector, employee, { cancelled: true });

    expect(await listTeam(manager)).toEqual([]);
  });

  it("omits a former employee's shift", async ({ business, manager, employee, connector }) => {
    await publishTodayShift(connector, employee);
    await publishTestEmployee(business, {
      externalId: employee.externalId,
      employmentEndDate: YESTERDAY,
    });

    expect(await listTeam(manager)).toEqual([]);
  });
});
