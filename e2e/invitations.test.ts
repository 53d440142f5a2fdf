import { buildActivationLink } from '@shiftlark/domain/activationLink';

import { expect, test } from './support/fixtures';

test("an invitation link leads through the API's page to a new password", async ({
  api,
  connector,
  employee,
  openPhone,
  page,
}) => {
  const { businessCode, username } = employee.credentials;
  const { body } = await connector.post('/connector/activation-codes', {
    employeeExternalId: username,
  });
  const phone = await openPhone(employee);

  await page.goto(
    buildActivationLink(api.url, { businessCode, username, activationCode: body.activationCode }),
  );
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
