import * as argon2 from '@node-rs/argon2';
import { expect, vi } from 'vitest';

import { issueActivationCode } from '../../../dev/harness/accounts';
import { publishTestEmployee } from '../../../dev/harness/testAccounts';
import { it } from '../support/fixtures';

vi.mock('@node-rs/argon2', { spy: true });

it.for(['UNKNOWN', 'INVITED'])(
  'runs Argon2 once for the username %s, which has no password',
  async (username, { api, business }) => {
    await publishTestEmployee(business, { externalId: 'INVITED' });
    await issueActivationCode(business, 'INVITED');
    vi.mocked(argon2.hash).mockClear();

    await api.anonymous.post('/auth/sign-in', {
      businessCode: business.code,
      username,
      password: 'any-password',
    });

    expect(argon2.hash).toHaveBeenCalledOnce();
  },
);
