import { describe, expect } from 'vitest';

import { createTestEmployee, publishTestEmployee } from '../../../dev/harness/testAccounts';
import { createLocationManager } from '../support/employeeRequests';
import { it } from '../support/fixtures';
import { listItems } from '../support/listItems';
import {
  buildPublishedShift,
  buildUpcomingShift,
  publishShifts,
  publishUpcomingShift,
  UPCOMING_DATE,
} from '../support/rosterRequests';

function listCandidates(manager) {
  return listItems(manager, '/message-recipients');
}

function listRosteredStaff(manager) {
  return listItems(
    manager,
    `/message-recipients/rostered?from=${UPCOMING_DATE}&to=${UPCOMING_DATE}`,
  );
}

/** Also creates a whole-business manager, without whom every location would be in scope. */
async function createAirportManager(business) {
  await publishTestEmployee(business, { externalId: 'M1', role: 'manager' });
  return createLocationManager(business, 'Airport');
}

describe('GET /message-recipients', () => {
  it('includes an employee who has not activated their account', async ({ business, manager }) => {
    await publishTestEmployee(business, { externalId: 'E1' });

    expect(await listCandidates(manager)).toMatchObject([{ externalId: 'E1', isActivated: false }]);
  });

  it.for([{ isSuspended: true }, { employmentEndDate: '2026-01-01' }])(
    'excludes an employee with %j',
    async (fields, { business, manager }) => {
      await publishTestEmployee(business, { externalId: 'E1', ...fields });

      expect(await listCandidates(manager)).toEqual([]);
    },
  );

  it('uses the roster for an employee with no locations', async ({
    connector,
    manager,
    employee,
  }) => {
    await publishUpcomingShift(connector, employee);

    expect(await listCandidates(manager)).toMatchObject([{ locations: ['Harbour St'] }]);
  });

  it('ignores the roster for an employee with locations', async ({ business, manager }) => {
    const employee = await createTestEmployee(business, { locations: ['Airport'] });
    await publishUpcomingShift(business.connector, employee);

    expect(await listCandidates(manager)).toMatchObject([{ locations: ['Airport'] }]);
  });

  it('omits a location that the caller does not manage', async ({ business }) => {
    await publishTestEmployee(business, { externalId: 'E1', locations: ['AIRPORT', 'Pier'] });

    expect(await listCandidates(await createAirportManager(business))).toMatchObject([
      { locations: ['AIRPORT'] },
    ]);
  });
});

describe('GET /message-recipients/rostered', () => {
  it('excludes an employee who is rostered on another date', async ({
    connector,
    manager,
    employee,
    colleague,
  }) => {
    await publishShifts(connector, [
      buildUpcomingShift(employee),
      buildPublishedShift(colleague, { externalId: 'S2' }),
    ]);

    expect(await listRosteredStaff(manager)).toMatchObject([{ firstName: 'Priya' }]);
  });

  it("lists, by name only, who works at a location manager's locations", async ({
    business,
    employee,
    colleague,
  }) => {
    await publishShifts(business.connector, [
      buildUpcomingShift(employee),
      buildUpcomingShift(colleague, { externalId: 'S2', location: 'Airport' }),
    ]);

    expect(await listRosteredStaff(await createAirportManager(business))).toEqual([
      { id: colleague.id, firstName: 'Tom', lastName: 'Okafor' },
    ]);
  });
});

describe('GET /messages/recipient-count', () => {
  it('lists only the managers who can read the thread', async ({ business, employee }) => {
    await createTestEmployee(business, { role: 'manager', firstName: 'Grace', lastName: 'Chen' });
    await createLocationManager(business, 'Airport');
    await createTestEmployee(business, { role: 'manager', employmentEndDate: '2026-01-01' });

    const response = await employee.get('/messages/recipient-count');

    expect(response.body).toEqual({
      recipientCount: 1,
      recipients: [{ firstName: 'Grace', lastName: 'Chen' }],
    });
  });

  it('is 0 for the only manager', async ({ manager }) => {
    const response = await manager.get('/messages/recipient-count');

    expect(response.body).toEqual({ recipientCount: 0, recipients: [] });
  });
});
