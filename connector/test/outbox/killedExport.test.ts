import { utimesSync } from 'node:fs';

import { build } from 'esbuild';
import { beforeAll } from 'vitest';

import { listTimesheets, syncWorkPeriod } from '../../../backend/test/support/clockRequests';
import { submitCorrection } from '../../../backend/test/support/correctionRequests';
import { REPOSITORY_DIRECTORY } from '../../../dev/harness/paths';
import { runNode } from '../../../dev/harness/runScript';
import { it } from '../support/fixtures';
import { EXPORT_ARGUMENTS, importOutbox, writePayRules } from '../support/outbox';
import { ORDINARY } from '../support/payroll';

const BUNDLE_PATH = 'connector/dist/killAfterStep.js';

const FILES = [
  'timesheets',
  'work periods',
  'pay lines',
  'pay adjustments',
  'the layout',
  'clock events',
  "the ledger's first date",
  "the ledger's second date",
  "the ledger's index",
  "the export's rows",
  "the export's summary",
];

const STEPS = [
  'writing the consumer id',
  'renaming the consumer id',
  'pulling the batch',
  ...FILES.map((file) => `staging ${file}`),
  'writing the manifest',
  'renaming the manifest',
  ...FILES.map((file) => `renaming ${file}`),
  'acknowledging',
  'removing the manifest',
  'writing exceptions',
  'renaming exceptions',
];

// Each test starts a process, and a bundle loads several times faster than 800 modules through tsx.
beforeAll(async () => {
  await build({
    absWorkingDir: REPOSITORY_DIRECTORY,
    entryPoints: ['connector/src/main.ts'],
    inject: ['connector/test/support/killAfterStep.ts'],
    outfile: BUNDLE_PATH,
    bundle: true,
    platform: 'node',
    format: 'esm',
    // These are CommonJS, and an ES module bundle has no `require` for Node's built-in modules.
    external: ['commander', 'iconv-lite', 'papaparse', 'proper-lockfile'],
  });
});

/** Exports one date in the pay period and one before it, with rules and a layout. */
async function runExportUntilStep(cli, employee, stepNumber) {
  await syncWorkPeriod(employee, { date: '2027-03-07' });
  await syncWorkPeriod(employee);
  writePayRules(cli, { categories: [ORDINARY] });
  cli.writeConfiguration({ payroll: { layout: 'myob' } });
  return runNode([BUNDLE_PATH, ...EXPORT_ARGUMENTS], {
    ...cli.environment,
    INIT_CWD: cli.directory,
    KILL_AFTER_STEP: String(stepNumber),
  });
}

it.concurrent.for(STEPS)(
  'delivers every record, and a later correction, once when killed after %s',
  async (step, { cli, employee, manager, expect }) => {
    const { exitCode } = await runExportUntilStep(cli, employee, STEPS.indexOf(step) + 1);
    const imports = [importOutbox(cli)];
    // Makes the killed run's lock stale without waiting.
    utimesSync(cli.getPath('.connector.lock'), 0, 0);

    await cli.runCommand(EXPORT_ARGUMENTS);
    imports.push(importOutbox(cli));
    await submitCorrection(manager, { employeeId: employee.id });
    await cli.runCommand(EXPORT_ARGUMENTS);
    imports.push(importOutbox(cli));

    const listRows = (prefix) => imports.flatMap((rowsByPrefix) => rowsByPrefix[prefix] ?? []);
    expect(exitCode).toBeNull();
    expect(listRows('timesheets').map((row) => row.Hours)).toEqual(['7.5000', '7.5000', '0.5000']);
    expect(listRows('work-periods')).toHaveLength(2);
    expect(listRows('pay-lines')).toMatchObject([{ Hours: '7.5000' }]);
    expect(listRows('myob')).toMatchObject([{ Units: '7.50' }]);
    expect(listRows('pay-adjustments')).toMatchObject([
      { Date: '2027-03-07', Category: 'Ordinary', Hours: '7.5000' },
      { Date: '2027-03-08', Category: 'Ordinary', Hours: '0.5000' },
    ]);
    expect(listRows('clock-events')).toHaveLength(6);
    expect(await listTimesheets(employee)).toMatchObject([{ status: 'exported' }]);
  },
);

it('exits normally when the kill step is past the last of STEPS', async ({
  cli,
  employee,
  expect,
}) => {
  const { exitCode } = await runExportUntilStep(cli, employee, STEPS.length + 1);

  expect(exitCode).toBe(0);
});
