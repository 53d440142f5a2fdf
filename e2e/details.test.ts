import { listItems } from '../backend/test/support/listItems';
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

  const [change] = await listItems(employee, '/detail-changes');
  await connector.post(`/connector/detail-changes/${change.id}/decision`, { status: 'accepted' });

  await expect(phone.getText('Change accepted')).toBeVisible();
  await expect(phone.getText('Change pending')).toBeHidden();
  await expect(phone.getText('priya@example.com')).toBeVisible();
});
