import { addCalendarDays, type DateRange } from '@shiftlark/domain/businessDate';
import type { Roster } from '@shiftlark/domain/roster/rosterDays';
import { leaveBlockSchema } from '@shiftlark/domain/schemas/leaveBlock';
import { shiftSchema } from '@shiftlark/domain/schemas/shift';

import type { ApiClient } from '../api/ApiClient';

export interface DownloadedRoster extends Roster {
  /** Outside these dates the roster is unknown, not empty. */
  range: DateRange;
}

export async function fetchRoster(api: ApiClient, range: DateRange): Promise<DownloadedRoster> {
  // Overnight shifts and unavailable times clash across the edges of the range.
  const paddedRange = { from: addCalendarDays(range.from, -1), to: addCalendarDays(range.to, 1) };
  const [shifts, leaveBlocks] = await Promise.all([
    api.getAllItems('/shifts', shiftSchema, paddedRange),
    api.getAllItems('/leave-blocks', leaveBlockSchema, paddedRange),
  ]);
  return { range, shifts, leaveBlocks };
}
