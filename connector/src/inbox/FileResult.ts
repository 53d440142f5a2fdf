import type { Question } from '../questions/Question';
import type { Diagnostic } from '../table/Diagnostics';

/** `partial` is published except for the rows of its open questions. `waiting` has changed nothing. */
export const UNRESOLVED_STATUSES = ['failed', 'waiting', 'partial'] as const;
type UnresolvedStatus = (typeof UNRESOLVED_STATUSES)[number];

/** What happened to a file, or in a dry run what would. */
export interface FileResult {
  fileName: string;
  /** A `deferred` file stays in the inbox for the next pass. */
  status: 'published' | 'skipped' | 'deferred' | UnresolvedStatus;
  /** Follows the file's name in its line of output. */
  summary: string;
  /** In row order, as `notes` are. */
  errors: Diagnostic[];
  notes: Diagnostic[];
  questions: Question[];
  /** See `FileKind.listRecordKeys`. */
  recordKeys: string[];
  /** Set when the file is in `failed`. */
  reportPath?: string;
}

export function createFileResult(
  fields: Pick<FileResult, 'fileName' | 'status' | 'summary'> & Partial<FileResult>,
): FileResult {
  return { errors: [], notes: [], questions: [], recordKeys: [], ...fields };
}

export function isUnresolved(status: FileResult['status']): status is UnresolvedStatus {
  return UNRESOLVED_STATUSES.some((unresolvedStatus) => unresolvedStatus === status);
}
