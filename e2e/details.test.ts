import { expect, test } from './support/fixtures';

test('a new e-mail address is pending until the desktop system accepts it', async ({
  connector,
  employee,
  openPhone,
}) => {
  const phone = await openPhone(employee);
  await phone.selectAccountMenuItem('My details');
  await phone.pressButton('Edit details');

  await phone.fillField('E-mail', 'priya@example.com');
  await phone.pressButton('Save');
  await expect(phone.getText('Change pending')).toBeVisible();
  const { body } = await employee.get('/detail-changes');
  expect(body.items.map((change) => change.fields)).toEqual([{ email: 'priya@example.com' }]);

  await connector.post(`/connector/detail-changes/${body.items[0].id}/decision`, {
    status: 'accepted',
  });
  await expect(phone.getText('Change accepted')).toBeVisible();
  await expect(phone.getText('Change pending')).toBeHidden();
  await expect(phone.getText('priya@example.com')).toBeVisible();
});
