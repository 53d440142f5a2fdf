import { describe, expect } from 'vitest';

import { it } from '../support/fixtures';
import { listNotificationTitles } from '../support/notifications';
import { buildPublishedPaySlip, publishPayRun } from '../support/payRequests';

describe('the notification of a pay slip, on 10 March', () => {
  it.for([
    ['2027-03-03', ['Your pay slip is ready']],
    ['2027-03-02', []],
  ])('for payDate %s is %j', async ([payDate, expectedTitles], { connector, employee }) => {
    await publishPayRun(connector, [buildPublishedPaySlip(employee)], { payDate });

    expect(await listNotificationTitles(employee)).toEqual(expectedTitles);
  });

  it('is sent for an amendment of an old pay run', async ({ connector, employee }) => {
    const dates = { payDate: '2027-03-01' };
    await publishPayRun(connector, [buildPublishedPaySlip(employee)], dates);

    await publishPayRun(
      connector,
      [buildPublishedPaySlip(employee, { retirement: '1.00' })],
      dates,
    );

    expect(await listNotificationTitles(employee)).toEqual(['Your pay slip was amended']);
  });

  it('is withdrawn for a voided slip only', async ({ connector, employee, colleague }) => {
    await publishPayRun(connector, [
      buildPublishedPaySlip(employee),
      buildPublishedPaySlip(colleague),
    ]);

    await publishPayRun(connector, [buildPublishedPaySlip(employee, { voided: true })]);

    expect(await listNotificationTitles(employee)).toEqual([]);
    expect(await listNotificationTitles(colleague)).toEqual(['Your pay slip is ready']);
  });
});
