import { readdirSync, rmSync } from 'node:fs';

import Papa from 'papaparse';
import { expect } from 'vitest';

import { buildRulesFile } from './payroll';

export const EXPORT_ARGUMENTS = ['export', '--from', '2027-03-08', '--to', '2027-03-09'];

/** Skips the `{}` line that starts a MYOB file. */
export function readRows(cli, relativePath) {
  const text = cli.readFile(relativePath).replace('{}\r\n', '');
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

/** Reads and removes the outbox's files, as payroll would. Returns their rows by name prefix. */
export function importOutbox(cli) {
  const rowsByPrefix = {};
  const paths = readdirSync(cli.getPath('outbox'), { recursive: true });
  for (const path of paths.filter((name) => /\.(csv|txt)$/.test(name)).sort()) {
    const [prefix] = /^[a-z]+(-[a-z]+)*/.exec(path);
    const data = readRows(cli, `outbox/${path}`);
    rowsByPrefix[prefix] = [...(rowsByPrefix[prefix] ?? []), ...data];
    rmSync(cli.getPath(`outbox/${path}`));
  }
  return rowsByPrefix;
}

export async function runAndImport(cli, commandArguments = EXPORT_ARGUMENTS) {
  expect(await cli.runCommand(commandArguments)).toMatchObject({ exitCode: 0 });
  return importOutbox(cli);
}

export function writePayRules(cli, group) {
  cli.writeFile('pay-rules.json', JSON.stringify(buildRulesFile(group)));
}

/** Stops an export after its manifest is committed and before its clock events are renamed. */
export async function interruptExport(cli) {
  cli.writeFile('outbox/clock-events', 'A file in place of the directory');
  expect(await cli.runCommand(EXPORT_ARGUMENTS)).toMatchObject({ exitCode: 1 });
  rmSync(cli.getPath('outbox/clock-events'));
}

export async function copyLatestExport(cli, ...options) {
  const { resultLines } = await cli.runCommand(['exports']);
  const [id] = resultLines[0].split(' ');
  return cli.runCommand(['copy-export', '--id', id, ...options]);
}
