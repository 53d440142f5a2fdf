import { describe, expect } from 'vitest';

import { itWithEmployee as it } from '../support/fixtures';
import { buildPayFile, listPaySlips } from '../support/payFiles';
import { answerQuestion } from '../support/questions';
import { interceptWrites, startStubServer } from '../support/stubServer';

const LINES = ['earning,Ordinary,1000', 'tax,PAYG,100', 'net,,900'];
const AMENDED_LINES = ['earning,Ordinary,1100', 'tax,PAYG,100', 'net,,1000'];

function addColumn([header, ...rows], columnHeader, text) {
  return [`${header},${columnHeader}`, ...rows.map((row) => `${row},${text}`)];
}

it('adds up the totals of a pay slip', async ({ cli, numberedEmployee }) => {
  await cli.syncFile(
    'payslips.csv',
    buildPayFile([
      'Earning,Ordinary,"$1,680.10"',
      'earning,Overpayment,(20.00)',
      'tax,PAYG,200.20',
      'deduction,Social club,10',
      'retirement,Harbour Super,199.21',
      'NET,Net pay,1449.9',
    ]),
  );

  expect(await listPaySlips(numberedEmployee)).toMatchObject([
    { gross: '1660.10', tax: '200.20', deductions: '10.00', retirement: '199.21', net: '1449.90' },
  ]);
});

it('publishes units, rates and year-to-date figures as written', async ({
  cli,
  numberedEmployee,
}) => {
  const lines = ['earning,Evening,7.6,39.3036,298.71,900.00', 'net,,,,298.71,850.00'];

  await cli.syncFile(
    'payslips.csv',
    buildPayFile(lines, 'Category,Label,Units,Rate,Amount,Year to date'),
  );

  expect(await listPaySlips(numberedEmployee)).toMatchObject([
    {
      lines: [{ units: '7.6', rate: '39.3036', amount: '298.71', yearToDate: '900.00' }],
      yearToDate: { net: '850.00' },
    },
  ]);
});

describe('a second file with the same dates', () => {
  it('is accepted when it changes nothing', async ({ cli }) => {
    await cli.syncFile('payslips.csv', buildPayFile(LINES));

    const { summary } = await cli.syncFile('payslips.csv', buildPayFile(LINES));

    expect(summary).toBe('payslips.csv: 0 pay slips added, 0 changed, 0 cancelled, 1 unchanged.');
  });

  it('waits for an answer when it changes a slip and has no Pay run ID', async ({
    cli,
    numberedEmployee,
  }) => {
    await cli.syncFile('payslips.csv', buildPayFile(LINES));

    const { details } = await cli.syncFile('payslips.csv', buildPayFile(AMENDED_LINES));

    expect(details[0]).toContain('an amendment or a second pay run');
    expect(details[1]).toMatch(/^Changed: Priya Nair .* net 1000.00 \(was net 900.00\)$/);
    expect(await listPaySlips(numberedEmployee)).toMatchObject([{ net: '900.00' }]);
  });

  it.for([
    ['yes', ['1000.00']],
    ['second', ['1000.00', '900.00']],
    ['no', ['900.00']],
  ])(
    'follows the answer %s, also when it is sent again',
    async ([answer, expectedNets], { cli, numberedEmployee }) => {
      await cli.syncFile('payslips.csv', buildPayFile(LINES));
      await cli.syncFile('payslips.csv', buildPayFile(AMENDED_LINES));
      await answerQuestion(cli, answer);

      const { exitCode } = await cli.syncFile('payslips.csv', buildPayFile(AMENDED_LINES));

      expect(exitCode).toBe(0);
      const paySlips = await listPaySlips(numberedEmployee);
      expect(paySlips.map(({ net }) => net).sort()).toEqual(expectedNets);
    },
  );

  it('amends the slip with --amend-pay-slips', async ({ cli, numberedEmployee }) => {
    await cli.syncFile('payslips.csv', buildPayFile(LINES));

    await cli.syncFile('payslips.csv', buildPayFile(AMENDED_LINES), '--amend-pay-slips');

    expect(await listPaySlips(numberedEmployee)).toMatchObject([{ net: '1000.00' }]);
  });

  it('amends the slip when it has the same Pay run ID', async ({ cli, numberedEmployee }) => {
    await cli.syncFile('payslips.csv', addColumn(buildPayFile(LINES), 'Pay run ID', '2027/05'));

    await cli.syncFile(
      'payslips.csv',
      addColumn(buildPayFile(AMENDED_LINES), 'Pay run ID', '2027/05'),
    );

    expect(await listPaySlips(numberedEmployee)).toMatchObject([
      { payRunExternalId: '2027/05', net: '1000.00' },
    ]);
  });

  it('amends the slip when its Pay run ID has lost its zeros', async ({
    cli,
    numberedEmployee,
  }) => {
    await cli.syncFile('payslips.csv', addColumn(buildPayFile(LINES), 'Pay run ID', '0042'));

    await cli.syncFile('payslips.csv', addColumn(buildPayFile(AMENDED_LINES), 'Pay run ID', '42'));

    expect(await listPaySlips(numberedEmployee)).toMatchObject([{ net: '1000.00' }]);
  });

  it('adds a slip when it has another Pay run ID', async ({ cli, numberedEmployee }) => {
    await cli.syncFile('payslips.csv', buildPayFile(LINES));

    await cli.syncFile('payslips.csv', addColumn(buildPayFile(LINES), 'Pay run ID', 'Bonus'));

    expect(await listPaySlips(numberedEmployee)).toHaveLength(2);
  });

  it('amends a voided slip', async ({ cli, numberedEmployee }) => {
    const file = addColumn(buildPayFile(LINES), 'Pay run ID', 'R1');
    await cli.syncFile('payslips.csv', file);
    await cli.syncFile('payslips.csv', addColumn(file, 'Voided', 'yes'));

    await cli.syncFile('payslips.csv', addColumn(buildPayFile(AMENDED_LINES), 'Pay run ID', 'R1'));

    expect(await listPaySlips(numberedEmployee)).toMatchObject([
      { net: '1000.00', amendedAt: expect.any(String) },
    ]);
  });

  it('voids a slip', async ({ cli }) => {
    const file = addColumn(buildPayFile(LINES), 'Pay run ID', 'R1');
    await cli.syncFile('payslips.csv', file);

    const { summary } = await cli.syncFile('payslips.csv', addColumn(file, 'Voided', 'yes'));

    expect(summary).toContain('1 cancelled');
  });
});

