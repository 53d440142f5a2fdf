import { renameSync } from 'node:fs';

import { describe, expect } from 'vitest';

import { itWithEmployee as it } from '../support/fixtures';
import { answerQuestion } from '../support/questions';
import { listRosteredShifts, ROSTER_HEADER } from '../support/rosterFiles';

const FILE_NAME = 'roster-2027-03-01-2027-03-31.csv';

function buildRoster(dayCount, location = 'Quay', times = '9:00,17:00') {
  const buildRow = (_, index) => `1001,${11 + index}/3/2027,${times},Barista,${location}`;
  return [ROSTER_HEADER, ...Array.from({ length: dayCount }, buildRow)];
}

/** Publishes 10 shifts, then syncs a file with 2 of them. */
async function syncPartialRoster(cli, ...options) {
  await cli.syncFile(FILE_NAME, buildRoster(10));
  return cli.syncFile(FILE_NAME, buildRoster(2), ...options);
}

describe('a question about the whole file', () => {
  it('changes nothing', async ({ cli, numberedEmployee }) => {
    await syncPartialRoster(cli);

    expect(await listRosteredShifts(numberedEmployee)).toHaveLength(10);
  });

  it('is printed with a command for each choice, and exit code 1', async ({ cli }) => {
    expect(await syncPartialRoster(cli)).toMatchObject({
      exitCode: 1,
      details: expect.arrayContaining([
        'The file would cancel 8 of the 10 shifts at Quay from 1 Mar 2027 to 31 Mar 2027. Is it complete?',
        expect.stringMatching(/^Yes, cancel them: run answer mass-cancel-\w{8} yes$/),
      ]),
    });
  });

  it("is in the file's report", async ({ cli }) => {
    await syncPartialRoster(cli);

    expect(cli.readFile(`failed/${FILE_NAME}.errors.txt`)).toContain('Is it complete?');
  });
});

describe('answer', () => {
  it('publishes the waiting file', async ({ cli, numberedEmployee }) => {
    await syncPartialRoster(cli);

    const { exitCode } = await answerQuestion(cli, 'Yes');

    expect(exitCode).toBe(0);
    expect(await listRosteredShifts(numberedEmployee)).toHaveLength(2);
    expect(cli.listFiles('failed')).toEqual([]);
  });

  it('applies a confirmation only once', async ({ cli, numberedEmployee }) => {
    await syncPartialRoster(cli);
    await answerQuestion(cli, 'yes');

    await syncPartialRoster(cli);

    expect(await listRosteredShifts(numberedEmployee)).toHaveLength(10);
  });

  it('remembers a declined cancellation for the next file', async ({ cli }) => {
    await syncPartialRoster(cli);
    await answerQuestion(cli, 'no');

    expect(await cli.syncFile(FILE_NAME, buildRoster(2))).toMatchObject({
      exitCode: 0,
      summary: expect.stringContaining('0 cancelled, 2 unchanged'),
    });
  });

  it('accepts a question from a dry run', async ({ cli, numberedEmployee }) => {
    await syncPartialRoster(cli, '--dry-run');
    await answerQuestion(cli, 'yes');

    await cli.runCommand(['sync']);

    expect(await listRosteredShifts(numberedEmployee)).toHaveLength(2);
  });

  it('rejects a value that is not a choice', async ({ cli }) => {
    await syncPartialRoster(cli);

    expect(await answerQuestion(cli, 'maybe')).toMatchObject({
      exitCode: 1,
      statusLines: ['The answer must be yes or no.'],
    });
  });

  it('rejects an unknown id', async ({ cli }) => {
    expect(await cli.runCommand(['answer', 'person-1', 'yes'])).toMatchObject({
      exitCode: 1,
      statusLines: ['There is no question person-1. Run questions to list them.'],
    });
  });
});

describe('a waiting file', () => {
  function moveFileToInbox(cli) {
    renameSync(cli.getPath(`failed/${FILE_NAME}`), cli.getPath(`inbox/${FILE_NAME}`));
  }

  it('is reported by a later sync, which exits with 0', async ({ cli }) => {
    await syncPartialRoster(cli);

    const { exitCode, resultLines } = await cli.runCommand(['sync']);

    expect(exitCode).toBe(0);
    expect(resultLines).toContainEqual(expect.stringContaining('is still waiting for an answer'));
  });

  it('is not confirmed by --allow-mass-cancel while in failed', async ({
    cli,
    numberedEmployee,
  }) => {
    await syncPartialRoster(cli);

    await cli.runCommand(['sync', '--allow-mass-cancel']);

    expect(await listRosteredShifts(numberedEmployee)).toHaveLength(10);
  });

  it('is confirmed by --allow-mass-cancel once back in the inbox', async ({
    cli,
    numberedEmployee,
  }) => {
    await syncPartialRoster(cli);
    moveFileToInbox(cli);

    await cli.runCommand(['sync', '--allow-mass-cancel']);

    expect(await listRosteredShifts(numberedEmployee)).toHaveLength(2);
  });

  it('is closed when it is published from the inbox', async ({ cli }) => {
    await syncPartialRoster(cli);
    moveFileToInbox(cli);

    await cli.runCommand(['sync', '--allow-mass-cancel']);

    const { resultLines } = await cli.runCommand(['questions']);
    expect(resultLines).toEqual(['No question needs an answer.']);
  });

  it('is closed when a newer file publishes the same dates', async ({ cli }) => {
    await syncPartialRoster(cli);

    await cli.syncFile('roster.csv', buildRoster(9));

    const { resultLines } = await cli.runCommand(['questions']);
    expect(resultLines).toEqual(['No question needs an answer.']);
  });

  it("is not closed by a newer file with another location's roster", async ({ cli }) => {
    await syncPartialRoster(cli);
    await cli.syncFile(FILE_NAME, buildRoster(1, 'Wharf', '18:00,22:00'));

    const { resultLines } = await answerQuestion(cli, 'yes');

    expect(resultLines).toEqual([expect.stringContaining('8 cancelled')]);
  });

  it('is replaced by a newer file that waits for the same answer', async ({ cli }) => {
    await syncPartialRoster(cli);
    await cli.syncFile(FILE_NAME, buildRoster(2, 'Quay', '10:00,17:00'));

    const { resultLines } = await answerQuestion(cli, 'yes');

    expect(resultLines).toEqual([expect.stringContaining('2 changed, 8 cancelled')]);
  });

  it('does not overwrite a newer file when the answer reveals its dates', async ({
    cli,
    numberedEmployee,
  }) => {
    await cli.syncFile('roster.csv', ['Name,Location,Thu', 'Priya Nair,Quay,6am-2pm']);
    await cli.syncFile('roster.csv', buildRoster(1));

    await answerQuestion(cli, '2027-03-11');

    expect(await listRosteredShifts(numberedEmployee)).toMatchObject([{ role: 'Barista' }]);
  });
});
