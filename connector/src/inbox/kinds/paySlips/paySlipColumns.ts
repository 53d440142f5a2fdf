import { publishedPaySlipSchema } from '@shiftlark/domain/schemas/paySlip';

import type { Columns, RowValues } from '../../../table/columns';
import { createChoiceParser, parseYesOrNo } from '../../../values/choices';
import { parseDate } from '../../../values/dates';
import { DECIMAL, EMPLOYEE_NUMBER, OPTIONAL_ID } from '../commonColumns';

const lineShape = publishedPaySlipSchema.shape.lines.element.shape;
const CATEGORIES = [...lineShape.category.unwrap().options, 'net'] as const;
const OPTIONAL_DECIMAL = { ...DECIMAL, isOptional: true, emptyValue: null } as const;

export const PAY_SLIP_COLUMNS = {
  externalId: { header: 'Pay run ID', ...OPTIONAL_ID },
  employeeExternalId: EMPLOYEE_NUMBER,
  periodStart: {
    header: 'Period start',
    synonyms: ['Pay period start', 'Period start date', 'Period from'],
    parse: parseDate,
  },
  periodEnd: {
    header: 'Period end',
    synonyms: ['Pay period end', 'Period end date', 'Period ending', 'Period to'],
    parse: parseDate,
  },
  payDate: {
    header: 'Pay date',
    synonyms: ['Payment date', 'Date paid', 'Check date'],
    parse: parseDate,
  },
  category: { header: 'Category', parse: createChoiceParser(CATEGORIES) },
  label: {
    header: 'Label',
    synonyms: ['Description', 'Pay item'],
    emptyValue: '',
    schema: lineShape.label,
  },
  units: { header: 'Units', ...OPTIONAL_DECIMAL },
  rate: { header: 'Rate', ...OPTIONAL_DECIMAL },
  amount: { header: 'Amount', ...DECIMAL },
  yearToDate: { header: 'Year to date', synonyms: ['YTD'], ...OPTIONAL_DECIMAL },
  voided: { header: 'Voided', isOptional: true, emptyValue: false, parse: parseYesOrNo },
} as const satisfies Columns;

export type PayLineValues = RowValues<typeof PAY_SLIP_COLUMNS>;
