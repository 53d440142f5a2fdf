import { TEST_TIMEZONE } from '@shiftlark/domain/testing/clockEventBuilders';
import { expect } from 'vitest';

import { parseConfiguration } from '../../src/configuration';
import { findFileKind } from '../../src/inbox/fileKinds';
import { formatDiagnostic } from '../../src/inbox/fileReport';
import { readTable } from '../../src/inbox/readTable';
import { Questionnaire } from '../../src/questions/Questionnaire';
import { Diagnostics, FileError } from '../../src/table/Diagnostics';
import { EmployeeDirectory } from '../../src/values/EmployeeDirectory';

/** An Australian business on 10 March 2027, whose only employee is Priya Nair (1001). */
function createContext(fileName, settings) {
  const employees = new EmployeeDirectory();
  employees.replaceEmployees([{ externalId: '1001', firstName: 'Priya', lastName: 'Nair' }]);
  return {
    fileName,
    employees,
    business: { countryCode: 'AU', timezone: TEST_TIMEZONE },
    today: '2027-03-10',
    configuration: parseConfiguration(settings),
    diagnostics: new Diagnostics(),
    questionnaire: new Questionnaire(new Map()),
    employeeQuestions: [],
  };
}

/** Parses without the API. `content` is text, bytes or lines, and `settings` is connector.json. */
export function parseFile(name, content, settings = {}) {
  const bytes = Buffer.from(Array.isArray(content) ? content.join('\n') : content);
  const context = createContext(name, settings);
  try {
    const table = readTable({ name, bytes, kind: findFileKind(name) }, context);
    return {
      rows: table.selectRows().map((row) => row.values),
      errors: context.diagnostics.errors.map(formatDiagnostic),
      notes: context.diagnostics.notes.map(formatDiagnostic),
      questions: context.questionnaire.listOpenQuestions().map((question) => question.text),
    };
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    return { rows: [], errors: error.diagnostics.map(formatDiagnostic), notes: [], questions: [] };
  }
}

/** Returns the rows of a file that must have no error and no question. */
export function parseValidRows(name, content, settings) {
  const { rows, errors, questions } = parseFile(name, content, settings);
  expect([...errors, ...questions]).toEqual([]);
  return rows;
}
