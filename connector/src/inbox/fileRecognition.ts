import { hash } from 'node:crypto';

import type { Configuration } from '../configuration';
import { Diagnostics, FileError } from '../table/Diagnostics';
import type { Sheet } from '../table/readSheet';
import type { FileKind } from './FileKind';
import { FILE_KINDS, findFileKind } from './fileKinds';
import type { FileSource } from './FileSource';
import { matchSheet } from './readTable';
import { isDayHeader } from './reshapes/dayHeaders';

/** Returns undefined for a file that is not text in the configured encoding. */
export function findSheet(source: FileSource, configuration: Configuration): Sheet | undefined {
  try {
    return matchSheet(source, configuration, new Diagnostics()).sheet;
  } catch (error) {
    if (error instanceof FileError) return undefined;
    throw error;
  }
}

/** Omits the days of a grid, which differ from one file to the next. */
export function getFileSignature(source: FileSource, configuration: Configuration): string {
  const headers = findSheet(source, configuration)?.headers.filter((text) => !isDayHeader(text));
  return `${source.kind.prefix} ${hash('sha256', JSON.stringify([headers]))}`;
}

/** Returns the one kind that has been sent with these headers, or else the kind in the file's name. */
export function recognizeKind(
  source: Omit<FileSource, 'kind'>,
  configuration: Configuration,
  sentSignatures: Set<string>,
): FileKind | undefined {
  const sentKinds = new Set([...sentSignatures].map(findFileKind));
  const matchingKinds = FILE_KINDS.filter(
    (kind) =>
      sentKinds.has(kind) &&
      sentSignatures.has(getFileSignature({ ...source, kind }, configuration)),
  );
  return matchingKinds.length === 1 ? matchingKinds[0] : findFileKind(source.name);
}
