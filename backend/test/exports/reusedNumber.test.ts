import { describe, expect } from 'vitest';

import { syncWorkPeriod } from '../support/clockRequests';
import { updateEmployee } from '../support/employeeRequests';
import { exportRecords } from '../support/exportRequests';
import { it } from '../support/fixtures';
import { listItems } from '../support/listItems';

function reuseNumber(employee) {
  return updateEmployee(employee, { firstName: 'Mei', lastName: 'Lin', identity: 'new_person' });
}

describe('the unpaid hours of an employee whose number was reused', () => {
  it('are excluded from batches', async ({ connector, employee }) => {
    await syncWorkPeriod(employee);
    await reuseNumber(employee);

    expect(await exportRecords(connector, 'timesheets')).toEqual([]);
  });

  it('are excluded from the due hours', async ({ connector, employee }) => {
    await syncWorkPeriod(employee);
    await reuseNumber(employee);

    const { body } = await connector.get('/connector/due-hours?to=2027-03-08');

    expect(body).toEqual({ readyMinutes: 0, reviewDayCount: 1 });
  });

  it('are exceptions, also in a later pay period', async ({ connector, employee }) => {
    await syncWorkPeriod(employee);
    await reuseNumber(employee);

    expect(
      await listItems(connector, '/connector/timesheet-exceptions?from=2027-03-22&to=2027-03-28'),
    ).toMatchObject([{ date: '2027-03-08', reasons: ['number_reused'], isHeldBack: true }]);
  });
});
