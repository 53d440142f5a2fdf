import { describe, expect } from 'vitest';

import { publishTestEmployee } from '../../../dev/harness/testAccounts';
import { EMPLOYEES_FILE, EMPLOYEES_HEADER, listEmployees } from '../support/employeeFiles';
import { it } from '../support/fixtures';
import { answerQuestion } from '../support/questions';

describe("MYOB's cards", () => {
  function syncCard(cli, { cardId = '1001', status = 'N' } = {}) {
    const lines = [
      '{}',
      'Co./Last Name,First Name,Card ID,Card Status,Addr 1 - Line 1,Addr 1 - City,Addr 1 - State,Addr 1 - Postcode,Addr 1 - Phone No. 1,Addr 1 - Email,Account Number',
      `Nair,Priya,${cardId},${status},1 High St,Newtown,NSW,2042,0491 570 156,priya@cafe.example,1234-5678`,
    ];
    return cli.syncFile('employees.txt', lines.join('\r\n').replaceAll(',', '\t'));
  }

  it('are read with no settings', async ({ cli, connector }) => {
    await syncCard(cli);

    expect(await listEmployees(connector)).toMatchObject([
      {
        externalId: '1001',
        lastName: 'Nair',
        address: '1 High St, Newtown, NSW, 2042',
        phone: '+61491570156',
        email: 'priya@cafe.example',
        bankLast4: '5678',
        employmentEndDate: null,
      },
    ]);
  });

  it('do not invite an inactive card', async ({ cli }) => {
    await syncCard(cli, { status: 'Y' });

    const { resultLines } = await cli.runCommand(['invite']);

    expect(resultLines).toEqual([expect.stringContaining('nobody to invite')]);
  });

  it('keep the stored End date of an inactive card', async ({ business, cli, connector }) => {
    await publishTestEmployee(business, { externalId: '1001', employmentEndDate: '2027-01-31' });

    await syncCard(cli, { status: 'Y' });

    expect(await listEmployees(connector)).toMatchObject([
      { bankLast4: '5678', employmentEndDate: '2027-01-31' },
    ]);
  });

  it.for([
    ['yes', null],
    ['no', '2027-01-31'],
  ])(
    'ask whether a former employee with an active card is rehired: %s',
    async ([answer, expectedEndDate], { business, cli, connector }) => {
      await publishTestEmployee(business, { externalId: '1001', employmentEndDate: '2027-01-31' });
      await syncCard(cli);

      await answerQuestion(cli, answer);

      expect(await listEmployees(connector)).toMatchObject([
        { bankLast4: '5678', employmentEndDate: expectedEndDate },
      ]);
    },
  );

  it('reject a card without a Card ID by its name', async ({ cli }) => {
    const { details } = await syncCard(cli, { cardId: '*None' });

    expect(details).toEqual([
      expect.stringContaining('Row 3, Card ID: "*None" means that Priya Nair has no number'),
    ]);
  });
});

describe('an invalid phone number', () => {
  const LINES = [
    `${EMPLOYEES_HEADER},Phone`,
    '1001,Priya,Shah,ask Tom',
    '1002,Tom,Okafor,0491 570 157',
    '1003,Grace,Chen,570',
  ];

  it('is listed, and excludes no row', async ({ cli }) => {
    expect(await cli.syncFile('employees.csv', LINES)).toEqual({
      exitCode: 0,
      summary: expect.stringContaining('3 employees added'),
      details: [
        expect.stringContaining('Row 2, Phone: "ask Tom" is not a phone number'),
        expect.stringContaining('Row 4, Phone: "570" is not a phone number'),
      ],
    });
  });

  it('does not replace the stored one', async ({ business, cli, connector }) => {
    await publishTestEmployee(business, { externalId: '1001', phone: '+61491570156' });

    await cli.syncFile('employees.csv', LINES);

    expect(await listEmployees(connector)).toContainEqual(
      expect.objectContaining({ lastName: 'Shah', phone: '+61491570156' }),
    );
  });
});

describe('a last row that is not an employee', () => {
  it.for(['Printed by,Admin,', 'Total,1,', '1,Total,', 'Page 1 of 1'])(
    'is skipped: %s',
    async (row, { cli }) => {
      const result = await cli.syncFile('employees.csv', [...EMPLOYEES_FILE, row]);

      expect(result).toMatchObject({
        exitCode: 0,
        summary: expect.stringContaining('1 employee added'),
      });
    },
  );

  it('is asked about when its words are unknown', async ({ cli }) => {
    const { summary } = await cli.syncFile('employees.csv', [
      ...EMPLOYEES_FILE,
      'Confidential,HR only,',
    ]);

    expect(summary).toMatch(/1 employee added.* wait on 1 question/);
  });
});

describe('a row that is one value short', () => {
  function syncShortRow(cli, row) {
    return cli.syncFile('employees.csv', [
      `${EMPLOYEES_HEADER},Bank last 4,Default break minutes`,
      '1001,Priya,Nair,5821,30',
      row,
    ]);
  }

  it('blocks the file with a question that has its row number', async ({ cli, connector }) => {
    const { details } = await syncShortRow(cli, '1002,Tom,Okafor,30');

    expect(details[0]).toContain('Row 3 has fewer values than there are columns');
    expect(await listEmployees(connector)).toEqual([]);
  });

  it('is accepted in later files of the layout after the answer yes', async ({ cli }) => {
    await syncShortRow(cli, '1002,Tom,Okafor,0642');
    await answerQuestion(cli, 'yes');

    expect(await syncShortRow(cli, '1003,Grace,Chen,5463')).toMatchObject({ exitCode: 0 });
  });

  it('is an error after the answer no', async ({ cli }) => {
    await syncShortRow(cli, '1002,Tom,Okafor,30');

    const { resultLines } = await answerQuestion(cli, 'no');

    expect(resultLines[1]).toContain('Row 3: There are values for only 4 of the 5 columns');
  });
});
