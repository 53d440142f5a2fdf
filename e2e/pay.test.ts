import {
  buildPublishedLeaveBalance,
  buildPublishedPaySlip,
  publishLeaveBalances,
  publishPayRun,
} from '../backend/test/support/payRequests';
import { createTestEmployee } from '../dev/harness/testAccounts';
import { expect, test } from './support/fixtures';

function getOpenedSheet(phone) {
  return phone.page.evaluate(() => {
    const { openedSheet, htmlByFileUri } = window.devEnvironment.services.documents;
    const sheet = openedSheet.get();
    return { ...sheet, attachmentHtml: htmlByFileUri.get(sheet?.attachmentUri) };
  });
}

test('a pay slip opens from its notification', async ({ connector, employee, openPhone }) => {
  const phone = await openPhone(employee);
  await publishPayRun(connector, [buildPublishedPaySlip(employee)]);

  await phone.tapNotification('Your pay slip is ready');

  await expect(phone.getText(/^−?\$/)).toContainText([
    '$1,980.00',
    '−$264.00',
    '−$20.00',
    '$1,696.00',
  ]);
});

test('a pay slip is e-mailed as a PDF', async ({ business, connector, openPhone }) => {
  const employee = await createTestEmployee(business, { email: 'priya@example.com' });
  await publishPayRun(connector, [buildPublishedPaySlip(employee)]);
  const phone = await openPhone(employee);
  await phone.openTab('Pay');
  await phone.pressButton(/^15 – 28 February/);

  await phone.pressButton('E-mail');

  await expect
    .poll(() => getOpenedSheet(phone))
    .toMatchObject({
      kind: 'mail',
      recipients: ['priya@example.com'],
      attachmentUri: 'file:///Pay-slip-Priya-Nair-2027-02-28.pdf',
      attachmentHtml: expect.stringContaining('$1,696.00'),
    });
});

test('the notification of a voided pay slip opens an unavailable notice', async ({
  connector,
  employee,
  openPhone,
}) => {
  const phone = await openPhone(employee);
  await publishPayRun(connector, [buildPublishedPaySlip(employee)]);
  await phone.getNotification('Your pay slip is ready').waitFor();
  await publishPayRun(connector, [buildPublishedPaySlip(employee, { voided: true })]);

  await phone.tapNotification('Your pay slip is ready');

  await expect(phone.getText('Pay slip no longer available')).toBeVisible();
});

test('leave balances show the hours of each type with the as-of date', async ({
  connector,
  employee,
  openPhone,
}) => {
  const phone = await openPhone(employee);
  await publishLeaveBalances(connector, [
    buildPublishedLeaveBalance(employee),
    buildPublishedLeaveBalance(employee, { type: 'Sick leave', hours: '-4.5', asOf: '2027-03-07' }),
  ]);

  await phone.openTab('Pay');
  await phone.pressButton('Leave balances');

  await expect(phone.getText(/ leave$| hours$|^As of/)).toHaveText([
    'Annual leave',
    '76.25 hours',
    'As of 28 February 2027',
    'Sick leave',
    '−4.5 hours',
    'As of 7 March 2027',
  ]);
});
