import { describe, expect } from 'vitest';

import { syncWorkPeriod } from '../../../backend/test/support/clockRequests';
import { publishTestEmployee } from '../../../dev/harness/testAccounts';
import { itWithEmployee } from '../support/fixtures';
import { copyLatestExport, EXPORT_ARGUMENTS, writePayRules } from '../support/outbox';
import { ORDINARY, QUICKBOOKS_COMPANY } from '../support/payroll';

const QUICKBOOKS = { ...QUICKBOOKS_COMPANY, layout: 'quickbooks' };
const SAME_NAME_EMPLOYEE = { externalId: '1002', firstName: 'PRIYA', lastName: 'Nair' };

const it = itWithEmployee.extend({
  runExport: async ({ business, cli, numberedEmployee }, use) => {
    await publishTestEmployee(business, SAME_NAME_EMPLOYEE);
    await syncWorkPeriod(numberedEmployee);
    writePayRules(cli, { categories: [ORDINARY] });
    await use((payroll) => {
      cli.writeConfiguration({ payroll });
      return cli.runCommand(EXPORT_ARGUMENTS);
    });
  },
});

describe('a name that an employee without hours also has', () => {
  it('rejects a QuickBooks export', async ({ runExport }) => {
    const { exitCode, statusLines } = await runExport(QUICKBOOKS);

    expect(exitCode).toBe(1);
    expect(statusLines.join('\n')).toContain('"Priya Nair", because another employee has it too');
  });

  it('is exported when employeeNames renames the other employee', async ({ runExport }) => {
    const result = await runExport({ ...QUICKBOOKS, employeeNames: { 1002: 'Priya K Nair' } });

    expect(result.exitCode).toBe(0);
  });

  it('is excluded from a QuickBooks copy', async ({ cli, runExport }) => {
    await runExport(QUICKBOOKS_COMPANY);

    await copyLatestExport(cli, '--layout', 'quickbooks');

    const fileNames = cli.listFiles('copies/quickbooks').join();
    expect(fileNames).toContain('COPY-pay-adjustments');
    expect(fileNames).not.toContain('.iif');
  });
});
