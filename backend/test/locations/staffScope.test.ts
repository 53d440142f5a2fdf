import { TEST_DATE } from '@shiftlark/domain/testing/clockEventBuilders';
import { describe, expect } from 'vitest';

import { createTestEmployee } from '../../../dev/harness/testAccounts';
import {
  listReviewItems,
  postCorrectionDecision,
  submitCorrection,
} from '../support/correctionRequests';
import { createLocationManager, updateEmployee } from '../support/employeeRequests';
import { listItems } from '../support/listItems';
import { it } from '../support/locationFixtures';
import { sendMessage } from '../support/messageRequests';
import { buildPublishedPaySlip, listPaySlips, publishPayRun } from '../support/payRequests';

async function getStaffStatus(manager, employee) {
  return (await manager.get(`/staff/${employee.id}`)).status;
}

describe('a location manager', () => {
  it.for([
    [['Harbour St'], 200],
    [[' HARBOUR  st '], 200],
    [['Airport', 'Harbour St'], 200],
    [['Harbour St, Level 2'], 404],
    [['Airport'], 404],
    [[], 404],
  ])(
    'reads an employee of %j with status %i',
    async ([locations, status], { manager, harbourManager }) => {
      const employee = await createTestEmployee(manager.business, { locations });

      expect(await getStaffStatus(harbourManager, employee)).toBe(status);
    },
  );

  it.for(['NULL', 'Café "{A,B}" \\N'])(
    'manages a location named %s',
    async (location, { manager }) => {
      const locationManager = await createLocationManager(manager.business, location);
      const employee = await createTestEmployee(manager.business, { locations: [location] });

      expect(await getStaffStatus(locationManager, employee)).toBe(200);
    },
  );

  it('reaches another manager of the location', async ({ business, harbourManager }) => {
    const secondManager = await createLocationManager(business, 'Harbour St');

    expect(await getStaffStatus(harbourManager, secondManager)).toBe(200);
  });

  it('does not reach a whole-business manager who works there', async ({
    manager,
    harbourManager,
  }) => {
    await updateEmployee(manager, { locations: ['Harbour St'] });

    expect(await getStaffStatus(harbourManager, manager)).toBe(404);
  });

  it('reviews the hours of their staff', async ({ harbourManager, harbourEmployee }) => {
    await submitCorrection(harbourEmployee);

    expect(await listReviewItems(harbourManager)).toMatchObject([
      { employeeId: harbourEmployee.id },
    ]);
  });

  it('polls only the messages of their staff', async ({
    airportManager,
    airportEmployee,
    harbourManager,
  }) => {
    await sendMessage(harbourManager);
    const message = await sendMessage(airportEmployee);

    expect((await airportManager.get('/me/updates')).body).toMatchObject({
      unreadMessageCount: 1,
      notifications: [{ refId: message.id }],
    });
  });

  it('lists only their own locations', async ({ manager, harbourManager }) => {
    await createTestEmployee(manager.business, { locations: ['Harbour St', 'Airport'] });
    await createTestEmployee(manager.business, { locations: ['harbour st'] });

    expect(await listItems(harbourManager, '/locations')).toEqual([
      { location: 'Harbour St', employeeCount: 3 },
    ]);
  });
});

describe('pay slips', () => {
  it('are not listed for a location manager', async ({ harbourManager, harbourEmployee }) => {
    const response = await harbourManager.get(`/payslips?employeeId=${harbourEmployee.id}`);

    expect(response.status).toBe(404);
  });

  it('are not found by id for a location manager', async ({
    connector,
    harbourManager,
    harbourEmployee,
  }) => {
    await publishPayRun(connector, [buildPublishedPaySlip(harbourEmployee)]);
    const [{ id }] = await listPaySlips(harbourEmployee);

    expect((await harbourManager.get(`/payslips/${id}`)).status).toBe(404);
  });

  it("include a location manager's own", async ({ connector, harbourManager }) => {
    await publishPayRun(connector, [buildPublishedPaySlip(harbourManager)]);
    const [{ id }] = await listPaySlips(harbourManager);

    expect((await harbourManager.get(`/payslips/${id}`)).status).toBe(200);
  });
});

describe('in a business with no active whole-business manager', () => {
  it('every manager reaches staff with no location', async ({ harbourManager, employee }) => {
    expect(await getStaffStatus(harbourManager, employee)).toBe(200);
  });

  it('every manager is notified for staff of an unmanaged location', async ({
    harbourManager,
    airportEmployee,
  }) => {
    const { id } = await submitCorrection(airportEmployee);

    expect(await listItems(harbourManager, '/notifications')).toMatchObject([{ refId: id }]);
  });

  it('a managed location stays private', async ({ harbourManager, airportManager }) => {
    const employee = await createTestEmployee(airportManager.business, { locations: ['Airport'] });

    expect(await getStaffStatus(harbourManager, employee)).toBe(404);
  });

  it.for([{ isSuspended: true }, { employmentEndDate: TEST_DATE }, { role: 'employee' }])(
    'a location is unmanaged once its manager has %j',
    async (fields, { harbourManager, airportManager, airportEmployee }) => {
      await updateEmployee(airportManager, fields);

      expect(await getStaffStatus(harbourManager, airportEmployee)).toBe(200);
    },
  );

  it('a suspended whole-business manager stays out of reach', async ({
    harbourManager,
    manager,
  }) => {
    await updateEmployee(manager, { isSuspended: true });

    expect(await getStaffStatus(harbourManager, manager)).toBe(404);
  });
});

describe("a manager's decision on their own correction", () => {
  it.for([
    { ownScope: [], otherScope: ['Harbour St'], status: 200 },
    { ownScope: ['Harbour St'], otherScope: ['Airport'], status: 200 },
    { ownScope: ['Harbour St'], otherScope: ['Harbour St'], status: 403 },
    { ownScope: ['Harbour St'], otherScope: [], status: 403 },
  ])(
    'returns $status when they manage $ownScope and the other manager $otherScope',
    async ({ ownScope, otherScope, status }, { business }) => {
      const manager = await createLocationManager(business, 'Harbour St', {
        managedLocations: ownScope,
      });
      await createTestEmployee(business, { role: 'manager', managedLocations: otherScope });

      const response = await postCorrectionDecision(manager, await submitCorrection(manager));

      expect(response.status).toBe(status);
    },
  );
});
