import { cpSync, readFileSync, utimesSync } from 'node:fs';
import { readFile, rename } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, vi } from 'vitest';

import { DEV_DIRECTORY } from '../../../dev/harness/paths';
import { findFileKind } from '../../src/inbox/fileKinds';
import { sendFile } from '../../src/inbox/uploads';
import { EMPLOYEES_FILE, EMPLOYEES_HEADER, listEmployees } from '../support/employeeFiles';
import { it } from '../support/fixtures';
import { interceptWrites, startStubServer } from '../support/stubServer';

// Only Windows denies access to a file that another program has open.
vi.mock('node:fs/promises', { spy: true });
const LOCKED_FILE_ERROR = Object.assign(new Error('resource busy or locked'), { code: 'EBUSY' });

const INVALID_FILE = [...EMPLOYEES_FILE, '1002,,Okafor'];

function failNextRead(fileName) {
  vi.mocked(readFile).mockImplementation(async (path, options) => {
    if (!path.endsWith(fileName)) return readFileSync(path, options);
    vi.mocked(readFile).mockReset();
    throw LOCKED_FILE_ERROR;
  });
}

function copySamples(cli, directory = 'samples') {
  cpSync(join(DEV_DIRECTORY, directory), cli.getPath('inbox'), { recursive: true });
}

describe('sync', () => {
  it('publishes the sample files in the order of their kinds', async ({ cli }) => {
    copySamples(cli);

    expect(await cli.runCommand(['sync'])).toMatchObject({
      exitCode: 0,
      resultLines: [
        'employees.csv: 13 employees added, 0 changed, 0 cancelled, 0 unchanged.',
        'sites.csv: 2 work sites added, 0 changed, 0 cancelled, 0 unchanged.',
        'roster-2027-03-08-2027-03-14.csv: 43 shifts added, 0 changed, 0 cancelled, 0 unchanged.',
        'leave.csv: 3 leave records added, 0 changed, 0 cancelled, 0 unchanged.',
        'balances.csv: 6 leave balances added, 0 changed, 0 cancelled, 0 unchanged.',
        'payslips.csv: 2 pay slips added, 0 changed, 0 cancelled, 0 unchanged.',
      ],
    });
  });

  it('publishes the samples of other shapes', async ({ cli }) => {
    copySamples(cli);
    await cli.runCommand(['sync']);
    copySamples(cli, 'samples/other-shapes');

    const { resultLines } = await cli.runCommand(['sync']);

    expect(
      resultLines
        .join('\n')
        .match(/^\S+: \d+ .*? added/gm)
        .sort(),
    ).toEqual([
      'employees-myob.txt: 2 employees added',
      'payslips-register.csv: 2 pay slips added',
      'roster-deputy.csv: 2 shifts added',
      'roster-grid-2027-03-22-2027-03-28.csv: 15 shifts added',
    ]);
  });

  it('publishes the oldest file of a kind first', async ({ cli, connector }) => {
    cli.writeFile('inbox/Employees A.csv', [EMPLOYEES_HEADER, '1001,Priya,Newer']);
    cli.writeFile('inbox/Employees B.csv', [EMPLOYEES_HEADER, '1001,Priya,Older']);
    utimesSync(cli.getPath('inbox/Employees B.csv'), 1000, 1000);

    await cli.runCommand(['sync']);

    expect(await listEmployees(connector)).toMatchObject([{ lastName: 'Newer' }]);
  });

  it('moves a file to processed without overwriting an earlier one', async ({ cli }) => {
    await cli.syncFile('employees.csv', EMPLOYEES_FILE);

    await cli.syncFile('employees.csv', EMPLOYEES_FILE);

    expect(cli.listFiles('inbox')).toEqual([]);
    expect(cli.listFiles('processed')).toEqual(['employees (2).csv', 'employees.csv']);
  });

  it('publishes no row of a file that has an error', async ({ cli, connector }) => {
    await cli.syncFile('employees.csv', INVALID_FILE);

    expect(await listEmployees(connector)).toEqual([]);
  });

  it('moves a rejected file to failed, beside a report of every error', async ({ cli }) => {
    const rows = Array.from({ length: 12 }, (_, index) => `${index},,Li`);

    await cli.syncFile('employees.csv', [EMPLOYEES_HEADER, ...rows]);

    expect(cli.listFiles('failed')).toEqual(['employees.csv', 'employees.csv.errors.txt']);
    expect(cli.readFile('failed/employees.csv.errors.txt').match(/^Row/gm)).toHaveLength(12);
  });

  it('continues after a rejected file and exits with 1', async ({ cli }) => {
    cli.writeFile('inbox/employees-1.csv', INVALID_FILE);

    const { exitCode } = await cli.syncFile('employees-2.csv', EMPLOYEES_FILE);

    expect(exitCode).toBe(1);
    expect(cli.listFiles('processed')).toEqual(['employees-2.csv']);
  });

  it.for(['~$roster.xlsx', 'Thumbs.db', 'roster.tmp', 'roster.csv.errors.txt'])(
    'ignores %s',
    async (fileName, { cli }) => {
      await cli.syncFile(fileName, '');

      expect(cli.listFiles('inbox')).toEqual([fileName]);
    },
  );

  it('shows progress for a large file', async ({ cli }) => {
    const rows = Array.from({ length: 1000 }, (_, index) => `${index},Jo,Li`);
    cli.writeFile('inbox/employees.csv', [EMPLOYEES_HEADER, ...rows]);

    const { statusLines } = await cli.runCommand(['sync']);

    expect(statusLines).toEqual(['Publishing 1,000 employees from employees.csv...']);
  });

  it('follows nextCursor when it loads employees', async ({ cli }) => {
    const rows = Array.from({ length: 1200 }, (_, index) => `${1000 + index},Jo,Li`);
    await cli.syncFile('employees.csv', [EMPLOYEES_HEADER, ...rows]);

    const { summary } = await cli.syncFile('balances.csv', [
      'Employee number,Type,Hours,As of',
      '2199,Annual leave,76,7/3/27',
    ]);

    expect(summary).toContain('1 leave balance added');
  });
});

