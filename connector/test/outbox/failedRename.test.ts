import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';

import { expect, onTestFinished } from 'vitest';

import { syncWorkPeriod } from '../../../backend/test/support/clockRequests';
import { it } from '../support/fixtures';
import { EXPORT_ARGUMENTS } from '../support/outbox';

/** Fails renames to `fileName`, as Windows does while it is open. Returns the unlock function. */
function lockFile(fileName, maxFailureCount = Infinity) {
  let failureCount = 0;
  const { rename } = fs;
  function setRename(implementation) {
    fs.rename = implementation;
    syncBuiltinESMExports();
  }
  setRename(async (source, path) => {
    if (!path.endsWith(fileName) || failureCount === maxFailureCount) return rename(source, path);
    failureCount += 1;
    throw Object.assign(new Error('EPERM'), { code: 'EPERM', syscall: 'rename' });
  });
  onTestFinished(() => setRename(rename));
  return () => setRename(rename);
}

it('retries a ledger rename', async ({ cli, employee }) => {
  await syncWorkPeriod(employee);
  lockFile('2027-03-08.json', 1);

  const { exitCode } = await cli.runCommand(EXPORT_ARGUMENTS);

  expect(exitCode).toBe(0);
});

it("reports the whole batch's totals after a partly renamed ledger", async ({ cli, employee }) => {
  await syncWorkPeriod(employee);
  await syncWorkPeriod(employee, { date: '2027-03-09' });
  const unlockFile = lockFile('2027-03-09.json');
  expect(await cli.runCommand(EXPORT_ARGUMENTS)).toMatchObject({ exitCode: 1 });
  unlockFile();

  const { resultLines } = await cli.runCommand(EXPORT_ARGUMENTS);

  expect(resultLines).toContain('Exported 15.0000 hours in 2 timesheets.');
});
