import { join } from 'node:path';

import { sortBy } from 'es-toolkit/array/sortBy';

import type { Session } from '../session';
import { FILE_KINDS, findFileKind } from './fileKinds';
import type { FileResult } from './FileResult';
import { type Inbox, type InboxOptions, loadEmployees, openInbox } from './Inbox';
import { type InboxFile, listStableFiles, statFile } from './inboxFiles';
import { employeesFile } from './kinds/employees/employees';
import { createDeferredResult, processFile, type QueuedFile } from './processFile';
import { reportFileProblems } from './reportFileProblems';

/** Lists the waiting files that an answer, or an employees file in `newFiles`, may unblock. */
function listRetriedFiles(inbox: Inbox, newFiles: InboxFile[]): QueuedFile[] {
  const { paths, questionStore, unresolvedFiles } = inbox;
  const waitingFiles = unresolvedFiles.listFiles().flatMap((unresolvedFile) => {
    const { fileName: name, storedName, prefix = '', encoding, status } = unresolvedFile;
    const path = join(paths.failed, storedName);
    const file = statFile({ name, path, kind: findFileKind(prefix), encoding });
    return file && status !== 'failed' ? { ...file, unresolvedFile } : [];
  });
  const answeredFiles = waitingFiles.filter(({ unresolvedFile }) =>
    unresolvedFile.questionIds.some((id) => !questionStore.isOpen(id)),
  );
  const mayAddEmployees = [...answeredFiles, ...newFiles].some(
    ({ kind }) => kind === employeesFile,
  );
  return waitingFiles.filter(
    (file) =>
      answeredFiles.includes(file) ||
      (mayAddEmployees && file.kind !== employeesFile && file.unresolvedFile.status === 'partial'),
  );
}

/** An older file must not overwrite a newer one later, and any file may reference a new employee. */
function isPrerequisite(earlierFile: InboxFile, file: InboxFile): boolean {
  return earlierFile.kind === file.kind || earlierFile.kind === employeesFile;
}

function getKindIndex({ kind }: InboxFile): number {
  return kind ? FILE_KINDS.indexOf(kind) : FILE_KINDS.length;
}

/** Processes the waiting files that can be retried and `newFiles`: by kind, then oldest first. */
export async function* processFiles(
  session: Session,
  newFiles: InboxFile[],
  options: InboxOptions,
): AsyncGenerator<FileResult> {
  const inbox = await openInbox(session, options);
  const { questionStore, unresolvedFiles } = inbox;
  const files = sortBy([...listRetriedFiles(inbox, newFiles), ...newFiles], [getKindIndex]);
  if (files.length > 0) await loadEmployees(inbox);

  const deferredFiles: InboxFile[] = [];
  for (const file of files) {
    const prerequisite = deferredFiles.find((deferredFile) => isPrerequisite(deferredFile, file));
    const results = prerequisite
      ? [createDeferredResult(file, `${prerequisite.name} has to go first`)]
      : await processFile(file, inbox);
    if (results[0]?.status === 'deferred') deferredFiles.push(file);
    yield* results;
  }

  if (inbox.isDryRun) return;
  await questionStore.discardQuestions(
    unresolvedFiles.initialQuestionIds,
    unresolvedFiles.listQuestionIds(),
  );
  await reportFileProblems(inbox);
}

/** Makes one pass over the inbox, and yields each file's result as soon as it is known. */
export async function* processInbox(
  session: Session,
  options: InboxOptions,
): AsyncGenerator<FileResult> {
  const files = await listStableFiles(session.paths.inbox, session.host.sleep);
  yield* processFiles(session, files, options);
}
