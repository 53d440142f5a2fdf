import { toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { buildCoordinates, TEST_WORK_SITE } from '@shiftlark/domain/testing/workSites';

import { syncWorkPeriod } from '../backend/test/support/clockRequests';
import { listReviewItems } from '../backend/test/support/correctionRequests';
import { buildPublishedShift, publishShifts } from '../backend/test/support/rosterRequests';
import { publishWorkSites } from '../backend/test/support/workSiteRequests';
import { expect, test } from './support/fixtures';

const OFF_SITE_POSITION = { ...buildCoordinates(2400), accuracyM: 12 };
const OFF_SITE_TEXT = 'Off site, 2.4 km from Harbour St';

test.beforeEach(async ({ connector, employee }) => {
  await publishWorkSites(connector, [TEST_WORK_SITE]);
  await publishShifts(connector, [buildPublishedShift(employee)]);
});

test('an offline clock off away from the work site is flagged for review', async ({
  employee,
  manager,
  openPhone,
  setTime,
}) => {
  const phone = await openPhone(employee);
  await phone.pressButton('Clock on');
  await expect(phone.getText('Sent')).toHaveCount(1);
  await setTime('17:20');
  await phone.setOnline(false);
  await phone.setSwitch('fakeLocation.position', OFF_SITE_POSITION);

  await phone.pressButton('Clock off');

  await expect(phone.getText(OFF_SITE_TEXT)).toBeVisible();
  await phone.setOnline(true);
  await expect.poll(() => listReviewItems(manager)).toHaveLength(1);
});

test('a manager confirms a day that was clocked off site', async ({
  employee,
  manager,
  openPhone,
  setTime,
}) => {
  await setTime('17:20');
  await syncWorkPeriod(employee, OFF_SITE_POSITION, toTestInstant('17:20'));
  const phone = await openPhone(manager);
  await phone.openManagerTool('Hours to review');
  await phone.pressButton(/Off site/);
  await expect(phone.getText(OFF_SITE_TEXT)).toHaveCount(2);

  await phone.pressButton('Confirm these hours');

  await expect.poll(() => listReviewItems(manager)).toEqual([]);
});
