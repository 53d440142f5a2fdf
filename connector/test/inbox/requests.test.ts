import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { requestAddressChange } from '../../../backend/test/support/exportRequests';
import {
  listLeaveRequests,
  PART_DAY,
  requestLeave,
} from '../../../backend/test/support/leaveRequests';
import { listItems } from '../../../backend/test/support/listItems';
import {
  publishAvailableShift,
  publishOfferedShift,
  publishUpcomingShift,
  requestShift,
} from '../../../backend/test/support/rosterRequests';
import { it } from '../support/fixtures';
import { importOutbox } from '../support/outbox';

function syncDecisions(cli, rows, ...options) {
  return cli.syncFile('requests.csv', ['Request ID,Decision', ...rows], ...options);
}

function listDetailChanges(employee) {
  return listItems(employee, '/detail-changes');
}

describe('a requests file in the outbox', () => {
  it('describes each request', async ({ cli, employee }) => {
    await employee.post('/detail-changes', { fields: { lastName: 'Shah', address: '2 New St' } });
    await requestShift(employee, await publishAvailableShift(employee));

    await cli.runCommand(['sync']);

    expect(importOutbox(cli).requests).toMatchObject([
      {
        Kind: 'Detail change',
        Details: 'Last name: Shah (was Nair); Address: 2 New St (was empty)',
        Decision: '',
        Reason: '',
      },
      { Kind: 'Shift request', Details: '11 Mar 2027 09:00 to 17:00, Barista, Harbour St' },
    ]);
  });

  it('describes leave and unavailable times', async ({ cli, employee }) => {
    await requestLeave(employee, { note: 'Wedding' });
    await requestLeave(employee, { ...PART_DAY, type: 'Exam', start: '2027-04-02' });

    await cli.runCommand(['sync']);

    expect(importOutbox(cli).requests).toMatchObject([
      { Kind: 'Leave request', Details: 'Annual leave, 30 Mar 2027 to 2 Apr 2027. Note: Wedding' },
      { Kind: 'Leave request', Details: 'Unavailable, Exam, 2 Apr 2027, 13:00 to 18:00' },
    ]);
  });

  it('describes clashes with leave', async ({ cli, employee }) => {
    await requestShift(employee, await publishAvailableShift(employee));
    await requestLeave(employee, { start: '2027-03-11', end: '2027-03-11' });

    await cli.runCommand(['sync']);

    expect(importOutbox(cli).requests[0].Details).toBe(
      '11 Mar 2027 09:00 to 17:00, Barista, Harbour St. Clashes with a request for Annual leave, 11 Mar 2027',
    );
  });

  it('includes the owner of a covered shift', async ({ cli, employee, colleague }) => {
    await requestShift(colleague, await publishOfferedShift(employee));

    await cli.runCommand(['sync']);

    expect(importOutbox(cli).requests).toMatchObject([
      {
        'First name': 'Tom',
        Details: `Cover for Priya Nair (${employee.externalId}): 11 Mar 2027 09:00 to 17:00, Barista, Harbour St`,
      },
    ]);
  });
});

