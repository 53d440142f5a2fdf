import { cpSync, renameSync, rmSync } from 'node:fs';

import { describe, expect } from 'vitest';

import { syncWorkPeriod } from '../../../backend/test/support/clockRequests';
import { EMPLOYEES_FILE } from '../support/employeeFiles';
import { it } from '../support/fixtures';
import { EXPORT_ARGUMENTS, importOutbox, interruptExport, runAndImport } from '../support/outbox';

describe('a directory without connector.json', () => {
  it('is rejected by export, and left empty', async ({ cli }) => {
    rmSync(cli.getPath('connector.json'));

    expect(await cli.runCommand(EXPORT_ARGUMENTS)).toMatchObject({
      exitCode: 1,
      statusLines: [expect.stringContaining('--directory')],
    });
    expect(cli.listFiles('.')).toEqual([]);
  });

  it('is still rejected after a sync', async ({ cli, employee }) => {
    rmSync(cli.getPath('connector.json'));
    await syncWorkPeriod(employee);
    await cli.runCommand(['sync']);

    expect(await cli.runCommand(EXPORT_ARGUMENTS)).toMatchObject({
      exitCode: 1,
      statusLines: [expect.stringContaining('--directory')],
    });
  });

  it('is accepted if it has a ledger', async ({ cli, employee }) => {
    await syncWorkPeriod(employee);
    await runAndImport(cli);
    rmSync(cli.getPath('connector.json'));

    expect(await cli.runCommand(EXPORT_ARGUMENTS)).toMatchObject({ exitCode: 0 });
  });
});

describe('a second directory', () => {
  it("receives nothing of the first one's interrupted export", async ({
    cli,
    otherCli,
    employee,
  }) => {
    await syncWorkPeriod(employee);
    await interruptExport(cli);

    expect(await runAndImport(otherCli, ['sync'])).toEqual({});
  });

  it('publishes with exit code 0', async ({ cli, otherCli }) => {
    await cli.runCommand(['sync']);

    expect(await otherCli.syncFile('employees.csv', EMPLOYEES_FILE)).toMatchObject({
      exitCode: 0,
      summary: expect.stringContaining('1 employee added'),
    });
  });

  it('is rejected by export, with the first directory and how to replace it', async ({
    cli,
    otherCli,
  }) => {
    await cli.runCommand(['sync']);

    const { exitCode, statusLines } = await otherCli.runCommand(EXPORT_ARGUMENTS);

    expect(exitCode).toBe(1);
    expect(statusLines.at(-1)).toContain(cli.directory);
    expect(statusLines.at(-1)).toContain('receive-exports');
  });

  it('replaces the first with receive-exports', async ({ cli, otherCli, employee }) => {
    await cli.runCommand(['sync']);
    await syncWorkPeriod(employee);

    await otherCli.runCommand(['receive-exports']);

    expect(await cli.runCommand(EXPORT_ARGUMENTS)).toMatchObject({ exitCode: 1 });
    expect(await runAndImport(otherCli)).toMatchObject({ timesheets: [{ Hours: '7.5000' }] });
  });

  it("warns of the first one's interrupted export when it replaces it", async ({
    cli,
    otherCli,
    employee,
  }) => {
    await syncWorkPeriod(employee);
    await interruptExport(cli);

    const { resultLines } = await otherCli.runCommand(['receive-exports']);

    expect(resultLines.at(-1)).toContain('import it only once');
  });
});

describe('the receiving directory', () => {
  function replaceWithCopy(source, destination) {
    rmSync(destination.directory, { recursive: true });
    cpSync(source.directory, destination.directory, { recursive: true });
  }

  it('shares nothing of an interrupted export with a copy of itself', async ({
    cli,
    otherCli,
    employee,
  }) => {
    await cli.runCommand(['sync']);
    replaceWithCopy(cli, otherCli);
    await syncWorkPeriod(employee);
    await interruptExport(cli);

    expect(await runAndImport(otherCli, ['sync'])).toEqual({});
  });

  it('exports after it is restored in place from a copy', async ({ cli, otherCli }) => {
    await cli.runCommand(['sync']);
    replaceWithCopy(cli, otherCli);

    replaceWithCopy(otherCli, cli);

    expect(await cli.runCommand(EXPORT_ARGUMENTS)).toMatchObject({ exitCode: 0 });
  });

  it('exports after it is renamed', async ({ cli }) => {
    await cli.runCommand(['init', '--directory=old']);
    await cli.runCommand(['sync', '--directory=old']);

    renameSync(cli.getPath('old'), cli.getPath('new'));

    expect(await cli.runCommand([...EXPORT_ARGUMENTS, '--directory=new'])).toMatchObject({
      exitCode: 0,
    });
  });
});

it('discards staged files that a replacement directory has delivered', async ({
  cli,
  otherCli,
  employee,
}) => {
  await syncWorkPeriod(employee);
  await interruptExport(cli);
  importOutbox(cli);
  await otherCli.runCommand(['receive-exports']);
  await otherCli.runCommand(['sync']);

  await cli.runCommand(['receive-exports']);

  expect(await runAndImport(cli, ['sync'])).toEqual({});
});
