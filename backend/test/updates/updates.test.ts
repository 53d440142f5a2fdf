import { buildClockEvent } from '@shiftlark/domain/testing/clockEventBuilders';
import { describe, expect } from 'vitest';

import { requireSuccess } from '../../../dev/harness/apiClient';
import { syncClockEvents, syncWorkPeriod } from '../support/clockRequests';
import { submitCorrection } from '../support/correctionRequests';
import { updateEmployee } from '../support/employeeRequests';
import { pullBatch } from '../support/exportRequests';
import { it } from '../support/fixtures';
import { buildLeaveBlock, publishLeaveBlocks, requestLeave } from '../support/leaveRequests';
import { sendMessage } from '../support/messageRequests';
import {
  buildPublishedLeaveBalance,
  buildPublishedPaySlip,
  publishLeaveBalances,
  publishPayRun,
} from '../support/payRequests';
import {
  acknowledgeChange,
  listUpcomingShifts,
  publishUpcomingShift,
} from '../support/rosterRequests';
import { publishWorkSites } from '../support/workSiteRequests';

const WORK_SITE = { location: 'Harbour St', lat: -33.8587, lng: 151.2086, radiusM: 150 };

function getUpdates(employee) {
  return requireSuccess(employee.get('/me/updates'));
}

/** Lists the record sets of `employee` whose revision `write` changes. */
async function listChangedSets(employee, write) {
  const { revisions: previousRevisions } = await getUpdates(employee);
  await write();
  const { revisions } = await getUpdates(employee);
  return Object.keys(revisions).filter((name) => revisions[name] !== previousRevisions[name]);
}

describe('the revisions of GET /me/updates', () => {
  it.for([
    [['clockEvents', 'timesheets'], (employee) => syncWorkPeriod(employee)],
    [
      ['rejectedEvents', 'timesheets'],
      (employee) => syncClockEvents(employee, [buildClockEvent({ kind: 'break_off' })]),
    ],
    [['timesheets'], (employee) => submitCorrection(employee)],
    [['timesheets', 'roster'], (employee, connector) => publishUpcomingShift(connector, employee)],
    [
      ['roster'],
      (employee, connector) => publishLeaveBlocks(connector, [buildLeaveBlock(employee)]),
    ],
    [['leaveRequests'], (employee) => requestLeave(employee)],
    [['workSites'], (_employee, connector) => publishWorkSites(connector, [WORK_SITE])],
    [
      ['paySlips'],
      (employee, connector) => publishPayRun(connector, [buildPublishedPaySlip(employee)]),
    ],
    [
      ['leaveBalances'],
      (employee, connector) =>
        publishLeaveBalances(connector, [buildPublishedLeaveBalance(employee)]),
    ],
    [
      ['detailChanges'],
      (employee) => employee.post('/detail-changes', { fields: { lastName: 'Shah' } }),
    ],
    [['messages'], (employee) => sendMessage(employee)],
  ])(
    'change for %j alone after a write to them',
    async ([expectedSets, write], { connector, employee }) => {
      const changedSets = await listChangedSets(employee, () => write(employee, connector));

      expect(changedSets).toEqual(expectedSets);
    },
  );

  it.for([{ tax: '260.00', net: '1700.00' }, { voided: true }])(
    'change when a pay slip is published again with %j',
    async (overrides, { connector, employee }) => {
      await publishPayRun(connector, [buildPublishedPaySlip(employee)]);

      const changedSets = await listChangedSets(employee, () =>
        publishPayRun(connector, [buildPublishedPaySlip(employee, overrides)]),
      );

      expect(changedSets).toEqual(['paySlips']);
    },
  );

  it('change when a shift moves to a colleague', async ({ connector, employee, colleague }) => {
    await publishUpcomingShift(connector, employee);

    const changedSets = await listChangedSets(employee, () =>
      publishUpcomingShift(connector, colleague),
    );

    expect(changedSets).toEqual(['timesheets', 'roster']);
  });

  it('change for workSites when a shift is added at a work site', async ({
    connector,
    employee,
  }) => {
    await publishWorkSites(connector, [WORK_SITE]);

    const changedSets = await listChangedSets(employee, () =>
      publishUpcomingShift(connector, employee),
    );

    expect(changedSets).toContain('workSites');
  });

  it('change when a shift change is acknowledged', async ({ connector, employee }) => {
    await publishUpcomingShift(connector, employee);
    await publishUpcomingShift(connector, employee, { role: 'Cashier' });
    const [shift] = await listUpcomingShifts(employee);

    const changedSets = await listChangedSets(employee, () => acknowledgeChange(employee, shift));

    expect(changedSets).toEqual(['roster']);
  });

  it('change when a new week moves the downloaded ranges', async ({ api, employee }) => {
    const changedSets = await listChangedSets(employee, () =>
      api.setCurrentTime('2027-03-15T00:00:00+11:00'),
    );

    expect(changedSets).toEqual(expect.arrayContaining(['timesheets', 'roster']));
  });

  it('stay the same when an unchanged roster is published again', async ({
    connector,
    employee,
  }) => {
    await publishUpcomingShift(connector, employee);

    const changedSets = await listChangedSets(employee, () =>
      publishUpcomingShift(connector, employee),
    );

    expect(changedSets).toEqual([]);
  });

  it('stay the same when a colleague clocks on and off', async ({ employee, colleague }) => {
    expect(await listChangedSets(employee, () => syncWorkPeriod(colleague))).toEqual([]);
  });
});

describe('the teamRoster revision of a manager', () => {
  it.for([
    ['a shift', (employee, connector) => publishUpcomingShift(connector, employee)],
    ['leave', (employee, connector) => publishLeaveBlocks(connector, [buildLeaveBlock(employee)])],
    ['a name', (employee) => updateEmployee(employee, { lastName: 'Shah' })],
  ])('changes with a publish of %s', async ([, write], { connector, employee, manager }) => {
    const changedSets = await listChangedSets(manager, () => write(employee, connector));

    expect(changedSets).toContain('teamRoster');
  });

  it('changes at midnight', async ({ api, manager }) => {
    const changedSets = await listChangedSets(manager, () =>
      api.setCurrentTime('2027-03-11T00:00:00+11:00'),
    );

    expect(changedSets).toContain('teamRoster');
  });

  it('stays the same when clock events are exported', async ({ connector, employee, manager }) => {
    await syncWorkPeriod(employee);

    expect(await listChangedSets(manager, () => pullBatch(connector))).not.toContain('teamRoster');
  });
});

describe('GET /me/updates', () => {
  it('returns the notification and unread count of a new message', async ({
    employee,
    manager,
  }) => {
    await sendMessage(manager, employee);

    expect(await getUpdates(employee)).toMatchObject({
      notifications: [{ type: 'message' }],
      unreadMessageCount: 1,
    });
  });
});

describe('GET /timesheet-records', () => {
  it('returns a timesheet with its events for the longest range', async ({ employee }) => {
    await syncWorkPeriod(employee);

    const response = await employee.get('/timesheet-records?from=2026-02-02&to=2027-03-08');

    expect(response.body).toMatchObject({
      clockEvents: [{ kind: 'shift_on' }, { kind: 'shift_off' }, { kind: 'auto_break' }],
      timesheets: [{ workedMinutes: 450 }],
    });
  });
});
