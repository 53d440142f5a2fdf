import { describe, expect } from 'vitest';

import { syncWorkPeriod } from '../../../backend/test/support/clockRequests';
import { submitCorrection } from '../../../backend/test/support/correctionRequests';
import { it } from '../support/fixtures';
import {
  copyLatestExport,
  importOutbox,
  readRows,
  runAndImport,
  writePayRules,
} from '../support/outbox';
import { ORDINARY } from '../support/payroll';

function readCopy(cli, importPrefix, prefix = importPrefix) {
  const directory = `copies/${importPrefix}`;
  const fileName = cli.listFiles(directory).find((name) => name.startsWith(`COPY-${prefix}`));
  return readRows(cli, `${directory}/${fileName}`);
}

it('lists exports, newest first', async ({ api, cli, employee, manager }) => {
  writePayRules(cli, { categories: [ORDINARY] });
  await syncWorkPeriod(employee);
  await runAndImport(cli);
  api.setCurrentTime('2027-03-10T08:00:00.000Z');
  await submitCorrection(manager, { employeeId: employee.id });
  await runAndImport(cli);

  const { resultLines } = await cli.runCommand(['exports']);

  expect(resultLines.map((line) => line.replace(/^\w{8} {2}/, ''))).toEqual([
    '8 Mar 2027 to 9 Mar 2027, exported on 10 Mar 2027 at 19:00: 0.5000 hours in 1 timesheet, 1 adjustment.',
    '8 Mar 2027 to 9 Mar 2027, exported on 10 Mar 2027 at 18:00: 7.5000 hours in 1 timesheet.',
  ]);
});

describe('copy-export', () => {
  it('writes the original rows after the hours and rules have changed', async ({
    cli,
    employee,
    manager,
  }) => {
    writePayRules(cli, { categories: [ORDINARY] });
    await syncWorkPeriod(employee);
    const outbox = await runAndImport(cli);
    await submitCorrection(manager, { employeeId: employee.id });
    writePayRules(cli, { categories: [{ name: 'Renamed' }] });

    await copyLatestExport(cli);

    expect(readCopy(cli, 'pay-lines')).toEqual(outbox['pay-lines']);
  });

  it('writes another layout', async ({ cli, employee }) => {
    writePayRules(cli, { categories: [ORDINARY] });
    await syncWorkPeriod(employee);
    await runAndImport(cli);

    await copyLatestExport(cli, '--layout', 'totals');

    expect(readCopy(cli, 'totals')).toMatchObject([{ Ordinary: '7.50' }]);
  });

  it('writes a row that another layout cannot hold as an adjustment', async ({ cli, employee }) => {
    writePayRules(cli, { categories: [{ name: 'x'.repeat(32) }] });
    await syncWorkPeriod(employee);
    await runAndImport(cli);

    await copyLatestExport(cli, '--layout', 'myob');

    expect(readCopy(cli, 'myob', 'pay-adjustments')).toMatchObject([{ Hours: '7.5000' }]);
  });

  it('rejects a new encoding that cannot hold a row of the original layout', async ({
    cli,
    employee,
  }) => {
    writePayRules(cli, { categories: [{ name: 'Đêm' }] });
    cli.writeConfiguration({ payroll: { layout: 'myob', encoding: 'utf-8' } });
    await syncWorkPeriod(employee);
    await runAndImport(cli);
    cli.writeConfiguration({ payroll: { layout: 'myob' } });

    expect(await copyLatestExport(cli)).toMatchObject({
      exitCode: 1,
      statusLines: [expect.stringContaining('windows-1252 lacks')],
    });
  });

  it('writes nothing to the outbox', async ({ cli, employee }) => {
    await syncWorkPeriod(employee);
    await runAndImport(cli);

    expect(await copyLatestExport(cli)).toMatchObject({ exitCode: 0 });
    expect(importOutbox(cli)).toEqual({});
  });

  it('rejects a layout that needs categories for an export without them', async ({
    cli,
    employee,
  }) => {
    await syncWorkPeriod(employee);
    await runAndImport(cli);

    expect(await copyLatestExport(cli, '--layout', 'myob')).toMatchObject({
      exitCode: 1,
      statusLines: [expect.stringContaining('made without pay rules')],
    });
  });

  it('rejects an unknown id', async ({ cli }) => {
    expect(await cli.runCommand(['copy-export', '--id', 'abc'])).toMatchObject({
      exitCode: 1,
      statusLines: [expect.stringContaining('Run exports to list them')],
    });
  });
});
