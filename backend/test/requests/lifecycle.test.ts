import { describe, expect } from 'vitest';

import { listAuditEntries } from '../support/auditEntries';
import { submitCorrection } from '../support/correctionRequests';
import { requestAddressChange } from '../support/exportRequests';
import { it as baseIt } from '../support/fixtures';
import { requestLeave } from '../support/leaveRequests';
import { listStoredNotifications } from '../support/notifications';
import { publishAvailableShift, requestShift } from '../support/rosterRequests';

const DEFAULTS = {
  decider: 'connector',
  approvedStatus: 'approved',
  declinedStatus: 'declined',
  errorCode: 'request_not_pending',
};

const REQUEST_KINDS = [
  {
    ...DEFAULTS,
    name: 'shift_request',
    path: '/shift-requests',
    createRequest: async (employee) =>
      requestShift(employee, await publishAvailableShift(employee)),
  },
  { ...DEFAULTS, name: 'leave_request', path: '/leave-requests', createRequest: requestLeave },
  {
    ...DEFAULTS,
    name: 'detail_change',
    path: '/detail-changes',
    createRequest: requestAddressChange,
    approvedStatus: 'accepted',
    declinedStatus: 'rejected',
    errorCode: 'already_decided',
  },
  {
    ...DEFAULTS,
    name: 'correction',
    path: '/timesheet-corrections',
    createRequest: submitCorrection,
    decider: 'manager',
    errorCode: 'correction_not_pending',
  },
];

describe.each(REQUEST_KINDS)('the lifecycle of a $name', (kind) => {
  const { name, path, approvedStatus, declinedStatus, errorCode } = kind;
  const it = baseIt.extend({
    request: async ({ employee }, use) => use(await kind.createRequest(employee)),
    sendDecision: ({ connector, manager, request }, use) => {
      const [client, prefix] =
        kind.decider === 'manager' ? [manager, ''] : [connector, '/connector'];
      return use((status) =>
        client.post(`${prefix}${path}/${request.id}/decision`, { status, reason: 'Checked' }),
      );
    },
    sendWithdrawal: ({ employee, request }, use) =>
      use(() => employee.post(`${path}/${request.id}/withdrawal`)),
  });

  it.for([approvedStatus, declinedStatus])(
    'returns 200 when the decision %s is repeated',
    async (status, { sendDecision }) => {
      await sendDecision(status);

      expect(await sendDecision(status)).toMatchObject({ status: 200, body: { status } });
    },
  );

  it('notifies the employee once for concurrent approvals', async ({
    api,
    employee,
    sendDecision,
  }) => {
    await Promise.all([sendDecision(approvedStatus), sendDecision(approvedStatus)]);

    expect(await listStoredNotifications(api, employee, 'request_update')).toHaveLength(1);
  });

  it('writes one audit entry for concurrent approvals', async ({ api, business, sendDecision }) => {
    await Promise.all([sendDecision(approvedStatus), sendDecision(approvedStatus)]);

    expect(await listAuditEntries(api, business, `${name}.${approvedStatus}`)).toHaveLength(1);
  });

  it('returns 409 for the opposite decision', async ({ sendDecision }) => {
    await sendDecision(approvedStatus);

    const response = await sendDecision(declinedStatus);

    expect(response).toMatchObject({ status: 409, body: { code: errorCode } });
  });

  it('returns 200 for a repeated withdrawal', async ({ sendWithdrawal }) => {
    await sendWithdrawal();

    expect(await sendWithdrawal()).toMatchObject({ status: 200, body: { status: 'withdrawn' } });
  });

  it('returns 409 for a decision after a withdrawal', async ({ sendDecision, sendWithdrawal }) => {
    await sendWithdrawal();

    const response = await sendDecision(approvedStatus);

    expect(response).toMatchObject({ status: 409, body: { code: errorCode } });
  });

  it('returns 409 for a withdrawal after a decision', async ({ sendDecision, sendWithdrawal }) => {
    await sendDecision(approvedStatus);

    expect(await sendWithdrawal()).toMatchObject({ status: 409, body: { code: errorCode } });
  });
});
