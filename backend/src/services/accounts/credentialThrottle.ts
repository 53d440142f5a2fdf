import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt, lte } from 'drizzle-orm';

import { credentialFailures } from '../../models/credentialFailures';
import type { RequestContext } from '../context';
import { ThrottledError } from '../errors';

const MAX_FAILURE_COUNT = 10;
const FAILURE_WINDOW_MINUTES = 15;

function getWindowStart(now: Date): string {
  return subMinutes(now, FAILURE_WINDOW_MINUTES).toISOString();
}

async function refuseIfThrottled(
  { database, now }: RequestContext,
  accountKey: string,
): Promise<void> {
  const failureCount = await database.$count(
    credentialFailures,
    and(
      eq(credentialFailures.accountKey, accountKey),
      gt(credentialFailures.failedAt, getWindowStart(now)),
    ),
  );
  if (failureCount >= MAX_FAILURE_COUNT) {
    throw new ThrottledError(
      `The account has had ${MAX_FAILURE_COUNT} failed attempts within ${FAILURE_WINDOW_MINUTES} minutes`,
    );
  }
}

async function recordFailure({ database, now }: RequestContext, accountKey: string): Promise<void> {
  await database.insert(credentialFailures).values({ accountKey, failedAt: now.toISOString() });
  await database
    .delete(credentialFailures)
    .where(lte(credentialFailures.failedAt, getWindowStart(now)));
}

/**
 * Runs `verify`, which returns undefined for a wrong secret. Failures count per account, not per
 * address, so that a whole workplace behind one address can sign in.
 */
export async function verifyWithThrottle<Result>(
  context: RequestContext,
  accountKey: string,
  verify: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
  await refuseIfThrottled(context, accountKey);
  const result = await verify();
  // Concurrent guesses all pass the first check. The second withholds their results.
  await refuseIfThrottled(context, accountKey);
  if (result === undefined) await recordFailure(context, accountKey);
  return result;
}
