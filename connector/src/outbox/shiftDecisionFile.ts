import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { formatFullName } from '@shiftlark/domain/personName';
import type { ExportedShiftRequest } from '@shiftlark/domain/schemas/exportBatch';

import { formatZonedTime } from './cellFormats';
import { EMPLOYEE_REFERENCE_COLUMNS, formatRows, type OutboxFile } from './OutboxFile';

function describeDecision({ status, endReason, isShiftAssigned }: ExportedShiftRequest): string {
  if (status === 'approved') return isShiftAssigned ? 'Approved' : 'Approved, then changed';
  return endReason ? 'Given to someone else' : 'Declined';
}

/** Builds the file of those `requests` that a manager decided in the app. */
export function buildShiftDecisionFile(
  requests: ExportedShiftRequest[],
  timezone: string,
): OutboxFile {
  const decidedRequests = requests.filter((request) => request.decidedByName);
  return {
    prefix: 'shift-decisions',
    rowNoun: 'decision',
    ...formatRows(decidedRequests, {
      Decision: describeDecision,
      ...EMPLOYEE_REFERENCE_COLUMNS,
      Date: ({ shift }) => toBusinessDate(shift.start, timezone),
      Start: ({ shift }) => formatZonedTime(shift.start, timezone),
      End: ({ shift }) => formatZonedTime(shift.end, timezone),
      Role: ({ shift }) => shift.role,
      Location: ({ shift }) => shift.location,
      'Cover for': ({ coveredEmployee }) => coveredEmployee && formatFullName(coveredEmployee),
      'Cover for number': ({ coveredEmployee }) => coveredEmployee?.employeeExternalId ?? null,
      'Decided by': ({ decidedByName }) => decidedByName ?? null,
      Reason: ({ reason }) => reason ?? null,
      'Shift ID': ({ shiftExternalId }) => shiftExternalId,
      'Request ID': ({ id }) => id,
    }),
  };
}
