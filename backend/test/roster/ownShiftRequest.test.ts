import { describe, expect } from 'vitest';

import { createTestEmployee } from '../../../dev/harness/testAccounts';
import { it } from '../support/fixtures';
import { postShift, requestShift, sendManagerDecision } from '../support/rosterRequests';

describe("a manager's approval of their own shift request", () => {
  it('is refused when the business has another manager', async ({ business, manager }) => {
    await createTestEmployee(business, { role: 'manager' });
    const request = await requestShift(manager, await postShift(manager));

    const response = await sendManagerDecision(manager, request, 'approved');

    expect(response).toMatchObject({ status: 403, body: { code: 'own_request' } });
  });

  it('succeeds for the only manager', async ({ manager }) => {
    const request = await requestShift(manager, await postShift(manager));

    expect(await sendManagerDecision(manager, request, 'approved')).toMatchObject({ status: 200 });
  });
});
