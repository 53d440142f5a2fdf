import { describe, expect } from 'vitest';

import { requireSuccess } from '../../../dev/harness/apiClient';
import { publishTestEmployee } from '../../../dev/harness/testAccounts';
import { submitCorrection } from '../support/correctionRequests';
import { postActivation, updateEmployee } from '../support/employeeRequests';
import { requestLeave } from '../support/leaveRequests';
import { listItems } from '../support/listItems';
import { it as baseIt } from '../support/locationFixtures';
import { sendMessage } from '../support/messageRequests';
import { postShift, publishUpcomingShift, requestShift } from '../support/rosterRequests';

const it = baseIt.extend({
  // Without one, staff who lose their manager would fall to every manager.
  wholeBusinessManager: [
    async ({ business }, use) =>
      use(await publishTestEmployee(business, { externalId: '1', role: 'manager' })),
    { auto: true },
  ],
});

function moveManager(manager) {
  return updateEmployee(manager, { managedLocations: ['Airport'] });
}

describe.each([
  ['the manager moves', moveManager],
  [
    'the employee moves',
    (_manager, employee) => updateEmployee(employee, { locations: ['Airport'] }),
  ],
])('after %s to another location', (_description, endScope) => {
  it("rejects the manager's activation code", async ({ harbourManager, harbourEmployee }) => {
    const { activationCode } = await requireSuccess(
      harbourManager.post(`/staff/${harbourEmployee.id}/activation-codes`),
    );

    await endScope(harbourManager, harbourEmployee);

    expect((await postActivation(harbourEmployee, activationCode)).status).toBe(401);
  });

  it.for([
    ['message', sendMessage],
    ['correction', submitCorrection],
    ['leave request', requestLeave],
  ])(
    'omits the queued notification of a %s',
    async ([, createRecord], { harbourManager, harbourEmployee }) => {
      await createRecord(harbourEmployee);
      expect(await listItems(harbourManager, '/notifications')).toHaveLength(1);

      await endScope(harbourManager, harbourEmployee);

      expect(await listItems(harbourManager, '/notifications')).toEqual([]);
    },
  );
});

describe('a manager who stops managing a location', () => {
  it('gets no queued notification of a shift request there', async ({
    harbourManager,
    harbourEmployee,
  }) => {
    await requestShift(harbourEmployee, await postShift(harbourManager));

    await moveManager(harbourManager);

    expect(await listItems(harbourManager, '/notifications')).toMatchObject([
      { type: 'available_shift' },
    ]);
  });

  it('still gets the notification of their own shift there', async ({
    connector,
    harbourManager,
  }) => {
    await publishUpcomingShift(connector, harbourManager);

    await moveManager(harbourManager);

    expect(await listItems(harbourManager, '/notifications')).toMatchObject([
      { type: 'roster_change' },
    ]);
  });

  it('gets the new managedLocations in the next poll', async ({ harbourManager }) => {
    await moveManager(harbourManager);

    expect((await harbourManager.get('/me/updates')).body.managedLocations).toEqual(['Airport']);
  });
});

it("changes a manager's messages revision when two employees swap locations", async ({
  harbourManager,
  harbourEmployee,
  airportEmployee,
}) => {
  await sendMessage(harbourEmployee);
  await sendMessage(airportEmployee);
  const before = await requireSuccess(harbourManager.get('/me/updates'));

  await updateEmployee(harbourEmployee, { locations: ['Airport'] });
  await updateEmployee(airportEmployee, { locations: ['Harbour St'] });

  const after = await requireSuccess(harbourManager.get('/me/updates'));
  expect(after.revisions.messages).not.toBe(before.revisions.messages);
});
