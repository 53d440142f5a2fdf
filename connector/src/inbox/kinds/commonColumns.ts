import { decimalSchema, externalIdSchema } from '@shiftlark/domain/schemas/common';

import { CellError } from '../../values/CellError';
import { parseDecimal } from '../../values/decimals';
import { parseEmployeeNumber } from '../../values/EmployeeNumbers';

const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
const LEADING_ZEROS_PATTERN = /^0+(?=\d+$)/;

/**
 * A spreadsheet saves 0042 as 42, so both are one id. It saves many long ids as the same 2.02703E+11,
 * so one record would replace another.
 */
function parseExternalId(text: string): string {
  if (!SCIENTIFIC_NOTATION_PATTERN.test(text)) return text.replace(LEADING_ZEROS_PATTERN, '');
  throw new CellError(
    'was rounded by a spreadsheet. Export the file again, or format the column as text and type the whole number',
  );
}

export const EMPLOYEE_NUMBER = { header: 'Employee number', parse: parseEmployeeNumber } as const;

export const OPTIONAL_ID = {
  isOptional: true,
  emptyValue: undefined,
  parse: parseExternalId,
  schema: externalIdSchema,
} as const;

export const DECIMAL = { isDecimal: true, parse: parseDecimal, schema: decimalSchema } as const;
