import { addCalendarDays, type DateRange, toBusinessDate } from '@shiftlark/domain/businessDate';
import type { Roster } from '@shiftlark/domain/roster/rosterDays';
import { findClashingLeave, findClashingShift } from '@shiftlark/domain/roster/shiftClashes';
import { type LeaveBlock, leaveBlockSchema } from '@shiftlark/domain/schemas/leaveBlock';
import { type Shift, shiftSchema } from '@shiftlark/domain/schemas/shift';
import {
  type OwnShiftRequest,
  ownShiftRequestSchema,
} from '@shiftlark/domain/schemas/shiftRequest';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { ApiClient } from './api/ApiClient';

const DAYS_AHEAD = 365;

export interface DownloadedRoster extends Roster {
  /** Outside these dates the roster is unknown, not empty. */
  range: DateRange;
}

export async function fetchRoster(api: ApiClient, range: DateRange): Promise<DownloadedRoster> {
  // Overnight shifts and unavailable times clash across the edges of the range.
  const paddedRange = { from: addCalendarDays(range.from, -1), to: addCalendarDays(range.to, 1) };
  const [shifts, leaveBlocks] = await Promise.all([
    api.getAllItems('/shifts', shiftSchema, paddedRange),
    api.getAllItems('/leave-blocks', leaveBlockSchema, { ...paddedRange, expand: 'false' }),
  ]);
  return { range, shifts, leaveBlocks };
}

export interface AvailableShift extends Shift {
  latestRequest?: OwnShiftRequest;
  clashingShift?: Shift;
  clashingLeave?: LeaveBlock;
}

export interface AvailableShifts {
  shifts: AvailableShift[];
  /** The employee's latest request for each shift that has not ended, filled shifts included. */
  latestRequests: OwnShiftRequest[];
}

export async function fetchAvailableShifts(
  api: ApiClient,
  today: string,
  timezone: string,
): Promise<AvailableShifts> {
  // An overnight shift that needs cover is still available after midnight.
  const from = addCalendarDays(today, -1);
  const query = { from, to: addCalendarDays(today, DAYS_AHEAD), available: true };
  const [shifts, requestsNewestFirst] = await Promise.all([
    api.getAllItems('/shifts', shiftSchema, query),
    api.getAllItems('/shift-requests', ownShiftRequestSchema),
  ]);
  const latestRequests = uniqBy(requestsNewestFirst, (request) => request.shiftId);
  const lastShift = shifts.at(-1);
  if (!lastShift) return { shifts: [], latestRequests };

  const roster = await fetchRoster(api, {
    from,
    to: toBusinessDate(lastShift.start, timezone),
  });
  return {
    latestRequests,
    shifts: shifts.map((shift) => ({
      ...shift,
      latestRequest: latestRequests.find((request) => request.shiftId === shift.id),
      clashingShift: findClashingShift(shift, roster.shifts),
      clashingLeave: findClashingLeave(shift, roster.leaveBlocks, timezone),
    })),
  };
}
