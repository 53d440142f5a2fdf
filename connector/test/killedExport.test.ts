import { utimesSync } from 'node:fs';

import { expect } from 'vitest';

import { listTimesheets, syncWorkPeriod } from '../../backend/test/support/clockRequests';
import { it } from './support/fixtures';
import { EXPORT_ARGUMENTS, importOutbox } from './support/outbox';

const STEPS = [
  'pulling the batch',
  'staging timesheets',
  'staging work periods',
  'staging clock events',
  'writing the marker',
  'renaming timesheets',
  'renaming work periods',
  'renaming clock events',
  'writing the ledger',
  'renaming the ledger',
  'acknowledging',
  'removing the marker',
  'pulling nothing',
  'staging exceptions',
  'renaming exceptions',
];

function runExportUntilStep(computer, stepNumber) {
  return computer.runProcess(EXPORT_ARGUMENTS, {
    NODE_OPTIONS: '--import tsx --import ./connector/test/support/killAfterStep.ts',
    KILL_AFTER_STEP: String(stepNumber),
  });
}

it.for(STEPS)(
  'delivers every record once when killed after %s',
  async (step, { computer, employee }) => {
    await syncWorkPeriod(employee);
    expect(await runExportUntilStep(computer, STEPS.indexOf(step) + 1)).toMatchObject({
      exitCode: null,
    });
    const firstImport = importOutbox(computer);
    // Makes the killed run's lock stale without waiting.
    utimesSync(computer.getPath('.connector.lock'), 0, 0);

    await computer.runCommand(EXPORT_ARGUMENTS);

    const imports = [firstImport, importOutbox(computer)];
    const listRows = (prefix) => imports.flatMap((rowsByPrefix) => rowsByPrefix[prefix] ?? []);
    expect(listRows('timesheets')).toMatchObject([{ Hours: '7.5000' }]);
    expect(listRows('work-periods')).toHaveLength(1);
    expect(listRows('clock-events')).toHaveLength(3);
    expect(await listTimesheets(employee)).toMatchObject([{ status: 'exported' }]);
  },
);

it('exits normally when the kill step is past the last of STEPS', async ({
  computer,
  employee,
}) => {
  await syncWorkPeriod(employee);

  expect(await runExportUntilStep(computer, STEPS.length + 1)).toMatchObject({ exitCode: 0 });
});
