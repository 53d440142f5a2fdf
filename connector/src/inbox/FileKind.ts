import type { Business } from '@shiftlark/domain/schemas/business';

import type { ApiClient } from '../api/ApiClient';
import type { ColumnSettings } from '../columnLayouts/ColumnLayout';
import type { Question } from '../questions/Question';
import type { Questionnaire } from '../questions/Questionnaire';
import type { Columns, RowValues } from '../table/columns';
import type { Diagnostics } from '../table/Diagnostics';
import type { Table } from '../table/Table';
import type { EmployeeDirectory } from '../values/EmployeeDirectory';
import type { FileChange } from './fileChanges';
import type { FileFormat } from './FileFormat';

/** The state that previewing and publishing one file needs. */
export interface FileContext {
  api: ApiClient;
  business: Business;
  configuration: ColumnSettings;
  employees: EmployeeDirectory;
  /** The business date. */
  today: string;
  isDryRun: boolean;
  reportProgress: (message: string) => void;
  fileName: string;
  diagnostics: Diagnostics;
  questionnaire: Questionnaire;
  /** The questions that an employees file waits for. */
  employeeQuestions: Question[];
}

export interface PublishResult {
  /** Follows the file's name in its line of output. */
  summary: string;
  /** An answer or a newer file ruled out publishing. */
  isSkipped?: boolean;
  changes?: FileChange[];
}

export interface FileKind<Definitions extends Columns = Columns> extends FileFormat<Definitions> {
  /** Identifies what the readable rows would write. Files that share a key overwrite each other. */
  listRecordKeys(table: Table<RowValues<Definitions>>, fileName: string): string[];
  /** Publishes nothing if it throws a FileError or an UnansweredQuestionError. */
  publishTable(table: Table<RowValues<Definitions>>, context: FileContext): Promise<PublishResult>;
}

/** Erases the column types, so that kinds can share a list. */
export function defineFileKind<Definitions extends Columns>(kind: FileKind<Definitions>): FileKind {
  return kind;
}
