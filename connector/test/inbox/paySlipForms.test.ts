import { describe, expect } from 'vitest';

import { itWithEmployee as it } from '../support/fixtures';
import { buildPayFile, listPaySlips } from '../support/payFiles';
import { answerQuestion } from '../support/questions';

const MONTHLY_HEADER = 'Employee number,Pay month,Pay date,Gross,Net';

describe('a register', () => {
  it('becomes one slip for each row', async ({ cli, numberedEmployee }) => {
    await cli.syncFile('payslips.csv', buildPayFile(['300.00,20.00,280.00'], 'Gross,Tax,Net'));

    expect(await listPaySlips(numberedEmployee)).toMatchObject([
      { gross: '300.00', tax: '20.00', net: '280.00' },
    ]);
  });

  it('has optional Deductions and Super columns', async ({ cli, numberedEmployee }) => {
    await cli.syncFile(
      'payslips.csv',
      buildPayFile(['300,20,10,36,270'], 'Gross pay,PAYG,Deductions,Super,Net pay'),
    );

    expect(await listPaySlips(numberedEmployee)).toMatchObject([
      { deductions: '10.00', retirement: '36.00' },
    ]);
  });

  it('gets a line for each joined column that is not zero', async ({ cli, numberedEmployee }) => {
    cli.writeConfiguration({
      layouts: { payslips: { columns: { Gross: ['Base', 'Tips', 'Bonus'] } } },
    });

    await cli.syncFile('payslips.csv', buildPayFile(['300,0.00,50,350'], 'Base,Tips,Bonus,Net'));

    expect(await listPaySlips(numberedEmployee)).toMatchObject([
      { gross: '350.00', lines: [{ label: 'Base' }, { label: 'Bonus' }] },
    ]);
  });

  it('reports a wrong net under its own header', async ({ cli }) => {
    const { details } = await cli.syncFile(
      'payslips.csv',
      buildPayFile(['300,20,270'], 'Gross,Tax,Net pay'),
    );

    expect(details).toEqual([expect.stringContaining('Row 2, Net pay: "270" is not the net pay')]);
  });
});

describe('a Pay month', () => {
  it.for(['2027-02', '2/2027', 'February 2027', 'Feb-27'])(
    '%s gives the period',
    async (month, { cli, numberedEmployee }) => {
      await cli.syncFile('payslips.csv', [MONTHLY_HEADER, `1001,${month},2027-02-26,300,300`]);

      expect(await listPaySlips(numberedEmployee)).toMatchObject([
        { periodStart: '2027-02-01', periodEnd: '2027-02-28' },
      ]);
    },
  );

  it('needs a year', async ({ cli }) => {
    const { details } = await cli.syncFile('payslips.csv', [
      MONTHLY_HEADER,
      '1001,February,2027-02-26,300,300',
    ]);

    expect(details).toEqual([
      'Row 2, Pay month: "February" is not a month. Write it like 2027-03 or March 2027.',
    ]);
  });
});

describe('a file with several pay runs', () => {
  const JANUARY_ROW = '1001,2027-01,2027-01-28,300,300';
  const FEBRUARY_ROW = '1001,2027-02,2027-02-26,400,400';

  it('publishes a slip in each', async ({ cli, numberedEmployee }) => {
    await cli.syncFile('payslips.csv', [MONTHLY_HEADER, JANUARY_ROW, FEBRUARY_ROW]);

    expect(await listPaySlips(numberedEmployee)).toMatchObject([
      { payDate: '2027-02-26', net: '400.00' },
      { payDate: '2027-01-28', net: '300.00' },
    ]);
  });

  it('counts the published runs as unchanged', async ({ cli }) => {
    await cli.syncFile('payslips.csv', [MONTHLY_HEADER, JANUARY_ROW]);

    const { summary } = await cli.syncFile('payslips.csv', [
      MONTHLY_HEADER,
      JANUARY_ROW,
      FEBRUARY_ROW,
    ]);

    expect(summary).toBe('payslips.csv: 1 pay slip added, 0 changed, 0 cancelled, 1 unchanged.');
  });

  it('publishes no run while a later one has a question', async ({ cli, numberedEmployee }) => {
    await cli.syncFile('payslips.csv', [MONTHLY_HEADER, FEBRUARY_ROW]);

    await cli.syncFile('payslips.csv', [
      MONTHLY_HEADER,
      JANUARY_ROW,
      '1001,2027-02,2027-02-26,450,450',
    ]);

    expect(await listPaySlips(numberedEmployee)).toMatchObject([{ net: '400.00' }]);
  });

  it('is rejected with over 100', async ({ cli }) => {
    const lines = Array.from({ length: 101 }, (_, index) => `R${index},300,300`);

    const { details } = await cli.syncFile(
      'payslips.csv',
      buildPayFile(lines, 'Pay run ID,Gross,Net'),
    );

    expect(details).toEqual([
      'The file has 101 pay runs, and the limit is 100. Export a shorter range of dates.',
    ]);
  });
});

describe('categories', () => {
  it('are read from their common names', async ({ cli, numberedEmployee }) => {
    const lines = ['Wages,300', 'PAYG,20', 'Superannuation,36', 'Net pay,280'];

    await cli.syncFile('payslips.csv', buildPayFile(lines, 'Category,Amount'));

    expect(await listPaySlips(numberedEmployee)).toMatchObject([
      { gross: '300.00', tax: '20.00', retirement: '36.00' },
    ]);
  });

  it('are asked about when unknown', async ({ cli, numberedEmployee }) => {
    await cli.syncFile(
      'payslips.csv',
      buildPayFile(['Wages,300', 'Union,10', 'Net,290'], 'Category,Amount'),
    );

    await answerQuestion(cli, 'deduction');

    expect(await listPaySlips(numberedEmployee)).toMatchObject([{ deductions: '10.00' }]);
  });
});

it.for(['280', '325'])(
  'keeps a reimbursement out of the totals when the net row is %s',
  async (net, { cli, numberedEmployee }) => {
    await cli.syncFile(
      'payslips.csv',
      buildPayFile(['earning,Wages,300', 'tax,PAYG,20', 'reimbursement,Parking,45', `net,,${net}`]),
    );

    expect(await listPaySlips(numberedEmployee)).toMatchObject([
      {
        gross: '300.00',
        net: '280.00',
        lines: [{ label: 'Wages' }, { label: 'PAYG' }],
        reimbursements: [{ label: 'Parking', amount: '45' }],
      },
    ]);
  },
);

it('skips a row of totals with a note', async ({ cli }) => {
  const lines = [...buildPayFile(['earning,Wages,300', 'net,,300']), 'Total,,,,,,600.00'];

  expect(await cli.syncFile('payslips.csv', lines)).toMatchObject({
    exitCode: 0,
    details: ['Row 4: Skipped, because "Total" marks a total or footer.'],
  });
});
