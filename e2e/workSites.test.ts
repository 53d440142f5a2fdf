import { buildCoordinates, TEST_WORK_SITE } from '@shiftlark/domain/testing/workSites';

import { listItems } from '../backend/test/support/listItems';
import { buildPublishedShift, publishShifts } from '../backend/test/support/rosterRequests';
import { publishWorkSites } from '../backend/test/support/workSiteRequests';
import { expect, test } from './support/fixtures';

test('a clock off away from the work site counts, and a manager confirms it', async ({
  connector,
  employee,
  manager,
  openPhone,
  setTime,
}) => {
  await publishWorkSites(connector, [TEST_WORK_SITE]);
  await publishShifts(connector, [buildPublishedShift(employee)]);
  const phone = await openPhone(employee);
  await phone.pressButton('Clock on');
  await expect(phone.getText('At Harbour St')).toBeVisible();
  await expect(phone.getText('Sent')).toHaveCount(1);

  await setTime('17:20');
  await phone.setOnline(false);
  await phone.setSwitch('fakeLocation.position', { ...buildCoordinates(2400), accuracyM: 12 });
  await phone.pressButton('Clock off');
  await expect(phone.getText('Off site, 2.4 km from Harbour St')).toBeVisible();
  await phone.setOnline(true);
  await expect(phone.getText('Sent')).toHaveCount(2);

  const managerPhone = await openPhone(manager);
  await managerPhone.openManagerTool('Hours to review');
  await managerPhone.pressButton(/Off site/);
  await expect(managerPhone.getText('Off site, 2.4 km from Harbour St')).toBeVisible();
  await managerPhone.pressButton('Confirm these hours');

  await expect.poll(() => listItems(manager, '/review-items')).toEqual([]);
});
