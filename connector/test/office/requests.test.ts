import { describe, expect } from 'vitest';

import {
  listLeaveRequests,
  requestLeave,
  sendLeaveDecision,
} from '../../../backend/test/support/leaveRequests';
import {
  postFilledShift,
  publishOfferedShift,
  requestShift,
  sendManagerDecision,
} from '../../../backend/test/support/rosterRequests';
import { it } from '../support/office';

it('declines a request with its reason', async ({ office, employee }) => {
  const { id } = await requestLeave(employee);

  await office.submitForm('/requests', { id, isApproved: 'false', reason: 'Stocktake' });

  expect(await listLeaveRequests(employee)).toMatchObject([
    { status: 'declined', reason: 'Stocktake' },
  ]);
});

it('reports a request that was decided elsewhere', async ({ office, connector, employee }) => {
  const request = await requestLeave(employee);
  await sendLeaveDecision(connector, request, 'declined');

  const page = await office.submitForm('/requests', { id: request.id, isApproved: 'true' });

  expect(page.text).toContain('was not sent, because the request was already declined');
});

it('keeps the reason while the server is unavailable', async ({ office, employee }) => {
  const { id } = await requestLeave(employee);
  await office.disconnect();

  const page = await office.submitForm('/requests', {
    id,
    isApproved: 'false',
    reason: 'Stocktake',
  });

  expect(page.getFieldValue('reason')).toBe('Stocktake');
});

describe('a shift that a manager filled', () => {
  async function markAsEntered(office) {
    const key = (await office.openPage('/requests')).getFieldValue('key');
    return office.submitForm('/manual-entries', {
      key,
      isEntered: 'true',
      returnPath: '/requests',
    });
  }

  it('is listed with its employee and manager', async ({ office, manager, employee }) => {
    await postFilledShift(manager, employee);

    expect((await office.openPage('/requests')).text).toContain(
      'Priya Nair takes this new shift Approved by Grace Chen',
    );
  });

  it('is omitted once it is marked as entered', async ({ office, manager, employee }) => {
    await postFilledShift(manager, employee);

    expect((await markAsEntered(office)).text).not.toContain('To put in your roster');
  });

  it('is listed again when it is cancelled', async ({ office, manager, employee }) => {
    const shift = await postFilledShift(manager, employee);
    await markAsEntered(office);

    await manager.post(`/posted-shifts/${shift.id}/cancellation`);

    expect((await office.openPage('/requests')).text).toContain('Cancelled. Take it out');
  });
});

describe("a manager's decision for a published shift", () => {
  it.for([
    ['approved', 'Tom Okafor covers for Priya Nair Approved by Grace Chen'],
    ['declined', 'Tom Okafor Grace Chen Too many hours'],
  ])(
    'is listed when %s',
    async ([status, expectedText], { office, manager, employee, colleague }) => {
      const request = await requestShift(colleague, await publishOfferedShift(employee));

      await sendManagerDecision(manager, request, status, 'Too many hours');

      expect((await office.openPage('/requests')).text).toContain(expectedText);
    },
  );

  it('is reported to a later decision', async ({ office, manager, employee, colleague }) => {
    const request = await requestShift(colleague, await publishOfferedShift(employee));
    await sendManagerDecision(manager, request, 'declined');

    const page = await office.submitForm('/requests', { id: request.id, isApproved: 'true' });

    expect(page.text).toContain('because Grace Chen had already declined it in the app');
  });
});
