import { rmSync } from 'node:fs';

import { expect } from 'vitest';

import { listItems } from '../../../backend/test/support/listItems';
import { itWithEmployee as it } from '../support/fixtures';
import { ROSTER_HEADER } from '../support/rosterFiles';

function buildRoster(employeeNumber, location = 'Quay') {
  return [ROSTER_HEADER, `${employeeNumber},15/3/2027,9am,5pm,Barista,${location}`];
}

function listProblems(manager) {
  return listItems(manager, '/file-problems');
}

it('reports a failed file without its values', async ({ cli, manager }) => {
  await cli.syncFile('roster.csv', buildRoster('9999'));

  expect(await listProblems(manager)).toMatchObject([
    {
      fileName: 'roster.csv',
      status: 'failed',
      description: '1 error, in row 2 under "Employee number"',
    },
  ]);
});

it('reports a file that waits for an answer', async ({ cli, manager }) => {
  await cli.syncFile('roster.csv', [ROSTER_HEADER, '1001,15/3/2027,1:00,5:00,Barista,Quay']);

  expect(await listProblems(manager)).toMatchObject([
    { status: 'waiting', description: '1 question to answer' },
  ]);
});

it('reports nothing in a dry run', async ({ cli, manager }) => {
  await cli.syncFile('roster.csv', buildRoster('9999'), '--dry-run');

  expect(await listProblems(manager)).toEqual([]);
});

it('reports a file that fails every night once', async ({ cli, manager }) => {
  await cli.syncFile('roster.csv', buildRoster('9999'));

  await cli.syncFile('roster.csv', buildRoster('9999'));

  expect(await listProblems(manager)).toHaveLength(1);
});

it('clears the report when a later file succeeds', async ({ cli, manager }) => {
  await cli.syncFile('roster.csv', buildRoster('9999'));

  await cli.syncFile('roster fixed.csv', buildRoster('1001'));

  expect(await listProblems(manager)).toEqual([]);
});

it("keeps the report when another location's file succeeds", async ({ cli, manager }) => {
  await cli.syncFile('roster-quay.csv', buildRoster('9999'));

  await cli.syncFile('roster-wharf.csv', buildRoster('1001', 'Wharf'));

  expect(await listProblems(manager)).toHaveLength(1);
});

it('clears the report when the file is deleted', async ({ cli, manager }) => {
  await cli.syncFile('roster.csv', buildRoster('9999'));
  rmSync(cli.getPath('failed/roster.csv'));

  await cli.runCommand(['sync']);

  expect(await listProblems(manager)).toEqual([]);
});
