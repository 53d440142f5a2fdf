export const rosterQueryKeys = {
  all: ['roster'],
  /** The prefix of every query whose data is a `DownloadedRoster`. */
  downloads: ['roster', 'downloads'],
  window: ['roster', 'downloads', 'window'],
  getWeek: (from: string) => ['roster', 'downloads', 'week', from],
  getShift: (shiftId: string) => ['roster', 'shift', shiftId],
  changedShifts: ['roster', 'changedShifts'],
  availableShifts: ['roster', 'availableShifts'],
  postedShifts: ['roster', 'postedShifts'],
};
