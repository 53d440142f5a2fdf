import { cpSync } from 'node:fs';

import { describe, expect } from 'vitest';

import { EMPLOYEES_FILE } from './support/employeeFiles';
import { it } from './support/fixtures';

describe('init', () => {
  it('writes templates and a connector.json that sync accepts', async ({ computer }) => {
    await computer.runCommand(['init']);
    cpSync(computer.getPath('templates'), computer.getPath('inbox'), { recursive: true });

    await computer.runCommand(['sync']);

    expect(computer.listFiles('processed')).toEqual([
      'balances.csv',
      'employees.csv',
      'leave.csv',
      'payslips.csv',
      'requests.csv',
      'roster.csv',
      'sites.csv',
    ]);
  });

  it('keeps an existing connector.json', async ({ computer }) => {
    computer.writeConfiguration({ dateOrder: 'MDY' });

    await computer.runCommand(['init']);

    expect(computer.readFile('connector.json')).toBe('{"dateOrder":"MDY"}');
  });

  it('reports a directory that cannot be created', async ({ computer }) => {
    computer.writeFile('link', '');

    expect(await computer.runCommand(['init', '--directory', 'link'])).toMatchObject({
      exitCode: 1,
      statusLines: [expect.stringContaining('A file or folder could not be read or saved')],
    });
  });
});

it('publishes nothing when npm has consumed --dry-run', async ({ computer }) => {
  computer.writeFile('inbox/employees.csv', EMPLOYEES_FILE);

  const result = await computer.runCommand(['sync'], {
    environment: { npm_config_dry_run: 'true' },
  });

  expect(result.statusLines).toEqual([expect.stringContaining('npm did not pass your options on')]);
  expect(computer.listFiles('inbox')).toEqual(['employees.csv']);
});

describe('the connector process', () => {
  it('resolves --directory from where npm was started', async ({ computer }) => {
    await computer.runProcess(['init', '--directory', 'link']);

    expect(computer.listFiles('link')).toEqual([
      'connector.json',
      'failed',
      'inbox',
      'outbox',
      'processed',
      'templates',
    ]);
  });

  it('exits with 1 when a file fails', async ({ computer }) => {
    computer.writeFile('inbox/roster.xlsx', '');

    expect(await computer.runProcess(['sync'])).toMatchObject({
      exitCode: 1,
      stdout: expect.stringContaining('This is a workbook'),
    });
  });

  it('processes a file once when two runs start together', async ({ computer }) => {
    computer.writeFile('inbox/employees.csv', EMPLOYEES_FILE);

    const results = await Promise.all([
      computer.runProcess(['sync']),
      computer.runProcess(['sync']),
    ]);

    expect(results).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
    expect(results.filter(({ stdout }) => stdout.includes('employees.csv'))).toHaveLength(1);
  });
});
