import { buildWorkPeriod, toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';

import { syncClockEvents } from '../backend/test/support/clockRequests';
import { buildPublishedPaySlip, publishPayRun } from '../backend/test/support/payRequests';
import { expect, test } from './support/fixtures';

test('a pay slip opens only the timesheets of its pay period', async ({
  connector,
  employee,
  openPhone,
}) => {
  // The pay period is 15 to 28 February, so the first and last dates are outside it.
  const clockEvents = ['2027-02-14', '2027-02-15', '2027-02-28', '2027-03-01'].flatMap((date) =>
    buildWorkPeriod({ date, start: '09:00', end: '17:00', breaks: [['12:00', '12:45']] }),
  );
  await syncClockEvents(employee, clockEvents, toTestInstant('09:00'));
  const phone = await openPhone(employee);
  await publishPayRun(connector, [buildPublishedPaySlip(employee)]);
  await phone.tapNotification('Your pay slip is ready');

  await phone.pressButton(/^14\.50 hours clocked/);

  await expect(phone.getText('14 h 30 min')).toBeVisible();
  await expect(phone.getButton(/7 h 15 min/)).toHaveCount(2);
});
