import { Mutex } from 'async-mutex';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

/** Doubles with each failure. The jitter keeps a workplace's phones from retrying together. */
function calculateRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Runs `sendQueuedRecords` one call at a time, and retries it until it succeeds. */
export class SyncEngine {
  private readonly mutex = new Mutex();
  private nextSync: Promise<boolean> | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStopped = false;

  constructor(
    private readonly sendQueuedRecords: () => Promise<void>,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** Resolves with whether the sync succeeded. Requests during one sync share the next. */
  requestSync(): Promise<boolean> {
    this.nextSync ??= this.mutex.runExclusive(() => {
      this.nextSync = undefined;
      return this.attemptSync();
    });
    return this.nextSync;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async attemptSync(): Promise<boolean> {
    clearTimeout(this.retryTimer);
    if (this.isStopped) return false;
    try {
      await this.sendQueuedRecords();
      this.failureCount = 0;
      return true;
    } catch (error) {
      this.onError(error);
      this.failureCount += 1;
      this.retryTimer = setTimeout(
        () => void this.requestSync(),
        calculateRetryDelayMs(this.failureCount),
      );
      return false;
    }
  }
}
