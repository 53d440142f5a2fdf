import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { findUnusedPath } from '../directory/unusedPath';
import { isLockedFileError } from '../errors';
import { FileError } from '../table/Diagnostics';
import type { FileContext } from './FileKind';
import { FILE_NAME_RULE } from './fileKinds';
import { formatFileReport, REPORT_SUFFIX } from './fileReport';
import { createFileResult, type FileResult, isUnresolved } from './FileResult';
import { checkFileMetadata } from './FileSource';
import { createFailedResult, importFile, SUPERSEDED_SUMMARY } from './importFile';
import { createFileContext, type Inbox } from './Inbox';
import { hasChangedSinceListing, type InboxFile } from './inboxFiles';
import type { UnresolvedFile } from './UnresolvedFiles';

export interface QueuedFile extends InboxFile {
  /** Set for a file in `failed` that is being retried. */
  unresolvedFile?: UnresolvedFile;
}

class FileChangedError extends Error {}

export function createDeferredResult({ name }: InboxFile, reason: string): FileResult {
  const summary = `left in the inbox for next time, because ${reason}.`;
  return createFileResult({ fileName: name, status: 'deferred', summary });
}

function requireUnchanged(file: InboxFile): void {
  if (hasChangedSinceListing(file)) throw new FileChangedError();
}

async function importQueuedFile(file: QueuedFile, context: FileContext): Promise<FileResult> {
  const { name, kind, encoding, unresolvedFile } = file;
  try {
    requireUnchanged(file);
    if (!kind) throw new FileError(`The file's name ${FILE_NAME_RULE}`);
    checkFileMetadata(name, file.size, kind);
    const bytes = await readFile(file.path);
    requireUnchanged(file);
    const newerRecordKeys = new Set(unresolvedFile?.newerRecordKeys);
    return await importFile({ name, kind, bytes, encoding }, context, newerRecordKeys);
  } catch (error) {
    if (error instanceof FileError) return createFailedResult(name, error, context.isDryRun);
    throw error;
  }
}

async function saveReport(filePath: string, result: FileResult): Promise<FileResult> {
  const reportPath = filePath + REPORT_SUFFIX;
  await writeFile(reportPath, formatFileReport(result));
  return { ...result, reportPath };
}

async function closeSupersededFile(file: UnresolvedFile, { paths }: Inbox): Promise<FileResult> {
  const result = createFileResult({
    fileName: join(basename(paths.failed), file.storedName),
    status: 'skipped',
    summary: SUPERSEDED_SUMMARY,
  });
  await saveReport(join(paths.failed, file.storedName), result);
  return result;
}

function getDestinationPath(file: QueuedFile, { status }: FileResult, { paths }: Inbox): string {
  if (!isUnresolved(status)) return findUnusedPath(paths.processed, file.name);
  return file.unresolvedFile ? file.path : findUnusedPath(paths.failed, file.name);
}

/** Records `result` before moving the file, so that an interruption repeats the file. */
async function archiveFile(
  file: QueuedFile,
  result: FileResult,
  inbox: Inbox,
): Promise<[FileResult, ...FileResult[]]> {
  const destinationPath = getDestinationPath(file, result, inbox);
  const supersededFiles = await inbox.unresolvedFiles.recordResult(
    result,
    {
      storedName: basename(destinationPath),
      prefix: file.kind?.prefix,
      encoding: file.encoding,
      occurredAt: inbox.host.getCurrentTime().toISOString(),
    },
    file.unresolvedFile,
  );
  // An unread export may have replaced `file.path` since the listing.
  requireUnchanged(file);
  await rename(file.path, destinationPath);
  if (file.unresolvedFile) await rm(file.path + REPORT_SUFFIX, { force: true });

  const supersededResults = await Promise.all(
    supersededFiles
      .filter(({ status }) => status !== 'failed')
      .map((supersededFile) => closeSupersededFile(supersededFile, inbox)),
  );
  const savedResult = isUnresolved(result.status)
    ? await saveReport(destinationPath, result)
    : result;
  return [savedResult, ...supersededResults];
}

/**
 * Publishes one file and moves it to `processed` or `failed`. Returns its result, followed by one
 * for each waiting file that it supersedes. A file that was published but could not be moved is
 * published again on the next pass, which changes nothing.
 */
export async function processFile(
  file: QueuedFile,
  inbox: Inbox,
): Promise<[FileResult, ...FileResult[]]> {
  const { questionStore } = inbox;
  const answerOverrides = file.unresolvedFile ? {} : inbox.answerOverrides;
  const context = createFileContext({ ...inbox, answerOverrides }, file.name);
  try {
    const result = await importQueuedFile(file, context);
    if (result.questions.length > 0) await questionStore.saveOpenQuestions(context.questionnaire);
    if (inbox.isDryRun) return [result];

    const results = await archiveFile(file, result, inbox);
    if (result.questions.length === 0) {
      await questionStore.discardSingleUseAnswers(context.questionnaire);
    }
    return results;
  } catch (error) {
    if (error instanceof FileChangedError) {
      return [createDeferredResult(file, 'it is still being saved')];
    }
    if (!isLockedFileError(error)) throw error;
    const reason = 'it is open in another program or you do not have permission to move it';
    return [createDeferredResult(file, reason)];
  }
}
