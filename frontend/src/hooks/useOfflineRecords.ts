import { useOutdatedClockEventsRefetch } from './useClockEvents';
import { useLatestDetailChange } from './useDetailChanges';
import { useLeaveBalances, useLeaveRequests } from './useLeave';
import { useMessageThreads } from './useMessages';
import { usePaySlips } from './usePaySlips';
import { useUpdatePolling } from './useSync';
import { useTeamRosterWindow } from './useTeamRoster';
import { useRecentTimesheetRecords } from './useTimesheetRecords';
import { useShiftsWithWorkSites } from './useWorkSites';

const POLL_INTERVAL_MS = 10_000;

/** Keeps what an employee can read offline downloaded and current, whichever screens they open. */
export function useOfflineRecords(): void {
  useUpdatePolling(POLL_INTERVAL_MS);
  useOutdatedClockEventsRefetch();
  useShiftsWithWorkSites();
  useRecentTimesheetRecords();
  useLeaveRequests();
  usePaySlips();
  useLeaveBalances();
  useMessageThreads();
  useLatestDetailChange();
  useTeamRosterWindow();
}
