import { useMessageSummary } from './useMessageSummary';

const POLL_INTERVAL_MS = 10_000;

export function useUnreadMessageCount(): number {
  return useMessageSummary(POLL_INTERVAL_MS)?.unreadCount ?? 0;
}
