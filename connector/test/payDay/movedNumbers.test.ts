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
async function exportFirstDay(computer, employee) {
  writePayRules(computer, { weeklyOvertimeHours: 10, categories: [OVERTIME, ORDINARY] });
  await syncWorkPeriod(employee);
  await runAndImport(computer);
}

function renumberPriya(computer, previousNumber) {
  return computer.syncFile('employees.csv', [
    `${EMPLOYEES_HEADER},Previous employee number`,
    `2001,Priya,Nair,${previousNumber}`,
  ]);
}

async function reassignNumberToTom(computer) {
  await computer.syncFile('employees.csv', [EMPLOYEES_HEADER, '1001,Tom,Okafor']);
  await answerQuestion(computer, 'new');
}

describe('a renumbered employee', () => {
  it('has her paid hours counted toward overtime', async ({ computer, numberedEmployee }) => {
    await exportFirstDay(computer, numberedEmployee);
    await renumberPriya(computer, '1001');
    await syncWorkPeriod(numberedEmployee, SECOND_DAY);

    const outbox = await runAndImport(computer);

    expect(listAmounts(outbox['pay-lines'])).toEqual([
      ['2001', 'Priya', 'Ordinary', '2.0000'],
      ['2001', 'Priya', 'Overtime', '6.0000'],
    ]);
  });

  it('gets only the difference for a corrected day', async ({
    computer,
    manager,
    numberedEmployee,
  }) => {
    await exportFirstDay(computer, numberedEmployee);
    await renumberPriya(computer, '1001');
    await submitCorrection(manager, {
      employeeId: numberedEmployee.id,
      times: [['09:00', '16:00', 30]],
    });

    const outbox = await runAndImport(computer);

    expect(listAmounts(outbox['pay-adjustments'])).toEqual([
      ['2001', 'Priya', 'Ordinary', '-1.5000'],
    ]);
  });
});

describe('a reused number', () => {
  it("pays the new holder without the former holder's ledger", async ({
    business,
    computer,
    numberedEmployee,
  }) => {
    await exportFirstDay(computer, numberedEmployee);
    await reassignNumberToTom(computer);
    await syncWorkPeriod(await activateEmployee(business, '1001', 'toms-password'));

    const outbox = await runAndImport(computer);

    expect(listAmounts(outbox['pay-lines'])).toEqual([['1001', 'Tom', 'Ordinary', '8.0000']]);
  });

  it("writes the former holder's unpaid hours only as an exception", async ({
    computer,
    numberedEmployee,
  }) => {
    await syncWorkPeriod(numberedEmployee);
    await reassignNumberToTom(computer);

    const outbox = await runAndImport(computer);

    expect(outbox).not.toHaveProperty('timesheets');
    expect(outbox.exceptions).toMatchObject([
      { 'Employee number': '1001-former', 'Held back': 'yes' },
    ]);
  });

  it('pays the former holder once she has a new number', async ({ computer, numberedEmployee }) => {
    await exportFirstDay(computer, numberedEmployee);
    await syncWorkPeriod(numberedEmployee, SECOND_DAY);
    await reassignNumberToTom(computer);
    await renumberPriya(computer, '1001-former');

    const outbox = await runAndImport(computer);

    expect(listAmounts(outbox['pay-lines'])).toEqual([
      ['2001', 'Priya', 'Ordinary', '2.0000'],
      ['2001', 'Priya', 'Overtime', '6.0000'],
    ]);
  });
});
