import { FILE_PROBLEM_STATUSES, type FileProblem } from '@shiftlark/domain/schemas/fileProblem';

import type { Question } from '../questions/Question';
import type { Diagnostic } from '../table/Diagnostics';
import type { FileChange } from './fileChanges';

/** What happened to a file, or in a dry run what would. */
export interface FileResult {
  fileName: string;
  /** A `deferred` file stays in the inbox for the next pass. */
  status: 'published' | 'skipped' | 'deferred' | FileProblem['status'];
  /** Follows the file's name in its line of output. */
  summary: string;
  /** In row order, as `notes` are. */
  errors: Diagnostic[];
  notes: Diagnostic[];
  questions: Question[];
  /** Listed only by a dry run. */
  changes: FileChange[];
  /** See `FileKind.listRecordKeys`. */
  recordKeys: string[];
  /** Set when the file is in `failed`. */
  reportPath?: string;
}

export function createFileResult(
  fields: Pick<FileResult, 'fileName' | 'status' | 'summary'> & Partial<FileResult>,
): FileResult {
  return { errors: [], notes: [], questions: [], changes: [], recordKeys: [], ...fields };
}

export function isUnresolved(status: FileResult['status']): status is FileProblem['status'] {
  return FILE_PROBLEM_STATUSES.some((unresolvedStatus) => unresolvedStatus === status);
}
