import { normalizePhoneNumber } from '@shiftlark/domain/phoneNumber';
import { MAX_PUBLISH_ROW_COUNT } from '@shiftlark/domain/schemas/common';
import {
  EMPLOYEE_ROLES,
  type PublishedEmployee,
  publishedEmployeeSchema,
} from '@shiftlark/domain/schemas/employee';

import type { CellContext, Columns, RowValues } from '../../table/columns';
import type { Table } from '../../table/Table';
import { CellError } from '../../values/CellError';
import { createChoiceParser } from '../../values/choices';
import { parseDate, PLACEHOLDER_DATE_MESSAGE } from '../../values/dates';
import type { EmployeeNumbers } from '../../values/EmployeeNumbers';
import { defineFileKind, type FileContext } from '../FileKind';
import { publishRecords, type SourceRecord } from '../publishing';

/** 1001 as a spreadsheet may format it: 1,001 or 1001.00 or 1.001E+03. */
const FORMATTED_NUMBER_PATTERN = /^([1-9]\d{0,2}([,. ]\d{3})+|[\d,]+\.0+|[\d.,]+E\+\d+)$/i;
const TOTAL_LABEL_PATTERN = /\btotals?\b/i;
/** Sentinel values for a null date: the Unix epoch, and 1/1/1900 with a two-digit year. */
const PLACEHOLDER_DATES = ['1970-01-01', '2000-01-01'];

function parseNewOrKnownNumber(text: string, { employeeNumbers }: CellContext): string {
  const knownNumber = employeeNumbers.findNumber(text);
  if (knownNumber) return knownNumber;
  if (FORMATTED_NUMBER_PATTERN.test(text)) {
    throw new CellError('looks like an amount. Format the column as text and save the file again');
  }
  if (TOTAL_LABEL_PATTERN.test(text)) throw new CellError('starts a row of totals. Remove the row');
  return text;
}

function parsePhoneNumber(text: string, { business }: CellContext): string {
  const phoneNumber = normalizePhoneNumber(text, business.countryCode);
  if (phoneNumber) return phoneNumber;
  throw new CellError(
    'is not a phone number. Include the area code, and start an overseas number with +',
  );
}

/** Restores the leading zeros that a spreadsheet drops. */
function parseBankLast4(text: string): string {
  return text.padStart(4, '0');
}

function parseMinutes(text: string): number {
  // Accepts 30.00, but not 1.00 or 0:30, which are probably hours.
  if (!/^(\d+|(0|\d{2,})[.,]0{1,2})$/.test(text))
    throw new CellError('must be a whole number of minutes, such as 30');
  return Number.parseInt(text, 10);
}

/** A placeholder would end the employment, and with it the employee's clocking. */
function parseEndDate(text: string, context: CellContext): string {
  const date = parseDate(text, context);
  if (PLACEHOLDER_DATES.includes(date)) throw new CellError(PLACEHOLDER_DATE_MESSAGE);
  return date;
}

const { shape } = publishedEmployeeSchema;
const CLEARABLE = { isOptional: true, emptyValue: null } as const;

const COLUMNS = {
  externalId: {
    header: 'Employee number',
    parse: parseNewOrKnownNumber,
    schema: shape.externalId,
  },
  firstName: { header: 'First name', schema: shape.firstName },
  lastName: { header: 'Last name', emptyValue: '', schema: shape.lastName },
  role: {
    header: 'Role',
    isOptional: true,
    emptyValue: 'employee',
    parse: createChoiceParser(EMPLOYEE_ROLES),
  },
  email: { header: 'Email', ...CLEARABLE, schema: shape.email },
  phone: { header: 'Phone', ...CLEARABLE, parse: parsePhoneNumber },
  address: { header: 'Address', ...CLEARABLE, schema: shape.address },
  emergencyName: { header: 'Emergency name', ...CLEARABLE, schema: shape.emergencyName },
  emergencyPhone: { header: 'Emergency phone', ...CLEARABLE, parse: parsePhoneNumber },
  bankLast4: {
    header: 'Bank last 4',
    ...CLEARABLE,
    parse: parseBankLast4,
    schema: shape.bankLast4,
  },
  defaultBreakMinutes: {
    header: 'Default break minutes',
    ...CLEARABLE,
    parse: parseMinutes,
    schema: shape.defaultBreakMinutes,
  },
  employmentEndDate: { header: 'End date', ...CLEARABLE, parse: parseEndDate },
} as const satisfies Columns;

type EmployeeTable = Table<RowValues<typeof COLUMNS>>;

/** 42 in place of 0042 would give one person a second account. */
function checkLeadingZeros(table: EmployeeTable, employeeNumbers: EmployeeNumbers): void {
  const rows = table.selectRows('externalId');
  const listedNumbers = new Set(rows.map(({ values }) => values.externalId));
  for (const row of rows) {
    if (employeeNumbers.findNumber(row.values.externalId)) continue;
    const similarNumber = employeeNumbers
      .listSimilarNumbers(row.values.externalId)
      .find((employeeNumber) => !listedNumbers.has(employeeNumber));
    if (similarNumber) {
      table.addError(
        row,
        'externalId',
        `looks like employee ${similarNumber}. Write it exactly so, or list both if they are two people`,
      );
    }
  }
}

async function publishEmployees(table: EmployeeTable, context: FileContext): Promise<string> {
  table.checkUnique('externalId');
  checkLeadingZeros(table, context.employeeNumbers);
  const records = table
    .requireValidRows()
    .map((row): SourceRecord<PublishedEmployee> => ({ row, fields: row.values }));

  const summary = await publishRecords(
    { table, records, recordNoun: 'employee', path: '/connector/employees', listName: 'employees' },
    context,
  );
  const externalIds = records.map(({ fields }) => fields.externalId);
  context.employeeNumbers.addNumbers(externalIds, { isPublished: !context.options.dryRun });
  return summary;
}

export const employeesFile = defineFileKind({
  prefix: 'employees',
  columns: COLUMNS,
  maxRowCount: MAX_PUBLISH_ROW_COUNT,
  publishTable: publishEmployees,
});
