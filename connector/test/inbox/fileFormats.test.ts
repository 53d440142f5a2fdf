import { describe, expect } from 'vitest';

import { EMPLOYEES_FILE } from '../support/employeeFiles';
import { it } from '../support/fixtures';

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

describe('connector.json', () => {
  it('updates the business', async ({ cli, connector }) => {
    cli.writeConfiguration({ business: { defaultBreakThresholdMinutes: 300 } });

    await cli.runCommand(['sync']);

    const { body } = await connector.get('/connector/business');
    expect(body.defaultBreakThresholdMinutes).toBe(300);
  });

  it('does not update the business in a dry run', async ({ cli, connector }) => {
    cli.writeConfiguration({ business: { defaultBreakThresholdMinutes: 300 } });

    await cli.runCommand(['sync', '--dry-run']);

    const { body } = await connector.get('/connector/business');
    expect(body.defaultBreakThresholdMinutes).toBe(0);
  });

  it.for([
    ['{"encoding": }', 'Check its commas'],
    ['{"encoding": "ansi"}', 'encoding: must be an encoding'],
    ['{"dateorder": "DMY"}', '"dateorder"'],
    ['{"columnMap": {"Staff ID": "Number"}}', '"Number" is not one of'],
  ])('exits with 1 on %s', async ([content, expectedError], { cli }) => {
    cli.writeFile('connector.json', content);

    expect(await cli.runCommand(['sync'])).toMatchObject({
      exitCode: 1,
      statusLines: [expect.stringContaining(expectedError)],
    });
  });
});
