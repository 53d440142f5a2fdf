import { describe, expect } from 'vitest';

import { syncWorkPeriod } from '../../../backend/test/support/clockRequests';
import { submitCorrection } from '../../../backend/test/support/correctionRequests';
import { it } from '../support/fixtures';
import { importOutbox, readRows, runAndImport, writePayRules } from '../support/outbox';
import { ORDINARY } from '../support/payroll';

async function copyLatestExport(computer, ...options) {
  const { resultLines } = await computer.runCommand(['exports']);
  const [id] = resultLines[0].split(' ');
  return computer.runCommand(['copy-export', '--id', id, ...options]);
}

function readCopy(computer, importPrefix, prefix = importPrefix) {
  const directory = `copies/${importPrefix}`;
  const fileName = computer.listFiles(directory).find((name) => name.startsWith(`COPY-${prefix}`));
  return readRows(computer, `${directory}/${fileName}`);
}

it('lists exports, newest first', async ({ api, computer, employee, manager }) => {
  writePayRules(computer, { categories: [ORDINARY] });
  await syncWorkPeriod(employee);
  await runAndImport(computer);
  api.setCurrentTime('2027-03-10T08:00:00.000Z');
  await submitCorrection(manager, { employeeId: employee.id });
  await runAndImport(computer);

  const { resultLines } = await computer.runCommand(['exports']);

  expect(resultLines.map((line) => line.replace(/^\w{8} {2}/, ''))).toEqual([
    '8 Mar 2027 to 9 Mar 2027, exported on 10 Mar 2027 at 19:00: 0.5000 hours in 1 timesheet, 1 adjustment.',
    '8 Mar 2027 to 9 Mar 2027, exported on 10 Mar 2027 at 18:00: 7.5000 hours in 1 timesheet.',
  ]);
});

describe('copy-export', () => {
  it('writes the original rows after the hours and rules have changed', async ({
    computer,
    employee,
    manager,
  }) => {
    writePayRules(computer, { categories: [ORDINARY] });
    await syncWorkPeriod(employee);
    const outbox = await runAndImport(computer);
    await submitCorrection(manager, { employeeId: employee.id });
    writePayRules(computer, { categories: [{ name: 'Renamed' }] });

    await copyLatestExport(computer);

    expect(readCopy(computer, 'pay-lines')).toEqual(outbox['pay-lines']);
  });

  it('writes another layout', async ({ computer, employee }) => {
    writePayRules(computer, { categories: [ORDINARY] });
    await syncWorkPeriod(employee);
    await runAndImport(computer);

    await copyLatestExport(computer, '--layout', 'totals');

    expect(readCopy(computer, 'totals')).toMatchObject([{ Ordinary: '7.50' }]);
  });

  it('writes a row that another layout cannot hold as an adjustment', async ({
    computer,
    employee,
  }) => {
    writePayRules(computer, { categories: [{ name: 'x'.repeat(32) }] });
    await syncWorkPeriod(employee);
    await runAndImport(computer);

    await copyLatestExport(computer, '--layout', 'myob');

    expect(readCopy(computer, 'myob', 'pay-adjustments')).toMatchObject([{ Hours: '7.5000' }]);
  });

  it('rejects a new encoding that cannot hold a row of the original layout', async ({
    computer,
    employee,
  }) => {
    writePayRules(computer, { categories: [{ name: 'Đêm' }] });
    computer.writeConfiguration({ payroll: { layout: 'myob', encoding: 'utf-8' } });
    await syncWorkPeriod(employee);
    await runAndImport(computer);
    computer.writeConfiguration({ payroll: { layout: 'myob' } });

    expect(await copyLatestExport(computer)).toMatchObject({
      exitCode: 1,
      statusLines: [expect.stringContaining('windows-1252 lacks')],
    });
  });

  it('writes nothing to the outbox', async ({ computer, employee }) => {
    await syncWorkPeriod(employee);
    await runAndImport(computer);

    expect(await copyLatestExport(computer)).toMatchObject({ exitCode: 0 });
    expect(importOutbox(computer)).toEqual({});
  });

  it('rejects a layout that needs categories for an export without them', async ({
    computer,
    employee,
  }) => {
    await syncWorkPeriod(employee);
    await runAndImport(computer);

    expect(await copyLatestExport(computer, '--layout', 'myob')).toMatchObject({
      exitCode: 1,
      statusLines: [expect.stringContaining('made without pay rules')],
    });
  });

  it('rejects an unknown id', async ({ computer }) => {
    expect(await computer.runCommand(['copy-export', '--id', 'abc'])).toMatchObject({
      exitCode: 1,
      statusLines: [expect.stringContaining('Run exports to list them')],
    });
  });
});
