import { describe, expect } from 'vitest';

import { listItems } from '../../../backend/test/support/listItems';
import { itWithEmployee as it } from '../support/fixtures';
import { answerQuestion } from '../support/questions';

const HEADER = 'Employee number;Type;Hours;As of';

function listBalances(employee) {
  return listItems(employee, '/leave-balances');
}

it('reads a decimal comma that another value proves', async ({ cli, numberedEmployee }) => {
  await cli.syncFile('balances.csv', [
    HEADER,
    '1001;Annual;86,125;7/3/27',
    '1001;Sick;(7,6);7/3/27',
  ]);

  expect(await listBalances(numberedEmployee)).toMatchObject([
    { type: 'Annual', hours: '86.125', asOf: '2027-03-07' },
    { type: 'Sick', hours: '-7.6' },
  ]);
});

it.for([';', '\t'])(
  'rejects a comma that could separate thousands, with the delimiter %j',
  async (delimiter, { cli }) => {
    const content = `${HEADER}\n1001;Annual;1,125;7/3/27`.replaceAll(';', delimiter);

    const { details } = await cli.syncFile('balances.csv', content);

    expect(details).toEqual([expect.stringContaining('"1,125" could mean 1125 or 1.125')]);
  },
);

it('rejects two balances of one type', async ({ cli }) => {
  const { details } = await cli.syncFile('balances.csv', [
    HEADER,
    '1001;Annual;1;7/3/27',
    '1001;Annual;2;7/3/27',
  ]);

  expect(details).toEqual(['Row 3, Type: "Annual" repeats row 2.']);
});

it('reads hours and minutes', async ({ cli, numberedEmployee }) => {
  await cli.syncFile('balances.csv', [HEADER, '1001;Annual;07:30;7/3/27']);

  expect(await listBalances(numberedEmployee)).toMatchObject([{ hours: '7.5' }]);
});

it('rejects a balance that is dated months ahead', async ({ cli }) => {
  const { details } = await cli.syncFile('balances.csv', [HEADER, '1001;Annual;1;3/7/2027']);

  expect(details).toEqual([
    expect.stringContaining('is 3 Jul 2027, and a balance cannot be dated over a month ahead'),
  ]);
});

it.for([
  { columnMap: { Entitlement: 'Type' } },
  { layouts: { balances: { columns: { Type: 'Entitlement' } } } },
])(
  "prefers the mapping %j to the file's own Type column",
  async (settings, { cli, numberedEmployee }) => {
    cli.writeConfiguration(settings);

    await cli.syncFile('balances.csv', [`${HEADER};Entitlement`, '1001;Hourly;1;7/3/27;Annual']);

    expect(await listBalances(numberedEmployee)).toMatchObject([{ type: 'Annual' }]);
  },
);

it('keeps a newer balance with a note', async ({ cli, numberedEmployee }) => {
  await cli.syncFile('balances.csv', [HEADER, '1001;Annual;86.45;31/1/27']);

  const { details } = await cli.syncFile('balances.csv', [HEADER, '1001;Annual;40;30/6/26']);

  expect(details).toEqual([
    'Row 2: Annual stays at 86.45 hours, because that balance is newer, as of 2027-01-31.',
  ]);
  expect(await listBalances(numberedEmployee)).toMatchObject([{ hours: '86.45' }]);
});

it('removes a row that is marked Removed', async ({ cli, numberedEmployee }) => {
  await cli.syncFile('balances.csv', [HEADER, '1001;Annual;76;7/3/27']);

  await cli.syncFile('balances.csv', [`${HEADER};Removed`, '1001;Annual;0;7/3/27;yes']);

  expect(await listBalances(numberedEmployee)).toEqual([]);
});

it('does not ask about a type that is marked Removed beside a new one', async ({ cli }) => {
  await cli.syncFile('balances.csv', [HEADER, '1001;Holiday pay;76;7/3/27']);

  const { summary } = await cli.syncFile('balances.csv', [
    `${HEADER};Removed`,
    '1001;Holiday pay;0;7/3/27;yes',
    '1001;Annual leave;38;7/3/27;',
  ]);

  expect(summary).toBe('balances.csv: 1 leave balance added, 0 changed, 1 cancelled, 0 unchanged.');
});

describe('an omitted type', () => {
  it.for([
    ['yes', ['Annual leave']],
    ['no', ['Annual leave', 'Holiday pay']],
  ])(
    'follows the answer %s when a new type appears',
    async ([answer, expectedTypes], { cli, numberedEmployee }) => {
      await cli.syncFile('balances.csv', [HEADER, '1001;Holiday pay;76;7/3/27']);
      await cli.syncFile('balances.csv', [HEADER, '1001;Annual leave;38;7/3/27']);

      await answerQuestion(cli, answer);

      const balances = await listBalances(numberedEmployee);
      expect(balances.map(({ type }) => type)).toEqual(expectedTypes);
    },
  );

  it('stays without a question when no new type appears', async ({ cli }) => {
    await cli.syncFile('balances.csv', [HEADER, '1001;Annual;76;7/3/27', '1001;Sick;8;7/3/27']);

    const { summary } = await cli.syncFile('balances.csv', [HEADER, '1001;Annual;38;7/3/27']);

    expect(summary).toBe(
      'balances.csv: 0 leave balances added, 1 changed, 0 cancelled, 0 unchanged.',
    );
  });
});