describe('unreadable files', () => {
  it('rejects an unknown name', async ({ cli }) => {
    expect(await cli.syncFile('staff.csv', EMPLOYEES_FILE)).toMatchObject({
      exitCode: 1,
      details: [expect.stringContaining('must start with employees, sites, roster')],
    });
  });

  it('rejects a file over 20 MB', async ({ cli }) => {
    const { details } = await cli.syncFile('employees.csv', Buffer.alloc(20 * 2 ** 20 + 1));

    expect(details).toEqual(['The file is over 20 MB. Split it into smaller files.']);
  });
});

describe('sync --dry-run', () => {
  it('counts the shifts of employees who are only in the inbox', async ({ cli }) => {
    copySamples(cli);

    const { exitCode, resultLines } = await cli.runCommand(['sync', '--dry-run']);

    expect(exitCode).toBe(0);
    expect(resultLines).toContainEqual(expect.stringContaining('43 shifts would be added'));
  });

  it('publishes nothing and moves nothing', async ({ cli, connector }) => {
    cli.writeFile('inbox/employees-1.csv', INVALID_FILE);

    await cli.syncFile('employees-2.csv', EMPLOYEES_FILE, '--dry-run');

    expect(await listEmployees(connector)).toEqual([]);
    expect(cli.listFiles('inbox')).toEqual(['employees-1.csv', 'employees-2.csv']);
  });
});

describe('a file that another program is using', () => {
  it.for([
    ['read', () => failNextRead('employees.csv')],
    ['moved', () => vi.mocked(rename).mockRejectedValueOnce(LOCKED_FILE_ERROR)],
  ])('is retried on the next pass when it cannot be %s', async ([, lockFile], { cli }) => {
    lockFile();

    const firstPass = await cli.syncFile('employees.csv', EMPLOYEES_FILE);
    await cli.runCommand(['sync']);

    expect(firstPass).toMatchObject({
      exitCode: 0,
      summary: expect.stringContaining('open in another program'),
    });
    expect(cli.listFiles('processed')).toEqual(['employees.csv']);
  });

  it('fails an upload, which no later pass would retry', async ({ cli }) => {
    const source = {
      name: 'employees.csv',
      kind: findFileKind('employees'),
      bytes: Buffer.from(EMPLOYEES_FILE.join('\n')),
    };
    vi.mocked(rename).mockRejectedValueOnce(LOCKED_FILE_ERROR);

    const result = cli.runInSession((session) => sendFile(session, source).next());

    await expect(result).rejects.toThrow('send this one again');
  });

  it('blocks the files that may depend on the locked file', async ({ cli }) => {
    copySamples(cli);
    failNextRead('employees.csv');

    const { resultLines } = await cli.runCommand(['sync']);

    expect(resultLines).toContain(
      'leave.csv: left in the inbox for next time, because employees.csv has to go first.',
    );
  });

  it('stays in the inbox when it is replaced during publishing', async ({ cli, connector }) => {
    const counts = { addedCount: 1, changedCount: 0, cancelledCount: 0, unchangedCount: 0 };
    const server = await startStubServer(
      interceptWrites(connector, (_request, response) => {
        cli.writeFile('inbox/employees.csv', [...EMPLOYEES_FILE, '1002,Tom,Okafor']);
        response.end(JSON.stringify(counts));
      }),
    );
    cli.writeFile('inbox/employees.csv', EMPLOYEES_FILE);

    const { resultLines } = await cli.runCommand(['sync'], server);

    expect(resultLines).toContainEqual(expect.stringContaining('still being saved'));
    expect(cli.listFiles('inbox')).toEqual(['employees.csv']);
  });
});
