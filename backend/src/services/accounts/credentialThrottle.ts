import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt, lte } from 'drizzle-orm';

import { credentialFailures } from '../../models/credentialFailures';
import type { RequestContext } from '../context';
import { ThrottledError } from '../errors';

const MAX_FAILURE_COUNT = 10;
const MAX_FAILURE_COUNT_AT_THROTTLED_ADDRESS = 2;
const FAILURE_WINDOW_MINUTES = 15;

export interface AttemptContext extends RequestContext {
  /** Whether the caller's network address is over its own limit of failures. */
  isAddressThrottled?: boolean;
}

export interface Attempt {
  /** Each has its own count: anyone can fail a sign-in, and that must not block the other two. */
  action: 'sign_in' | 'activation' | 'password_change';
  accountId: string;
}

export function createFailureLimitError(): ThrottledError {
  return new ThrottledError(`Too many failed attempts; retry in ${FAILURE_WINDOW_MINUTES} minutes`);
}

function getWindowStart(now: Date): string {
  return subMinutes(now, FAILURE_WINDOW_MINUTES).toISOString();
}

async function enforceFailureLimit(
  { database, now, isAddressThrottled }: AttemptContext,
  accountKey: string,
): Promise<void> {
  const failureCount = await database.$count(
    credentialFailures,
    and(
      eq(credentialFailures.accountKey, accountKey),
      gt(credentialFailures.failedAt, getWindowStart(now)),
    ),
  );
  const maxCount = isAddressThrottled ? MAX_FAILURE_COUNT_AT_THROTTLED_ADDRESS : MAX_FAILURE_COUNT;
  if (failureCount >= maxCount) throw createFailureLimitError();
}

async function recordFailure({ database, now }: RequestContext, accountKey: string): Promise<void> {
  await database.insert(credentialFailures).values({ accountKey, failedAt: now.toISOString() });
  await database
    .delete(credentialFailures)
    .where(lte(credentialFailures.failedAt, getWindowStart(now)));
}

/**
 * Runs `verify`, which returns undefined for a wrong secret. Failures count per account. A throttled
 * address only lowers each account's limit, so that a whole workplace behind it can still sign in.
 */
export async function verifyWithThrottle<Result>(
  context: AttemptContext,
  { action, accountId }: Attempt,
  verify: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
  const accountKey = `${action}/${accountId}`;
  await enforceFailureLimit(context, accountKey);
  const result = await verify();
  // Concurrent guesses all pass the first check. The second withholds their results.
  await enforceFailureLimit(context, accountKey);
  if (result === undefined) await recordFailure(context, accountKey);
  return result;
}
