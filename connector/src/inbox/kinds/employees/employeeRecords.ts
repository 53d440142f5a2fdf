import { addCalendarDays } from '@shiftlark/domain/businessDate';
import { formatFullName } from '@shiftlark/domain/personName';
import { MAX_PUBLISH_ROW_COUNT } from '@shiftlark/domain/schemas/common';
import { compact } from 'es-toolkit/array/compact';

import { formatDate, quoteText } from '../../../formatting';
import type { ReadContext } from '../../../table/columns';
import type { Table } from '../../../table/Table';
import { getCellText, type TextRow, type TextTable } from '../../../table/TextTable';
import type { EmployeeDirectory } from '../../../values/EmployeeDirectory';
import type { FileFormat } from '../../FileFormat';
import type { FileContext } from '../../FileKind';
import { splitFullNames } from '../../reshapes/fullNames';
import { PERSON_COLUMNS } from '../commonColumns';
import { EMPLOYEE_COLUMNS, type EmployeeValues } from './employeeColumns';
import { askIsRehired, type EmployeeRecord, findAccount, updateFields } from './employeeQuestions';

/** Sentinel values for a missing number. MYOB exports `*None`. */
const MISSING_NUMBER_PATTERN = /^(\*?none|null|n\/a|tb[acd]|[-?]+)$/i;

type EmployeeTable = Table<EmployeeValues>;

/** Among numbers with digits, a new one that is only words is probably a heading or a footer. */
function skipNonEmployeeRows(table: TextTable, context: ReadContext): TextTable {
  const isWords = (row: TextRow): boolean =>
    /^\D+$|\p{L} \p{L}/u.test(getCellText(row, 'externalId'));
  if (table.rows.filter(isWords).length > table.rows.length / 2) return table;

  const rows = table.rows.map((row) => {
    const text = getCellText(row, 'externalId');
    if (!isWords(row) || MISSING_NUMBER_PATTERN.test(text) || context.employees.findNumber(text)) {
      return row;
    }
    const answer = context.questionnaire.askQuestion({
      topic: 'is-employee',
      // A footer's date or page count changes with each export.
      subject: text.toLowerCase().replaceAll(/\d/g, ''),
      text: `${quoteText(text)} is not like the other employee numbers. Is the row ${quoteText(compact(row.texts.slice(0, 3)).join(', '))} an employee?`,
      scope: 'rows',
      rows: [row],
      choices: [
        { value: 'yes', label: 'Yes, add them' },
        { value: 'no', label: 'No, leave the row out' },
      ],
    });
    return { ...row, isSkipped: answer !== 'yes' };
  });
  return { ...table, rows };
}

export const EMPLOYEES_FORMAT: FileFormat<typeof EMPLOYEE_COLUMNS> = {
  prefix: 'employees',
  columns: EMPLOYEE_COLUMNS,
  alternativeColumns: { fullName: PERSON_COLUMNS.fullName },
  reshapes: [splitFullNames, skipNonEmployeeRows],
  maxRowCount: MAX_PUBLISH_ROW_COUNT,
};

function checkMissingNumbers(table: EmployeeTable): void {
  for (const row of table.selectRows('externalId')) {
    const { externalId, firstName = '', lastName = '' } = row.values;
    if (!MISSING_NUMBER_PATTERN.test(externalId)) continue;
    const message = `means that ${formatFullName({ firstName, lastName }) || 'this person'} has no number. Give them one in your program, and export the file again`;
    table.addError(row, 'externalId', message);
  }
}

/** 42 in place of 0042 would give one person a second account. */
function checkLeadingZeros(table: EmployeeTable, employees: EmployeeDirectory): void {
  const rows = table.selectRows('externalId');
  const listedNumbers = new Set(rows.map(({ values }) => values.externalId));
  for (const row of rows) {
    if (row.values.previousExternalId || employees.findNumber(row.values.externalId)) continue;
    const similarNumber = employees
      .listSimilarNumbers(row.values.externalId)
      .find((employeeNumber) => !listedNumbers.has(employeeNumber));
    if (similarNumber) {
      const message = `looks like employee ${similarNumber}. Write it exactly so, or list both if they are two people`;
      table.addError(row, 'externalId', message);
    }
  }
}

/** Turns Active into an End date. Omits a record that waits for an answer. */
export function applyActiveColumn(
  records: EmployeeRecord[],
  context: FileContext,
): EmployeeRecord[] {
  return records.flatMap((record) => {
    const { row, fields, isActive } = record;
    if (isActive === undefined || fields.employmentEndDate) return record;

    const storedEndDate = findAccount(fields, context.employees)?.employmentEndDate;
    if (!isActive) {
      const employmentEndDate = storedEndDate ?? addCalendarDays(context.today, -1);
      const message = `${formatFullName(fields)} is inactive, so their End date is ${formatDate(employmentEndDate)}`;
      if (!storedEndDate) context.diagnostics.notes.push({ rowNumber: row.rowNumber, message });
      return updateFields(record, { employmentEndDate });
    }

    const hasLeft = storedEndDate && storedEndDate < context.today;
    if (!hasLeft || fields.employmentEndDate === null) return record;
    // A card often stays active until the final pay, so Active alone does not reinstate anyone.
    const answer = askIsRehired(record, storedEndDate, context);
    if (answer === undefined) return [];
    return answer === 'yes' ? updateFields(record, { employmentEndDate: null }) : record;
  });
}

/** Validates the rows and turns them into employees. */
export function readEmployees(table: EmployeeTable, context: FileContext): EmployeeRecord[] {
  checkMissingNumbers(table);
  table
    .filterRows(({ externalId = '' }) => !MISSING_NUMBER_PATTERN.test(externalId))
    .checkUnique('externalId');
  checkLeadingZeros(table, context.employees);
  return table.requireValidRows().map((row) => {
    const { isActive, ...fields } = row.values;
    return { row, fields, isActive };
  });
}
