import type { AccountName } from '@shiftlark/domain/schemas/auth';
import { and, eq, or, sql } from 'drizzle-orm';

import type { Database } from '../../data/database';
import { businesses } from '../../models/businesses';
import { credentials } from '../../models/credentials';
import { type EmployeeRow, employees } from '../../models/employees';
import type { RequestContext } from '../context';
import { InvalidCredentialsError } from '../errors';
import { verifyWithThrottle } from './credentialThrottle';
import { hashSecret } from './secrets';

export type CredentialRow = typeof credentials.$inferSelect;

type Secrets = Omit<CredentialRow, 'employeeId'>;

const NO_SECRETS: Secrets = {
  passwordHash: null,
  activationCodeHash: null,
  activationCodeExpiresAt: null,
};

interface Account {
  employee: EmployeeRow;
  credential: CredentialRow;
}

/** Returns several accounts when relatives share an e-mail address. */
function listAccounts(
  database: Database,
  { businessCode, username }: AccountName,
): Promise<Account[]> {
  return database
    .select({ employee: employees, credential: credentials })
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
