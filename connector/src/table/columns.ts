import type { Business } from '@shiftlark/domain/schemas/business';
import type { z } from 'zod';

import type { Questionnaire } from '../questions/Questionnaire';
import { CellError } from '../values/CellError';
import type { DateContext } from '../values/dates';
import type { DecimalMark } from '../values/decimals';
import type { EmployeeDirectory } from '../values/EmployeeDirectory';
import type { Diagnostics } from './Diagnostics';

const SPREADSHEET_ERROR_PATTERN = /^#(N\/A|NAME\?|[A-Z/0]+!|#+)$/;
/** Two unescaped ditto marks in adjacent cells parse as one cell that holds the delimiter. */
const DITTO_MARK_PATTERN = /^(["“”„″〃]+|''|ditto|[,;])$/i;

/** The state that reading one file needs. */
export interface ReadContext extends DateContext {
  business: Business;
  /** The business date. */
  today: string;
  fileName: string;
  /** The kind and the matched headers. It is the subject of a question asked once for a layout. */
  layoutKey: string;
  decimalMark: DecimalMark | null;
  employees: EmployeeDirectory;
  diagnostics: Diagnostics;
  questionnaire: Questionnaire;
}

export interface ColumnName {
  header: string;
  /** Other headers that match without any setting. */
  synonyms?: readonly string[];
}

export interface Column extends ColumnName {
  /** The file may leave the column out. Its value is then undefined in every row. */
  isOptional?: true;
  /** An invalid cell gets a note and the value undefined, instead of rejecting the file. */
  isLenient?: true;
  /** Free text that is usually empty, so a row may end before it. */
  isRemark?: true;
  /** Its cells show whether a file that is not comma-delimited uses a decimal comma. */
  isDecimal?: true;
  /** The value of an empty cell. Without it, an empty cell is an error. */
  emptyValue?: unknown;
  /** Reads trimmed text that is not empty, or throws a CellError. The default keeps the text. */
  parse?: (text: string, context: ReadContext) => unknown;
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

export function parseCell(column: Column, text: string, context: ReadContext): unknown {
  if (text === '') {
    if ('emptyValue' in column) return column.emptyValue;
    throw new CellError('must be filled in');
  }
  if (SPREADSHEET_ERROR_PATTERN.test(text)) {
    throw new CellError('is an error from a spreadsheet. Replace it with the value');
  }
  if (DITTO_MARK_PATTERN.test(text)) {
    throw new CellError('looks like a ditto mark ("). Write the value in full');
  }
  if (text.includes('\0')) throw new CellError('has a hidden character. Type it again');

  const value = column.parse ? column.parse(text, context) : text;
  const issue = column.schema?.safeParse(value).error?.issues[0];
  if (issue) throw new CellError(describeIssue(issue));
  return value;
}
