import { decimalSchema, externalIdSchema } from '@shiftlark/domain/schemas/common';

import { CellError } from '../../values/CellError';
import { parseDecimal } from '../../values/decimals';
import { parseEmployeeNumber } from '../../values/EmployeeDirectory';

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

export const EMPLOYEE_NUMBER = {
  header: 'Employee number',
  synonyms: [
    ...['Employee', 'Emp', 'Staff'].flatMap((owner) =>
      ['ID', 'no', 'number', 'code', '#'].map((noun) => `${owner} ${noun}`),
    ),
    'Payroll number',
    'Card ID',
  ],
  parse: parseEmployeeNumber,
} as const;

/** These identify an employee in a row that has no Employee number. */
export const PERSON_COLUMNS = {
  fullName: {
    header: 'Name',
    synonyms: [
      'Full name',
      'Employee',
      'Employee name',
      'Staff',
      'Staff name',
      'Staff member',
      'Team member',
    ],
  },
  firstName: { header: 'First name', synonyms: ['Given name', 'Given names', 'Forename'] },
  lastName: { header: 'Last name', synonyms: ['Surname', 'Family name'] },
  email: { header: 'Email', synonyms: ['Email address'] },
} as const;

export const OPTIONAL_ID = {
  isOptional: true,
  emptyValue: undefined,
  parse: parseExternalId,
  schema: externalIdSchema,
} as const;

export const DECIMAL = { isDecimal: true, parse: parseDecimal, schema: decimalSchema } as const;
