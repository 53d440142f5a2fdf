import { readdirSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { sortBy } from 'es-toolkit/array';

import { FileError } from '../table/FileError';
import { ERROR_REPORT_SUFFIX } from './errorReport';
import type { FileKind } from './FileKind';
import { FILE_KINDS } from './fileKinds';

const MAX_FILE_SIZE_MB = 20;
const BYTES_PER_MB = 1024 * 1024;

/** Hidden, system, lock and partially downloaded files. */
const IGNORED_NAME_PATTERN = /^[.~]|^(thumbs\.db|desktop\.ini)$|\.(tmp|part|crdownload)$/i;
const WORKBOOK_NAME_PATTERN = /\.(xls[xmb]?|ods|numbers)$/i;

export interface InboxFile {
  name: string;
  path: string;
  /** Undefined when the name has no known prefix. */
  kind: FileKind | undefined;
  size: number;
  mtimeMs: number;
}

/** Lists the files in processing order: by kind, then oldest first. */
export function listInboxFiles(inboxDirectory: string): InboxFile[] {
  const files = readdirSync(inboxDirectory)
    .filter((name) => !IGNORED_NAME_PATTERN.test(name) && !name.endsWith(ERROR_REPORT_SUFFIX))
    .flatMap((name) => {
      const path = join(inboxDirectory, name);
      const stats = statSync(path, { throwIfNoEntry: false });
      if (!stats?.isFile()) return [];
      const kind = FILE_KINDS.find(({ prefix }) => name.toLowerCase().startsWith(prefix));
      return { name, path, kind, size: stats.size, mtimeMs: stats.mtimeMs };
    });
  const getKindIndex = ({ kind }: InboxFile): number =>
    kind ? FILE_KINDS.indexOf(kind) : FILE_KINDS.length;
  return sortBy(files, [getKindIndex, 'mtimeMs', 'name']);
}

export function hasChangedSinceListing(file: InboxFile): boolean {
  const stats = statSync(file.path, { throwIfNoEntry: false });
  return stats?.size !== file.size || stats.mtimeMs !== file.mtimeMs;
}

export async function readFileText(file: InboxFile, configuredEncoding: string): Promise<string> {
  if (WORKBOOK_NAME_PATTERN.test(file.name)) {
    throw new FileError('This is a workbook. Open it, choose Save As, and save it as "CSV UTF-8"');
  }
  if (file.size > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    throw new FileError(`The file is over ${MAX_FILE_SIZE_MB} MB. Split it into smaller files`);
  }

  const bytes = await readFile(file.path);
  const decoder = new TextDecoder(file.kind?.encoding ?? configuredEncoding, { fatal: true });
  try {
    // Without `stream`, Node 20 decodes windows-1252 as Latin-1, which loses the ’ of O’Brien.
    return decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch {
    const message = `The file is not ${decoder.encoding} text. Save it as "CSV UTF-8"`;
    if (file.kind?.encoding) throw new FileError(message);
    throw new FileError(
      `${message}, or set "encoding" in connector.json to the one that your program uses, such as windows-1252 or utf-16le`,
    );
  }
}
