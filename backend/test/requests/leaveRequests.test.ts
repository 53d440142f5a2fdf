import { describe, expect } from 'vitest';

import { createTestEmployee } from '../../../dev/harness/testAccounts';
import { exportRecords } from '../support/exportRequests';
import { it } from '../support/fixtures';
import {
  buildLeaveRequest,
  listLeaveBlocks,
  listLeaveRequests,
  PART_DAY,
  requestLeave,
  sendLeaveDecision,
} from '../support/leaveRequests';
import { listStoredNotifications } from '../support/notifications';

function withdrawRequest(employee, request) {
  return employee.post(`/leave-requests/${request.id}/withdrawal`);
}

describe('POST /leave-requests', () => {
  it('stores a pending request and no block', async ({ employee }) => {
    await requestLeave(employee, { note: 'Wedding' });

    expect(await listLeaveRequests(employee)).toMatchObject([
      { status: 'pending', note: 'Wedding' },
    ]);
    expect(await listLeaveBlocks(employee)).toEqual([]);
  });

  it('stores one request for concurrent retries', async ({ employee }) => {
    const input = buildLeaveRequest();

    await Promise.all([requestLeave(employee, input), requestLeave(employee, input)]);

    expect(await listLeaveRequests(employee)).toHaveLength(1);
  });

  it('rejects a used id with different values', async ({ employee }) => {
    const { id } = await requestLeave(employee);

    const response = await employee.post('/leave-requests', buildLeaveRequest({ id, note: 'New' }));

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  it('rejects an overlap with a pending request', async ({ employee }) => {
    await requestLeave(employee);

    const response = await employee.post(
      '/leave-requests',
      buildLeaveRequest({ start: '2027-04-02', end: '2027-04-09' }),
    );

    expect(response).toMatchObject({ status: 409, body: { code: 'leave_overlap' } });
  });

  it.for([
    ['Annual leave', 409],
    ['Sick leave', 200],
  ])(
    'for %s during approved annual leave returns %i',
    async ([type, expectedStatus], { connector, employee }) => {
      await sendLeaveDecision(connector, await requestLeave(employee), 'approved');

      const response = await employee.post(
        '/leave-requests',
        buildLeaveRequest({ type, start: '2027-04-02' }),
      );

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('rejects a time within the pending night of the previous date', async ({ employee }) => {
    await requestLeave(employee, { ...PART_DAY, startTime: '22:00', endTime: '06:00' });
    const morning = {
      start: '2027-04-03',
      end: '2027-04-03',
      startTime: '02:00',
      endTime: '04:00',
    };

    const response = await employee.post(
      '/leave-requests',
      buildLeaveRequest({ ...PART_DAY, ...morning }),
    );

    expect(response).toMatchObject({ status: 409, body: { code: 'leave_overlap' } });
  });

  it.for([
    ['2026-12-10', 200],
    ['2026-12-09', 400],
  ])('for a start backdated to %s returns %i', async ([start, expectedStatus], { employee }) => {
    const response = await employee.post('/leave-requests', buildLeaveRequest({ start }));

    expect(response.status).toBe(expectedStatus);
  });

  it('rejects dates after employmentEndDate', async ({ business }) => {
    const employee = await createTestEmployee(business, { employmentEndDate: '2027-04-01' });

    const response = await employee.post('/leave-requests', buildLeaveRequest());

    expect(response).toMatchObject({ status: 409, body: { code: 'employment_ended' } });
  });
});

describe('a decision', () => {
  it('creates one block, for a repeated approval', async ({ connector, employee }) => {
    const request = await requestLeave(employee, PART_DAY);

    await sendLeaveDecision(connector, request, 'approved');
    const retry = await sendLeaveDecision(connector, request, 'approved');

    expect(retry.status).toBe(200);
    expect(await listLeaveBlocks(employee)).toMatchObject([
      { start: '2027-03-30', startTime: '13:00', endTime: '18:00' },
    ]);
  });

  it('creates a block with the times of part-day leave', async ({ connector, employee }) => {
    const request = await requestLeave(employee, { startTime: '09:00', endTime: '12:00' });

    await sendLeaveDecision(connector, request, 'approved');

    expect(await listLeaveBlocks(employee)).toMatchObject([{ kind: 'leave', endTime: '12:00' }]);
  });

  it('keeps the reason for a decline', async ({ connector, employee }) => {
    await sendLeaveDecision(connector, await requestLeave(employee), 'declined', 'Easter');

    expect(await listLeaveRequests(employee)).toMatchObject([
      { status: 'declined', reason: 'Easter' },
    ]);
  });

  it('creates no block for a decline', async ({ connector, employee }) => {
    await sendLeaveDecision(connector, await requestLeave(employee), 'declined');

    expect(await listLeaveBlocks(employee)).toEqual([]);
  });

  it('notifies the employee', async ({ api, connector, employee }) => {
    await sendLeaveDecision(connector, await requestLeave(employee), 'approved');

    expect(await listStoredNotifications(api, employee, 'request_update')).toMatchObject([
      {
        title: 'Leave approved',
        body: 'Tue 30 March – Fri 2 April',
        target: { kind: 'roster', date: '2027-03-30' },
      },
    ]);
  });
});

describe('a withdrawal', () => {
  it('exports the request again', async ({ connector, employee }) => {
    const request = await requestLeave(employee);
    await exportRecords(connector, 'leaveRequests');

    await withdrawRequest(employee, request);

    expect(await exportRecords(connector, 'leaveRequests')).toMatchObject([
      { employeeExternalId: employee.externalId, status: 'withdrawn' },
    ]);
  });
});
