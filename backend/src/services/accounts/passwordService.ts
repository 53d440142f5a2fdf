import * as argon2 from '@node-rs/argon2';
import type { PasswordChangeInput, SignInInput, TokenClaims } from '@shiftlark/domain/schemas/auth';
import { eq } from 'drizzle-orm';

import { type Database, runInTransaction } from '../../data/database';
import { credentials } from '../../models/credentials';
import type { EmployeeContext, RequestContext } from '../context';
import { InvalidCredentialsError, InvalidInputError } from '../errors';
import { lockEmployee } from '../locks';
import { type CredentialRow, identifyAccount } from './accountLookup';
import { verifyWithThrottle } from './credentialThrottle';
import { createSession, revokeSessions } from './sessionService';

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password);
}

/** Costs one Argon2 run even without a `passwordHash`, so that the duration reveals nothing. */
async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash !== null) return argon2.verify(passwordHash, password);
  await hashPassword(password);
  return false;
}

async function findCredential(
  database: Database,
  employeeId: string,
): Promise<CredentialRow | undefined> {
  const [credential] = await database
    .select()
    .from(credentials)
    .where(eq(credentials.employeeId, employeeId));
  return credential;
}

/**
 * Locks the employee, and checks that no change or reset has replaced the password while Argon2 was
 * verifying it. Otherwise the old password would open a session that the reset did not revoke.
 */
async function isPasswordCurrent(
  transaction: Database,
  { employeeId, passwordHash }: CredentialRow,
): Promise<boolean> {
  await lockEmployee(transaction, employeeId);
  const credential = await findCredential(transaction, employeeId);
  return credential?.passwordHash === passwordHash;
}

export async function signIn(context: RequestContext, input: SignInInput): Promise<TokenClaims> {
  const { employee, credential } = await identifyAccount(context, input, ({ passwordHash }) =>
    verifyPassword(passwordHash, input.password),
  );
  return runInTransaction(context.database, async (transaction) => {
    if (!(await isPasswordCurrent(transaction, credential))) throw new InvalidCredentialsError();
    return createSession(transaction, employee, context.now);
  });
}

function createWrongPasswordError(): InvalidInputError {
  return new InvalidInputError([
    { path: ['currentPassword'], message: 'is not the current password' },
  ]);
}

/** Revokes every session of the caller, and returns the claims of a new one. */
export async function changePassword(
  context: EmployeeContext,
  { currentPassword, newPassword }: PasswordChangeInput,
): Promise<TokenClaims> {
  const { database, employee, now } = context;

  const verifiedCredential = await verifyWithThrottle(context, employee.id, async () => {
    const credential = await findCredential(database, employee.id);
    const isMatch = await verifyPassword(credential?.passwordHash ?? null, currentPassword);
    return isMatch ? credential : undefined;
  });
  if (!verifiedCredential) throw createWrongPasswordError();

  const passwordHash = await hashPassword(newPassword);
  return runInTransaction(database, async (transaction) => {
    if (!(await isPasswordCurrent(transaction, verifiedCredential)))
      throw createWrongPasswordError();
    await transaction
      .update(credentials)
      .set({ passwordHash })
      .where(eq(credentials.employeeId, employee.id));
    await revokeSessions(transaction, [employee.id]);
    return createSession(transaction, employee, now);
  });
}
