import type { ExportedLeaveEnding } from '@shiftlark/domain/schemas/exportBatch';
import { capitalize } from 'es-toolkit/string/capitalize';

import { EMPLOYEE_REFERENCE_COLUMNS, formatRows, type OutboxFile } from './OutboxFile';

export function buildLeaveEndingFile(endings: ExportedLeaveEnding[]): OutboxFile {
  return {
    prefix: 'ended-unavailability',
    rowNoun: 'unavailable time',
    ...formatRows(endings, {
      ...EMPLOYEE_REFERENCE_COLUMNS,
      Type: (ending) => ending.type,
      Weekdays: (ending) => ending.weekdays?.map(capitalize).join(', ') ?? null,
      'Start time': (ending) => ending.startTime,
      'End time': (ending) => ending.endTime,
      'Available from': (ending) => ending.start,
      'Previous end date': (ending) => ending.end,
    }),
  };
}
