import { toLocationKey } from '@shiftlark/domain/location';
import { normalizePhoneNumber } from '@shiftlark/domain/phoneNumber';
import { EMPLOYEE_ROLES, publishedEmployeeSchema } from '@shiftlark/domain/schemas/employee';
import { compact } from 'es-toolkit/array/compact';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Columns, ReadContext, RowValues } from '../../../table/columns';
import { CellError } from '../../../values/CellError';
import { createChoiceParser, parseYesOrNo } from '../../../values/choices';
import { parseDate, PLACEHOLDER_DATE_MESSAGE } from '../../../values/dates';
import { rejectFormattedNumber } from '../../../values/EmployeeDirectory';
import { EMPLOYEE_NUMBER, PERSON_COLUMNS } from '../commonColumns';

/** Digits, which may be grouped or masked. */
const ACCOUNT_NUMBER_PATTERN = /^[\d\s*x•-]*\d$/i;
/** Sentinel values for a null date: the Unix epoch, and 1/1/1900 with a two-digit year. */
const PLACEHOLDER_DATES = ['1970-01-01', '2000-01-01'];

function parseNewOrKnownNumber(text: string, { employees }: ReadContext): string {
  const knownNumber = employees.findNumber(text);
  if (knownNumber) return knownNumber;
  rejectFormattedNumber(text);
  return text;
}

function parsePhoneNumber(text: string, { business }: ReadContext): string {
  const phoneNumber = normalizePhoneNumber(text, business.countryCode);
  if (phoneNumber) return phoneNumber;
  throw new CellError(
    'is not a phone number. Include the area code, and start an overseas number with +',
  );
}

/** Cuts a whole account number short, and restores the leading zeros that a spreadsheet drops. */
function parseBankLast4(text: string): string {
  if (!ACCOUNT_NUMBER_PATTERN.test(text)) throw new CellError('is not the digits of an account');
  return text.replaceAll(/[\s-]/g, '').slice(-4).padStart(4, '0');
}

function parseIsActive(text: string): boolean {
  if (/^(inactive|terminated)$/i.test(text)) return false;
  return /^active$/i.test(text) || parseYesOrNo(text);
}

function parseMinutes(text: string): number {
  // Accepts 30.00, but not 1.00 or 0:30, which are probably hours.
  if (!/^(\d+|(0|\d{2,})[.,]0{1,2})$/.test(text))
    throw new CellError('must be a whole number of minutes, such as 30');
  return Number.parseInt(text, 10);
}

/** A placeholder would end the employment, and with it the employee's clocking. */
function parseEndDate(text: string, context: ReadContext): string {
  const date = parseDate(text, context);
  if (PLACEHOLDER_DATES.includes(date)) throw new CellError(PLACEHOLDER_DATE_MESSAGE);
  return date;
}

/** Rejects a cell of only separators, because an empty Manages grants the whole business. */
function parseLocationList(text: string): string[] {
  if (/^[\s,;]*$/.test(text)) throw new CellError('names no location');
  return splitLocations(text, /[;\r\n]/);
}

export function splitLocations(text: string, separator: RegExp): string[] {
  return uniqBy(compact(text.split(separator).map((part) => part.trim())), toLocationKey);
}

const { shape } = publishedEmployeeSchema;
const CLEARABLE = { isOptional: true, emptyValue: null } as const;
/** One untidy contact detail must not keep every employee from being published. */
const CONTACT_DETAIL = { ...CLEARABLE, isLenient: true } as const;
const LOCATION_LIST = {
  isOptional: true,
  emptyValue: [] as string[],
  parse: parseLocationList,
  schema: shape.locations,
} as const;

export const EMPLOYEE_COLUMNS = {
  externalId: {
    ...EMPLOYEE_NUMBER,
    parse: parseNewOrKnownNumber,
    schema: shape.externalId,
  },
  firstName: { ...PERSON_COLUMNS.firstName, schema: shape.firstName },
  lastName: { ...PERSON_COLUMNS.lastName, emptyValue: '', schema: shape.lastName },
  role: {
    header: 'Role',
    isOptional: true,
    emptyValue: 'employee',
    parse: createChoiceParser(
      EMPLOYEE_ROLES,
      'If the column holds job titles, leave it out by adding "layouts": { "employees": { "ignore": ["Role"] } } to connector.json',
    ),
  },
  email: { ...PERSON_COLUMNS.email, ...CONTACT_DETAIL, schema: shape.email },
  phone: {
    header: 'Phone',
    synonyms: ['Phone number', 'Mobile', 'Mobile number', 'Mobile phone', 'Cell phone'],
    ...CONTACT_DETAIL,
    parse: parsePhoneNumber,
  },
  address: { header: 'Address', synonyms: ['Home address'], ...CLEARABLE, schema: shape.address },
  emergencyName: {
    header: 'Emergency name',
    synonyms: ['Emergency contact name'],
    ...CLEARABLE,
    schema: shape.emergencyName,
  },
  emergencyPhone: {
    header: 'Emergency phone',
    synonyms: ['Emergency contact phone', 'Emergency contact number'],
    ...CONTACT_DETAIL,
    parse: parsePhoneNumber,
  },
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
  payGroup: { header: 'Pay group', ...CLEARABLE, schema: shape.payGroup },
  locations: { header: 'Locations', ...LOCATION_LIST },
  managedLocations: { header: 'Manages', ...LOCATION_LIST },
  employmentEndDate: {
    header: 'End date',
    synonyms: [
      'Termination date',
      'Date of termination',
      'Leaving date',
      'Date of leaving',
      'Exit date',
    ],
    ...CLEARABLE,
    parse: parseEndDate,
  },
  isActive: { header: 'Active', isOptional: true, emptyValue: undefined, parse: parseIsActive },
  isSuspended: {
    header: 'Suspended',
    isOptional: true,
    emptyValue: undefined,
    parse: parseYesOrNo,
  },
  previousExternalId: {
    header: 'Previous employee number',
    isOptional: true,
    emptyValue: undefined,
    parse: parseNewOrKnownNumber,
    schema: shape.externalId,
  },
} as const satisfies Columns;

export type EmployeeValues = RowValues<typeof EMPLOYEE_COLUMNS>;
