import { readdirSync, rmSync } from 'node:fs';

import Papa from 'papaparse';
import { expect } from 'vitest';

export const EXPORT_ARGUMENTS = ['export', '--from', '2027-03-08', '--to', '2027-03-09'];

/** Reads and removes the outbox's files, as payroll would. Returns their rows by name prefix. */
export function importOutbox(computer) {
  const rowsByPrefix = {};
  const paths = readdirSync(computer.getPath('outbox'), { recursive: true });
  for (const path of paths.filter((name) => name.endsWith('.csv')).sort()) {
    const [prefix] = /^[a-z]+(-[a-z]+)*/.exec(path);
    const { data } = Papa.parse(computer.readFile(`outbox/${path}`), {
      header: true,
      skipEmptyLines: true,
    });
    rowsByPrefix[prefix] = [...(rowsByPrefix[prefix] ?? []), ...data];
    rmSync(computer.getPath(`outbox/${path}`));
  }
  return rowsByPrefix;
}

export async function runAndImport(computer, commandArguments = EXPORT_ARGUMENTS) {
  expect(await computer.runCommand(commandArguments)).toMatchObject({ exitCode: 0 });
  return importOutbox(computer);
}
