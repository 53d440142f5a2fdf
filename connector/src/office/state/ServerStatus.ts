import type { Business } from '@shiftlark/domain/schemas/business';

/** What Office last learned from the server. Every page shows it, also while the server is down. */
export interface ServerStatus {
  isConnected: boolean;
  checkedAt?: Date;
  business?: Business;
  pendingRequestCount: number;
  /** Why the last background sync stopped. */
  syncFailure?: string;
}
