import jsQR from 'jsqr';

import { renderInvitationPage } from '../connector/src/invitations/invitationPage';
import { expect, test } from './support/fixtures';

const SCAN_SIZE_PX = 400;

/** Decodes the QR code on `page` from a screenshot of it. */
async function scanQrCode(page) {
  const screenshot = await page.getByRole('img', { name: 'QR code' }).screenshot();
  const pixels = await page.evaluate(
    async ([pngBytes, size]) => {
      const bitmap = await createImageBitmap(new Blob([Uint8Array.from(pngBytes)]));
      const context = new OffscreenCanvas(size, size).getContext('2d');
      context.drawImage(bitmap, 0, 0, size, size);
      return context.getImageData(0, 0, size, size).data;
    },
    [[...screenshot], SCAN_SIZE_PX],
  );
  return jsQR(pixels, SCAN_SIZE_PX, SCAN_SIZE_PX).data;
}

test.use({ deviceScaleFactor: 2 });

test("an invitation's QR code lets its employee set a password", async ({
  api,
  connector,
  employee,
  openPhone,
  page,
}) => {
  const { businessCode, username } = employee.credentials;
  const { body: business } = await connector.get('/connector/business');
  const { body: code } = await connector.post('/connector/activation-codes', {
    employeeExternalId: username,
  });
  const invitee = { externalId: username, firstName: 'Priya', lastName: 'Nair' };
  const invitations = [{ ...code, employee: invitee }];
  await page.setContent(await renderInvitationPage(api.url, business, invitations));
  const phone = await openPhone(employee);

  await page.goto(await scanQrCode(page));
  const appUrl = await page.getByRole('link', { name: 'Open Shiftlark' }).getAttribute('href');
  await phone.setSwitch('services.device.incomingUrl', appUrl);
  await phone.fillField('New password', 'linked-password');
  await phone.pressButton('Save and sign in');

  await expect(phone.getButton('Clock on')).toBeVisible();
  const response = await api.anonymous.post('/auth/sign-in', {
    businessCode,
    username,
    password: 'linked-password',
  });
  expect(response.status).toBe(200);
});
