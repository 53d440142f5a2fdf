import { describe, expect } from 'vitest';

import { saveLayout } from '../src/configuration';
import { it } from './support/fixtures';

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

it('keeps the other settings when it saves a layout', async ({ cli }) => {
  cli.writeConfiguration({ dateOrder: 'MDY', layouts: { roster: { ignore: ['Area'] } } });

  await saveLayout(cli.getPath('connector.json'), 'employees', { ignore: ['Role'] });

  expect(JSON.parse(cli.readFile('connector.json'))).toEqual({
    dateOrder: 'MDY',
    layouts: { roster: { ignore: ['Area'] }, employees: { ignore: ['Role'] } },
  });
});
