import { describe, expect } from 'vitest';

import { activateEmployee } from '../../../dev/harness/accounts';
import { requireSuccess } from '../../../dev/harness/apiClient';
import { createTestEmployee } from '../../../dev/harness/testAccounts';
import { it as baseIt } from '../support/fixtures';
import {
  buildPayRun,
  buildPublishedPaySlip,
  listPaySlips,
  publishPayRun,
} from '../support/payRequests';

const PRIYA = { externalId: '1001', firstName: 'Priya', lastName: 'Nair' };
const TOM = { externalId: '1001', firstName: 'Tom', lastName: 'Okafor', identity: 'new_person' };
const RENUMBERED_PRIYA = { ...PRIYA, externalId: '2001', previousExternalId: '1001' };

const STORED_SLIP = buildPublishedPaySlip(PRIYA);
const DIFFERENT_SLIP = { ...STORED_SLIP, retirement: '1.00' };

describe.for([
  ['1001-former', [TOM]],
  ['2001', [RENUMBERED_PRIYA, TOM]],
  ['3001', [RENUMBERED_PRIYA, TOM, { ...PRIYA, externalId: '3001', previousExternalId: '2001' }]],
])('a slip under 1001, whose former holder is now %s', ([currentExternalId, employeeRows]) => {
  const it = baseIt.extend({
    tom: [
      async ({ business, connector }, use) => {
        await createTestEmployee(business, PRIYA);
        await publishPayRun(connector, [STORED_SLIP]);
        for (const row of employeeRows) {
          await requireSuccess(connector.put('/connector/employees', { employees: [row] }));
        }
        await use(await activateEmployee(business, '1001', 'toms-password'));
      },
      { auto: true },
    ],
  });

  it('does not reach the new holder when repeated', async ({ connector, tom }) => {
    await publishPayRun(connector, [STORED_SLIP]);

    expect(await listPaySlips(tom)).toEqual([]);
  });

  it.for([
    ['an amendment', 'R1', '2027-03-03'],
    ['an amendment with a later pay date', 'R1', '2027-03-04'],
    ['an earlier pay run', 'R0', '2027-03-02'],
  ])('is rejected in %s', async ([, payRunId, payDate], { connector }) => {
    const payRun = buildPayRun([DIFFERENT_SLIP], { payDate });

    const response = await connector.put(`/connector/pay-runs/${payRunId}`, payRun);

    expect(response.body.message).toContain(
      `was the number of Priya Nair on this pay date. List that person's slip under ${currentExternalId}`,
    );
  });

  it('reaches the new holder when the former holder is listed too', async ({ connector, tom }) => {
    const formerHolderSlip = { ...STORED_SLIP, employeeExternalId: currentExternalId };

    await publishPayRun(connector, [formerHolderSlip, DIFFERENT_SLIP]);

    expect(await listPaySlips(tom)).toMatchObject([{ retirement: '1.00' }]);
  });
});
