import { publishedShiftSchema } from '@shiftlark/domain/schemas/shift';

import type { Columns, RowValues } from '../../table/columns';
import { parseDate } from '../../values/dates';
import { allowUtcOffset, parseEndTime, parseTime } from '../../values/times';
import { EMPLOYEE_NUMBER, OPTIONAL_ID } from './commonColumns';

const { shape } = publishedShiftSchema;

export const ROSTER_COLUMNS = {
  externalId: { header: 'Shift ID', ...OPTIONAL_ID },
  employeeExternalId: { ...EMPLOYEE_NUMBER, emptyValue: null },
  date: { header: 'Date', parse: parseDate },
  start: { header: 'Start', parse: allowUtcOffset(parseTime) },
  end: { header: 'End', parse: allowUtcOffset(parseEndTime) },
  role: { header: 'Role', emptyValue: '', schema: shape.role },
  location: { header: 'Location', emptyValue: '', schema: shape.location },
  notes: { header: 'Notes', isOptional: true, emptyValue: '', schema: shape.notes },
} as const satisfies Columns;

export type RosterValues = RowValues<typeof ROSTER_COLUMNS>;
