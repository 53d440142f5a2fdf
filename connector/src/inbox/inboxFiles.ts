import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { sortBy } from 'es-toolkit/array/sortBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { Host } from '../Host';
import type { FileKind } from './FileKind';
import { findFileKind } from './fileKinds';
import { REPORT_SUFFIX } from './fileReport';

/** A file is read only once it has been unchanged for this long. */
const STABILITY_DELAY_MS = 5000;
const MAX_STABILITY_CHECK_COUNT = 12;

/** Hidden, system, lock and partially downloaded files. */
const IGNORED_NAME_PATTERN = /^[.~]|^(thumbs\.db|desktop\.ini)$|\.(tmp|part|crdownload)$/i;

export interface InboxFile {
  name: string;
  path: string;
  /** Undefined when the name has no known prefix. */
  kind: FileKind | undefined;
  /** See `FileSource.encoding`. */
  encoding?: string;
  size: number;
  mtimeMs: number;
}

/** Returns undefined unless `file.path` is a file. */
export function statFile(file: Omit<InboxFile, 'size' | 'mtimeMs'>): InboxFile | undefined {
  const stats = statSync(file.path, { throwIfNoEntry: false });
  return stats?.isFile() ? { ...file, size: stats.size, mtimeMs: stats.mtimeMs } : undefined;
}

export function hasChangedSinceListing(file: InboxFile): boolean {
  return !isEqual(statFile(file), file);
}

function listFiles(directory: string): InboxFile[] {
  const files = readdirSync(directory)
    .filter((name) => !IGNORED_NAME_PATTERN.test(name) && !name.endsWith(REPORT_SUFFIX))
    .flatMap(
      (name) => statFile({ name, path: join(directory, name), kind: findFileKind(name) }) ?? [],
    );
  return sortBy(files, ['mtimeMs', 'name']);
}

/**
 * Lists the files of `directory`, oldest first, once none is being written. If one keeps changing,
 * its entry is outdated, so `hasChangedSinceListing` is true for it.
 */
export async function listStableFiles(
  directory: string,
  sleep: Host['sleep'],
): Promise<InboxFile[]> {
  for (let checkCount = 1; ; checkCount += 1) {
    const files = listFiles(directory);
    // A network drive with a fast clock gives a negative age.
    const ageMs = Math.max(Date.now() - (files.at(-1)?.mtimeMs ?? 0), 0);
    if (ageMs >= STABILITY_DELAY_MS) return files;
    await sleep(STABILITY_DELAY_MS - ageMs);
    if (isEqual(listFiles(directory), files) || checkCount === MAX_STABILITY_CHECK_COUNT)
      return files;
  }
}
