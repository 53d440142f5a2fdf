import { describe, expect } from 'vitest';

import {
  publishOfferedShift,
  publishUpcomingShift,
  requestShift,
  sendConnectorDecision,
  sendManagerDecision,
} from '../../../backend/test/support/rosterRequests';
import { it as baseIt } from '../support/fixtures';
import { runAndImport } from '../support/outbox';

const it = baseIt.extend({
  request: async ({ employee, colleague }, use) =>
    use(await requestShift(colleague, await publishOfferedShift(employee))),
});

describe('the shift-decisions file', () => {
  it("holds a manager's approval", async ({ cli, manager, request }) => {
    await sendManagerDecision(manager, request, 'approved');

    expect((await runAndImport(cli, ['sync']))['shift-decisions']).toMatchObject([
      {
        Decision: 'Approved',
        'First name': 'Tom',
        Date: '2027-03-11',
        'Cover for': 'Priya Nair',
        'Decided by': 'Grace Chen',
        'Shift ID': 'S1',
      },
    ]);
  });

  it('holds a decline with its reason', async ({ cli, manager, request }) => {
    await sendManagerDecision(manager, request, 'declined', 'Too many hours');

    expect((await runAndImport(cli, ['sync']))['shift-decisions']).toMatchObject([
      { Decision: 'Declined', Reason: 'Too many hours' },
    ]);
  });

  it('marks an approval that a publish has replaced', async ({
    cli,
    connector,
    manager,
    request,
  }) => {
    await sendManagerDecision(manager, request, 'approved');

    await publishUpcomingShift(connector, null);

    expect((await runAndImport(cli, ['sync']))['shift-decisions']).toMatchObject([
      { Decision: 'Approved, then changed' },
    ]);
  });

  it('is not written again when the approval is published', async ({
    cli,
    connector,
    manager,
    colleague,
    request,
  }) => {
    await sendManagerDecision(manager, request, 'approved');
    await runAndImport(cli, ['sync']);

    await publishUpcomingShift(connector, colleague);

    expect(await runAndImport(cli, ['sync'])).toEqual({});
  });

  it("omits the connector's decision", async ({ cli, connector, request }) => {
    await sendConnectorDecision(connector, request, 'approved');

    expect(await runAndImport(cli, ['sync'])).toEqual({});
  });
});

it("skips a requests file's decision that follows a manager's", async ({
  cli,
  manager,
  request,
}) => {
  await sendManagerDecision(manager, request, 'approved');
  await runAndImport(cli, ['sync']);

  const result = await cli.syncFile('requests.csv', ['Request ID,Decision', `${request.id},no`]);

  expect(result).toMatchObject({
    summary: 'requests.csv: 0 decisions sent, 1 skipped, 0 left undecided.',
    details: [
      'Row 2, Decision: "no" was skipped, because Grace Chen had already approved it in the app.',
    ],
  });
});
