import type { AccountName } from '@shiftlark/domain/schemas/auth';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt, lte, or, sql } from 'drizzle-orm';

import type { Database } from '../../data/database';
import { businesses } from '../../models/businesses';
import { credentialFailures } from '../../models/credentialFailures';
import { credentials } from '../../models/credentials';
import { type EmployeeRow, employees } from '../../models/employees';
import { type RequestContext } from '../context';
import { InvalidCredentialsError, ThrottledError } from '../errors';
import { hashSecret } from './secrets';

const MAX_FAILURE_COUNT = 10;
const FAILURE_WINDOW_MINUTES = 15;

function getWindowStart(now: Date): string {
  return subMinutes(now, FAILURE_WINDOW_MINUTES).toISOString();
}

async function enforceFailureLimit(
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
  await enforceFailureLimit(context, accountKey);
  const result = await verify();
  // Concurrent guesses all pass the first check. The second withholds their results.
  await enforceFailureLimit(context, accountKey);
  if (result === undefined) await recordFailure(context, accountKey);
  return result;
}

export type CredentialRow = typeof credentials.$inferSelect;

type Secrets = Omit<CredentialRow, 'employeeId'>;

const NO_SECRETS: Secrets = {
  passwordHash: null,
  passwordRequestId: null,
  activationCodeHash: null,
  activationCodeExpiresAt: null,
  activationCodeIssuerId: null,
};

interface Account {
  business: { id: string };
  employee: EmployeeRow;
  credential: CredentialRow;
}

/** Returns several accounts when relatives share an e-mail address. */
function listAccounts(
  database: Database,
  { businessCode, username }: AccountName,
): Promise<Account[]> {
  return database
    .select({ business: { id: businesses.id }, employee: employees, credential: credentials })
    .from(employees)
    .innerJoin(businesses, eq(businesses.id, employees.businessId))
    .innerJoin(credentials, eq(credentials.employeeId, employees.id))
    .where(
      and(
        eq(businesses.code, businessCode),
        or(
          sql`lower(${employees.externalId}) = lower(${username})`,
          sql`lower(${employees.email}) = lower(${username})`,
        ),
      ),
    )
    .orderBy(employees.id);
}

/** Returns the account with `accountName` whose secrets pass `isMatch`. Failures are throttled. */
export async function identifyAccount(
  context: RequestContext,
  accountName: AccountName,
  isMatch: (secrets: Secrets) => boolean | Promise<boolean>,
): Promise<Account> {
  const accounts = await listAccounts(context.database, accountName);
  // An unknown name is throttled too, so that a 429 does not reveal that an account exists.
  const accountKey =
    accounts[0]?.employee.id ??
    hashSecret(`${accountName.businessCode}/${accountName.username.toLowerCase()}`);

  const matchedAccount = await verifyWithThrottle(context, accountKey, async () => {
    // The result is always false. The call makes an unknown name take as long as a known one.
    if (accounts.length === 0) await isMatch(NO_SECRETS);
    for (const account of accounts) {
      if (await isMatch(account.credential)) return account;
    }
    return undefined;
  });
  if (!matchedAccount) throw new InvalidCredentialsError();
  return matchedAccount;
}
