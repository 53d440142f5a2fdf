import { describe, expect } from 'vitest';

import { createTestBusiness, createTestEmployee } from '../../dev/harness/testAccounts';
import { buildClockEvent } from '../../domain/test/support/clockEventBuilders';
import { syncClockEvents } from './support/clockRequests';
import { listReviewItems } from './support/correctionRequests';
import { exportRecords } from './support/exportRequests';
import { it } from './support/fixtures';

describe('a clock event', () => {
  it('at the earliest valid instant is exported in a zone west of UTC', async ({ api }) => {
    const business = await createTestBusiness(api, { timezone: 'America/Los_Angeles' });
    const employee = await createTestEmployee(business);

    await syncClockEvents(employee, [buildClockEvent({ at: '1969-01-01T00:00:00Z' })]);

    expect(await exportRecords(business.connector, 'clockEvents')).toMatchObject([
      { date: '1968-12-31' },
    ]);
  });

  it('at the latest valid instant is listed for review in a zone east of UTC', async ({
    employee,
    manager,
  }) => {
    await syncClockEvents(employee, [buildClockEvent({ at: '2999-12-31T23:59:59Z' })]);

    expect(await listReviewItems(manager)).toMatchObject([{ date: '3000-01-01' }]);
  });
});
