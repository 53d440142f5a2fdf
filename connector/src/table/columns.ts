import type { Business } from '@shiftlark/domain/schemas/business';
import type { z } from 'zod';

import { CellError } from '../values/CellError';
import type { DateOrder } from '../values/dates';
import type { DecimalMark } from '../values/decimals';
import type { EmployeeNumbers } from '../values/EmployeeNumbers';

const SPREADSHEET_ERROR_PATTERN = /^#(N\/A|NAME\?|[A-Z/0]+!|#+)$/;

export interface CellContext {
  business: Business;
  dateOrder: DateOrder | null;
  decimalMark: DecimalMark | null;
  employeeNumbers: EmployeeNumbers;
}

export interface Column {
  header: string;
  /** The file may leave the column out. Its value is then undefined in every row. */
  isOptional?: true;
  /** Its cells show whether a file that is not comma-delimited uses a decimal comma. */
  isDecimal?: true;
  /** The value of an empty cell. Without it, an empty cell is an error. */
  emptyValue?: unknown;
  /** Reads trimmed text that is not empty, or throws a CellError. The default keeps the text. */
  parse?: (text: string, context: CellContext) => unknown;
  /** The API's rule for the parsed value. */
  schema?: z.ZodType;
}

/** In template order. A key is the API's name for the field, which locates the API's errors. */
export type Columns = Record<string, Column>;

type CellValue<Definition> =
  | (Definition extends { parse: (...parameters: never[]) => infer Value } ? Value : string)
  | (Definition extends { emptyValue: infer Value } ? Value : never)
  | (Definition extends { isOptional: true } ? undefined : never);

export type RowValues<Definitions extends Columns> = {
  [Key in keyof Definitions]: CellValue<Definitions[Key]>;
};

function describeIssue(issue: z.core.$ZodIssue): string {
  if (issue.code !== 'too_big') return issue.message;
  return issue.origin === 'string'
    ? `is longer than ${issue.maximum} characters`
    : `is more than ${issue.maximum}`;
}

export function parseCell(column: Column, text: string, context: CellContext): unknown {
  if (text === '') {
    if ('emptyValue' in column) return column.emptyValue;
    throw new CellError('must be filled in');
  }
  if (SPREADSHEET_ERROR_PATTERN.test(text)) {
    throw new CellError('is an error from a spreadsheet. Replace it with the value');
  }
  if (text.includes('\0')) throw new CellError('has a hidden character. Type it again');

  const value = column.parse ? column.parse(text, context) : text;
  const issue = column.schema?.safeParse(value).error?.issues[0];
  if (issue) throw new CellError(describeIssue(issue));
  return value;
}