describe('a requests file in the inbox', () => {
  it('puts approved leave on the roster', async ({ cli, employee }) => {
    const { id } = await requestLeave(employee);

    await syncDecisions(cli, [`${id},Yes`]);

    expect(await listItems(employee, '/leave-blocks?from=2027-03-01&to=2027-04-30')).toMatchObject([
      { start: '2027-03-30', end: '2027-04-02' },
    ]);
  });

  it('declines a leave request with its reason', async ({ cli, employee }) => {
    const { id } = await requestLeave(employee);

    await cli.syncFile('requests.csv', ['Request ID,Decision,Reason', `${id},no,Easter`]);

    expect(await listLeaveRequests(employee)).toMatchObject([
      { status: 'declined', reason: 'Easter' },
    ]);
  });

  it('is read as UTF-8 whatever the configured encoding', async ({ cli, employee }) => {
    cli.writeConfiguration({ encoding: 'utf-16le' });
    await requestAddressChange(employee);
    await cli.runCommand(['sync']);
    const [name] = cli.listFiles('outbox');

    const result = await cli.syncFile(
      name,
      cli.readFile(`outbox/${name}`).replace(',,\r\n', ',yes,\r\n'),
    );

    expect(result).toMatchObject({ exitCode: 0, details: [] });
    expect(await listDetailChanges(employee)).toMatchObject([{ status: 'accepted' }]);
  });

  it('is rejected in another encoding, without advice to set one', async ({ cli }) => {
    const { details } = await cli.syncFile('requests.csv', Buffer.from('Zoë,', 'latin1'));

    expect(details).toEqual(['The file is not utf-8 text. Save it as "CSV UTF-8".']);
  });

  it('accepts the same file again with more decisions', async ({ cli, employee, colleague }) => {
    const firstChange = await requestAddressChange(employee);
    const secondChange = await requestAddressChange(colleague);

    const results = [
      await syncDecisions(cli, [`${firstChange.id},yes`, `${secondChange.id},`]),
      await syncDecisions(cli, [`${firstChange.id},yes`, `${secondChange.id},no`]),
    ];

    expect(results).toMatchObject([
      { summary: 'requests.csv: 1 decision sent, 0 skipped, 1 left undecided.' },
      { summary: 'requests.csv: 2 decisions sent, 0 skipped, 0 left undecided.' },
    ]);
    expect(await listDetailChanges(colleague)).toMatchObject([{ status: 'rejected' }]);
  });

  it.for([
    ['an unknown id', `${randomUUID()},yes`, 'is not a request that Shiftlark knows'],
    ['a malformed id', '42,yes', 'is not a request that Shiftlark knows'],
    ['an invalid decision', `${randomUUID()},maybe`, '"maybe" must be yes or no'],
  ])('decides nothing when a row has %s', async ([, row, expectedText], { cli, employee }) => {
    const { id } = await requestAddressChange(employee);

    const result = await syncDecisions(cli, [`${id},yes`, row]);

    expect(result).toMatchObject({
      exitCode: 1,
      details: expect.arrayContaining([expect.stringContaining(expectedText)]),
    });
    expect(await listDetailChanges(employee)).toMatchObject([{ status: 'pending' }]);
  });

  it('is rejected when it gives one shift to two employees', async ({
    cli,
    employee,
    colleague,
  }) => {
    const shift = await publishAvailableShift(employee);
    const requests = [await requestShift(employee, shift), await requestShift(colleague, shift)];

    const { details } = await syncDecisions(
      cli,
      requests.map(({ id }) => `${id},yes`),
    );

    expect(details).toContain(
      'Row 3, Decision: "yes" gives away the same shift as row 2. Say yes to only one.',
    );
  });

  it('skips a withdrawn request', async ({ cli, employee }) => {
    const { id } = await requestShift(employee, await publishAvailableShift(employee));
    await employee.post(`/shift-requests/${id}/withdrawal`);

    expect(await syncDecisions(cli, [`${id},yes`])).toEqual({
      exitCode: 0,
      summary: 'requests.csv: 0 decisions sent, 1 skipped, 0 left undecided.',
      details: ['Row 2, Decision: "yes" was skipped, because the request was already withdrawn.'],
    });
  });

  it('skips an approval that the server rejects', async ({ cli, connector, employee }) => {
    const { id } = await requestShift(employee, await publishAvailableShift(employee));
    await publishUpcomingShift(connector, employee, { externalId: 'S2' });

    const { details } = await syncDecisions(cli, [`${id},yes`]);

    expect(details).toContain(
      'Row 2, Decision: "yes" was skipped, because the employee has another shift at that time.',
    );
  });

  it('decides nothing in a dry run', async ({ cli, employee }) => {
    const { id } = await requestAddressChange(employee);

    const { details } = await syncDecisions(cli, [`${id},yes`], '--dry-run');

    expect(details).toEqual([
      'requests.csv: 1 decision would be sent, 0 skipped, 0 left undecided.',
    ]);
    expect(await listDetailChanges(employee)).toMatchObject([{ status: 'pending' }]);
  });
});
