import { describe, expect } from 'vitest';

import {
  createApprovedBlock,
  endSeries,
  listLeaveRequests,
  requestLeave,
  sendLeaveDecision,
  SERIES,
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

it('shows the hours of part-day leave', async ({ office, employee }) => {
  await requestLeave(employee, { startTime: '09:00', endTime: '11:30' });

  expect((await office.openPage('/requests')).text).toContain('4 days · 10.00 hours');
});

it('counts only the dates of a repeating request', async ({ office, employee }) => {
  await requestLeave(employee, SERIES);

  expect((await office.openPage('/requests')).text).toContain('12 days');
});

it('omits a colleague who is unavailable on other weekdays', async ({
  office,
  manager,
  employee,
}) => {
  await createApprovedBlock(manager, SERIES);
  await requestLeave(employee, { start: '2027-03-31', end: '2027-03-31' });

  expect((await office.openPage('/requests')).text).toContain('Also away Nobody');
});

describe('an ended unavailable time', () => {
  async function createEndedSeries(employee) {
    await createApprovedBlock(employee, SERIES);
    await endSeries(employee, '2027-03-25');
  }

  it('is listed with its employee and weekdays', async ({ office, employee }) => {
    await createEndedSeries(employee);

    expect((await office.openPage('/requests')).text).toMatch(
      /Available again.*Priya Nair Tuesdays and Thursdays/,
    );
  });

  it('is omitted once it is marked as entered', async ({ office, employee }) => {
    await createEndedSeries(employee);

    expect((await office.markAsEntered('/requests')).text).not.toContain('Available again');
  });
});

describe('a shift that a manager filled', () => {
  it('is listed with its employee and manager', async ({ office, manager, employee }) => {
    await postFilledShift(manager, employee);

    expect((await office.openPage('/requests')).text).toMatch(
      /To put in your roster.*Priya Nair takes this new shift Approved by Grace Chen/,
    );
  });

  it('is omitted once it is marked as entered', async ({ office, manager, employee }) => {
    await postFilledShift(manager, employee);

    expect((await office.markAsEntered('/requests')).text).not.toContain('To put in your roster');
  });

  it('is listed again when it is cancelled', async ({ office, manager, employee }) => {
    const shift = await postFilledShift(manager, employee);
    await office.markAsEntered('/requests');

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
});
