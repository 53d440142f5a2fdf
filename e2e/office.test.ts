import { readFile } from 'node:fs/promises';

import { range } from 'es-toolkit';

import { syncWorkPeriod } from '../backend/test/support/clockRequests';
import { requestLeave } from '../backend/test/support/leaveRequests';
import { listShifts } from '../backend/test/support/rosterRequests';
import { startTestOffice } from '../dev/harness/office';
import { createTestEmployee, publishTestEmployee } from '../dev/harness/testAccounts';
import {
  chooseFileKind,
  connectToServer,
  followLink,
  pressButton,
  uploadFile,
} from '../dev/office/steps';
import { expect, test as phoneTest } from './support/fixtures';

/** `page` shows Today, after set-up in an empty directory. */
const test = phoneTest.extend({
  page: async ({ api, browser, business }, use) => {
    const office = await startTestOffice(api.getCurrentTime);
    const context = await browser.newContext({
      viewport: { width: 1280, height: 800 },
      hasTouch: false,
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    const page = await context.newPage();
    await page.goto(office.url);
    await connectToServer(page, business);
    await page.getByLabel('You pay').selectOption('Every week');
    await pressButton(page, 'Finish set-up');
    await page.waitForURL(office.origin);
    await use(page);
    await context.close();
    await office.stop();
  },
});

async function dropFile(page, name, lines) {
  await page.waitForLoadState();
  const dataTransfer = await page.evaluateHandle(
    (file) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([file.text], file.name));
      return transfer;
    },
    { name, text: lines.join('\n') },
  );
  await page.getByText('Drop a file here').dispatchEvent('drop', { dataTransfer });
}

test('an uploaded staff list adds its employees', async ({ page }) => {
  await uploadFile(page, 'Our people.csv', [
    'Staff ID,Name,Default break minutes',
    ...range(60).map((index) => `${100 + index},Alex Worker${index},30`),
  ]);

  await chooseFileKind(page, 'Staff list');
  await pressButton(page, 'Send staff list');

  await expect(page.getByText('60 employees added')).toBeVisible();
});

test('an uploaded roster grid adds its shifts', async ({ business, page }) => {
  await publishTestEmployee(business, { externalId: '1001' });
  await uploadFile(page, 'Week 10.csv', [
    'Name,Mon 8/3/2027,Tue 9/3/2027,Wed 10/3/2027',
    'Priya Nair,9am-1pm,OFF,9am-5pm',
  ]);

  await chooseFileKind(page, 'Roster');
  await pressButton(page, 'Send roster');

  await expect(page.getByText('2 shifts added')).toBeVisible();
});

test('an invitation is printed for each new employee', async ({ business, page }) => {
  await publishTestEmployee(business, { externalId: '1001' });
  await publishTestEmployee(business, { externalId: '1002', firstName: 'Tom' });
  await followLink(page, /^Staff$/);

  await pressButton(page, 'Print invitations');
  await pressButton(page, 'Make 2 invitations');

  await expect(page.frameLocator('iframe').getByRole('article')).toHaveCount(2);
});

test('a new business downloads its first pay-day file', async ({
  api,
  business,
  page,
  setTime,
}) => {
  // Set-up defaults the break threshold to 5 hours, so a 4-hour work period has no default break.
  const employee = await createTestEmployee(business, { defaultBreakMinutes: 30 });
  await followLink(page, 'Settings');
  await followLink(page, 'Payroll file');
  await page.getByRole('radio', { name: 'MYOB' }).check();
  await pressButton(page, 'Save settings');
  await pressButton(page, 'Save pay rules');
  await expect(page.getByText('Your pay rules are saved')).toBeVisible();
  await setTime('14:00');
  await syncWorkPeriod(employee, { end: '13:00' }, api.getCurrentTime().toISOString());
  await setTime('09:00', '2027-03-15');

  await followLink(page, 'Pay day');
  await pressButton(page, 'Export for MYOB');
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Download for MYOB');

  const download = await downloadPromise;
  const fileText = await readFile(await download.path(), 'latin1');
  expect(fileText).toMatch(/Nair\tPriya\t.*Ordinary\t.*\t4\.00\b/);
});

test('the kind and columns of an unknown layout are remembered', async ({ page }) => {
  await uploadFile(page, 'Export.csv', ['Badge,Known as,Surname', '2001,Ana,Costa']);
  await chooseFileKind(page, 'Staff list');
  await page.getByLabel('Badge means').selectOption('Employee number');
  await page.getByLabel('Known as means').selectOption('First name');
  await pressButton(page, 'Use these columns');
  await pressButton(page, 'Send staff list');
  await expect(page.getByText('1 employee added')).toBeVisible();

  await dropFile(page, 'Export (2).csv', ['Badge,Known as,Surname', '2002,Wiremu,Tane']);

  await expect(page.getByText('1 employee would be added')).toBeVisible();
});

test('cells that are pasted into Today become shifts', async ({ employee, page }) => {
  const cells = 'Name\tDate\tStart\tEnd\r\nPriya Nair\t23/3/2027\t9:00 AM\t5:00 PM\r\n';
  await page.evaluate((text) => navigator.clipboard.writeText(text), cells);

  await page.keyboard.press('ControlOrMeta+V');
  await chooseFileKind(page, 'Roster');
  await pressButton(page, 'Send roster');

  await expect(page.getByText('1 shift added')).toBeVisible();
  expect(await listShifts(employee, '2027-03-23')).toMatchObject([
    { start: '2027-03-22T22:00:00.000Z' },
  ]);
});

test('the second click of a double click decides no request', async ({ employee, page }) => {
  await requestLeave(employee);
  await followLink(page, 'Requests');
  await page.getByRole('button', { name: 'Approve' }).hover();
  await page.waitForLoadState();

  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await pressButton(page, 'Decline');
  await pressButton(page, 'Decline request');

  await expect(page.getByText('Priya Nair’s leave request is declined')).toBeVisible();
});

test('a leave approval in Office notifies the employee', async ({ employee, openPhone, page }) => {
  await requestLeave(employee);
  const phone = await openPhone(employee);

  await followLink(page, 'Requests');
  await pressButton(page, 'Approve');

  await expect(phone.getNotification('Leave approved')).toBeVisible();
});
