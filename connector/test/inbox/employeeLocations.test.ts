import { describe, expect } from 'vitest';

import { EMPLOYEES_FILE, EMPLOYEES_HEADER, listEmployees } from '../support/employeeFiles';
import { it } from '../support/fixtures';
import { answerQuestion } from '../support/questions';

const HEADER = `${EMPLOYEES_HEADER},Role,Locations,Manages`;
const MANAGER_FILE = [HEADER, '1001,Priya,Nair,manager,Airport,Airport'];

it('keeps the stored locations for a file without the columns', async ({ cli, connector }) => {
  await cli.syncFile('employees.csv', MANAGER_FILE);

  await cli.syncFile('employees.csv', EMPLOYEES_FILE);

  expect(await listEmployees(connector)).toMatchObject([
    { locations: ['Airport'], managedLocations: ['Airport'] },
  ]);
});

it('reports that an emptied Manages grants the whole business', async ({ cli }) => {
  await cli.syncFile('employees.csv', MANAGER_FILE);

  const { details } = await cli.syncFile('employees.csv', [
    HEADER,
    '1001,Priya,Nair,manager,Airport,',
  ]);

  expect(details).toEqual([
    expect.stringContaining('Priya Nair (1001) now manages the whole business'),
  ]);
});

it('lists only the changed list in a dry run', async ({ cli }) => {
  await cli.syncFile('employees.csv', MANAGER_FILE);

  const { details } = await cli.syncFile(
    'employees.csv',
    [HEADER, '1001,Priya,Nair,manager,Airport;Pier Rd,Airport'],
    '--dry-run',
  );

  expect(details).toContain(
    'Changed: Priya Nair (1001), Locations: Airport; Pier Rd (was Locations: Airport)',
  );
});

it('reports a mistyped location with its row', async ({ cli }) => {
  const { details } = await cli.syncFile('employees.csv', [
    HEADER,
    '1001,Priya,Nair,manager,Airport,Airprot',
  ]);

  expect(details).toEqual([expect.stringMatching(/Row 2.*manages "Airprot", but nobody has it/)]);
});

describe('a comma in a list', () => {
  const COMMA_FILE = [HEADER, '1001,Priya,Nair,,"Airport, Pier Rd",'];

  it('separates locations that other cells list', async ({ cli, connector }) => {
    await cli.syncFile('employees.csv', [...COMMA_FILE, '1002,Tom,Li,,Airport;Pier Rd,']);

    const [employee] = await listEmployees(connector);
    expect(employee.locations).toEqual(['Airport', 'Pier Rd']);
  });

  it.for([
    ['several', ['Airport', 'Pier Rd']],
    ['one', ['Airport, Pier Rd']],
  ])('otherwise follows the answer %s', async ([answer, locations], { cli, connector }) => {
    await cli.syncFile('employees.csv', COMMA_FILE);

    await answerQuestion(cli, answer);

    expect(await listEmployees(connector)).toMatchObject([{ locations }]);
  });
});
