import { expect } from 'vitest';

import { publishTestEmployee } from '../../dev/harness/testAccounts';
import { itWithEmployee as it } from './support/fixtures';

const PAGE_PATH = 'invitations/invitations-2027-03-10.html';

function listInvitedNames(computer) {
  return computer.readFile(PAGE_PATH).match(/(?<=<h2>).*(?=<\/h2>)/g);
}

it('invites only current employees who have not activated', async ({ business, computer }) => {
  await publishTestEmployee(business, { externalId: '2', firstName: 'Tom', lastName: 'Okafor' });
  await publishTestEmployee(business, { externalId: '3', employmentEndDate: '2027-03-09' });
  await publishTestEmployee(business, { externalId: '4', isSuspended: true });

  await computer.runCommand(['invite']);

  expect(listInvitedNames(computer)).toEqual(['Tom Okafor']);
});

it('prints a code that activates the account', async ({ api, business, computer }) => {
  await publishTestEmployee(business, { externalId: '2' });
  await computer.runCommand(['invite']);
  const [businessCode, username, activationCode] = computer
    .readFile(PAGE_PATH)
    .match(/(?<=<dd>).*(?=<\/dd>)/g);

  const response = await api.anonymous.post('/auth/activate', {
    businessCode,
    username,
    activationCode,
    password: 'new-password',
  });

  expect(response.status).toBe(200);
});

it('escapes names', async ({ business, computer }) => {
  await publishTestEmployee(business, { externalId: '2', firstName: '<b>Jo', lastName: '& Li' });

  await computer.runCommand(['invite']);

  expect(listInvitedNames(computer)).toEqual(['&lt;b&gt;Jo &amp; Li']);
});

it('invites an activated employee by number', async ({ computer }) => {
  await computer.runCommand(['invite', '--employee-number', '1001']);

  expect(listInvitedNames(computer)).toEqual(['Priya Nair']);
});

it('rejects an unknown employee number', async ({ computer }) => {
  expect(await computer.runCommand(['invite', '--employee-number', '9'])).toMatchObject({
    exitCode: 1,
    statusLines: ['No employee has the number 9.'],
  });
});

it('reports that every employee has activated', async ({ computer }) => {
  expect(await computer.runCommand(['invite'])).toMatchObject({
    exitCode: 0,
    resultLines: ['Every current employee has activated, so there is nobody to invite.'],
  });
});
