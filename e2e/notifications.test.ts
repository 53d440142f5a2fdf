import { toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';

import { buildPublishedShift, publishShifts } from '../backend/test/support/rosterRequests';
import { expect, test } from './support/fixtures';

function buildThursdayShift(employee, startTime) {
  return buildPublishedShift(employee, {
    start: toTestInstant(startTime, '2027-03-11'),
    end: toTestInstant('17:00', '2027-03-11'),
  });
}

test('a roster change notification opens the shift with its badge', async ({
  connector,
  employee,
  openPhone,
}) => {
  await publishShifts(connector, [buildThursdayShift(employee, '09:00')]);
  const phone = await openPhone(employee);

  await publishShifts(connector, [buildThursdayShift(employee, '07:00')]);
  await phone.tapNotification('Thu 11 March now starts at 7:00 am');

  await expect(phone.getText('Changed')).toBeVisible();
});
