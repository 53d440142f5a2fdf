import { addCalendarDays, listDates } from '@shiftlark/domain/businessDate';
import { toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { buildInterval } from '@shiftlark/domain/testing/correctionBuilders';
import { describe, expect } from 'vitest';

import { syncWorkPeriod } from '../support/clockRequests';
import { submitCorrection } from '../support/correctionRequests';
import { it } from '../support/fixtures';
import { buildLeaveBlock, publishLeaveBlocks } from '../support/leaveRequests';
import { listItems } from '../support/listItems';
import {
  buildPublishedShift,
  publishShifts,
  publishUpcomingShift,
} from '../support/rosterRequests';

function listExceptions(connector) {
  return listItems(connector, '/connector/timesheet-exceptions?from=2027-03-08&to=2027-03-14');
}

function publishRoster(employee, ...times) {
  const shifts = times.map(([start, end]) =>
    buildPublishedShift(employee, { externalId: start, ...buildInterval(start, end) }),
  );
  return publishShifts(employee.business.connector, shifts);
}

describe('GET /connector/timesheet-exceptions', () => {
  it.for([
    [['open'], true, { date: '2027-03-10', end: undefined }],
    [['open', 'missing_clock_off'], true, { end: undefined }],
    [['long_work_period'], true, { end: '23:30' }],
    [['mocked_location'], false, { isLocationMocked: true }],
    [['rejected_event'], false, { date: '2027-03-12' }],
  ])(
    'lists %j with isHeldBack %s',
    async ([reasons, isHeldBack, overrides], { connector, employee }) => {
      await syncWorkPeriod(employee, overrides);

      expect(await listExceptions(connector)).toMatchObject([
        { employeeExternalId: employee.externalId, reasons, isHeldBack },
      ]);
    },
  );

  it('lists a rostered shift that was not clocked', async ({ connector, employee }) => {
    await publishRoster(employee, ['09:00', '17:00']);

    expect(await listExceptions(connector)).toMatchObject([
      { date: '2027-03-08', reasons: ['not_clocked'] },
    ]);
  });

  it('lists the missed half of a split shift', async ({ connector, employee }) => {
    await publishRoster(employee, ['09:00', '17:00'], ['19:00', '22:00']);
    await syncWorkPeriod(employee);

    expect(await listExceptions(connector)).toMatchObject([
      { reasons: ['not_clocked'], isHeldBack: false },
    ]);
  });

  it('omits a midnight shift that was clocked on the date before', async ({
    connector,
    employee,
  }) => {
    await publishRoster(employee, ['00:00', '08:00']);
    await syncWorkPeriod(employee, { date: '2027-03-07', start: '23:55', end: '08:00' });

    expect(await listExceptions(connector)).toEqual([]);
  });

  it('omits a shift that has not started', async ({ connector, employee }) => {
    await publishUpcomingShift(connector, employee);

    expect(await listExceptions(connector)).toEqual([]);
  });

  it('omits a shift whose date was corrected to no work', async ({
    connector,
    employee,
    manager,
  }) => {
    await publishRoster(employee, ['09:00', '17:00']);
    await submitCorrection(manager, { employeeId: employee.id, times: [] });

    expect(await listExceptions(connector)).toEqual([]);
  });

  it.for([
    [['open', 'missing_clock_off'], undefined],
    [['long_work_period'], '23:30'],
  ])('lists %j of a date before the range', async ([reasons, end], { connector, employee }) => {
    await syncWorkPeriod(employee, { date: '2027-03-07', end });

    expect(await listExceptions(connector)).toMatchObject([
      { date: '2027-03-07', reasons, isHeldBack: true },
    ]);
  });

  it('omits an exportable date before the range', async ({ connector, employee }) => {
    await syncWorkPeriod(employee, { date: '2027-03-07', isLocationMocked: true });

    expect(await listExceptions(connector)).toEqual([]);
  });

  it('omits a date after the range', async ({ connector, employee }) => {
    await syncWorkPeriod(employee, { date: '2027-03-08', end: undefined });

    expect(
      await listItems(connector, '/connector/timesheet-exceptions?from=2027-03-01&to=2027-03-07'),
    ).toEqual([]);
  });

  it("omits another business's dates", async ({ connector, otherBusinessManager }) => {
    await syncWorkPeriod(otherBusinessManager, { end: undefined, isLocationMocked: true });

    expect(await listExceptions(connector)).toEqual([]);
  });

  it('continues after 5,000 dates with nextCursor', async ({ connector }) => {
    const range = { from: '2026-01-01', to: addCalendarDays('2026-01-01', 50) };
    const employees = Array.from({ length: 100 }, (_, index) => ({
      externalId: `E${index}`,
      firstName: 'Priya',
      lastName: 'Nair',
    }));
    await connector.put('/connector/employees', { employees });
    const shifts = listDates(range).flatMap((date) => {
      const shift = buildPublishedShift(null, buildInterval('09:00', '17:00', date));
      return employees.map(({ externalId }) => ({
        ...shift,
        externalId: date + externalId,
        employeeExternalId: externalId,
      }));
    });
    await publishShifts(connector, shifts);
    const path = `/connector/timesheet-exceptions?from=${range.from}&to=${range.to}`;

    const { body: firstPage } = await connector.get(path);

    expect(await listItems(connector, `${path}&cursor=${firstPage.nextCursor}`)).toHaveLength(100);
  });
});

describe('the exceptions of a rostered date', () => {
  it.for([
    [{}, 'on_leave'],
    [{ startTime: '09:00', endTime: '11:00' }, 'not_clocked'],
    [{ end: '2027-03-14', weekdays: ['mon'] }, 'on_leave'],
    [{ end: '2027-03-14', weekdays: ['tue'] }, 'not_clocked'],
    [{ kind: 'unavailable' }, 'not_clocked'],
  ])(
    'list an unworked shift with leave %j as %s',
    async ([overrides, expectedReason], { connector, employee }) => {
      await publishRoster(employee, ['09:00', '17:00']);

      await publishLeaveBlocks(connector, [
        buildLeaveBlock(employee, { start: '2027-03-08', end: '2027-03-08', ...overrides }),
      ]);

      expect(await listExceptions(connector)).toMatchObject([{ reasons: [expectedReason] }]);
    },
  );

  it.for([
    ['11:00', []],
    ['11:01', [{ reasons: ['partly_clocked'], isHeldBack: false }]],
  ])(
    'for a 09:00 shift that is clocked from %s are %j',
    async ([start, expectedExceptions], { connector, employee }) => {
      await publishRoster(employee, ['09:00', '17:00']);

      await syncWorkPeriod(employee, { start });

      expect(await listExceptions(connector)).toMatchObject(expectedExceptions);
    },
  );

  it("list a shift that only the previous date's missed clock off overlaps", async ({
    connector,
    employee,
  }) => {
    await publishRoster(employee, ['00:00', '04:00']);

    await syncWorkPeriod(employee, { date: '2027-03-07', end: '04:00' });

    expect(await listExceptions(connector)).toMatchObject([
      { date: '2027-03-07', reasons: ['outside_roster'] },
      { date: '2027-03-08', reasons: ['not_clocked'] },
    ]);
  });

  it('list the missed half of a split shift after a corrected start', async ({
    connector,
    employee,
    manager,
  }) => {
    await publishRoster(employee, ['08:00', '17:00'], ['19:00', '22:00']);
    const [{ shiftOnEventId }] = await syncWorkPeriod(employee);

    const correctedStart = { shiftOnEventId, at: toTestInstant('08:00') };
    await submitCorrection(manager, { employeeId: employee.id, times: [], correctedStart });

    expect(await listExceptions(connector)).toMatchObject([{ reasons: ['not_clocked'] }]);
  });

  it('list a shift that is half worked and half leave as on_leave', async ({
    connector,
    employee,
  }) => {
    await publishRoster(employee, ['09:00', '17:00']);
    const afternoon = {
      start: '2027-03-08',
      end: '2027-03-08',
      startTime: '13:00',
      endTime: '17:00',
    };
    await publishLeaveBlocks(connector, [buildLeaveBlock(employee, afternoon)]);

    await syncWorkPeriod(employee, { end: '12:55' });

    expect(await listExceptions(connector)).toMatchObject([{ reasons: ['on_leave'] }]);
  });

  it('list an overnight shift with leave from after midnight as on_leave', async ({
    connector,
    employee,
  }) => {
    await publishRoster(employee, ['22:00', '06:00']);
    const leave = { start: '2027-03-09', end: '2027-03-09', startTime: '01:00', endTime: '06:00' };
    await publishLeaveBlocks(connector, [buildLeaveBlock(employee, leave)]);

    await syncWorkPeriod(employee, { start: '22:00', end: '01:00' });

    expect(await listExceptions(connector)).toMatchObject([{ reasons: ['on_leave'] }]);
  });

  it('list unrostered work without blocking its export', async ({
    connector,
    employee,
    colleague,
  }) => {
    await publishRoster(colleague, ['09:00', '17:00']);
    await syncWorkPeriod(colleague);

    await syncWorkPeriod(employee);

    expect(await listExceptions(connector)).toMatchObject([
      { employeeExternalId: employee.externalId, reasons: ['unrostered'], isHeldBack: false },
    ]);
  });

  it('do not list a shift that was published during an open work period as not clocked', async ({
    connector,
    employee,
  }) => {
    await syncWorkPeriod(employee, { start: '06:55', end: undefined });

    await publishRoster(employee, ['07:00', '11:00'], ['11:00', '17:00']);

    expect(await listExceptions(connector)).toMatchObject([
      { reasons: ['open', 'missing_clock_off'] },
    ]);
  });
});
