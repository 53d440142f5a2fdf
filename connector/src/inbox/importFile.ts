import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { formatCount } from '../formatting';
import { UnansweredQuestionError } from '../questions/Question';
import { type Diagnostic, FileError } from '../table/Diagnostics';
import type { FileContext } from './FileKind';
import { createFileResult, type FileResult } from './FileResult';
import type { FileSource } from './FileSource';
import { readTable } from './readTable';

export const SUPERSEDED_SUMMARY = 'needs no answer any more, because a newer file has replaced it.';

/** A reshape turns one row into several, each of which repeats that row's diagnostics. */
function sortDiagnostics(diagnostics: Diagnostic[]): Diagnostic[] {
  const distinctDiagnostics = uniqBy(diagnostics, (diagnostic) => JSON.stringify(diagnostic));
  return sortBy(distinctDiagnostics, [({ rowNumber }) => rowNumber ?? 0]);
}

export function createFailedResult(
  fileName: string,
  error: FileError,
  isDryRun: boolean,
): FileResult {
  const errors = sortDiagnostics(error.diagnostics);
  const summary = `${formatCount(errors.length, 'error')}, ${isDryRun ? 'would not be' : 'nothing'} published.`;
  return createFileResult({ fileName, status: 'failed', summary, errors });
}

/**
 * Reads `source` and publishes it, or in a dry run previews it. It is skipped if it would overwrite
 * any of `newerRecordKeys`.
 */
export async function importFile(
  source: FileSource,
  context: FileContext,
  newerRecordKeys: ReadonlySet<string> = new Set(),
): Promise<FileResult> {
  const { name: fileName, kind } = source;
  const { diagnostics, questionnaire } = context;
  let recordKeys: string[] = [];
  const buildResult = (
    status: FileResult['status'],
    summary: string,
    changes: FileResult['changes'] = [],
  ): FileResult =>
    createFileResult({
      fileName,
      status,
      summary,
      changes,
      recordKeys,
      notes: sortDiagnostics(diagnostics.notes),
      questions: status === 'skipped' ? [] : questionnaire.listOpenQuestions(),
    });
  const countQuestions = (): string =>
    formatCount(questionnaire.listOpenQuestions().length, 'question');

  try {
    const table = readTable(source, context);
    recordKeys = kind.listRecordKeys(table, fileName);
    if (recordKeys.some((key) => newerRecordKeys.has(key))) {
      return buildResult('skipped', SUPERSEDED_SUMMARY);
    }

    const { summary, isSkipped, changes } = await kind.publishTable(table, context);
    if (isSkipped) return buildResult('skipped', summary);
    if (questionnaire.listOpenQuestions().length === 0)
      return buildResult('published', summary, changes);
    return buildResult(
      'partial',
      `${summary} The other rows wait on ${countQuestions()}.`,
      changes,
    );
  } catch (error) {
    if (error instanceof UnansweredQuestionError) {
      return buildResult('waiting', `${countQuestions()} to answer, nothing published yet.`);
    }
    if (!(error instanceof FileError)) throw error;
    return { ...createFailedResult(fileName, error, context.isDryRun), recordKeys };
  }
}
