import { existsSync } from 'node:fs';
import { join, parse } from 'node:path';

/**
 * Returns a path for `fileName` in `directory` that overwrites nothing. It adds a number and never
 * a date, because the dates in a file's name state the range that it replaces.
 */
export function findUnusedPath(directory: string, fileName: string): string {
  const { name, ext } = parse(fileName);
  let path = join(directory, fileName);
  for (let copyNumber = 2; existsSync(path); copyNumber += 1) {
    path = join(directory, `${name} (${copyNumber})${ext}`);
  }
  return path;
}
