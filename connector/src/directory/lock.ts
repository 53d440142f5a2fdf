import { join } from 'node:path';

import { lock } from 'proper-lockfile';

import { hasErrorCode, TemporaryError } from '../errors';
import type { Host } from '../Host';

/** A lock that has not been refreshed for this long belongs to a run that was killed. */
const STALE_LOCK_MS = 10_000;
const REFRESH_INTERVAL_MS = 1000;
const RETRY_INTERVAL_MS = 250;
/** Longer than STALE_LOCK_MS, so that the lock of a killed run expires during the wait. */
const LOCK_TIMEOUT_MS = 30_000;

/**
 * Waits until no other run uses `directory`, and returns the function that releases it. If another
 * run replaces the lock as stale, proper-lockfile ends this process with an uncaught error.
 */
export async function lockDirectory(host: Host, directory: string): Promise<() => Promise<void>> {
  for (let waitedMs = 0; waitedMs < LOCK_TIMEOUT_MS; waitedMs += RETRY_INTERVAL_MS) {
    try {
      return await lock(directory, {
        lockfilePath: join(directory, '.connector.lock'),
        stale: STALE_LOCK_MS,
        update: REFRESH_INTERVAL_MS,
      });
    } catch (error) {
      if (!hasErrorCode(error, 'ELOCKED')) throw error;
    }
    if (waitedMs === 0) host.printStatus('Waiting for another run of the connector to finish...');
    await host.sleep(RETRY_INTERVAL_MS);
  }
  throw new TemporaryError(
    `Another run of the connector is still using ${directory}, so try again when it has finished.`,
  );
}
