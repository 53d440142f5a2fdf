import type { DateRange } from '@shiftlark/domain/businessDate';

/** A sync invalidates every query under `all`. */
export const clockQueryKeys = {
  all: ['clock'],
  localEvents: ['clock', 'localEvents'],
  latestEvents: ['clock', 'latestEvents'],
  timesheets: (range: DateRange) => ['clock', 'timesheets', range],
} as const;
