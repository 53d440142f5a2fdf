import { cpSync, renameSync, rmSync } from 'node:fs';

import { describe, expect } from 'vitest';

import { syncWorkPeriod } from '../../backend/test/support/clockRequests';
import { it } from './support/fixtures';
import { EXPORT_ARGUMENTS, importOutbox, interruptExport, runAndImport } from './support/outbox';

describe('a directory without connector.json', () => {
  it('is rejected by export, and left empty', async ({ computer }) => {
    rmSync(computer.getPath('connector.json'));

    expect(await computer.runCommand(EXPORT_ARGUMENTS)).toMatchObject({
      exitCode: 1,
      statusLines: [expect.stringContaining('--directory')],
    });
    expect(computer.listFiles('.')).toEqual([]);
  });

  it('is still rejected after a sync', async ({ computer, employee }) => {
    rmSync(computer.getPath('connector.json'));
    await syncWorkPeriod(employee);
    await computer.runCommand(['sync']);

    expect(await computer.runCommand(EXPORT_ARGUMENTS)).toMatchObject({ exitCode: 1 });
  });

  it('is accepted if it has a ledger', async ({ computer, employee }) => {
    await syncWorkPeriod(employee);
    await runAndImport(computer);
    rmSync(computer.getPath('connector.json'));

    expect(await computer.runCommand(EXPORT_ARGUMENTS)).toMatchObject({ exitCode: 0 });
  });
});

describe('a second directory', () => {
  it("receives nothing of the first one's interrupted export", async ({
    computer,
    otherComputer,
    employee,
  }) => {
    await syncWorkPeriod(employee);
    await interruptExport(computer);

    expect(await runAndImport(otherComputer, ['sync'])).toEqual({});
  });

  it('publishes with exit code 0', async ({ computer, otherComputer }) => {
    await computer.runCommand(['sync']);

    const lines = ['Employee number,First name,Last name', '2001,Tom,Okafor'];

    expect(await otherComputer.syncFile('employees.csv', lines)).toMatchObject({
      exitCode: 0,
      summary: expect.stringContaining('1 employee added'),
    });
  });

  it('is rejected by export, with the first directory and how to replace it', async ({
    computer,
    otherComputer,
  }) => {
    await computer.runCommand(['sync']);

    const { exitCode, statusLines } = await otherComputer.runCommand(EXPORT_ARGUMENTS);

    expect(exitCode).toBe(1);
    expect(statusLines.at(-1)).toContain(computer.directory);
    expect(statusLines.at(-1)).toContain('receive-exports');
  });

  it('replaces the first with receive-exports', async ({ computer, otherComputer, employee }) => {
    await computer.runCommand(['sync']);
    await syncWorkPeriod(employee);

    await otherComputer.runCommand(['receive-exports']);

    expect(await computer.runCommand(EXPORT_ARGUMENTS)).toMatchObject({ exitCode: 1 });
    expect(await runAndImport(otherComputer)).toMatchObject({ timesheets: [{ Hours: '7.5000' }] });
  });

  it("warns of the first one's interrupted export when it replaces it", async ({
    computer,
    otherComputer,
    employee,
  }) => {
    await syncWorkPeriod(employee);
    await interruptExport(computer);

    const { resultLines } = await otherComputer.runCommand(['receive-exports']);

    expect(resultLines.at(-1)).toContain('import it only once');
  });
});

describe('the receiving directory', () => {
  function replaceWithCopy(source, destination) {
    rmSync(destination.directory, { recursive: true });
    cpSync(source.directory, destination.directory, { recursive: true });
  }

  it('shares nothing of an interrupted export with a copy of itself', async ({
    computer,
    otherComputer,
    employee,
  }) => {
    await computer.runCommand(['sync']);
    replaceWithCopy(computer, otherComputer);
    await syncWorkPeriod(employee);
    await interruptExport(computer);

    expect(await runAndImport(otherComputer, ['sync'])).toEqual({});
  });

  it('exports after it is restored in place from a copy', async ({ computer, otherComputer }) => {
    await computer.runCommand(['sync']);
    replaceWithCopy(computer, otherComputer);

    replaceWithCopy(otherComputer, computer);

    expect(await computer.runCommand(EXPORT_ARGUMENTS)).toMatchObject({ exitCode: 0 });
  });

  it('exports after it is renamed', async ({ computer }) => {
    await computer.runCommand(['init', '--directory=old']);
    await computer.runCommand(['sync', '--directory=old']);

    renameSync(computer.getPath('old'), computer.getPath('new'));

    expect(await computer.runCommand([...EXPORT_ARGUMENTS, '--directory=new'])).toMatchObject({
      exitCode: 0,
    });
  });
});

it('discards staged files that a replacement directory has delivered', async ({
  computer,
  otherComputer,
  employee,
}) => {
  await syncWorkPeriod(employee);
  await interruptExport(computer);
  importOutbox(computer);
  await otherComputer.runCommand(['receive-exports']);
  await otherComputer.runCommand(['sync']);

  await computer.runCommand(['receive-exports']);

  expect(await runAndImport(computer, ['sync'])).toEqual({});
});
