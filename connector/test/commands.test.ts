import { cpSync } from 'node:fs';

import { describe, expect } from 'vitest';

import { EMPLOYEES_FILE } from './support/employeeFiles';
import { it } from './support/fixtures';

describe('init', () => {
  it('writes templates and a connector.json that sync accepts', async ({ cli }) => {
    await cli.runCommand(['init']);
    cpSync(cli.getPath('templates'), cli.getPath('inbox'), { recursive: true });

    await cli.runCommand(['sync']);

    expect(cli.listFiles('processed')).toEqual([
      'balances.csv',
      'employees.csv',
      'leave.csv',
      'payslips.csv',
      'requests.csv',
      'roster.csv',
      'sites.csv',
    ]);
  });

  it('keeps an existing connector.json', async ({ cli }) => {
    cli.writeConfiguration({ dateOrder: 'MDY' });

    await cli.runCommand(['init']);

    expect(cli.readFile('connector.json')).toBe('{"dateOrder":"MDY"}');
  });

  it('reports a directory that cannot be created', async ({ cli }) => {
    cli.writeFile('link', '');

    expect(await cli.runCommand(['init', '--directory', 'link'])).toMatchObject({
      exitCode: 1,
      statusLines: [expect.stringContaining('A file or folder could not be read or saved')],
    });
  });
});

it('publishes nothing when npm has consumed --dry-run', async ({ cli }) => {
  cli.writeFile('inbox/employees.csv', EMPLOYEES_FILE);

  const result = await cli.runCommand(['sync'], {
    environment: { npm_config_dry_run: 'true' },
  });

  expect(result.statusLines).toEqual([expect.stringContaining('npm did not pass your options on')]);
  expect(cli.listFiles('inbox')).toEqual(['employees.csv']);
});

describe('the connector process', () => {
  it('resolves --directory from where npm was started', async ({ cli }) => {
    await cli.runProcess(['init', '--directory', 'link']);

    expect(cli.listFiles('link')).toEqual([
      'connector.json',
      'failed',
      'inbox',
      'outbox',
      'processed',
      'templates',
    ]);
  });

  it('exits with 1 when a file fails', async ({ cli }) => {
    cli.writeFile('inbox/roster.xlsx', '');

    expect(await cli.runProcess(['sync'])).toMatchObject({
      exitCode: 1,
      stdout: expect.stringContaining('This is a workbook'),
    });
  });

  it('processes a file once when two runs start together', async ({ cli }) => {
    cli.writeFile('inbox/employees.csv', EMPLOYEES_FILE);

    const results = await Promise.all([cli.runProcess(['sync']), cli.runProcess(['sync'])]);

    expect(results).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
    expect(results.filter(({ stdout }) => stdout.includes('employees.csv'))).toHaveLength(1);
  });
});
