import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';

import { employees } from '../../src/models/employees';
import { syncWorkPeriod } from '../support/clockRequests';
import { exportRecords } from '../support/exportRequests';
import { it } from '../support/fixtures';
import { listItems } from '../support/listItems';

function releaseNumber({ database }, { id, externalId }) {
  return database
    .update(employees)
    .set({ externalId: `${externalId}-former`, releasedExternalId: externalId })
    .where(eq(employees.id, id));
}

describe('the unpaid hours of an employee whose number was reused', () => {
  it('are excluded from batches', async ({ api, connector, employee }) => {
    await syncWorkPeriod(employee);
    await releaseNumber(api, employee);

    expect(await exportRecords(connector, 'timesheets')).toEqual([]);
  });

  it('are excluded from the due hours', async ({ api, connector, employee }) => {
    await syncWorkPeriod(employee);
    await releaseNumber(api, employee);

    const { body } = await connector.get('/connector/due-hours?to=2027-03-08');

    expect(body).toEqual({ readyMinutes: 0, reviewDayCount: 1 });
  });

  it('are exceptions, also in a later pay period', async ({ api, connector, employee }) => {
    await syncWorkPeriod(employee);
    await releaseNumber(api, employee);

    expect(
      await listItems(connector, '/connector/timesheet-exceptions?from=2027-03-22&to=2027-03-28'),
    ).toMatchObject([{ date: '2027-03-08', reasons: ['number_reused'], isHeldBack: true }]);
  });
});
