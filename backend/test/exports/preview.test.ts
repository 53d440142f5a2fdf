import { TEST_NOW } from '@shiftlark/domain/testing/clockEventBuilders';
import { buildInterval } from '@shiftlark/domain/testing/correctionBuilders';
import { describe, expect } from 'vitest';

import { requireSuccess } from '../../../dev/harness/apiClient';
import { createTestBusiness } from '../../../dev/harness/testAccounts';
import { syncWorkPeriod } from '../support/clockRequests';
import { submitCorrection } from '../support/correctionRequests';
import { exportRecords, PAY_DAY, pullBatch } from '../support/exportRequests';
import { it } from '../support/fixtures';
import { buildLeaveBlock, publishLeaveBlocks } from '../support/leaveRequests';
import { listItems } from '../support/listItems';
import { buildPublishedShift, publishShifts } from '../support/rosterRequests';

function getPreview(connector, date = '2027-03-08') {
  return requireSuccess(connector.get(`/connector/export-preview?from=${date}&to=${date}`));
}

describe('GET /connector/export-preview', () => {
  it('returns the timesheets of the next batch', async ({ connector, employee }) => {
    await syncWorkPeriod(employee);
    await syncWorkPeriod(employee, { date: '2027-03-09' });

    const { timesheets } = await getPreview(connector);

    expect(timesheets).toHaveLength(1);
    expect(await pullBatch(connector, PAY_DAY)).toMatchObject({ timesheets });
  });

  it('returns the timesheets of an unacknowledged batch', async ({ connector, employee }) => {
    await syncWorkPeriod(employee);
    const { id } = await pullBatch(connector, PAY_DAY);

    expect(await getPreview(connector)).toMatchObject({
      unacknowledgedBatch: { id, hasTimesheets: true },
      timesheets: [{ revision: 1, deltaMinutes: 450 }],
    });
  });

  it("returns the exported timesheets of a due one's employee and week, from the night before", async ({
    connector,
    employee,
    colleague,
  }) => {
    await syncWorkPeriod(employee, { date: '2027-03-06' });
    await syncWorkPeriod(employee, { date: '2027-03-07' });
    await syncWorkPeriod(employee);
    await syncWorkPeriod(colleague);
    await exportRecords(connector, 'timesheets');
    await syncWorkPeriod(employee, { date: '2027-03-09' });

    const { earlierTimesheets } = await getPreview(connector, '2027-03-09');

    expect(earlierTimesheets).toMatchObject([
      { employeeExternalId: employee.externalId, date: '2027-03-07', revision: 1 },
      { employeeExternalId: employee.externalId, date: '2027-03-08', revision: 1 },
    ]);
  });

  it('returns when a date was last corrected', async ({ connector, employee, manager }) => {
    await submitCorrection(manager, { employeeId: employee.id });

    expect(await getPreview(connector)).toMatchObject({ timesheets: [{ correctedAt: TEST_NOW }] });
  });
});

describe('POST /connector/exports with timesheetsHash', () => {
  it('creates the previewed batch', async ({ connector, employee }) => {
    await syncWorkPeriod(employee);
    const { timesheetsHash } = await getPreview(connector);

    expect(await pullBatch(connector, { ...PAY_DAY, timesheetsHash })).toMatchObject({
      timesheets: [{ workedMinutes: 450 }],
    });
  });

  it('returns 409 after a timesheet has changed', async ({ connector, employee }) => {
    await syncWorkPeriod(employee);
    const { timesheetsHash } = await getPreview(connector);
    await syncWorkPeriod(employee, { start: '18:00', end: '19:00' });

    const response = await connector.post('/connector/exports', { ...PAY_DAY, timesheetsHash });

    expect(response).toMatchObject({ status: 409, body: { code: 'timesheets_changed' } });
  });
});

describe('POST /connector/exported-timesheets/lookup', () => {
  function lookUpTimesheet(connector, id) {
    return requireSuccess(connector.post('/connector/exported-timesheets/lookup', { ids: [id] }));
  }

  it('returns the exported revision', async ({ connector, employee }) => {
    await syncWorkPeriod(employee);
    const timesheets = await exportRecords(connector, 'timesheets');

    expect(await lookUpTimesheet(connector, timesheets[0].id)).toEqual({ timesheets });
  });

  it('omits a timesheet that has changed since', async ({ connector, employee, manager }) => {
    await syncWorkPeriod(employee);
    const [{ id }] = await exportRecords(connector, 'timesheets');
    await submitCorrection(manager, { employeeId: employee.id });

    expect(await lookUpTimesheet(connector, id)).toEqual({ timesheets: [] });
  });

  it("omits another business's timesheet", async ({ api, connector, employee }) => {
    await syncWorkPeriod(employee);
    const [{ id }] = await exportRecords(connector, 'timesheets');
    const otherBusiness = await createTestBusiness(api);

    expect(await lookUpTimesheet(otherBusiness.connector, id)).toEqual({ timesheets: [] });
  });
});

describe('GET /connector/rostered-hours', () => {
  const PATH = '/connector/rostered-hours?from=2027-03-08&to=2027-03-09';

  it("sums the shifts that start on each of the period's dates", async ({
    connector,
    employee,
  }) => {
    const intervals = [
      buildInterval('07:00', '11:00'),
      buildInterval('22:00', '01:00'),
      buildInterval('09:00', '17:00', '2027-03-10'),
    ];
    await publishShifts(
      connector,
      intervals.map((times) =>
        buildPublishedShift(employee, { externalId: times.start, ...times }),
      ),
    );

    expect(await listItems(connector, PATH)).toMatchObject([
      { rosteredDays: [{ date: '2027-03-08', minutes: 420 }] },
    ]);
  });

  it("lists leave in the period's weeks, without unavailable times", async ({
    connector,
    employee,
  }) => {
    const blocks = [
      ['2027-03-09', 'unavailable'],
      ['2027-03-14', 'leave'],
      ['2027-03-15', 'leave'],
    ].map(([date, kind]) =>
      buildLeaveBlock(employee, { externalId: date, kind, start: date, end: date }),
    );
    await publishLeaveBlocks(connector, blocks);

    expect(await listItems(connector, PATH)).toMatchObject([
      { leaveBlocks: [{ start: '2027-03-14' }] },
    ]);
  });
});
