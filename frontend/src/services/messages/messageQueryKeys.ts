export const messageQueryKeys = {
  queue: ['messages', 'queue'],
  summary: ['messages', 'summary'],
  recipientCount: ['messages', 'recipientCount'],
  /** A new summary revision invalidates every query under `threads`. */
  threads: ['messages', 'threads'],
  threadList: ['messages', 'threads', 'list'],
  thread: (threadEmployeeId: string) => ['messages', 'threads', threadEmployeeId],
  draft: (threadEmployeeId: string) => ['messages', 'draft', threadEmployeeId],
} as const;
