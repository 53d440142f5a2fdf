import type { AccountName } from '@shiftlark/domain/schemas/auth';
import type { Business } from '@shiftlark/domain/schemas/business';
import { and, eq, or, sql } from 'drizzle-orm';
import { delay } from 'es-toolkit';

import type { Database } from '../../data/database';
import { businesses } from '../../models/businesses';
import { credentials } from '../../models/credentials';
import { type EmployeeRow, employees } from '../../models/employees';
import { InvalidCredentialsError } from '../errors';
import {
  type Attempt,
  type AttemptContext,
  createFailureLimitError,
  verifyWithThrottle,
} from './credentialThrottle';
import { hashSecret } from './secrets';

/** Longer than an Argon2 run, so that the duration does not reveal which names skip it. */
const THROTTLED_ATTEMPT_DURATION_MS = 500;

export type CredentialRow = typeof credentials.$inferSelect;

/** Empty for an unknown account. */
export type Secrets = Partial<CredentialRow>;

type SecretMatcher = (secrets: Secrets) => boolean | Promise<boolean>;

export interface Account {
  business: Business;
  employee: EmployeeRow;
  credential: CredentialRow;
}

export async function findCredential(
  database: Database,
  employeeId: string,
): Promise<CredentialRow | undefined> {
  const [credential] = await database
    .select()
    .from(credentials)
    .where(eq(credentials.employeeId, employeeId));
  return credential;
}

/** Returns several accounts when relatives share an e-mail address, or a number has been reused. */
function listAccounts(
  database: Database,
  { businessCode, username }: AccountName,
): Promise<Account[]> {
  const usernameColumns = [employees.externalId, employees.releasedExternalId, employees.email];
  return database
    .select({ business: businesses, employee: employees, credential: credentials })
    .from(employees)
    .innerJoin(businesses, eq(businesses.id, employees.businessId))
    .innerJoin(credentials, eq(credentials.employeeId, employees.id))
    .where(
      and(
        eq(businesses.code, businessCode),
        or(...usernameColumns.map((column) => sql`lower(${column}) = lower(${username})`)),
      ),
    )
    .orderBy(employees.id);
}

async function findMatchingAccount(
  accounts: Account[],
  isMatch: SecretMatcher,
): Promise<Account | undefined> {
  // The result is always false. The call makes an unknown name take as long as a known one.
  if (accounts.length === 0) await isMatch({});
  for (const account of accounts) {
    if (await isMatch(account.credential)) return account;
  }
  return undefined;
}

/** Returns the account with `accountName` whose secrets pass `isMatch`. Failures are throttled. */
export async function identifyAccount(
  context: AttemptContext,
  { action, accountName }: { action: Attempt['action']; accountName: AccountName },
  isMatch: SecretMatcher,
): Promise<Account> {
  const accounts = await listAccounts(context.database, accountName);
  // An unknown name is throttled too, so that a 429 does not reveal that an account exists.
  const accountId =
    accounts[0]?.employee.id ??
    hashSecret(`${accountName.businessCode}/${accountName.username.toLowerCase()}`);
  const verifyAccounts = (): Promise<Account | undefined> =>
    verifyWithThrottle(context, { action, accountId }, () =>
      findMatchingAccount(accounts, isMatch),
    );

  if (!context.isAddressThrottled) {
    const account = await verifyAccounts();
    if (!account) throw new InvalidCredentialsError();
    return account;
  }

  const minimumDuration = delay(THROTTLED_ATTEMPT_DURATION_MS);
  try {
    // Unknown names are unlimited in number, so a throttled address gets no Argon2 run for one.
    const account = accounts.length > 0 && (await verifyAccounts());
    if (!account) throw createFailureLimitError();
    return account;
  } finally {
    await minimumDuration;
  }
}
