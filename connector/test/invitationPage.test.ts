import { setImmediate } from 'node:timers/promises';

import { expect, it } from 'vitest';

import { renderInvitationPage } from '../src/invitations/invitationPage';

const BUSINESS = { name: 'Harbour Cafe', code: 'HARBOUR', timezone: 'Australia/Sydney' };
const INVITATION = {
  employee: { externalId: '1001', firstName: 'Priya', lastName: 'Nair' },
  activationCode: 'ABCD-EFGH',
  expiresAt: '2027-03-17T00:00:00.000Z',
};

it('yields to the event loop between invitations', async () => {
  const page = renderInvitationPage('http://127.0.0.1', BUSINESS, [INVITATION, INVITATION]);

  expect(await Promise.race([page, setImmediate('other task')])).toBe('other task');
});
