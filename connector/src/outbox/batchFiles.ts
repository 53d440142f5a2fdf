import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { Business } from '@shiftlark/domain/schemas/business';
import type {
  ExportBatch,
  ExportedClockEvent,
  ExportedPostedShift,
} from '@shiftlark/domain/schemas/exportBatch';
import { partition } from 'es-toolkit/array/partition';

import { ROSTER_COLUMNS } from '../inbox/kinds/roster/rosterColumns';
import { REQUEST_COLUMNS } from '../requests/requestColumns';
import { listRequests } from '../requests/requestKinds';
import { formatYesOrNo, formatZonedDateTime, formatZonedTime } from './cellFormats';
import { buildLeaveEndingFile } from './leaveEndingFile';
import { EMPLOYEE_REFERENCE_COLUMNS, formatRows, type OutboxFile } from './OutboxFile';
import { buildShiftDecisionFile } from './shiftDecisionFile';

const EVENT_LABELS: Record<ExportedClockEvent['kind'], string> = {
  shift_on: 'Clock on',
  break_on: 'Start break',
  break_off: 'End break',
  shift_off: 'Clock off',
  auto_break: 'Default break',
};

function buildRequestFile(batch: ExportBatch, business: Business): OutboxFile {
  const pendingRequests = listRequests(batch, business).filter(
    ({ status }) => status === 'pending',
  );
  return {
    prefix: 'requests',
    rowNoun: 'request',
    ...formatRows(pendingRequests, {
      [REQUEST_COLUMNS.id.header]: ({ id }) => id,
      [REQUEST_COLUMNS.kind.header]: ({ kind }) => kind.label,
      ...EMPLOYEE_REFERENCE_COLUMNS,
      [REQUEST_COLUMNS.createdAt.header]: ({ createdAt }) =>
        formatZonedDateTime(createdAt, business.timezone),
      [REQUEST_COLUMNS.description.header]: ({ description }) => description,
      [REQUEST_COLUMNS.isApproved.header]: () => null,
      [REQUEST_COLUMNS.reason.header]: () => null,
    }),
  };
}

function buildShiftFile(
  prefix: string,
  shifts: ExportedPostedShift[],
  timezone: string,
): OutboxFile {
  return {
    prefix,
    rowNoun: 'shift',
    ...formatRows(shifts, {
      [ROSTER_COLUMNS.externalId.header]: (shift) => shift.id,
      [ROSTER_COLUMNS.employeeExternalId.header]: (shift) => shift.employeeExternalId,
      [ROSTER_COLUMNS.date.header]: (shift) => toBusinessDate(shift.start, timezone),
      [ROSTER_COLUMNS.start.header]: (shift) => formatZonedTime(shift.start, timezone),
      [ROSTER_COLUMNS.end.header]: (shift) => formatZonedTime(shift.end, timezone),
      [ROSTER_COLUMNS.role.header]: (shift) => shift.role,
      [ROSTER_COLUMNS.location.header]: (shift) => shift.location,
      [ROSTER_COLUMNS.notes.header]: (shift) => shift.notes,
    }),
  };
}

function buildClockEventFile(events: ExportedClockEvent[], timezone: string): OutboxFile {
  return {
    prefix: 'clock-events',
    subdirectory: 'clock-events',
    rowNoun: 'clock event',
    ...formatRows(events, {
      ...EMPLOYEE_REFERENCE_COLUMNS,
      Date: (event) => event.date,
      Event: (event) => EVENT_LABELS[event.kind],
      Time: (event) => formatZonedDateTime(event.at, timezone),
      'Default break minutes': (event) => event.durationMinutes,
      Latitude: (event) => event.lat,
      Longitude: (event) => event.lng,
      'Accuracy metres': (event) => event.accuracyM,
      Offline: (event) => formatYesOrNo(event.capturedOffline),
      'Event ID': (event) => event.id,
    }),
  };
}

/** Builds a file for each list of `batch` that has rows, except its timesheets. */
export function buildRecordFiles(batch: ExportBatch, business: Business): OutboxFile[] {
  const { timezone } = business;
  const [cancelledShifts, activeShifts] = partition(
    batch.postedShifts,
    ({ status }) => status === 'cancelled',
  );
  return [
    buildRequestFile(batch, business),
    buildShiftDecisionFile(batch.shiftRequests, timezone),
    buildShiftFile('posted-shifts', activeShifts, timezone),
    buildShiftFile('cancelled-shifts', cancelledShifts, timezone),
    buildLeaveEndingFile(batch.leaveEndings),
    buildClockEventFile(batch.clockEvents, timezone),
  ].filter((file) => file.rowCount > 0);
}
