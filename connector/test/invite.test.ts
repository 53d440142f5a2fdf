import { expect } from 'vitest';

import { publishTestEmployee } from '../../dev/harness/testAccounts';
import { itWithEmployee as it } from './support/fixtures';

const PAGE_PATH = 'invitations/invitations-2027-03-10.html';

function listInvitedNames(cli) {
  return cli.readFile(PAGE_PATH).match(/(?<=<h2>).*(?=<\/h2>)/g);
}

it('invites only current employees who have not activated', async ({ business, cli }) => {
  await publishTestEmployee(business, { externalId: '2', firstName: 'Tom', lastName: 'Okafor' });
  await publishTestEmployee(business, { externalId: '3', employmentEndDate: '2027-03-09' });
  await publishTestEmployee(business, { externalId: '4', isSuspended: true });

  await cli.runCommand(['invite']);

  expect(listInvitedNames(cli)).toEqual(['Tom Okafor']);
});

it('prints a code that activates the account', async ({ api, business, cli }) => {
  await publishTestEmployee(business, { externalId: '2' });
  await cli.runCommand(['invite']);
  const [businessCode, username, activationCode] = cli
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

it('prints where to get the app', async ({ cli }) => {
  await cli.runCommand(['invite', '--employee-number', '1001']);

  expect(cli.readFile(PAGE_PATH)).toContain('from the App Store or Google Play');
});

it('escapes names', async ({ business, cli }) => {
  await publishTestEmployee(business, { externalId: '2', firstName: '<b>Jo', lastName: '& Li' });

  await cli.runCommand(['invite']);

  expect(listInvitedNames(cli)).toEqual(['&lt;b&gt;Jo &amp; Li']);
});

it('invites an activated employee by number', async ({ cli }) => {
  await cli.runCommand(['invite', '--employee-number', '1001']);

  expect(listInvitedNames(cli)).toEqual(['Priya Nair']);
});

it('rejects an unknown employee number', async ({ cli }) => {
  expect(await cli.runCommand(['invite', '--employee-number', '9'])).toMatchObject({
    exitCode: 1,
    statusLines: ['No employee has the number 9.'],
  });
});

it('reports that every employee has activated', async ({ cli }) => {
  expect(await cli.runCommand(['invite'])).toMatchObject({
    exitCode: 0,
    resultLines: ['Every current employee has activated, so there is nobody to invite.'],
  });
});
