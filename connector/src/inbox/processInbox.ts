import { listEmployees } from '../api/employees';
import { formatNumber } from '../formatting';
import type { Session } from '../session';
import { EmployeeNumbers } from '../values/EmployeeNumbers';
import { formatDiagnostics } from './errorReport';
import type { InboxContext, InboxOptions } from './FileKind';
import { type InboxFile, listInboxFiles } from './inboxFiles';
import { employeesFile } from './kinds/employees';
import { deferFile, type FileOutcome, processFile } from './processFile';

/** With `--watch`, a file is read only if it stays unchanged for this long. */
const STABILITY_DELAY_MS = 5000;
const MAX_PRINTED_ERROR_COUNT = 10;

async function loadEmployeeNumbers({ api }: Session): Promise<EmployeeNumbers> {
  const externalIds = (await listEmployees(api)).map((employee) => employee.externalId);
  const employeeNumbers = new EmployeeNumbers();
  employeeNumbers.addNumbers(externalIds, { isPublished: true });
  return employeeNumbers;
}

/** An older file must not overwrite a newer one later, and any file may reference a new employee. */
function isPrerequisite(earlierFile: InboxFile, file: InboxFile): boolean {
  return earlierFile.kind === file.kind || earlierFile.kind === employeesFile;
}

function printOutcome(
  { host, options }: InboxContext,
  file: InboxFile,
  outcome: FileOutcome,
): void {
  const lines = formatDiagnostics(outcome.diagnostics);
  const hasReport = outcome.status === 'failed' && !options.dryRun;
  const printedLines = hasReport ? lines.slice(0, MAX_PRINTED_ERROR_COUNT) : lines;
  const omittedCount = lines.length - printedLines.length;

  host.printResult(`${file.name}: ${outcome.summary}`);
  for (const line of printedLines) host.printResult(`  ${line}`);
  if (omittedCount > 0) host.printResult(`  The report lists ${formatNumber(omittedCount)} more.`);
}

/** Publishes each file in the inbox and prints its outcome. */
export async function processInbox(
  session: Session,
  options: InboxOptions,
): Promise<{ failedFileCount: number }> {
  const files = listInboxFiles(session.paths.inbox);
  if (files.length === 0) {
    if (!options.watch) session.host.printResult(`There are no files in ${session.paths.inbox}`);
    return { failedFileCount: 0 };
  }
  if (options.watch) await session.host.sleep(STABILITY_DELAY_MS);

  const context = { ...session, options, employeeNumbers: await loadEmployeeNumbers(session) };
  const deferredFiles: InboxFile[] = [];
  let failedFileCount = 0;
  for (const file of files) {
    const prerequisite = deferredFiles.find((deferredFile) => isPrerequisite(deferredFile, file));
    const outcome = prerequisite
      ? deferFile(`${prerequisite.name} has to go first`)
      : await processFile(file, context);
    printOutcome(context, file, outcome);
    if (outcome.status === 'deferred') deferredFiles.push(file);
    if (outcome.status === 'failed') failedFileCount += 1;
  }
  return { failedFileCount };
}
