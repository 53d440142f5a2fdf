import { noop } from 'es-toolkit/function/noop';

import { listEmployees } from '../api/employees';
import type { Paths } from '../directory/paths';
import type { Question } from '../questions/Question';
import type { AnswerOverrides } from '../questions/Questionnaire';
import { QuestionStore } from '../questions/QuestionStore';
import { getToday, type Session } from '../session';
import { Diagnostics } from '../table/Diagnostics';
import { EmployeeDirectory } from '../values/EmployeeDirectory';
import type { FileContext } from './FileKind';
import { EMPLOYEES_FORMAT } from './kinds/employees/employeeRecords';
import { UnresolvedFiles } from './UnresolvedFiles';

export interface InboxOptions {
  isDryRun?: boolean;
  /** Applies to new files only, never to a file that was already waiting. */
  answerOverrides?: AnswerOverrides;
  reportProgress?: (message: string) => void;
}

/** The state that the files of one pass share. */
export interface Inbox extends Omit<
  FileContext,
  'fileName' | 'diagnostics' | 'questionnaire' | 'employeeQuestions'
> {
  host: Session['host'];
  paths: Paths;
  answerOverrides?: AnswerOverrides;
  questionStore: QuestionStore;
  unresolvedFiles: UnresolvedFiles;
}

/** Call `loadEmployees` before reading a file. */
export async function openInbox(session: Session, options: InboxOptions): Promise<Inbox> {
  const { answerOverrides, isDryRun = false, reportProgress = noop } = options;
  return {
    ...session,
    answerOverrides,
    isDryRun,
    reportProgress,
    today: getToday(session),
    employees: new EmployeeDirectory(),
    questionStore: await QuestionStore.load(session),
    unresolvedFiles: await UnresolvedFiles.load(session.paths),
  };
}

export async function loadEmployees({ api, employees }: Inbox): Promise<void> {
  employees.replaceEmployees(await listEmployees(api));
}

function listEmployeeQuestions({ questionStore, unresolvedFiles }: Inbox): Question[] {
  const employeeFiles = unresolvedFiles
    .listFiles()
    .filter(({ prefix }) => prefix === EMPLOYEES_FORMAT.prefix);
  const questionIds = new Set(employeeFiles.flatMap((file) => file.questionIds));
  return questionStore.listQuestions().filter(({ id }) => questionIds.has(id));
}

export function createFileContext(inbox: Inbox, fileName: string): FileContext {
  const questionnaire = inbox.questionStore.createQuestionnaire(inbox.answerOverrides);
  return {
    ...inbox,
    fileName,
    questionnaire,
    employeeQuestions: listEmployeeQuestions(inbox),
    diagnostics: new Diagnostics(),
  };
}
