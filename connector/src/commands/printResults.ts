import { formatCount, formatNumber } from '../formatting';
import type { Host } from '../Host';
import { countNotifiedEmployees, type FileChange, formatChange } from '../inbox/fileChanges';
import { formatDiagnostic } from '../inbox/fileReport';
import type { FileResult } from '../inbox/FileResult';
import { formatQuestion } from '../questions/formatQuestion';

/** For a file whose report lists them all. */
const MAX_PRINTED_ITEM_COUNT = 10;

function formatChanges(changes: FileChange[]): string[] {
  const notifiedCount = countNotifiedEmployees(changes);
  const lines = changes.map(formatChange);
  return notifiedCount === 0
    ? lines
    : [...lines, `${formatCount(notifiedCount, 'employee')} would be notified.`];
}

function printFileResult(host: Host, result: FileResult): void {
  const { fileName, summary, errors, notes, questions, reportPath } = result;
  const maxCount = reportPath ? MAX_PRINTED_ITEM_COUNT : Infinity;
  const items = [
    ...errors.map((error) => [formatDiagnostic(error)]),
    ...questions.map((question) => formatQuestion(question, maxCount)),
  ];
  const lines = [...items.slice(0, maxCount).flat(), ...notes.map(formatDiagnostic)];
  if (items.length > maxCount) {
    lines.push(`The report lists ${formatNumber(items.length - maxCount)} more.`);
  }

  host.printResult(`${fileName}: ${summary}${reportPath ? ` See ${reportPath}` : ''}`);
  for (const line of [...formatChanges(result.changes), ...lines]) host.printResult(`  ${line}`);
}

/** Prints each result as it arrives, and returns their statuses. */
export async function printFileResults(
  host: Host,
  results: AsyncIterable<FileResult>,
): Promise<FileResult['status'][]> {
  const statuses: FileResult['status'][] = [];
  for await (const result of results) {
    printFileResult(host, result);
    statuses.push(result.status);
  }
  return statuses;
}
