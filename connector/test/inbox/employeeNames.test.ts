import { describe, expect } from 'vitest';

import { publishTestEmployee } from '../../../dev/harness/testAccounts';
import { EMPLOYEES_HEADER } from '../support/employeeFiles';
import { itWithEmployee as it } from '../support/fixtures';
import { answerQuestion } from '../support/questions';
import { listRosteredShifts } from '../support/rosterFiles';

/** Writes a row for each of `identifiers`, on consecutive dates. */
function syncRoster(cli, identifiers, header = 'Name') {
  return cli.syncFile('roster.csv', [
    `${header},Date,Start,End`,
    ...identifiers.map((identifier, index) => `${identifier},${15 + index}/3/2027,9am,5pm`),
  ]);
}

it.for([
  ['Name', '"NAIR, Priya"'],
  ['First name,Surname', 'Priya,Nair'],
  ['Email', 'Priya@Cafe.example'],
  ['Employee number,Name', ',Priya Nair'],
])('matches an employee by %s', async ([header, cells], { business, cli, numberedEmployee }) => {
  await publishTestEmployee(business, { externalId: '1001', email: 'priya@cafe.example' });

  await syncRoster(cli, [cells], header);

  expect(await listRosteredShifts(numberedEmployee)).toHaveLength(1);
});

it('asks about a name that two employees have', async ({ business, cli }) => {
  await publishTestEmployee(business, { externalId: '1002' });

  const { details } = await syncRoster(cli, ['Priya Nair']);

  expect(details[0]).toBe('More than one employee could be "Priya Nair". Who is it?');
});

it('asks when the name and the e-mail address match different employees', async ({
  business,
  cli,
}) => {
  await publishTestEmployee(business, {
    externalId: '1002',
    firstName: 'Tom',
    email: 'tom@cafe.example',
  });

  const { details } = await syncRoster(cli, ['Priya Nair,tom@cafe.example'], 'Name,Email');

  expect(details[0]).toContain('More than one employee could be');
});

describe('a name without an exact match', () => {
  it('excludes only its own rows', async ({ cli }) => {
    expect(await syncRoster(cli, ['Priya Nair', 'Priya'])).toMatchObject({
      exitCode: 1,
      summary: expect.stringMatching(/1 shift added.* The other rows wait on 1 question/),
      details: expect.arrayContaining(['Row 3', expect.stringMatching(/^Priya Nair \(1001\): /)]),
    });
  });

  it('does not cancel the stored shift of an excluded row', async ({ cli, numberedEmployee }) => {
    await syncRoster(cli, ['Priya Nair', 'Priya Nair']);

    await syncRoster(cli, ['Priya Nair', 'Priya Niar']);

    expect(await listRosteredShifts(numberedEmployee)).toHaveLength(2);
  });

  it('has the remembered employee in the next file', async ({ cli, numberedEmployee }) => {
    await syncRoster(cli, ['Pri']);
    await answerQuestion(cli, '1001');

    await syncRoster(cli, ['Pri', 'pri']);

    expect(await listRosteredShifts(numberedEmployee)).toHaveLength(2);
  });

  it('is skipped with a note in the next file after the answer skip', async ({ cli }) => {
    await syncRoster(cli, ['Priya Nair', 'Agency temp']);
    await answerQuestion(cli, 'skip');

    expect(await syncRoster(cli, ['Priya Nair', 'Agency temp'])).toMatchObject({
      exitCode: 0,
      details: ['Skipped the rows of "Agency temp", as you answered.'],
    });
  });

  it('is published once an employees file adds the person', async ({ cli }) => {
    await syncRoster(cli, ['Priya Nair', 'Tom Okafor']);

    const { details } = await cli.syncFile('employees.csv', [EMPLOYEES_HEADER, '1002,Tom,Okafor']);

    expect(details).toEqual(['roster.csv: 1 shift added, 0 changed, 0 cancelled, 1 unchanged.']);
  });
});
