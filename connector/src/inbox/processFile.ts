import { rename, writeFile } from 'node:fs/promises';

import { findUnusedPath } from '../directory/unusedPath';
import { isLockedFileError } from '../errors';
import { formatCount, formatList } from '../formatting';
import { type Diagnostic, FileError } from '../table/FileError';
import { ERROR_REPORT_SUFFIX, formatErrorReport } from './errorReport';
import type { InboxContext } from './FileKind';
import { FILE_KINDS } from './fileKinds';
import { hasChangedSinceListing, type InboxFile, readFileText } from './inboxFiles';

export interface FileOutcome {
  /** A deferred file stays in the inbox for the next pass. */
  status: 'published' | 'failed' | 'deferred';
  summary: string;
  diagnostics: Diagnostic[];
}

class FileChangedError extends Error {}

export function deferFile(reason: string): FileOutcome {
  const summary = `left in the inbox for next time, because ${reason}.`;
  return { status: 'deferred', summary, diagnostics: [] };
}

function requireUnchanged(file: InboxFile): void {
  if (hasChangedSinceListing(file)) throw new FileChangedError();
}

async function moveFile(file: InboxFile, directory: string): Promise<string> {
  // An unread export may have replaced `file.path` since the listing.
  requireUnchanged(file);
  const destinationPath = findUnusedPath(directory, file.name);
  await rename(file.path, destinationPath);
  return destinationPath;
}

async function publishFile(file: InboxFile, context: InboxContext): Promise<FileOutcome> {
  if (!file.kind) {
    const prefixes = FILE_KINDS.map((kind) => kind.prefix);
    throw new FileError(`The file's name must start with ${formatList(prefixes, 'disjunction')}`);
  }
  const text = await readFileText(file, context.configuration.encoding);
  requireUnchanged(file);

  const { summary, notes } = await file.kind.publishText(text, { ...context, fileName: file.name });
  if (!context.options.dryRun) await moveFile(file, context.paths.processed);
  return { status: 'published', summary, diagnostics: notes };
}

async function rejectFile(
  file: InboxFile,
  { diagnostics }: FileError,
  { options, paths }: InboxContext,
): Promise<FileOutcome> {
  const errorCount = formatCount(diagnostics.length, 'error');
  if (options.dryRun) {
    return { status: 'failed', summary: `${errorCount}, would not be published.`, diagnostics };
  }
  const reportPath = (await moveFile(file, paths.failed)) + ERROR_REPORT_SUFFIX;
  await writeFile(reportPath, formatErrorReport(file.name, diagnostics));
  const summary = `${errorCount}, nothing published. See ${reportPath}`;
  return { status: 'failed', summary, diagnostics };
}

/**
 * Publishes one file and moves it out of the inbox. A file that was published but could not be
 * moved is published again on the next pass, which changes nothing.
 */
export async function processFile(file: InboxFile, context: InboxContext): Promise<FileOutcome> {
  try {
    requireUnchanged(file);
    return await publishFile(file, context).catch((error: unknown) => {
      if (error instanceof FileError) return rejectFile(file, error, context);
      throw error;
    });
  } catch (error) {
    if (error instanceof FileChangedError) return deferFile('it is still being saved');
    if (isLockedFileError(error)) {
      return deferFile('it is open in another program or you do not have permission to move it');
    }
    throw error;
  }
}
