import type { DateRange } from '@shiftlark/domain/businessDate';

export const rosterQueryKeys = {
  all: ['roster'],
  /** The prefix of every query whose data is a `DownloadedRoster`. */
  downloads: ['roster', 'downloads'],
  window: ['roster', 'downloads', 'window'],
  getWeek: (from: string) => ['roster', 'downloads', 'week', from],
  getRange: ({ from, to }: DateRange) => ['roster', 'downloads', 'range', from, to],
  getShift: (shiftId: string) => ['roster', 'shift', shiftId],
  changedShifts: ['roster', 'changedShifts'],
  availableShifts: ['roster', 'availableShifts'],
  leaveRequests: ['roster', 'leaveRequests'],
  postedShifts: ['roster', 'postedShifts'],
};
