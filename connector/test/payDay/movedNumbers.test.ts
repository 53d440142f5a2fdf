import { describe, expect } from 'vitest';

import { syncWorkPeriod } from '../../../backend/test/support/clockRequests';
import { submitCorrection } from '../../../backend/test/support/correctionRequests';
import { activateEmployee } from '../../../dev/harness/accounts';
import { EMPLOYEES_HEADER } from '../support/employeeFiles';
import { itWithEmployee as it } from '../support/fixtures';
import { runAndImport, writePayRules } from '../support/outbox';
import { ORDINARY, OVERTIME } from '../support/payroll';
import { answerQuestion } from '../support/questions';

const SECOND_DAY = { date: '2027-03-09' };

function listAmounts(rows) {
  return rows.map((row) => [row['Employee number'], row['First name'], row.Category, row.Hours]);
}

/** Pays 8 hours of a week whose overtime starts at 10. */
async function exportFirstDay(cli, employee) {
  writePayRules(cli, { weeklyOvertimeHours: 10, categories: [OVERTIME, ORDINARY] });
  await syncWorkPeriod(employee);
  await runAndImport(cli);
}

function renumberEmployee(cli, previousNumber) {
  return cli.syncFile('employees.csv', [
    `${EMPLOYEES_HEADER},Previous employee number`,
    `2001,Priya,Nair,${previousNumber}`,
  ]);
}

async function reassignNumber(cli) {
  await cli.syncFile('employees.csv', [EMPLOYEES_HEADER, '1001,Tom,Okafor']);
  await answerQuestion(cli, 'new');
}

describe('a renumbered employee', () => {
  it('has delivered hours counted toward overtime', async ({ cli, numberedEmployee }) => {
    await exportFirstDay(cli, numberedEmployee);
    await renumberEmployee(cli, '1001');
    await syncWorkPeriod(numberedEmployee, SECOND_DAY);

    const outbox = await runAndImport(cli);

    expect(listAmounts(outbox['pay-lines'])).toEqual([
      ['2001', 'Priya', 'Ordinary', '2.0000'],
      ['2001', 'Priya', 'Overtime', '6.0000'],
    ]);
  });

  it('gets only the difference for a corrected day', async ({ cli, manager, numberedEmployee }) => {
    await exportFirstDay(cli, numberedEmployee);
    await renumberEmployee(cli, '1001');
    await submitCorrection(manager, {
      employeeId: numberedEmployee.id,
      times: [['09:00', '16:00', 30]],
    });

    const outbox = await runAndImport(cli);

    expect(listAmounts(outbox['pay-adjustments'])).toEqual([
      ['2001', 'Priya', 'Ordinary', '-1.5000'],
    ]);
  });
});

describe('a reused number', () => {
  it("pays the new holder without the former holder's ledger", async ({
    business,
    cli,
    numberedEmployee,
  }) => {
    await exportFirstDay(cli, numberedEmployee);
    await reassignNumber(cli);
    await syncWorkPeriod(await activateEmployee(business, '1001', 'toms-password'));

    const outbox = await runAndImport(cli);

    expect(listAmounts(outbox['pay-lines'])).toEqual([['1001', 'Tom', 'Ordinary', '8.0000']]);
  });

  it("writes the former holder's unpaid hours only as an exception", async ({
    cli,
    numberedEmployee,
  }) => {
    await syncWorkPeriod(numberedEmployee);
    await reassignNumber(cli);

    const outbox = await runAndImport(cli);

    expect(outbox).not.toHaveProperty('timesheets');
    expect(outbox.exceptions).toMatchObject([
      { 'Employee number': '1001-former', 'Held back': 'yes' },
    ]);
  });

  it('pays the former holder after a renumbering', async ({ cli, numberedEmployee }) => {
    await exportFirstDay(cli, numberedEmployee);
    await syncWorkPeriod(numberedEmployee, SECOND_DAY);
    await reassignNumber(cli);
    await renumberEmployee(cli, '1001-former');

    const outbox = await runAndImport(cli);

    expect(listAmounts(outbox['pay-lines'])).toEqual([
      ['2001', 'Priya', 'Ordinary', '2.0000'],
      ['2001', 'Priya', 'Overtime', '6.0000'],
    ]);
  });
});