describe('errors', () => {
  it.for([
    [
      'a wrong net',
      buildPayFile(['earning,Ordinary,1000', 'tax,PAYG,(100)', 'net,,900']),
      'Row 4, Amount: "900" is not the net pay of employee 1001: earnings 1000.00, less tax -100.00, less deductions 0.00, is 1100.00.',
    ],
    [
      'a missing net row',
      buildPayFile(['earning,Ordinary,1000']),
      'Row 2, Employee number: "1001" has no row with the Category net.',
    ],
    [
      'a second net row',
      buildPayFile([...LINES, 'net,,900']),
      'Row 5, Category: "net" repeats row 4.',
    ],
    [
      'a repeated retirement row',
      buildPayFile([...LINES, 'retirement,Fund,120', 'retirement,Fund,120']),
      'Row 6, Label: "Fund" repeats row 5.',
    ],
    [
      'a line without a label',
      buildPayFile(['earning,,900', 'net,,900']),
      'Row 2, Label: The empty cell must be filled in.',
    ],
    [
      'a date that differs from the other rows',
      [...buildPayFile(LINES), '1001,22/2/27,7/3/27,11/3/27,retirement,Fund,120'],
      'Row 5, Pay date: "11/3/27" differs from row 2. Correct it, or save each pay run in its own file.',
    ],
    [
      'a rounded Pay run ID',
      addColumn(buildPayFile(['net,,0']), 'Pay run ID', '2.02703E+11'),
      'Row 2, Pay run ID: "2.02703E+11" was rounded by a spreadsheet. Export the file again, or format the column as text and type the whole number.',
    ],
    [
      'a partly voided slip',
      buildPayFile(['earning,Ordinary,900,yes', 'net,,900,'], 'Category,Label,Amount,Voided'),
      'Row 3, Voided: The empty cell differs from row 2. Void all the rows of a pay slip or none.',
    ],
  ])('rejects %s', async ([, lines, expectedError], { cli }) => {
    const { details } = await cli.syncFile('payslips.csv', lines);

    expect(details).toEqual([expectedError]);
  });

  it("locates the API's error for a whole slip", async ({ cli }) => {
    const lines = [...Array(501).fill('earning,Ordinary,1'), 'net,,501'];

    const { details } = await cli.syncFile('payslips.csv', buildPayFile(lines));

    expect(details).toEqual([expect.stringMatching(/^Row 2: .* refused "lines": .*500/)]);
  });

  it("locates the API's error for one line", async ({ cli, connector }) => {
    const details = [{ path: ['paySlips', 0, 'lines', 1, 'label'], message: 'is reserved' }];
    const server = await startStubServer(
      interceptWrites(connector, (_request, response) =>
        response
          .writeHead(400)
          .end(JSON.stringify({ code: 'invalid_input', message: '', details })),
      ),
    );
    cli.writeFile('inbox/payslips.csv', buildPayFile(LINES.toReversed()));

    const { resultLines } = await cli.runCommand(['sync'], server);

    expect(resultLines).toContain('Row 4, Label: "Ordinary" is reserved.');
  });
});
