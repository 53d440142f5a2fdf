import { appendFileSync, mkdirSync, utimesSync } from 'node:fs';
import { rename } from 'node:fs/promises';

import { describe, expect, vi } from 'vitest';

import { requestAddressChange } from '../../backend/test/support/exportRequests';
import { ConnectorError } from '../src/errors';
import { EMPLOYEES_FILE, EMPLOYEES_HEADER, listEmployees } from './support/employeeFiles';
import { it } from './support/fixtures';
import { importOutbox } from './support/outbox';
import { dropConnection, interceptWrites, startStubServer } from './support/stubServer';

vi.mock('node:fs/promises', { spy: true });

const WRONG_KEY = { environment: { SHIFTLARK_CONNECTOR_KEY: 'slk_wrong' } };

/** Runs one of `steps` in place of each sleep, and ends the command at the sleep after the last. */
function createSleepSequence(...steps) {
  return async () => {
    const runStep = steps.shift();
    if (!runStep) throw new ConnectorError('Stopped');
    runStep();
  };
}

function doNothing() {}

describe('server failures', () => {
  it('reports a wrong key in one sentence', async ({ cli }) => {
    expect(await cli.runCommand(['sync'], WRONG_KEY)).toEqual({
      exitCode: 1,
      resultLines: [],
      statusLines: [
        'The Shiftlark server did not accept the connector key, so check SHIFTLARK_CONNECTOR_KEY.',
      ],
    });
  });

  it.for([
    ['ENOTFOUND', 'its name was not found'],
    ['ECONNREFUSED', 'it refused the connection'],
    ['UND_ERR_CONNECT_TIMEOUT', 'it did not reply in time'],
    ['CERT_HAS_EXPIRED', 'its security certificate was not accepted'],
  ])('reports the cause of %s', async ([code, expectedText], { cli }) => {
    const cause = Object.assign(new Error(), { code });
    vi.spyOn(globalThis, 'fetch').mockRejectedValueOnce(new TypeError('fetch failed', { cause }));

    const { statusLines } = await cli.runCommand(['sync']);

    expect(statusLines).toEqual([expect.stringContaining(`could not be reached: ${expectedText}`)]);
  });

  it.for(['SHIFTLARK_API_URL', 'SHIFTLARK_CONNECTOR_KEY'])(
    'reports a missing %s',
    async (name, { cli }) => {
      const result = await cli.runCommand(['sync'], { environment: { [name]: undefined } });

      expect(result).toMatchObject({
        exitCode: 1,
        statusLines: [expect.stringContaining(`Set ${name}`)],
      });
    },
  );

  it.for([
    ['could not be reached', dropConnection],
    ['is not available right now', (_request, response) => response.writeHead(502).end('<html>')],
    ['did not answer as a Shiftlark server', (_request, response) => response.end('<html>')],
  ])(
    'keeps the file when the server %s',
    async ([expectedText, handleWrite], { cli, connector }) => {
      const server = await startStubServer(interceptWrites(connector, handleWrite));
      cli.writeFile('inbox/employees.csv', EMPLOYEES_FILE);

      const result = await cli.runCommand(['sync'], server);

      expect(result).toMatchObject({
        exitCode: 1,
        statusLines: [expect.stringContaining(expectedText)],
      });
      expect(cli.listFiles('inbox')).toEqual(['employees.csv']);
    },
  );
});

describe('directory lock', () => {
  function createLock(cli, ageMs) {
    const refreshTime = new Date(Date.now() - ageMs);
    mkdirSync(cli.getPath('.connector.lock'));
    utimesSync(cli.getPath('.connector.lock'), refreshTime, refreshTime);
  }

  it('processes nothing while another run holds the lock', async ({ cli }) => {
    createLock(cli, 0);

    const { exitCode } = await cli.syncFile('employees.csv', EMPLOYEES_FILE);

    expect(exitCode).toBe(1);
    expect(cli.listFiles('inbox')).toEqual(['employees.csv']);
  });

  it('replaces the stale lock of a killed run', async ({ cli }) => {
    createLock(cli, 11_000);

    await cli.syncFile('employees.csv', EMPLOYEES_FILE);

    expect(cli.listFiles('processed')).toEqual(['employees.csv']);
  });
});

describe('a file that is still being written', () => {
  function startWriting(cli) {
    cli.writeFile('inbox/employees.csv', EMPLOYEES_HEADER);
    const appendText = (text) => appendFileSync(cli.getPath('inbox/employees.csv'), text);
    appendText('\n1001,Priya,Na');
    return appendText;
  }

  it('is read in the same run once it has stopped growing', async ({ cli, connector }) => {
    const appendText = startWriting(cli);
    const sleep = createSleepSequence(() => appendText('ir'), doNothing);

    await cli.runCommand(['sync'], { sleep });

    expect(await listEmployees(connector)).toMatchObject([{ lastName: 'Nair' }]);
  });

  it('stays in the inbox if it keeps growing', async ({ cli }) => {
    const appendText = startWriting(cli);

    const { resultLines } = await cli.runCommand(['sync'], {
      sleep: async () => appendText('a'),
    });

    expect(resultLines).toEqual([
      'employees.csv: left in the inbox for next time, because it is still being saved.',
    ]);
    expect(cli.listFiles('inbox')).toEqual(['employees.csv']);
  });

  it('delays sync by 5 seconds, even if its modification time is in the future', async ({
    cli,
  }) => {
    startWriting(cli);
    const modifiedAt = new Date(Date.now() + 3_600_000);
    utimesSync(cli.getPath('inbox/employees.csv'), modifiedAt, modifiedAt);
    const sleep = vi.fn();

    await cli.runCommand(['sync'], { sleep });

    expect(sleep).toHaveBeenCalledExactlyOnceWith(5000);
  });
});

describe('sync --watch', () => {
  it('publishes a file that arrives later', async ({ cli }) => {
    const sleep = createSleepSequence(() => cli.writeFile('inbox/employees.csv', EMPLOYEES_FILE));

    await cli.runCommand(['sync', '--watch'], { sleep });

    expect(cli.listFiles('processed')).toEqual(['employees.csv']);
  });

  it('keeps trying while the server is unreachable', async ({ cli }) => {
    const server = await startStubServer(dropConnection);
    const sleep = createSleepSequence(doNothing);

    const { statusLines } = await cli.runCommand(['sync', '--watch'], { ...server, sleep });

    expect(statusLines.filter((line) => line.includes('could not be reached'))).toHaveLength(2);
  });

  it('delivers a locked outbox file on the next pass', async ({ cli, employee }) => {
    await requestAddressChange(employee);
    vi.mocked(rename).mockRejectedValueOnce(
      Object.assign(new Error('resource busy or locked'), { code: 'EBUSY', syscall: 'rename' }),
    );

    await cli.runCommand(['sync', '--watch'], { sleep: createSleepSequence(doNothing) });

    expect(importOutbox(cli).requests).toHaveLength(1);
  });

  it('exits with 1 on a wrong key', async ({ cli }) => {
    const sleep = createSleepSequence();

    const result = await cli.runCommand(['sync', '--watch'], { ...WRONG_KEY, sleep });

    expect(result.exitCode).toBe(1);
    expect(result.statusLines.at(-1)).toContain('did not accept the connector key');
  });
});
