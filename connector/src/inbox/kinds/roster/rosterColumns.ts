import { publishedShiftSchema } from '@shiftlark/domain/schemas/shift';

import type { Columns, RowValues } from '../../../table/columns';
import { parseDate } from '../../../values/dates';
import { allowUtcOffset, parseEndTime, parseTime } from '../../../values/times';
import { EMPLOYEE_NUMBER, OPTIONAL_ID } from '../commonColumns';

const { shape } = publishedShiftSchema;
const OPTIONAL_TEXT = { isOptional: true, emptyValue: '' } as const;

export const ROSTER_COLUMNS = {
  externalId: { header: 'Shift ID', ...OPTIONAL_ID },
  employeeExternalId: { ...EMPLOYEE_NUMBER, emptyValue: null },
  date: { header: 'Date', synonyms: ['Start date', 'Shift date'], parse: parseDate },
  start: {
    header: 'Start',
    synonyms: ['Start time', 'Shift start', 'Shift start time', 'From', 'Time in'],
    parse: allowUtcOffset(parseTime),
  },
  end: {
    header: 'End',
    synonyms: [
      'End time',
      'Shift end',
      'Shift end time',
      'Finish',
      'Finish time',
      'To',
      'Time out',
    ],
    parse: allowUtcOffset(parseEndTime),
  },
  role: { header: 'Role', synonyms: ['Position', 'Job'], ...OPTIONAL_TEXT, schema: shape.role },
  location: {
    header: 'Location',
    synonyms: ['Site', 'Venue', 'Store', 'Branch'],
    ...OPTIONAL_TEXT,
    schema: shape.location,
  },
  notes: { header: 'Notes', ...OPTIONAL_TEXT, isRemark: true, schema: shape.notes },
  endDate: {
    header: 'End date',
    synonyms: ['Finish date'],
    isOptional: true,
    emptyValue: undefined,
    parse: parseDate,
  },
} as const satisfies Columns;

export type RosterValues = RowValues<typeof ROSTER_COLUMNS>;
