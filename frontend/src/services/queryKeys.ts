/**
 * The queries that are saved for offline use. Their data must be plain JSON. Restored data is not
 * validated, so change a query's key when it gains a required field or loses an enum value.
 */
export const PERSISTED_QUERY_KEYS = {
  profile: ['profile'],
  downloadedRevisions: ['downloadedRevisions'],
  latestDetailChange: ['details', 'latestChange'],
  dismissedDetailChangeId: ['details', 'dismissedChangeId'],
  notificationSettings: ['notificationSettings'],
  lateNotificationSetting: ['lateNotificationSetting'],
  calendarStatus: ['calendar', 'status'],
  latestEvents: ['clock', 'latestEvents'],
  rejectedEvents: ['clock', 'rejectedEvents'],
  timesheets: ['clock', 'timesheetRecords'],
  recentTimesheets: ['clock', 'timesheetRecords', 'recent'],
  reviewItems: ['clock', 'reviewList'],
  reviewItemCount: ['clock', 'reviewItemCount'],
  teamToday: ['clock', 'attendance'],
  teamRosterWindow: ['teamRoster', 'window'],
  rosterWindow: ['roster', 'downloads', 'window'],
  rosterWeek: ['roster', 'downloads', 'week'],
  changedShifts: ['roster', 'changedShifts'],
  changedLeave: ['roster', 'changedLeave'],
  availableShifts: ['roster', 'availableShifts'],
  postedShifts: ['roster', 'postedShifts'],
  teamRequests: ['roster', 'teamRequests'],
  requestCount: ['requestCount'],
  absences: ['roster', 'absences'],
  leaveRequests: ['roster', 'leaveRequests'],
  workSites: ['roster', 'workSites'],
  paySlips: ['paySlips'],
  leaveBalances: ['leaveBalances'],
  unreadMessageCount: ['messages', 'unreadCount'],
  threadManagers: ['messages', 'managers'],
  messageThreads: ['messages', 'threads'],
  messageDraft: ['messages', 'draft'],
  groupMessageDraft: ['messages', 'groupDraft'],
  sentGroupMessages: ['groupMessages', 'sent'],
  recipientCandidates: ['groupMessages', 'candidates'],
  staffList: ['staff', 'list'],
  staffMember: ['staff', 'details'],
  staffLocations: ['staff', 'locations'],
  fileProblems: ['fileProblems'],
} as const;

/** Key prefixes. A query appends its parameters. */
export const queryKeys = {
  ...PERSISTED_QUERY_KEYS,

  // Read from the device.
  localEvents: ['clock', 'localEvents'],
  queuedCorrections: ['clock', 'queuedCorrections'],
  queuedMessages: ['messages', 'queue'],
  calendarFeedUrl: ['calendar', 'feedUrl'],
  notificationPermission: ['notificationPermission'],
  reminderSettings: ['reminderSettings'],

  // Fetched, and kept in memory only.
  shift: ['roster', 'shift'],
  shiftCover: ['roster', 'shiftCover'],
  rosterRange: ['roster', 'downloads', 'range'],
  recount: ['clock', 'recount'],
  teamHours: ['clock', 'teamHours'],
  teamRosterRange: ['teamRoster', 'range'],
  unlistedPaySlip: ['unlistedPaySlip'],
  staffSearch: ['staff', 'search'],
  rosteredStaff: ['groupMessages', 'rosteredStaff'],

  // Groups of the queries above.
  clock: ['clock'],
  staff: ['staff'],
  groupMessages: ['groupMessages'],
  roster: ['roster'],
  rosterDownloads: ['roster', 'downloads'],
} as const;
