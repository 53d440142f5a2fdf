import { describe, expect } from 'vitest';

import { it } from '../support/fixtures';
import {
  buildLeaveBlock,
  LEAVE_WEEK,
  publishLeaveBlocks,
  requestLeave,
  sendLeaveDecision,
} from '../support/leaveRequests';
import { listItems } from '../support/listItems';
import { listStoredNotifications } from '../support/notifications';

function listChangedLeave(employee) {
  return listItems(employee, '/changed-leave-blocks');
}

function publishLeave(employee, overrides = {}) {
  return publishLeaveBlocks(employee.business.connector, [buildLeaveBlock(employee, overrides)]);
}

describe('added leave', () => {
  it('is marked', async ({ employee }) => {
    await publishLeave(employee);

    expect(await listChangedLeave(employee)).toMatchObject([
      { unacknowledgedChange: { previous: null } },
    ]);
  });

  it('notifies its employee once, without its type', async ({ api, employee }) => {
    await publishLeave(employee);
    await publishLeave(employee);

    expect(await listStoredNotifications(api, employee, 'roster_change')).toMatchObject([
      { title: 'Leave added', body: 'Tue 30 March – Fri 2 April', target: { view: 'changes' } },
    ]);
  });

  it('loses its mark when it is acknowledged', async ({ employee }) => {
    await publishLeave(employee);
    const [{ unacknowledgedChange }] = await listChangedLeave(employee);

    await employee.post('/roster-changes/acknowledgement', {
      changeIds: [unacknowledgedChange.id],
    });

    expect(await listChangedLeave(employee)).toEqual([]);
  });

  it('notifies nobody when it has ended', async ({ api, employee }) => {
    await publishLeave(employee, { start: '2027-03-01', end: '2027-03-09' });

    expect(await listStoredNotifications(api, employee, 'roster_change')).toEqual([]);
  });

  it('sends only the approval when it grants a request', async ({ employee }) => {
    await requestLeave(employee);

    await publishLeave(employee);

    expect(await listItems(employee, '/notifications')).toMatchObject([
      { title: 'Leave approved' },
    ]);
  });
});

describe.for([
  ['Leave changed', { end: '2027-03-31' }, false],
  ['Leave cancelled', { cancelled: true }, true],
])('%s', ([title, overrides, isCancelled]) => {
  it('is marked with its previous dates', async ({ employee }) => {
    await publishLeave(employee);

    await publishLeave(employee, overrides);

    expect(await listChangedLeave(employee)).toMatchObject([
      { isCancelled, unacknowledgedChange: { previous: { end: '2027-04-02' } } },
    ]);
  });

  it('notifies its employee', async ({ api, employee }) => {
    await publishLeave(employee);

    await publishLeave(employee, overrides);

    expect(await listStoredNotifications(api, employee, 'roster_change')).toContainEqual(
      expect.objectContaining({ title }),
    );
  });
});

it('does not mark approved leave that is published in two parts', async ({
  connector,
  employee,
}) => {
  await sendLeaveDecision(connector, await requestLeave(employee), 'approved');
  const rows = [
    buildLeaveBlock(employee, { end: '2027-03-31' }),
    buildLeaveBlock(employee, { externalId: 'L2', start: '2027-04-01' }),
  ];

  await publishLeaveBlocks(connector, rows, LEAVE_WEEK);

  expect(await listChangedLeave(employee)).toEqual([]);
});
