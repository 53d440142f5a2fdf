import type { DateRange } from '@shiftlark/domain/businessDate';

/** A sync or a decision invalidates every query under `all`. */
export const clockQueryKeys = {
  all: ['clock'],
  localEvents: ['clock', 'localEvents'],
  latestEvents: ['clock', 'latestEvents'],
  rejectedEvents: ['clock', 'rejectedEvents'],
  queuedCorrections: ['clock', 'queuedCorrections'],
  reviewItems: ['clock', 'reviewItems'],
  reviewItemCount: ['clock', 'reviewItemCount'],
  employeeTimesheets: (employeeId: string) => ['clock', 'timesheets', employeeId],
  timesheets: (employeeId: string, range: DateRange) => ['clock', 'timesheets', employeeId, range],
} as const;
